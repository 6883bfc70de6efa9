import { useStore } from 'zustand';
import { mallsApi } from '../../domain/api/malls';
import { systemApi } from '../../domain/api/system';
import { DEFAULT_PROGRAMME_ZONE, MINUTE_MS } from '../../domain/common/time';
import { preferences, setPreferences } from '../../services/preferences';
import { useMemberResource } from '../account/useSession';
import { usePagedResource, useResource } from '../data/useResource';

const SELDOM_CHANGES = { freshForMs: 5 * MINUTE_MS };

const chooseMall = (mallId: string) => setPreferences({ mallId });

export const useMalls = () => usePagedResource(mallsApi.list, {}, SELDOM_CHANGES);

/** Null until a mall is chosen, or when the chosen one has closed. */
export function useChosenMall() {
  const mallId = useStore(preferences, state => state.mallId);
  return useMalls().items.find(mall => mall.id === mallId) ?? null;
}

/** For screens, which are shown only once a mall is chosen. */
export function useMall() {
  const malls = useMalls().items;
  const mall = useChosenMall() ?? malls[0];
  if (!mall) throw new Error('No mall is loaded');
  return { mall, malls, chooseMall, zoneOf: (mallId?: string | null) => (malls.find(({ id }) => id === mallId) ?? mall).timeZone };
}

export const useChooseMall = () => chooseMall;

/** The malls that the signed-in staff member works for. */
export function useStaffMalls() {
  const staffMallIds = useMemberResource().data?.staffMallIds ?? [];
  return useMalls().items.filter(mall => staffMallIds.includes(mall.id));
}

/** Of one mall, or of all when none is given. */
export const useTenants = (mallId?: string) => usePagedResource(mallsApi.tenants, { query: { mallId } }, { freshForMs: MINUTE_MS });

export const useProgramme = () =>
  useResource(systemApi.programme, {}, SELDOM_CHANGES).data ?? { isDemo: false, timeZone: DEFAULT_PROGRAMME_ZONE };
