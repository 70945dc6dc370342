import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {
  HostedMeeting,
  MeetingInput,
  MeetingPeriod,
  NewMeetingInput,
  Page,
  ResolveRequest,
} from '@xinglin/protocol';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { openMeeting } from '@/lib/meeting/openMeeting';
import { requestGrant, type GrantResult } from '@/lib/meeting/requestGrant';
import { ACCOUNT_QUERY_KEY } from '@/lib/queryClient';
import type { AppServices } from '@/lib/services';

const MEETINGS_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'meetings'];
const START_MUTATION_KEY = ['startMeeting'];
const REFETCH_INTERVAL_MS = 30_000;

function invalidateLists({ queryClient }: AppServices): void {
  void queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
}

async function startMeeting(services: AppServices, meetingId: string): Promise<void> {
  const result = await requestGrant(services, `/meetings/${meetingId}/start`);
  openMeeting(services, result, result.grant.meeting.hostName);
}

/** `isVisible` keeps the list refreshing while its screen is in front. */
export function useMeetings(
  period: MeetingPeriod,
  isVisible: boolean,
): UseInfiniteQueryResult<HostedMeeting[]> {
  const { api } = useServices().account;
  return useInfiniteQuery({
    queryKey: [...MEETINGS_QUERY_KEY, period],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<Page<HostedMeeting>>('/meetings', { params: { period, cursor } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    refetchInterval: isVisible && REFETCH_INTERVAL_MS,
  });
}

/** Creates a meeting, or updates the one with `meetingId`. */
export function useSaveMeeting(
  meetingId: string | undefined,
): UseMutationResult<HostedMeeting, Error, MeetingInput> {
  const services = useServices();
  const { api } = services.account;
  const [newMeetingId] = useState(randomUUID);
  return useMutation({
    mutationFn: async (input) => {
      const response = meetingId
        ? await api.put<HostedMeeting>(`/meetings/${meetingId}`, input)
        : await api.post<HostedMeeting>('/meetings', { ...input, id: newMeetingId });
      return response.data;
    },
    onSettled: () => invalidateLists(services),
  });
}

export function useDeleteMeeting(): UseMutationResult<unknown, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: (meetingId) => services.account.api.delete(`/meetings/${meetingId}`),
    onSettled: () => invalidateLists(services),
  });
}

export function useStartMeeting(): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useExclusiveMutation({
    mutationKey: START_MUTATION_KEY,
    mutationFn: (meetingId) => startMeeting(services, meetingId),
    onSettled: () => invalidateLists(services),
  });
}

/** Creates a meeting and starts it. A retry with the same `id` creates no second meeting. */
export function useMeetNow(): UseMutationResult<void, Error, { id: string; title: string }> {
  const services = useServices();
  return useExclusiveMutation({
    mutationKey: START_MUTATION_KEY,
    mutationFn: async ({ id, title }) => {
      const input: NewMeetingInput = { id, title, startAt: new Date().toISOString() };
      const { data: meeting } = await services.account.api.post<HostedMeeting>('/meetings', input);
      await startMeeting(services, meeting.id);
    },
    onSettled: () => invalidateLists(services),
  });
}

export function useResolveMeeting(): UseMutationResult<GrantResult, Error, ResolveRequest> {
  const services = useServices();
  return useMutation({ mutationFn: (request) => requestGrant(services, '/meetings/resolve', request) });
}
