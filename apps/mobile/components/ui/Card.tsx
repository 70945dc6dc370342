import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '@/lib/theme';
import { Column, type StackProps } from './Stack';

interface CardProps extends StackProps {
  /** For a card of `ListRow`s, which bring their own vertical padding. */
  hasRows?: boolean;
}

export function Card({ hasRows, style, ...props }: CardProps): ReactElement {
  return <Column style={[styles.card, hasRows && styles.rows, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  rows: { paddingVertical: spacing.tiny },
  divider: { height: 1, backgroundColor: colors.tint },
});
