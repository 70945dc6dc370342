import {
  AppError,
  type CloseReason,
  type Participant,
  type ParticipantRole,
  type ParticipantState,
} from '@xinglin/protocol';
import type { Queryable, Transaction } from '../database/pool';
import {
  buildSelectList,
  queryOptionalRow,
  queryRow,
  queryRows,
  updateRow,
  type ColumnMap,
} from '../database/sql';

/** After `timeout`, and no other reason, the participant's token can restore them. */
export type DepartureReason = CloseReason | 'timeout';

export interface ParticipantRecord {
  id: string;
  meetingId: string;
  userId: string | null;
  installationId: string | null;
  displayName: string;
  role: ParticipantRole;
  state: ParticipantState;
  departureReason: DepartureReason | null;
  canPin: boolean;
  breakoutRoomId: string | null;
  roomId: string | null;
  audioMuted: boolean;
  videoOn: boolean;
  handRaisedAt: Date | null;
  connectionId: string | null;
  heartbeatAt: Date | null;
  disconnectedAt: Date | null;
  joinedAt: Date;
  firstAdmittedAt: Date | null;
}

export type ParticipantIdentity = Pick<ParticipantRecord, 'meetingId' | 'userId' | 'installationId' | 'role'>;

export interface NewParticipant extends ParticipantIdentity {
  displayName: string;
  sessionId: string | null;
  tokenHash: string;
}

const PARTICIPANT_COLUMNS: ColumnMap<ParticipantRecord> = {
  id: 'id',
  meetingId: 'meeting_id',
  userId: 'user_id',
  installationId: 'installation_id',
  displayName: 'display_name',
  role: 'role',
  state: 'state',
  departureReason: 'departure_reason',
  canPin: 'can_pin',
  breakoutRoomId: 'breakout_room_id',
  roomId: 'room_id',
  audioMuted: 'audio_muted',
  videoOn: 'video_on',
  handRaisedAt: 'hand_raised_at',
  connectionId: 'connection_id',
  heartbeatAt: 'heartbeat_at',
  disconnectedAt: 'disconnected_at',
  joinedAt: 'joined_at',
  firstAdmittedAt: 'first_admitted_at',
};
const PARTICIPANT_FIELDS = buildSelectList(PARTICIPANT_COLUMNS);
const SELECT_PARTICIPANTS = `SELECT ${PARTICIPANT_FIELDS} FROM participants`;
const HAS_USABLE_TOKEN = `(departure_reason IS NULL OR departure_reason = 'timeout')`;

export function toParticipant(record: ParticipantRecord): Participant {
  return {
    id: record.id,
    displayName: record.displayName,
    role: record.role,
    state: record.state,
    canPin: record.canPin,
    breakoutRoomId: record.breakoutRoomId,
    roomId: record.roomId,
    audioMuted: record.audioMuted,
    videoOn: record.videoOn,
    connected: record.connectionId !== null,
    handRaisedAt: record.handRaisedAt?.toISOString() ?? null,
    joinedAt: record.joinedAt.toISOString(),
  };
}

export function insertParticipant(
  transaction: Transaction,
  participant: NewParticipant,
): Promise<ParticipantRecord> {
  return queryRow(
    transaction,
    `INSERT INTO participants (meeting_id, user_id, session_id, installation_id, token_hash, display_name, role)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING ${PARTICIPANT_FIELDS}`,
    [
      participant.meetingId,
      participant.userId,
      participant.sessionId,
      participant.installationId,
      participant.tokenHash,
      participant.displayName,
      participant.role,
    ],
  );
}

export function updateParticipant(
  transaction: Transaction,
  participantId: string,
  changes: Partial<ParticipantRecord>,
): Promise<ParticipantRecord> {
  return updateRow(transaction, 'participants', PARTICIPANT_COLUMNS, participantId, changes);
}

export async function getParticipant(
  database: Queryable,
  meetingId: string,
  participantId: string,
  requiredState?: ParticipantState,
): Promise<ParticipantRecord> {
  const participant = await queryOptionalRow<ParticipantRecord>(
    database,
    `${SELECT_PARTICIPANTS} WHERE meeting_id = $1 AND id = $2 AND state = coalesce($3, state)`,
    [meetingId, participantId, requiredState],
  );
  if (!participant) {
    throw new AppError(
      'participant_not_found',
      `Meeting ${meetingId} has no participant ${participantId} in state ${requiredState ?? 'any'}`,
    );
  }
  return participant;
}

export function findParticipantByToken(
  database: Queryable,
  tokenHash: string,
): Promise<ParticipantRecord | undefined> {
  return queryOptionalRow(database, `${SELECT_PARTICIPANTS} WHERE token_hash = $1`, [tokenHash]);
}

export function listParticipants(
  database: Queryable,
  meetingId: string,
  states: ParticipantState[],
): Promise<ParticipantRecord[]> {
  return queryRows(
    database,
    `${SELECT_PARTICIPANTS} WHERE meeting_id = $1 AND state = ANY($2) ORDER BY joined_at, id`,
    [meetingId, states],
  );
}

/** Counts those waiting or admitted, except the host. */
export async function countPresentGuests(database: Queryable, meetingId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    `SELECT count(*)::int FROM participants
     WHERE meeting_id = $1 AND state IN ('waiting', 'admitted') AND role <> 'host'`,
    [meetingId],
  );
  return count;
}

/** The meeting's participants that have the same installation or the same account. */
export function listParticipantsByIdentity(
  database: Queryable,
  { meetingId, installationId, userId }: ParticipantIdentity,
): Promise<ParticipantRecord[]> {
  return queryRows(
    database,
    `${SELECT_PARTICIPANTS} WHERE meeting_id = $1 AND (installation_id = $2 OR user_id = $3)`,
    [meetingId, installationId, userId],
  );
}

/** The `prejoin` participants beyond `maxCount`, when connected and then newer ones are kept. */
export function listExcessPrejoinParticipants(
  database: Queryable,
  meetingId: string,
  maxCount: number,
): Promise<ParticipantRecord[]> {
  return queryRows(
    database,
    `${SELECT_PARTICIPANTS} WHERE meeting_id = $1 AND state = 'prejoin'
     ORDER BY connection_id IS NULL, joined_at DESC OFFSET $2`,
    [meetingId, maxCount],
  );
}

export function listUserParticipations(
  database: Queryable,
  userId: string,
  sessionId: string | undefined,
): Promise<ParticipantRecord[]> {
  return queryRows(
    database,
    `${SELECT_PARTICIPANTS} WHERE user_id = $1 AND session_id = coalesce($2, session_id) AND ${HAS_USABLE_TOKEN}`,
    [userId, sessionId],
  );
}

/** Returns the subset of `connectionIds` that are still current. */
export async function recordHeartbeats(database: Queryable, connectionIds: string[]): Promise<Set<string>> {
  // SKIP LOCKED avoids a deadlock with a command that updates several participants in another order.
  const rows = await queryRows<{ connectionId: string }>(
    database,
    `WITH updated AS (
       UPDATE participants SET heartbeat_at = now() WHERE id IN
         (SELECT id FROM participants WHERE connection_id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED))
     SELECT connection_id AS "connectionId" FROM participants WHERE connection_id = ANY($1)`,
    [connectionIds],
  );
  return new Set(rows.map(({ connectionId }) => connectionId));
}

export function listParticipantsWithoutHeartbeat(
  database: Queryable,
  timeoutMs: number,
): Promise<ParticipantRecord[]> {
  return queryRows(
    database,
    `${SELECT_PARTICIPANTS}
     WHERE connection_id IS NOT NULL AND heartbeat_at < now() - $1 * interval '1 millisecond'`,
    [timeoutMs],
  );
}
