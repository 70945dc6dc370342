import { randomUUID } from 'node:crypto';
import { AppError, type MeetingState } from '@xinglin/protocol';
import { insertAuditEntry } from '../audit/queries';
import type { Services } from '../feature';
import {
  findParticipantByToken,
  getParticipant,
  listParticipantsWithoutHeartbeat,
  type ParticipantRecord,
} from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { enqueueEvent } from '../realtime/outbox';
import { readSnapshot } from '../realtime/snapshot';
import { hashToken } from '../security/secrets';
import { getTokenDeadline, hasPassed } from './deadlines';
import { assertAdmissible, assertNotEnded } from './joinRules';
import { changeParticipant } from './roster';

export const HEARTBEAT_INTERVAL_MS = 15_000;
const HEARTBEAT_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;

export interface ConnectionGrant {
  connectionId: string;
  snapshot: MeetingState;
  /** The snapshot includes the effect of every event up to this one. */
  sequence: number;
}

function assertTokenUsable({ meeting, now }: MeetingContext, participant: ParticipantRecord): void {
  const { id, state, departureReason } = participant;
  assertNotEnded(meeting);
  if (state === 'removed' || state === 'denied') {
    throw new AppError(`participant_${state}`, `Participant ${id} is in state ${state}`);
  }
  if ((state === 'left' && departureReason !== 'timeout') || hasPassed(getTokenDeadline(participant), now)) {
    throw new AppError('unauthorized', 'participantToken has expired');
  }
}

async function claimParticipant(context: MeetingContext, participantId: string): Promise<ConnectionGrant> {
  const { transaction, meeting, now } = context;
  const previous = await getParticipant(transaction, meeting.id, participantId);
  assertTokenUsable(context, previous);
  const isReturning = previous.departureReason === 'timeout';
  if (isReturning) {
    await assertAdmissible(context, previous);
    await insertAuditEntry(transaction, { action: 'participant.joined', meeting, actor: previous });
  }
  const connectionId = randomUUID();
  const participant = await changeParticipant(context, previous, {
    state: isReturning ? 'admitted' : previous.state,
    departureReason: null,
    connectionId,
    heartbeatAt: now,
    disconnectedAt: null,
  });
  context.snapshotRecipientIds.delete(participantId);
  // The new connection starts after this event, so only an older one receives it.
  const sequence = await enqueueEvent(context, { participantIds: [participantId] }, 'connection.close', {
    reason: 'replaced',
  });
  return { connectionId, sequence, snapshot: await readSnapshot(context, participant) };
}

export async function connectParticipant(
  services: Services,
  participantToken: string,
): Promise<ConnectionGrant> {
  const participant = await findParticipantByToken(services.database, hashToken(participantToken));
  if (!participant) {
    throw new AppError('unauthorized', 'participantToken matches no participant');
  }
  return services.runInMeeting(participant.meetingId, (context) => claimParticipant(context, participant.id));
}

/** Does nothing when `connectionId` has been superseded. */
export async function disconnectParticipant(
  { runInMeeting }: Services,
  { meetingId, id, connectionId }: Pick<ParticipantRecord, 'meetingId' | 'id' | 'connectionId'>,
): Promise<void> {
  await runInMeeting(meetingId, async (context) => {
    const participant = await getParticipant(context.transaction, meetingId, id);
    if (participant.connectionId === connectionId) {
      await changeParticipant(context, participant, { connectionId: null, disconnectedAt: context.now });
    }
  }).catch(ignoreDeletedMeeting);
}

/** A process that was killed reports no disconnects; its connections are recognized by their heartbeats. */
export async function disconnectParticipantsWithoutHeartbeat(services: Services): Promise<void> {
  for (const participant of await listParticipantsWithoutHeartbeat(services.database, HEARTBEAT_TIMEOUT_MS)) {
    await disconnectParticipant(services, participant);
  }
}
