import { useState } from 'react';
import { invalidateWatched } from '../../services/cache/resources';

/** Pull to refresh for a screen whose sections fetch for themselves. */
export function useRefreshAll() {
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refresh() {
    setIsRefreshing(true);
    await invalidateWatched();
    setIsRefreshing(false);
  }
  return { isRefreshing, refresh };
}
