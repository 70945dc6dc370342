import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { moveToBreakoutRooms } from '../../../../test/support/breakouts';
import { flushEvents, joinAsGuest, joinGuests, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';

const server = await setUpServer();

const listIds = (participants) => participants.map(({ id }) => id);

function setSpotlight(moderator, target, spotlighted = true) {
  return moderator.sendCommand('spotlight.set', { participantId: target.id, spotlighted });
}

describe('a deployed layout', () => {
  it('reaches a participant who joins later', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);
    await host.sendCommand('layout.deploy', { order: [guest.id, host.id] });

    const lateGuest = await joinAsGuest(server, meeting);

    expect(lateGuest.state.deployedOrder).toEqual([guest.id, host.id]);
  });

  it('omits repeated and unknown IDs', async () => {
    const { host } = await startLiveMeeting(server);

    await host.sendCommand('layout.deploy', { order: [randomUUID(), host.id, host.id] });

    expect(host.state.deployedOrder).toEqual([host.id]);
  });

  it('is not sent to the waiting room', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const guest = await joinAsGuest(server, meeting);

    await host.sendCommand('layout.deploy', { order: [host.id] });

    await flushEvents(guest);
    expect(guest.state.deployedOrder).toBeNull();
  });

  it('ends on Release, for current and later participants', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    await host.sendCommand('layout.deploy', { order: [host.id] });

    await host.sendCommand('layout.release', {});

    const lateGuest = await joinAsGuest(server, meeting);
    expect([host.state.deployedOrder, lateGuest.state.deployedOrder]).toEqual([null, null]);
  });
});

describe('the spotlight', () => {
  it('accepts one of two moderators who add a ninth at once, and every client agrees', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const guests = await joinGuests(server, meeting, 10);
    await host.sendCommand('participant.setRole', { participantId: guests[0].id, role: 'cohost' });
    await Promise.all(guests.slice(0, 8).map((guest) => setSpotlight(host, guest)));

    const results = await Promise.allSettled([
      setSpotlight(host, guests[8]),
      setSpotlight(guests[0], guests[9]),
    ]);

    await flushEvents(host, ...guests);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['spotlight_limit_exceeded']);
    expect(host.state.spotlightIds).toHaveLength(9);
    expect(guests.map(({ state }) => state.spotlightIds)).toEqual(Array(10).fill(host.state.spotlightIds));
  });

  it('holds a participant once', async () => {
    const { host } = await startLiveMeeting(server);
    await setSpotlight(host, host);

    await setSpotlight(host, host);

    expect(host.state.spotlightIds).toEqual([host.id]);
  });

  it.each([
    ['is taken out of it', (host, guest) => setSpotlight(host, guest, false)],
    ['is removed', (host, guest) => host.sendCommand('participant.remove', { participantId: guest.id })],
    ['leaves', (_host, guest) => guest.sendCommand('meeting.leave', {})],
  ])('loses a participant who %s', async (_description, act) => {
    const { meeting, host } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);
    await setSpotlight(host, guest);
    await setSpotlight(host, host);

    await act(host, guest);

    await expect.poll(() => host.state.spotlightIds).toEqual([host.id]);
  });

  it('keeps a participant who moves to a breakout room', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);
    await setSpotlight(host, guest);

    await moveToBreakoutRooms(host, [[guest]]);

    expect(guest.state.spotlightIds).toEqual([guest.id]);
  });

  it('is empty after Clear', async () => {
    const { host } = await startLiveMeeting(server);
    await setSpotlight(host, host);

    await host.sendCommand('spotlight.clear', {});

    expect(host.state.spotlightIds).toEqual([]);
  });
});

describe('pins', () => {
  it('are refused without permission', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);

    const reply = guest.sendCommand('pin.set', { participantIds: [host.id] });

    await expect(reply).rejects.toMatchObject({ code: 'pinning_not_allowed' });
  });

  it('are accepted from a participant with canPin, and announced to nobody', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);
    await host.sendCommand('participant.allowPinning', { participantId: guest.id, canPin: true });
    const eventCount = host.events.length;

    await guest.sendCommand('pin.set', { participantIds: [host.id] });

    await host.sendCommand('layout.release', {});
    expect(host.events.slice(eventCount).map(({ name }) => name)).toEqual(['layout.release']);
  });

  it('are limited to nine', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const participantIds = listIds(await joinGuests(server, meeting, 10));
    await host.sendCommand('meeting.configure', { allowPinning: true });
    await host.sendCommand('pin.set', { participantIds: participantIds.slice(0, 9) });

    const reply = host.sendCommand('pin.set', { participantIds });

    await expect(reply).rejects.toMatchObject({ code: 'pin_limit_exceeded' });
  });
});
