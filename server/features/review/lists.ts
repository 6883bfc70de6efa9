import { and, count, desc, eq, ilike, inArray, ne, or, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { reviewApi } from '../../../domain/api/review';
import { answerDueAt, duplicateKey, MAX_TOTAL_IDR } from '../../../domain/claims/claim';
import type { ReviewReason } from '../../../domain/claims/reading';
import type { Language } from '../../../domain/common/language';
import { parseRupiah } from '../../../domain/common/money';
import { dateIn } from '../../../domain/common/time';
import { termsOf } from '../../../domain/programme/limits';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { containing } from '../../platform/database/containing';
import { type Database, single } from '../../platform/database/Database';
import type { Call } from '../../platform/http/Router';
import { namesakeOf } from '../malls/aliases';
import { tenants } from '../malls/tables';
import { normalizePhone } from '../members/contact';
import { auditSearch } from '../members/lookUps';
import { amongMembers, hasText } from '../members/search';
import { suspensionOf } from '../members/suspension';
import { members } from '../members/tables';
import { prospectsOn } from '../promos/prospects';
import { isUnseen } from '../receipts/allowance';
import { lookAlikeIds } from '../receipts/fingerprints';
import { presentReceipt } from '../receipts/present';
import { namedReceipt, type NamedReceipt, receiptPage, REFUSED_WITH_PHOTO, withSameNumber } from '../receipts/queries';
import { holdsItsNumber, type ReceiptRow, receipts } from '../receipts/tables';
import { learnFromClaim } from '../receipts/teachTills';
import { recordShown } from './versions';

const RELATED = { limit: 5 };
const IN_REVIEW = sql`${receipts.status} = 'in_review'`;

export const eachReason = sql<ReviewReason>`unnest(${receipts.reviewReasons})`;

/** `answerDueAt`, on rows. */
export const ANSWER_DUE_AT = sql`${receipts.createdAt} + ${receipts.reviewDays} * interval '24 hours'`;

export const presentToStaff = (ctx: Context, { caller, language }: { caller: Staff; language: Language }, named: NamedReceipt) => ({
  ...presentReceipt(ctx, named, language),
  isOverdue: named.receipt.status === 'in_review' && answerDueAt(named.receipt.createdAt, named.receipt) < ctx.now(),
  terms: termsOf(named.receipt),
  isOwn: isOwn(caller, named.receipt),
  isUnseen: isUnseen(named.receipt),
});

export async function learnAndPresent(tx: Database, ctx: Context, call: Parameters<typeof presentToStaff>[1], vouchedFor: NamedReceipt) {
  return { ...presentToStaff(ctx, call, vouchedFor), tillExamples: await learnFromClaim(tx, ctx, vouchedFor.receipt) };
}

/** The claims in the desk's lists, which leave out those that were refused at once. */
export const atTheirMalls = (staff: Staff) => and(staff.reachedIn(receipts.mallId), eq(receipts.isRefused, false));

const atTenant = (tenantId?: string) => (tenantId ? eq(receipts.tenantId, tenantId) : undefined);

const overdueBy = (now: Date) => sql`${ANSWER_DUE_AT} < ${now.toISOString()}`;

export const countWaiting = async (ctx: Context, staff: Staff) =>
  single(
    await ctx.db
      .select({ waiting: count(), overdue: count(sql`nullif(${overdueBy(ctx.now())}, false)`) })
      .from(receipts)
      .where(and(IN_REVIEW, atTheirMalls(staff)))
  );

export async function reviewQueue(ctx: Context, call: Call<typeof reviewApi.queue>) {
  const { tenantId, reason, isOverdue } = call.query;
  const waiting = and(IN_REVIEW, atTheirMalls(call.caller));
  const filter = and(
    waiting,
    atTenant(tenantId),
    reason && sql`${reason} = any(${receipts.reviewReasons})`,
    isOverdue ? overdueBy(ctx.now()) : undefined
  );
  const [page, totals, reasons] = await Promise.all([
    receiptPage(ctx.db, filter, call.query, 'oldest'),
    countWaiting(ctx, call.caller),
    ctx.db
      .select({ reason: eachReason, count: count() })
      .from(receipts)
      .where(waiting)
      .groupBy(sql`1`)
      .orderBy(desc(count()), sql`1`),
  ]);
  await recordShown(
    ctx.db,
    call.caller.id,
    page.items.map(({ receipt }) => receipt)
  );
  return { ...page, items: page.items.map(named => presentToStaff(ctx, call, named)), counts: { ...totals, reasons } };
}

async function matching({ db }: Context, q: string): Promise<SQL | undefined> {
  const ofMembers = async (who: SQL | undefined) => (await amongMembers(db, who))(receipts.memberId);
  if (z.email().safeParse(q).success) return ofMembers(eq(members.email, q.toLowerCase()));
  const part = containing(q);
  const [numberKey, amountIdr, phone] = [duplicateKey(q), parseRupiah(q), normalizePhone(q)];
  const tenantIds = (await db.select({ id: tenants.id }).from(tenants).where(ilike(tenants.name, part))).map(({ id }) => id);
  return or(
    inArray(receipts.tenantId, tenantIds),
    await ofMembers(and(hasText(q), ilike(members.name, part))),
    // A long receipt number can look like a phone number, so both are tried.
    phone ? await ofMembers(eq(members.phone, phone)) : undefined,
    numberKey ? eq(receipts.numberKey, numberKey) : undefined,
    amountIdr && amountIdr <= MAX_TOTAL_IDR ? eq(receipts.amountIdr, amountIdr) : undefined
  );
}

export async function decidedClaims(ctx: Context, call: Call<typeof reviewApi.decided>) {
  const { tenantId, q, outcome } = call.query;
  const statuses = { approved: ['auto_approved', 'approved'], rejected: ['rejected'] } as const;
  const isDecided = inArray(receipts.status, outcome ? [...statuses[outcome]] : Object.values(statuses).flat());
  const filter = and(atTheirMalls(call.caller), isDecided, atTenant(tenantId), q ? await matching(ctx, q) : undefined);
  const page = await receiptPage(ctx.db, filter, call.query);
  const shownIds = page.items.map(({ receipt }) => receipt.memberId);
  if (q) await auditSearch(ctx, call.caller, shownIds);
  return { ...page, items: page.items.map(named => presentToStaff(ctx, call, named)) };
}

async function earlierVersionsOf(db: Database, { earlierVersions }: ReceiptRow) {
  const tenantIds = earlierVersions.map(({ tenantId }) => tenantId);
  const named = await db.select({ id: tenants.id, name: tenants.name }).from(tenants).where(inArray(tenants.id, tenantIds));
  return earlierVersions.map(version => ({ ...version, tenantName: single(named.filter(({ id }) => id === version.tenantId)).name }));
}

/** For any date that staff may correct it to. */
function prospectsOfClaim(ctx: Context, receipt: ReceiptRow) {
  const { purchaseDate, firstSubmittedAt, createdAt, claimWindowDays, mallId } = receipt;
  const sentOn = dateIn(firstSubmittedAt ?? createdAt, ctx.programme.timeZone);
  return prospectsOn(ctx, receipt, purchaseDate > sentOn ? purchaseDate : sentOn, claimWindowDays + 1, mallId);
}

export async function claimCase(ctx: Context, call: Call<typeof reviewApi.get>) {
  const named = await namedReceipt(ctx.db, call.params.id);
  const { id, memberId, mallId, tenantId, reading } = call.caller.require(named.receipt);
  const visible = atTheirMalls(call.caller);
  const isAlike = inArray(receipts.id, lookAlikeIds(ctx.db, named.receipt));
  const isRival = or(holdsItsNumber(receipts), REFUSED_WITH_PHOTO);
  const [member, lookAlikes, elsewhere, recent, duplicates, suspension, namesake] = await Promise.all([
    ctx.db.select().from(members).where(eq(members.id, memberId)),
    receiptPage(ctx.db, and(visible, isAlike), RELATED, 'oldest'),
    ctx.db.$count(receipts, and(isAlike, sql`not ${visible}`)),
    receiptPage(ctx.db, and(visible, eq(receipts.memberId, memberId), ne(receipts.id, id)), RELATED),
    receiptPage(ctx.db, and(call.caller.reachedIn(receipts.mallId), withSameNumber(named.receipt), isRival, ne(receipts.id, id)), RELATED),
    suspensionOf(ctx.db, memberId),
    namesakeOf(ctx.db, { id: tenantId, mallId, name: named.tenantName }, reading?.heading ? [reading.heading] : []),
  ]);
  await recordShown(ctx.db, call.caller.id, [named.receipt]);
  const present = (other: NamedReceipt) => presentToStaff(ctx, call, other);
  return {
    ...present(named),
    earlierVersions: await earlierVersionsOf(ctx.db, named.receipt),
    member: { ...single(member), isSuspended: suspension !== null },
    prospects: named.receipt.status === 'in_review' ? await prospectsOfClaim(ctx, named.receipt) : null,
    headingTenantName: namesake ?? null,
    lookAlikes: lookAlikes.items.map(present),
    lookAlikesElsewhere: elsewhere,
    recentClaims: recent.items.map(present),
    duplicates: duplicates.items.map(present),
  };
}
