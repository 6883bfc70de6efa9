import { spellingKey } from '../common/search';

/**
 * Finds the tenant among these whose name an alias is. With such an alias, that neighbour's receipts would earn here too.
 * Tenants may share an alias, such as their company's name, and a chain's outlets their name.
 */
export function createNamesakeFinder(neighbours: { name: string }[]): (ownName: string, alias: string) => string | undefined {
  const names = new Map(neighbours.map(({ name }) => [spellingKey(name), name]));
  return (ownName, alias) => (spellingKey(alias) === spellingKey(ownName) ? undefined : names.get(spellingKey(alias)));
}
