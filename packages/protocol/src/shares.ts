import type { EventReducers } from './messages';

export type ShareErrorCode = never;

export interface ShareItem {
  id: string;
  kind: 'screen' | 'file';
}

export interface ShareSession {
  id: string;
  presenterId: string;
  items: ShareItem[];
  activeItemId: string;
}

export const shareCommandSchemas = {};
export const shareRequestSchemas = {};
export interface ShareRequestResults {}
export interface ShareSignals {}

export interface ShareState {
  /** The active share of the viewer's room. */
  share: ShareSession | null;
}

export const EMPTY_SHARE_STATE: ShareState = { share: null };

export interface ShareEvents {
  'share.active': ShareState;
}

export const shareEventReducers: EventReducers<ShareState, ShareEvents> = {
  'share.active': (_state, { share }) => ({ share }),
};

/** The presenter, while the screen is the active item. */
export function selectScreenPresenterId({ share }: ShareState): string | null {
  const activeItem = share?.items.find(({ id }) => id === share.activeItemId);
  return share && activeItem?.kind === 'screen' ? share.presenterId : null;
}
