import type { RecordingFailureReason, RecordingStatus } from '@xinglin/protocol';
import type { Queryable, Transaction } from '../database/pool';
import {
  buildSelectList,
  queryOptionalRow,
  queryRow,
  queryRows,
  updateRow,
  type ColumnMap,
} from '../database/sql';
import type { Cursor } from '../http/pagination';
import type { RecordingEvent, RecordingEventPayload } from './RecordingComposer';

export interface RecordingRecord {
  id: string;
  meetingId: string;
  status: RecordingStatus;
  failureReason: RecordingFailureReason | null;
  startedAt: Date;
  stoppedAt: Date | null;
  leaseId: string | null;
  leaseExpiresAt: Date | null;
  expiredLeaseCount: number;
  progress: number;
  durationMs: number | null;
  /** `pg` returns a bigint as a string. */
  byteCount: string | null;
  /** The time of the latest `recording.opened` audit entry. */
  openedAt: Date | null;
}

export interface RecordedMeeting {
  id: string;
  title: string;
  startedAt: Date;
}

const RECORDING_COLUMNS: ColumnMap<RecordingRecord> = {
  id: 'id',
  meetingId: 'meeting_id',
  status: 'status',
  failureReason: 'failure_reason',
  startedAt: 'started_at',
  stoppedAt: 'stopped_at',
  leaseId: 'lease_id',
  leaseExpiresAt: 'lease_expires_at',
  expiredLeaseCount: 'expired_lease_count',
  progress: 'progress',
  durationMs: 'duration_ms',
  byteCount: 'byte_count',
  openedAt: 'opened_at',
};
const RECORDING_FIELDS = buildSelectList(RECORDING_COLUMNS);
const SELECT_RECORDINGS = `SELECT ${RECORDING_FIELDS} FROM recordings`;

export function insertRecording(
  transaction: Transaction,
  meetingId: string,
  startedAt: Date,
): Promise<RecordingRecord> {
  return queryRow(
    transaction,
    `INSERT INTO recordings (meeting_id, started_at) VALUES ($1, $2) RETURNING ${RECORDING_FIELDS}`,
    [meetingId, startedAt],
  );
}

export function updateRecording(
  transaction: Transaction,
  recordingId: string,
  changes: Partial<RecordingRecord>,
): Promise<RecordingRecord> {
  return updateRow(transaction, 'recordings', RECORDING_COLUMNS, recordingId, changes);
}

export async function deleteRecordingRow(transaction: Transaction, recordingId: string): Promise<void> {
  await transaction.query('DELETE FROM recordings WHERE id = $1', [recordingId]);
}

export function findRecording(
  database: Queryable,
  recordingId: string,
): Promise<RecordingRecord | undefined> {
  return queryOptionalRow(database, `${SELECT_RECORDINGS} WHERE id = $1`, [recordingId]);
}

export function findHostedRecording(
  database: Queryable,
  hostId: string,
  recordingId: string,
): Promise<RecordingRecord | undefined> {
  return queryOptionalRow(
    database,
    `${SELECT_RECORDINGS} WHERE id = $2 AND meeting_id IN (SELECT id FROM meetings WHERE host_id = $1)`,
    [hostId, recordingId],
  );
}

export function findActiveRecording(
  database: Queryable,
  meetingId: string,
): Promise<RecordingRecord | undefined> {
  return queryOptionalRow(database, `${SELECT_RECORDINGS} WHERE meeting_id = $1 AND stopped_at IS NULL`, [
    meetingId,
  ]);
}

export function findLatestRecording(
  database: Queryable,
  meetingId: string,
): Promise<RecordingRecord | undefined> {
  return queryOptionalRow(
    database,
    `${SELECT_RECORDINGS} WHERE meeting_id = $1 ORDER BY stopped_at DESC NULLS FIRST LIMIT 1`,
    [meetingId],
  );
}

export function listMeetingRecordings(database: Queryable, meetingIds: string[]): Promise<RecordingRecord[]> {
  return queryRows(database, `${SELECT_RECORDINGS} WHERE meeting_id = ANY($1) ORDER BY started_at`, [
    meetingIds,
  ]);
}

/** The host's meetings that have a recording, newest first. */
export function listRecordedMeetings(
  database: Queryable,
  hostId: string,
  cursor: Cursor | undefined,
  limit: number,
): Promise<RecordedMeeting[]> {
  return queryRows(
    database,
    `SELECT id, title, started_at AS "startedAt" FROM meetings
     WHERE host_id = $1 AND EXISTS (SELECT FROM recordings WHERE meeting_id = meetings.id)
       AND ($2::timestamptz IS NULL OR (started_at, id) < ($2, $3::uuid))
     ORDER BY started_at DESC, id DESC LIMIT $4`,
    [hostId, cursor?.timestamp, cursor?.id, limit],
  );
}

/** Returns false when the recording has been deleted or the lease has been revoked. */
export async function renewLease(
  database: Queryable,
  { id, leaseId }: RecordingRecord,
  durationMs: number,
  progress: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE recordings SET lease_expires_at = now() + $3 * interval '1 millisecond', progress = $4
     WHERE id = $1 AND lease_id = $2`,
    [id, leaseId, durationMs, progress],
  );
  return rowCount === 1;
}

export async function insertRecordingEvent(
  transaction: Transaction,
  recordingId: string,
  { offsetMs, ...payload }: RecordingEvent,
): Promise<void> {
  await transaction.query(
    'INSERT INTO recording_events (recording_id, offset_ms, payload) VALUES ($1, $2, $3)',
    [recordingId, offsetMs, JSON.stringify(payload)],
  );
}

export async function listRecordingEvents(
  database: Queryable,
  recordingId: string,
): Promise<RecordingEvent[]> {
  const rows = await queryRows<{ offsetMs: number; payload: RecordingEventPayload }>(
    database,
    'SELECT offset_ms::float8 AS "offsetMs", payload FROM recording_events WHERE recording_id = $1 ORDER BY sequence',
    [recordingId],
  );
  return rows.map(({ offsetMs, payload }) => ({ ...payload, offsetMs }));
}

/** The strokes that the recording's latest `share` event shows. */
export async function listLoggedStrokeIds(database: Queryable, recordingId: string): Promise<string[]> {
  const event = await queryOptionalRow<{ strokeIds: string[] | null }>(
    database,
    `SELECT payload -> 'content' -> 'strokeIds' AS "strokeIds" FROM recording_events
     WHERE recording_id = $1 AND payload ->> 'kind' = 'share' ORDER BY sequence DESC LIMIT 1`,
    [recordingId],
  );
  return event?.strokeIds ?? [];
}

export async function deleteRecordingEvents(transaction: Transaction, recordingId: string): Promise<void> {
  await transaction.query('DELETE FROM recording_events WHERE recording_id = $1', [recordingId]);
}

/** When the last admitted participant disconnected, and their last heartbeat. `undefined` while one is connected. */
export function findLastConnection(
  database: Queryable,
  meetingId: string,
): Promise<{ disconnectedAt: Date; heartbeatAt: Date } | undefined> {
  return queryOptionalRow(
    database,
    `SELECT max(disconnected_at) AS "disconnectedAt", max(heartbeat_at) AS "heartbeatAt" FROM participants
     WHERE meeting_id = $1 AND first_admitted_at IS NOT NULL HAVING every(connection_id IS NULL)`,
    [meetingId],
  );
}
