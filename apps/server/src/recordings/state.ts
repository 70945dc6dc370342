import { isActiveRecordingStatus, type RecordingState } from '@xinglin/protocol';
import type { MeetingContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { findLatestRecording, updateRecording, type RecordingRecord } from './queries';

export async function readRecordingState({ transaction, meeting }: MeetingContext): Promise<RecordingState> {
  const latest = await findLatestRecording(transaction, meeting.id);
  return {
    recording:
      latest && isActiveRecordingStatus(latest.status) ? { id: latest.id, status: latest.status } : null,
    recordingFailure: latest?.failureReason ? { recordingId: latest.id, reason: latest.failureReason } : null,
  };
}

export async function publishRecordingState(context: MeetingContext): Promise<void> {
  const { recording, recordingFailure } = await readRecordingState(context);
  await enqueueEvent(context, 'moderators', 'recording.failure', { recordingFailure });
  await enqueueEvent(context, 'everyone', 'recording.state', { recording });
}

/** Writes the row and tells the meeting. */
export async function changeRecording(
  context: MeetingContext,
  { id }: RecordingRecord,
  changes: Partial<RecordingRecord>,
): Promise<RecordingRecord> {
  const recording = await updateRecording(context.transaction, id, changes);
  await publishRecordingState(context);
  return recording;
}
