import { describe, expect, it } from 'vitest';
import {
  connectGuest,
  connectWithGrant,
  flushEvents,
  getCloseReason,
  joinAsGuest,
  listRosterNames,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { advanceTime, dropConnection, MINUTE_MS } from '../../../../test/support/time';
import { disconnectParticipantsWithoutHeartbeat } from './connection';

const server = await setUpServer();

describe('a disconnected participant', () => {
  it('shows as reconnecting for the first 2 minutes', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    await dropConnection(server, await joinAsGuest(server, meeting));

    await advanceTime(server, 1.5 * MINUTE_MS);

    await flushEvents(host);
    expect(host.state.participants[1]).toMatchObject({ state: 'admitted', connected: false });
  });

  it('leaves the roster after 2 minutes', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    await dropConnection(server, await joinAsGuest(server, meeting));

    await advanceTime(server, 2 * MINUTE_MS);

    await flushEvents(host);
    expect(listRosterNames(host)).toEqual(['Dr Chen Wei']);
  });

  it('returns after 29 minutes with the same admission, role and mute state', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const guest = await joinAsGuest(server, meeting, {}, { audioMuted: true, videoOn: true });
    await host.sendCommand('participant.admit', { participantIds: [guest.id] });
    await host.sendCommand('participant.setRole', { participantId: guest.id, role: 'cohost' });
    await dropConnection(server, guest);
    await advanceTime(server, 29 * MINUTE_MS);

    await guest.connect();

    expect(guest.self).toMatchObject({ state: 'admitted', role: 'cohost', audioMuted: true });
  });

  it('is refused after 30 minutes', async () => {
    const { meeting } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);
    await dropConnection(server, guest);

    await advanceTime(server, 30 * MINUTE_MS);

    await expect(guest.connect()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('learns on return that they were denied', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const guest = await joinAsGuest(server, meeting);
    await dropConnection(server, guest);

    await host.sendCommand('participant.deny', { participantId: guest.id });

    await expect(guest.connect()).rejects.toMatchObject({ code: 'participant_denied' });
  });
});

describe('a participant token', () => {
  it('stops working after Leave', async () => {
    const { meeting } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);

    await guest.sendCommand('meeting.leave', {});

    await expect(connectWithGrant(server, guest.grant)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('closes the older of two connections', async () => {
    const { host } = await startLiveMeeting(server);

    await connectWithGrant(server, host.grant);

    await expect.poll(() => getCloseReason(host)).toBe('replaced');
  });

  it('stays connected when the older connection closes', async () => {
    const { host } = await startLiveMeeting(server);

    const newer = await connectWithGrant(server, host.grant);

    await expect.poll(() => host.socket.connected).toBe(false);
    await flushEvents(newer);
    expect(newer.self.connected).toBe(true);
  });

  it('expires after 30 minutes on Pre-join', async () => {
    const { meeting } = await startLiveMeeting(server);
    const guest = await connectGuest(server, meeting);

    await advanceTime(server, 30 * MINUTE_MS);

    await expect.poll(() => getCloseReason(guest)).toBe('expired');
  });
});

describe('a connection whose process stopped sending heartbeats', () => {
  it('is marked as disconnected', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);
    await server.database.query(
      `UPDATE participants SET connection_id = gen_random_uuid(), heartbeat_at = now() - interval '1 minute' WHERE id = $1`,
      [guest.id],
    );

    await disconnectParticipantsWithoutHeartbeat(server.services);

    await flushEvents(host);
    expect(host.state.participants[1].connected).toBe(false);
  });
});
