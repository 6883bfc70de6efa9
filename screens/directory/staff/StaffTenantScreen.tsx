import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ResourceView } from '../../../components/ResourceView';
import { Screen } from '../../../components/Screen';
import { useStaffTenants } from '../../../hooks/directory/useTenants';
import { useStaffMalls } from '../../../hooks/malls/useMall';
import type { ScreenProps } from '../../../navigation/types';
import { TenantForm } from './TenantForm';

export function StaffTenantScreen({ navigation, route: { params } }: ScreenProps<'StaffTenant'>) {
  const { t } = useTranslation();
  const mall = useStaffMalls().find(({ id }) => id === params?.mallId);
  const tenants = useStaffTenants(mall?.id);
  const tenant = tenants.items.find(({ id }) => id === params?.id);
  const isNew = !params?.id;
  const toList = () => navigation.popTo('StaffTenants');
  useEffect(() => navigation.setOptions({ title: t(isNew ? 'directory.editor.add' : 'directory.editor.edit') }), [navigation, isNew, t]);

  if (mall && (tenant || isNew)) return <TenantForm key={tenant?.id} mall={mall} tenant={tenant} onSaved={toList} />;
  const action = { label: t('nav.staffTenants'), onPress: toList };
  const missing = <EmptyState icon="storefront" title={t('directory.gone.title')} message={t('directory.gone.message')} action={action} />;
  return <Screen>{mall ? <ResourceView resource={tenants}>{() => missing}</ResourceView> : missing}</Screen>;
}
