import type { EventName, EventPayloads, MeetingEvent } from '@xinglin/protocol';
import type { Database, Transaction } from '../database/pool';
import { queryRow, queryRows } from '../database/sql';
import type { MeetingContext } from './context';

export const EVENT_CHANNEL = 'meeting_event';
const EVENT_RETENTION_MS = 10 * 60_000;

/** `everyone` includes Pre-join and the waiting room. A `roomId` of `null` is the main room. */
export type Audience =
  'everyone' | 'admitted' | 'moderators' | { roomId: string | null } | { participantIds: string[] };

export type StoredEvent = MeetingEvent & { sequence: number; recipientIds: string[] };

function buildAudienceFilter(audience: Audience): { condition: string; values: unknown[] } {
  switch (audience) {
    case 'everyone':
      return { condition: `state IN ('prejoin', 'waiting', 'admitted')`, values: [] };
    case 'admitted':
      return { condition: `state = 'admitted'`, values: [] };
    case 'moderators':
      return { condition: `state = 'admitted' AND role <> 'guest'`, values: [] };
    default:
      return 'roomId' in audience
        ? { condition: `state = 'admitted' AND room_id IS NOT DISTINCT FROM $4`, values: [audience.roomId] }
        : { condition: 'id = ANY($4)', values: [audience.participantIds] };
  }
}

/** Stores an event for those who are in the audience now, and returns its sequence number. */
export async function enqueueEvent<Name extends EventName>(
  { transaction, meeting }: MeetingContext,
  audience: Audience,
  name: Name,
  payload: EventPayloads[Name],
): Promise<number> {
  const { condition, values } = buildAudienceFilter(audience);
  const { sequence } = await queryRow<{ sequence: number }>(
    transaction,
    `INSERT INTO meeting_events (meeting_id, name, payload, recipient_ids)
     VALUES ($1, $2, $3, ARRAY(SELECT id FROM participants WHERE meeting_id = $1 AND ${condition}))
     RETURNING sequence::float8, pg_notify('${EVENT_CHANNEL}', meeting_id::text)`,
    [meeting.id, name, JSON.stringify(payload), ...values],
  );
  return sequence;
}

export function listEventsAfter(
  database: Database,
  meetingId: string,
  sequence: number,
): Promise<StoredEvent[]> {
  return queryRows(
    database,
    `SELECT sequence::float8, name, payload, to_json(recipient_ids) AS "recipientIds" FROM meeting_events
     WHERE meeting_id = $1 AND meeting_events.sequence > $2 ORDER BY meeting_events.sequence`,
    [meetingId, sequence],
  );
}

export async function deleteMeetingEvents(transaction: Transaction, meetingId: string): Promise<void> {
  await transaction.query(`DELETE FROM meeting_events WHERE meeting_id = $1 AND name <> 'connection.close'`, [
    meetingId,
  ]);
}

export async function pruneMeetingEvents(database: Database): Promise<void> {
  await database.query(
    `DELETE FROM meeting_events WHERE created_at < now() - $1 * interval '1 millisecond'`,
    [EVENT_RETENTION_MS],
  );
}
