import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Banner } from '@/components/ui';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useAppSelector } from '@/hooks/useStore';
import { t, type MessageKey } from '@/lib/i18n';
import type { MediaHealth } from '@/lib/media/transport/MediaTransport';
import { audioOnlyChanged } from '@/store/connectionSlice';

function getPauseNoticeKey({ isScreenPaused, isOwnCameraPaused }: MediaHealth): MessageKey {
  if (isScreenPaused) {
    return 'connection.screenPausedNotice';
  }
  return isOwnCameraPaused ? 'connection.ownCameraPausedNotice' : 'connection.videoPausedNotice';
}

/** Shows only the most serious state of the connection. */
export function ConnectionBanner(): ReactElement | null {
  const dispatch = useDispatch();
  const { socket } = useActiveMeeting();
  const status = useAppSelector(({ connection }) => connection.status);
  const mediaHealth = useAppSelector(({ connection }) => connection.mediaHealth);
  const isAudioOnly = useAppSelector(({ connection }) => connection.isAudioOnly);

  if (status === 'disconnected') {
    const action = { label: t('connection.rejoin'), onPress: () => socket.connect() };
    return <Banner tone="error" icon="wifi-off" message={t('connection.disconnected')} action={action} />;
  }
  if (status === 'reconnecting') {
    return <Banner tone="warning" icon="refresh-cw" message={t('connection.reconnecting')} />;
  }
  if (mediaHealth.quality === 'unavailable') {
    return <Banner tone="error" icon="alert-circle" message={t('connection.unavailableNotice')} />;
  }
  if (mediaHealth.quality === 'poor') {
    return <Banner tone="warning" icon="video-off" message={t(getPauseNoticeKey(mediaHealth))} />;
  }
  if (isAudioOnly) {
    const action = { label: t('connection.showVideo'), onPress: () => dispatch(audioOnlyChanged(false)) };
    return <Banner tone="notice" icon="headphones" message={t('connection.audioOnly')} action={action} />;
  }
  return null;
}
