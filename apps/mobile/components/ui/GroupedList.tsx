import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';
import { useFormFactor } from '@/hooks/useFormFactor';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { groupByKey, splitIntoChunks } from '@/lib/collections';
import { sizes, spacing } from '@/lib/theme';
import { GridRow } from './GridRow';
import { QueryStatus } from './QueryStatus';
import { Spinner } from './Spinner';
import { Column } from './Stack';

interface GroupedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  header: ReactNode;
  emptyState: ReactElement;
  getGroupKey: (item: Item) => string;
  renderGroupHeading: (firstItem: Item) => ReactElement;
  renderItem: (item: Item) => ReactElement;
}

/** The paged list of a tab screen, with all of its states. It has two columns where they fit. */
export function GroupedList<Item extends { id: string }>({
  query,
  header,
  emptyState,
  getGroupKey,
  renderGroupHeading,
  renderItem,
}: GroupedListProps<Item>): ReactElement {
  const { isTablet, isWide } = useFormFactor();
  const columnCount = isTablet || isWide ? 2 : 1;
  const refreshProps = usePullToRefresh(query.refetch);
  const sections = [...groupByKey(query.data ?? [], getGroupKey)].map(([key, items]) => ({
    key,
    firstItem: items[0],
    data: splitIntoChunks(items, columnCount),
  }));

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={(row) => row.map(({ id }) => id).join()}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap="card">
          {header}
          <QueryStatus query={query} />
        </Column>
      }
      ListEmptyComponent={query.data ? <Column style={styles.emptyState}>{emptyState}</Column> : undefined}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : undefined}
      renderSectionHeader={({ section }) => (
        <Column style={styles.heading}>{renderGroupHeading(section.firstItem)}</Column>
      )}
      renderItem={({ item: row }) => (
        <GridRow items={row} columnCount={columnCount} renderItem={renderItem} style={styles.row} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: sizes.listWidth, padding: spacing.gutter },
  emptyState: { paddingTop: spacing.card },
  heading: { paddingTop: spacing.gutter },
  row: { paddingTop: spacing.medium },
});
