import type { AssignmentMode, Breakout, BreakoutBroadcast, BreakoutStatus } from '@xinglin/protocol';
import type { Queryable, Transaction } from '../database/pool';
import { queryOptionalRow, queryRow, updateRow, type ColumnMap } from '../database/sql';

interface BreakoutRow {
  id: string;
  status: BreakoutStatus;
  mode: AssignmentMode;
  closesAt: Date | null;
}

const BREAKOUT_COLUMNS: ColumnMap<BreakoutRow> = {
  id: 'id',
  status: 'status',
  mode: 'mode',
  closesAt: 'closes_at',
};

export async function findCurrentBreakout(database: Queryable, meetingId: string): Promise<Breakout | null> {
  const row = await queryOptionalRow<BreakoutRow & Pick<Breakout, 'rooms'>>(
    database,
    `SELECT id, status, mode, closes_at AS "closesAt",
            (SELECT json_agg(json_build_object('id', id, 'name', number::text) ORDER BY number)
             FROM breakout_rooms WHERE breakout_id = breakouts.id) AS rooms
     FROM breakouts WHERE meeting_id = $1 AND status <> 'closed'`,
    [meetingId],
  );
  return row ? { ...row, closesAt: row.closesAt?.toISOString() ?? null } : null;
}

/** Creates the draft if there is none. Rooms up to `roomCount` keep their IDs, and the rest are deleted. */
export async function upsertDraft(
  transaction: Transaction,
  meetingId: string,
  mode: AssignmentMode,
  roomCount: number,
): Promise<void> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO breakouts (meeting_id, mode) VALUES ($1, $2)
     ON CONFLICT (meeting_id) WHERE status <> 'closed' DO UPDATE SET mode = $2 RETURNING id`,
    [meetingId, mode],
  );
  await transaction.query(
    `WITH deleted AS (DELETE FROM breakout_rooms WHERE breakout_id = $1 AND number > $2)
     INSERT INTO breakout_rooms (breakout_id, number) SELECT $1, generate_series(1, $2) ON CONFLICT DO NOTHING`,
    [id, roomCount],
  );
}

export async function updateBreakout(
  transaction: Transaction,
  breakoutId: string,
  changes: Partial<BreakoutRow>,
): Promise<void> {
  await updateRow(transaction, 'breakouts', BREAKOUT_COLUMNS, breakoutId, changes);
}

export async function markBreakoutClosed(transaction: Transaction, meetingId: string): Promise<void> {
  await transaction.query(
    `UPDATE breakouts SET status = 'closed', closes_at = now() WHERE meeting_id = $1 AND status <> 'closed'`,
    [meetingId],
  );
}

export async function upsertBroadcast(
  transaction: Transaction,
  breakoutId: string,
  { senderName, text, sentAt }: BreakoutBroadcast,
): Promise<void> {
  await transaction.query(
    `INSERT INTO breakout_broadcasts (breakout_id, sender_name, text, sent_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (breakout_id) DO UPDATE SET sender_name = $2, text = $3, sent_at = $4`,
    [breakoutId, senderName, text, sentAt],
  );
}

export async function findBroadcastSince(
  database: Queryable,
  breakoutId: string,
  since: Date | null,
): Promise<BreakoutBroadcast | null> {
  const row = await queryOptionalRow<{ senderName: string; text: string; sentAt: Date }>(
    database,
    `SELECT sender_name AS "senderName", text, sent_at AS "sentAt" FROM breakout_broadcasts
     WHERE breakout_id = $1 AND sent_at >= $2`,
    [breakoutId, since],
  );
  return row ? { ...row, sentAt: row.sentAt.toISOString() } : null;
}
