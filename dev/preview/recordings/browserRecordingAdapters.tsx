import type { RecordingAdapters } from '@/lib/recordings/adapters';

export const browserRecordingAdapters: RecordingAdapters = {};
