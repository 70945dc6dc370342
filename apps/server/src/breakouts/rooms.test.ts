import { describe, expect, it } from 'vitest';
import { moveToBreakoutRooms, openBreakoutRooms } from '../../../../test/support/breakouts';
import { flushEvents, joinAsGuest, joinGuests, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { dropConnection } from '../../../../test/support/time';

const server = await setUpServer();

async function startWithGuests(guestCount) {
  const { meeting, host } = await startLiveMeeting(server);
  const guests = await joinGuests(server, meeting, guestCount);
  return { meeting, host, guests, guest: guests[0] };
}

function configure(moderator, roomCount, mode = 'automatic') {
  return moderator.sendCommand('breakout.configure', { roomCount, mode });
}

/** The name of each participant's assigned room, in join order. */
function listAssignedRoomNames({ state }) {
  return state.participants.map(
    ({ breakoutRoomId }) =>
      breakoutRoomId && state.breakout.rooms.find(({ id }) => id === breakoutRoomId).name,
  );
}

describe('a draft', () => {
  it.each([0, 21, 1.5, '2'])('is refused with a roomCount of %j', async (roomCount) => {
    const { host } = await startWithGuests(0);

    await expect(configure(host, roomCount)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  it('in automatic mode divides everyone but the host evenly', async () => {
    const { host } = await startWithGuests(5);

    await configure(host, 2);

    expect(listAssignedRoomNames(host)).toEqual([null, '1', '1', '1', '2', '2']);
  });

  it('in automatic mode includes, on Open, those who joined after it was made', async () => {
    const { meeting, host } = await startWithGuests(1);
    await configure(host, 2);
    await joinAsGuest(server, meeting);

    await host.sendCommand('breakout.open', {});

    expect(listAssignedRoomNames(host)).toEqual([null, '1', '2']);
  });

  it('keeps, on Open, an uneven assignment made by a moderator', async () => {
    const { host, guest } = await startWithGuests(2);
    await configure(host, 2);
    const roomId = host.state.breakout.rooms[1].id;
    await host.sendCommand('breakout.assign', { participantId: guest.id, roomId });

    await host.sendCommand('breakout.open', {});

    expect(listAssignedRoomNames(host)).toEqual([null, '2', '2']);
  });

  it('in manual mode unassigns the members of a deleted room', async () => {
    const { host } = await startWithGuests(2);
    await configure(host, 2);

    await configure(host, 1, 'manual');

    expect(listAssignedRoomNames(host)).toEqual([null, '1', null]);
  });

  it('cannot be joined', async () => {
    const { host, guest } = await startWithGuests(1);
    await configure(host, 1);

    const reply = guest.sendCommand('breakout.join', { roomId: host.state.breakout.rooms[0].id });

    await expect(reply).rejects.toMatchObject({ code: 'breakout_not_open' });
  });
});

describe('open rooms', () => {
  it('cannot be resized', async () => {
    const { host } = await startWithGuests(0);
    await openBreakoutRooms(host, [[], []]);

    await expect(configure(host, 1)).rejects.toMatchObject({ code: 'breakout_already_open' });
  });

  it('refuse a guest who is assigned to another room', async () => {
    const { host, guest } = await startWithGuests(1);
    const [, roomId] = await openBreakoutRooms(host, [[guest], []]);

    await expect(guest.sendCommand('breakout.join', { roomId })).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('admit a moderator without an assignment', async () => {
    const { host } = await startWithGuests(0);
    const [roomId] = await openBreakoutRooms(host, [[]]);

    await host.sendCommand('breakout.join', { roomId });

    expect(host.self).toMatchObject({ roomId, breakoutRoomId: null });
  });

  it('return a visiting co-host who is demoted to the main room', async () => {
    const { host, guest } = await startWithGuests(1);
    const [roomId] = await openBreakoutRooms(host, [[]]);
    await host.sendCommand('participant.setRole', { participantId: guest.id, role: 'cohost' });
    await guest.sendCommand('breakout.join', { roomId });

    await host.sendCommand('participant.setRole', { participantId: guest.id, role: 'guest' });

    await expect.poll(() => guest.self).toMatchObject({ role: 'guest', roomId: null });
  });

  it("refuse another meeting's moderator", async () => {
    const [{ host }, { host: otherHost }] = await Promise.all([startWithGuests(0), startWithGuests(0)]);
    const [roomId] = await openBreakoutRooms(host, [[]]);
    await openBreakoutRooms(otherHost, [[]]);

    const reply = otherHost.sendCommand('breakout.join', { roomId });

    await expect(reply).rejects.toMatchObject({ code: 'breakout_room_not_found' });
  });

  it('move a member who is reassigned', async () => {
    const { host, guest } = await startWithGuests(1);
    const [, roomId] = await moveToBreakoutRooms(host, [[guest], []]);

    await host.sendCommand('breakout.assign', { participantId: guest.id, roomId });

    await expect.poll(() => guest.self.roomId).toBe(roomId);
  });

  it('keep the assignment of a member who returns to the main room', async () => {
    const { host, guest } = await startWithGuests(1);
    const [roomId] = await moveToBreakoutRooms(host, [[guest]]);

    await guest.sendCommand('breakout.join', { roomId: null });

    expect(guest.self).toMatchObject({ roomId: null, breakoutRoomId: roomId });
  });

  it('leave a late joiner in the main room', async () => {
    const { meeting, host } = await startWithGuests(1);
    await configure(host, 2);
    await host.sendCommand('breakout.open', {});

    const lateGuest = await joinAsGuest(server, meeting);

    expect(lateGuest.self).toMatchObject({ roomId: null, breakoutRoomId: null });
  });
});

describe('a broadcast', () => {
  it('reaches every room', async () => {
    const { host, guests } = await startWithGuests(3);
    await moveToBreakoutRooms(host, [[guests[0]], [guests[1]]]);

    await host.sendCommand('breakout.broadcast', { text: 'Time' });

    await flushEvents(...guests);
    expect(guests.map(({ state }) => state.breakoutBroadcast.text)).toEqual(['Time', 'Time', 'Time']);
  });

  it('reaches a member who was disconnected', async () => {
    const { host, guest } = await startWithGuests(1);
    await moveToBreakoutRooms(host, [[guest]]);
    await dropConnection(server, guest);
    await host.sendCommand('breakout.broadcast', { text: 'Time' });

    await guest.connect();

    expect(guest.state.breakoutBroadcast.text).toBe('Time');
  });

  it('is withheld from someone admitted later', async () => {
    const { meeting, host } = await startWithGuests(0);
    await openBreakoutRooms(host, [[]]);
    await host.sendCommand('breakout.broadcast', { text: 'Time' });

    const lateGuest = await joinAsGuest(server, meeting);

    expect(lateGuest.state.breakoutBroadcast).toBeNull();
  });
});

it('leaves every client with the stored state when two moderators configure and open at once', async () => {
  const { meeting, host, guests, guest: cohost } = await startWithGuests(5);
  await host.sendCommand('participant.setRole', { participantId: cohost.id, role: 'cohost' });

  const results = await Promise.allSettled([
    configure(host, 2).then(() => host.sendCommand('breakout.open', {})),
    configure(cohost, 20).then(() => cohost.sendCommand('breakout.open', {})),
  ]);

  const { breakout, participants } = (await joinAsGuest(server, meeting)).state;
  await flushEvents(host, ...guests);
  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['breakout_already_open']);
  for (const { state } of [host, ...guests]) {
    expect(state).toMatchObject({ breakout, participants });
  }
});
