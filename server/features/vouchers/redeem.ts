import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { normalizeCode, type RefusedVoucher } from '../../../domain/vouchers/voucher';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { invalidField, refusal, Refusal } from '../../platform/refusals/Refusal';
import { requireMall } from '../malls/queries';
import { tenants } from '../malls/tables';
import { suspensionOf } from '../members/suspension';
import { members } from '../members/tables';
import { vouchers } from './tables';
import { type PresentedVoucher, presentVoucher, selectVouchers } from './wallet';

async function refusalOf(tx: Database, voucher: PresentedVoucher, mallId: string): Promise<Refusal | null> {
  const { title, mallIds, usedAt, usedAtTenantId, usedAtTenantName, usedAtMallId } = voucher;
  const times = { validUntil: voucher.validUntil.toISOString(), usedAt: usedAt?.toISOString() ?? null };
  const details = { title, mallIds, usedAtTenantId, usedAtTenantName, usedAtMallId, ...times } satisfies RefusedVoucher;
  if (usedAt) {
    const { timeZone } = await requireMall(tx, usedAtMallId ?? mallId);
    return refusal(409, 'already_used', usedAtTenantName ?? '', usedAt, timeZone).with(details);
  }
  if (voucher.status === 'expired') return refusal(409, 'expired').with(details);
  // Asked here, and not marked at the request, so that it also holds for a voucher that was being issued at that moment.
  if (await tx.$count(members, and(eq(members.id, voucher.memberId), isNotNull(members.deletionRequestedAt)))) {
    return refusal(409, 'voided').with(details);
  }
  if (await suspensionOf(tx, voucher.memberId)) return refusal(409, 'suspended.holder').with(details);
  if (mallIds.includes(mallId)) return null;
  return refusal(409, 'wrong_mall').with(details);
}

type Scan = { code: string; tenantId: string };

async function requireCounter(db: Database, staff: Staff, tenantId: string) {
  const [tenant] = await db
    .select()
    .from(tenants)
    .where(and(eq(tenants.id, tenantId), isNull(tenants.archivedAt)));
  if (!tenant) throw invalidField('tenantId', 'no_such_tenant');
  return staff.requireCounter(tenant);
}

/** Holds a voucher that may be used at that tenant, or refuses. */
export async function checkVoucher(tx: Database, ctx: Context, staff: Staff, { code, tenantId }: Scan) {
  const tenant = await requireCounter(tx, staff, tenantId);

  // A second counter waits here, and then reads where and when the first one used it.
  const thisVoucher = eq(vouchers.code, normalizeCode(code));
  const [locked] = await tx.select({ memberId: vouchers.memberId }).from(vouchers).where(thisVoucher).for('no key update');
  if (!locked) throw refusal(404, 'unknown_code');
  if (isOwn(staff, locked)) throw refusal(403, 'own_voucher');

  const voucher = presentVoucher(single(await selectVouchers(tx).where(thisVoucher)), ctx.now());
  const refused = await refusalOf(tx, voucher, tenant.mallId);
  if (refused) throw refused;
  return { voucher, tenant };
}

export async function usesAt(
  db: Database,
  staff: Staff,
  { tenantId, cursor, limit }: { tenantId: string; cursor?: string; limit: number }
) {
  const tenant = await requireCounter(db, staff, tenantId);
  const usedAt = sql`${vouchers.usedAt}`.mapWith(vouchers.issuedAt);
  const rows = await db
    .select({ id: vouchers.id, title: vouchers.title, code: vouchers.code, usedAt })
    .from(vouchers)
    .where(and(eq(vouchers.usedAtTenantId, tenant.id), pastCursor(cursor, vouchers.usedAt, vouchers.id)))
    .orderBy(desc(vouchers.usedAt), desc(vouchers.id))
    .limit(limit + 1);
  return pageOf(rows, limit, use => [use.usedAt, use.id]);
}

export async function redeemVoucher(tx: Database, ctx: Context, staff: Staff, scan: Scan) {
  const { voucher, tenant } = await checkVoucher(tx, ctx, staff, scan);
  const { tenantId } = scan;
  const now = ctx.now();
  const use = { usedAt: now, usedAtTenantId: tenant.id, remindAt: null };
  await tx.update(vouchers).set(use).where(eq(vouchers.id, voucher.id));
  const about = { targetId: voucher.id, mallIds: [tenant.mallId], memberId: voucher.memberId };
  await audit(tx, { staffId: staff.id, action: 'voucher.redeem', ...about, details: { tenantId }, at: now });
  return presentVoucher({ ...voucher, ...use, usedAtTenantName: tenant.name, usedAtMallId: tenant.mallId }, now);
}
