import { mkdir, open, rename } from 'node:fs/promises';
import path from 'node:path';
import type { Services } from '../feature';
import { deleteDirectory } from '../fileSystem';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { enqueueRecordingJob, type RecordingJobPayload } from './jobs';
import { leaseRecording, ProcessingLease } from './lease';
import { deleteRecordingEvents, listRecordingEvents, updateRecording } from './queries';
import { changeRecording } from './state';
import { findPageImagePath, getRecordingPaths, isStorageFull, type RecordingPaths } from './storage';

/** Returns the file's size. The tracks are deleted next, so the video must survive a power failure. */
async function flushFile(filePath: string): Promise<number> {
  const file = await open(filePath, 'r+');
  try {
    await file.sync();
    return (await file.stat()).size;
  } finally {
    await file.close();
  }
}

async function composeAndPublish(
  { config, database, recordingComposer }: Services,
  lease: ProcessingLease,
  paths: RecordingPaths & { workDirectory: string },
  signal: AbortSignal,
): Promise<void> {
  const { recording } = lease;
  const { videoPath, thumbnailPath, durationMs } = await recordingComposer.composeRecording({
    startedAt: recording.startedAt,
    stoppedAt: recording.stoppedAt,
    events: await listRecordingEvents(database, recording.id),
    trackDirectory: paths.trackDirectory,
    findPageImagePath: (page) => findPageImagePath(config, { ...page, meetingId: recording.meetingId }),
    workDirectory: paths.workDirectory,
    signal,
    onProgress(progress) {
      lease.progress = progress;
    },
  });
  const byteCount = String(await flushFile(videoPath));
  await lease.release(async ({ transaction }) => {
    await rename(videoPath, paths.videoPath);
    await rename(thumbnailPath, paths.thumbnailPath);
    await updateRecording(transaction, recording.id, { status: 'ready', progress: 1, durationMs, byteCount });
    await deleteRecordingEvents(transaction, recording.id);
    await enqueueRecordingJob(transaction, 'delete_recording_sources', recording);
  });
}

async function failProcessing(
  { config, logger }: Services,
  lease: ProcessingLease,
  error: unknown,
): Promise<void> {
  await lease.release(async (context) => {
    logger.error({ error, recordingId: lease.recording.id }, 'Processing a recording failed');
    const failureReason = (await isStorageFull(config.dataDirectory)) ? 'storage_full' : 'processing_failed';
    await changeRecording(context, lease.recording, { status: 'failed', failureReason });
  });
}

/** After `shutdownSignal` the recording stays in `processing`, and its monitor enqueues it again. */
export async function processRecording(
  services: Services,
  { meetingId, recordingId }: RecordingJobPayload,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const paths = getRecordingPaths(services.config, meetingId, recordingId);
  const recording = await services
    .runInMeeting(meetingId, async (context) => {
      const leased = await leaseRecording(context, recordingId);
      if (leased) {
        // Parent directories are created only under the lock, so that a deletion is never undone.
        await mkdir(paths.trackDirectory, { recursive: true }).catch((error: unknown) =>
          services.logger.warn({ error, recordingId }, 'Creating trackDirectory failed'),
        );
      }
      return leased;
    })
    .catch(ignoreDeletedMeeting);
  if (!recording) {
    return;
  }

  const lease = new ProcessingLease(services, recording);
  const signal = AbortSignal.any([lease.signal, shutdownSignal]);
  const workDirectory = path.join(paths.attemptsDirectory, recording.leaseId);
  try {
    await deleteDirectory(paths.attemptsDirectory);
    await mkdir(paths.attemptsDirectory);
    await mkdir(workDirectory);
    await composeAndPublish(services, lease, { ...paths, workDirectory }, signal);
  } catch (error) {
    await (signal.aborted ? lease.release() : failProcessing(services, lease, error));
  } finally {
    await deleteDirectory(workDirectory);
  }
}
