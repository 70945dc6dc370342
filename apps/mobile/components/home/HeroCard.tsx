import type { User } from '@xinglin/protocol';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import consultationImage from '@/assets/consultation.png';
import { AppText, Button, Card, Column } from '@/components/ui';
import { useClock } from '@/hooks/useClock';
import { useFormFactor } from '@/hooks/useFormFactor';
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
  const { isTablet, isLandscape, isShort, isWide } = useFormFactor();
  // A host's card stays low, to leave room for their meetings.
  const isSideBySide = isWide && (isLandscape || user !== undefined);
  const isSingleRow = user !== undefined && isShort && isWide;
  const hour = new Date(useClock(MINUTE_MS)).getHours();
  const subtitle = user ? user.hospital : t('home.guestHint');
  return (
    <Card gap="gutter" style={[styles.card, isSideBySide && styles.sideBySide]}>
      {user && (isShort || !isWide) ? (
        <View style={styles.circle} />
      ) : (
        <Column isFlexible={isSideBySide}>
          <Image
            source={consultationImage}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.illustration}
          />
        </Column>
      )}
      <Column gap="gutter" isFlexible={isSideBySide} style={isSingleRow && styles.singleRow}>
        <Column gap="tiny" isFlexible={isSingleRow}>
          <AppText>{t(getGreetingKey(hour))}</AppText>
          <AppText variant={isTablet ? 'pageTitle' : 'hero'} numberOfLines={2}>
            {user?.displayName ?? t('home.guestTitle')}
          </AppText>
          {subtitle !== null && <AppText variant={user ? 'caption' : 'body'}>{subtitle}</AppText>}
        </Column>
        <Button
          icon="log-in"
          label={t('join.title')}
          style={[isWide && styles.wideButton, isSingleRow && styles.rowButton]}
          onPress={() => navigationRef.navigate('Join')}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderWidth: 2, borderRadius: radii.dialog, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row-reverse', alignItems: 'center' },
  wideButton: { maxWidth: 320 },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  rowButton: { flex: 1 },
  illustration: { width: '100%', aspectRatio: 2 },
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
