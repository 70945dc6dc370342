import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';

const app = setUpApp();

const RECORDING = {
  id: 'r1',
  meetingId: 'm1',
  meetingTitle: 'Stroke consultation',
  status: 'ready',
  startedAt: '2026-03-09T06:05:00Z',
  durationSec: 754,
  progress: 1,
  failureReason: null,
  byteCount: 50 * 1024 * 1024,
  fileUrl: 'https://meet.example/listed.mp4',
  thumbnailUrl: 'https://meet.example/thumbnail.jpg',
};

function setFileUrl(fileUrl) {
  app.server.setResponse('GET /recordings/r1', { ...RECORDING, fileUrl });
}

async function openRecordings(fields = {}) {
  app.server.setResponse('GET /recordings', { items: [{ ...RECORDING, ...fields }], nextCursor: null });
  setFileUrl('https://meet.example/fresh.mp4');
  await app.launchSignedIn();
  fireEvent.press(await screen.findByRole('tab', { name: 'Recordings' }));
}

async function startShare(shareVideo) {
  app.adapters.recordings.shareVideo.mockImplementation(shareVideo);
  await openRecordings();
  await pressButton(/^Actions for recording/);
  await pressButton('Share');
  await waitFor(() => expect(app.adapters.recordings.shareVideo).toHaveBeenCalled());
  return app.adapters.recordings.shareVideo.mock.lastCall[0];
}

describe('Recordings', () => {
  it('shows the duration and size of a ready recording', async () => {
    await openRecordings();

    expect(await screen.findByText('12 min 34 s · 50 MB')).toBeOnTheScreen();
  });

  it('shows the progress of processing', async () => {
    await openRecordings({ status: 'processing', progress: 0.42 });

    expect(await screen.findByText('42%')).toBeOnTheScreen();
  });

  it('retries a failed recording', async () => {
    await openRecordings({ status: 'failed', failureReason: 'processing_failed' });

    await pressButton('Try again');

    await waitFor(() =>
      expect(app.server.httpRequests.map(({ route }) => route)).toContain('POST /recordings/r1/retry'),
    );
  });

  it('offers no actions for an active recording', async () => {
    await openRecordings({ status: 'recording' });

    await screen.findByText('Recording');

    expect(screen.queryByRole('button', { name: /^Actions for recording/ })).toBeNull();
  });
});

describe('sharing', () => {
  const startEndlessDownload = () => new Promise(() => {});

  it('downloads from a fresh URL', async () => {
    const { url } = await startShare(startEndlessDownload);

    expect(url).toBe('https://meet.example/fresh.mp4');
  });

  it('shows the progress of the download', async () => {
    const { onProgress } = await startShare(startEndlessDownload);

    act(() => onProgress(10 * 1024 * 1024));

    expect(await screen.findByText('20%')).toBeOnTheScreen();
  });

  it('cancels the download', async () => {
    const { signal } = await startShare(startEndlessDownload);

    await pressButton('Cancel download');

    expect(signal.aborted).toBe(true);
  });

  it('reports a failed download', async () => {
    await startShare(() => Promise.reject(new Error('ENOSPC')));

    expect(await screen.findByText(/^Could not download the recording/)).toBeOnTheScreen();
  });

  it('deletes earlier downloads at launch', async () => {
    await app.launch();

    expect(app.adapters.recordings.deleteDownloads).toHaveBeenCalled();
  });
});

describe('the player', () => {
  it('continues from the same position with a new URL after an error', async () => {
    await openRecordings();
    await pressButton(/^Play Stroke consultation/);
    fireEvent(await screen.findByTestId('video-player'), 'error', 93);
    setFileUrl('https://meet.example/renewed.mp4');

    await pressButton('Try again');

    expect((await screen.findByTestId('video-player')).props).toMatchObject({
      url: 'https://meet.example/renewed.mp4',
      startSeconds: 93,
    });
  });

  it('explains that a deleted recording is gone', async () => {
    await openRecordings();
    app.server.refuseRoute('GET /recordings/r1', 404, 'not_found');

    await pressButton(/^Play Stroke consultation/);

    expect(await screen.findByText('That is no longer available.')).toBeOnTheScreen();
  });
});
