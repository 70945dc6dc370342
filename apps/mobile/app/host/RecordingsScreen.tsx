import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RecordingCard } from '@/components/recordings/RecordingCard';
import { AppText, GroupedList, MessageCard, Page } from '@/components/ui';
import { useRecordings } from '@/hooks/queries/recordings';
import { t } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation';
import { formatDay } from '@/lib/time';

export function RecordingsScreen(): ReactElement {
  const query = useRecordings(useIsFocused());
  return (
    <Page>
      <GroupedList
        query={query}
        header={<AppText variant="pageTitle">{t('recordings.title')}</AppText>}
        emptyState={
          <MessageCard
            icon="film"
            title={t('recordings.empty')}
            message={t('recordings.emptyHint')}
            action={{
              label: t('recordings.schedule'),
              onPress: () => navigationRef.navigate('MeetingEditor'),
            }}
          />
        }
        getGroupKey={({ meetingId }) => meetingId}
        renderGroupHeading={({ meetingTitle, startedAt }) => (
          <>
            <AppText variant="overline" color="body">
              {formatDay(startedAt)}
            </AppText>
            <AppText variant="section" role="heading" numberOfLines={2}>
              {meetingTitle}
            </AppText>
          </>
        )}
        renderItem={(recording) => <RecordingCard recording={recording} />}
      />
    </Page>
  );
}
