import { pointsApi } from '../../domain/api/points';
import type { HistoryFilter } from '../../domain/points/history';
import { useRenewOnChange } from '../data/useRenewOnChange';
import { usePagedResource, useResource } from '../data/useResource';

const WHILE_CHECKING_MS = 1_500;
export const HISTORY_PAGE = 50;

/** The card's figures. They follow the member's claims, and a change in them renews whatever else shows points. */
export function usePointsSummary() {
  const summary = useResource(
    pointsApi.summary,
    { query: { limit: 1 } },
    { follows: 'claims', withinMs: data => Boolean(data?.awaiting.checking) && WHILE_CHECKING_MS }
  );
  useRenewOnChange(summary.data && JSON.stringify([summary.data.items[0]?.id, summary.data.awaiting]), 'claims', 'points');
  return summary;
}

export const isFiltered = (filter: HistoryFilter) => Object.values(filter).some(Boolean);

export const useHistory = (filter: HistoryFilter) =>
  usePagedResource(
    pointsApi.history,
    { query: { ...filter, limit: HISTORY_PAGE } },
    {
      isStored: !isFiltered(filter),
      follows: 'claims',
      withinMs: page => Boolean(page?.items.some(entry => entry.receipt?.status === 'pending')) && WHILE_CHECKING_MS,
    }
  );

export const useDashboard = () => useResource(pointsApi.dashboard, {});
