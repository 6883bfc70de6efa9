import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { type ReportName, reportsApi } from '../../domain/api/reports';
import { reportFileName } from '../../domain/reports/reports';
import { ApiError } from '../../services/api/ApiError';
import { saveCsv } from '../../services/reports/saveCsv';
import type { ReportFilter } from './useReports';

export function useDownload(report: ReportName, query: ReportFilter) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function run() {
    setIsPending(true);
    try {
      const name = await saveCsv(reportsApi[report], { query }, reportFileName(t(`reports.names.${report}`), query));
      toast(name ? { tone: 'success', message: t('reports.saved', { name }) } : null);
    } catch (error) {
      toast({ tone: 'error', message: error instanceof ApiError ? error.message : t('reports.notSaved') });
    }
    setIsPending(false);
  }

  return { run, isPending };
}
