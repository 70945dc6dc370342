import type { Feature } from '../feature';
import { layoutCommands } from './events';
import { getLayoutState } from './queries';
import { removeFromSpotlight } from './service';

export function createLayoutFeature(): Feature {
  return {
    commands: layoutCommands,
    readState: ({ transaction, meeting }) => getLayoutState(transaction, meeting.id),
    async onRoomLeft(context, participant) {
      if (participant.state !== 'admitted') {
        await removeFromSpotlight(context, participant.id);
      }
    },
  };
}
