import { createContext, use } from 'react';
import type { ActiveMeeting } from '@/lib/meeting/ActiveMeeting';

export const ActiveMeetingContext = createContext<ActiveMeeting | null>(null);

export function useActiveMeeting(): ActiveMeeting {
  const meeting = use(ActiveMeetingContext);
  if (!meeting) {
    throw new Error('useActiveMeeting requires an ActiveMeetingContext provider');
  }
  return meeting;
}
