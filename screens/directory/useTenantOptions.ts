import { useTenants } from '../../hooks/directory/useTenants';
import { useMall } from '../../hooks/malls/useMall';

/** The tenants of these malls, and those already chosen, so that one of a mall that was unticked can be taken off. */
export function useTenantOptions(mallIds: string[], chosenIds: (string | null | undefined)[]) {
  const { malls } = useMall();
  const placeOf = (mallId: string) => (mallIds.join() === mallId ? [] : (malls.find(({ id }) => id === mallId)?.name ?? []));
  return useTenants()
    .items.filter(({ id, mallId }) => mallIds.includes(mallId) || chosenIds.includes(id))
    .map(({ id, name, mallId, unit }) => ({ value: id, label: name, detail: [placeOf(mallId), unit].flat().join(' · ') }));
}
