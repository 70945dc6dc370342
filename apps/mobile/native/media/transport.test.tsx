import { render, screen } from '@testing-library/react-native';
import { AppError } from '@xinglin/protocol';
import { buildSdp } from '../../../../test/app/createWebRtcModuleMock';
import { flushPromises, mockWebRtc } from '../../../../test/app/nativeModuleMocks';
import { buildMeetingState } from '../../../../test/support/builders';
import { MeetingSocket } from '@/lib/connection/MeetingSocket';
import { PeerConnections } from '@/lib/media/transport/PeerConnections';
import { nativeMediaAdapters } from './nativeMediaAdapters';
import { nativeWebRtc } from './webRtc';

const ICE_SERVERS = [{ urls: ['turn:turn.hospital.example'], username: 'user', credential: 'secret' }];
const NEGOTIATION = {
  sessionId: 'session-1',
  answerSdp: buildSdp(['audio', 'video', 'video']),
  iceServers: ICE_SERVERS,
  subscriberOffer: {
    sdp: buildSdp(['audio', 'video']),
    streams: [
      { mid: '0', participantId: 'b', source: 'microphone' },
      { mid: '1', participantId: 'b', source: 'camera' },
    ],
  },
};

let media;
let socket;

beforeEach(async () => {
  const state = buildMeetingState();
  socket = new MeetingSocket('http://127.0.0.1', { participantToken: 'token' }, jest.fn());
  jest.spyOn(socket, 'connectionId', 'get').mockReturnValue('connection-1');
  jest.spyOn(socket, 'sendRequest').mockResolvedValue(NEGOTIATION);
  media = nativeMediaAdapters.createSession({
    socket,
    getState: () => state,
    onStateChange: () => jest.fn(),
  });
  socket.status.setValue('connected');
  media.join();
  await flushPromises();
});
afterEach(() => media.leave());

function listRequests(name) {
  return socket.sendRequest.mock.calls.filter((call) => call[0] === name).map(([, payload]) => payload);
}

it('offers a microphone, a simulcast camera and a screen', () => {
  const transceivers = mockWebRtc.peerConnectionAddTransceiver.mock.calls.map(([, options]) => options);

  expect(transceivers).toMatchObject([
    { type: 'audio', init: { direction: 'sendonly' } },
    {
      type: 'video',
      init: { direction: 'sendonly', sendEncodings: [{ rid: 'l' }, { rid: 'm' }, { rid: 'h' }] },
    },
    { type: 'video', init: { direction: 'sendonly' } },
  ]);
});

it('gives both connections the server’s ICE servers', () => {
  const configurations = mockWebRtc.peerConnectionSetConfiguration.mock.calls.map(
    ([configuration]) => configuration,
  );

  expect(configurations).toMatchObject([{ iceServers: ICE_SERVERS }, { iceServers: ICE_SERVERS }]);
});

it('answers the subscriber’s offer', () => {
  expect(listRequests('media.answer')).toMatchObject([{ sessionId: 'session-1' }]);
});

it('wraps a remote camera in a native stream', () => {
  const streamUrl = media.remoteStreams.getValue().cameras.b.toURL();

  expect(mockWebRtc.mediaStreamAddTrack.mock.calls).toEqual([[streamUrl, expect.any(Number), 'remote-1']]);
});

it('shows a stream in the binding’s video view', () => {
  const stream = media.remoteStreams.getValue().cameras.b;

  render(<nativeMediaAdapters.VideoView stream={stream} width={160} height={90} fit="contain" />);

  expect(screen.toJSON().props).toMatchObject({ streamURL: stream.toURL(), objectFit: 'contain' });
});

it('detaches the microphone from its sender on mute', async () => {
  media.setMuted(false);
  await flushPromises();

  media.setMuted(true);

  expect(mockWebRtc.senderReplaceTrack.mock.calls.map((call) => call.slice(1))).toEqual([
    ['sender-0', 'microphone'],
    ['sender-0', null],
  ]);
});

it('opens a new session when the binding fails to replace a track', async () => {
  mockWebRtc.senderReplaceTrack.mockRejectedValueOnce(new Error('Could not get sender'));

  media.setCamera('front');
  await jest.advanceTimersByTimeAsync(2000);

  expect(listRequests('media.open')).toHaveLength(2);
});

it('raises the Opus bitrate and turns DTX off for original audio', async () => {
  media.setOriginalAudio(true);

  await flushPromises();

  const [, { sdp }] = mockWebRtc.peerConnectionSetRemoteDescription.mock.lastCall;
  expect(sdp).toContain('usedtx=0;maxaveragebitrate=128000');
});

it('asks the native peer connection for an ICE restart', async () => {
  media.transport.restartIce();

  await flushPromises();

  expect(mockWebRtc.peerConnectionCreateOffer.mock.lastCall[1]).toEqual({ IceRestart: 'true' });
});

it('reports within 15 s that media cannot connect', async () => {
  socket.sendRequest.mockRejectedValue(new AppError('media_unavailable', 'Janus is unreachable'));
  media.transport.restartIce();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(media.transport.health.getValue().quality).toBe('unavailable');
});

it('closes both peer connections once the app shows Disconnected', () => {
  socket.disconnect();

  expect(mockWebRtc.peerConnectionClose).toHaveBeenCalledTimes(2);
});

it('disposes of both native peer connections on leaving', () => {
  media.leave();

  expect(mockWebRtc.peerConnectionDispose).toHaveBeenCalledTimes(2);
});

it('reads the binding’s statistics', async () => {
  const connections = new PeerConnections(nativeWebRtc, jest.fn());

  expect((await connections.readStats()).publisher).toEqual([{ id: 'T1', type: 'transport' }]);
});
