import { describe, expect, it } from 'vitest';
import { closeBreakoutRooms, moveToBreakoutRooms } from '../../../../test/support/breakouts';
import {
  connectWithGrant,
  flushEvents,
  joinAsGuest,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { advanceTime, dropConnection, MINUTE_MS } from '../../../../test/support/time';

const server = await setUpServer();

async function startWithGuestInRoom() {
  const { account, meeting, host } = await startLiveMeeting(server);
  const guest = await joinAsGuest(server, meeting);
  const [roomId] = await moveToBreakoutRooms(host, [[guest]]);
  return { account, meeting, host, guest, roomId };
}

describe('Close', () => {
  it('leaves a member in the room during the countdown', async () => {
    const { host, guest, roomId } = await startWithGuestInRoom();
    await host.sendCommand('breakout.close', {});

    await advanceTime(server, 30_000);

    await flushEvents(guest);
    expect([guest.state.breakout.status, guest.self.roomId]).toEqual(['closing', roomId]);
  });

  it('returns a member to the main room after 60 s, still muted', async () => {
    const { host, guest } = await startWithGuestInRoom();
    await guest.sendCommand('participant.setDevices', { audioMuted: true });

    await closeBreakoutRooms(server, host);

    await expect.poll(() => guest.self).toMatchObject({ roomId: null, audioMuted: true });
  });

  it('starts one countdown when two moderators close at once', async () => {
    const { host, guest } = await startWithGuestInRoom();
    await host.sendCommand('participant.setRole', { participantId: guest.id, role: 'cohost' });

    await Promise.all([host, guest].map((moderator) => moderator.sendCommand('breakout.close', {})));

    await flushEvents(host);
    expect(host.events.filter(({ name }) => name === 'breakout.close')).toHaveLength(1);
  });

  it('admits nobody to a room during the countdown', async () => {
    const { host, roomId } = await startWithGuestInRoom();
    await host.sendCommand('breakout.close', {});

    const reply = host.sendCommand('breakout.join', { roomId });

    await expect(reply).rejects.toMatchObject({ code: 'breakout_not_open' });
  });

  it('keeps its deadline across a server restart', async () => {
    const { host, guest } = await startWithGuestInRoom();
    await host.sendCommand('breakout.close', {});
    await server.stop();
    await server.start();
    const reconnected = await connectWithGrant(server, guest.grant);
    expect(reconnected.state.breakout.closesAt).toBe(host.state.breakout.closesAt);

    await advanceTime(server, MINUTE_MS);

    await expect.poll(() => reconnected.self.roomId).toBeNull();
  });

  it('restores a member who had timed out to the main room', async () => {
    const { host, guest } = await startWithGuestInRoom();
    await dropConnection(server, guest);
    await advanceTime(server, 3 * MINUTE_MS);
    await closeBreakoutRooms(server, host);

    await guest.connect();

    expect(guest.self).toMatchObject({ state: 'admitted', roomId: null });
  });

  it('lets the same groups reopen in rooms with new IDs', async () => {
    const { host, guest, roomId } = await startWithGuestInRoom();
    await closeBreakoutRooms(server, host);

    await host.sendCommand('breakout.open', {});
    await guest.sendCommand('breakout.join', { roomId: host.state.breakout.rooms[0].id });

    expect(guest.state.breakout.rooms).toEqual([{ id: guest.self.roomId, name: '1' }]);
    expect(guest.self.roomId).not.toBe(roomId);
  });
});

describe('a meeting that ends during the countdown', () => {
  it('keeps only closed rooms', async () => {
    const { meeting, host } = await startWithGuestInRoom();
    await host.sendCommand('breakout.close', {});
    await host.sendCommand('meeting.end', {});

    await advanceTime(server, MINUTE_MS);

    const { rows } = await server.database.query('SELECT status FROM breakouts WHERE meeting_id = $1', [
      meeting.id,
    ]);
    expect(rows).toEqual([{ status: 'closed' }]);
  });

  it('can be deleted', async () => {
    const { account, meeting, host } = await startWithGuestInRoom();
    await host.sendCommand('breakout.close', {});
    await host.sendCommand('meeting.end', {});

    const { status } = await server.sendRequest('DELETE', `/meetings/${meeting.id}`, account);

    expect(status).toBe(204);
  });
});
