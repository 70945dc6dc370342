import { selectSelf, type BreakoutRoom } from '@xinglin/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Button, Card, Icon, Row } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import type { RoomGroup } from '@/lib/breakouts/roomGroups';
import { t } from '@/lib/i18n';
import { colors, sizes } from '@/lib/theme';

function VisitButton({ room }: { room: BreakoutRoom }): ReactElement {
  const isInRoom = useMeetingState((state) => selectSelf(state).roomId === room.id);
  const joinRoom = useCommand('breakout.join');
  return isInRoom ? (
    <Badge tone="solid" icon="map-pin" label={t('breakouts.currentRoom')} />
  ) : (
    <Button
      size="small"
      variant="outline"
      icon="log-in"
      label={t('breakouts.visit')}
      accessibilityLabel={t('breakouts.joinRoom', { name: room.name })}
      isLoading={joinRoom.isPending}
      onPress={() => joinRoom.mutate({ roomId: room.id })}
    />
  );
}

interface RoomCardProps {
  group: RoomGroup;
  isOpen: boolean;
  isDropTarget: boolean;
  children: ReactNode;
}

export function RoomCard({ group, isOpen, isDropTarget, children }: RoomCardProps): ReactElement {
  const { room, title, members } = group;
  const canVisit = isOpen && room !== null;
  return (
    <Card
      role="group"
      aria-label={title}
      gap="small"
      style={[room === null && styles.unassigned, isDropTarget && styles.dropTarget]}
    >
      <Row gap="medium" justify="space-between" style={canVisit && styles.controlRow}>
        <AppText variant="row">{title}</AppText>
        <Row gap="tiny" isFlexible={canVisit}>
          <Icon name="users" size={14} color="body" label={t('participants.title')} />
          <AppText variant="caption" isTabular>
            {members.length}
          </AppText>
        </Row>
        {canVisit && <VisitButton room={room} />}
      </Row>
      <Row gap="small" style={[styles.members, styles.controlRow]}>
        {children}
        {members.length === 0 && <AppText variant="caption">{t('breakouts.emptyRoom')}</AppText>}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unassigned: { borderStyle: 'dashed', borderColor: colors.inputBorder },
  dropTarget: { borderColor: colors.primary, backgroundColor: colors.cardBorder },
  controlRow: { minHeight: sizes.touchTarget },
  members: { flexWrap: 'wrap', alignContent: 'center' },
});
