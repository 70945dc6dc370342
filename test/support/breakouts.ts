import { BREAKOUT_COUNTDOWN_MS } from '@xinglin/protocol';
import type { HeadlessParticipant } from '../../dev/simulation/HeadlessParticipant';
import { flushEvents } from './scenarios';
import type { TestServer } from './TestServer';
import { advanceTime } from './time';

/** Opens one room for each group and returns the room IDs. The members are prompted, and have not joined. */
export async function openBreakoutRooms(moderator: HeadlessParticipant, groups: { id: string }[][]) {
  await moderator.sendCommand('breakout.configure', { roomCount: groups.length, mode: 'manual' });
  const roomIds = moderator.state.breakout.rooms.map(({ id }) => id);
  for (const [index, members] of groups.entries()) {
    for (const member of members) {
      await moderator.sendCommand('breakout.assign', { participantId: member.id, roomId: roomIds[index] });
    }
  }
  await moderator.sendCommand('breakout.open', {});
  return roomIds;
}

/** Opens one room for each group, has its members join it and returns the room IDs. */
export async function moveToBreakoutRooms(moderator: HeadlessParticipant, groups: HeadlessParticipant[][]) {
  const roomIds = await openBreakoutRooms(moderator, groups);
  for (const [index, members] of groups.entries()) {
    for (const member of members) {
      await member.sendCommand('breakout.join', { roomId: roomIds[index] });
    }
  }
  return roomIds;
}

/** Closes the rooms and skips the countdown. */
export async function closeBreakoutRooms(server: TestServer, moderator: HeadlessParticipant) {
  await moderator.sendCommand('breakout.close', {});
  await advanceTime(server, BREAKOUT_COUNTDOWN_MS);
  await flushEvents(moderator);
}
