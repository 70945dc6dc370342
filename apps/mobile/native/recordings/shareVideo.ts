import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { VideoShareRequest } from '@/lib/recordings/adapters';
import { deleteIfPresent } from '../deleteIfPresent';

const DOWNLOADS_DIRECTORY_NAME = 'recordings';
// Android's share sheet can report completion before the receiving app has opened the file.
const ANDROID_DELETION_DELAY_MS = 2 * 60_000;

export function deleteDownloads(): void {
  deleteIfPresent(new Directory(Paths.cache, DOWNLOADS_DIRECTORY_NAME));
}

/** An hour of video takes minutes to download, and iOS suspends the download when the screen locks. */
async function downloadVideo(
  { url, fileName, signal, onProgress }: VideoShareRequest,
  directory: Directory,
): Promise<File> {
  const keepAwakeTag = directory.uri;
  void activateKeepAwakeAsync(keepAwakeTag);
  try {
    return await File.downloadFileAsync(url, new File(directory, fileName), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  } finally {
    void deactivateKeepAwake(keepAwakeTag);
  }
}

export async function shareVideo(request: VideoShareRequest): Promise<void> {
  const directory = new Directory(Paths.cache, DOWNLOADS_DIRECTORY_NAME, String(Date.now()));
  directory.create({ intermediates: true });
  try {
    const file = await downloadVideo(request, directory);
    await shareAsync(file.uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' });
  } catch (error) {
    deleteIfPresent(directory);
    throw error;
  }
  if (Platform.OS === 'android') {
    setTimeout(() => deleteIfPresent(directory), ANDROID_DELETION_DELAY_MS);
  } else {
    deleteIfPresent(directory);
  }
}
