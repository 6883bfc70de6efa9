import { useTranslation } from 'react-i18next';
import { type ReportName, reportsApi } from '../../domain/api/reports';
import { reportFileName } from '../../domain/reports/reports';
import { useSaveDownload } from '../data/useSaveDownload';
import type { ReportFilter } from './useReports';

export function useDownload(report: ReportName, query: ReportFilter) {
  const { t } = useTranslation();
  return useSaveDownload(reportsApi[report], { query }, reportFileName(t(`reports.names.${report}`), query));
}
