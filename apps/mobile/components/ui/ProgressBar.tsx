import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { colors } from '@/lib/theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  return (
    <Progress
      value={Math.round(fraction * 100)}
      size="sm"
      aria-label={label}
      backgroundColor={colors.cardBorder}
    >
      <ProgressFilledTrack />
    </Progress>
  );
}
