import type { Feature } from '../feature';
import { listRoomReactions } from './queries';
import { clearReaction, setReaction } from './service';

export function createReactionsFeature(): Feature {
  return {
    commands: { 'reaction.set': { access: 'admitted', handle: setReaction } },
    readState: async ({ transaction, meeting }, viewer) => ({
      reactions: await listRoomReactions(transaction, meeting.id, viewer.roomId),
    }),
    onRoomLeft: clearReaction,
  };
}
