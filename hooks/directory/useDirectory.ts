import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { createSearch } from '../../domain/common/search';
import type { Tenant } from '../../domain/malls/tenant';
import { useMall, useTenants } from '../malls/useMall';

const SEARCH_DELAY_MS = 150;

/** `matches` follows `text` once typing pauses. */
export function useTenantSearch<Item extends Tenant>(tenants: Item[]) {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const settle = debounce(setQuery, SEARCH_DELAY_MS);
    settle(text);
    return settle.cancel;
  }, [text]);
  const search = useMemo(() => createSearch(tenants, ({ name, unit }) => `${name} ${unit}`), [tenants]);
  return { text, setText, matches: useMemo(() => search(query), [search, query]) };
}

/** From the chosen mall's directory, which is there offline. A link may also lead to a tenant of another mall. */
export function useTenant(id: string) {
  const { mall } = useMall();
  const local = useTenants(mall.id);
  const isElsewhere = local.data !== undefined && !local.items.some(tenant => tenant.id === id);
  const resource = useTenants(isElsewhere ? undefined : mall.id);
  return { resource, tenant: resource.items.find(tenant => tenant.id === id) };
}
