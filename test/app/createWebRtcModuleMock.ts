import { DeviceEventEmitter } from 'react-native';

const OPUS_LINES = ['m=audio 9 UDP/TLS/RTP/SAVPF 111', 'a=rtpmap:111 opus/48000/2'];
const VP8_LINES = ['m=video 9 UDP/TLS/RTP/SAVPF 96', 'a=rtpmap:96 VP8/90000'];

export function buildSdp(kinds) {
  const mediaLines = kinds.flatMap((kind, mid) => [
    ...(kind === 'audio' ? OPUS_LINES : VP8_LINES),
    `a=mid:${mid}`,
  ]);
  return ['v=0', 'o=- 1 1 IN IP4 127.0.0.1', 's=-', 't=0 0', ...mediaLines, ''].join('\r\n');
}

function buildTrack(id, kind, fields = {}) {
  return { id, kind, enabled: true, readyState: 'live', remote: false, ...fields };
}

function buildRtpParameters(encodings = []) {
  return { codecs: [], headerExtensions: [], rtcp: {}, transactionId: '', encodings };
}

function createPeerConnectionMethods() {
  const kindsByConnectionId = new Map();

  function addTransceiver(peerConnectionId, kind, encodings?) {
    const index = kindsByConnectionId.get(peerConnectionId).push(kind) - 1;
    const track = buildTrack(`remote-${index}`, kind, { remote: true, peerConnectionId });
    return {
      transceiverOrder: index,
      transceiver: {
        peerConnectionId,
        mid: String(index),
        sender: { peerConnectionId, id: `sender-${index}`, rtpParameters: buildRtpParameters(encodings) },
        receiver: { peerConnectionId, id: `receiver-${index}`, rtpParameters: buildRtpParameters(), track },
      },
    };
  }

  async function createDescription(connectionId, type) {
    return { sdpInfo: { type, sdp: buildSdp(kindsByConnectionId.get(connectionId)) }, transceiversInfo: [] };
  }

  return {
    peerConnectionInit: jest.fn((_configuration, connectionId) => kindsByConnectionId.set(connectionId, [])),
    peerConnectionAddTransceiver: jest.fn((connectionId, { type, init }) =>
      addTransceiver(connectionId, type, init.sendEncodings),
    ),
    peerConnectionCreateOffer: jest.fn((connectionId) => createDescription(connectionId, 'offer')),
    peerConnectionCreateAnswer: jest.fn((connectionId) => createDescription(connectionId, 'answer')),
    peerConnectionSetLocalDescription: jest.fn(async (pcId, sdpInfo) => {
      DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });
      return { sdpInfo, transceiversInfo: [] };
    }),
    peerConnectionSetRemoteDescription: jest.fn(async (connectionId, sdpInfo) => {
      const newTransceivers = [...sdpInfo.sdp.matchAll(/^m=(\w+)/gm)]
        .slice(kindsByConnectionId.get(connectionId).length)
        .map(([, kind]) => addTransceiver(connectionId, kind));
      return { sdpInfo, newTransceivers, transceiversInfo: [] };
    }),
    peerConnectionSetConfiguration: jest.fn(),
    peerConnectionGetStats: jest.fn(async () => JSON.stringify([['T1', { id: 'T1', type: 'transport' }]])),
    peerConnectionClose: jest.fn((pcId) =>
      DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState: 'closed' }),
    ),
    peerConnectionDispose: jest.fn(),
    senderReplaceTrack: jest.fn(async () => true),
  };
}

/** The binding's native module, with the results of its `WebRTCModule.java`. A track is named after its source. */
export function createWebRtcModuleMock() {
  return {
    ...createPeerConnectionMethods(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    requestPermission: jest.fn(async () => true),
    getUserMedia: jest.fn(({ audio }, onSuccess) => {
      const track = audio ? buildTrack('microphone', 'audio') : buildTrack('camera', 'video');
      onSuccess(`${track.id}-stream`, [track]);
    }),
    getDisplayMedia: jest.fn(async () => ({
      streamId: 'screen-stream',
      track: buildTrack('screen', 'video'),
    })),
    mediaStreamCreate: jest.fn(),
    mediaStreamAddTrack: jest.fn(),
    mediaStreamRemoveTrack: jest.fn(),
    mediaStreamRelease: jest.fn(),
    mediaStreamTrackRelease: jest.fn(),
    mediaStreamTrackSetEnabled: jest.fn(),
    mediaStreamTrackSetVideoEffects: jest.fn(),
    audioDeviceModuleSetAutomaticAudioSessionConfiguration: jest.fn(),
    audioDeviceModuleSetEngineCreatedActive: jest.fn(),
    audioDeviceModuleSetWillEnableEngineActive: jest.fn(),
    audioDeviceModuleSetWillStartEngineActive: jest.fn(),
    audioDeviceModuleSetDidStopEngineActive: jest.fn(),
    audioDeviceModuleSetDidDisableEngineActive: jest.fn(),
    audioDeviceModuleSetWillReleaseEngineActive: jest.fn(),
  };
}
