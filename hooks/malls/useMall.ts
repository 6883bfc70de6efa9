import { use } from 'react';
import { useStore } from 'zustand';
import { ScreenPermission } from '../../contexts/ScreenPermission';
import { mallsApi } from '../../domain/api/malls';
import { MINUTE_MS } from '../../domain/common/time';
import { mallsWith } from '../../domain/members/grant';
import { preferences, setPreferences } from '../../services/preferences';
import { useMemberResource } from '../account/useMember';
import { usePagedResource } from '../data/useResource';

const chooseMall = (mallId: string) => setPreferences({ mallId });

export const useMalls = () => usePagedResource(mallsApi.list, {}, { freshForMs: 5 * MINUTE_MS });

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

/** The malls in which the signed-in staff member may use the open screen. */
export function useStaffMalls() {
  const permission = use(ScreenPermission);
  const { grants = [], staffMallIds = [] } = useMemberResource().data ?? {};
  const mallIds = permission ? mallsWith(grants, permission) : staffMallIds;
  return useMalls().items.filter(mall => mallIds.includes(mall.id));
}
