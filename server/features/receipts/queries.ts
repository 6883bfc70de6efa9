import { and, count, desc, eq, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { receiptsApi } from '../../../domain/api/receipts';
import { claimDay } from '../../../domain/claims/claim';
import type { OwnClaim } from '../../../domain/claims/receipt';
import { memberKey } from '../../platform/changes/changeLog';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import type { JsonCall } from '../../platform/http/Router';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { malls, tenants } from '../malls/tables';
import { ofPerson } from '../members/person';
import { bonusesOn } from '../promos/bonuses';
import { holdsItsNumber, type ReceiptRow, receipts } from './tables';

export type Numbered = Pick<ReceiptRow, 'tenantId' | 'purchaseDate' | 'numberKey'>;

/** The claims for one receipt. Those without a number are never the same. */
export const withSameNumber = ({ tenantId, purchaseDate, numberKey }: Record<keyof Numbered, SQLWrapper | string | null>): SQL =>
  sql`(${receipts.tenantId} = ${tenantId} and ${receipts.purchaseDate} = ${purchaseDate} and ${receipts.numberKey} = ${numberKey})`;

const holder = alias(receipts, 'holder');

export const REFUSED_WITH_PHOTO = sql`(${receipts.isRefused} and ${receipts.imageKey} is not null)`;

export const CAN_TAKE_UP = sql<boolean>`(${REFUSED_WITH_PHOTO}
  and not exists (select from receipts holder where ${withSameNumber(holder)} and ${holdsItsNumber(holder)}))`;

const OWN_CLAIM = sql<OwnClaim | null>`case when ${receipts.rejectCode} = 'already_submitted' then (
  select json_build_object('id', ${holder.id}, 'status', ${holder.status}) from receipts holder
  where ${withSameNumber(holder)} and ${holdsItsNumber(holder)} and ${holder.memberId} = ${receipts.memberId}) end`;

const selectReceipts = (db: Database) =>
  db
    .select({
      receipt: receipts,
      tenantName: tenants.name,
      mallName: malls.name,
      canTakeUp: CAN_TAKE_UP,
      ownClaim: OWN_CLAIM,
      bonuses: bonusesOn(receipts.id),
    })
    .from(receipts)
    .innerJoin(tenants, eq(tenants.id, receipts.tenantId))
    .innerJoin(malls, eq(malls.id, receipts.mallId));

export type NamedReceipt = Awaited<ReturnType<typeof selectReceipts>>[number];

export const namedReceipt = async (db: Database, id: string) => firstOrNotFound(await selectReceipts(db).where(eq(receipts.id, id)));

export async function receiptPage(
  db: Database,
  filter: SQL | undefined,
  { cursor, limit }: { cursor?: string; limit: number },
  order: 'oldest' | 'newest' = 'newest'
) {
  const columns = [receipts.createdAt, receipts.id];
  const rows = await selectReceipts(db)
    .where(and(filter, pastCursor(cursor, receipts.createdAt, receipts.id, order === 'oldest')))
    .orderBy(...(order === 'oldest' ? columns : columns.map(desc)))
    .limit(limit + 1);
  return pageOf(rows, limit, ({ receipt }) => [receipt.createdAt, receipt.id]);
}

export const ownReceipt = async (db: Database, memberId: string, id: string): Promise<NamedReceipt> =>
  firstOrNotFound(await selectReceipts(db).where(and(eq(receipts.id, id), eq(receipts.memberId, memberId))));

/** Waits while it is pending. */
export const awaitOwnReceipt = (db: Database, { caller, params, query, watching }: JsonCall<typeof receiptsApi.get>) =>
  watching({ keys: [memberKey(receipts, caller.id)], seconds: query.wait, isUrgent: true }, async watch => {
    for (;;) {
      const named = await ownReceipt(db, caller.id, params.id);
      if (named.receipt.status !== 'pending' || (await watch.next()).length === 0) return named;
    }
  });

export async function dailyQuota(db: Database, ctx: Context, memberId: string) {
  const { startsAt, endsAt } = claimDay(ctx.now(), ctx.programme.timeZone);
  const isToday = and(gte(receipts.createdAt, startsAt), lt(receipts.createdAt, endsAt));
  const { claims } = single(
    await db
      .select({ claims: count() })
      .from(receipts)
      .where(and(ofPerson(receipts.memberId, memberId), eq(receipts.isRefused, false), isToday))
  );
  return { claimsLeft: Math.max(0, ctx.programme.limits.claimsPerDay - claims), resetsAt: endsAt };
}

export async function tenantAndMall(db: Database, tenantId: string) {
  const [shop] = await db
    .select({ tenant: tenants, mall: malls })
    .from(tenants)
    .innerJoin(malls, eq(malls.id, tenants.mallId))
    .where(eq(tenants.id, tenantId));
  return shop;
}

export type Shop = NonNullable<Awaited<ReturnType<typeof tenantAndMall>>>;
