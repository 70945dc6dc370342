import {
  CHAT_PAGE_SIZE,
  selectSelf,
  type ChatMessage,
  type MeetingState,
  type Page,
} from '@xinglin/protocol';

/** Consecutive messages of one room, oldest first, that end with its latest message. */
export interface ChatHistory {
  roomId: string | null;
  messages: ChatMessage[];
  /** Requests the page before `messages`. `null` when there is none. */
  nextCursor: string | null;
}

export const EMPTY_CHAT_HISTORY: ChatHistory = { roomId: null, messages: [], nextCursor: null };

export function getHistoryQueryKey(meeting: { queryKey: string[] }): string[] {
  return [...meeting.queryKey, 'chatHistory'];
}

/** Keeps the older messages only if the state's messages overlap them, so that the history never has a gap. */
export function mergeLatestMessages(history: ChatHistory, state: MeetingState): ChatHistory {
  const { chatMessages } = state;
  const oldestId = chatMessages[0]?.id ?? null;
  const overlapIndex = history.messages.findLastIndex(({ id }) => id === oldestId);
  if (overlapIndex >= 0) {
    return { ...history, messages: [...history.messages.slice(0, overlapIndex), ...chatMessages] };
  }
  return {
    roomId: selectSelf(state).roomId,
    messages: chatMessages,
    nextCursor: chatMessages.length === CHAT_PAGE_SIZE ? oldestId : null,
  };
}

/** Ignores a page that no longer fits, because the viewer changed room or reconnected while it loaded. */
export function prependPage(history: ChatHistory, cursor: string, page: Page<ChatMessage>): ChatHistory {
  if (cursor !== history.nextCursor || page.items.some(({ roomId }) => roomId !== history.roomId)) {
    return history;
  }
  return { ...history, messages: [...page.items, ...history.messages], nextCursor: page.nextCursor };
}

export function countUnreadMessages({ messages }: ChatHistory, selfId: string, lastReadAt = ''): number {
  return messages.filter(({ senderId, sentAt }) => sentAt > lastReadAt && senderId !== selfId).length;
}
