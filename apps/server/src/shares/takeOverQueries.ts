import type { TakeOverRequest } from '@xinglin/protocol';
import type { Queryable } from '../database/pool';
import { queryOptionalRow } from '../database/sql';

export async function findTakeOverRequest(
  database: Queryable,
  shareId: string,
): Promise<TakeOverRequest | null> {
  const row = await queryOptionalRow<{ requesterId: string; expiresAt: Date }>(
    database,
    `SELECT take_over_requester_id AS "requesterId", take_over_expires_at AS "expiresAt" FROM shares
     WHERE id = $1 AND take_over_requester_id IS NOT NULL`,
    [shareId],
  );
  return row ? { ...row, expiresAt: row.expiresAt.toISOString() } : null;
}

export async function updateTakeOverRequest(
  database: Queryable,
  shareId: string,
  request: TakeOverRequest | null,
): Promise<void> {
  await database.query(
    'UPDATE shares SET take_over_requester_id = $2, take_over_expires_at = $3 WHERE id = $1',
    [shareId, request?.requesterId, request?.expiresAt],
  );
}
