import type { User } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Column } from '@/components/ui';
import { useClock } from '@/hooks/useClock';
import { t, type MessageKey } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { colors, radii, spacing } from '@/lib/theme';
import { MINUTE_MS } from '@/lib/time';

function getGreetingKey(hour: number): MessageKey {
  if (hour < 5 || hour >= 18) {
    return 'home.evening';
  }
  return hour < 12 ? 'home.morning' : 'home.afternoon';
}

export function HeroCard({ user }: { user: User | undefined }): ReactElement {
  const hour = new Date(useClock(MINUTE_MS)).getHours();
  const subtitle = user ? user.hospital : t('home.guestHint');
  return (
    <Card gap="gutter" style={styles.card}>
      <View style={styles.circle} />
      <Column gap="tiny">
        <AppText>{t(getGreetingKey(hour))}</AppText>
        <AppText variant="hero" numberOfLines={2}>
          {user?.displayName ?? t('home.guestTitle')}
        </AppText>
        {subtitle !== null && <AppText variant={user ? 'caption' : 'body'}>{subtitle}</AppText>}
      </Column>
      <Button icon="log-in" label={t('join.title')} onPress={() => navigationRef.navigate('Join')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderWidth: 2, borderRadius: radii.dialog, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -40,
    right: -30,
    width: 130,
    height: 130,
    borderRadius: radii.round,
    backgroundColor: colors.circle,
  },
});
