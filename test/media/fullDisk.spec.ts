import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { generatePdf, uploadFile } from '../support/files';
import { startRecording } from '../support/recordings';
import { startLiveMeeting } from '../support/scenarios';
import { TestServer } from '../support/TestServer';
import { test as base, expect, expectAudio, expectVideo } from './fixtures';

// Above the free space that a recording needs to start.
const DISK_BYTE_COUNT = 300 * 1024 * 1024;

const test = base.extend({
  /** A server whose data directory is on a small tmpfs, which exists only in another process's mount namespace. */
  disk: async ({ server, janus }, use) => {
    const script = `mount -t tmpfs -o size=${DISK_BYTE_COUNT} tmpfs "$0" && echo mounted && exec cat`;
    const namespaceHolder = spawn('unshare', ['--mount', 'sh', '-c', script, tmpdir()]);
    await once(namespaceHolder.stdout, 'data');
    const directory = `/proc/${namespaceHolder.pid}/root${tmpdir()}`;
    const diskServer = await TestServer.launch({
      previewUrl: server.options.previewUrl,
      settings: {
        JANUS_URLS: janus.url,
        JANUS_API_SECRET: janus.apiSecret,
        DATA_DIRECTORY: `${directory}/data`,
      },
    });
    await use({
      server: diskServer,
      fill: () =>
        expect(writeFile(`${directory}/filler`, Buffer.alloc(DISK_BYTE_COUNT + 1))).rejects.toThrow('ENOSPC'),
      free: () => rm(`${directory}/filler`),
    });
    await diskServer.destroy();
    namespaceHolder.stdin.end();
  },
});

test('a full disk refuses an upload until space is freed', async ({ disk }) => {
  const { host } = await startLiveMeeting(disk.server);
  const pdf = await generatePdf();

  await disk.fill();
  await expect(uploadFile(disk.server, host, pdf)).rejects.toMatchObject({ code: 'storage_full' });

  await disk.free();
  await uploadFile(disk.server, host, pdf);
  expect(host.state.uploadedFiles).toMatchObject([{ status: 'ready' }]);
});

test('a full disk stops a recording with the reason, and the call continues', async ({ disk, openApp }) => {
  const { meeting, host } = await startLiveMeeting(disk.server);
  const guests = [
    await openApp({ serverUrl: disk.server.url }),
    await openApp({ serverUrl: disk.server.url }),
  ];
  await Promise.all(guests.map((guest) => guest.joinCall(meeting)));
  await startRecording(host);
  await expectVideo(guests[0]);

  await disk.fill();

  await expect
    .poll(() => host.state)
    .toMatchObject({ recording: null, recordingFailure: { reason: 'storage_full' } });
  await Promise.all(guests.flatMap((guest) => [expectVideo(guest), expectAudio(guest)]));
});
