import { useEffect, useState } from 'react';
import type { Prefill } from '../../domain/claims/reading';
import { followReading } from '../../services/claims/draft';
import { otherMallOf } from '../../services/claims/otherMall';
import { useIsOnline } from '../device/useIsOnline';
import { useMall } from '../malls/useMall';

/** The group's other mall that the photo seems to be from, and the way to claim it there. */
export function useOtherMall(prefill: Prefill | null) {
  const { mall, malls, chooseMall } = useMall();
  const isOnline = useIsOnline();
  const [search, setSearch] = useState<{ prefill: Prefill; found: Awaited<ReturnType<typeof otherMallOf>> }>();
  useEffect(() => {
    if (!prefill) return;
    let isWanted = true;
    void otherMallOf(prefill, mall.id, malls).then(found => isWanted && setSearch({ prefill, found }));
    return () => void (isWanted = false);
  }, [prefill, mall.id, malls, isOnline]);

  const found = search?.prefill === prefill ? search.found : null;
  if (!found) return null;
  const choose = () => {
    followReading(['tenantId']);
    chooseMall(found.mall.id);
  };
  return { mallName: found.mall.name, tenantName: found.tenantName, choose };
}
