import { screen, waitFor } from '@testing-library/react-native';
import { MAX_FILE_BYTES } from '@xinglin/protocol';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';
import {
  buildFileItem,
  buildShare,
  buildSharingState,
  listShareCommands,
} from '../../../../test/app/sharing';

const app = setUpApp();
const PHOTO = { uri: 'file:///cache/1.jpg', name: 'IMG_0412.jpg', sizeBytes: 1000 };
const OVERSIZED_PHOTO = { ...PHOTO, uri: 'file:///cache/2.jpg', sizeBytes: MAX_FILE_BYTES + 1 };

beforeEach(() => app.server.setResponse('POST /uploads', undefined, 201, { location: '/uploads/file-1' }));

async function pickFrom(sourceLabel, state = buildSharingState()) {
  await app.joinMeeting(state);
  await pressButton(/^Share/);
  await pressButton(sourceLabel);
}

async function finishProcessing(status = 'ready', errorCode = null) {
  await screen.findByText(/Preparing…/);
  app.server.replayEvent('file.state', { id: 'file-1', status, errorCode });
}

/** Resolves to the abort signal of a request that has sent 60% of the file. */
async function startStalledUpload(state?) {
  app.adapters.files.sendChunk.mockImplementationOnce(({ onProgress, signal }) => {
    onProgress(600);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await pickFrom('PDF', state);
  await screen.findByText('Uploading 60%');
  return app.adapters.files.sendChunk.mock.calls[0][0].signal;
}

async function queuePdf() {
  await screen.findByText(/Preparing…/);
  await pressButton(/^Share/);
  await pressButton('PDF');
  await screen.findByText('Waiting to upload · Labs.pdf');
}

async function queuePdfBehindPhoto() {
  app.adapters.files.pickFiles.mockResolvedValueOnce([PHOTO]);
  await pickFrom('Photos');
  await queuePdf();
}

function expectFileShared(commandCount = 1) {
  const command = { name: 'share.addFile', payload: { fileId: 'file-1', roomId: null } };
  return waitFor(() => expect(listShareCommands(app)).toMatchObject(Array(commandCount).fill(command)));
}

it('shares a file once the server has prepared it', async () => {
  await pickFrom('PDF');

  await finishProcessing();

  await expectFileShared();
});

it('keeps the active item when a file that was queued behind another is shared', async () => {
  await queuePdfBehindPhoto();

  await finishProcessing();

  await expectFileShared(2);
  expect(listShareCommands(app).map(({ payload }) => payload.keepsActiveItem)).toEqual([false, true]);
});

it('sends a small PDF between two photos of a larger set', async () => {
  const { pickFiles, sendChunk } = app.adapters.files;
  pickFiles.mockResolvedValueOnce([PHOTO, { ...PHOTO, uri: 'file:///cache/2.jpg', sizeBytes: 2000 }]);
  await pickFrom('Photos');
  await queuePdf();

  await finishProcessing();

  await expectFileShared(3);
  expect(sendChunk.mock.calls.map(([{ uri }]) => uri)).toEqual([
    'file:///cache/1.jpg',
    'file:///cache/labs.pdf',
    'file:///cache/2.jpg',
  ]);
});

it('cancels a queued upload from the share sheet', async () => {
  await queuePdfBehindPhoto();
  await pressButton(/^Share/);

  await pressButton('Cancel uploading Labs.pdf');

  expect(screen.queryByText(/Labs.pdf/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('shares an earlier file again without uploading it', async () => {
  await pickFrom('PDF');
  await finishProcessing();
  await pressButton('Share');

  await pressButton('Labs.pdf');

  await expectFileShared(2);
  expect(app.adapters.files.sendChunk).toHaveBeenCalledTimes(1);
});

it("shows the server's reason for refusing a file", async () => {
  await pickFrom('PDF');

  await finishProcessing('failed', 'file_password_protected');

  expect(await screen.findByText(/This PDF is password-protected/)).toBeOnTheScreen();
});

it('refuses a file over 50 MB without sending it', async () => {
  app.adapters.files.pickFiles.mockResolvedValue([OVERSIZED_PHOTO]);

  await pickFrom('Photos');

  expect(await screen.findByText('This file is larger than 50 MB.')).toBeOnTheScreen();
  expect(app.adapters.files.sendChunk).not.toHaveBeenCalled();
});

it('shares the other photos when a refused one is skipped', async () => {
  app.adapters.files.pickFiles.mockResolvedValue([OVERSIZED_PHOTO, PHOTO]);
  await pickFrom('Photos');

  await pressButton('Skip');

  await finishProcessing();
  await expectFileShared();
});

it('refuses a sixth item before opening the picker', async () => {
  const items = ['a', 'b', 'c', 'd', 'e'].map((id) => buildFileItem({ id }));

  await pickFrom('PDF', buildSharingState(buildShare('self', ...items)));

  expect(await screen.findByText('You can share up to 5 items. Remove one first.')).toBeOnTheScreen();
  expect(app.adapters.files.pickFiles).not.toHaveBeenCalled();
});

it('aborts and deletes a cancelled upload', async () => {
  const signal = await startStalledUpload();

  await pressButton('Cancel uploading Labs.pdf');

  expect(signal.aborted).toBe(true);
  await waitFor(() => expect(app.server.httpRequests.at(-1).route).toBe('DELETE /uploads/file-1'));
});

it("continues from the server's offset on Retry", async () => {
  const body = JSON.stringify({ error: { code: 'storage_full' } });
  app.adapters.files.sendChunk.mockResolvedValueOnce({ status: 507, body });
  app.server.setResponse('HEAD /uploads/file-1', undefined, 200, { 'upload-offset': '600' });
  await pickFrom('PDF');

  await pressButton('Retry');

  await screen.findByText('Preparing…');
  expect(app.adapters.files.sendChunk.mock.lastCall[0]).toMatchObject({ offset: 600, length: 400 });
});

it('sends only the photo that the server has deleted again on Retry', async () => {
  const { pickFiles, sendChunk } = app.adapters.files;
  pickFiles.mockResolvedValue([PHOTO, { ...PHOTO, uri: 'file:///cache/2.jpg' }]);
  await pickFrom('Photos');
  await screen.findByText(/Preparing…/);
  app.server.setResponse('POST /uploads', undefined, 201, { location: '/uploads/file-2' });
  await finishProcessing();
  await screen.findByText('Photo 2 of 2 · Preparing…');
  app.server.refuseCommand('share.addFile', 'not_found');
  app.server.replayEvent('file.state', { id: 'file-2', status: 'ready', errorCode: null });
  await screen.findByRole('button', { name: 'Retry' });
  app.server.refuseCommand('share.addFile', undefined);

  await pressButton('Retry');

  await waitFor(() => expect(sendChunk).toHaveBeenCalledTimes(3));
  expect(sendChunk.mock.lastCall[0].uri).toBe('file:///cache/2.jpg');
});

it.each([
  ['the share stops', 'share.active', { share: null }],
  ['the user changes rooms', 'meeting.snapshot', buildSharingState(null, {}, { roomId: 'room-1' })],
])('pauses an upload when %s', async (_description, eventName, payload) => {
  const signal = await startStalledUpload(buildSharingState(buildShare('self', buildFileItem())));

  app.server.replayEvent(eventName, payload);

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(signal.aborted).toBe(true);
});

it('does not start a queued upload when the share stops', async () => {
  await startStalledUpload(buildSharingState(buildShare('self', buildFileItem())));
  await pressButton(/^Share/);
  await pressButton('PDF');
  await screen.findByText('Waiting to upload · Labs.pdf');

  app.server.replayEvent('share.active', { share: null });

  await waitFor(() => expect(screen.getAllByText('Resume')).toHaveLength(2));
  expect(app.server.httpRequests.filter(({ route }) => route === 'POST /uploads')).toHaveLength(1);
});

it("turns the call's camera off while a photo is taken, and on again", async () => {
  await pickFrom('Take a photo');

  await waitFor(() =>
    expect(app.server.commands.slice(-2).map(({ payload }) => payload)).toEqual([
      { videoOn: false },
      { videoOn: true },
    ]),
  );
});

it('links to system settings when the camera is not allowed', async () => {
  await app.joinMeeting(buildSharingState());
  app.adapters.media.requestPermission.mockResolvedValue(false);
  await pressButton('Share');
  await pressButton('Take a photo');

  await pressButton('Open settings');

  expect(app.adapters.openSystemSettings).toHaveBeenCalled();
});
