import type { ActiveMeeting } from '../meeting/ActiveMeeting';
import type { AppServices } from '../services';
import type { Unsubscribe } from '../ValueStore';
import { EMPTY_CHAT_HISTORY, getHistoryQueryKey, mergeLatestMessages, type ChatHistory } from './history';
import { startQueueSender } from './queue';

/** Accumulates the history, of which the meeting's state holds only the latest page, and sends the queue. */
export function startChatController(
  meeting: ActiveMeeting,
  { queryClient, store }: AppServices,
): Unsubscribe[] {
  function updateHistory(): void {
    queryClient.setQueryData<ChatHistory>(getHistoryQueryKey(meeting), (history = EMPTY_CHAT_HISTORY) =>
      mergeLatestMessages(history, meeting.getState()),
    );
  }

  return [
    meeting.onEvent('meeting.snapshot', updateHistory),
    meeting.onEvent('chat.message', updateHistory),
    ...startQueueSender(meeting, store),
  ];
}
