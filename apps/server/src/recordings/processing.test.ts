import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { afterEach, describe, expect, it } from 'vitest';
import { listRecordings, recordMeeting, waitForRecording } from '../../../../test/support/recordings';
import { flushEvents } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { waitForDueJobs, waitUntil } from '../../../../test/support/time';
import { getMeetingDirectory } from '../dataPaths';

const server = await setUpServer({ settings: { LOG_LEVEL: 'silent' } });

function configureComposer(settings) {
  Object.assign(server.services.recordingComposer, settings);
}

afterEach(() => configureComposer({ isPaused: false, error: undefined }));

async function recordUntilComposing() {
  configureComposer({ isPaused: true });
  const scenario = await recordMeeting(server, 'processing');
  const { recordingComposer } = server.services;
  await waitUntil(() => recordingComposer.lastRequest?.trackDirectory === scenario.paths.trackDirectory);
  return scenario;
}

async function recordUntilFailed() {
  configureComposer({ error: new Error('ffmpeg exited with 1') });
  const scenario = await recordMeeting(server, 'failed');
  configureComposer({ error: undefined });
  return scenario;
}

/** Leaves the row as a killed job does. */
function expireLease(recording, expiredLeaseCount) {
  return server.database.query(
    `UPDATE recordings SET lease_id = gen_random_uuid(), lease_expires_at = now(), expired_lease_count = $2
     WHERE id = $1`,
    [recording.id, expiredLeaseCount],
  );
}

describe('processing', () => {
  it('reports its progress', async () => {
    const { account } = await recordUntilComposing();

    await expect
      .poll(() => listRecordings(server, account), { timeout: 30_000 })
      .toMatchObject([{ progress: 0.5, fileUrl: null }]);
  });

  it('leaves only the video and its thumbnail', async () => {
    const { paths } = await recordMeeting(server);

    await waitForDueJobs(server);

    expect(await readdir(paths.directory)).toEqual(['thumbnail.jpg', 'video.mp4']);
  });

  it('starts again after its job was killed', async () => {
    const { account, recording } = await recordUntilComposing();

    await expireLease(recording, 0);
    configureComposer({ isPaused: false });

    expect((await waitForRecording(server, account, 'ready')).id).toBe(recording.id);
  });

  it('fails after its job was killed three times', async () => {
    const { account, recording } = await recordUntilComposing();

    await expireLease(recording, 2);

    expect((await waitForRecording(server, account, 'failed')).failureReason).toBe('processing_failed');
  });
});

describe('a failure', () => {
  it('is reported to a moderator in the meeting', async () => {
    const { host } = await recordUntilFailed();

    await flushEvents(host);

    expect(host.state.recordingFailure.reason).toBe('processing_failed');
  });

  it('keeps the tracks', async () => {
    const { paths } = await recordUntilFailed();

    await waitForDueJobs(server);

    expect(existsSync(paths.trackDirectory)).toBe(true);
  });

  it('is repaired by a retry', async () => {
    const { account, recording } = await recordUntilFailed();

    await server.sendRequest('POST', `/recordings/${recording.id}/retry`, { token: account.token });

    expect((await waitForRecording(server, account, 'ready')).failureReason).toBeNull();
  });
});

describe('deleting during processing', () => {
  it('stops the job and leaves no file of the recording', async () => {
    const { account, recording, paths } = await recordUntilComposing();

    await server.sendRequest('DELETE', `/recordings/${recording.id}`, { token: account.token });
    await waitForDueJobs(server);

    expect(existsSync(paths.directory)).toBe(false);
  });

  it('stops the job and leaves no file of the meeting', async () => {
    const { account, meeting, host } = await recordUntilComposing();
    await host.sendCommand('meeting.end', {});

    await server.sendRequest('DELETE', `/meetings/${meeting.id}`, { token: account.token });
    await waitForDueJobs(server);

    expect(existsSync(getMeetingDirectory(server.services.config.dataDirectory, meeting.id))).toBe(false);
  });
});
