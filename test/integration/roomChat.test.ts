import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { closeBreakoutRooms, moveToBreakoutRooms } from '../support/breakouts';
import { listChatTexts, sendChat } from '../support/chat';
import { flushEvents, joinGuests, startLiveMeeting } from '../support/scenarios';
import { setUpServer } from '../support/setUpServer';
import { dropConnection } from '../support/time';

const server = await setUpServer();
let host, sender, roomMember, otherRoomMember, roomId;

beforeEach(async () => {
  const live = await startLiveMeeting(server);
  host = live.host;
  [sender, roomMember, otherRoomMember] = await joinGuests(server, live.meeting, 3);
  [roomId] = await moveToBreakoutRooms(host, [[sender, roomMember], [otherRoomMember]]);
});

describe('in a breakout room', () => {
  it('delivers a message to that room only', async () => {
    await sendChat(sender, 'BP 150/95');
    await flushEvents(roomMember, otherRoomMember, host);

    expect([roomMember, otherRoomMember, host].map(listChatTexts)).toEqual([['BP 150/95'], [], []]);
  });

  it('delivers a reaction to that room only', async () => {
    await sender.sendCommand('reaction.set', { emoji: '👍' });
    await flushEvents(roomMember, otherRoomMember, host);

    expect([roomMember, otherRoomMember, host].map(({ state }) => state.reactions.length)).toEqual([1, 0, 0]);
  });

  it('refuses a private message to someone in another room', async () => {
    await expect(sendChat(sender, 'BP 150/95', { recipientId: host.id })).rejects.toMatchObject({
      code: 'chat_recipient_left',
    });
  });

  it('refuses a message from a host who is not in it', async () => {
    await expect(sendChat(host, 'Hello', { roomId })).rejects.toMatchObject({ code: 'chat_room_left' });
  });
});

describe('back in the main room', () => {
  it('shows the main room’s history and not the breakout room’s', async () => {
    await sendChat(host, 'Main');
    await sendChat(sender, 'Breakout');

    await sender.sendCommand('breakout.join', { roomId: null });

    expect(listChatTexts(sender)).toEqual(['Main']);
  });

  it('never delivers a message that was queued in the breakout room', async () => {
    await dropConnection(server, sender);
    await closeBreakoutRooms(server, host);
    await sender.connect();

    await expect(sendChat(sender, 'BP 150/95', { roomId })).rejects.toMatchObject({ code: 'chat_room_left' });

    await flushEvents(host);
    expect(listChatTexts(host)).toEqual([]);
  });

  it('acknowledges the repeat of a breakout message without delivering it again', async () => {
    const id = randomUUID();
    await sendChat(sender, 'BP 150/95', { id });
    await closeBreakoutRooms(server, host);

    await sendChat(sender, 'BP 150/95', { id, roomId });

    expect(listChatTexts(sender)).toEqual([]);
  });
});
