import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { ChatMessage, Page } from '@xinglin/protocol';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { EMPTY_CHAT_HISTORY, getHistoryQueryKey, prependPage, type ChatHistory } from '@/lib/chat/history';

export function useChatHistory(): ChatHistory {
  const queryKey = getHistoryQueryKey(useActiveMeeting());
  return useQuery<ChatHistory>({ queryKey, queryFn: skipToken }).data ?? EMPTY_CHAT_HISTORY;
}

/** Adds the page at a cursor to the history. */
export function useLoadOlderMessages(): UseMutationResult<void, Error, string> {
  const meeting = useActiveMeeting();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (cursor: string) => {
      const { data: page } = await meeting.api.get<Page<ChatMessage>>('/chat/messages', {
        params: { cursor },
      });
      queryClient.setQueryData<ChatHistory>(
        getHistoryQueryKey(meeting),
        (history) => history && prependPage(history, cursor, page),
      );
    },
  });
}
