import type { Queryable, Transaction } from '../database/pool';
import { buildSelectList, queryOptionalRow, queryRow, queryRows, type ColumnMap } from '../database/sql';
import type { MediaHandles, MediaSessionRecord } from './MediaServer';

const SESSION_FIELDS = buildSelectList({
  id: 'id',
  participantId: 'participant_id',
  meetingId: 'meeting_id',
  roomId: 'room_id',
  instanceId: 'instance_id',
  handles: 'handles',
} satisfies ColumnMap<MediaSessionRecord>);

/** The available instance that the meeting used last, or else the one with the fewest sessions. */
export async function selectInstanceId(
  transaction: Transaction,
  meetingId: string,
  availableIds: string[],
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `SELECT available.id FROM unnest($2::text[]) AS available (id)
     LEFT JOIN media_sessions ON instance_id = available.id
     GROUP BY available.id
     ORDER BY max(created_at) FILTER (WHERE meeting_id = $1) DESC NULLS LAST, count(instance_id), available.id
     LIMIT 1`,
    [meetingId, availableIds],
  );
  return id;
}

export function insertMediaSession(
  transaction: Transaction,
  session: Omit<MediaSessionRecord, 'id' | 'handles'>,
): Promise<MediaSessionRecord> {
  return queryRow(
    transaction,
    `INSERT INTO media_sessions (participant_id, meeting_id, room_id, instance_id) VALUES ($1, $2, $3, $4)
     RETURNING ${SESSION_FIELDS}`,
    [session.participantId, session.meetingId, session.roomId, session.instanceId],
  );
}

/** Returns `undefined` when the session has been deleted. */
export function saveMediaHandles(
  database: Queryable,
  sessionId: string,
  handles: MediaHandles,
): Promise<MediaSessionRecord | undefined> {
  return queryOptionalRow(
    database,
    `UPDATE media_sessions SET handles = $2 WHERE id = $1 RETURNING ${SESSION_FIELDS}`,
    [sessionId, JSON.stringify(handles)],
  );
}

export function findMediaSession(
  database: Queryable,
  participantId: string,
): Promise<MediaSessionRecord | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${SESSION_FIELDS} FROM media_sessions WHERE participant_id = $1`,
    [participantId],
  );
}

export function listSessionsOnOtherInstances(
  transaction: Transaction,
  meetingId: string,
  instanceId: string,
): Promise<MediaSessionRecord[]> {
  return queryRows(
    transaction,
    `SELECT ${SESSION_FIELDS} FROM media_sessions WHERE meeting_id = $1 AND instance_id <> $2`,
    [meetingId, instanceId],
  );
}

export function deleteMediaSession(
  transaction: Transaction,
  participantId: string,
): Promise<MediaSessionRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `DELETE FROM media_sessions WHERE participant_id = $1 RETURNING ${SESSION_FIELDS}`,
    [participantId],
  );
}
