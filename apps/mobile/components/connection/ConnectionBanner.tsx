import type { ReactElement } from 'react';
import { Banner } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';

export function ConnectionBanner(): ReactElement | null {
  const { socket } = useActiveMeeting();
  const status = useAppSelector((state) => state.connection.status);
  switch (status) {
    case 'reconnecting':
      return <Banner tone="warning" icon="refresh-cw" message={t('connection.reconnecting')} />;
    case 'disconnected':
      return (
        <Banner
          tone="error"
          icon="wifi-off"
          message={t('connection.disconnected')}
          action={{ label: t('connection.rejoin'), onPress: () => socket.connect() }}
        />
      );
    default:
      return null;
  }
}
