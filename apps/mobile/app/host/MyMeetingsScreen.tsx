import { useIsFocused } from '@react-navigation/native';
import type { MeetingPeriod } from '@xinglin/protocol';
import { useState, type ReactElement } from 'react';
import { MeetingCard } from '@/components/meetings/MeetingCard';
import { AppText, GroupedList, IconButton, MessageCard, Page, Row, SegmentedControl } from '@/components/ui';
import { useMeetings } from '@/hooks/queries/meetings';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { formatDay } from '@/lib/time';

const PERIODS: MeetingPeriod[] = ['upcoming', 'past'];

function openEditor(): void {
  navigationRef.navigate('MeetingEditor');
}

function EmptyState({ period }: { period: MeetingPeriod }): ReactElement {
  return period === 'upcoming' ? (
    <MessageCard
      icon="calendar"
      title={t('meetings.empty')}
      message={t('meetings.emptyHint')}
      action={{ label: t('meetings.create'), onPress: openEditor }}
    />
  ) : (
    <MessageCard icon="clock" title={t('meetings.emptyPast')} message={t('meetings.emptyPastHint')} />
  );
}

export function MyMeetingsScreen(): ReactElement {
  const [period, setPeriod] = useState<MeetingPeriod>('upcoming');
  const query = useMeetings(period, useIsFocused());
  const header = (
    <>
      <Row gap="medium" justify="space-between">
        <AppText variant="pageTitle">{t('meetings.title')}</AppText>
        <IconButton icon="plus" variant="primary" label={t('editor.newTitle')} onPress={openEditor} />
      </Row>
      <Row>
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`meetings.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </Row>
    </>
  );
  return (
    <Page>
      <GroupedList
        query={query}
        header={header}
        emptyState={<EmptyState period={period} />}
        getGroupKey={({ startAt }) => formatDay(startAt)}
        renderGroupHeading={({ startAt }) => (
          <AppText variant="overline" color="body" role="heading">
            {formatDay(startAt)}
          </AppText>
        )}
        renderItem={(meeting) => <MeetingCard meeting={meeting} />}
      />
    </Page>
  );
}
