import { AppError, type Breakout, type BreakoutState } from '@xinglin/protocol';
import { changeParticipant } from '../lifecycle/roster';
import type { ParticipantRecord } from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { findBroadcastSince, findCurrentBreakout } from './queries';

export async function getBreakout({ transaction, meeting }: MeetingContext): Promise<Breakout> {
  const breakout = await findCurrentBreakout(transaction, meeting.id);
  if (!breakout) {
    throw new AppError('breakout_room_not_found', `Meeting ${meeting.id} has no breakout rooms`);
  }
  return breakout;
}

export async function readBreakoutState(
  { transaction, meeting }: MeetingContext,
  viewer: ParticipantRecord,
): Promise<BreakoutState> {
  const breakout = await findCurrentBreakout(transaction, meeting.id);
  return {
    breakout,
    breakoutBroadcast:
      breakout && (await findBroadcastSince(transaction, breakout.id, viewer.firstAdmittedAt)),
  };
}

export async function publishBreakout(
  context: MeetingContext,
  eventName: 'breakout.draft' | 'breakout.open' | 'breakout.close',
): Promise<Breakout> {
  const breakout = await getBreakout(context);
  await enqueueEvent(context, 'admitted', eventName, breakout);
  return breakout;
}

export function assertStatus({ id, status }: Breakout, expectedStatus: 'draft' | 'open'): void {
  if (status !== expectedStatus) {
    throw new AppError(
      expectedStatus === 'draft' ? 'breakout_already_open' : 'breakout_not_open',
      `Breakout ${id} has status ${status}; expected ${expectedStatus}`,
    );
  }
}

export function assertRoomExists(breakout: Breakout, roomId: string | null): void {
  if (roomId !== null && !breakout.rooms.some(({ id }) => id === roomId)) {
    throw new AppError('breakout_room_not_found', `Breakout ${breakout.id} has no room ${roomId}`);
  }
}

/** Sets the assigned room and the current room. Sends no event if neither changes. */
export async function setParticipantRooms(
  context: MeetingContext,
  participant: ParticipantRecord,
  changes: Partial<Pick<ParticipantRecord, 'breakoutRoomId' | 'roomId'>>,
): Promise<void> {
  const { breakoutRoomId, roomId } = { ...participant, ...changes };
  if (breakoutRoomId !== participant.breakoutRoomId || roomId !== participant.roomId) {
    await changeParticipant(context, participant, changes);
  }
}
