import { BREAKOUT_COUNTDOWN_MS, type CommandPayloads } from '@xinglin/protocol';
import { enqueueJob } from '../jobs/job';
import { listParticipants, type ParticipantRecord } from '../participants/queries';
import { assertAccess } from '../realtime/access';
import type { CommandContext, MeetingContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { assignAutomatically } from './assignment';
import {
  findCurrentBreakout,
  markBreakoutClosed,
  updateBreakout,
  upsertBroadcast,
  upsertDraft,
} from './queries';
import { assertRoomExists, assertStatus, getBreakout, publishBreakout, setParticipantRooms } from './rooms';

declare module '../jobs/job' {
  interface JobPayloads {
    close_breakout: { meetingId: string; breakoutId: string };
  }
}

export async function openRooms(context: CommandContext): Promise<void> {
  const breakout = await getBreakout(context);
  assertStatus(breakout, 'draft');
  if (breakout.mode === 'automatic') {
    // Participants may have joined or left since the draft was made.
    await assignAutomatically(context, breakout.rooms);
  }
  await updateBreakout(context.transaction, breakout.id, { status: 'open' });
  await publishBreakout(context, 'breakout.open');
}

/** Anyone may enter the main room or their assigned room, and a moderator any room. */
export async function joinRoom(
  context: CommandContext,
  { roomId }: CommandPayloads['breakout.join'],
): Promise<void> {
  const { actor } = context;
  if (roomId !== null) {
    if (roomId !== actor.breakoutRoomId) {
      assertAccess(actor, 'moderator');
    }
    const breakout = await getBreakout(context);
    assertStatus(breakout, 'open');
    assertRoomExists(breakout, roomId);
  }
  await setParticipantRooms(context, actor, { roomId });
}

/** Only a moderator may be in a room without being assigned to it. */
export async function endVisitOnDemotion(
  context: MeetingContext,
  previous: ParticipantRecord,
  current: ParticipantRecord,
): Promise<void> {
  const isDemoted = previous.role !== 'guest' && current.role === 'guest';
  if (isDemoted && current.roomId !== current.breakoutRoomId) {
    await setParticipantRooms(context, current, { roomId: null });
  }
}

export async function broadcastMessage(
  context: CommandContext,
  { text }: CommandPayloads['breakout.broadcast'],
): Promise<void> {
  const breakout = await getBreakout(context);
  if (breakout.status !== 'closing') {
    assertStatus(breakout, 'open');
  }
  const broadcast = { senderName: context.actor.displayName, text, sentAt: context.now.toISOString() };
  await upsertBroadcast(context.transaction, breakout.id, broadcast);
  await enqueueEvent(context, 'admitted', 'breakout.broadcast', broadcast);
}

/** A second Close leaves the running countdown unchanged. */
export async function startCountdown(context: CommandContext): Promise<void> {
  const { transaction, meeting, now } = context;
  const breakout = await getBreakout(context);
  if (breakout.status === 'closing') {
    return;
  }
  assertStatus(breakout, 'open');
  const closesAt = new Date(now.getTime() + BREAKOUT_COUNTDOWN_MS);
  const payload = { meetingId: meeting.id, breakoutId: breakout.id };
  await updateBreakout(transaction, breakout.id, { status: 'closing', closesAt });
  await enqueueJob(transaction, 'close_breakout', payload, { runAt: closesAt });
  await publishBreakout(context, 'breakout.close');
}

/**
 * Returns everyone to the main room, and keeps the groups as the next draft. Its rooms have new IDs, so
 * that a later member of "Room 1" cannot read the chat of an earlier one.
 */
export async function closeRooms(context: MeetingContext, breakoutId: string): Promise<void> {
  const { transaction, meeting } = context;
  const breakout = await findCurrentBreakout(transaction, meeting.id);
  if (breakout?.id !== breakoutId) {
    return;
  }
  await markBreakoutClosed(transaction, meeting.id);
  await upsertDraft(transaction, meeting.id, breakout.mode, breakout.rooms.length);
  const draft = await getBreakout(context);
  // A participant who left by timeout can return, and must not be restored to a closed room.
  for (const participant of await listParticipants(transaction, meeting.id, ['admitted', 'left'])) {
    const roomIndex = breakout.rooms.findIndex(({ id }) => id === participant.breakoutRoomId);
    const breakoutRoomId = draft.rooms[roomIndex]?.id ?? null;
    await setParticipantRooms(context, participant, { breakoutRoomId, roomId: null });
  }
  await publishBreakout(context, 'breakout.draft');
}
