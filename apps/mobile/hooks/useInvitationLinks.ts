import { parseInvitation } from '@xinglin/protocol';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { showToast } from '@/lib/toasts';

/** Opens Join, filled in, for the invitation link that launched the app or reaches it later. */
export function useInvitationLinks(): void {
  const { activeMeeting } = useServices();
  useEffect(() => {
    function openLink(url: string | null): void {
      const invitation = parseInvitation(url ?? '');
      const currentNumber = activeMeeting.getValue()?.grant.meeting.number;
      if (!invitation || invitation.number === currentNumber) {
        return;
      }
      if (currentNumber) {
        showToast(t('join.leaveFirst'));
      } else {
        navigationRef.navigate('Join', { invitation });
      }
    }
    void Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [activeMeeting]);
}
