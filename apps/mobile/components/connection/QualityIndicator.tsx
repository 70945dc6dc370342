import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row } from '@/components/ui';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { SIGNAL_LEVELS, SignalBars } from './SignalBars';

export function QualityIndicator(): ReactElement {
  const level = useAppSelector(({ connection }) =>
    connection.status === 'connected' ? connection.mediaHealth.quality : 'offline',
  );
  const { color } = SIGNAL_LEVELS[level];
  return (
    <Row gap="tiny" style={styles.indicator}>
      <SignalBars level={level} />
      {level !== 'good' && (
        <AppText aria-hidden variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t(`connection.${level}`)}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ indicator: { flexShrink: 1 } });
