import { RTCView } from '@livekit/react-native-webrtc';
import { CameraView } from 'expo-camera';
import { Platform, StyleSheet } from 'react-native';
import type { MediaAdapters } from '@/lib/media/adapters';
import { LocalCapture } from '@/lib/media/capture/LocalCapture';
import { MediaSession } from '@/lib/media/MediaSession';
import { WebRtcTransport } from '@/lib/media/transport/WebRtcTransport';
import { androidSystemCall } from './androidSystemCall';
import { iosSystemCall } from './iosSystemCall';
import { nativeBackgroundStorage } from './nativeBackground';
import { nativeCapture } from './nativeCapture';
import { hasPermission, requestPermission } from './permissions';
import { nativeWebRtc, toNativeStream } from './webRtc';

export const nativeMediaAdapters: MediaAdapters = {
  createSession: (channel) =>
    new MediaSession(new LocalCapture(nativeCapture), new WebRtcTransport(nativeWebRtc, channel)),
  requestPermission,
  hasPermission,
  systemCall: Platform.OS === 'ios' ? iosSystemCall : androidSystemCall,
  backgroundStorage: nativeBackgroundStorage,
  CameraPreview: ({ facing }) => <CameraView facing={facing} style={StyleSheet.absoluteFill} />,
  VideoView({ stream, width, height, fit, isMirrored, isOverlay }) {
    const streamUrl = toNativeStream(stream).toURL();
    // Without the key, Android can keep drawing the previous stream's track.
    return (
      <RTCView
        key={streamUrl}
        streamURL={streamUrl}
        objectFit={fit}
        mirror={isMirrored}
        zOrder={isOverlay ? 1 : 0}
        style={{ width, height }}
      />
    );
  },
};
