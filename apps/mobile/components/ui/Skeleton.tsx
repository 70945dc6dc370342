import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePulseStyle } from '@/hooks/usePulseStyle';
import { t } from '@/lib/i18n';
import { colors, radii, spacing } from '@/lib/theme';
import { Card } from './Card';

const LINE_WIDTHS = ['40%', '75%', '55%'] as const;

/** Stands in for the cards of a list that is loading. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const pulseStyle = usePulseStyle();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_card, index) => (
        <Card key={index} gap="card">
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  line: { height: 16, borderRadius: radii.round, backgroundColor: colors.tint },
});
