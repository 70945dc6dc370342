import { View } from 'react-native';
import type { CaptureAdapter, MediaAdapters } from '@/lib/media/adapters';
import { LocalCapture } from '@/lib/media/capture/LocalCapture';
import { MediaSession } from '@/lib/media/MediaSession';
import { createTestTransport } from './createTestTransport';

function createEmptyStream() {
  return { getTracks: () => [], getVideoTracks: () => [] };
}

/** `capture` lets a test make a device fail. */
export function createTestMediaAdapters(): MediaAdapters & { capture: CaptureAdapter } {
  const capture = {
    getUserMedia: async () => createEmptyStream(),
    captureScreen: async () => createEmptyStream(),
    stopCapture: jest.fn(),
    background: { setImage: jest.fn(), processCamera: async (stream) => stream, onFrame: () => jest.fn() },
  };
  return {
    capture,
    createSession: (channel) => new MediaSession(new LocalCapture(capture), createTestTransport(channel)),
    requestPermission: jest.fn(async () => true),
    hasPermission: jest.fn(async () => true),
    systemCall: { startCall: jest.fn(() => jest.fn()), selectAudioRoute: jest.fn(async () => undefined) },
    backgroundStorage: {
      saveImage: jest.fn(),
      getImageUri: (fileName) => `file:///backgrounds/${fileName}`,
      deleteImage: jest.fn(),
    },
    VideoView: ({ isMirrored }) => <View testID={isMirrored ? 'mirrored-video' : 'video'} />,
    CameraPreview: () => <View testID="camera-preview" />,
  };
}
