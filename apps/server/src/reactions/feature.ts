import type { Feature } from '../feature';
import { reactionCommands } from './events';
import { listRoomReactions } from './queries';
import { clearReaction } from './service';

export function createReactionsFeature(): Feature {
  return {
    commands: reactionCommands,
    readState: async ({ transaction, meeting }, viewer) => ({
      reactions: await listRoomReactions(transaction, meeting.id, viewer.roomId),
    }),
    onRoomLeft: clearReaction,
  };
}
