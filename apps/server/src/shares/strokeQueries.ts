import type { PageReference, Stroke } from '@xinglin/protocol';
import type { Queryable } from '../database/pool';
import { queryRows } from '../database/sql';

export function listStrokes(database: Queryable, shareId: string): Promise<Stroke[]> {
  return queryRows(
    database,
    `SELECT strokes.id, item_id AS "itemId", strokes.page_index AS "pageIndex", author_id AS "authorId",
       display_name AS "authorName", color, points
     FROM strokes
     JOIN share_items ON share_items.id = item_id
     JOIN participants ON participants.id = author_id
     WHERE share_id = $1 ORDER BY strokes.sequence`,
    [shareId],
  );
}

/** Returns `false` if a stroke with that ID exists. */
export async function insertStroke(database: Queryable, stroke: Stroke): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO strokes (id, item_id, page_index, author_id, color, points) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING`,
    [
      stroke.id,
      stroke.itemId,
      stroke.pageIndex,
      stroke.authorId,
      stroke.color,
      JSON.stringify(stroke.points),
    ],
  );
  return rowCount === 1;
}

export function deleteLatestStroke(
  database: Queryable,
  { itemId, pageIndex }: PageReference,
  authorId: string,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    `DELETE FROM strokes WHERE id = (
       SELECT id FROM strokes WHERE item_id = $1 AND page_index = $2 AND author_id = $3
       ORDER BY sequence DESC LIMIT 1)
     RETURNING id`,
    [itemId, pageIndex, authorId],
  );
}

export function deletePageStrokes(
  database: Queryable,
  { itemId, pageIndex }: PageReference,
): Promise<{ id: string }[]> {
  return queryRows(database, 'DELETE FROM strokes WHERE item_id = $1 AND page_index = $2 RETURNING id', [
    itemId,
    pageIndex,
  ]);
}
