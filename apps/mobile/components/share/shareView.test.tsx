import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { pressButton, setUpApp, setWindowSize } from '../../../../test/app/setUpApp';
import {
  buildFileItem,
  buildShare,
  buildSharingState,
  listShareCommands,
} from '../../../../test/app/sharing';

const app = setUpApp();
const FIRST_PAGE = 'Labs.pdf, page 1 of 3';
const ecgItem = buildFileItem({ id: 'ecg', fileKind: 'image', fileName: 'ECG.jpg', pageCount: 1 });

async function joinPresentation(presenterId, fields = {}) {
  await app.joinMeeting(buildSharingState(buildShare(presenterId, buildFileItem(), ecgItem), fields));
  await screen.findByLabelText(FIRST_PAGE);
}

async function openReader() {
  app.server.setResponse('GET /share-items/labs/pages', { pages: [{ width: 2480, height: 3508 }] });
  await joinPresentation('other');
  await pressButton('Read all pages');
  await screen.findByTestId('html-view');
}

function expectCommand(name, payload) {
  return waitFor(() => expect(listShareCommands(app)).toMatchObject([{ name, payload }]));
}

describe('the presenter', () => {
  it('switches items with a tab', async () => {
    await joinPresentation('self');

    fireEvent.press(screen.getByRole('tab', { name: 'ECG' }));

    await expectCommand('share.activate', { itemId: 'ecg' });
  });

  it('jumps to any page', async () => {
    await joinPresentation('self');
    await pressButton('Go to page');

    await pressButton('Page 3 of 3');

    await expectCommand('share.setPage', { itemId: 'labs', pageIndex: 2 });
  });

  it('loses the page picker when another item becomes active', async () => {
    await joinPresentation('self');
    await pressButton('Go to page');

    app.server.replayEvent('share.active', { share: buildShare('self', ecgItem, buildFileItem()) });

    expect(await screen.findByLabelText('ECG, page 1 of 1')).toBeOnTheScreen();
  });

  it('rotates the page for everyone', async () => {
    await joinPresentation('self');

    await pressButton('Rotate');

    await expectCommand('share.setViewport', { itemId: 'labs', viewport: { rotation: 90 } });
  });

  it('answers a take-over request', async () => {
    await joinPresentation('self', { takeOverRequest: { requesterId: 'other', expiresAt: '2099-01-01' } });

    await pressButton('Allow');

    await expectCommand('share.answerTakeOver', { requesterId: 'other', approved: true });
  });
});

describe('a viewer', () => {
  it("never sees the previous page under the new page's number", async () => {
    const { downloadImage } = app.adapters.files;
    downloadImage
      .mockImplementation(() => new Promise(() => undefined))
      .mockResolvedValueOnce('file:///first');
    await joinPresentation('other');

    app.server.replayEvent('share.active', { share: buildShare('other', buildFileItem({ pageIndex: 1 })) });

    await screen.findByText('2 / 3');
    expect(screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri)).not.toContain(
      'file:///first',
    );
  });

  it('is told why a page cannot be shown', async () => {
    app.adapters.files.downloadImage.mockRejectedValue(new Error('status 409'));
    app.server.setResponse('GET /share-items/labs/pages', { pages: [{ errorCode: 'file_damaged' }] });

    await app.joinMeeting(buildSharingState(buildShare('other', buildFileItem())));

    expect(await screen.findByText('This file is damaged and cannot be opened.')).toBeOnTheScreen();
  });

  it('loses the reader when its item is no longer shared', async () => {
    await openReader();

    app.server.replayEvent('share.active', { share: buildShare('other', ecgItem) });

    await screen.findByLabelText('ECG, page 1 of 1');
    expect(screen.queryByTestId('html-view')).toBeNull();
  });

  it('follows the presenter when an item that they were reading is shared again', async () => {
    await openReader();
    app.server.replayEvent('share.active', { share: buildShare('other', ecgItem) });
    await screen.findByLabelText('ECG, page 1 of 1');

    app.server.replayEvent('share.active', { share: buildShare('other', buildFileItem(), ecgItem) });

    expect(await screen.findByLabelText(FIRST_PAGE)).toBeOnTheScreen();
  });

  it("sees no author's name in full screen", async () => {
    const author = { authorId: 'other', authorName: 'Dr Zhao', color: '#2563EB' };
    const stroke = { id: 'stroke-1', itemId: 'labs', pageIndex: 0, points: [[0.5, 0.5]], ...author };
    await joinPresentation('other', { strokes: [stroke] });
    await screen.findByRole('note');

    await pressButton('Full screen');

    expect(screen.queryByRole('note')).not.toBeOnTheScreen();
  });

  it('cannot clear marks', async () => {
    await joinPresentation('other');

    await pressButton('Draw');

    await screen.findByRole('button', { name: 'Undo' });
    expect(screen.queryByRole('button', { name: 'Clear marks' })).toBeNull();
  });

  it('is offered the share sheet when their take-over is approved', async () => {
    await joinPresentation('other');

    app.server.replayEvent('share.active', { share: null });
    app.server.replayEvent('share.takeOverClosed', { requesterId: 'self', outcome: 'approved' });

    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });
});

describe('full screen on a phone held sideways', () => {
  beforeEach(async () => {
    setWindowSize(844, 390);
    await joinPresentation('other');
    await pressButton('Full screen');
  });

  it('hides the toolbar', () => {
    expect(screen.queryByLabelText('More')).not.toBeOnTheScreen();
  });

  it('keeps the microphone button', async () => {
    await pressButton('Mute');

    expect(await screen.findByLabelText('Unmute')).toBeOnTheScreen();
  });

  it('ends with the share', async () => {
    app.server.replayEvent('share.active', { share: null });

    expect(await screen.findByLabelText('More')).toBeOnTheScreen();
  });
});

describe('cached pages', () => {
  it('are deleted when the meeting closes', async () => {
    await joinPresentation('other');
    app.adapters.files.clearCache.mockClear();

    app.server.replayEvent('connection.close', { reason: 'ended' });

    await waitFor(() => expect(app.adapters.files.clearCache).toHaveBeenCalled());
  });

  it('are deleted at launch', async () => {
    await app.launch();

    expect(app.adapters.files.clearCache).toHaveBeenCalled();
  });
});
