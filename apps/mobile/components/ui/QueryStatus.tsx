import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore, type ReactElement } from 'react';
import { getErrorMessage } from '@/lib/errorMessages';
import { t } from '@/lib/i18n';
import { Banner, ErrorBanner } from './Banner';
import { MessageCard } from './MessageCard';
import { Skeleton } from './Skeleton';

interface QueryStatusProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'isFetching'> & { refetch: () => Promise<unknown> };
  skeletonCount?: number;
}

/** The loading, error and offline states of a list: a banner above data already loaded, or else a card. */
export function QueryStatus({ query, skeletonCount }: QueryStatusProps): ReactElement | null {
  const isOnline = useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
  const retryQuery = (): void => void query.refetch();

  if (query.data !== undefined) {
    if (!isOnline) {
      return <Banner tone="warning" icon="wifi-off" message={t('common.offlineHint')} />;
    }
    return query.error && <ErrorBanner error={query.error} onRetry={retryQuery} />;
  }
  if (!isOnline) {
    return <MessageCard icon="wifi-off" title={t('common.offlineTitle')} message={t('common.offlineHint')} />;
  }
  if (query.error && !query.isFetching) {
    return (
      <MessageCard
        icon="alert-circle"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: retryQuery }}
      />
    );
  }
  return <Skeleton cardCount={skeletonCount} />;
}
