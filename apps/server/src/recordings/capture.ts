import type { RecordingFailureReason } from '@xinglin/protocol';
import { insertAuditEntry } from '../audit/queries';
import type { ParticipantRecord } from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { logInitialState } from './eventLog';
import { enqueueRecordingJob } from './jobs';
import { findActiveRecording, findLatestRecording, insertRecording, type RecordingRecord } from './queries';
import { changeRecording, publishRecordingState } from './state';

/** Does nothing while a recording is active, so that two moderators may tap Start together. */
export async function startRecording(context: MeetingContext, actor: ParticipantRecord): Promise<void> {
  const { transaction, meeting, now } = context;
  if (await findActiveRecording(transaction, meeting.id)) {
    return;
  }
  const recording = await insertRecording(transaction, meeting.id, now);
  await logInitialState(context, recording);
  await publishRecordingState(context);
  await enqueueRecordingJob(transaction, 'monitor_recording', recording);
  await insertAuditEntry(transaction, { action: 'recording.started', meeting, actor, target: recording });
}

/** A host who returns does not restart a recording that a moderator has stopped. */
export async function startAutoRecording(
  context: MeetingContext,
  participant: ParticipantRecord,
): Promise<void> {
  const { transaction, meeting, now } = context;
  const isHostArriving =
    participant.role === 'host' && participant.firstAdmittedAt?.getTime() === now.getTime();
  if (meeting.autoRecord && isHostArriving && !(await findLatestRecording(transaction, meeting.id))) {
    await startRecording(context, participant);
  }
}

/** With a `failureReason` the recording is not processed until its host retries it. */
export async function stopRecording(
  context: MeetingContext,
  recording: RecordingRecord,
  {
    stoppedAt = context.now,
    failureReason,
  }: { stoppedAt?: Date; failureReason?: RecordingFailureReason } = {},
): Promise<void> {
  const status = failureReason ? 'failed' : 'processing';
  await changeRecording(context, recording, { status, stoppedAt, failureReason });
  await enqueueRecordingJob(context.transaction, 'close_recording_tracks', recording, { maxAttempts: 3 });
  await enqueueRecordingJob(context.transaction, 'monitor_recording', recording);
}

/** With a `recordingId`, a late command cannot stop a newer recording. */
export async function stopActiveRecording(
  context: MeetingContext,
  recordingId?: string,
  failureReason?: RecordingFailureReason,
): Promise<void> {
  const recording = await findActiveRecording(context.transaction, context.meeting.id);
  if (recording && (recordingId === undefined || recordingId === recording.id)) {
    await stopRecording(context, recording, { failureReason });
  }
}
