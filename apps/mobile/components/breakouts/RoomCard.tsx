import { selectSelf, type BreakoutRoom } from '@xinglin/protocol';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Button, Column, Icon, Row } from '@/components/ui';
import { useCommand } from '@/hooks/useCommand';
import { useMeetingState } from '@/hooks/useMeetingState';
import type { RoomCell, RoomGroup } from '@/lib/breakouts/roomGroups';
import { t } from '@/lib/i18n';
import { colors, radii, sizes, spacing } from '@/lib/theme';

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

function RoomHeading({ group, isOpen }: { group: RoomGroup; isOpen: boolean }): ReactElement {
  const { room, title, members } = group;
  const canVisit = isOpen && room !== null;
  return (
    <Row gap="medium" justify="space-between" style={canVisit && styles.controlRow}>
      <AppText variant="row">{title}</AppText>
      <Row gap="tiny" isFlexible={isOpen}>
        <Icon name="users" size={14} color="body" label={t('participants.title')} />
        <AppText variant="caption" isTabular>
          {members.length}
        </AppText>
      </Row>
      {canVisit && <VisitButton room={room} />}
    </Row>
  );
}

interface RoomCardProps {
  cell: RoomCell;
  isOpen: boolean;
  isDropTarget: boolean;
  children: ReactNode;
}

/** A large room has several cells, which together draw one card. */
export function RoomCard({ cell, isOpen, isDropTarget, children }: RoomCardProps): ReactElement {
  const { group, isFirst, isLast } = cell;
  return (
    <Column
      role="group"
      aria-label={group.title}
      gap="small"
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        group.room === null && styles.unassigned,
        isDropTarget && styles.dropTarget,
      ]}
    >
      {isFirst && <RoomHeading group={group} isOpen={isOpen} />}
      <Row gap="small" style={[styles.members, styles.controlRow]}>
        {children}
        {group.members.length === 0 && <AppText variant="caption">{t('breakouts.emptyRoom')}</AppText>}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    paddingHorizontal: spacing.card,
    paddingBottom: spacing.small,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  firstCell: {
    marginTop: spacing.medium,
    paddingTop: spacing.card,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    paddingBottom: spacing.card,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  unassigned: { borderColor: colors.switchOff },
  dropTarget: { borderColor: colors.primary, backgroundColor: colors.cardBorder },
  controlRow: { minHeight: sizes.touchTarget },
  members: { flexWrap: 'wrap', alignContent: 'center' },
});
