import { and, eq, lt, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ReceiptStatus } from '../../../domain/claims/claim';
import { earningOf, type Purchase } from '../../../domain/points/earning';
import type { TxnRefType, TxnType } from '../../../domain/points/points';
import { expiringSoon, expirySchedule, type LotDay, tierDrop } from '../../../domain/points/pointsOutlook';
import { tierFor } from '../../../domain/points/tiers';
import { type Context, todayOf } from '../../platform/context/Context';
import { statement } from '../../platform/database/statement';
import { pageOf, readCursor } from '../../platform/http/cursor';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { postExpiries } from '../points/ledger';
import { debtOfPerson } from '../points/standing';
import { pointLots } from '../points/tables';
import { PURCHASE_COLUMNS } from '../receipts/tables';

const value = sql.placeholder;

export const seqSchema = z.int32().positive();
const BEFORE_ALL = 2 ** 31 - 1;

type TxnTuple = [
  seq: number,
  id: string,
  type: TxnType,
  points: number,
  balanceAfter: number,
  refType: TxnRefType | null,
  refId: string | null,
  shortfall: number,
  debtChange: number,
  repaid: number,
  createdAt: string,
  expiresAt: string | null,
  title: string | null,
];

interface Figures {
  balance: number;
  pointsEarned12m: number;
  debt: number;
  days: LotDay[];
  undecided: [status: ReceiptStatus, purchase: Purchase, mallId: string][];
  txns: TxnTuple[];
}

const purchaseFields = Object.entries(PURCHASE_COLUMNS).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);

/** One statement, so that the figures and the rows are of one moment. */
export const readFigures = statement<{ memberId: string; beforeSeq: number; limit: number }, Figures>(
  'points_summary',
  sql`
  select m.points_balance as balance, m.points_earned_12m as "pointsEarned12m", ${debtOfPerson(sql`m.id`)} as debt,
    (select coalesce(json_agg(json_build_array(last_day, remaining, qualifying) order by last_day), '[]') from (
      select last_day, sum(remaining) as remaining, sum(qualifying) as qualifying from (
        select expires_at as last_day, remaining, 0 as qualifying from point_lots where member_id = m.id and is_open
        union all
        select qualifies_until, 0, qualifying from point_lots where member_id = m.id and qualifies_until is not null
      ) ending group by last_day
    ) day) as days,
    (select coalesce(json_agg(json_build_array(status, json_build_object(${sql.join(purchaseFields, sql`, `)}), mall_id)), '[]')
      from receipts where member_id = m.id and status in ('pending', 'in_review')) as undecided,
    (select coalesce(json_agg(json_build_array(seq, id, type, points, balance_after, ref_type, ref_id, shortfall, debt_change, repaid,
      to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), expires_at, title) order by seq desc), '[]') from (
      select * from point_txns where member_id = m.id and seq < ${value('beforeSeq')}::int order by seq desc limit ${value('limit')}::int
    ) page) as txns
  from members m where m.id = ${value('memberId')}::uuid`
);

const postLapsed = (ctx: Context, memberId: string) => ctx.db.transaction(tx => postExpiries(tx, ctx, [memberId]));

/** Posts what has lapsed ahead of the nightly run, so that the rows a member reads add up to the balance they see. */
export async function bringUpToDate(ctx: Context, memberId: string): Promise<void> {
  const hasEnded = or(and(sql`is_open`, lt(pointLots.expiresAt, todayOf(ctx))), lt(pointLots.qualifiesUntil, todayOf(ctx)));
  if ((await ctx.db.$count(pointLots, and(eq(pointLots.memberId, memberId), hasEnded))) > 0) await postLapsed(ctx, memberId);
}

/** Given malls, it counts only the claims that wait there. */
export async function pointsSummary(
  ctx: Context,
  memberId: string,
  { cursor, limit }: { cursor?: string; limit: number },
  mallIds?: string[]
) {
  const today = todayOf(ctx);
  const { tierThresholds } = ctx.programme.limits;
  const beforeSeq = readCursor(cursor, seqSchema) ?? BEFORE_ALL;
  const read = async () => firstOrNotFound(await readFigures(ctx.db, { memberId, beforeSeq, limit: limit + 1 }));
  let figures = await read();
  if (figures.days.some(([lastUsableOn]) => lastUsableOn < today)) {
    await postLapsed(ctx, memberId);
    figures = await read();
  }
  const { balance, pointsEarned12m, debt, days, txns } = figures;
  const undecided = figures.undecided.filter(([, , mallId]) => mallIds?.includes(mallId) ?? true);
  const { items, nextCursor } = pageOf(txns, limit, ([seq]) => seq);
  return {
    balance,
    pointsEarned12m,
    debt,
    tier: tierFor(pointsEarned12m, tierThresholds),
    awaiting: {
      receipts: undecided.length,
      points: undecided.reduce((sum, [, purchase]) => sum + earningOf(purchase).points, 0),
      checking: undecided.filter(([status]) => status === 'pending').length,
    },
    expiringSoon: expiringSoon(days, today),
    expirySchedule: expirySchedule(days),
    tierDrop: tierDrop(days, pointsEarned12m, tierThresholds),
    items: items.map(([, id, type, points, balanceAfter, refType, refId, shortfall, debtChange, repaid, createdAt, expiresAt, title]) => {
      return { id, memberId, type, points, balanceAfter, refType, refId, shortfall, debtChange, repaid, createdAt, expiresAt, title };
    }),
    nextCursor,
  };
}
