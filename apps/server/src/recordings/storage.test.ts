import { existsSync } from 'node:fs';
import { mkdir, statfs, writeFile } from 'node:fs/promises';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { getPaths, startRecording, waitForRecording } from '../../../../test/support/recordings';
import { flushEvents, joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { advanceTime, dropConnection } from '../../../../test/support/time';
import { getMeetingDirectory } from '../dataPaths';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, statfs: vi.fn(original.statfs) };
});

const server = await setUpServer();
afterEach(() => void statfs.mockReset());

async function fillDiskWhileRecording() {
  const { account, meeting, host } = await startLiveMeeting(server);
  const guest = await joinAsGuest(server, meeting);
  await startRecording(host);
  statfs.mockResolvedValue({ bavail: 10, bsize: 4096 });
  await advanceTime(server, 2000);
  const recording = await waitForRecording(server, account, 'failed');
  await flushEvents(host, guest);
  return { host, guest, recording };
}

describe('a full disk', () => {
  it('is reported to a moderator', async () => {
    const { host, recording } = await fillDiskWhileRecording();

    expect(host.state.recordingFailure).toEqual({ recordingId: recording.id, reason: 'storage_full' });
  });

  it('is reported to a moderator who reconnects', async () => {
    const { host } = await fillDiskWhileRecording();
    await dropConnection(server, host);

    await host.connect();

    expect(host.state.recordingFailure.reason).toBe('storage_full');
  });

  it('shows a guest only that the recording has stopped', async () => {
    const { guest } = await fillDiskWhileRecording();

    expect(guest.state).toMatchObject({
      recording: null,
      recordingFailure: null,
      meeting: { status: 'live' },
    });
  });

  it('keeps the tracks', async () => {
    const { recording } = await fillDiskWhileRecording();

    expect(existsSync(getPaths(server, recording).trackDirectory)).toBe(true);
  });

  it('is no longer reported once a new recording starts', async () => {
    const { host } = await fillDiskWhileRecording();
    statfs.mockReset();

    await startRecording(host);

    expect(host.state.recordingFailure).toBeNull();
  });
});

it('fails a recording whose directory cannot be created', async () => {
  const { account, meeting, host } = await startLiveMeeting(server);
  const meetingDirectory = getMeetingDirectory(server.services.config.dataDirectory, meeting.id);
  await mkdir(meetingDirectory, { recursive: true });
  await writeFile(`${meetingDirectory}/recordings`, '');

  await host.sendCommand('recording.start', {});

  expect((await waitForRecording(server, account, 'failed')).failureReason).toBe('storage_unavailable');
});
