import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { AppText, Column, IconDisc, Row, type IconName } from '@/components/ui';
import { TILE_GAP } from '@/lib/gallery/tileGeometry';
import { sizes, spacing } from '@/lib/theme';

interface TitleBarProps {
  icon: IconName;
  title: string;
  subtitle: string;
  style?: ViewStyle;
  children: ReactNode;
}

export function TitleBar({ icon, title, subtitle, style, children }: TitleBarProps): ReactElement {
  return (
    <Row gap="small" style={[barStyles.bar, style]}>
      <IconDisc name={icon} size={36} color="onPrimary" fill="primary" />
      <Column isFlexible style={barStyles.text}>
        <AppText
          variant="label"
          color="callText"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.4}
          aria-live="polite"
        >
          {title}
        </AppText>
        <AppText variant="caption" color="callSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

export const barStyles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget, marginHorizontal: TILE_GAP, marginBottom: TILE_GAP },
  text: { paddingRight: spacing.small },
});
