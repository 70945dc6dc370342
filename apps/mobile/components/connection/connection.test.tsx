import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { GOOD_MEDIA_HEALTH } from '@/lib/media/transport/MediaTransport';
import { pressButton, setUpApp } from '../../../../test/app/setUpApp';
import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';

const app = setUpApp();

async function joinCall() {
  const createSession = jest.spyOn(app.adapters.media, 'createSession');
  const participants = [buildParticipant({ id: 'a' }), buildParticipant({ id: 'b', displayName: 'Dr Zhao' })];
  await app.joinMeeting(buildMeetingState({ participants }));
  return {
    socket: createSession.mock.lastCall[0].socket,
    transport: createSession.mock.results[0].value.transport,
  };
}

function reportNetwork(type, details) {
  const state = { type, isConnected: type !== 'none', details };
  jest.mocked(NetInfo.addEventListener).mock.calls.forEach(([listener]) => listener(state));
}

const getRemoteTile = () => within(screen.getByLabelText('Dr Zhao'));
const countVideos = () => screen.queryAllByTestId(/video/i).length;

beforeEach(() => jest.mocked(NetInfo.addEventListener).mockClear());

describe('a degraded link', () => {
  it('shows on the tile of the participant who has it', async () => {
    await joinCall();

    app.server.sendSignal('connection.linkStatus', { participantId: 'b', linkStatus: 'weak' });

    expect(await getRemoteTile().findByLabelText('Weak network')).toBeOnTheScreen();
  });

  it("shows on the tile that the participant's app has paused their camera", async () => {
    await joinCall();

    app.server.sendSignal('connection.linkStatus', { participantId: 'b', linkStatus: 'cameraPaused' });

    expect(await getRemoteTile().findByText('Video paused')).toBeOnTheScreen();
  });

  it('says why video is paused', async () => {
    const { transport } = await joinCall();

    transport.health.setValue({ ...GOOD_MEDIA_HEALTH, quality: 'poor', pausedCameraIds: ['b'] });

    expect(
      await screen.findByText('Poor network. Video is paused to keep the audio clear.'),
    ).toBeOnTheScreen();
    expect(getRemoteTile().getByText('Video paused')).toBeOnTheScreen();
  });
});

describe('a network report', () => {
  it('restarts ICE when the network has changed', async () => {
    const { transport } = await joinCall();

    reportNetwork('wifi', { ipAddress: '10.0.0.2' });
    reportNetwork('cellular', {});

    expect(transport.restartIce).toHaveBeenCalledTimes(1);
  });

  it('resets the transport without rejoining when the network changes after Disconnected', async () => {
    const { socket, transport } = await joinCall();
    reportNetwork('cellular', {});
    act(() => socket.disconnect());

    reportNetwork('wifi', { ipAddress: '10.0.0.2' });

    expect([transport.restartIce.mock.calls.length, socket.status.getValue()]).toEqual([1, 'disconnected']);
  });

  it('skips the backoff when the same network returns', async () => {
    const { socket } = await joinCall();
    const retryImmediately = jest.spyOn(socket, 'retryImmediately');
    reportNetwork('cellular', {});

    reportNetwork('none', null);
    reportNetwork('cellular', {});

    expect(retryImmediately).toHaveBeenCalledTimes(1);
  });

  it('restarts nothing when only the signal strength has changed', async () => {
    const { transport } = await joinCall();

    reportNetwork('wifi', { ipAddress: '10.0.0.2', strength: 80 });
    reportNetwork('wifi', { ipAddress: '10.0.0.2', strength: 40 });

    expect(transport.restartIce).not.toHaveBeenCalled();
  });
});

describe('audio-only mode', () => {
  async function enableAudioOnly() {
    await joinCall();
    await waitFor(() => expect(countVideos()).toBe(2));
    await pressButton('More');
    fireEvent(await screen.findByLabelText('Audio-only mode'), 'valueChange', true);
    fireEvent.press(within(screen.getByLabelText('More')).getByRole('button', { name: 'Close' }));
  }

  it('stops all camera video', async () => {
    await enableAudioOnly();

    await waitFor(() => expect(countVideos()).toBe(0));
  });

  it("ends with the others' video back and the user's camera still off", async () => {
    await enableAudioOnly();

    await pressButton('Show video');

    await waitFor(() => expect(countVideos()).toBe(1));
  });
});

describe('after a restart', () => {
  it('returns to the meeting with the microphone still muted', async () => {
    await joinCall();
    await pressButton('Mute');
    await app.restart();

    await pressButton('Return to meeting');

    expect(await screen.findByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
  });

  it('offers no return to a meeting that has closed', async () => {
    await joinCall();
    app.server.replayEvent('connection.close', { reason: 'ended' });
    await screen.findByText('Meeting has ended');

    await app.restart();

    expect(screen.queryByText('Return to meeting')).toBeNull();
  });

  it('deletes the token when the offer is dismissed', async () => {
    await joinCall();
    await app.restart();

    await pressButton('Dismiss');

    await waitFor(async () => expect(await app.adapters.secureStorage.getItem('participation')).toBeNull());
  });
});
