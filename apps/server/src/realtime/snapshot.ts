import { EMPTY_FEATURE_STATE, isModerator, type MeetingState } from '@xinglin/protocol';
import { getMeeting } from '../meetings/queries';
import {
  getParticipant,
  listParticipants,
  toParticipant,
  type ParticipantRecord,
} from '../participants/queries';
import type { MeetingContext } from './context';
import { enqueueEvent } from './outbox';

async function listVisibleParticipants(
  { transaction, meeting }: MeetingContext,
  viewer: ParticipantRecord,
): Promise<ParticipantRecord[]> {
  if (viewer.state !== 'admitted') {
    return [viewer];
  }
  return listParticipants(
    transaction,
    meeting.id,
    isModerator(viewer) ? ['admitted', 'waiting'] : ['admitted'],
  );
}

export async function readSnapshot(
  context: MeetingContext,
  viewer: ParticipantRecord,
): Promise<MeetingState> {
  const snapshot: MeetingState = {
    ...EMPTY_FEATURE_STATE,
    selfId: viewer.id,
    meeting: await getMeeting(context.transaction, context.meeting.id),
    participants: (await listVisibleParticipants(context, viewer)).map(toParticipant),
  };
  for (const feature of context.features) {
    Object.assign(snapshot, await feature.readPublicState?.(context));
    if (viewer.state === 'admitted') {
      Object.assign(snapshot, await feature.readState?.(context, viewer));
    }
  }
  return snapshot;
}

export async function enqueueSnapshots(context: MeetingContext): Promise<void> {
  for (const participantId of context.snapshotRecipientIds) {
    const viewer = await getParticipant(context.transaction, context.meeting.id, participantId);
    if (viewer.connectionId) {
      const snapshot = await readSnapshot(context, viewer);
      await enqueueEvent(context, { participantIds: [participantId] }, 'meeting.snapshot', snapshot);
    }
  }
}
