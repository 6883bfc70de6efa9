import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Tenant } from '../../domain/malls/tenant';
import { TenantLogo } from './TenantLogo';

export function TenantCard({ tenant, onPress, children }: { tenant: Tenant; onPress: () => void; children?: ReactNode }) {
  const { t } = useTranslation();
  const { name, category, floor, unit } = tenant;
  const subtitle = `${t(`common.category.${category}`)} · ${t('directory.location', { floor, unit })}`;
  return (
    <Card isFlush>
      <ListRow title={name} subtitle={subtitle} leading={<TenantLogo tenant={tenant} />} trailing={null} onPress={onPress}>
        {children}
      </ListRow>
    </Card>
  );
}
