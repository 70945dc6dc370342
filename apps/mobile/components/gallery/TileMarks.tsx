import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row } from '@/components/ui';
import { useMeetingState } from '@/hooks/useMeetingState';
import { useLocalLayout } from '@/hooks/useTileLayout';
import { selectPinnedIds } from '@/lib/gallery/tileOrder';
import { t } from '@/lib/i18n';
import { colors, spacing } from '@/lib/theme';

export function TileMarks({ participantId }: { participantId: string }): ReactElement | null {
  const layout = useLocalLayout();
  const { isSpotlighted, isPinned } = useMeetingState((state) => ({
    isSpotlighted: state.spotlightIds.includes(participantId),
    isPinned: selectPinnedIds(state, layout).includes(participantId),
  }));
  if (!isSpotlighted && !isPinned) {
    return null;
  }
  return (
    <Row gap="tiny" style={styles.marks}>
      {isSpotlighted && <Icon name="star" size={15} color="warningBorder" label={t('gallery.spotlighted')} />}
      {isPinned && <Icon name="bookmark" size={15} color="callText" label={t('gallery.pinned')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  marks: {
    position: 'absolute',
    top: spacing.small,
    right: spacing.small,
    padding: 6,
    borderRadius: spacing.small,
    backgroundColor: colors.callOverlay,
    pointerEvents: 'none',
  },
});
