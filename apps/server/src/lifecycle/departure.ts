import { isPresent } from '@xinglin/protocol';
import { insertAuditEntry } from '../audit/queries';
import type { Services } from '../feature';
import { updateMeeting } from '../meetings/queries';
import {
  getParticipant,
  listUserParticipations,
  type DepartureReason,
  type ParticipantRecord,
} from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { enqueueEvent } from '../realtime/outbox';
import { getParticipantDeadline, hasPassed, scheduleIdleEnd } from './deadlines';
import { changeParticipant } from './roster';

async function recordLastDeparture({ transaction, meeting, now }: MeetingContext): Promise<void> {
  Object.assign(meeting, await updateMeeting(transaction, meeting.id, { lastDepartureAt: now }));
  await scheduleIdleEnd(transaction, meeting);
}

export async function endParticipation(
  context: MeetingContext,
  participant: ParticipantRecord,
  reason: DepartureReason,
): Promise<void> {
  const { transaction, meeting, actor, now } = context;
  const isByModerator = reason === 'denied' || reason === 'removed';
  if (reason !== 'timeout') {
    await enqueueEvent(context, { participantIds: [participant.id] }, 'connection.close', { reason });
  }
  await changeParticipant(context, participant, {
    state: isByModerator ? reason : 'left',
    departureReason: reason,
    handRaisedAt: null,
    connectionId: null,
    disconnectedAt: participant.disconnectedAt ?? now,
  });
  if (participant.state === 'admitted') {
    await recordLastDeparture(context);
  }
  if (isByModerator) {
    await insertAuditEntry(transaction, {
      action: `participant.${reason}`,
      meeting,
      actor,
      target: participant,
    });
  } else if (isPresent(participant)) {
    await insertAuditEntry(transaction, { action: 'participant.left', meeting, actor: participant });
  }
}

export async function expireParticipant(context: MeetingContext, participantId: string): Promise<void> {
  const participant = await getParticipant(context.transaction, context.meeting.id, participantId);
  if (hasPassed(getParticipantDeadline(participant), context.now)) {
    await endParticipation(context, participant, participant.state === 'admitted' ? 'timeout' : 'expired');
  }
}

/** Ends the participations that one session of the user obtained, or all of the user's. */
export async function endUserParticipations(
  { database, runInMeeting }: Services,
  userId: string,
  sessionId?: string,
): Promise<void> {
  for (const { meetingId, id } of await listUserParticipations(database, userId, sessionId)) {
    await runInMeeting(meetingId, async (context) => {
      await endParticipation(context, await getParticipant(context.transaction, meetingId, id), 'expired');
    }).catch(ignoreDeletedMeeting);
  }
}
