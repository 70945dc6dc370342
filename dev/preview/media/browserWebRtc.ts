import type { WebRtcAdapter } from '@/lib/media/adapters';

/** The phone's binding plays remote audio by itself. A browser needs an element for each track. */
function playRemoteAudio(connection: RTCPeerConnection): void {
  const elementsByTrack = new Map<MediaStreamTrack, HTMLAudioElement>();
  connection.addEventListener('track', ({ track }) => {
    if (track.kind === 'audio' && !elementsByTrack.has(track)) {
      elementsByTrack.set(
        track,
        Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) }),
      );
    }
  });
}

export const browserWebRtc: WebRtcAdapter = {
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    playRemoteAudio(connection);
    return connection;
  },
  createStream: (tracks) => new MediaStream(tracks),
  releaseStream: () => undefined,
};
