import type { layoutCommandSchemas } from '@xinglin/protocol';
import type { CommandHandlers } from '../realtime/context';
import {
  addToSpotlight,
  checkPins,
  deployLayout,
  releaseLayout,
  removeFromSpotlight,
  replaceSpotlight,
} from './service';

export const layoutCommands: CommandHandlers<keyof typeof layoutCommandSchemas> = {
  'pin.set': { access: 'admitted', handle: checkPins },
  'layout.deploy': { access: 'moderator', handle: deployLayout },
  'layout.release': { access: 'moderator', handle: releaseLayout },
  'spotlight.set': {
    access: 'moderator',
    handle: (context, { participantId, spotlighted }) =>
      spotlighted ? addToSpotlight(context, participantId) : removeFromSpotlight(context, participantId),
  },
  'spotlight.clear': { access: 'moderator', handle: (context) => replaceSpotlight(context, []) },
};
