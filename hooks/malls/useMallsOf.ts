import { useMall } from './useMall';

/** For content of several malls: their names, and the clock to show its times by, which is the chosen mall's if that is among them. */
export function useMallsOf(mallIds: readonly string[]) {
  const { mall, malls, zoneOf } = useMall();
  const isElsewhere = !mallIds.includes(mall.id);
  const names = malls.flatMap(({ id, name }) => (mallIds.includes(id) ? name : [])).join(', ');
  return { names, isElsewhere, zone: isElsewhere ? zoneOf(mallIds[0]) : mall.timeZone };
}
