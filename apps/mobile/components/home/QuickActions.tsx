import type { User } from '@xinglin/protocol';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  IconDisc,
  Row,
  Spinner,
  Touchable,
  ErrorBanner,
  type IconName,
} from '@/components/ui';
import { useMeetNow } from '@/hooks/queries/meetings';
import { useFormFactor } from '@/hooks/useFormFactor';
import { t } from '@/lib/i18n';
import { navigationRef, returnToTab } from '@/lib/navigation';
import { sizes, spacing } from '@/lib/theme';

interface QuickActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

function QuickAction({ icon, label, onPress, isLoading }: QuickActionProps): ReactElement {
  const { hasLargeText } = useFormFactor();
  return (
    <Touchable
      label={label}
      disabled={isLoading}
      onPress={onPress}
      style={hasLargeText ? styles.largeTextAction : styles.action}
    >
      <Card gap="small" align="center" style={styles.card}>
        <Column justify="center" style={styles.icon}>
          {isLoading ? <Spinner /> : <IconDisc name={icon} />}
        </Column>
        <AppText variant="captionStrong" isCentered>
          {label}
        </AppText>
      </Card>
    </Touchable>
  );
}

export function QuickActions({ user }: { user: User }): ReactElement {
  const meetNow = useMeetNow();
  const startMeeting = (): void =>
    meetNow.mutate({ id: randomUUID(), title: t('home.meetNowTitle', { name: user.displayName }) });
  return (
    <Column gap="medium">
      <Row gap="medium" align="stretch" style={styles.actions}>
        <QuickAction
          icon="video"
          label={t('home.meetNow')}
          isLoading={meetNow.isPending}
          onPress={startMeeting}
        />
        <QuickAction
          icon="plus"
          label={t('home.schedule')}
          onPress={() => navigationRef.navigate('MeetingEditor')}
        />
        <QuickAction icon="calendar" label={t('meetings.title')} onPress={() => returnToTab('MyMeetings')} />
      </Row>
      {meetNow.error && (
        <ErrorBanner error={meetNow.error} onRetry={() => meetNow.mutate(meetNow.variables)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flex: 1 },
  largeTextAction: { flexGrow: 1, flexBasis: 150 },
  card: { flexGrow: 1, paddingHorizontal: spacing.tiny, paddingVertical: 14 },
  icon: { height: sizes.touchTarget },
});
