import { skipToken, useQuery } from '@tanstack/react-query';
import {
  isModerator,
  selectParticipant,
  selectSelf,
  type MeetingState,
  type Participant,
} from '@xinglin/protocol';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';

/** Re-renders only when the selected value changes by deep equality. */
export function useMeetingState<Selected>(select: (state: MeetingState) => Selected): Selected {
  const meeting = useActiveMeeting();
  const { data } = useQuery({ queryKey: meeting.queryKey, queryFn: skipToken, select });
  return data ?? select(meeting.getState());
}

export function useParticipant(participantId: string): Participant | undefined {
  return useMeetingState((state) => selectParticipant(state, participantId));
}

export function useIsModerator(): boolean {
  return useMeetingState((state) => isModerator(selectSelf(state)));
}
