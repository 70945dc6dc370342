import type { Services } from '../feature';
import type { RecordingJobPayload } from './jobs';
import { deleteDirectory, getRecordingPaths } from './storage';

export async function deleteRecordingSources(
  { config }: Services,
  { meetingId, recordingId }: RecordingJobPayload,
): Promise<void> {
  const { trackDirectory, attemptsDirectory } = getRecordingPaths(config, meetingId, recordingId);
  await deleteDirectory(trackDirectory);
  await deleteDirectory(attemptsDirectory);
}

export function deleteRecordingFiles(
  { config }: Services,
  { meetingId, recordingId }: RecordingJobPayload,
): Promise<void> {
  return deleteDirectory(getRecordingPaths(config, meetingId, recordingId).directory);
}
