import { describe, expect, it } from 'vitest';
import {
  listRecordings,
  startRecording,
  stopRecording,
  waitForRecording,
} from '../../../../test/support/recordings';
import {
  connectGuest,
  flushEvents,
  joinAsGuest,
  joinAsHost,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { advanceTime, dropConnection, MINUTE_MS } from '../../../../test/support/time';

const server = await setUpServer();

describe('starting and stopping', () => {
  it('moves from starting to recording', async () => {
    const { host } = await startLiveMeeting(server);

    await startRecording(host);

    const events = host.events.filter(({ name }) => name === 'recording.state');
    expect(events.map(({ payload }) => payload.recording.status)).toEqual(['starting', 'recording']);
  });

  it('refuses a guest who starts', async () => {
    const { meeting } = await startLiveMeeting(server);
    const guest = await joinAsGuest(server, meeting);

    await expect(guest.sendCommand('recording.start', {})).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses a guest who stops', async () => {
    const { meeting } = await startLiveMeeting(server, { autoRecord: true });
    const guest = await joinAsGuest(server, meeting);

    await expect(stopRecording(guest)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('creates one recording when the host and a co-host start together', async () => {
    const { account, meeting, host } = await startLiveMeeting(server);
    const cohost = await joinAsGuest(server, meeting);
    await host.sendCommand('participant.setRole', { participantId: cohost.id, role: 'cohost' });

    await Promise.all([startRecording(host), startRecording(cohost)]);

    expect(await listRecordings(server, account)).toHaveLength(1);
  });

  it('ignores a stop that names an earlier recording', async () => {
    const { host } = await startLiveMeeting(server);
    const firstId = await startRecording(host);
    await stopRecording(host);
    const secondId = await startRecording(host);

    await host.sendCommand('recording.stop', { recordingId: firstId });

    expect(host.state.recording.id).toBe(secondId);
  });

  it('tells a participant who reaches Pre-join', async () => {
    const { meeting, host } = await startLiveMeeting(server);
    const id = await startRecording(host);

    const guest = await connectGuest(server, meeting);

    expect(guest.state.recording).toEqual({ id, status: 'recording' });
  });

  it('tells a participant who is waiting', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const guest = await joinAsGuest(server, meeting);

    const id = await startRecording(host);
    await flushEvents(guest);

    expect(guest.state.recording).toEqual({ id, status: 'recording' });
  });

  it('processes the recording when the meeting ends', async () => {
    const { account, host } = await startLiveMeeting(server);
    const id = await startRecording(host);

    await host.sendCommand('meeting.end', {});

    expect(await waitForRecording(server, account, 'ready')).toMatchObject({ id, progress: 1 });
  });
});

describe('auto-record', () => {
  it('starts when the host joins', async () => {
    const { host } = await startLiveMeeting(server, { autoRecord: true });

    expect(host.state.recording).not.toBeNull();
  });

  it('is off by default', async () => {
    const { host } = await startLiveMeeting(server);

    expect(host.state.recording).toBeNull();
  });

  it('does not start again when the host returns after a stop', async () => {
    const { account, meeting, host } = await startLiveMeeting(server, { autoRecord: true });
    await stopRecording(host);
    await host.sendCommand('meeting.leave', {});

    const returnedHost = await joinAsHost(server, account, meeting);

    expect(returnedHost.state.recording).toBeNull();
  });
});

describe('with nobody connected', () => {
  it('continues for 4 minutes', async () => {
    const { account, host } = await startLiveMeeting(server);
    await startRecording(host);
    await dropConnection(server, host);

    await advanceTime(server, 4 * MINUTE_MS);

    expect(await listRecordings(server, account)).toMatchObject([{ status: 'recording' }]);
  });

  it('stops after 5 minutes, although someone is waiting', async () => {
    const { meeting, host } = await startLiveMeeting(server, { waitingRoom: true });
    const guest = await joinAsGuest(server, meeting);
    await startRecording(host);
    await dropConnection(server, host);

    await advanceTime(server, 5 * MINUTE_MS);

    await expect.poll(() => guest.state.recording, { timeout: 30_000 }).toBeNull();
  });

  it('continues without the host while a guest is connected', async () => {
    const { account, meeting, host } = await startLiveMeeting(server);
    await joinAsGuest(server, meeting);
    await startRecording(host);
    await host.sendCommand('meeting.leave', {});

    await advanceTime(server, 10 * MINUTE_MS);

    expect(await listRecordings(server, account)).toMatchObject([{ status: 'recording' }]);
  });
});
