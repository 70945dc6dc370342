import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import markImage from '@/assets/mark.png';
import { ReturnToMeetingCard } from '@/components/connection/ReturnToMeetingCard';
import { CloseReasonBanner } from '@/components/home/CloseReasonBanner';
import { GuestCards } from '@/components/home/GuestCards';
import { HeroCard } from '@/components/home/HeroCard';
import { QuickActions } from '@/components/home/QuickActions';
import { UpNext } from '@/components/home/UpNext';
import { AppText, IconButton, Page, Row } from '@/components/ui';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useUser } from '@/hooks/useUser';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { ACCOUNT_QUERY_KEY } from '@/lib/queryClient';
import { sizes, spacing } from '@/lib/theme';

function HomeHeader(): ReactElement {
  return (
    <Row gap="medium">
      <Image source={markImage} accessibilityLabel="" style={styles.mark} />
      <AppText variant="sheetTitle" style={styles.name}>
        {t('common.appName')}
      </AppText>
      <IconButton
        icon="settings"
        variant="outline"
        label={t('account.settings')}
        onPress={() => navigationRef.navigate('Settings')}
      />
    </Row>
  );
}

export function HomeScreen(): ReactElement {
  const user = useUser();
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const refreshProps = usePullToRefresh(() =>
    queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] }),
  );
  // A host's tab bar covers the bottom inset.
  const paddingBottom = spacing.gutter + (user ? 0 : insets.bottom);
  return (
    <Page>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom }]}
        refreshControl={user && <RefreshControl {...refreshProps} />}
      >
        <HomeHeader />
        <CloseReasonBanner />
        <ReturnToMeetingCard />
        <HeroCard user={user} />
        {user ? <QuickActions user={user} /> : <GuestCards />}
        {user && <UpNext />}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.listWidth,
    gap: spacing.gutter,
    padding: spacing.gutter,
  },
  mark: { width: 44, height: 44 },
  name: { flex: 1 },
});
