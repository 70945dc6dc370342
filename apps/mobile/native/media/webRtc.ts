import { MediaStream as NativeMediaStream, registerGlobals } from '@livekit/react-native-webrtc';
import type { WebRtcAdapter } from '@/lib/media/adapters';

// Installs the binding's classes under their W3C names.
registerGlobals();

export function toNativeStream(stream: unknown): NativeMediaStream {
  if (!(stream instanceof NativeMediaStream)) {
    throw new TypeError('stream was not created by the WebRTC binding');
  }
  return stream;
}

/** `track.stop()` frees nothing in this binding. */
export function stopCapture(stream: MediaStream): void {
  toNativeStream(stream).release();
}

export const nativeWebRtc: WebRtcAdapter = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (tracks) => new MediaStream(tracks),
  releaseStream: (stream) => toNativeStream(stream).release(false),
};
