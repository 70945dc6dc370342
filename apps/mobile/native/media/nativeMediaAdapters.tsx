import { RTCView } from '@livekit/react-native-webrtc';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { MediaAdapters } from '@/lib/media/adapters';
import { LocalCapture } from '@/lib/media/capture/LocalCapture';
import { MediaSession } from '@/lib/media/MediaSession';
import { WebRtcTransport } from '@/lib/media/transport/WebRtcTransport';
import { nativeCapture, nativeWebRtc, toNativeStream } from './webRtc';

const PERMISSIONS = {
  camera: { request: Camera.requestCameraPermissionsAsync, get: Camera.getCameraPermissionsAsync },
  microphone: { request: requestRecordingPermissionsAsync, get: getRecordingPermissionsAsync },
};

export const nativeMediaAdapters: MediaAdapters = {
  createSession: (channel) =>
    new MediaSession(new LocalCapture(nativeCapture), new WebRtcTransport(nativeWebRtc, channel)),
  requestPermission: async (device) => (await PERMISSIONS[device].request()).granted,
  hasPermission: async (device) => (await PERMISSIONS[device].get()).granted,
  CameraPreview: ({ facing }) => <CameraView facing={facing} style={StyleSheet.absoluteFill} />,
  VideoView({ stream, width, height, fit, isMirrored }) {
    const streamUrl = toNativeStream(stream).toURL();
    // Without the key, Android can keep drawing the previous stream's track.
    return (
      <RTCView
        key={streamUrl}
        streamURL={streamUrl}
        objectFit={fit}
        mirror={isMirrored}
        style={{ width, height }}
      />
    );
  },
};
