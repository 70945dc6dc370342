import { formatMeetingNumber, type HostedMeeting } from '@xinglin/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Button, Card, Column, ErrorBanner, Icon, Row, Touchable } from '@/components/ui';
import { useStartMeeting } from '@/hooks/queries/meetings';
import { useClock } from '@/hooks/useClock';
import { showDialog } from '@/lib/dialogs';
import { t } from '@/lib/i18n';
import { copyMeetingNumber } from '@/lib/invitations';
import { formatDayAndTime, formatTime, MINUTE_MS } from '@/lib/time';
import { MeetingMenuButton } from './MeetingMenuButton';

const MAX_COUNTDOWN_MINUTES = 60;

function listDetails(meeting: HostedMeeting, minutesUntilStart: number): string[] {
  if (meeting.status === 'live') {
    return [t('meetings.participantCount', { count: meeting.participantCount })];
  }
  if (meeting.status === 'ended') {
    return [];
  }
  if (minutesUntilStart > 0 && minutesUntilStart <= MAX_COUNTDOWN_MINUTES) {
    return [t('meetings.startsIn', { count: minutesUntilStart })];
  }
  return [
    meeting.hasPasscode && t('join.passcode'),
    meeting.waitingRoom && t('editor.waitingRoom'),
    meeting.autoRecord && t('editor.autoRecord'),
  ].filter((detail) => detail !== false);
}

export function MeetingCard({
  meeting,
  showsDay,
}: {
  meeting: HostedMeeting;
  showsDay?: boolean;
}): ReactElement {
  const start = useStartMeeting();
  const minutesUntilStart = Math.ceil((Date.parse(meeting.startAt) - useClock(MINUTE_MS / 4)) / MINUTE_MS);
  const startTime = showsDay ? formatDayAndTime(meeting.startAt) : formatTime(meeting.startAt);
  const number = formatMeetingNumber(meeting.number);
  const isLive = meeting.status === 'live';
  const isDue = isLive || minutesUntilStart <= MAX_COUNTDOWN_MINUTES;
  const startMeeting = (): void => start.mutate(meeting.id);

  /** A live meeting cannot become scheduled again, so a mistaken tap would cost the number already sent out. */
  function confirmEarlyStart(): void {
    showDialog({
      title: t('meetings.startEarlyTitle'),
      message: t('meetings.startEarlyMessage', { startTime: formatDayAndTime(meeting.startAt) }),
      actions: [{ label: t('meetings.startNow'), onPress: startMeeting }],
    });
  }

  return (
    <Card gap="small" justify="space-between" role="group" aria-label={meeting.title} style={styles.card}>
      <Row gap="small">
        <Column isFlexible>
          <AppText variant="caption">
            {[startTime, ...listDetails(meeting, minutesUntilStart)].join(' · ')}
          </AppText>
          <AppText variant="section" numberOfLines={2}>
            {meeting.title}
          </AppText>
        </Column>
        {isLive && <Badge tone="solid" icon="radio" label={t('meetings.live')} />}
      </Row>
      <Row gap="small" justify="space-between" style={styles.actions}>
        <Touchable
          label={t('meetings.copyNumberLabel', { number })}
          onPress={() => copyMeetingNumber(meeting)}
        >
          <Row gap="small">
            <AppText variant="label" color="body" isTabular>
              {number}
            </AppText>
            <Icon name="copy" size={15} />
          </Row>
        </Touchable>
        <Row>
          {meeting.status !== 'ended' && (
            <Button
              size="small"
              variant={isDue ? 'primary' : 'tonal'}
              label={t(isLive ? 'meetings.return' : 'meetings.start')}
              isLoading={start.isPending}
              onPress={isDue ? startMeeting : confirmEarlyStart}
            />
          )}
          <MeetingMenuButton meeting={meeting} />
        </Row>
      </Row>
      {start.error && <ErrorBanner error={start.error} onRetry={startMeeting} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  actions: { flexWrap: 'wrap', marginRight: -12 },
});
