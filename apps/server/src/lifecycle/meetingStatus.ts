import { insertAuditEntry, type AuditEntry } from '../audit/queries';
import { updateMeeting, type MeetingRecord } from '../meetings/queries';
import { listParticipants } from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { admitParticipants } from './admission';
import { getIdleDeadline, hasPassed, scheduleIdleEnd } from './deadlines';
import { endParticipation } from './departure';
import { assertNotEnded } from './joinRules';
import { publishMeeting } from './roster';

/** Writes the row, tells everyone, and admits those who no longer have a reason to wait. */
export async function changeMeeting(context: MeetingContext, changes: Partial<MeetingRecord>): Promise<void> {
  const { transaction, meeting } = context;
  Object.assign(meeting, await updateMeeting(transaction, meeting.id, changes));
  await publishMeeting(context);
  if (changes.startAt) {
    await scheduleIdleEnd(transaction, meeting);
  }
  if (meeting.status === 'live' && !meeting.waitingRoom) {
    await admitParticipants(context, await listParticipants(transaction, meeting.id, ['waiting']));
  }
}

export async function startMeeting(context: MeetingContext): Promise<void> {
  assertNotEnded(context.meeting);
  if (context.meeting.status === 'scheduled') {
    await changeMeeting(context, { status: 'live', startedAt: context.now });
  }
}

export async function endMeeting(context: MeetingContext, actor?: AuditEntry['actor']): Promise<void> {
  const { transaction, meeting, now } = context;
  const participants = await listParticipants(transaction, meeting.id, ['prejoin', 'waiting', 'admitted']);
  // Closing every connection first spares each client the other participants' departure events.
  await enqueueEvent(context, 'everyone', 'connection.close', { reason: 'ended' });
  await changeMeeting(context, { status: 'ended', endedAt: now });
  for (const participant of participants) {
    await endParticipation(context, participant, 'ended');
  }
  for (const feature of context.features) {
    await feature.onMeetingEnded?.(context);
  }
  await insertAuditEntry(transaction, { action: 'meeting.ended', meeting, actor });
}

export async function endMeetingIfIdle(context: MeetingContext): Promise<void> {
  const { transaction, meeting, now } = context;
  const admitted = await listParticipants(transaction, meeting.id, ['admitted']);
  if (meeting.status !== 'ended' && admitted.length === 0 && hasPassed(getIdleDeadline(meeting), now)) {
    await endMeeting(context);
  }
}
