import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText, Icon, Row } from '@/components/ui';
import type { Pointer } from '@/hooks/useDragAndDrop';
import { useParticipant } from '@/hooks/useMeetingState';
import { colors, radii, shadows, spacing } from '@/lib/theme';

const MAX_WIDTH = 200;
// Keeps the preview above the finger that drags it.
const OFFSET_Y = 64;

interface DragPreviewProps {
  participantId: string;
  /** The frame of the parent view, in window coordinates. */
  area: DOMRect;
  pointer: SharedValue<Pointer>;
}

/** The participant who is being dragged. It has no video, because Android cannot stack video surfaces. */
export function DragPreview({ participantId, area, pointer }: DragPreviewProps): ReactElement | null {
  const participant = useParticipant(participantId);
  const { left, top, width } = area;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.max(0, Math.min(pointer.get().x - left - MAX_WIDTH / 2, width - MAX_WIDTH)) },
      { translateY: Math.max(0, pointer.get().y - top - OFFSET_Y) },
    ],
  }));
  if (!participant) {
    return null;
  }
  return (
    <Animated.View aria-hidden style={[styles.anchor, positionStyle]}>
      <Row gap="small" style={styles.preview}>
        <Icon name="move" color="onPrimary" />
        <AppText variant="label" color="onPrimary" numberOfLines={1}>
          {participant.displayName}
        </AppText>
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: MAX_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  preview: {
    maxWidth: MAX_WIDTH,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.card,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
});
