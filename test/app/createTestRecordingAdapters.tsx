import { View } from 'react-native';
import type { RecordingAdapters } from '@/lib/recordings/adapters';

export function createTestRecordingAdapters(): RecordingAdapters {
  return {
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
    shareVideo: jest.fn(async () => {}),
    deleteDownloads: jest.fn(),
  };
}
