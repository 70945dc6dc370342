import { existsSync } from 'node:fs';
import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { RecordingFailureReason } from '@xinglin/protocol';
import type { Config } from '../config';
import { getPageImagePath, getRecordingDirectory, getTrackDirectory } from '../dataPaths';
import type { FilePageReference } from '../files/queries';
import { isDiskFullError, readFreeBytes } from '../fileSystem';

export const VIDEO_FILE_NAME = 'video.mp4';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';

// Janus does not report a failed write, so recording has to stop before the disk is full.
const MIN_FREE_BYTE_COUNT = 256 * 1024 * 1024;

export interface RecordingPaths {
  directory: string;
  trackDirectory: string;
  /** Holds one directory for each processing attempt. */
  attemptsDirectory: string;
  videoPath: string;
  thumbnailPath: string;
}

export function getRecordingPaths(
  { dataDirectory }: Config,
  meetingId: string,
  recordingId: string,
): RecordingPaths {
  const directory = getRecordingDirectory(dataDirectory, meetingId, recordingId);
  return {
    directory,
    trackDirectory: getTrackDirectory(dataDirectory, meetingId, recordingId),
    attemptsDirectory: path.join(directory, 'attempts'),
    videoPath: path.join(directory, VIDEO_FILE_NAME),
    thumbnailPath: path.join(directory, THUMBNAIL_FILE_NAME),
  };
}

export function findPageImagePath({ dataDirectory }: Config, page: FilePageReference): string | undefined {
  return (['detail', 'preview'] as const)
    .map((variant) => getPageImagePath(dataDirectory, page, variant))
    .find(existsSync);
}

export async function isStorageFull(directory: string): Promise<boolean> {
  return (await readFreeBytes(directory)) < MIN_FREE_BYTE_COUNT;
}

/** Creates `trackDirectory` if it is missing, and returns the reason why it cannot take tracks, if any. */
export async function prepareTrackDirectory(
  trackDirectory: string,
): Promise<RecordingFailureReason | undefined> {
  try {
    await mkdir(trackDirectory, { recursive: true });
    await access(trackDirectory, constants.W_OK);
    return (await isStorageFull(trackDirectory)) ? 'storage_full' : undefined;
  } catch (error) {
    return isDiskFullError(error) ? 'storage_full' : 'storage_unavailable';
  }
}
