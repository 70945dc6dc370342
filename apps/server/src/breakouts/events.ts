import type { breakoutCommandSchemas } from '@xinglin/protocol';
import type { CommandHandlers } from '../realtime/context';
import { assignParticipant, configureDraft } from './assignment';
import { broadcastMessage, joinRoom, openRooms, startCountdown } from './service';

export const breakoutCommands: CommandHandlers<keyof typeof breakoutCommandSchemas> = {
  'breakout.join': { access: 'admitted', handle: joinRoom },
  'breakout.configure': { access: 'moderator', handle: configureDraft },
  'breakout.assign': { access: 'moderator', handle: assignParticipant },
  'breakout.open': { access: 'moderator', handle: openRooms },
  'breakout.broadcast': { access: 'moderator', handle: broadcastMessage },
  'breakout.close': { access: 'moderator', handle: startCountdown },
};
