import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useReportFilter } from '../../hooks/reports/useReports';
import { PointsPane } from './PointsPane';
import { ReportControls } from './ReportControls';
import { TenantsPane } from './TenantsPane';
import { VouchersPane } from './VouchersPane';

const PANES = { points: PointsPane, tenants: TenantsPane, vouchers: VouchersPane };
const REPORTS = Object.keys(PANES) as (keyof typeof PANES)[];

export function ReportsScreen() {
  const { t } = useTranslation();
  const [report, setReport] = useState<keyof typeof PANES>('points');
  const [filter, setFilter] = useReportFilter();
  const Pane = PANES[report];
  const header = (
    <>
      <SegmentedTabs options={REPORTS.map(value => ({ value, label: t(`reports.names.${value}`) }))} value={report} onChange={setReport} />
      <ReportControls report={report} filter={filter} onChange={setFilter} />
    </>
  );
  return <Pane header={header} filter={filter} />;
}
