import { getRecordingPaths } from '../../apps/server/src/recordings/storage';
import { startLiveMeeting } from './scenarios';
import type { TestServer } from './TestServer';
import { waitUntil } from './time';

export async function listRecordings(server: TestServer, account) {
  const { body } = await server.sendRequest('GET', '/recordings', { token: account.token });
  return body.items;
}

/** Returns the last recording in the account's list, once it has `status`. */
export async function waitForRecording(server: TestServer, account, status, timeoutMs?) {
  let recording;
  await waitUntil(async () => {
    recording = (await listRecordings(server, account)).at(-1);
    if (recording?.status === 'failed' && status !== 'failed') {
      throw new Error(`Recording ${recording.id} failed: ${recording.failureReason}`);
    }
    return recording?.status === status;
  }, timeoutMs);
  return recording;
}

/** Returns the recording's ID. */
export async function startRecording(moderator) {
  await moderator.sendCommand('recording.start', {});
  await waitUntil(() => moderator.state.recording?.status === 'recording');
  return moderator.state.recording.id;
}

export function stopRecording(moderator) {
  return moderator.sendCommand('recording.stop', { recordingId: moderator.state.recording.id });
}

/** A live meeting with one stopped recording, which has reached `status`. */
export async function recordMeeting(server: TestServer, status = 'ready', fields = {}, accountFields = {}) {
  const { account, meeting, host } = await startLiveMeeting(server, fields, accountFields);
  await startRecording(host);
  await stopRecording(host);
  const recording = await waitForRecording(server, account, status);
  return { account, meeting, host, recording, paths: getPaths(server, recording) };
}

export function getPaths(server: TestServer, { meetingId, id }) {
  return getRecordingPaths(server.services.config, meetingId, id);
}
