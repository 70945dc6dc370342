import type { RecordingAdapters } from '@/lib/recordings/adapters';
import { deleteDownloads, shareVideo } from './shareVideo';
import { VideoPlayer } from './VideoPlayer';

export const nativeRecordingAdapters: RecordingAdapters = { VideoPlayer, shareVideo, deleteDownloads };
