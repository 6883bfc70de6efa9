import { and, eq, isNull } from 'drizzle-orm';
import { type Instant, TIME_ZONES, type TimeZone, wallClock } from '../../../domain/common/time';
import { normalizeCode, type RefusedVoucher } from '../../../domain/vouchers/voucher';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { invalidField, Refusal } from '../../platform/refusals/Refusal';
import { requireMall } from '../malls/queries';
import { tenants } from '../malls/tables';
import { vouchers } from './tables';
import { type PresentedVoucher, presentVoucher, selectVouchers } from './wallet';

/** For messages. Both languages read the day first. */
export const writtenTime = (instant: Instant, zone: TimeZone) =>
  `${wallClock(instant, zone).format('DD/MM/YYYY HH:mm')} ${TIME_ZONES[zone].label}`;

const unknownCode = () => new Refusal(404, 'unknown_code', { en: 'no voucher has this code', id: 'kode voucher tidak dikenal' });

const ownVoucher = () =>
  new Refusal(403, 'own_voucher', {
    en: 'you cannot redeem your own voucher',
    id: 'Anda tidak dapat menukarkan voucher milik sendiri',
  });

async function refusalOf(tx: Database, voucher: PresentedVoucher, mallId: string): Promise<Refusal | null> {
  const { title, mallIds, usedAt, usedAtTenantId, usedAtTenantName, usedAtMallId } = voucher;
  const times = { validUntil: voucher.validUntil.toISOString(), usedAt: usedAt?.toISOString() ?? null };
  const details = { title, mallIds, usedAtTenantId, usedAtTenantName, usedAtMallId, ...times } satisfies RefusedVoucher;
  if (usedAt) {
    const when = writtenTime(usedAt, (await requireMall(tx, usedAtMallId ?? mallId)).timeZone);
    const reasons = { en: `already used at ${usedAtTenantName} on ${when}`, id: `sudah dipakai di ${usedAtTenantName} pada ${when}` };
    return new Refusal(409, 'already_used', reasons, details);
  }
  if (voucher.status === 'expired') return new Refusal(409, 'expired', { en: 'voucher expired', id: 'voucher kedaluwarsa' }, details);
  if (mallIds.includes(mallId)) return null;
  return new Refusal(409, 'wrong_mall', { en: 'not for this mall', id: 'tidak berlaku di mal ini' }, details);
}

export async function redeemVoucher(tx: Database, ctx: Context, staff: Staff, { code, tenantId }: { code: string; tenantId: string }) {
  const [tenant] = await tx
    .select()
    .from(tenants)
    .where(and(eq(tenants.id, tenantId), isNull(tenants.archivedAt)));
  if (!tenant) throw invalidField('tenantId', { en: 'no such tenant', id: 'tenant tidak ditemukan' });
  staff.require(tenant);

  // A second counter waits here, and then reads where and when the first one used it.
  const thisVoucher = eq(vouchers.code, normalizeCode(code));
  const [locked] = await tx.select({ memberId: vouchers.memberId }).from(vouchers).where(thisVoucher).for('no key update');
  if (!locked) throw unknownCode();
  if (isOwn(staff, locked)) throw ownVoucher();

  const now = ctx.now();
  const voucher = presentVoucher(single(await selectVouchers(tx).where(thisVoucher)), now);
  const refusal = await refusalOf(tx, voucher, tenant.mallId);
  if (refusal) throw refusal;

  const use = { usedAt: now, usedAtTenantId: tenant.id, remindAt: null };
  await tx.update(vouchers).set(use).where(thisVoucher);
  await audit(tx, { staffId: staff.id, action: 'voucher.redeem', targetId: voucher.id, details: { tenantId }, at: now });
  return presentVoucher({ ...voucher, ...use, usedAtTenantName: tenant.name, usedAtMallId: tenant.mallId }, now);
}
