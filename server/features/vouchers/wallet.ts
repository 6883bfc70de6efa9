import { and, desc, eq, getTableColumns, gte, inArray, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { addMs } from '../../../domain/common/time';
import { voucherStatus, type VoucherStatus } from '../../../domain/vouchers/voucher';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { tenants } from '../malls/tables';
import { ofPerson } from '../members/person';
import { type VoucherRow, vouchers, voucherTemplates } from './tables';

/** `voucherStatus`, as a condition on rows. */
export function inStatus(status: VoucherStatus, now: Date): SQL | undefined {
  if (status === 'used') return isNotNull(vouchers.usedAt);
  return and(isNull(vouchers.usedAt), (status === 'active' ? gte : lt)(vouchers.validUntil, now));
}

const tenantNames = sql<string[]>`array(select shop.name from tenants shop where shop.id = any(vouchers.tenant_ids) order by shop.name)`;

const usedAtMallId = sql<string | null>`coalesce(${tenants.mallId}, ${vouchers.usedAtDeskMallId})`;

export const selectVouchers = (db: Database) =>
  db
    .select({ ...getTableColumns(vouchers), tenantNames, usedAtTenantName: tenants.name, usedAtMallId })
    .from(vouchers)
    .leftJoin(tenants, eq(tenants.id, vouchers.usedAtTenantId));

/** A voucher as the API answers it. */
export const presentVoucher = (
  row: VoucherRow & { tenantNames?: string[]; usedAtTenantName?: string | null; usedAtMallId?: string | null },
  now: Date
) => ({
  tenantNames: [],
  usedAtTenantName: null,
  usedAtMallId: null,
  ...row,
  status: voucherStatus(row, now),
});
export type PresentedVoucher = ReturnType<typeof presentVoucher>;

/** An active voucher's end lies ahead, so this order puts them all on the first page, which the phone keeps. */
const endOfUse = sql`coalesce(${vouchers.usedAt}, ${vouchers.validUntil})`;

export async function listVouchers(ctx: Context, memberId: string, query: { status?: VoucherStatus; cursor?: string; limit: number }) {
  const now = ctx.now();
  const rows = await selectVouchers(ctx.db)
    .where(
      and(eq(vouchers.memberId, memberId), query.status && inStatus(query.status, now), pastCursor(query.cursor, endOfUse, vouchers.id))
    )
    .orderBy(desc(endOfUse), desc(vouchers.id))
    .limit(query.limit + 1);
  const presented = rows.map(row => presentVoucher(row, now));
  return pageOf(presented, query.limit, row => [row.usedAt ?? row.validUntil, row.id]);
}

export async function getVoucher(ctx: Context, memberId: string, id: string) {
  return presentVoucher(
    firstOrNotFound(await selectVouchers(ctx.db).where(and(eq(vouchers.id, id), eq(vouchers.memberId, memberId)))),
    ctx.now()
  );
}

export const countActiveVouchers = (db: Database, ctx: Context, memberId: string): Promise<number> =>
  db.$count(vouchers, and(eq(vouchers.memberId, memberId), inStatus('active', ctx.now())));

/** Takes back up to so many of a person's unused vouchers of a promo, the latest first, and frees their place under the limits. */
export async function takeBackVouchers(tx: Database, ctx: Context, of: { memberId: string; promoId: string }, most: number) {
  const latest = tx
    .select({ id: vouchers.id })
    .from(vouchers)
    .where(
      and(ofPerson(vouchers.memberId, of.memberId), eq(vouchers.promoId, of.promoId), isNull(vouchers.usedAt), isNull(vouchers.voidedAt))
    )
    .orderBy(desc(vouchers.issuedAt))
    .limit(most)
    .for('no key update');
  const voidedAt = ctx.now();
  const validUntil = sql`least(${vouchers.validUntil}, ${addMs(voidedAt, -1).toISOString()})`;
  const voided = await tx.update(vouchers).set({ voidedAt, validUntil, remindAt: null }).where(inArray(vouchers.id, latest)).returning();
  const oneFewer = { issued: sql`${voucherTemplates.issued} - 1` };
  for (const { templateId } of voided)
    await tx
      .update(voucherTemplates)
      .set(oneFewer)
      .where(eq(voucherTemplates.id, String(templateId)));
  return voided;
}

/** The rows stay, since the issued counts rest on them, but no code of an erased member can be used. */
export async function voidVouchers(tx: Database, memberId: string): Promise<void> {
  await tx
    .update(vouchers)
    .set({ validUntil: vouchers.issuedAt, remindAt: null })
    .where(and(eq(vouchers.memberId, memberId), isNull(vouchers.usedAt)));
}
