import { chatHistoryQuerySchema } from '@xinglin/protocol';
import { Router } from 'express';
import type { Services } from '../feature';
import { authenticateParticipant } from '../http/authentication';
import { parseInput } from '../validation';
import { readChatPage } from './service';

export function createChatRouter({ database }: Services): Router {
  return Router().get('/chat/messages', async (request, response) => {
    const viewer = await authenticateParticipant(database, request);
    const { cursor } = parseInput(chatHistoryQuerySchema, request.query);
    response.json(await readChatPage(database, viewer, cursor));
  });
}
