import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { endsAfterStart } from '../../../domain/common/period';
import { addMs } from '../../../domain/common/time';
import { type PromoChanges, type PromoInput, promoPhase } from '../../../domain/promos/promo';
import type { AuditAction } from '../../../locales/server/auditActions';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { endsBeforeStart, invalidField, refusal } from '../../platform/refusals/Refusal';
import { tenants } from '../malls/tables';
import { requireTemplate } from '../vouchers/templates';
import { getStaffPromo } from './staffList';
import { type PromoRow, promos } from './tables';

type NewPromo = typeof promos.$inferInsert & { mallIds: string[] };

/** Whatever a promo points at must exist, and belong to its malls. */
async function checkPromo(tx: Database, ctx: Context, staff: Staff, promo: NewPromo, before?: PromoRow): Promise<void> {
  const { mallIds, tenantId, voucherTemplateId, imageKey } = promo;
  if (!endsAfterStart(promo)) throw endsBeforeStart();
  if (tenantId && (await tx.$count(tenants, and(eq(tenants.id, tenantId), inArray(tenants.mallId, mallIds)))) === 0) {
    throw invalidField('tenantId', 'tenant_outside_promo');
  }
  if (voucherTemplateId && (voucherTemplateId !== before?.voucherTemplateId || mallIds.join() !== before.mallIds.join())) {
    const template = await requireTemplate(tx, staff, voucherTemplateId);
    if (!mallIds.some(mallId => template.mallIds.includes(mallId))) {
      throw invalidField('voucherTemplateId', 'template_outside_promo');
    }
  }
  if (imageKey && imageKey !== before?.imageKey && !(imageKey.startsWith('promo-') && (await ctx.media.get(imageKey)))) {
    throw invalidField('imageKey', 'no_such_artwork');
  }
}

async function lockPromo(tx: Database, staff: Staff, id: string): Promise<PromoRow> {
  const thisPromo = and(eq(promos.id, id), isNull(promos.archivedAt));
  return staff.requireFirst(await tx.select().from(promos).where(thisPromo).for('no key update'));
}

async function write(
  tx: Database,
  ctx: Context,
  staff: Staff,
  action: AuditAction,
  { id, mallIds }: PromoRow,
  columns: Partial<PromoRow>
): Promise<void> {
  await tx.update(promos).set(columns).where(eq(promos.id, id));
  await audit(tx, { staffId: staff.id, action, targetId: id, mallIds: [...mallIds, ...(columns.mallIds ?? [])], at: ctx.now() });
}

const asColumns = ({ mallIds, startsAt, endsAt }: Pick<PromoInput | PromoRow, 'mallIds' | 'startsAt' | 'endsAt'>) => ({
  mallIds: [...new Set(mallIds)],
  startsAt: new Date(startsAt),
  endsAt: new Date(endsAt),
});

export async function createPromo(tx: Database, ctx: Context, staff: Staff, input: PromoInput) {
  const promo = { ...input, ...asColumns(input), id: randomUUID(), createdAt: ctx.now() };
  await checkPromo(tx, ctx, staff, promo);
  await tx.insert(promos).values(promo);
  await audit(tx, { staffId: staff.id, action: 'promo.create', targetId: promo.id, mallIds: promo.mallIds, at: ctx.now() });
  return getStaffPromo(tx, staff, promo.id);
}

export async function updatePromo(tx: Database, ctx: Context, staff: Staff, id: string, changes: PromoChanges) {
  const before = await lockPromo(tx, staff, id);
  const changed = { ...before, ...changes };
  const promo = { ...changed, ...asColumns(changed) };
  await checkPromo(tx, ctx, staff, promo, before);
  // A promo that begins to run again is announced again, to those who have not heard of it.
  if (promoPhase(before, ctx.now()) !== 'live') promo.announcedAt = null;
  const action = promo.status === before.status ? 'update' : ({ published: 'publish', draft: 'withdraw' } as const)[promo.status];
  await write(tx, ctx, staff, `promo.${action}`, before, promo);
  return getStaffPromo(tx, staff, id);
}

export async function endPromo(tx: Database, ctx: Context, staff: Staff, id: string) {
  const promo = await lockPromo(tx, staff, id);
  if (promoPhase(promo, ctx.now()) !== 'live') throw refusal(409, 'not_running');
  // `endsAt` is the last open instant, and must follow the start.
  const endsAt = addMs(ctx.now(), -1);
  await write(tx, ctx, staff, 'promo.end', promo, { endsAt, startsAt: promo.startsAt < endsAt ? promo.startsAt : addMs(endsAt, -1) });
  return getStaffPromo(tx, staff, id);
}

export async function archivePromo(tx: Database, ctx: Context, staff: Staff, id: string) {
  const promo = await lockPromo(tx, staff, id);
  await write(tx, ctx, staff, 'promo.archive', promo, { archivedAt: ctx.now() });
  return { ok: true as const };
}
