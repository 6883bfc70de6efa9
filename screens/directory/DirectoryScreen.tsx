import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/Chip';
import { useCategoryOptions } from '../../components/form/ChipsField';
import { ResourceList } from '../../components/ResourceList';
import { SearchBar } from '../../components/SearchBar';
import { Stack } from '../../components/Stack';
import type { Category } from '../../domain/common/category';
import { useNow } from '../../hooks/device/useNow';
import { useTenants } from '../../hooks/directory/useTenants';
import { useTenantSearch } from '../../hooks/directory/useTenantSearch';
import { useMall } from '../../hooks/malls/useMall';
import type { ScreenProps } from '../../navigation/types';
import { OpenBadge } from './OpenBadge';
import { TenantCard } from './TenantCard';
import { useFloorOptions } from './useFloorOptions';

export function DirectoryScreen({ navigation }: ScreenProps<'Directory'>) {
  const { t } = useTranslation();
  const { mall } = useMall();
  const now = useNow();
  const tenants = useTenants(mall.id);
  const { text, setText, matches } = useTenantSearch(tenants.items);
  const [category, setCategory] = useState<Category | null>(null);
  const [floor, setFloor] = useState<string | null>(null);
  const categories = [{ value: null, label: t('common.all') }, ...useCategoryOptions()];
  const floors = [{ value: null, label: t('directory.allFloors') }, ...useFloorOptions(mall.floors)];
  const shown = useMemo(
    () => matches.filter(tenant => (!category || tenant.category === category) && (!floor || tenant.floor === floor)),
    [matches, category, floor]
  );

  function showAll() {
    setText('');
    setCategory(null);
    setFloor(null);
  }

  return (
    <ResourceList
      resource={tenants}
      items={shown}
      keyOf={tenant => tenant.id}
      header={
        <Stack gap="xs">
          <SearchBar label={t('directory.search')} value={text} onChange={setText} />
          <Stack gap="none">
            <ChipRow label={t('directory.category')} options={categories} value={category} onChange={setCategory} />
            <ChipRow label={t('directory.floor')} options={floors} value={floor} onChange={setFloor} />
          </Stack>
        </Stack>
      }
      renderItem={tenant => (
        <TenantCard tenant={tenant} onPress={() => navigation.navigate('TenantDetail', { id: tenant.id })}>
          <OpenBadge hours={tenant.hours} zone={mall.timeZone} now={now} />
        </TenantCard>
      )}
      empty={
        tenants.items.length === 0
          ? { icon: 'storefront', title: t('directory.empty.title'), message: t('directory.empty.message') }
          : {
              icon: 'search-off',
              title: t('directory.noMatch.title'),
              message: t('directory.noMatch.message'),
              action: { label: t('directory.noMatch.clear'), onPress: showAll },
            }
      }
    />
  );
}
