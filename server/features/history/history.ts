import { and, desc, eq, gte, inArray, isNull, lt, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { instantInputSchema } from '../../../domain/api/schemas';
import { isUndecided } from '../../../domain/claims/claim';
import type { Language } from '../../../domain/common/language';
import { addDays, dateIn, instantAt, TIME_ZONES } from '../../../domain/common/time';
import { earningOf } from '../../../domain/points/earning';
import { type HistoryEntry, type HistoryFilter, type MonthTotal, STATUSES_FOR } from '../../../domain/points/history';
import { staffReasonIn } from '../../../locales/server/rejections';
import type { Context } from '../../platform/context/Context';
import { pageOf, readCursor } from '../../platform/http/cursor';
import { tenants } from '../malls/tables';
import { BONUS, GIVEN_BACK, OPENING, pointLots, pointNotes, pointTxns } from '../points/tables';
import { IS_WITHDRAWN, PURCHASE_COLUMNS, receipts } from '../receipts/tables';
import { bringUpToDate, seqSchema } from './summary';

const BROUGHT_OVER = { preset: 'brought_over', typed: null } as const;
const EXPIRED_EARLY = { preset: 'expired_early', typed: null } as const;

/** The last entry of a page: a ledger row's `seq`, which tells no time, or a receipt's instant and id. Within an instant the rows come first. */
const positionSchema = z.union([seqSchema, z.tuple([instantInputSchema, z.guid()])]);
type Position = z.infer<typeof positionSchema>;
/** `at` orders the entries, since staff see only the date of another mall's row. */
type Placed = HistoryEntry & { position: Position; at: Date };

/** Whose history it is, and the language of whoever reads it. */
export interface HistoryOf {
  memberId: string;
  language: Language;
  /** For staff, the malls whose rows they may read. */
  mallIds?: string[];
}

export const isReceiptOfTxn = eq(receipts.id, sql`case when ${pointTxns.refType} = 'receipt' then ${pointTxns.refId}::uuid end`);

export function monthOfTxn(ctx: Context): SQL<string> {
  const offset = sql.raw(`interval '${TIME_ZONES[ctx.programme.timeZone].offsetMinutes} minutes'`);
  return sql`to_char(${pointTxns.createdAt} at time zone ${offset}, 'YYYY-MM')`;
}

export const sumWhere = (figure: PgColumn | SQL, condition: SQL | undefined) =>
  sql`coalesce(sum(${figure}) filter (where ${condition}), 0)`.mapWith(Number);

export function withinDays(ctx: Context, instant: PgColumn, { from, to }: Pick<HistoryFilter, 'from' | 'to'>) {
  const startOf = (date: string) => instantAt(date, '00:00', ctx.programme.timeZone);
  return and(from ? gte(instant, startOf(from)) : undefined, to ? lt(instant, startOf(addDays(to, 1))) : undefined);
}

function txnsMatching(ctx: Context, { memberId, mallIds }: HistoryOf, { type, status, mallId, ...period }: HistoryFilter) {
  return and(
    eq(pointTxns.memberId, memberId),
    type && eq(pointTxns.type, type),
    status && and(eq(pointTxns.type, 'earn'), inArray(receipts.status, STATUSES_FOR[status])),
    mallId ? eq(pointTxns.mallId, mallId) : undefined,
    // Whether a filter leaves another mall's row would tell what it is.
    mallIds && (type ?? status ?? mallId) ? inArray(pointTxns.mallId, mallIds) : undefined,
    withinDays(ctx, pointTxns.createdAt, period)
  );
}

const NO_DETAILS = {
  shortfall: 0,
  debtChange: 0,
  repaid: 0,
  expiresAt: null,
  reason: null,
  opening: null,
  bonus: null,
  isGivenBack: false,
};
const NOT_POSTED = { ...NO_DETAILS, isElsewhere: false, type: 'earn', refType: 'receipt', balanceAfter: null } as const;
const ELSEWHERE = {
  ...NO_DETAILS,
  isElsewhere: true,
  type: 'adjust',
  refType: null,
  refId: null,
  title: null,
  mallId: null,
  receipt: null,
} as const;

async function postedEntries(ctx: Context, of: HistoryOf, filter: HistoryFilter, after: Position | undefined, limit: number) {
  const isOlder = typeof after === 'number' ? lt(pointTxns.seq, after) : after && lt(pointTxns.createdAt, new Date(after[0]));
  const rows = await ctx.db
    .select({
      txn: pointTxns,
      receipt: { status: receipts.status, amountIdr: receipts.amountIdr, refundedIdr: receipts.refundedIdr },
      tenant: { name: tenants.name, category: tenants.category },
      opening: { tierPoints: pointLots.qualifying },
      preset: pointNotes.preset,
      typed: pointNotes.reason,
    })
    .from(pointTxns)
    .leftJoin(receipts, isReceiptOfTxn)
    .leftJoin(tenants, eq(tenants.id, receipts.tenantId))
    .leftJoin(pointLots, and(eq(pointTxns.refPart, OPENING), eq(pointLots.txnId, pointTxns.id)))
    .leftJoin(pointNotes, eq(pointNotes.txnId, pointTxns.id))
    .where(and(txnsMatching(ctx, of, filter), isOlder))
    .orderBy(desc(pointTxns.seq))
    .limit(limit);
  let latest = Infinity;
  return rows.map(({ txn, receipt, tenant, opening, ...note }): Placed => {
    // A row that a wrong clock dated ahead is shown no later than those that were posted after it.
    latest = Math.min(latest, +txn.createdAt);
    const at = new Date(latest);
    const createdAt = at.toISOString();
    const { id, points, balanceAfter } = txn;
    const date = dateIn(createdAt, ctx.programme.timeZone);
    const placed = { id, points, balanceAfter, date, position: txn.seq, at };
    if (of.mallIds?.includes(txn.mallId) === false) {
      return { ...ELSEWHERE, ...placed, createdAt: instantAt(date, '00:00', ctx.programme.timeZone).toISOString() };
    }
    const isGivenBack = txn.refPart.startsWith(GIVEN_BACK);
    return {
      ...txn,
      ...placed,
      createdAt,
      isElsewhere: false,
      title: txn.title ?? tenant?.name ?? null,
      bonus: tenant && txn.refPart.startsWith(BONUS) ? { tenantName: tenant.name } : null,
      reason: staffReasonIn(of.language, opening ? BROUGHT_OVER : isGivenBack ? EXPIRED_EARLY : note) || null,
      opening,
      isGivenBack,
      receipt: receipt && tenant && { ...receipt, isWithdrawn: false, category: tenant.category },
    };
  });
}

async function unpostedEntries(
  ctx: Context,
  { memberId, mallIds }: HistoryOf,
  filter: HistoryFilter,
  after: Position | undefined,
  limit: number
) {
  const { type = 'earn', status, mallId } = filter;
  if (type !== 'earn' || status === 'approved') return [];
  const isOlder =
    typeof after === 'number'
      ? sql`${receipts.createdAt} <= (select created_at from point_txns where member_id = ${memberId}::uuid and seq = ${after})`
      : after && sql`(${receipts.createdAt}, ${receipts.id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`;
  const rows = await ctx.db
    .select({
      id: receipts.id,
      mallId: receipts.mallId,
      at: receipts.createdAt,
      status: receipts.status,
      ...PURCHASE_COLUMNS,
      refundedIdr: receipts.refundedIdr,
      isWithdrawn: IS_WITHDRAWN,
      title: tenants.name,
      category: tenants.category,
    })
    .from(receipts)
    .innerJoin(tenants, eq(tenants.id, receipts.tenantId))
    .where(
      and(
        eq(receipts.memberId, memberId),
        inArray(receipts.status, status ? STATUSES_FOR[status] : [...STATUSES_FOR.waiting, ...STATUSES_FOR.rejected]),
        isNull(receipts.reversedAt),
        mallIds && inArray(receipts.mallId, mallIds),
        mallId ? eq(receipts.mallId, mallId) : undefined,
        withinDays(ctx, receipts.createdAt, filter),
        isOlder
      )
    )
    .orderBy(desc(receipts.createdAt), desc(receipts.id))
    .limit(limit);
  return rows.map(({ id, mallId, at, title, ...receipt }): Placed => {
    const createdAt = at.toISOString();
    const points = isUndecided(receipt.status) ? earningOf(receipt).points : 0;
    const date = dateIn(at, ctx.programme.timeZone);
    return { ...NOT_POSTED, id, refId: id, createdAt, position: [createdAt, id], at, date, points, title, mallId, receipt };
  });
}

function monthTotals(ctx: Context, of: HistoryOf, filter: HistoryFilter): Promise<MonthTotal[]> {
  const month = monthOfTxn(ctx);
  const { points } = pointTxns;
  return ctx.db
    .select({ month, credited: sumWhere(points, sql`${points} > 0`), debited: sumWhere(sql`-${points}`, lt(points, 0)) })
    .from(pointTxns)
    .leftJoin(receipts, isReceiptOfTxn)
    .where(txnsMatching(ctx, of, filter))
    .groupBy(month)
    .orderBy(desc(month));
}

export async function historyPage(ctx: Context, of: HistoryOf, filter: HistoryFilter, after: Position | undefined, limit: number) {
  // Receipts first: one that is approved in between is then read twice, not missed, and its posted entry wins.
  const unposted = await unpostedEntries(ctx, of, filter, after, limit + 1);
  const posted = await postedEntries(ctx, of, filter, after, limit + 1);
  const entries = [...posted, ...unposted.filter(({ id }) => !posted.some(({ refId }) => refId === id))];
  // The sort is stable, so it keeps the order within each instant.
  entries.sort((a, b) => b.at.getTime() - a.at.getTime());
  return pageOf(entries, limit, entry => entry.position);
}

export async function history(
  ctx: Context,
  of: HistoryOf,
  { cursor, limit, ...filter }: HistoryFilter & { cursor?: string; limit: number }
) {
  const after = readCursor(cursor, positionSchema);
  if (!after) await bringUpToDate(ctx, of.memberId);
  const page = await historyPage(ctx, of, filter, after, limit);
  return { ...page, months: after ? [] : await monthTotals(ctx, of, filter) };
}
