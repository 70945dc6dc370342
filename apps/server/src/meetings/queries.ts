import type { HostedMeeting, Meeting, MeetingPeriod, MeetingStatus } from '@xinglin/protocol';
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

export interface MeetingRecord {
  id: string;
  number: string;
  hostId: string;
  title: string;
  startAt: Date;
  passcodeHash: string | null;
  invitationToken: string;
  waitingRoom: boolean;
  autoRecord: boolean;
  allowPinning: boolean;
  allowOwnLayout: boolean;
  locked: boolean;
  status: MeetingStatus;
  startedAt: Date | null;
  lastDepartureAt: Date | null;
  endedAt: Date | null;
  createdAt: Date;
}

export type NewMeeting = Pick<
  MeetingRecord,
  | 'id'
  | 'number'
  | 'hostId'
  | 'title'
  | 'startAt'
  | 'passcodeHash'
  | 'invitationToken'
  | 'waitingRoom'
  | 'autoRecord'
>;

interface MeetingDetailsRow extends MeetingRecord {
  hostName: string;
  participantCount: number;
  moderatorPresent: boolean;
}

const MEETING_COLUMNS: ColumnMap<MeetingRecord> = {
  id: 'id',
  number: 'number',
  hostId: 'host_id',
  title: 'title',
  startAt: 'start_at',
  passcodeHash: 'passcode_hash',
  invitationToken: 'invitation_token',
  waitingRoom: 'waiting_room',
  autoRecord: 'auto_record',
  allowPinning: 'allow_pinning',
  allowOwnLayout: 'allow_own_layout',
  locked: 'locked',
  status: 'status',
  startedAt: 'started_at',
  lastDepartureAt: 'last_departure_at',
  endedAt: 'ended_at',
  createdAt: 'created_at',
};
const MEETING_FIELDS = buildSelectList(MEETING_COLUMNS);

const SELECT_MEETING_DETAILS = `
  SELECT ${MEETING_FIELDS},
    (SELECT display_name FROM users WHERE users.id = host_id) AS "hostName",
    (SELECT count(*)::int FROM participants
     WHERE meeting_id = meetings.id AND state = 'admitted') AS "participantCount",
    EXISTS (SELECT FROM participants
            WHERE meeting_id = meetings.id AND state = 'admitted' AND role <> 'guest') AS "moderatorPresent"
  FROM meetings`;

function toMeeting(row: MeetingDetailsRow): Meeting {
  return {
    id: row.id,
    number: row.number,
    title: row.title,
    hostName: row.hostName,
    startAt: row.startAt.toISOString(),
    startedAt: row.startedAt?.toISOString() ?? null,
    status: row.status,
    hasPasscode: row.passcodeHash !== null,
    waitingRoom: row.waitingRoom,
    autoRecord: row.autoRecord,
    allowPinning: row.allowPinning,
    allowOwnLayout: row.allowOwnLayout,
    locked: row.locked,
    moderatorPresent: row.moderatorPresent,
  };
}

function toHostedMeeting(row: MeetingDetailsRow): HostedMeeting {
  return {
    ...toMeeting(row),
    hostId: row.hostId,
    invitationToken: row.invitationToken,
    participantCount: row.participantCount,
    endedAt: row.endedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Returns `undefined` when `id` or `number` is taken. */
export function insertMeeting(database: Queryable, meeting: NewMeeting): Promise<MeetingRecord | undefined> {
  return queryOptionalRow(
    database,
    `INSERT INTO meetings
       (id, number, host_id, title, start_at, passcode_hash, invitation_token, waiting_room, auto_record)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT DO NOTHING RETURNING ${MEETING_FIELDS}`,
    [
      meeting.id,
      meeting.number,
      meeting.hostId,
      meeting.title,
      meeting.startAt,
      meeting.passcodeHash,
      meeting.invitationToken,
      meeting.waitingRoom,
      meeting.autoRecord,
    ],
  );
}

export function updateMeeting(
  transaction: Transaction,
  meetingId: string,
  changes: Partial<MeetingRecord>,
): Promise<MeetingRecord> {
  return updateRow(transaction, 'meetings', MEETING_COLUMNS, meetingId, changes);
}

export async function deleteMeetingRow(transaction: Transaction, meetingId: string): Promise<void> {
  await transaction.query('DELETE FROM meetings WHERE id = $1', [meetingId]);
}

export function lockMeeting(transaction: Transaction, meetingId: string): Promise<MeetingRecord | undefined> {
  return queryOptionalRow(
    transaction,
    `SELECT ${MEETING_FIELDS} FROM meetings WHERE id = $1 FOR NO KEY UPDATE`,
    [meetingId],
  );
}

export function findMeetingByNumber(database: Queryable, number: string): Promise<MeetingRecord | undefined> {
  return queryOptionalRow(database, `SELECT ${MEETING_FIELDS} FROM meetings WHERE number = $1`, [number]);
}

function getMeetingDetails(database: Queryable, meetingId: string): Promise<MeetingDetailsRow> {
  return queryRow(database, `${SELECT_MEETING_DETAILS} WHERE id = $1`, [meetingId]);
}

export async function getMeeting(database: Queryable, meetingId: string): Promise<Meeting> {
  return toMeeting(await getMeetingDetails(database, meetingId));
}

export async function getHostedMeeting(database: Queryable, meetingId: string): Promise<HostedMeeting> {
  return toHostedMeeting(await getMeetingDetails(database, meetingId));
}

/** Upcoming meetings come earliest first, past meetings latest first. */
export async function listHostedMeetings(
  database: Queryable,
  hostId: string,
  period: MeetingPeriod,
  cursor: Cursor | undefined,
  limit: number,
): Promise<HostedMeeting[]> {
  const [comparison, direction] = period === 'past' ? ['<', 'DESC'] : ['>', 'ASC'];
  const rows = await queryRows<MeetingDetailsRow>(
    database,
    `${SELECT_MEETING_DETAILS}
     WHERE host_id = $1 AND (status = 'ended') = $2
       AND ($3::timestamptz IS NULL OR (start_at, id) ${comparison} ($3, $4))
     ORDER BY start_at ${direction}, id ${direction} LIMIT $5`,
    [hostId, period === 'past', cursor?.timestamp, cursor?.id, limit],
  );
  return rows.map(toHostedMeeting);
}
