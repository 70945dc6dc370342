import { selectSelf, type Breakout } from '@xinglin/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner, Button } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useIsModerator, useMeetingState } from '@/hooks/useMeetingState';
import { useAppSelector } from '@/hooks/useStore';
import { formatRoomName, selectRoom } from '@/lib/breakouts/roomName';
import { t } from '@/lib/i18n';
import { spacing } from '@/lib/theme';
import { panelOpened } from '@/store/callSlice';
import { Countdown } from './Countdown';

function JoinButton({ label, roomId }: { label: string; roomId: string | null }): ReactElement {
  const joinRoom = useCommand('breakout.join');
  return (
    <Button
      size="small"
      variant={roomId ? 'primary' : 'outline'}
      label={label}
      isLoading={joinRoom.isPending}
      style={styles.button}
      onPress={() => joinRoom.mutate({ roomId })}
    />
  );
}

function UnassignedBanner(): ReactElement {
  const dispatch = useDispatch();
  const isModerator = useIsModerator();
  const isPanelOpen = useAppSelector((state) => state.call.openPanel === 'breakouts');
  const action = { label: t('breakouts.manage'), onPress: () => dispatch(panelOpened('breakouts')) };
  return (
    <Banner
      tone="success"
      icon="columns"
      message={t(isModerator ? 'breakouts.roomsOpen' : 'breakouts.awaitingAssignment')}
      action={isModerator && !isPanelOpen ? action : undefined}
    />
  );
}

function RoomBanner({ closesAt }: Pick<Breakout, 'closesAt'>): ReactElement {
  const currentRoom = useMeetingState((state) => selectRoom(state, selectSelf(state).roomId));
  const assignedRoom = useMeetingState((state) => selectRoom(state, selectSelf(state).breakoutRoomId));
  const joinRoom = useCommand('breakout.join');
  if (closesAt) {
    const returnAction = {
      label: t('breakouts.returnToMain'),
      onPress: () => joinRoom.mutate({ roomId: null }),
    };
    return (
      <Banner
        tone="warning"
        icon="clock"
        message={t('breakouts.closing')}
        action={currentRoom ? returnAction : undefined}
      >
        <Countdown closesAt={closesAt} />
      </Banner>
    );
  }
  if (currentRoom) {
    return (
      <Banner
        tone="success"
        icon="columns"
        message={t('breakouts.inRoom', { room: formatRoomName(currentRoom) })}
      >
        <JoinButton label={t('breakouts.returnToMain')} roomId={null} />
      </Banner>
    );
  }
  if (assignedRoom) {
    return (
      <Banner tone="success" icon="columns" message={t('breakouts.roomsOpen')}>
        <JoinButton label={t('breakouts.joinRoom', { name: assignedRoom.name })} roomId={assignedRoom.id} />
      </Banner>
    );
  }
  return <UnassignedBanner />;
}

function BroadcastBanner(): ReactElement | null {
  const broadcast = useMeetingState((state) => state.breakoutBroadcast);
  const [dismissedSentAt, setDismissedSentAt] = useState<string>();
  if (!broadcast || broadcast.sentAt === dismissedSentAt) {
    return null;
  }
  return (
    <Banner
      tone="notice"
      icon="radio"
      message={t('breakouts.broadcastFrom', { name: broadcast.senderName, text: broadcast.text })}
      onDismiss={() => setDismissedSentAt(broadcast.sentAt)}
    />
  );
}

export function BreakoutBanner(): ReactElement | null {
  const breakout = useMeetingState((state) => state.breakout);
  if (!breakout || breakout.status === 'draft') {
    return null;
  }
  return (
    <>
      <RoomBanner closesAt={breakout.closesAt} />
      <BroadcastBanner />
    </>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '62%', marginVertical: spacing.tiny } });
