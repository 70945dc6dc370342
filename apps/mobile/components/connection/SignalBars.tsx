import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n';
import { colors, type ColorName } from '@/lib/theme';

const BAR_HEIGHTS = [5, 8, 12];

export const SIGNAL_LEVELS = {
  good: { barCount: 3, color: 'callSpeaking' },
  weak: { barCount: 2, color: 'callWarning' },
  poor: { barCount: 1, color: 'callMuted' },
  unavailable: { barCount: 0, color: 'callMuted' },
  offline: { barCount: 0, color: 'callMuted' },
} as const satisfies Record<string, { barCount: number; color: ColorName }>;

export function SignalBars({ level }: { level: keyof typeof SIGNAL_LEVELS }): ReactElement {
  const { barCount, color } = SIGNAL_LEVELS[level];
  return (
    <View accessible role="img" aria-label={t(`connection.${level}`)} style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height },
            index < barCount ? { backgroundColor: colors[color] } : styles.empty,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1.5 },
  empty: { backgroundColor: colors.callSecondary, opacity: 0.4 },
});
