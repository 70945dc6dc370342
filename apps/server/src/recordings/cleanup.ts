import type { Services } from '../feature';
import { deleteDirectory } from '../fileSystem';
import { findMediaSession } from '../media/queries';
import { listParticipants } from '../participants/queries';
import type { RecordingJobPayload } from './jobs';
import { getRecordingPaths } from './storage';

/** Media outlives the socket, and without a socket no process applies the stop to the participant's session. */
export async function closeDisconnectedTracks(
  { database, mediaServer }: Services,
  { meetingId }: RecordingJobPayload,
): Promise<void> {
  const admitted = await listParticipants(database, meetingId, ['admitted']);
  for (const { id } of admitted.filter(({ connectionId }) => connectionId === null)) {
    const session = await findMediaSession(database, id);
    if (session) {
      await mediaServer.stopRecording(session);
    }
  }
}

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
