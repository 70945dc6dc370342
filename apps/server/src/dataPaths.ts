import path from 'node:path';
import type { PageVariant } from '@xinglin/protocol';

/** Holds every file of one meeting, so that deleting the meeting is deleting this directory. */
export function getMeetingDirectory(dataDirectory: string, meetingId: string): string {
  return path.join(dataDirectory, 'meetings', meetingId);
}

export function getFileDirectory(dataDirectory: string, meetingId: string, fileId: string): string {
  return path.join(getMeetingDirectory(dataDirectory, meetingId), 'files', fileId);
}

/** The uploaded bytes. They are never served. */
export function getFileSourcePath(dataDirectory: string, meetingId: string, fileId: string): string {
  return path.join(getFileDirectory(dataDirectory, meetingId, fileId), 'source');
}

export function getPageImagePath(
  dataDirectory: string,
  { meetingId, fileId, pageIndex }: { meetingId: string; fileId: string; pageIndex: number },
  variant: PageVariant,
): string {
  return path.join(getFileDirectory(dataDirectory, meetingId, fileId), `${pageIndex}.${variant}.webp`);
}

export function getRecordingDirectory(dataDirectory: string, meetingId: string, recordingId: string): string {
  return path.join(getMeetingDirectory(dataDirectory, meetingId), 'recordings', recordingId);
}

export function getTrackDirectory(dataDirectory: string, meetingId: string, recordingId: string): string {
  return path.join(getRecordingDirectory(dataDirectory, meetingId, recordingId), 'tracks');
}
