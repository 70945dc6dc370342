import type { RecordingAdapters } from '@/lib/recordings/adapters';

export const nativeRecordingAdapters: RecordingAdapters = {};
