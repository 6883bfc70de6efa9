import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ResourceList } from '../../components/ResourceList';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormat } from '../../contexts/useFormat';
import { formatRupiah } from '../../domain/common/money';
import { sum } from '../../domain/common/sum';
import { useVouchersReport } from '../../hooks/reports/useReports';
import { FigureCard, Headline } from './FigureCards';
import type { PaneProps } from './paneProps';

export function VouchersPane({ header, filter }: PaneProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const report = useVouchersReport(filter);
  const { items: vouchers, data: { tenants = [], desks = [] } = {} } = report;
  const worth = (valueIdr: number | null) => (valueIdr ? formatRupiah(valueIdr) : t('reports.vouchers.noValue'));

  const takings = (counter: (typeof desks)[number]) => ({
    figure: formatRupiah(counter.usedValueIdr),
    lines: counter.vouchers.map(({ title, used, valueIdr }): [string, string] => [title, `${format.count(used)} × ${worth(valueIdr)}`]),
  });
  const byTenant = tenants.map(tenant => (
    <FigureCard key={`tenant ${tenant.tenantId}`} title={tenant.tenantName} subtitle={tenant.mallName} {...takings(tenant)} />
  ));
  const byDesk = desks.map(desk => <FigureCard key={`desk ${desk.mallId}`} title={desk.mallName} {...takings(desk)} />);
  const byVoucher = vouchers.map((voucher, index) => (
    <FigureCard
      key={`voucher ${index}`}
      title={voucher.title}
      lines={[
        [t('reports.vouchers.each'), worth(voucher.valueIdr)],
        [t('reports.figures.issued'), format.count(voucher.issued)],
        [t('reports.figures.used'), format.count(voucher.used)],
        [t('reports.figures.expiredUnused'), format.count(voucher.expired)],
      ]}
    />
  ));
  const section = (name: 'tenants' | 'desks' | 'vouchers', cards: typeof byTenant) =>
    cards.length > 0 ? [<SectionHeader key={name} title={t(`reports.sections.${name}`)} />, ...cards] : [];

  const usedWithoutValue = sum(tenants.flatMap(tenant => tenant.vouchers).map(({ valueIdr, used }) => (valueIdr ? 0 : used)));
  const headline = (
    <Headline
      title={t('reports.vouchers.valueUsed')}
      figure={formatRupiah(sum(tenants.map(({ usedValueIdr }) => usedValueIdr)))}
      note={t('reports.vouchers.note', { count: sum(tenants.map(({ used }) => used)) })}
    >
      {usedWithoutValue > 0 && <Banner message={t('reports.vouchers.withoutValue', { count: usedWithoutValue })} />}
    </Headline>
  );

  return (
    <ResourceList
      header={header}
      isReadOnly
      resource={report}
      items={[...section('tenants', byTenant), ...section('desks', byDesk), ...section('vouchers', byVoucher)]}
      keyOf={row => String(row.key)}
      intro={vouchers.length > 0 && headline}
      empty={{ icon: 'confirmation-number', title: t('reports.vouchers.empty'), message: t('reports.emptyMessage') }}
      renderItem={row => row}
    />
  );
}
