import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isFinalRecordingStatus, type Page, type Recording } from '@xinglin/protocol';
import type { AxiosInstance } from 'axios';
import { useServices } from '@/context/ServicesContext';
import { ACCOUNT_QUERY_KEY } from '@/lib/queryClient';

const LIST_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'recordings'];
const PROGRESS_REFETCH_INTERVAL_MS = 2000;
const IDLE_REFETCH_INTERVAL_MS = 30_000;

function getRefetchInterval(pages: Page<Recording>[] = []): number {
  const isIdle = pages.every(({ items }) => items.every(({ status }) => isFinalRecordingStatus(status)));
  return isIdle ? IDLE_REFETCH_INTERVAL_MS : PROGRESS_REFETCH_INTERVAL_MS;
}

export async function fetchRecording(api: AxiosInstance, recordingId: string): Promise<Recording> {
  return (await api.get<Recording>(`/recordings/${recordingId}`)).data;
}

/** Loads when `isVisible` becomes true, and keeps refreshing while it is. */
export function useRecordings(isVisible: boolean): UseInfiniteQueryResult<Recording[]> {
  const { api } = useServices().account;
  return useInfiniteQuery({
    queryKey: LIST_QUERY_KEY,
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<Page<Recording>>('/recordings', { params: { cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    enabled: isVisible,
    refetchInterval: ({ state }) => getRefetchInterval(state.data?.pages),
  });
}

/** Loads a fresh `fileUrl` once. Another load could change the URL, which would restart playback. */
export function useRecordingForPlayback(recordingId: string): UseQueryResult<Recording> {
  const { api } = useServices().account;
  return useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'recording', recordingId],
    queryFn: () => fetchRecording(api, recordingId),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}

function useListMutation(
  sendRequest: (api: AxiosInstance) => Promise<unknown>,
): UseMutationResult<unknown, Error, void> {
  const { account, queryClient } = useServices();
  return useMutation({
    mutationFn: () => sendRequest(account.api),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY }),
  });
}

export function useRetryRecording(recordingId: string): UseMutationResult<unknown, Error, void> {
  return useListMutation((api) => api.post(`/recordings/${recordingId}/retry`));
}

export function useDeleteRecording(recordingId: string): UseMutationResult<unknown, Error, void> {
  return useListMutation((api) => api.delete(`/recordings/${recordingId}`));
}
