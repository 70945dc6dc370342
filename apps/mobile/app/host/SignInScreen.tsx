import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import {
  AppText,
  Banner,
  Button,
  Card,
  Divider,
  ErrorBanner,
  FormBody,
  ListRow,
  Page,
  PageHeading,
} from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useUser } from '@/hooks/useUser';
import { t } from '@/lib/i18n';
import { returnToTab, type ScreenProps } from '@/lib/navigation';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
  const { account } = useServices();
  const user = useUser();
  const signIn = useMutation({ mutationFn: () => account.signIn() });
  // In an effect, because the My Meetings tab exists only after the render that has the user.
  useEffect(() => {
    if (user) {
      returnToTab('MyMeetings');
    }
  }, [user]);

  const footer = (
    <>
      {signIn.error && <ErrorBanner error={signIn.error} onRetry={signIn.mutate} />}
      <Button
        icon="log-in"
        label={t('account.signInContinue')}
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      <AppText variant="caption" isCentered>
        {t('account.noAccountHint')}
      </AppText>
    </>
  );
  return (
    <Page>
      <FormBody footer={footer}>
        <PageHeading title={t('account.signInTitle')} hint={t('account.signInHint')} />
        {route.params?.isExpired && (
          <Banner tone="warning" icon="clock" message={t('account.sessionExpired')} />
        )}
        <Card hasRows>
          <ListRow
            icon="calendar"
            title={t('account.scheduleBenefit')}
            hint={t('account.scheduleBenefitHint')}
          />
          <Divider />
          <ListRow
            icon="shield"
            title={t('account.moderateBenefit')}
            hint={t('account.moderateBenefitHint')}
          />
          <Divider />
          <ListRow icon="film" title={t('account.recordBenefit')} hint={t('account.recordBenefitHint')} />
        </Card>
      </FormBody>
    </Page>
  );
}
