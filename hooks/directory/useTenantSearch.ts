import { useMemo, useState } from 'react';
import { createSearch } from '../../domain/common/search';
import type { Tenant } from '../../domain/malls/tenant';
import { useDebouncedText } from '../data/useDebouncedText';

const SEARCH_DELAY_MS = 150;

/** `matches` follows `text` once typing pauses. */
export function useTenantSearch<Item extends Tenant>(tenants: Item[]) {
  const [text, setText] = useState('');
  const query = useDebouncedText(text, SEARCH_DELAY_MS);
  const search = useMemo(() => createSearch(tenants, ({ name, unit }) => `${name} ${unit}`), [tenants]);
  return { text, setText, matches: useMemo(() => search(query), [search, query]) };
}
