import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, type TextProps } from 'react-native';
import { language } from '@/lib/i18n';
import { colors, typography, type ColorName, type TextVariant } from '@/lib/theme';

const HEADING_VARIANTS: TextVariant[] = ['pageTitle', 'hero', 'sheetTitle', 'cardTitle'];
const LATIN_LETTER_SPACING: Partial<Record<TextVariant, number>> = {
  pageTitle: -0.6,
  hero: -0.5,
  sheetTitle: -0.4,
  overline: 0.6,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for timers and meeting numbers. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  isTabular,
  style,
  ...props
}: AppTextProps): ReactElement {
  const isHeading = HEADING_VARIANTS.includes(variant);
  const defaultColor = typography[variant].fontWeight === '400' ? 'body' : 'heading';
  const liveText = props['aria-live'] === 'polite' ? props.children : undefined;
  // React Native's `Text` ignores `aria-live`, and iOS has no live regions.
  useEffect(() => {
    if (typeof liveText === 'string') {
      AccessibilityInfo.announceForAccessibility(liveText);
    }
  }, [liveText]);

  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? 1.4 : 2}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color ?? defaultColor] },
        language === 'en' && { letterSpacing: LATIN_LETTER_SPACING[variant] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
