import type { RecordingAdapters } from '@/lib/recordings/adapters';

export function createTestRecordingAdapters(): RecordingAdapters {
  return {};
}
