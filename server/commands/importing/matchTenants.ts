import { spellingKey } from '../../../domain/common/search';
import type { Tenant } from '../../../domain/malls/tenant';
import { namesIn, placeKey } from '../../../domain/plan/locator';

type Named = Pick<Tenant, 'name' | 'floor' | 'unit'>;

/** What a row is whose name the mall has in another unit. */
export type SameName = 'moved' | 'outlet';

const nameKey = ({ name }: Named) => spellingKey(name);
const placeKeys = ({ floor, unit }: Named) => namesIn(unit).map(name => placeKey(floor, name));
const nameAtPlaces = (tenant: Named) => placeKeys(tenant).map(place => `${nameKey(tenant)}\n${place}`);
export const outletKey = (tenant: Named) => nameAtPlaces(tenant).sort().join('\n');

function groupBy<Item>(items: Item[], keysOf: (item: Item) => string[]): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/**
 * Pairs each row with the stored tenant of its name that has one of its units. A tenant of that name elsewhere has moved when the
 * operator says so, when another row takes its unit, or when the file is the mall's whole list. Otherwise the row may as well be
 * a chain's next outlet, and is `unclear`, with the tenants that it could be.
 */
export function matchTenants<Row extends Named, Stored extends Named & { archivedAt: Date | null }>(
  rows: Row[],
  stored: Stored[],
  sameName?: SameName
): { matches: Map<Row, Stored>; unclear: Map<Row, Stored[]> } {
  const [matches, unclear] = [new Map<Row, Stored>(), new Map<Row, Stored[]>()];
  const untaken = new Set(stored);
  const listed = stored.filter(({ archivedAt }) => !archivedAt);
  const pairBy = (tenants: Stored[], keysOf: (tenant: Named) => string[]) => {
    const byKey = groupBy(tenants, keysOf);
    for (const row of rows.filter(other => !matches.has(other))) {
      const tenant = keysOf(row)
        .flatMap(key => byKey.get(key) ?? [])
        .find(other => untaken.has(other));
      if (tenant && untaken.delete(tenant)) matches.set(row, tenant);
    }
  };
  pairBy(listed, tenant => [outletKey(tenant)]);
  pairBy(listed, nameAtPlaces);
  pairBy(stored, tenant => [outletKey(tenant)]);
  if (sameName === 'outlet') return { matches, unclear };

  const missing = listed.filter(tenant => untaken.has(tenant));
  const missingByName = groupBy(missing, tenant => [nameKey(tenant)]);
  const restByName = groupBy(rows, row => (matches.has(row) ? [] : [nameKey(row)]));
  const isWholeList = missing.every(tenant => restByName.has(nameKey(tenant))) && missing.length <= listed.length / 2;
  const wanted = new Set(rows.flatMap(placeKeys));
  const isDisplaced = (tenant: Stored) => /\d/.test(tenant.unit) && placeKeys(tenant).some(place => wanted.has(place));
  for (const [name, namesakes] of restByName) {
    const candidates = missingByName.get(name) ?? [];
    const displaced = candidates.filter(isDisplaced);
    const [mover, other] = displaced.length > 0 || !(sameName === 'moved' || isWholeList) ? displaced : candidates;
    for (const row of namesakes) {
      if (mover && !other && namesakes.length === 1) matches.set(row, mover);
      else if (candidates.length > 0) unclear.set(row, candidates);
    }
  }
  return { matches, unclear };
}
