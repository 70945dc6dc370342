import { listParticipants, type ParticipantRecord } from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { findActiveRecording, insertRecordingEvent, type RecordingRecord } from './queries';
import type { RecordingEventPayload } from './RecordingComposer';

function isInMainRoom({ state, roomId, connectionId }: ParticipantRecord): boolean {
  return state === 'admitted' && roomId === null && connectionId !== null;
}

function logEvent(
  { transaction, now }: MeetingContext,
  { id, startedAt }: RecordingRecord,
  payload: RecordingEventPayload,
): Promise<void> {
  return insertRecordingEvent(transaction, id, { ...payload, offsetMs: now.getTime() - startedAt.getTime() });
}

function toPresenceEvent(participant: ParticipantRecord): RecordingEventPayload {
  const { id, displayName } = participant;
  return { kind: 'presence', participantId: id, displayName, isPresent: isInMainRoom(participant) };
}

export async function logInitialState(context: MeetingContext, recording: RecordingRecord): Promise<void> {
  const admitted = await listParticipants(context.transaction, context.meeting.id, ['admitted']);
  for (const participant of admitted.filter(isInMainRoom)) {
    await logEvent(context, recording, toPresenceEvent(participant));
  }
}

export async function logPresenceChange(
  context: MeetingContext,
  previous: ParticipantRecord,
  current: ParticipantRecord,
): Promise<void> {
  if (isInMainRoom(previous) === isInMainRoom(current)) {
    return;
  }
  const recording = await findActiveRecording(context.transaction, context.meeting.id);
  if (recording) {
    await logEvent(context, recording, toPresenceEvent(current));
  }
}
