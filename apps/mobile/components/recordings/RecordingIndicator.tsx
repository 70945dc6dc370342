import { selectSelf } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '@/components/ui';
import { useMeetingState } from '@/hooks/useMeetingState';
import { t } from '@/lib/i18n';
import { colors, radii } from '@/lib/theme';

/** Shown in the main room only, since a breakout room is not recorded. */
export function RecordingIndicator(): ReactElement | null {
  const isRecorded = useMeetingState(
    (state) => state.recording !== null && selectSelf(state).roomId === null,
  );
  if (!isRecorded) {
    return null;
  }
  return (
    <Row gap="tiny" accessible role="img" aria-label={t('recordings.recording')}>
      <View style={styles.dot} />
      <AppText variant="badge" color="callMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {t('recordings.indicator')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radii.round, backgroundColor: colors.callMuted },
});
