import {
  AppError,
  CHAT_PAGE_SIZE,
  type ChatMessage,
  type CommandPayloads,
  type Page,
} from '@xinglin/protocol';
import type { Database } from '../database/pool';
import { listParticipants, type ParticipantRecord } from '../participants/queries';
import type { CommandContext } from '../realtime/context';
import { enqueueEvent } from '../realtime/outbox';
import { hasChatMessage, insertChatMessage, listChatMessages } from './queries';

async function getRecipient(
  { transaction, meeting, actor }: CommandContext,
  recipientId: string,
): Promise<ParticipantRecord> {
  if (recipientId === actor.id) {
    throw new AppError('invalid_request', 'recipientId must not be the ID of the sender');
  }
  const admitted = await listParticipants(transaction, meeting.id, ['admitted']);
  const recipient = admitted.find(({ id, roomId }) => id === recipientId && roomId === actor.roomId);
  if (!recipient) {
    throw new AppError('chat_recipient_left', `recipientId ${recipientId} is not in the sender's room`);
  }
  return recipient;
}

export async function sendChatMessage(
  context: CommandContext,
  { id, roomId, recipientId, text }: CommandPayloads['chat.send'],
): Promise<void> {
  const { transaction, meeting, actor, now } = context;
  // This comes first, so that a repeat after a lost acknowledgement succeeds even if the room has since closed.
  if (await hasChatMessage(transaction, id)) {
    return;
  }
  if (roomId !== actor.roomId) {
    throw new AppError('chat_room_left', `roomId is ${roomId}, but the sender's room is ${actor.roomId}`);
  }
  const recipient = recipientId === null ? null : await getRecipient(context, recipientId);
  const message: ChatMessage = {
    id,
    roomId,
    senderId: actor.id,
    senderName: actor.displayName,
    recipientId,
    recipientName: recipient?.displayName ?? null,
    text,
    sentAt: now.toISOString(),
  };
  await insertChatMessage(transaction, meeting.id, message);
  const audience = recipient ? { participantIds: [actor.id, recipient.id] } : { roomId };
  await enqueueEvent(context, audience, 'chat.message', message);
}

export async function readChatPage(
  database: Database,
  viewer: ParticipantRecord,
  cursor: string | undefined,
): Promise<Page<ChatMessage>> {
  const messages = await listChatMessages(database, viewer, CHAT_PAGE_SIZE + 1, cursor);
  const items = messages.slice(-CHAT_PAGE_SIZE);
  const [oldest] = items;
  return { items, nextCursor: oldest && messages.length > CHAT_PAGE_SIZE ? oldest.id : null };
}
