import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/Chip';
import { ResourceList } from '../../../components/ResourceList';
import { SearchBar } from '../../../components/SearchBar';
import type { Tenant } from '../../../domain/malls/tenant';
import type { PagedResource } from '../../../hooks/data/useResource';
import { useTenantSearch } from '../../../hooks/directory/useTenantSearch';
import { useStaffMalls } from '../../../hooks/malls/useMall';
import { useWorkMall } from '../../../hooks/malls/useWorkMall';

/** One of the staff member's malls at a time. */
export function useMallChoice() {
  const malls = useStaffMalls();
  const workMall = useWorkMall();
  const [wantedId, choose] = useState<string>();
  return { malls, mallId: malls.find(({ id }) => id === (wantedId ?? workMall.id))?.id, choose };
}

interface MallTenantListProps<Item> {
  choice: ReturnType<typeof useMallChoice>;
  tenants: PagedResource<Item>;
  renderItem: (tenant: Item) => ReactElement;
  emptyMessage?: string;
  footer?: ReactNode;
}

export function MallTenantList<Item extends Tenant>({ choice, tenants, emptyMessage, ...list }: MallTenantListProps<Item>) {
  const { t } = useTranslation();
  const { text, setText, matches } = useTenantSearch(tenants.items);
  const mallOptions = choice.malls.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ResourceList
      {...list}
      resource={tenants}
      items={matches}
      keyOf={tenant => tenant.id}
      header={
        <>
          <SearchBar label={t('directory.search')} value={text} onChange={setText} />
          {mallOptions.length > 1 && (
            <ChipRow label={t('directory.editor.mall')} options={mallOptions} value={choice.mallId ?? ''} onChange={choice.choose} />
          )}
        </>
      }
      empty={
        tenants.items.length === 0
          ? { icon: 'storefront', title: t('directory.empty.title'), message: emptyMessage }
          : { icon: 'search-off', title: t('directory.noMatch.title'), message: t('common.noMatches') }
      }
    />
  );
}
