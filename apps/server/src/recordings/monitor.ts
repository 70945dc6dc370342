import { isFinalRecordingStatus } from '@xinglin/protocol';
import type { Services } from '../feature';
import { hasPassed } from '../lifecycle/deadlines';
import type { MeetingContext } from '../realtime/context';
import { ignoreDeletedMeeting } from '../realtime/meetingTransaction';
import { stopActiveRecording, stopRecording } from './capture';
import { enqueueRecordingJob, type RecordingJobPayload } from './jobs';
import { NO_LEASE } from './lease';
import { findLastConnection, findRecording, updateRecording, type RecordingRecord } from './queries';
import { changeRecording } from './state';
import { getRecordingPaths, prepareTrackDirectory } from './storage';

const MONITOR_INTERVAL_MS = 2000;
const IDLE_TIMEOUT_MS = 5 * 60_000;
// Janus ends a session within this time of the last heartbeat of the socket that controlled it.
const MEDIA_TIMEOUT_MS = 90_000;
const MAX_EXPIRED_LEASE_COUNT = 3;

async function stopIfIdle(context: MeetingContext, recording: RecordingRecord): Promise<void> {
  const { transaction, meeting, now } = context;
  const lastConnection = await findLastConnection(transaction, meeting.id);
  if (lastConnection && now.getTime() - lastConnection.disconnectedAt.getTime() >= IDLE_TIMEOUT_MS) {
    // After a server outage, `disconnectedAt` is the time of the restart, long after the media ended.
    const mediaEndMs = lastConnection.heartbeatAt.getTime() + MEDIA_TIMEOUT_MS;
    await stopRecording(context, recording, { stoppedAt: new Date(Math.min(now.getTime(), mediaEndMs)) });
  }
}

async function checkCapture(
  { config }: Services,
  context: MeetingContext,
  recording: RecordingRecord,
): Promise<void> {
  const { trackDirectory } = getRecordingPaths(config, recording.meetingId, recording.id);
  const failureReason = await prepareTrackDirectory(trackDirectory);
  if (failureReason) {
    await stopRecording(context, recording, { failureReason });
  } else if (recording.status === 'starting') {
    await changeRecording(context, recording, { status: 'recording' });
  } else {
    await stopIfIdle(context, recording);
  }
}

/** An expired lease means that the job was killed. A recording that keeps killing its process fails. */
async function checkProcessing(context: MeetingContext, recording: RecordingRecord): Promise<void> {
  const { transaction, now } = context;
  if (hasPassed(recording.leaseExpiresAt, now)) {
    const expiredLeaseCount = recording.expiredLeaseCount + 1;
    if (expiredLeaseCount >= MAX_EXPIRED_LEASE_COUNT) {
      await changeRecording(context, recording, {
        ...NO_LEASE,
        status: 'failed',
        failureReason: 'processing_failed',
      });
      return;
    }
    await updateRecording(transaction, recording.id, { ...NO_LEASE, expiredLeaseCount });
  } else if (recording.leaseId) {
    return;
  }
  // A constant `runAt` keeps the job's position in the queue when it is replaced.
  const runAt = recording.stoppedAt ?? now;
  await enqueueRecordingJob(transaction, 'process_recording', recording, { runAt });
}

/** Runs every `MONITOR_INTERVAL_MS` until the recording is ready or failed. */
export function monitorRecording(
  services: Services,
  { meetingId, recordingId }: RecordingJobPayload,
): Promise<void> {
  return services
    .runInMeeting(meetingId, async (context) => {
      const recording = await findRecording(context.transaction, recordingId);
      if (!recording || isFinalRecordingStatus(recording.status)) {
        return;
      }
      const runAt = new Date(context.now.getTime() + MONITOR_INTERVAL_MS);
      await enqueueRecordingJob(context.transaction, 'monitor_recording', recording, { runAt });
      if (recording.status === 'processing') {
        await checkProcessing(context, recording);
      } else {
        await checkCapture(services, context, recording);
      }
    })
    .catch(ignoreDeletedMeeting);
}

export function failRecording(
  services: Services,
  { meetingId, recordingId }: RecordingJobPayload,
): Promise<void> {
  return services
    .runInMeeting(meetingId, (context) => stopActiveRecording(context, recordingId, 'storage_unavailable'))
    .catch(ignoreDeletedMeeting);
}
