import { spellingKey } from '../../../domain/common/search';
import type { Tenant } from '../../../domain/malls/tenant';

type Named = Pick<Tenant, 'name' | 'floor' | 'unit'>;

export const outletKey = ({ name, floor, unit }: Named) => [spellingKey(name), floor, spellingKey(unit)].join('\n');
const nameKey = ({ name }: Named) => spellingKey(name);

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

/**
 * Pairs each row with the stored tenant of the same name and unit, or else with the one of that name that no other row took,
 * which has moved. A row is `ambiguous` when several could have.
 */
export function matchTenants<Row extends Named, Stored extends Named>(rows: Row[], stored: Stored[]): Map<Row, Stored | 'ambiguous'> {
  const matches = new Map<Row, Stored | 'ambiguous'>();
  const byOutlet = new Map(stored.map(tenant => [outletKey(tenant), tenant]));
  const untaken = new Set(stored);
  for (const row of rows) {
    const tenant = byOutlet.get(outletKey(row));
    if (tenant && untaken.delete(tenant)) matches.set(row, tenant);
  }
  const byName = groupBy([...untaken], nameKey);
  const rest = groupBy(
    rows.filter(row => !matches.has(row)),
    nameKey
  );
  for (const [name, namesakes] of rest) {
    const [tenant, ...others] = byName.get(name) ?? [];
    if (tenant) namesakes.forEach(row => matches.set(row, namesakes.length === 1 && others.length === 0 ? tenant : 'ambiguous'));
  }
  return matches;
}
