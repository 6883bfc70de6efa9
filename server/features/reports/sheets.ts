import type { ReportName } from '../../../domain/api/reports';
import { lastDayOfMonth, TIME_ZONES, wallClock } from '../../../domain/common/time';
import { reportFileName, STATEMENT_FIGURES } from '../../../domain/reports/reports';
import { type Column, REPORT_WORDS } from '../../../locales/server/reports';
import { type Context, todayOf } from '../../platform/context/Context';
import type { Cell, Sheet } from '../../platform/http/csv';
import { listMalls } from '../malls/queries';
import { type AuditCall, auditEntries } from './audit';
import { pointsReport } from './points';
import { laterOf, type ReportCall, scopeOf } from './scope';
import { tenantsReport } from './tenants';
import { vouchersReport } from './vouchers';

// Each report as one table. Where it has several kinds of row, the first column tells them apart.

type Row = Partial<Record<Column, Cell>>;

const VERBATIM: Column[] = ['from', 'to', 'at', 'staffId', 'memberId'];
const AUDIT_ENTRIES_PER_READ = 500;

function sheetOf(ctx: Context, call: ReportCall, report: ReportName, columns: Column[], rows: Iterable<Row> | AsyncIterable<Row>): Sheet {
  const words = REPORT_WORDS[call.caller.language];
  const fileName = reportFileName(words.names[report], { ...call.query, ...scopeOf(ctx, call) });
  return { fileName, columns: columns.map(key => ({ key, header: words.columns[key], isVerbatim: VERBATIM.includes(key) })), rows };
}

export async function pointsSheet(ctx: Context, call: ReportCall): Promise<Sheet> {
  const { sections } = REPORT_WORDS[call.caller.language];
  const { months, malls, expiring, ...total } = await pointsReport(ctx, scopeOf(ctx, call));
  const daysLeftOf = (month: string) => ({ from: laterOf(`${month}-01`, todayOf(ctx)), to: lastDayOfMonth(`${month}-01`) });
  const rows = [
    { section: sections.total, ...total },
    ...malls.map(mall => ({ section: sections.malls, ...mall })),
    ...months.map(month => ({ section: sections.months, ...month })),
    ...expiring.map(({ month, points, valueIdr }) => ({ section: sections.expiring, ...daysLeftOf(month), expiring: points, valueIdr })),
  ];
  return sheetOf(ctx, call, 'points', ['section', 'mallName', 'from', 'to', ...STATEMENT_FIGURES, 'expiring', 'valueIdr'], rows);
}

export async function tenantsSheet(ctx: Context, call: ReportCall): Promise<Sheet> {
  const tenants = await tenantsReport(ctx, scopeOf(ctx, call));
  const rows = tenants.map(({ autoApprovedShare: share, ...row }) => ({ ...row, autoApprovedPercent: share && Math.round(share * 100) }));
  const figures: Column[] = ['claims', 'spendIdr', 'members', 'points', 'autoApproved', 'autoApprovedPercent'];
  return sheetOf(ctx, call, 'tenants', ['tenantName', 'mallName', ...figures, 'tenantId'], rows);
}

export async function vouchersSheet(ctx: Context, call: ReportCall): Promise<Sheet> {
  const { sections } = REPORT_WORDS[call.caller.language];
  const { items, tenants, desks } = await vouchersReport(ctx, scopeOf(ctx, call));
  const takenAt = (counters: typeof desks, section: string) =>
    counters.flatMap(counter =>
      counter.vouchers.map(({ title, valueIdr, used, usedValueIdr }) => ({ section, ...counter, title, valueIdr, used, usedValueIdr }))
    );
  const rows = [
    ...tenants.map(tenant => ({ section: sections.tenants, ...tenant })),
    ...takenAt(tenants, sections.uses),
    ...takenAt(desks, sections.desks),
    ...items.map(voucher => ({ section: sections.vouchers, ...voucher, expiredUnused: voucher.expired })),
  ];
  const figures: Column[] = ['valueIdr', 'issued', 'used', 'expiredUnused', 'usedValueIdr'];
  return sheetOf(ctx, call, 'vouchers', ['section', 'tenantName', 'mallName', 'title', ...figures, 'tenantId'], rows);
}

export async function auditSheet(ctx: Context, call: AuditCall): Promise<Sheet> {
  const { timeZone } = ctx.programme;
  const mallNames = new Map((await listMalls(ctx.db)).map(({ id, name }) => [id, name]));
  async function* rows(): AsyncGenerator<Row> {
    for await (const entry of auditEntries(ctx, call, AUDIT_ENTRIES_PER_READ)) {
      // Changed in place, since a copy of each of a million entries is slow.
      yield Object.assign(entry, {
        at: wallClock(entry.at, timeZone).format('YYYY-MM-DD HH:mm:ss'),
        timeZone: TIME_ZONES[timeZone].label,
        facts: entry.facts.join(' · '),
        mallName: entry.mallIds.map(id => mallNames.get(id)).join(' · '),
      });
    }
  }
  const story: Column[] = ['staffName', 'staffAddress', 'text', 'subject', 'memberName', 'facts', 'mallName'];
  return sheetOf(ctx, call, 'audit', ['at', 'timeZone', ...story, 'action', 'staffId', 'memberId', 'targetId'], rows());
}
