import { useState } from 'react';
import { invalidateAll } from '../../services/cache/resources';

/** Pull to refresh for a screen whose sections fetch for themselves. */
export function useRefreshAll() {
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refresh() {
    setIsRefreshing(true);
    await invalidateAll();
    setIsRefreshing(false);
  }
  return { isRefreshing, refresh };
}
