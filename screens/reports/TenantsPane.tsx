import { useTranslation } from 'react-i18next';
import { ResourceList } from '../../components/ResourceList';
import { useFormat } from '../../contexts/useFormat';
import { formatRupiah } from '../../domain/common/money';
import { sum } from '../../domain/common/sum';
import { useTenantsReport } from '../../hooks/reports/useReports';
import { FigureCard, Headline, type Line } from './FigureCards';
import type { PaneProps } from './paneProps';

const COUNTS = ['claims', 'members', 'points'] as const;

export function TenantsPane({ header, filter }: PaneProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const report = useTenantsReport(filter);
  const tenants = report.items.filter(({ claims }) => claims > 0);
  const total = (figure: 'spendIdr' | 'claims') => sum(tenants.map(tenant => tenant[figure]));
  const note = t('reports.tenants.note', { count: total('claims') });
  return (
    <ResourceList
      header={header}
      isReadOnly
      resource={report}
      items={tenants}
      keyOf={tenant => tenant.tenantId}
      intro={tenants.length > 0 && <Headline title={t('reports.tenants.spend')} figure={formatRupiah(total('spendIdr'))} note={note} />}
      empty={{ icon: 'storefront', title: t('reports.tenants.empty'), message: t('reports.emptyMessage') }}
      renderItem={tenant => (
        <FigureCard
          title={tenant.tenantName}
          subtitle={tenant.mallName}
          figure={formatRupiah(tenant.spendIdr)}
          lines={[
            ...COUNTS.map((name): Line => [t(`reports.figures.${name}`), format.count(tenant[name])]),
            [t('reports.figures.autoApproved'), `${Math.round(100 * (tenant.autoApprovedShare ?? 0))}%`],
          ]}
        />
      )}
    />
  );
}
