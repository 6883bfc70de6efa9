import type { ReactNode } from 'react';
import type { ReportFilter } from '../../hooks/reports/useReports';

export interface PaneProps {
  header: ReactNode;
  filter: ReportFilter;
}
