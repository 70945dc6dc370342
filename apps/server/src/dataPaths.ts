import path from 'node:path';

/** Holds every file of one meeting, so that deleting the meeting is deleting this directory. */
export function getMeetingDirectory(dataDirectory: string, meetingId: string): string {
  return path.join(dataDirectory, 'meetings', meetingId);
}

export function getRecordingDirectory(dataDirectory: string, meetingId: string, recordingId: string): string {
  return path.join(getMeetingDirectory(dataDirectory, meetingId), 'recordings', recordingId);
}

export function getTrackDirectory(dataDirectory: string, meetingId: string, recordingId: string): string {
  return path.join(getRecordingDirectory(dataDirectory, meetingId, recordingId), 'tracks');
}
