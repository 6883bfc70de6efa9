import { useEffect, useState } from 'react';
import { distanceKm, type Position } from '../../domain/malls/distance';
import { findPosition } from '../../services/device/location';
import { useMalls } from './useMall';

/** The malls by distance once the position is known, and by name until then. Only `locate` asks for the permission. */
export function useNearbyMalls() {
  const resource = useMalls();
  const [position, setPosition] = useState<Position | null>(null);
  const [search, setSearch] = useState<'idle' | 'running' | 'ended'>('idle');

  useEffect(() => {
    void findPosition(false).then(knownPosition => knownPosition && setPosition(knownPosition));
  }, []);

  async function locate() {
    setSearch('running');
    setPosition(await findPosition(true));
    setSearch('ended');
  }

  const malls = resource.items
    .map(mall => ({ mall, km: position && distanceKm(position, mall) }))
    .sort((a, b) => (a.km ?? 0) - (b.km ?? 0) || a.mall.name.localeCompare(b.mall.name));
  return {
    resource,
    malls,
    locate,
    isLocated: position !== null,
    isLocating: search === 'running',
    isUnavailable: search === 'ended' && !position,
  };
}
