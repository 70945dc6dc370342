import { existsSync } from 'node:fs';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  listRecordings,
  recordMeeting,
  startRecording,
  stopRecording,
  waitForRecording,
} from '../../../../test/support/recordings';
import {
  createAccount,
  joinAsHost,
  scheduleMeeting,
  startLiveMeeting,
} from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { HOUR_MS, waitForDueJobs } from '../../../../test/support/time';

const server = await setUpServer();
afterEach(() => void vi.useRealTimers());

async function listAuditActions(recording) {
  const { rows } = await server.database.query(
    'SELECT action FROM audit_entries WHERE target_id = $1 ORDER BY id',
    [recording.id],
  );
  return rows.map(({ action }) => action);
}

describe('GET /recordings', () => {
  it('lists the newest meeting first, and its recordings in order', async () => {
    const { account, host, recording } = await recordMeeting(server);
    const newerHost = await joinAsHost(server, account, await scheduleMeeting(server, account));
    const newerMeetingRecordingId = await startRecording(newerHost);
    const secondId = await startRecording(host);

    const recordings = await listRecordings(server, account);

    expect(recordings.map(({ id }) => id)).toEqual([newerMeetingRecordingId, recording.id, secondId]);
  });

  it('continues after 20 meetings', async () => {
    const account = await createAccount(server);
    for (let index = 1; index <= 21; index += 1) {
      const meeting = await scheduleMeeting(server, account, { title: `Round ${index}`, autoRecord: true });
      await (await joinAsHost(server, account, meeting)).sendCommand('meeting.end', {});
    }
    const { token } = account;

    const firstPage = await server.sendRequest('GET', '/recordings', { token });
    const secondPage = await server.sendRequest('GET', `/recordings?cursor=${firstPage.body.nextCursor}`, {
      token,
    });

    expect(secondPage.body).toMatchObject({ items: [{ meetingTitle: 'Round 1' }], nextCursor: null });
  });

  it('omits the recordings of other hosts', async () => {
    await recordMeeting(server);

    expect(await listRecordings(server, await createAccount(server))).toEqual([]);
  });

  it('refuses a participant token', async () => {
    const { host } = await startLiveMeeting(server);

    const { status } = await server.sendRequest('GET', '/recordings', { token: host.grant.participantToken });

    expect(status).toBe(401);
  });
});

it.each([
  ['GET', ''],
  ['DELETE', ''],
  ['POST', '/retry'],
])('answers %s /recordings/ID%s from another host with 404', async (method, suffix) => {
  const { recording } = await recordMeeting(server);
  const { token } = await createAccount(server);

  const { status } = await server.sendRequest(method, `/recordings/${recording.id}${suffix}`, { token });

  expect(status).toBe(404);
});

describe('fileUrl', () => {
  it('serves a range of the video', async () => {
    const { recording } = await recordMeeting(server);

    const response = await fetch(recording.fileUrl, { headers: { range: 'bytes=4-7' } });

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('ftyp');
  });

  it('forbids caching', async () => {
    const { recording } = await recordMeeting(server);

    expect((await fetch(recording.fileUrl)).headers.get('cache-control')).toBe('no-store');
  });

  it('expires', async () => {
    const { recording } = await recordMeeting(server);

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + HOUR_MS });

    expect((await fetch(recording.fileUrl)).status).toBe(401);
  });

  it('refuses a changed expiry', async () => {
    const { recording } = await recordMeeting(server);

    const response = await fetch(recording.fileUrl.replace(/\.\d{13}\./, '.9999999999999.'));

    expect(response.status).toBe(401);
  });

  it('does not open another recording', async () => {
    const { account, host, recording } = await recordMeeting(server);
    const otherId = await startRecording(host);
    await stopRecording(host);
    await waitForRecording(server, account, 'ready');

    expect((await fetch(recording.fileUrl.replace(recording.id, otherId))).status).toBe(401);
  });

  it.each(['fileUrl', 'thumbnailUrl'])('%s stops working after sign-out', async (field) => {
    const { account, recording } = await recordMeeting(server);
    expect((await fetch(recording[field])).status).toBe(200);

    await server.sendRequest('DELETE', '/sessions/current', { token: account.token });

    expect((await fetch(recording[field])).status).toBe(401);
  });
});

describe('DELETE /recordings/ID', () => {
  it('deletes the files', async () => {
    const { account, recording, paths } = await recordMeeting(server);

    await server.sendRequest('DELETE', `/recordings/${recording.id}`, { token: account.token });
    await waitForDueJobs(server);

    expect(existsSync(paths.directory)).toBe(false);
  });

  it('refuses an active recording', async () => {
    const { account, host } = await startLiveMeeting(server);
    const id = await startRecording(host);

    const { body } = await server.sendRequest('DELETE', `/recordings/${id}`, { token: account.token });

    expect(body.error.code).toBe('recording_in_progress');
  });
});

it('audits the start, one opening for several requests, and the deletion', async () => {
  const { account, recording } = await recordMeeting(server);

  await fetch(recording.fileUrl, { headers: { range: 'bytes=100-' } });
  await fetch(recording.fileUrl, { headers: { range: 'bytes=200-' } });
  await server.sendRequest('DELETE', `/recordings/${recording.id}`, { token: account.token });

  expect(await listAuditActions(recording)).toEqual([
    'recording.started',
    'recording.opened',
    'recording.deleted',
  ]);
});
