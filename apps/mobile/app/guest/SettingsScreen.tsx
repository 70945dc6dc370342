import type { User } from '@xinglin/protocol';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { MediaOptions } from '@/components/devices/MediaOptions';
import {
  AppText,
  Avatar,
  Button,
  Card,
  Column,
  FormBody,
  ListRow,
  Page,
  PageHeading,
  Row,
} from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useUser } from '@/hooks/useUser';
import { showDialog } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { returnToTab } from '@/lib/navigation';
import { showErrorToast } from '@/lib/toasts';

function AccountCard({ user }: { user: User }): ReactElement {
  return (
    <Card>
      <Row gap="medium">
        <Avatar name={user.displayName} size={56} isSolid />
        <Column isFlexible>
          <AppText variant="section">{user.displayName}</AppText>
          {user.hospital !== null && <AppText variant="caption">{user.hospital}</AppText>}
          <AppText variant="caption" numberOfLines={1}>
            {user.email}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function SignOutButton(): ReactElement {
  const { account } = useServices();

  function signOut(): void {
    account.signOut().then(() => returnToTab('Home'), showErrorToast);
  }

  function confirmSignOut(): void {
    showDialog({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      actions: [{ label: t('account.signOut'), variant: 'danger', onPress: signOut }],
    });
  }

  return (
    <Button variant="dangerOutline" icon="log-out" label={t('account.signOut')} onPress={confirmSignOut} />
  );
}

export function SettingsScreen(): ReactElement {
  const user = useUser();
  const footer = (
    <>
      {user && <SignOutButton />}
      <AppText variant="caption" isCentered>
        {t('account.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </>
  );
  return (
    <Page>
      <FormBody footer={footer}>
        <PageHeading title={t('account.settings')} />
        {user && <AccountCard user={user} />}
        <Card hasRows>
          <ListRow icon="globe" title={t('account.language')} hint={t('account.languageNote')}>
            <AppText variant="label">{t('account.languageName')}</AppText>
          </ListRow>
        </Card>
        <Column gap="medium">
          <AppText variant="overline" color="body" role="heading">
            {t('account.meetingDefaults')}
          </AppText>
          <MediaOptions />
        </Column>
      </FormBody>
    </Page>
  );
}
