import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import markImage from '@/assets/mark.png';
import { ReturnToMeetingCard } from '@/components/connection/ReturnToMeetingCard';
import { CloseReasonBanner } from '@/components/home/CloseReasonBanner';
import { HeroCard } from '@/components/home/HeroCard';
import { QuickActions } from '@/components/home/QuickActions';
import { UpNext } from '@/components/home/UpNext';
import {
  ActionRow,
  AppText,
  Button,
  Card,
  Divider,
  FormBody,
  IconButton,
  ListRow,
  Page,
  Row,
} from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';

function SignInCard(): ReactElement {
  const openSignIn = (): void => navigationRef.navigate('SignIn');
  return (
    <Card hasRows>
      <ListRow icon="user" title={t('home.hostTitle')} hint={t('home.hostHint')}>
        <Button size="small" variant="tonal" label={t('account.signIn')} onPress={openSignIn} />
      </ListRow>
      <Divider />
      <ActionRow icon="calendar" title={t('meetings.title')} hasChevron onPress={openSignIn} />
    </Card>
  );
}

export function HomeScreen(): ReactElement {
  const user = useUser();
  return (
    <Page>
      <FormBody>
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
        <CloseReasonBanner />
        <ReturnToMeetingCard />
        <HeroCard user={user} />
        {user ? <QuickActions user={user} /> : <SignInCard />}
        {user && <UpNext />}
      </FormBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  mark: { width: 44, height: 44 },
  name: { flex: 1 },
});
