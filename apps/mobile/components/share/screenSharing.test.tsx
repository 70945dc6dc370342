import { screen, waitFor } from '@testing-library/react-native';
import { LocalCapture } from '@/lib/media/capture/LocalCapture';
import { MediaSession } from '@/lib/media/MediaSession';
import { createTestTransport } from '../../../../test/app/createTestTransport';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';
import {
  buildFileItem,
  buildShare,
  buildSharingState,
  listShareCommands,
  SCREEN_ITEM,
} from '../../../../test/app/sharing';

const app = setUpApp();
const REMOVE_SCREEN = { name: 'share.removeItem', payload: { itemId: 'screen' } };
let capture;
let screenTrack;
let screenStream;

beforeEach(() => {
  screenTrack = { addEventListener: jest.fn() };
  screenStream = { getTracks: () => [screenTrack], getVideoTracks: () => [screenTrack] };
  capture = {
    getUserMedia: async () => ({ getTracks: () => [], getVideoTracks: () => [] }),
    captureScreen: jest.fn(async () => screenStream),
    stopCapture: jest.fn(),
    background: { setImage: jest.fn(), onFrame: () => jest.fn() },
  };
  app.adapters.media.createSession = (channel) =>
    new MediaSession(new LocalCapture(capture), createTestTransport(channel));
});

async function chooseScreen() {
  await app.joinMeeting(buildSharingState());
  await pressButton('Share');
  await pressButton('Screen');
}

async function startScreenShare() {
  await chooseScreen();
  await waitFor(() => expect(listShareCommands(app)).toEqual([{ name: 'share.addScreen', payload: {} }]));
  app.server.replayEvent('share.active', { share: buildShare('self', SCREEN_ITEM) });
  await screen.findByText('You are sharing your screen');
}

it("shares nothing when the system's prompt is declined", async () => {
  capture.captureScreen.mockResolvedValueOnce(null);

  await chooseScreen();

  await waitFor(() => expect(capture.captureScreen).toHaveBeenCalled());
  await pressButton('Close');
  // A later command arrives after any that the prompt would have caused.
  await pressButton('Mute');
  await waitFor(() => expect(app.server.commands.at(-1).payload).toEqual({ audioMuted: true }));
  expect(listShareCommands(app)).toEqual([]);
});

it('stops capturing and says why when the server refuses', async () => {
  app.server.refuseCommand('share.addScreen', 'share_in_progress');

  await chooseScreen();

  expect(await screen.findByText('Someone else is presenting. Ask to take over first.')).toBeOnTheScreen();
  expect(capture.stopCapture).toHaveBeenCalledWith(screenStream);
});

it("removes the item when the system's control stops the capture", async () => {
  await startScreenShare();

  const [, handleEnded] = screenTrack.addEventListener.mock.calls.find(([name]) => name === 'ended');
  handleEnded();

  await waitFor(() => expect(listShareCommands(app)).toContainEqual(REMOVE_SCREEN));
});

it('removes only the screen item after a relaunch', async () => {
  await app.joinMeeting(buildSharingState(buildShare('self', SCREEN_ITEM, buildFileItem())));

  await waitFor(() => expect(listShareCommands(app)).toContainEqual(REMOVE_SCREEN));
  expect(listShareCommands(app).filter(({ payload }) => payload.itemId !== 'screen')).toEqual([]);
});

it('keeps capturing while a file is the active item', async () => {
  await startScreenShare();

  app.server.replayEvent('share.active', { share: buildShare('self', buildFileItem(), SCREEN_ITEM) });

  await screen.findByLabelText('Labs.pdf, page 1 of 3');
  expect(capture.stopCapture).not.toHaveBeenCalledWith(screenStream);
});

it.each([
  ['a take-over', 'share.active', { share: buildShare('other', SCREEN_ITEM) }],
  ['a room move', 'meeting.snapshot', buildSharingState(null, {}, { roomId: 'room-1' })],
])('stops capturing after %s', async (_description, eventName, payload) => {
  await startScreenShare();

  app.server.replayEvent(eventName, payload);

  await waitFor(() => expect(capture.stopCapture).toHaveBeenCalledWith(screenStream));
});
