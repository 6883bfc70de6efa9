import { reportsApi, todayApi } from '../../../domain/api/reports';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { auditPage } from './audit';
import { forgetUnfinishedDays, sumFinishedDays, verifyDaySums } from './ledgerDays';
import { pointsReport } from './points';
import { scopeOf } from './scope';
import { auditSheet, pointsSheet, tenantsSheet, vouchersSheet } from './sheets';
import { tenantsReport } from './tenants';
import { today } from './today';
import { vouchersReport } from './vouchers';

export const reportsFeature: Feature = {
  routes(router, ctx) {
    router.handleWithCsv(reportsApi.points, { json: call => pointsReport(ctx, scopeOf(ctx, call)), csv: call => pointsSheet(ctx, call) });
    router.handleWithCsv(reportsApi.tenants, {
      json: async call => wholeList(await tenantsReport(ctx, scopeOf(ctx, call))),
      csv: call => tenantsSheet(ctx, call),
    });
    router.handleWithCsv(reportsApi.vouchers, {
      json: call => vouchersReport(ctx, scopeOf(ctx, call)),
      csv: call => vouchersSheet(ctx, call),
    });
    router.handleWithCsv(reportsApi.audit, { json: call => auditPage(ctx, call), csv: call => auditSheet(ctx, call) });
    router.handle(todayApi.get, ({ caller }) => today(ctx, caller));
  },
  nightly: sumFinishedDays,
  rewind: forgetUnfinishedDays,
  verify: verifyDaySums,
};
