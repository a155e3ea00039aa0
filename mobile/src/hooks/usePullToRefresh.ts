import { assertOnline } from '@/api/client';
import { runAction } from '@/store/toastStore';
import type { RefetchOptions } from '@tanstack/react-query';
import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the spinner for a pull only, not for a refetch in the background. */
export function usePullToRefresh(refetch: (options: RefetchOptions) => Promise<unknown>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    assertOnline();
    setRefreshing(true);
    await refetch({ throwOnError: true }).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh: () => runAction(refreshData) };
}
