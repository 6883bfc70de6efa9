import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Select } from '../../../components/form/Select';
import { ResourceView } from '../../../components/ResourceView';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useMall } from '../../../hooks/malls/useMall';
import { useCounter } from '../../../hooks/vouchers/useCounter';

/** Asks which tenant this device stands at, and shows what belongs to it. */
export function AtCounter({ children }: { children: (tenantId: string) => ReactNode }) {
  const { t } = useTranslation();
  const { malls } = useMall();
  const { resource, tenants, tenant, choose } = useCounter();
  const options = tenants.map(({ id, name, mallId, unit }) => ({
    value: id,
    label: name,
    detail: `${malls.find(mall => mall.id === mallId)?.name} · ${unit}`,
  }));
  return (
    <Screen>
      <ResourceView resource={resource}>
        {() => (
          <>
            {tenants.length === 1 ? (
              <SectionHeader title={tenant?.name ?? ''} />
            ) : (
              <Select label={t('nav.tenant')} options={options} value={tenant?.id} onChange={choose} />
            )}
            {tenant ? (
              children(tenant.id)
            ) : (
              <EmptyState
                icon="qr-code-scanner"
                title={t('vouchers.redeem.chooseTenant')}
                message={t('vouchers.redeem.chooseTenantMessage')}
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
