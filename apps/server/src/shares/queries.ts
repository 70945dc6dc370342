import {
  FULL_PAGE_VIEWPORT,
  type PageReference,
  type PageViewport,
  type SharedPage,
  type ShareItem,
  type ShareSession,
  type ShareState,
} from '@xinglin/protocol';
import type { Queryable } from '../database/pool';
import { queryOptionalRow, queryRow, queryRows } from '../database/sql';
import type { FilePageReference } from '../files/queries';
import { listStrokes } from './strokeQueries';
import { findTakeOverRequest } from './takeOverQueries';

/** A participant's record is one too. A `roomId` of `null` is the main room. */
export interface RoomReference {
  meetingId: string;
  roomId: string | null;
}

const ROOM_CONDITION = 'shares.meeting_id = $1 AND shares.room_id IS NOT DISTINCT FROM $2';

const ITEMS_JSON = `(
  SELECT json_agg(CASE item.kind
    WHEN 'screen' THEN json_build_object('id', item.id, 'kind', item.kind)
    ELSE json_build_object(
      'id', item.id, 'kind', item.kind, 'fileKind', files.kind, 'fileName', files.name,
      'pageCount', (SELECT count(*) FROM share_pages WHERE item_id = item.id),
      'pageIndex', item.page_index, 'viewport', page.viewport,
      'pageSize', json_build_object('width', width, 'height', height))
    END ORDER BY item.sequence)
  FROM share_items item
  LEFT JOIN share_pages page ON (page.item_id, page.page_index) = (item.id, item.page_index)
  LEFT JOIN file_pages ON (file_pages.file_id, file_pages.page_index) = (page.file_id, page.file_page_index)
  LEFT JOIN files ON files.id = page.file_id
  WHERE item.share_id = shares.id)`;

const ITEM_PAGES_IN_ROOM = `share_pages page
  JOIN file_pages ON (file_pages.file_id, file_pages.page_index) = (page.file_id, page.file_page_index)
  JOIN share_items ON share_items.id = page.item_id
  JOIN shares ON shares.id = share_items.share_id
  WHERE ${ROOM_CONDITION} AND page.item_id = $3`;

export function findShare(
  database: Queryable,
  { meetingId, roomId }: RoomReference,
): Promise<ShareSession | undefined> {
  return queryOptionalRow(
    database,
    `SELECT id, presenter_id AS "presenterId", active_item_id AS "activeItemId", ${ITEMS_JSON} AS items
     FROM shares WHERE ${ROOM_CONDITION}`,
    [meetingId, roomId],
  );
}

export async function readShareState(
  database: Queryable,
  room: RoomReference,
): Promise<Pick<ShareState, 'share' | 'strokes' | 'takeOverRequest'>> {
  const share = await findShare(database, room);
  if (!share) {
    return { share: null, strokes: [], takeOverRequest: null };
  }
  return {
    share,
    strokes: await listStrokes(database, share.id),
    takeOverRequest: await findTakeOverRequest(database, share.id),
  };
}

/** The file and page behind a page of an item, while that item is shared in the room. */
export function findSharedPage(
  database: Queryable,
  { meetingId, roomId }: RoomReference,
  { itemId, pageIndex }: PageReference,
): Promise<FilePageReference | undefined> {
  return queryOptionalRow(
    database,
    `SELECT shares.meeting_id AS "meetingId", page.file_id AS "fileId", page.file_page_index AS "pageIndex"
     FROM ${ITEM_PAGES_IN_ROOM} AND page.page_index = $4`,
    [meetingId, roomId, itemId, pageIndex],
  );
}

export function listSharedPages(
  database: Queryable,
  { meetingId, roomId }: RoomReference,
  itemId: string,
): Promise<SharedPage[]> {
  return queryRows(
    database,
    `SELECT width, height, error_code AS "errorCode" FROM ${ITEM_PAGES_IN_ROOM} ORDER BY page.page_index`,
    [meetingId, roomId, itemId],
  );
}

/** Returns the share's ID. The active item must be inserted before the transaction commits. */
export async function insertShare(
  database: Queryable,
  presenter: RoomReference & { id: string },
  activeItemId: string,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    'INSERT INTO shares (meeting_id, room_id, presenter_id, active_item_id) VALUES ($1, $2, $3, $4) RETURNING id',
    [presenter.meetingId, presenter.roomId, presenter.id, activeItemId],
  );
  return id;
}

export async function deleteShare(database: Queryable, shareId: string): Promise<void> {
  await database.query('DELETE FROM shares WHERE id = $1', [shareId]);
}

export async function updateActiveItem(database: Queryable, shareId: string, itemId: string): Promise<void> {
  await database.query('UPDATE shares SET active_item_id = $2 WHERE id = $1', [shareId, itemId]);
}

/** Returns `false` if an item with that ID exists. */
export async function insertItem(
  database: Queryable,
  shareId: string,
  { id, kind }: Pick<ShareItem, 'id' | 'kind'>,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'INSERT INTO share_items (id, share_id, kind) VALUES ($1, $2, $3) ON CONFLICT (id) DO NOTHING',
    [id, shareId, kind],
  );
  return rowCount === 1;
}

export async function deleteItem(database: Queryable, itemId: string): Promise<void> {
  await database.query('DELETE FROM share_items WHERE id = $1', [itemId]);
}

export async function hasItemFile(database: Queryable, itemId: string, fileId: string): Promise<boolean> {
  const { rowCount } = await database.query(
    'SELECT FROM share_pages WHERE item_id = $1 AND file_id = $2 LIMIT 1',
    [itemId, fileId],
  );
  return rowCount === 1;
}

/** Adds every page of the file to the item, from `pageIndex` on. */
export async function insertItemPages(
  database: Queryable,
  { itemId, pageIndex }: PageReference,
  fileId: string,
): Promise<void> {
  await database.query(
    `INSERT INTO share_pages (item_id, page_index, file_id, file_page_index, viewport)
     SELECT $1, $2 + page_index, file_id, page_index, $4 FROM file_pages WHERE file_id = $3`,
    [itemId, pageIndex, fileId, FULL_PAGE_VIEWPORT],
  );
}

export async function updateItemPage(
  database: Queryable,
  { itemId, pageIndex }: PageReference,
): Promise<void> {
  await database.query('UPDATE share_items SET page_index = $2 WHERE id = $1', [itemId, pageIndex]);
}

export async function updatePageViewport(
  database: Queryable,
  { itemId, pageIndex, viewport }: PageViewport,
): Promise<void> {
  await database.query('UPDATE share_pages SET viewport = $3 WHERE item_id = $1 AND page_index = $2', [
    itemId,
    pageIndex,
    viewport,
  ]);
}
