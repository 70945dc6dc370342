import { array, number, object, tuple } from 'yup';
import { AppError } from './errors';
import { flagField, idField } from './fields';
import { fileEventReducers, MAX_PAGE_COUNT, type FileEvents, type FileKind, type FileState } from './files';
import { emptyPayloadSchema, upsertById, type EventReducers } from './messages';
import type { PageRotation, Size, Viewport } from './pageGeometry';
import { isSamePage, MAX_STROKE_POINT_COUNT, type PageReference, type Stroke } from './strokes';

export const MAX_SHARE_ITEM_COUNT = 5;
export const TAKE_OVER_TIMEOUT_MS = 30_000;
export const FULL_PAGE_VIEWPORT: Viewport = { x: 0, y: 0, width: 1, height: 1, rotation: 0 };
const MIN_VIEWPORT_LENGTH = 0.001;

export type ShareErrorCode =
  | 'share_in_progress'
  | 'share_item_limit_exceeded'
  | 'share_item_not_found'
  | 'share_room_changed'
  | 'take_over_pending'
  | 'take_over_expired'
  | 'stroke_limit_exceeded';

export interface ScreenShareItem {
  id: string;
  kind: 'screen';
}

/** One PDF, or photos that were picked together. */
export interface FileShareItem {
  id: string;
  kind: 'file';
  fileKind: FileKind;
  /** `null` for photos that have no meaningful name. */
  fileName: string | null;
  /** Grows while further photos of the item are uploaded. */
  pageCount: number;
  pageIndex: number;
  /** The size in pixels of the `detail` image of the page at `pageIndex`. */
  pageSize: Size;
  /** The presenter's settled viewport. */
  viewport: Viewport;
}

export type ShareItem = ScreenShareItem | FileShareItem;

export interface ShareSession {
  id: string;
  presenterId: string;
  items: ShareItem[];
  activeItemId: string;
}

export interface TakeOverRequest {
  requesterId: string;
  expiresAt: string;
}

export type TakeOverOutcome = 'approved' | 'declined' | 'expired' | 'cancelled';

export interface PageViewport extends PageReference {
  viewport: Viewport;
}

const coordinateField = number().strict().required().min(0).max(1);
const itemSchema = object({ itemId: idField });
const pageSchema = itemSchema.shape({
  pageIndex: number().strict().required().integer().min(0).lessThan(MAX_PAGE_COUNT),
});
const pageViewportSchema = pageSchema.shape({
  viewport: object({
    x: coordinateField,
    y: coordinateField,
    width: coordinateField.min(MIN_VIEWPORT_LENGTH),
    height: coordinateField.min(MIN_VIEWPORT_LENGTH),
    rotation: number<PageRotation>().strict().required().oneOf([0, 90, 180, 270]),
  }).required(),
});

export const shareCommandSchemas = {
  'share.addScreen': emptyPayloadSchema,
  /**
   * The client generates `itemId`; a photo with the ID of an existing photo item becomes its last page.
   * `roomId` is the room that the file was picked for, which the sender may have left during the upload.
   * With `keepsActiveItem`, a new item does not replace the one that the room is viewing.
   */
  'share.addFile': itemSchema.shape({
    fileId: idField,
    roomId: idField.nullable(),
    keepsActiveItem: flagField.optional(),
  }),
  'share.activate': itemSchema,
  'share.removeItem': itemSchema,
  'share.stop': object({ shareId: idField }),
  'share.setPage': pageSchema,
  'share.setViewport': pageViewportSchema,
  'share.requestTakeOver': emptyPayloadSchema,
  'share.cancelTakeOver': emptyPayloadSchema,
  'share.answerTakeOver': object({ requesterId: idField, approved: flagField }),
  'stroke.add': pageSchema.shape({
    id: idField,
    points: array(tuple([coordinateField, coordinateField]).required())
      .required()
      .min(1)
      .max(MAX_STROKE_POINT_COUNT),
  }),
  /** Removes the sender's latest stroke on the page. */
  'stroke.undo': pageSchema,
  'stroke.clear': pageSchema,
};

export const shareRequestSchemas = {
  /** The presenter's viewport during a gesture. `share.setViewport` stores the settled one. */
  'share.moveViewport': pageViewportSchema,
  /** Sent when a picker opens, so that the server starts its renderers while the user chooses. */
  'share.prepareUpload': emptyPayloadSchema,
};

export interface ShareRequestResults {
  'share.moveViewport': null;
  'share.prepareUpload': null;
}

export interface ShareSignals {
  'share.viewportMoved': PageViewport;
}

export interface ShareState extends FileState {
  /** The active share of the viewer's room. */
  share: ShareSession | null;
  /** The strokes on all pages of `share`, oldest first. */
  strokes: Stroke[];
  takeOverRequest: TakeOverRequest | null;
}

export const EMPTY_SHARE_STATE: ShareState = {
  share: null,
  strokes: [],
  takeOverRequest: null,
  uploadedFiles: [],
};

export interface ShareEvents extends FileEvents {
  'share.active': Pick<ShareState, 'share'>;
  'share.takeOverRequested': TakeOverRequest;
  'share.takeOverClosed': { requesterId: string; outcome: TakeOverOutcome };
  'stroke.added': Stroke;
  'stroke.removed': { strokeIds: string[] };
}

export const shareEventReducers: EventReducers<ShareState, ShareEvents> = {
  ...fileEventReducers,
  'share.active': ({ strokes }, { share }) => ({
    share,
    strokes: strokes.filter(({ itemId }) => share?.items.some(({ id }) => id === itemId)),
  }),
  'share.takeOverRequested': (_state, takeOverRequest) => ({ takeOverRequest }),
  'share.takeOverClosed': () => ({ takeOverRequest: null }),
  'stroke.added': ({ strokes }, stroke) => ({ strokes: upsertById(strokes, stroke) }),
  'stroke.removed': ({ strokes }, { strokeIds }) => ({
    strokes: strokes.filter(({ id }) => !strokeIds.includes(id)),
  }),
};

/** Throws if a share of `itemCount` items cannot take another. */
export function assertItemCapacity(itemCount: number): void {
  if (itemCount >= MAX_SHARE_ITEM_COUNT) {
    throw new AppError('share_item_limit_exceeded', `A share holds at most ${MAX_SHARE_ITEM_COUNT} items`);
  }
}

export function selectActiveShareItem({ share }: Pick<ShareState, 'share'>): ShareItem | undefined {
  return share?.items.find(({ id }) => id === share.activeItemId);
}

/** The strokes on the page that the room is shown. */
export function selectVisibleStrokes(state: Pick<ShareState, 'share' | 'strokes'>): Stroke[] {
  const item = selectActiveShareItem(state);
  return item?.kind === 'file'
    ? state.strokes.filter((stroke) => isSamePage(stroke, { itemId: item.id, pageIndex: item.pageIndex }))
    : [];
}

/** The presenter, while the screen is the active item. */
export function selectScreenPresenterId(state: Pick<ShareState, 'share'>): string | null {
  return state.share && selectActiveShareItem(state)?.kind === 'screen' ? state.share.presenterId : null;
}
