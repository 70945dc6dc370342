import { selectActiveShareItem, selectScreenPresenterId, selectVisibleStrokes } from '@xinglin/protocol';
import { listParticipants, type ParticipantRecord } from '../participants/queries';
import type { MeetingContext } from '../realtime/context';
import { findSharedPage, readShareState } from '../shares/queries';
import {
  findActiveRecording,
  insertRecordingEvent,
  listLoggedStrokeIds,
  type RecordingRecord,
} from './queries';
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

async function logShare(context: MeetingContext, recording: RecordingRecord): Promise<void> {
  const { transaction, meeting } = context;
  const mainRoom = { meetingId: meeting.id, roomId: null };
  const state = await readShareState(transaction, mainRoom);
  const item = selectActiveShareItem(state);
  const page =
    item?.kind === 'file' &&
    (await findSharedPage(transaction, mainRoom, { itemId: item.id, pageIndex: item.pageIndex }));
  if (!page) {
    const presenterId = selectScreenPresenterId(state);
    await logEvent(context, recording, {
      kind: 'share',
      content: presenterId ? { kind: 'screen', presenterId } : null,
    });
    return;
  }
  // A stroke is stored when it appears, not with each change to its page.
  const strokes = selectVisibleStrokes(state);
  const loggedIds = await listLoggedStrokeIds(transaction, recording.id);
  for (const stroke of strokes.filter(({ id }) => !loggedIds.includes(id))) {
    await logEvent(context, recording, { kind: 'stroke', stroke });
  }
  const { fileId, pageIndex } = page;
  const strokeIds = strokes.map(({ id }) => id);
  await logEvent(context, recording, {
    kind: 'share',
    content: { kind: 'page', fileId, pageIndex, viewport: item.viewport, strokeIds },
  });
}

export async function logInitialState(context: MeetingContext, recording: RecordingRecord): Promise<void> {
  const admitted = await listParticipants(context.transaction, context.meeting.id, ['admitted']);
  for (const participant of admitted.filter(isInMainRoom)) {
    await logEvent(context, recording, toPresenceEvent(participant));
  }
  await logShare(context, recording);
}

export async function logShareChange(context: MeetingContext, roomId: string | null): Promise<void> {
  const recording = roomId === null && (await findActiveRecording(context.transaction, context.meeting.id));
  if (recording) {
    await logShare(context, recording);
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
