import { and, desc, eq, getTableColumns, gte, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { voucherStatus, type VoucherStatus } from '../../../domain/vouchers/voucher';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { tenants } from '../malls/tables';
import { type VoucherRow, vouchers } from './tables';

/** `voucherStatus`, as a condition on rows. */
export function inStatus(status: VoucherStatus, now: Date): SQL | undefined {
  if (status === 'used') return isNotNull(vouchers.usedAt);
  return and(isNull(vouchers.usedAt), (status === 'active' ? gte : lt)(vouchers.validUntil, now));
}

export const selectVouchers = (db: Database) =>
  db
    .select({ ...getTableColumns(vouchers), usedAtTenantName: tenants.name, usedAtMallId: tenants.mallId })
    .from(vouchers)
    .leftJoin(tenants, eq(tenants.id, vouchers.usedAtTenantId));

/** A voucher as the API answers it. */
export const presentVoucher = (row: VoucherRow & { usedAtTenantName?: string | null; usedAtMallId?: string | null }, now: Date) => ({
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

/** The rows stay, since the issued counts rest on them, but no code of an erased member can be used. */
export async function voidVouchers(tx: Database, memberId: string): Promise<void> {
  await tx
    .update(vouchers)
    .set({ validUntil: vouchers.issuedAt, remindAt: null })
    .where(and(eq(vouchers.memberId, memberId), isNull(vouchers.usedAt)));
}
