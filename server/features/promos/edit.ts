import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { hasEnded } from '../../../domain/common/period';
import { addMs } from '../../../domain/common/time';
import {
  paysLateClaims,
  type PromoChanges,
  promoChangesSchema,
  type PromoInput,
  promoPhase,
  staffPromoSchema,
} from '../../../domain/promos/promo';
import { limitingParts } from '../../../domain/promos/terms';
import type { AuditAction } from '../../../locales/server/auditActions';
import type { Staff } from '../../platform/access/Staff';
import { requireUploaded } from '../../platform/artwork/requireUploaded';
import { audit, changedFields } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { refuseIfStale } from '../../platform/refusals/stale';
import { lockOffers } from '../vouchers/offers';
import { checkPromo } from './check';
import { getStaffPromo } from './staffList';
import { type PromoRow, promos } from './tables';

/** A change to one of these can bring in members who have not heard of the promo. */
const REACH = ['mallIds', 'minTier', 'audience', 'voucherTemplateId', 'earning'];

async function lockPromo(tx: Database, staff: Staff, id: string): Promise<PromoRow> {
  const thisPromo = and(eq(promos.id, id), isNull(promos.archivedAt));
  await lockOffers(tx);
  return staff.requireFirst(await tx.select().from(promos).where(thisPromo).for('no key update'));
}

async function write(
  tx: Database,
  ctx: Context,
  staff: Staff,
  action: AuditAction,
  before: PromoRow,
  columns: Partial<PromoRow>
): Promise<void> {
  const { id, mallIds } = before;
  const fields = changedFields(before, columns).filter(field => field in promoChangesSchema.shape);
  const details = { fields, earning: columns.earning };
  await tx.update(promos).set(columns).where(eq(promos.id, id));
  await audit(tx, { staffId: staff.id, action, targetId: id, mallIds: [...mallIds, ...(columns.mallIds ?? [])], details, at: ctx.now() });
}

type Shaped = Pick<PromoInput | PromoRow, 'mallIds' | 'startsAt' | 'endsAt' | 'scope' | 'audience'>;

const asColumns = ({ mallIds, startsAt, endsAt, scope, audience }: Shaped) => ({
  mallIds: [...new Set(mallIds)],
  startsAt: new Date(startsAt),
  endsAt: new Date(endsAt),
  scope: limitingParts(scope),
  audience: limitingParts(audience),
});

export async function createPromo(tx: Database, ctx: Context, staff: Staff, input: PromoInput) {
  const promo = { ...input, ...asColumns(input), id: randomUUID(), createdAt: ctx.now() };
  await requireUploaded(ctx, 'promo', input.imageKey);
  await lockOffers(tx);
  await checkPromo(tx, ctx, staff, promo);
  await tx.insert(promos).values(promo);
  const about = { targetId: promo.id, mallIds: promo.mallIds, details: { earning: promo.earning } };
  await audit(tx, { staffId: staff.id, action: 'promo.create', ...about, at: ctx.now() });
  return getStaffPromo(tx, staff, promo.id);
}

export async function updatePromo(tx: Database, ctx: Context, staff: Staff, id: string, changes: PromoChanges) {
  await requireUploaded(ctx, 'promo', changes.imageKey, (await getStaffPromo(tx, staff, id)).imageKey);
  const before = await lockPromo(tx, staff, id);
  refuseIfStale(staffPromoSchema.parse(await getStaffPromo(tx, staff, id)), promoChangesSchema.keyof().options, changes);
  const changed = { ...before, ...changes };
  const promo = { ...changed, ...asColumns(changed) };
  await checkPromo(tx, ctx, staff, promo, before);
  // It is announced again only to those who have not heard of it.
  const reachesFurther = changedFields(before, promo).some(field => REACH.includes(field));
  if (reachesFurther || promoPhase(before, ctx.now()) !== 'live') promo.announcedAt = null;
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

export async function archivePromo(tx: Database, ctx: Context, staff: Staff, id: string, { unlessRunning = false } = {}) {
  const promo = await lockPromo(tx, staff, id);
  if (unlessRunning && promo.status === 'published' && !hasEnded(promo, ctx.now())) throw refusal(409, 'changed_meanwhile', ['status'], []);
  if (paysLateClaims(promo, ctx.now(), ctx.programme.limits)) throw refusal(409, 'still_pays');
  // One that has run its course still pays on the claims that wait for staff.
  const status = hasEnded(promo, ctx.now()) ? promo.status : 'draft';
  await write(tx, ctx, staff, 'promo.archive', promo, { archivedAt: ctx.now(), status });
  return { ok: true as const };
}
