import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRow, AppText, Card, Column, Divider, ListRow } from '@/components/ui';
import { useFormFactor } from '@/hooks/useFormFactor';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { spacing } from '@/lib/theme';

function openSignIn(): void {
  navigationRef.navigate('SignIn');
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { isWide } = useFormFactor();
  return (
    <Column gap="medium" isFlexible={isWide}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      <Card hasRows>{children}</Card>
    </Column>
  );
}

export function GuestCards(): ReactElement {
  const { isWide } = useFormFactor();
  return (
    <View style={[styles.sections, isWide && styles.wideSections]}>
      <Section title={t('home.hostTitle')}>
        <ActionRow
          icon="user"
          title={t('account.signIn')}
          hint={t('home.hostHint')}
          hasChevron
          onPress={openSignIn}
        />
        <Divider />
        <ActionRow
          icon="calendar"
          title={t('meetings.title')}
          hint={t('home.meetingsHint')}
          hasChevron
          onPress={openSignIn}
        />
      </Section>
      <Section title={t('home.preparationTitle')}>
        <ListRow icon="clipboard" title={t('home.invitationTip')} hint={t('home.invitationTipHint')} />
        <Divider />
        <ListRow icon="file-text" title={t('home.filesTip')} hint={t('home.filesTipHint')} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.gutter },
  wideSections: { flexDirection: 'row' },
});
