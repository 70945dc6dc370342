import type { BreakoutRoom, CommandPayloads } from '@xinglin/protocol';
import { getAdmittedParticipant } from '../lifecycle/roster';
import { listParticipants } from '../participants/queries';
import type { CommandContext, MeetingContext } from '../realtime/context';
import { balanceRooms } from './balanceRooms';
import { findCurrentBreakout, updateBreakout, upsertDraft } from './queries';
import { assertRoomExists, assertStatus, getBreakout, publishBreakout, setParticipantRooms } from './rooms';

/** Gives everyone but the host a room. */
export async function assignAutomatically(context: MeetingContext, rooms: BreakoutRoom[]): Promise<void> {
  const admitted = await listParticipants(context.transaction, context.meeting.id, ['admitted']);
  const participants = admitted.filter(({ role }) => role !== 'host');
  const roomIds = rooms.map(({ id }) => id);
  for (const { roomId, members } of balanceRooms(participants, roomIds)) {
    for (const member of members) {
      await setParticipantRooms(context, member, { breakoutRoomId: roomId });
    }
  }
}

export async function configureDraft(
  context: CommandContext,
  { roomCount, mode }: CommandPayloads['breakout.configure'],
): Promise<void> {
  const { transaction, meeting } = context;
  const previous = await findCurrentBreakout(transaction, meeting.id);
  if (previous) {
    assertStatus(previous, 'draft');
    const deletedRooms = previous.rooms.slice(roomCount);
    for (const participant of await listParticipants(transaction, meeting.id, ['admitted'])) {
      if (deletedRooms.some(({ id }) => id === participant.breakoutRoomId)) {
        await setParticipantRooms(context, participant, { breakoutRoomId: null });
      }
    }
  }
  await upsertDraft(transaction, meeting.id, mode, roomCount);
  const { rooms } = await publishBreakout(context, 'breakout.draft');
  if (mode === 'automatic') {
    await assignAutomatically(context, rooms);
  }
}

/** A participant in a breakout room moves at once. One in the main room is prompted to join. */
export async function assignParticipant(
  context: CommandContext,
  { participantId, roomId }: CommandPayloads['breakout.assign'],
): Promise<void> {
  const breakout = await getBreakout(context);
  assertRoomExists(breakout, roomId);
  if (breakout.status !== 'draft') {
    assertStatus(breakout, 'open');
  } else if (breakout.mode === 'automatic') {
    // Opening an automatic draft balances the rooms, which could undo this assignment.
    await updateBreakout(context.transaction, breakout.id, { mode: 'manual' });
    await publishBreakout(context, 'breakout.draft');
  }
  const participant = await getAdmittedParticipant(context, participantId);
  await setParticipantRooms(context, participant, {
    breakoutRoomId: roomId,
    roomId: participant.roomId === null ? null : roomId,
  });
}
