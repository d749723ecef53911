import { useState } from 'react';

import { probeServer, useIsOnline } from '@/lib/connectivity';

/** The spinner follows the user's pull only, not background refetches. */
export function usePullToRefresh(refetch: (() => Promise<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();
  const onRefresh = (): void => {
    if (!isOnline) return probeServer();
    setRefreshing(true);
    void refetch?.().finally(() => setRefreshing(false));
  };
  return { refreshing: refreshing && isOnline, onRefresh };
}
