import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/lib/theme';

export const tileStyles = StyleSheet.create({
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: spacing.small,
    backgroundColor: colors.callOverlay,
  },
});
