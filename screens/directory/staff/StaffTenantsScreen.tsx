import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StatusBadge } from '../../../components/StatusBadge';
import { isEarning } from '../../../domain/malls/tenant';
import { useStaffTenants } from '../../../hooks/directory/useTenants';
import { useTillStandings } from '../../../hooks/tills/useTills';
import type { ScreenProps } from '../../../navigation/types';
import { TillSummary } from '../../tills/TillSummary';
import { TenantCard } from '../TenantCard';
import { MallTenantList, useMallChoice } from './MallTenantList';

export function StaffTenantsScreen({ navigation }: ScreenProps<'StaffTenants'>) {
  const { t } = useTranslation();
  const choice = useMallChoice();
  const { mallId } = choice;
  const standingOf = useTillStandings(mallId);
  const edit = (id?: string) => mallId && navigation.navigate('StaffTenant', { mallId, ...(id && { id }) });

  return (
    <MallTenantList
      choice={choice}
      tenants={useStaffTenants(mallId)}
      emptyMessage={t('directory.editor.empty')}
      footer={<Button icon="add" label={t('directory.editor.add')} onPress={() => edit()} />}
      renderItem={tenant => (
        <TenantCard tenant={tenant} onPress={() => edit(tenant.id)}>
          {tenant.isArchived && <StatusBadge label={t('directory.editor.archived')} />}
          {!tenant.isArchived &&
            (isEarning(tenant) ? <TillSummary standing={standingOf(tenant.id)} /> : <StatusBadge label={t('directory.noPoints')} />)}
        </TenantCard>
      )}
    />
  );
}
