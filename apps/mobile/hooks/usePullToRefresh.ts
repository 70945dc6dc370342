import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { colors } from '@/lib/theme';

/** The props of a `RefreshControl` that spins only for the user's own pull, not for background refetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshControlProps {
  const [refreshing, setRefreshing] = useState(false);

  function startRefresh(): void {
    // Offline, a refetch is paused and would leave the indicator spinning.
    setRefreshing(onlineManager.isOnline());
    void refetch().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: startRefresh, tintColor: colors.primary, colors: [colors.primary] };
}
