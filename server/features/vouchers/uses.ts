import { and, desc, eq, sql } from 'drizzle-orm';
import { canUndoUse, type Counter } from '../../../domain/vouchers/voucher';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { refusal } from '../../platform/refusals/Refusal';
import { reminderFor } from './issue';
import { aboutUse, requireCounter, type Scan, takeScanned } from './redeem';
import { vouchers } from './tables';
import { presentVoucher } from './wallet';

export async function usesAt(db: Database, staff: Staff, query: Counter & { cursor?: string; limit: number }) {
  const place = await requireCounter(db, staff, query);
  const isHere = place.id ? eq(vouchers.usedAtTenantId, place.id) : eq(vouchers.usedAtDeskMallId, place.mallId);
  const { id, title, code, valueIdr } = vouchers;
  const rows = await db
    .select({ id, title, code, valueIdr, usedAt: sql`${vouchers.usedAt}`.mapWith(vouchers.issuedAt) })
    .from(vouchers)
    .where(and(isHere, pastCursor(query.cursor, vouchers.usedAt, id)))
    .orderBy(desc(vouchers.usedAt), desc(id))
    .limit(query.limit + 1);
  return pageOf(rows, query.limit, use => [use.usedAt, use.id]);
}

export async function undoUse(tx: Database, ctx: Context, staff: Staff, scan: Scan & { usedAt?: string }) {
  const { voucher, place } = await takeScanned(tx, ctx, staff, scan);
  const { usedAt } = voucher;
  const wasHere = voucher.usedAtTenantId === place.id && voucher.usedAtMallId === place.mallId;
  const isThatUse = usedAt && wasHere && usedAt.getTime() === new Date(scan.usedAt ?? usedAt).getTime();
  if (!isThatUse) throw refusal(409, 'not_used_here');
  const now = ctx.now();
  if (!canUndoUse(usedAt, now)) throw refusal(409, 'too_late_to_undo');

  const unused = { usedAt: null, usedAtTenantId: null, usedAtDeskMallId: null, remindAt: reminderFor(voucher.validUntil) };
  await tx.update(vouchers).set(unused).where(eq(vouchers.id, voucher.id));
  await audit(tx, { staffId: staff.id, action: 'voucher.undo', ...aboutUse(voucher, place), at: now });
  return presentVoucher({ ...voucher, ...unused, usedAtTenantName: null, usedAtMallId: null }, now);
}
