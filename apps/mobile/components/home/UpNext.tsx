import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MeetingCard } from '@/components/meetings/MeetingCard';
import { AppText, Card, Column, GridRow, ListRow, QueryStatus, Row, Touchable } from '@/components/ui';
import { useMeetings } from '@/hooks/queries/meetings';
import { useFormFactor } from '@/hooks/useFormFactor';
import { splitIntoChunks } from '@/lib/collections';
import { t } from '@/lib/i18n';
import { returnToTab } from '@/lib/navigation';

const MAX_ROW_COUNT = 3;

export function UpNext(): ReactElement {
  const query = useMeetings('upcoming', useIsFocused());
  const columnCount = useFormFactor().isWide ? 2 : 1;
  const rows = splitIntoChunks(query.data ?? [], columnCount).slice(0, MAX_ROW_COUNT);
  return (
    <Column gap="small">
      <Row justify="space-between">
        <AppText variant="section" role="heading">
          {t('home.upNext')}
        </AppText>
        <Touchable label={t('home.seeAll')} onPress={() => returnToTab('MyMeetings')}>
          <AppText variant="label" color="primary">
            {t('home.seeAll')}
          </AppText>
        </Touchable>
      </Row>
      <Column gap="medium">
        <QueryStatus query={query} skeletonCount={1} />
        {rows.map((meetings, rowIndex) => (
          <GridRow
            key={rowIndex}
            items={meetings}
            columnCount={columnCount}
            renderItem={(meeting) => <MeetingCard meeting={meeting} showsDay />}
          />
        ))}
        {query.data?.length === 0 && (
          <Card hasRows>
            <ListRow
              icon="calendar"
              title={t('home.nothingScheduled')}
              hint={t('home.nothingScheduledHint')}
            />
          </Card>
        )}
      </Column>
    </Column>
  );
}
