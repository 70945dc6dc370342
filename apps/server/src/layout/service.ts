import { AppError, assertFeaturedTileCount, isPinningAllowed, type CommandPayloads } from '@xinglin/protocol';
import { getAdmittedParticipant } from '../lifecycle/roster';
import { listParticipants } from '../participants/queries';
import type { CommandContext, MeetingContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { getLayoutState, markLayoutReleased, upsertDeployedLayout, upsertSpotlight } from './queries';

/** IDs that are not admitted are skipped, because a participant may leave while the command is in transit. */
export async function deployLayout(
  context: CommandContext,
  payload: CommandPayloads['layout.deploy'],
): Promise<void> {
  const { transaction, meeting, actor } = context;
  const admitted = await listParticipants(transaction, meeting.id, ['admitted']);
  const admittedIds = new Set(admitted.map(({ id }) => id));
  const order = [...new Set(payload.order)].filter((id) => admittedIds.has(id));
  await upsertDeployedLayout(transaction, meeting.id, order, actor.id);
  await enqueueEvent(context, 'admitted', 'layout.deploy', { order });
}

export async function releaseLayout(context: CommandContext): Promise<void> {
  await markLayoutReleased(context.transaction, context.meeting.id, context.actor.id);
  await enqueueEvent(context, 'admitted', 'layout.release', {});
}

export async function replaceSpotlight(context: MeetingContext, participantIds: string[]): Promise<void> {
  assertFeaturedTileCount(participantIds, 'spotlight_limit_exceeded');
  await upsertSpotlight(context.transaction, context.meeting.id, participantIds);
  await enqueueEvent(context, 'admitted', 'spotlight.set', { participantIds });
}

export async function addToSpotlight(context: MeetingContext, participantId: string): Promise<void> {
  const { id } = await getAdmittedParticipant(context, participantId);
  const { spotlightIds } = await getLayoutState(context.transaction, context.meeting.id);
  if (!spotlightIds.includes(id)) {
    await replaceSpotlight(context, [...spotlightIds, id]);
  }
}

export async function removeFromSpotlight(context: MeetingContext, participantId: string): Promise<void> {
  const { spotlightIds } = await getLayoutState(context.transaction, context.meeting.id);
  if (spotlightIds.includes(participantId)) {
    const remainingIds = spotlightIds.filter((id) => id !== participantId);
    await replaceSpotlight(context, remainingIds);
  }
}

export async function checkPins(
  { meeting, actor }: CommandContext,
  { participantIds }: CommandPayloads['pin.set'],
): Promise<void> {
  if (!isPinningAllowed(meeting, actor)) {
    throw new AppError('pinning_not_allowed', `allowPinning and canPin of participant ${actor.id} are false`);
  }
  assertFeaturedTileCount([...new Set(participantIds)], 'pin_limit_exceeded');
}
