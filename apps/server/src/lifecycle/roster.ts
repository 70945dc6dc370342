import { isModerator } from '@xinglin/protocol';
import { getMeeting } from '../meetings/queries';
import {
  getParticipant,
  toParticipant,
  updateParticipant,
  type ParticipantRecord,
} from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { scheduleParticipantExpiry } from './deadlines';

export function getAdmittedParticipant(
  context: MeetingContext,
  participantId: string,
): Promise<ParticipantRecord> {
  return getParticipant(context.transaction, context.meeting.id, participantId, 'admitted');
}

export async function publishMeeting(context: MeetingContext): Promise<void> {
  await enqueueEvent(
    context,
    'everyone',
    'meeting.state',
    await getMeeting(context.transaction, context.meeting.id),
  );
}

async function publishParticipant(
  context: MeetingContext,
  previous: ParticipantRecord,
  current: ParticipantRecord,
): Promise<void> {
  const states = [previous.state, current.state];
  const participant = toParticipant(current);
  if (states.includes('admitted')) {
    await enqueueEvent(context, 'admitted', 'participant.state', participant);
  } else if (states.includes('waiting')) {
    await enqueueEvent(context, 'moderators', 'participant.state', participant);
  }
  if (current.state === 'prejoin' || current.state === 'waiting') {
    await enqueueEvent(context, { participantIds: [current.id] }, 'participant.state', participant);
  }
}

/** The only way to change a participant: writes the row, tells those who may see it and runs the hooks. */
export async function changeParticipant(
  context: MeetingContext,
  previous: ParticipantRecord,
  changes: Partial<ParticipantRecord>,
): Promise<ParticipantRecord> {
  const current = await updateParticipant(context.transaction, previous.id, changes);
  const hasMoved = previous.state !== current.state || previous.roomId !== current.roomId;
  const hasLeftRoom = hasMoved && previous.state === 'admitted';
  const hasEnteredRoom = hasMoved && current.state === 'admitted';

  await scheduleParticipantExpiry(context.transaction, current);
  await publishParticipant(context, previous, current);
  if (isModerator(previous) !== isModerator(current)) {
    await publishMeeting(context);
  }
  if (hasEnteredRoom || previous.role !== current.role) {
    context.snapshotRecipientIds.add(current.id);
  }
  for (const feature of context.features) {
    if (hasLeftRoom) {
      await feature.onRoomLeft?.(context, current, previous.roomId);
    }
    if (hasEnteredRoom) {
      await feature.onRoomEntered?.(context, current);
    }
    await feature.onParticipantChanged?.(context, previous, current);
  }
  return current;
}
