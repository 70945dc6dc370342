import { object, string } from 'yup';
import type { EventReducers } from './messages';

export const REACTION_DURATION_MS = 10_000;
export const REACTION_EMOJIS = ['👍', '👏', '👌', '🙏', '🤔', '❤️'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];

export interface Reaction {
  participantId: string;
  emoji: ReactionEmoji;
  /** By the server's clock. */
  expiresAt: string;
}

export const reactionCommandSchemas = {
  'reaction.set': object({ emoji: string().required().oneOf(REACTION_EMOJIS) }),
};

export interface ReactionState {
  /** The latest reaction of each participant in the viewer's room, oldest first. It may have expired. */
  reactions: Reaction[];
}

export const EMPTY_REACTION_STATE: ReactionState = { reactions: [] };

export interface ReactionEvents {
  'reaction.set': Reaction;
  'reaction.clear': { participantId: string };
}

function omitReaction(reactions: Reaction[], participantId: string): Reaction[] {
  return reactions.filter((reaction) => reaction.participantId !== participantId);
}

export const reactionEventReducers: EventReducers<ReactionState, ReactionEvents> = {
  'reaction.set': ({ reactions }, reaction) => ({
    reactions: [...omitReaction(reactions, reaction.participantId), reaction],
  }),
  'reaction.clear': ({ reactions }, { participantId }) => ({
    reactions: omitReaction(reactions, participantId),
  }),
};
