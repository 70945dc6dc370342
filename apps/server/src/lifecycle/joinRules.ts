import { AppError, JOIN_WINDOW_MS, MAX_PARTICIPANT_COUNT } from '@xinglin/protocol';
import type { MeetingRecord } from '../meetings/queries';
import {
  countPresentGuests,
  listParticipantsByIdentity,
  type ParticipantIdentity,
} from '../participants/queries';
import type { MeetingContext } from '../realtime/context';

export function assertNotEnded(meeting: MeetingRecord): void {
  if (meeting.status === 'ended') {
    throw new AppError('meeting_ended', `Meeting ${meeting.id} has ended`);
  }
}

function assertOpen({ meeting, now }: MeetingContext): void {
  if (
    meeting.status === 'scheduled' &&
    Math.abs(meeting.startAt.getTime() - now.getTime()) > JOIN_WINDOW_MS
  ) {
    const startAt = meeting.startAt.toISOString();
    throw new AppError('meeting_not_open', `startAt ${startAt} is not within ${JOIN_WINDOW_MS} ms`, {
      startAt,
    });
  }
  if (meeting.locked) {
    throw new AppError('meeting_locked', `Meeting ${meeting.id} is locked`);
  }
}

/** The rules that also apply to a participant who returns after a timeout. */
export async function assertAdmissible(
  { transaction, meeting }: MeetingContext,
  identity: ParticipantIdentity,
): Promise<void> {
  if (identity.role === 'host') {
    return;
  }
  const participations = await listParticipantsByIdentity(transaction, identity);
  if (participations.some(({ state }) => state === 'removed')) {
    throw new AppError('participant_removed', 'This installation or account was removed from the meeting');
  }
  // One slot is reserved, so that the host can always join.
  if ((await countPresentGuests(transaction, meeting.id)) >= MAX_PARTICIPANT_COUNT - 1) {
    throw new AppError(
      'meeting_full',
      `The meeting is at its limit of ${MAX_PARTICIPANT_COUNT} participants`,
    );
  }
}

export async function assertJoinable(context: MeetingContext, identity: ParticipantIdentity): Promise<void> {
  assertNotEnded(context.meeting);
  await assertAdmissible(context, identity);
  if (identity.role !== 'host') {
    assertOpen(context);
  }
}
