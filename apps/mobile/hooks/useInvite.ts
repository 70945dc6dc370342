import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useAdapters } from '@/context/ServicesContext';
import { shareInvitation } from '@/lib/invitations';

/** Returns a function that opens the system share sheet with the active meeting's invitation. */
export function useInvite(): () => void {
  const adapters = useAdapters();
  const activeMeeting = useActiveMeeting();
  return () => {
    const { meeting, invitationToken } = activeMeeting.getState();
    if (invitationToken) {
      shareInvitation(adapters, meeting, invitationToken);
    }
  };
}
