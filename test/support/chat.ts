import { randomUUID } from 'node:crypto';
import type { ChatMessage } from '@xinglin/protocol';
import type { HeadlessParticipant } from '../../dev/simulation/HeadlessParticipant';

/** Sends to everyone in the sender's room, unless `fields` say otherwise. */
export function sendChat(sender: HeadlessParticipant, text, fields = {}) {
  const payload = { id: randomUUID(), roomId: sender.self.roomId, recipientId: null, text, ...fields };
  return sender.sendCommand('chat.send', payload);
}

export function listChatTexts(participant: HeadlessParticipant) {
  return participant.state.chatMessages.map(({ text }) => text);
}

/** A message from participant `b` to everyone in the main room. A higher `index` is sent later. */
export function buildChatMessage(index, fields = {}): ChatMessage {
  return {
    id: `message-${index}`,
    roomId: null,
    senderId: 'b',
    senderName: 'Dr Zhao',
    recipientId: null,
    recipientName: null,
    text: `Message ${index}`,
    sentAt: new Date(Date.UTC(2027, 0, 8, 2, 0, index)).toISOString(),
    ...fields,
  };
}

/** The messages from `startIndex` up to, but not including, `endIndex`. */
export function buildChatMessages(startIndex, endIndex) {
  return Array.from({ length: endIndex - startIndex }, (_, offset) => buildChatMessage(startIndex + offset));
}
