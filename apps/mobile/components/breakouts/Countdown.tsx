import { BREAKOUT_COUNTDOWN_MS } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui';
import { useServerClock } from '@/hooks/useClock';
import { spacing } from '@/lib/theme';
import { formatDuration } from '@/lib/time';

/** Kept out of a banner's message, which a screen reader would announce on every change. */
export function Countdown({ closesAt }: { closesAt: string }): ReactElement {
  const remainingMs = Math.min(Date.parse(closesAt) - useServerClock(250), BREAKOUT_COUNTDOWN_MS);
  return (
    <AppText role="timer" variant="label" color="warningText" isTabular style={styles.countdown}>
      {formatDuration(Math.ceil(remainingMs / 1000) * 1000)}
    </AppText>
  );
}

const styles = StyleSheet.create({ countdown: { flexShrink: 0, paddingHorizontal: spacing.small } });
