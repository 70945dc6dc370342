import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row, Touchable } from '@/components/ui';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { t } from '@/lib/i18n';
import { colors, radii, spacing } from '@/lib/theme';

const MAX_DOT_COUNT = 8;

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
  /** For edit-layout mode, where a swipe drags a tile. */
  hasArrows: boolean;
  onPageChange: (pageIndex: number) => void;
}

/** Tapping it is the alternative to swiping. */
export function PageIndicator({
  pageIndex,
  pageCount,
  hasArrows,
  onPageChange,
}: PageIndicatorProps): ReactElement {
  if (pageCount < 2) {
    return <View style={styles.spacer} />;
  }
  const position = t('gallery.page', { page: pageIndex + 1, pageCount });
  if (hasArrows) {
    return (
      <Row gap="medium" justify="center">
        <IconButton
          icon="chevron-left"
          variant="callText"
          label={t('gallery.previousPage')}
          isDisabled={pageIndex === 0}
          onPress={() => onPageChange(pageIndex - 1)}
        />
        <AppText variant="captionStrong" color="callText" isTabular>
          {position}
        </AppText>
        <IconButton
          icon="chevron-right"
          variant="callText"
          label={t('gallery.nextPage')}
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => onPageChange(pageIndex + 1)}
        />
      </Row>
    );
  }
  return (
    <Touchable
      label={`${t('gallery.nextPage')}, ${position}`}
      style={styles.indicator}
      onPress={() => onPageChange((pageIndex + 1) % pageCount)}
    >
      {pageCount > MAX_DOT_COUNT ? (
        <AppText variant="toolbar" color="callSecondary" isTabular style={styles.position}>
          {position}
        </AppText>
      ) : (
        Array.from({ length: pageCount }, (_dot, index) => (
          <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spacer: { height: TILE_GAP },
  indicator: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    marginTop: -20,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.small,
  },
  position: { marginBottom: -spacing.tiny },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.placeholder },
  currentDot: { width: 16, backgroundColor: colors.callText },
});
