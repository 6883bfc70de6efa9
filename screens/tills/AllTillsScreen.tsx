import { useMemo } from 'react';
import { isEarning } from '../../domain/malls/tenant';
import { useTenants } from '../../hooks/directory/useTenants';
import { useTillStandings } from '../../hooks/tills/useTills';
import type { ScreenProps } from '../../navigation/types';
import { MallTenantList, useMallChoice } from '../directory/staff/MallTenantList';
import { TenantCard } from '../directory/TenantCard';
import { TillSummary } from './TillSummary';

export function AllTillsScreen({ navigation }: ScreenProps<'StaffAllTills'>) {
  const choice = useMallChoice();
  const tenants = useTenants(choice.mallId);
  const earning = useMemo(() => tenants.items.filter(isEarning), [tenants.items]);
  const standingOf = useTillStandings(choice.mallId);
  return (
    <MallTenantList
      choice={choice}
      tenants={{ ...tenants, items: earning }}
      renderItem={tenant => (
        <TenantCard tenant={tenant} onPress={() => navigation.navigate('StaffTills', { id: tenant.id })}>
          <TillSummary standing={standingOf(tenant.id)} />
        </TenantCard>
      )}
    />
  );
}
