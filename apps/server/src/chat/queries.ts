import type { ChatMessage } from '@xinglin/protocol';
import type { Queryable, Transaction } from '../database/pool';
import { queryOptionalRow, queryRows } from '../database/sql';
import type { ParticipantRecord } from '../participants/queries';

/** Each has an index of its own, so that a page costs the same however many messages the viewer may not read. */
const VISIBILITY_CONDITIONS = [
  'recipient_id IS NULL',
  'recipient_id = $1',
  'recipient_id IS NOT NULL AND sender_id = $1',
];

export async function hasChatMessage(database: Queryable, messageId: string): Promise<boolean> {
  const row = await queryOptionalRow(database, 'SELECT 1 FROM chat_messages WHERE id = $1', [messageId]);
  return row !== undefined;
}

export async function insertChatMessage(
  transaction: Transaction,
  meetingId: string,
  { id, roomId, senderId, recipientId, text, sentAt }: ChatMessage,
): Promise<void> {
  await transaction.query(
    `INSERT INTO chat_messages (id, meeting_id, room_id, sender_id, recipient_id, text, sent_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, meetingId, roomId, senderId, recipientId, text, sentAt],
  );
}

/** The latest `maxCount` messages that the viewer may read in their current room, oldest first. */
export async function listChatMessages(
  database: Queryable,
  viewer: ParticipantRecord,
  maxCount: number,
  beforeMessageId?: string,
): Promise<ChatMessage[]> {
  const branches = VISIBILITY_CONDITIONS.map(
    (condition) =>
      `(SELECT * FROM chat_messages
        WHERE ${condition} AND room_key = $2 AND sent_at >= $3
          AND ($5::uuid IS NULL OR (sent_at, id) < ((SELECT sent_at FROM chat_messages WHERE id = $5), $5))
        ORDER BY sent_at DESC, id DESC LIMIT $4)`,
  );
  const rows = await queryRows<Omit<ChatMessage, 'sentAt'> & { sentAt: Date }>(
    database,
    `SELECT id, room_id AS "roomId", sender_id AS "senderId", recipient_id AS "recipientId", text,
       sent_at AS "sentAt",
       (SELECT display_name FROM participants WHERE id = sender_id) AS "senderName",
       (SELECT display_name FROM participants WHERE id = recipient_id) AS "recipientName"
     FROM (${branches.join(' UNION ALL ')}) AS visible
     ORDER BY sent_at DESC, id DESC LIMIT $4`,
    [viewer.id, viewer.roomId ?? viewer.meetingId, viewer.firstAdmittedAt, maxCount, beforeMessageId],
  );
  return rows.reverse().map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
}
