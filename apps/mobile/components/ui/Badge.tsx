import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneStyle, radii, spacing, tones, type ToneName } from '@/lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Badge({ label, tone = 'success', icon }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, getToneStyle(tone)]}>
      {icon && <Icon name={icon} size={12} color={tones[tone].text} />}
      <AppText variant="badge" color={tones[tone].text} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radii.round,
  },
});
