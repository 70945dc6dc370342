import type { User } from '@xinglin/protocol';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionCard, Column, ErrorBanner, Row } from '@/components/ui';
import { useMeetNow } from '@/hooks/queries/meetings';
import { t } from '@/lib/i18n';
import { navigationRef, returnToTab } from '@/lib/navigation';

export function QuickActions({ user }: { user: User }): ReactElement {
  const meetNow = useMeetNow();
  const startMeeting = (): void =>
    meetNow.mutate({ id: randomUUID(), title: t('home.meetNowTitle', { name: user.displayName }) });
  return (
    <Column gap="medium">
      <Row gap="medium" align="stretch" style={styles.actions}>
        <ActionCard
          icon="video"
          label={t('home.meetNow')}
          isLoading={meetNow.isPending}
          onPress={startMeeting}
        />
        <ActionCard
          icon="plus"
          label={t('home.schedule')}
          onPress={() => navigationRef.navigate('MeetingEditor')}
        />
        <ActionCard icon="calendar" label={t('meetings.title')} onPress={() => returnToTab('MyMeetings')} />
      </Row>
      {meetNow.error && (
        <ErrorBanner error={meetNow.error} onRetry={() => meetNow.mutate(meetNow.variables)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' } });
