import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Select } from '../../../components/form/Select';
import { ResourceView } from '../../../components/ResourceView';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Counter } from '../../../domain/vouchers/voucher';
import { useCounter } from '../../../hooks/vouchers/useCounter';

/** Asks which counter this device stands at, and shows what belongs to it. */
export function AtCounter({ children }: { children: (counter: Counter) => ReactNode }) {
  const { t } = useTranslation();
  const { resource, counters, counter, choose } = useCounter();
  const options = counters.map(({ id, mall, tenant }) =>
    tenant
      ? { value: id, label: tenant.name, detail: `${mall.name} · ${tenant.unit}` }
      : { value: id, label: `${t('vouchers.desk')} · ${mall.name}` }
  );
  return (
    <Screen>
      <ResourceView resource={resource}>
        {() => (
          <>
            {options.length === 1 ? (
              <SectionHeader title={options[0]?.label ?? ''} />
            ) : (
              <Select label={t('vouchers.redeem.counter')} options={options} value={counter?.id} onChange={choose} />
            )}
            {counter ? (
              children({ tenantId: counter.tenant?.id, mallId: counter.mall.id })
            ) : (
              <EmptyState
                icon="qr-code-scanner"
                title={t('vouchers.redeem.chooseCounter')}
                message={t('vouchers.redeem.chooseCounterMessage')}
              />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
