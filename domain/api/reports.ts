import {
  auditEntrySchema,
  pointsReportSchema,
  reportQuerySchema,
  tenantFiguresSchema,
  todaySchema,
  vouchersReportSchema,
} from '../reports/reports';
import { endpoint } from './endpoint';
import { listOf, mallQuery, optionalText, pageQuery } from './schemas';

const report = { method: 'GET', access: 'staff', needs: 'reports.read', query: reportQuerySchema, hasCsv: true } as const;

export const reportsApi = {
  points: endpoint({
    ...report,
    path: '/staff/reports/points',
    summary: 'The points outstanding and how they moved, by month and by mall, and what expires in each coming month',
    response: pointsReportSchema,
  }),
  tenants: endpoint({
    ...report,
    path: '/staff/reports/tenants',
    summary: "Each tenant's approved claims by purchase date, less refunds and reversals, the highest spend first, in one page",
    response: listOf(tenantFiguresSchema),
  }),
  vouchers: endpoint({
    ...report,
    path: '/staff/reports/vouchers',
    summary: 'Vouchers issued, used and expired, and the value used at each tenant, in one page',
    response: vouchersReportSchema,
  }),
  audit: endpoint({
    ...report,
    needs: 'audit.read',
    path: '/staff/reports/audit',
    summary: 'Who did what to whom and when, newest first. `q` searches people, actions and records',
    query: reportQuerySchema.extend({ ...pageQuery.shape, q: optionalText(100).optional() }),
    response: listOf(auditEntrySchema),
  }),
};
export type ReportName = keyof typeof reportsApi;

export const todayApi = {
  get: endpoint({
    method: 'GET',
    path: '/staff/today',
    access: 'staff',
    needs: 'today.view',
    summary: "What waits for the caller, and the last week's claims and points",
    query: mallQuery,
    response: todaySchema,
  }),
};
