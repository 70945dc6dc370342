import { CHAT_PAGE_SIZE } from '@xinglin/protocol';
import type { Feature, Services } from '../feature';
import { chatCommands } from './events';
import { listChatMessages } from './queries';
import { createChatRouter } from './routes';

export function createChatFeature(services: Services): Feature {
  return {
    router: createChatRouter(services),
    commands: chatCommands,
    readState: async ({ transaction }, viewer) => ({
      chatMessages: await listChatMessages(transaction, viewer, CHAT_PAGE_SIZE),
    }),
  };
}
