import type { Reaction } from '@xinglin/protocol';
import type { Transaction } from '../database/pool';
import { queryRows } from '../database/sql';

export async function upsertReaction(
  transaction: Transaction,
  { participantId, emoji, expiresAt }: Reaction,
): Promise<void> {
  await transaction.query(
    `INSERT INTO reactions (participant_id, emoji, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (participant_id) DO UPDATE SET emoji = excluded.emoji, expires_at = excluded.expires_at`,
    [participantId, emoji, expiresAt],
  );
}

/** Returns whether the participant had a reaction. */
export async function deleteReaction(transaction: Transaction, participantId: string): Promise<boolean> {
  const { rowCount } = await transaction.query('DELETE FROM reactions WHERE participant_id = $1', [
    participantId,
  ]);
  return rowCount === 1;
}

export async function listRoomReactions(
  transaction: Transaction,
  meetingId: string,
  roomId: string | null,
): Promise<Reaction[]> {
  const rows = await queryRows<Omit<Reaction, 'expiresAt'> & { expiresAt: Date }>(
    transaction,
    `SELECT participant_id AS "participantId", emoji, expires_at AS "expiresAt"
     FROM reactions JOIN participants ON participants.id = participant_id
     WHERE meeting_id = $1 AND room_id IS NOT DISTINCT FROM $2 ORDER BY expires_at`,
    [meetingId, roomId],
  );
  return rows.map((row) => ({ ...row, expiresAt: row.expiresAt.toISOString() }));
}
