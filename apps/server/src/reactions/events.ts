import type { reactionCommandSchemas } from '@xinglin/protocol';
import type { CommandHandlers } from '../realtime/context';
import { setReaction } from './service';

export const reactionCommands: CommandHandlers<keyof typeof reactionCommandSchemas> = {
  'reaction.set': { access: 'admitted', handle: setReaction },
};
