import { and, desc, eq, sql } from 'drizzle-orm';
import { canUndoUse } from '../../../domain/vouchers/voucher';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { refusal } from '../../platform/refusals/Refusal';
import { reminderFor } from './issue';
import { requireCounter, type Scan, takeScanned } from './redeem';
import { vouchers } from './tables';
import { presentVoucher } from './wallet';

export async function usesAt(db: Database, staff: Staff, query: { tenantId: string; cursor?: string; limit: number }) {
  const tenant = await requireCounter(db, staff, query.tenantId);
  const { id, title, code, valueIdr } = vouchers;
  const rows = await db
    .select({ id, title, code, valueIdr, usedAt: sql`${vouchers.usedAt}`.mapWith(vouchers.issuedAt) })
    .from(vouchers)
    .where(and(eq(vouchers.usedAtTenantId, tenant.id), pastCursor(query.cursor, vouchers.usedAt, id)))
    .orderBy(desc(vouchers.usedAt), desc(id))
    .limit(query.limit + 1);
  return pageOf(rows, query.limit, use => [use.usedAt, use.id]);
}

export async function undoUse(tx: Database, ctx: Context, staff: Staff, scan: Scan & { usedAt?: string }) {
  const { voucher, tenant } = await takeScanned(tx, ctx, staff, scan);
  const { usedAt } = voucher;
  const isThatUse = usedAt && voucher.usedAtTenantId === tenant.id && usedAt.getTime() === new Date(scan.usedAt ?? usedAt).getTime();
  if (!isThatUse) throw refusal(409, 'not_used_here');
  const now = ctx.now();
  if (!canUndoUse(usedAt, now)) throw refusal(409, 'too_late_to_undo');

  const unused = { usedAt: null, usedAtTenantId: null, remindAt: reminderFor(voucher.validUntil) };
  await tx.update(vouchers).set(unused).where(eq(vouchers.id, voucher.id));
  const about = { targetId: voucher.id, mallIds: [tenant.mallId], memberId: voucher.memberId };
  await audit(tx, { staffId: staff.id, action: 'voucher.undo', ...about, details: { tenantId: tenant.id }, at: now });
  return presentVoucher({ ...voucher, ...unused, usedAtTenantName: null, usedAtMallId: null }, now);
}
