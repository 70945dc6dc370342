import { buildMeetingState, buildParticipant } from '../../../../test/support/builders';
import { buildChatMessage, buildChatMessages } from '../../../../test/support/chat';
import { countUnreadMessages, EMPTY_CHAT_HISTORY, mergeLatestMessages, prependPage } from './history';

function buildHistory(chatMessages, history = EMPTY_CHAT_HISTORY) {
  return mergeLatestMessages(history, buildMeetingState({ chatMessages }));
}

describe('mergeLatestMessages', () => {
  it('keeps the messages that have dropped out of the latest page', () => {
    const history = buildHistory(buildChatMessages(10, 60), buildHistory(buildChatMessages(0, 20)));

    expect(history).toEqual({ roomId: null, messages: buildChatMessages(0, 60), nextCursor: null });
  });

  it('starts again, with a cursor, when more than a page was missed', () => {
    const history = buildHistory(buildChatMessages(30, 80), buildHistory(buildChatMessages(0, 20)));

    expect(history).toEqual({ roomId: null, messages: buildChatMessages(30, 80), nextCursor: 'message-30' });
  });

  it('drops the messages of the room that the viewer has left', () => {
    const state = buildMeetingState({ participants: [buildParticipant({ id: 'a', roomId: 'room-1' })] });

    const history = mergeLatestMessages(buildHistory(buildChatMessages(0, 20)), state);

    expect(history).toEqual({ roomId: 'room-1', messages: [], nextCursor: null });
  });
});

describe('prependPage', () => {
  const history = buildHistory(buildChatMessages(30, 80));

  it('ignores a page that was requested for an earlier history', () => {
    expect(prependPage(history, 'message-5', { items: buildChatMessages(0, 5), nextCursor: null })).toBe(
      history,
    );
  });

  it('ignores a page of another room', () => {
    const items = [buildChatMessage(1, { roomId: 'room-1' })];

    expect(prependPage(history, 'message-30', { items, nextCursor: null })).toBe(history);
  });
});

describe('countUnreadMessages', () => {
  it('counts the messages of others after the last one read', () => {
    const messages = [buildChatMessage(1), buildChatMessage(2), buildChatMessage(3, { senderId: 'a' })];

    expect(countUnreadMessages(buildHistory(messages), 'a', messages[0].sentAt)).toBe(1);
  });
});
