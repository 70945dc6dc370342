import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getPageListUrlPath, type SharedPage } from '@xinglin/protocol';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';

/** Fetched once for each mount, so that an open reader is not reloaded. */
export function useSharedPages(itemId: string): UseQueryResult<SharedPage[]> {
  const { api, queryKey } = useActiveMeeting();
  return useQuery({
    queryKey: [...queryKey, 'sharedPages', itemId],
    queryFn: async () => (await api.get<{ pages: SharedPage[] }>(getPageListUrlPath(itemId))).data.pages,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
