import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText, Icon, Touchable } from '@/components/ui';
import type { DragAndDrop } from '@/hooks/useDragAndDrop';
import type { RoomGroup, RoomMember } from '@/lib/breakouts/roomGroups';
import { t } from '@/lib/i18n';
import { colors, radii, sizes, spacing } from '@/lib/theme';

const LONG_PRESS_MS = 200;
// Shorter than the distance at which the list starts to scroll.
const HANDLE_DRAG_DISTANCE = 4;

interface MemberChipProps {
  member: RoomMember;
  drag: DragAndDrop<RoomGroup>;
  canMove: boolean;
  onPress: () => void;
}

function MemberText({ member }: { member: RoomMember }): ReactElement {
  return (
    <>
      <AppText variant="label" color="primaryText" numberOfLines={1}>
        {member.name}
      </AppText>
      {member.isAbsent && (
        <AppText variant="caption" style={styles.status}>
          {t('breakouts.absent')}
        </AppText>
      )}
    </>
  );
}

/** The handle drags at once and the name after a long press, so that a swipe over names scrolls the list. */
export function MemberChip({ member, drag, canMove, onPress }: MemberChipProps): ReactElement {
  const { createGesture, cancelDrag, hasDragged } = drag;
  const isDragged = drag.draggedItem?.id === member.id;
  const gesture = Gesture.Race(
    createGesture(() => member.id)
      .hitSlop({ left: 0, width: sizes.touchTarget })
      .minDistance(HANDLE_DRAG_DISTANCE),
    createGesture(() => member.id).activateAfterLongPress(LONG_PRESS_MS),
  );
  // The gesture reports no end if the chip unmounts, as when the member leaves during the drag.
  useEffect(() => (isDragged ? cancelDrag : undefined), [isDragged, cancelDrag]);

  function handlePress(): void {
    if (!hasDragged()) {
      onPress();
    }
  }

  const chipStyle = [styles.chip, member.isAbsent && styles.absentChip];
  if (!canMove) {
    return (
      <View style={[styles.frame, chipStyle]}>
        <MemberText member={member} />
      </View>
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.frame, isDragged && styles.dragged]}>
        <Touchable
          label={member.isAbsent ? `${member.name}, ${t('breakouts.absent')}` : member.name}
          accessibilityHint={t('breakouts.moveTitle', { name: member.name })}
          style={chipStyle}
          onPress={handlePress}
        >
          <Icon name="menu" size={16} color="primaryText" />
          <MemberText member={member} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  dragged: { opacity: 0.35 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.medium,
    borderWidth: 1,
    borderRadius: radii.round,
    borderColor: colors.tint,
    backgroundColor: colors.tint,
  },
  absentChip: { borderColor: colors.cardBorder, backgroundColor: colors.card },
  status: { flexShrink: 0 },
});
