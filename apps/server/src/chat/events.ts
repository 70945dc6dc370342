import type { chatCommandSchemas } from '@xinglin/protocol';
import type { CommandHandlers } from '../realtime/context';
import { sendChatMessage } from './service';

export const chatCommands: CommandHandlers<keyof typeof chatCommandSchemas> = {
  'chat.send': { access: 'admitted', handle: sendChatMessage },
};
