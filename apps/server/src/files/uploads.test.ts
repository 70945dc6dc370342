import { existsSync, statSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import http from 'node:http';
import { inspect } from 'node:util';
import { FileStore } from '@tus/file-store';
import { ERRORS } from '@tus/server';
import { MAX_FILE_BYTES, selectActiveShareItem, TUS_HEADERS } from '@xinglin/protocol';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { findFreePort } from '../../../../dev/ports';
import { createDevServer } from '../../../../dev/server/createDevServer';
import {
  createUpload,
  sendUploadBytes,
  sendUploadRequest,
  waitForFile,
} from '../../../../dev/simulation/shareFiles';
import { generatePdf, shareFiles, uploadFile } from '../../../../test/support/files';
import { flushEvents, joinAsGuest, startLiveMeeting } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';
import { advanceTime, MINUTE_MS } from '../../../../test/support/time';
import { getFileDirectory, getFileSourcePath } from '../dataPaths';
import { createFilesFeature } from './feature';
import { updateFile } from './queries';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, statfs: vi.fn(original.statfs) };
});

const server = await setUpServer();
const { runMaintenance } = createFilesFeature(server.services);
const pdf = await generatePdf();
const cutOffset = Math.round(pdf.buffer.length * 0.6);
const FULL_DISK = { bavail: 0, bsize: 4096 };

async function startUpload() {
  const live = await startLiveMeeting(server);
  const fileId = await createUpload(server, live.host, pdf.name, pdf.buffer.length);
  return { ...live, fileId };
}

function isOnDisk(meeting, fileId) {
  return existsSync(getFileDirectory(server.services.config.dataDirectory, meeting.id, fileId));
}

async function fetchOffset(targetServer, uploader, fileId) {
  const response = await sendUploadRequest(targetServer, uploader, fileId, { method: 'HEAD' });
  return Number(response.headers.get('upload-offset'));
}

/** Announces the whole file, sends 60% of it and goes silent, as a phone does that has lost its signal. */
async function sendStalledRequest(uploader, meeting, fileId) {
  const request = http.request(`${server.url}/uploads/${fileId}`, {
    method: 'PATCH',
    headers: {
      ...TUS_HEADERS,
      Authorization: `Bearer ${uploader.grant.participantToken}`,
      'Content-Type': 'application/offset+octet-stream',
      'Content-Length': pdf.buffer.length,
      'Upload-Offset': 0,
    },
  });
  request.on('error', () => undefined).write(pdf.buffer.subarray(0, cutOffset));
  onTestFinished(() => void request.destroy());
  const sourcePath = getFileSourcePath(server.services.config.dataDirectory, meeting.id, fileId);
  await expect.poll(() => statSync(sourcePath).size).toBe(cutOffset);
  return request;
}

describe('an upload that is cut at 60%', () => {
  it('resumes from there after its connection closed', async () => {
    const { host, meeting, fileId } = await startUpload();
    (await sendStalledRequest(host, meeting, fileId)).destroy();

    expect(await fetchOffset(server, host, fileId)).toBe(cutOffset);
    await sendUploadBytes(server, host, fileId, pdf.buffer.subarray(cutOffset), cutOffset);

    await expect(waitForFile(host, fileId)).resolves.toBeUndefined();
  });

  it('reports its offset while the old connection is still open', async () => {
    const { host, meeting, fileId } = await startUpload();
    await sendStalledRequest(host, meeting, fileId);

    expect(await fetchOffset(server, host, fileId)).toBe(cutOffset);
  });

  it('resumes on another server that has the same data directory', async () => {
    const { host, meeting, fileId } = await startUpload();
    const port = await findFreePort();
    const running = await createDevServer({ settings: { ...server.options.settings, PORT: String(port) } });
    onTestFinished(running.stop);
    await sendStalledRequest(host, meeting, fileId);

    const otherServer = { url: `http://127.0.0.1:${port}` };
    await sendUploadBytes(otherServer, host, fileId, pdf.buffer.subarray(cutOffset), cutOffset);

    await expect(waitForFile(host, fileId)).resolves.toBeUndefined();
  });
});

describe('an upload', () => {
  it('keeps a Chinese file name', async () => {
    const { host } = await startLiveMeeting(server);

    await shareFiles(server, host, { ...pdf, name: '张𠮷 化验单（复查）.pdf' });

    expect(selectActiveShareItem(host.state).fileName).toBe('张𠮷 化验单（复查）.pdf');
  });

  it.each([
    [MAX_FILE_BYTES + 1, 'file_too_large'],
    [0, 'file_damaged'],
  ])('of %i bytes is refused with %s before any byte is sent', async (sizeBytes, code) => {
    const { host } = await startLiveMeeting(server);

    await expect(createUpload(server, host, pdf.name, sizeBytes)).rejects.toMatchObject({ code });
  });

  it('is refused past the quota of 1 GB', async () => {
    const { host } = await startLiveMeeting(server);
    const createLargestUpload = () => createUpload(server, host, pdf.name, MAX_FILE_BYTES);
    await Promise.all(Array.from({ length: 20 }, createLargestUpload));

    await expect(createLargestUpload()).rejects.toMatchObject({ code: 'upload_quota_exceeded' });
  });

  it('is refused from the waiting room', async () => {
    const { meeting } = await startLiveMeeting(server, { waitingRoom: true });

    const upload = uploadFile(server, await joinAsGuest(server, meeting), pdf);

    await expect(upload).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('cannot be continued by another participant', async () => {
    const { meeting, fileId } = await startUpload();

    const request = sendUploadBytes(server, await joinAsGuest(server, meeting), fileId, pdf.buffer);

    await expect(request).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses bytes at the wrong offset', async () => {
    const { host, fileId } = await startUpload();

    const request = sendUploadBytes(server, host, fileId, pdf.buffer.subarray(cutOffset), cutOffset);

    await expect(request).rejects.toMatchObject({ code: 'upload_interrupted' });
  });

  it('is deleted when it is cancelled', async () => {
    const { host, meeting, fileId } = await startUpload();

    await sendUploadRequest(server, host, fileId, { method: 'DELETE' });

    expect(isOnDisk(meeting, fileId)).toBe(false);
  });

  it('keeps its name out of the log when it fails', async () => {
    const { host } = await startLiveMeeting(server);
    const logWarning = vi.spyOn(server.services.logger, 'warn');

    await uploadFile(server, host, { name: 'Zhang San.pdf', buffer: Buffer.from('%PDF-1.7') }).catch(String);

    expect(inspect(logWarning.mock.calls, { depth: 9 })).toContain('file_damaged');
    expect(inspect(logWarning.mock.calls, { depth: 9 })).not.toContain('Zhang');
  });
});

describe('a full disk', () => {
  it('refuses a new upload', async () => {
    const { host } = await startLiveMeeting(server);
    vi.mocked(statfs).mockResolvedValueOnce(FULL_DISK);

    await expect(uploadFile(server, host, pdf)).rejects.toMatchObject({ code: 'storage_full' });
  });

  it('is named as the cause of a failed write', async () => {
    const { host, fileId } = await startUpload();
    vi.spyOn(FileStore.prototype, 'write').mockRejectedValueOnce(ERRORS.FILE_WRITE_ERROR);
    vi.mocked(statfs).mockResolvedValueOnce(FULL_DISK);

    await expect(sendUploadBytes(server, host, fileId, pdf.buffer)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});

describe('maintenance', () => {
  it.each([
    [59, true],
    [61, false],
  ])('leaves an upload that was idle for %i minutes on disk: %s', async (minutes, expected) => {
    const { meeting, fileId } = await startUpload();
    await advanceTime(server, minutes * MINUTE_MS);

    await runMaintenance();

    expect(isOnDisk(meeting, fileId)).toBe(expected);
  });

  it('keeps a file that was shared', async () => {
    const { host, meeting } = await startLiveMeeting(server);
    await shareFiles(server, host, pdf);
    await advanceTime(server, 61 * MINUTE_MS);

    await runMaintenance();

    expect(isOnDisk(meeting, host.state.uploadedFiles[0].id)).toBe(true);
  });

  it('fails a file whose job was lost', async () => {
    const { host, fileId } = await startUpload();
    await updateFile(server.database, fileId, { status: 'processing' });
    await advanceTime(server, 4 * MINUTE_MS);

    await runMaintenance();

    await flushEvents(host);
    expect(host.state.uploadedFiles).toEqual([
      { id: fileId, status: 'failed', errorCode: 'file_processing_failed' },
    ]);
  });
});

it('deletes the files of a deleted meeting', async () => {
  const { host, meeting, account } = await startLiveMeeting(server);
  await shareFiles(server, host, pdf);
  const [{ id: fileId }] = host.state.uploadedFiles;
  await host.sendCommand('meeting.end', {});

  await server.sendRequest('DELETE', `/meetings/${meeting.id}`, { token: account.token });

  await expect.poll(() => isOnDisk(meeting, fileId)).toBe(false);
});
