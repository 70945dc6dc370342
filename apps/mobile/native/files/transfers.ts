import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ChunkRequest, TransferRequest } from '@/lib/files/adapters';
import { deleteIfPresent } from '../deleteIfPresent';

const TRANSFER_DIRECTORY_NAME = 'Sharing';
/** The Expo modules write their copies of picked files to these directories of the cache. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export function reserveCacheFile(extension: string): File {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, `${randomUUID()}.${extension}`);
}

// `File.slice` would read the whole file into memory.
function readRange(uri: string, offset: number, length: number): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export async function sendChunk(request: ChunkRequest): Promise<{ status: number; body: string }> {
  const { url, headers, signal, uri, offset, length, onProgress } = request;
  // An upload task sends a whole file, so the chunk is copied into one.
  const chunk = reserveCacheFile('chunk');
  try {
    chunk.create();
    chunk.write(readRange(uri, offset, length));
    return await chunk.upload(url, {
      httpMethod: 'PATCH',
      headers,
      signal,
      // iOS delays the tasks of a background session, and the call keeps the app running anyway.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
  } finally {
    deleteIfPresent(chunk);
  }
}

export async function downloadImage({ url, headers, signal }: TransferRequest): Promise<string> {
  return (await File.downloadFileAsync(url, reserveCacheFile('webp'), { headers, signal })).uri;
}

export function clearCache(): void {
  for (const name of [TRANSFER_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    try {
      deleteIfPresent(new Directory(Paths.cache, name));
    } catch {
      // A transfer that is being cancelled can still hold a file. The next launch deletes the rest.
    }
  }
}
