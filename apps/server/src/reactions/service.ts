import { REACTION_DURATION_MS, type CommandPayloads } from '@xinglin/protocol';
import type { ParticipantRecord } from '../participants/queries';
import type { CommandContext, MeetingContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { deleteReaction, upsertReaction } from './queries';

export async function setReaction(
  context: CommandContext,
  { emoji }: CommandPayloads['reaction.set'],
): Promise<void> {
  const { transaction, actor, now } = context;
  const expiresAt = new Date(now.getTime() + REACTION_DURATION_MS).toISOString();
  const reaction = { participantId: actor.id, emoji, expiresAt };
  await upsertReaction(transaction, reaction);
  await enqueueEvent(context, { roomId: actor.roomId }, 'reaction.set', reaction);
}

export async function clearReaction(
  context: MeetingContext,
  participant: ParticipantRecord,
  roomId: string | null,
): Promise<void> {
  if (await deleteReaction(context.transaction, participant.id)) {
    await enqueueEvent(context, { roomId }, 'reaction.clear', { participantId: participant.id });
  }
}
