import { CHAT_PAGE_SIZE } from '@xinglin/protocol';
import type { Feature, Services } from '../feature';
import { listChatMessages } from './queries';
import { createChatRouter } from './routes';
import { sendChatMessage } from './service';

export function createChatFeature(services: Services): Feature {
  return {
    router: createChatRouter(services),
    commands: { 'chat.send': { access: 'admitted', handle: sendChatMessage } },
    readState: async ({ transaction }, viewer) => ({
      chatMessages: await listChatMessages(transaction, viewer, CHAT_PAGE_SIZE),
    }),
  };
}
