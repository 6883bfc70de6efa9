import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { type Counter, normalizeCode, type RefusedVoucher } from '../../../domain/vouchers/voucher';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { invalidField, refusal, Refusal } from '../../platform/refusals/Refusal';
import { requireMall } from '../malls/queries';
import { tenants } from '../malls/tables';
import { suspensionOf } from '../members/suspension';
import { members } from '../members/tables';
import { vouchers } from './tables';
import { type PresentedVoucher, presentVoucher, selectVouchers } from './wallet';

/** A counter that staff may stand at. Customer service has neither id nor name. */
type Place = { id: string | null; name: string | null; mallId: string };

async function refusalOf(tx: Database, voucher: PresentedVoucher, { id, mallId }: Place): Promise<Refusal | null> {
  const { title, mallIds, tenantIds, tenantNames, usedAt, usedAtTenantId, usedAtTenantName, usedAtMallId } = voucher;
  const times = { validUntil: voucher.validUntil.toISOString(), usedAt: usedAt?.toISOString() ?? null };
  const details = { title, mallIds, tenantNames, usedAtTenantId, usedAtTenantName, usedAtMallId, ...times } satisfies RefusedVoucher;
  if (usedAt) {
    const { timeZone } = await requireMall(tx, usedAtMallId ?? mallId);
    return refusal(409, 'already_used', usedAtTenantName, usedAt, timeZone).with(details);
  }
  if (voucher.voidedAt) return refusal(409, 'voided.reversal').with(details);
  if (voucher.status === 'expired') return refusal(409, 'expired').with(details);
  // Asked here, and not marked at the request, so that it also holds for a voucher that was being issued at that moment.
  if (await tx.$count(members, and(eq(members.id, voucher.memberId), isNotNull(members.deletionRequestedAt)))) {
    return refusal(409, 'voided').with(details);
  }
  if (await suspensionOf(tx, voucher.memberId)) return refusal(409, 'suspended.holder').with(details);
  if (tenantIds.length > 0 && !tenantIds.some(tenantId => tenantId === id)) {
    return refusal(409, id ? 'wrong_tenant' : 'wrong_tenant.desk', tenantNames).with(details);
  }
  return mallIds.includes(mallId) ? null : refusal(409, 'wrong_mall').with(details);
}

export type Scan = Counter & { code: string };

export async function requireCounter(db: Database, staff: Staff, { tenantId, mallId }: Counter): Promise<Place> {
  if (!tenantId) {
    if (!mallId && staff.mallIds.length > 1) throw invalidField('mallId', 'missing', 'mallId');
    return staff.requireCounter({ id: null, name: null, mallId: mallId ?? single(staff.mallIds) });
  }
  const [tenant] = await db
    .select()
    .from(tenants)
    .where(and(eq(tenants.id, tenantId), isNull(tenants.archivedAt)));
  if (!tenant) throw invalidField('tenantId', 'no_such_tenant');
  return staff.requireCounter(tenant);
}

/** Holds the voucher with that code, for staff who may stand at that counter. */
export async function takeScanned(tx: Database, ctx: Context, staff: Staff, scan: Scan) {
  const place = await requireCounter(tx, staff, scan);

  // A second counter waits here, and then reads where and when the first one used it.
  const thisVoucher = eq(vouchers.code, normalizeCode(scan.code));
  const [locked] = await tx.select({ memberId: vouchers.memberId }).from(vouchers).where(thisVoucher).for('no key update');
  if (!locked) throw refusal(404, 'unknown_code');
  if (isOwn(staff, locked)) throw refusal(403, 'own_voucher');

  return { voucher: presentVoucher(single(await selectVouchers(tx).where(thisVoucher)), ctx.now()), place };
}

/** Holds a voucher that may be used at that counter, or refuses. */
export async function checkVoucher(tx: Database, ctx: Context, staff: Staff, scan: Scan) {
  const { voucher, place } = await takeScanned(tx, ctx, staff, scan);
  const refused = await refusalOf(tx, voucher, place);
  if (refused) throw refused;
  return { voucher, place };
}

/** What the audit log says of a use, or of its undoing. */
export const aboutUse = ({ id: targetId, memberId }: PresentedVoucher, { id: tenantId, mallId }: Place) => ({
  targetId,
  memberId,
  mallIds: [mallId],
  details: tenantId ? { tenantId } : { isAtDesk: true },
});

export async function redeemVoucher(tx: Database, ctx: Context, staff: Staff, scan: Scan) {
  const { voucher, place } = await checkVoucher(tx, ctx, staff, scan);
  const now = ctx.now();
  const use = { usedAt: now, usedAtTenantId: place.id, usedAtDeskMallId: place.id ? null : place.mallId, remindAt: null };
  await tx.update(vouchers).set(use).where(eq(vouchers.id, voucher.id));
  await audit(tx, { staffId: staff.id, action: 'voucher.redeem', ...aboutUse(voucher, place), at: now });
  return presentVoucher({ ...voucher, ...use, usedAtTenantName: place.name, usedAtMallId: place.mallId }, now);
}
