import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync, statSync, watch } from 'node:fs';
import { getMeetingDirectory } from '../../../apps/server/src/dataPaths';
import { getPaths, startRecording, stopRecording, waitForRecording } from '../../support/recordings';
import { joinAsGuest, startLiveMeeting } from '../../support/scenarios';
import { launchPeerProcess, SMALL_POOL } from '../../support/serverProcesses';
import { TestServer } from '../../support/TestServer';
import { dropConnection, waitForDueJobs, waitUntil } from '../../support/time';
import { DecodedRecording } from './DecodedRecording';
import { test as base, expect, expectMarkersInSync, POINTS, recordInterval, SIGNATURES } from './markers';

const test = base.extend({
  /** A server that runs no jobs, and a process that does and that a test may kill. */
  deployment: async ({ janus }, use) => {
    const settings = {
      ...SMALL_POOL,
      PROCESS_ROLE: 'web',
      JANUS_URLS: janus.url,
      JANUS_API_SECRET: janus.apiSecret,
    };
    const server = await TestServer.launch({ settings });
    const peer = await launchPeerProcess(server);
    await use({ server, peer });
    await peer.stop('SIGKILL');
    await server.destroy();
  },
});

function listFiles(directory) {
  return existsSync(directory) ? readdirSync(directory, { recursive: true }) : [];
}

function waitForConvertedTrack({ attemptsDirectory }) {
  return waitUntil(() => listFiles(attemptsDirectory).some((name) => name.endsWith('.mka')));
}

function countTrackBytes({ trackDirectory }) {
  return listFiles(trackDirectory).reduce((sum, name) => sum + statSync(`${trackDirectory}/${name}`).size, 0);
}

async function recordHost(server, publishMarkers, durationMs) {
  const { account, meeting, host } = await startLiveMeeting(server);
  await publishMarkers(host, SIGNATURES.host);
  const id = await startRecording(host);
  const interval = await recordInterval(durationMs);
  return { account, meeting, host, id, interval, paths: getPaths(server, { meetingId: meeting.id, id }) };
}

test('killing Janus leaves a recording of what was captured', async ({ server, janus, publishMarkers }) => {
  const { account, host, interval } = await recordHost(server, publishMarkers, 6000);

  await janus.kill();
  await janus.start();
  await host.sendCommand('meeting.end', {});

  const video = await DecodedRecording.load(server, account);
  // Janus had not yet flushed the last 4 kB of each track.
  expectMarkersInSync(video, SIGNATURES.host, { endMs: interval.endMs - 2000 });
});

test('killing the server leaves a recording that includes the outage', async ({
  deployment: { server, peer },
  publishMarkers,
}) => {
  const { account, meeting, host } = await startLiveMeeting(server);
  await publishMarkers(await joinAsGuest(peer, meeting), SIGNATURES.guest);
  const paths = getPaths(server, { meetingId: meeting.id, id: await startRecording(host) });
  await waitUntil(() => countTrackBytes(paths) > 0);

  await peer.stop('SIGKILL');
  const outage = await recordInterval(4000);
  await peer.start();
  await host.sendCommand('meeting.end', {});

  expectMarkersInSync(await DecodedRecording.load(server, account), SIGNATURES.guest, outage);
});

test('killing the job delays the recording and loses none of it', async ({
  deployment: { server, peer },
  publishMarkers,
}) => {
  const { account, host, interval, paths } = await recordHost(server, publishMarkers, 4000);
  await stopRecording(host);
  await waitForConvertedTrack(paths);

  await peer.stop('SIGKILL');
  await server.database.query('UPDATE recordings SET lease_expires_at = now()');
  await peer.start();

  const video = await DecodedRecording.load(server, account);
  expectMarkersInSync(video, SIGNATURES.host, interval);
  expect(video.getColor(interval.endMs - 100, POINTS.upperHalf)).toBe('red');
});

test("a moderator is told when Janus's tracks do not reach the data directory", async ({
  server,
  publishMarkers,
}) => {
  const { meeting, host } = await startLiveMeeting(server);
  const { trackDirectory } = getPaths(server, { meetingId: meeting.id, id: await startRecording(host) });
  // The server sees what it would if Janus wrote to another host's disk.
  const watcher = watch(trackDirectory, (_event, name) =>
    rmSync(`${trackDirectory}/${name}`, { force: true }),
  );

  await publishMarkers(host, SIGNATURES.host);

  await expect.poll(() => host.state.recordingFailure?.reason).toBe('storage_unavailable');
  watcher.close();
});

test('Janus stops writing for a participant whose socket is down at the stop', async ({
  server,
  janus,
  publishMarkers,
}) => {
  const { account, meeting, host } = await startLiveMeeting(server);
  const guest = await joinAsGuest(server, meeting);
  await publishMarkers(guest, SIGNATURES.guest);
  await startRecording(host);
  const listOpenFiles = () => execFileSync('ls', ['-l', `/proc/${janus.processId}/fd`], { encoding: 'utf8' });
  await expect.poll(listOpenFiles).toContain(guest.id);
  await dropConnection(server, guest);

  await stopRecording(host);

  await expect.poll(listOpenFiles).not.toContain(guest.id);
  await waitForRecording(server, account, 'ready');
});

test('deleting a recording while ffmpeg runs leaves none of its files', async ({
  server,
  publishMarkers,
}) => {
  const { account, host, id, paths } = await recordHost(server, publishMarkers, 2000);
  await stopRecording(host);
  await waitForConvertedTrack(paths);

  await server.sendRequest('DELETE', `/recordings/${id}`, { token: account.token });
  await waitForDueJobs(server);

  expect(existsSync(paths.directory)).toBe(false);
});

test('deleting a meeting while ffmpeg runs leaves none of its files', async ({ server, publishMarkers }) => {
  const { account, meeting, host, paths } = await recordHost(server, publishMarkers, 2000);
  await host.sendCommand('meeting.end', {});
  await waitForConvertedTrack(paths);

  await server.sendRequest('DELETE', `/meetings/${meeting.id}`, { token: account.token });
  await waitForDueJobs(server);

  expect(existsSync(getMeetingDirectory(server.services.config.dataDirectory, meeting.id))).toBe(false);
});
