import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/Chip';
import { ResourceList } from '../../../components/ResourceList';
import { SearchBar } from '../../../components/SearchBar';
import { StatusBadge } from '../../../components/StatusBadge';
import { isEarning } from '../../../domain/malls/tenant';
import { useStaffTenants } from '../../../hooks/directory/useTenants';
import { useTenantSearch } from '../../../hooks/directory/useTenantSearch';
import { useStaffMalls } from '../../../hooks/malls/useMall';
import { useWorkMall } from '../../../hooks/malls/useWorkMall';
import { useTillStandings } from '../../../hooks/tills/useTills';
import type { ScreenProps } from '../../../navigation/types';
import { TillSummary } from '../../tills/TillSummary';
import { TenantCard } from '../TenantCard';

export function StaffTenantsScreen({ navigation }: ScreenProps<'StaffTenants'>) {
  const { t } = useTranslation();
  const malls = useStaffMalls();
  const workMall = useWorkMall();
  const [wantedId, setWantedId] = useState<string>();
  const mallId = malls.find(({ id }) => id === (wantedId ?? workMall.id))?.id;
  const tenants = useStaffTenants(mallId);
  const standingOf = useTillStandings(mallId);
  const { text, setText, matches } = useTenantSearch(tenants.items);
  const edit = (id?: string) => mallId && navigation.navigate('StaffTenant', { mallId, ...(id && { id }) });
  const mallOptions = malls.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <ResourceList
      resource={tenants}
      items={matches}
      keyOf={tenant => tenant.id}
      header={
        <>
          <SearchBar label={t('directory.search')} value={text} onChange={setText} />
          {malls.length > 1 && (
            <ChipRow label={t('directory.editor.mall')} options={mallOptions} value={mallId ?? ''} onChange={setWantedId} />
          )}
        </>
      }
      footer={<Button icon="add" label={t('directory.editor.add')} onPress={() => edit()} />}
      renderItem={tenant => (
        <TenantCard tenant={tenant} onPress={() => edit(tenant.id)}>
          {tenant.isArchived && <StatusBadge label={t('directory.editor.archived')} />}
          {!tenant.isArchived && !isEarning(tenant) && <StatusBadge label={t('directory.noPoints')} />}
          {!tenant.isArchived && <TillSummary standing={standingOf(tenant.id)} />}
        </TenantCard>
      )}
      empty={
        tenants.items.length === 0
          ? { icon: 'storefront', title: t('directory.empty.title'), message: t('directory.editor.empty') }
          : { icon: 'search-off', title: t('directory.noMatch.title'), message: t('common.noMatches') }
      }
    />
  );
}
