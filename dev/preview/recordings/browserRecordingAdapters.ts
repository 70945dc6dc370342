import axios from 'axios';
import type { RecordingAdapters, VideoShareRequest } from '@/lib/recordings/adapters';
import { VideoPlayer } from '@/native/recordings/VideoPlayer';

/** Saving the file stands in for the system share sheet. */
async function saveVideo({ url, fileName, signal, onProgress }: VideoShareRequest): Promise<void> {
  const { data } = await axios.get<Blob>(url, {
    responseType: 'blob',
    signal,
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const browserRecordingAdapters: RecordingAdapters = {
  VideoPlayer,
  shareVideo: saveVideo,
  deleteDownloads() {},
};
