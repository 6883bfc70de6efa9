import { useState } from 'react';
import { reportsApi } from '../../domain/api/reports';
import { periodsOn } from '../../domain/common/namedPeriods';
import { dateIn } from '../../domain/common/time';
import type { Days } from '../../domain/reports/reports';
import { serverNow } from '../../services/api/serverClock';
import { usePagedResource, useResource } from '../data/useResource';
import { useProgramme } from '../programme/useProgramme';

export type ReportFilter = Days & { mallId?: string; q?: string };

const NOT_STORED = { isStored: false };

/** It starts as this month, in all of the caller's malls. */
export function useReportFilter() {
  const { timeZone } = useProgramme();
  return useState<ReportFilter>(() => periodsOn(dateIn(serverNow(), timeZone)).thisMonth);
}

export const usePointsReport = (query: ReportFilter) => useResource(reportsApi.points, { query }, NOT_STORED);

export const useTenantsReport = (query: ReportFilter) => usePagedResource(reportsApi.tenants, { query }, NOT_STORED);

export const useVouchersReport = (query: ReportFilter) => usePagedResource(reportsApi.vouchers, { query }, NOT_STORED);

export const useAuditLog = (query: ReportFilter) => usePagedResource(reportsApi.audit, { query }, NOT_STORED);
