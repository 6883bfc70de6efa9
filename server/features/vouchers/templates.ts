import { randomUUID } from 'node:crypto';
import { and, desc, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { addMs, instantAt } from '../../../domain/common/time';
import { lateClaimsMs } from '../../../domain/promos/promo';
import {
  type TemplateChanges,
  templateChangesSchema,
  type VoucherTemplateInput,
  voucherTemplateInputSchema,
  voucherTemplateSchema,
} from '../../../domain/vouchers/voucher';
import type { Staff } from '../../platform/access/Staff';
import { audit, changedFields } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, rowsOf, single } from '../../platform/database/Database';
import { invalidField, refusal } from '../../platform/refusals/Refusal';
import { refuseIfStale } from '../../platform/refusals/stale';
import { areTenantsOf, requireMall } from '../malls/queries';
import { tenants } from '../malls/tables';
import { lockOffers } from './offers';
import { vouchers, type VoucherTemplateRow, voucherTemplates } from './tables';

export const listTemplates = (db: Database, staff: Staff) =>
  db
    .select()
    .from(voucherTemplates)
    .where(staff.reachedIn(voucherTemplates.mallIds))
    .orderBy(desc(voucherTemplates.createdAt), voucherTemplates.title);

export const findTemplate = async (db: Database, id: string): Promise<VoucherTemplateRow> => {
  const [template] = await db.select().from(voucherTemplates).where(eq(voucherTemplates.id, id));
  if (!template) throw invalidField('voucherTemplateId', 'no_such_template');
  return template;
};

/**
 * The template that a promo or a reward names in `voucherTemplateId`, which must be valid in all the malls where it is promised.
 * Giving its vouchers away needs rights to all of its own. The caller holds `lockOffers`.
 */
export async function requireTemplateFor(tx: Database, staff: Staff, id: string, mallIds: string[]): Promise<VoucherTemplateRow> {
  const template = staff.require(await findTemplate(tx, id));
  const lacking = mallIds.find(mallId => !template.mallIds.includes(mallId));
  if (lacking) throw invalidField('voucherTemplateId', 'template_not_valid_at', (await requireMall(tx, lacking)).name);
  if (template.rewardId) await tx.update(voucherTemplates).set({ rewardId: null }).where(eq(voucherTemplates.id, id));
  return template;
}

/** Promos and rewards come after this feature, so their tables are named in SQL. */
async function refuseIfPromised(tx: Database, ctx: Context, id: string, droppedMallIds: string[]): Promise<void> {
  const promisesIt = sql`voucher_template_id = ${id} and archived_at is null and mall_ids && ${sql.param(droppedMallIds)}::text[]`;
  const endsAfter = (at: Date) => sql`ends_at >= ${at.toISOString()}`;
  const isRunning = endsAfter(ctx.now());
  const paysLateClaims = sql`earning is not null and ${endsAfter(addMs(ctx.now(), -lateClaimsMs(ctx.programme.limits)))}`;
  const [offer] = await rowsOf<{ title: string }>(
    tx,
    sql`select title from promos where ${promisesIt} and status = 'published' and (${isRunning} or ${paysLateClaims})
      union all select title from rewards where ${promisesIt} and ${isRunning} limit 1`
  );
  if (offer) throw invalidField('mallIds', 'template_promised', offer.title);
}

async function checkedPlaces(tx: Database, template: Pick<VoucherTemplateInput, 'tenantIds' | 'lastDay'> & { mallIds: string[] }) {
  const [chosenMallIds, tenantIds] = [[...new Set(template.mallIds)], [...new Set(template.tenantIds)]];
  if (!(await areTenantsOf(tx, tenantIds, chosenMallIds))) throw invalidField('tenantIds', 'tenant_outside_malls');
  // In a mall with none of its tenants, no till would take it.
  const named = await tx.select({ mallId: tenants.mallId }).from(tenants).where(inArray(tenants.id, tenantIds));
  const mallIds = chosenMallIds.filter(id => named.length === 0 || named.some(({ mallId }) => mallId === id));
  const { lastDay } = template;
  const validUntil = lastDay ? instantAt(lastDay, '23:59:59', (await requireMall(tx, single(mallIds))).timeZone) : null;
  return { mallIds, tenantIds, validUntil };
}

export async function createTemplate(tx: Database, ctx: Context, staff: Staff, input: VoucherTemplateInput & { rewardId?: string }) {
  const places = await checkedPlaces(tx, { ...input, mallIds: input.mallIds ?? staff.mallIds });
  const template = { ...input, ...places, id: randomUUID(), createdAt: ctx.now() };
  const about = { targetId: template.id, mallIds: places.mallIds, details: { valueIdr: input.valueIdr } };
  await audit(tx, { staffId: staff.id, action: 'voucher_template.create', ...about, at: ctx.now() });
  return single(await tx.insert(voucherTemplates).values(template).returning());
}

const { perMemberLimit, totalLimit } = voucherTemplateInputSchema.shape;
/** So that the reward's own limits are the only ones. */
const UNLIMITED = { perMemberLimit: perMemberLimit.maxValue ?? 1, totalLimit: totalLimit.maxValue ?? 1 };

type OwnTerms = Pick<VoucherTemplateRow, 'title' | 'terms' | 'mallIds' | 'validDays'>;

/** Makes, or brings up to date, the template of a reward for which staff chose none, and gives its id. */
export async function saveOwnTemplate(tx: Database, ctx: Context, staff: Staff, rewardId: string, terms: OwnTerms): Promise<string> {
  const [own] = await tx.update(voucherTemplates).set(terms).where(eq(voucherTemplates.rewardId, rewardId)).returning();
  return (own ?? (await createTemplate(tx, ctx, staff, { ...UNLIMITED, ...terms, rewardId }))).id;
}

export async function updateTemplate(tx: Database, ctx: Context, staff: Staff, id: string, body: TemplateChanges) {
  const { was: _was, ...changes } = body;
  const thisTemplate = eq(voucherTemplates.id, id);
  await lockOffers(tx);
  const before = staff.requireFirst(await tx.select().from(voucherTemplates).where(thisTemplate).for('no key update'));
  refuseIfStale(voucherTemplateSchema.parse(before), templateChangesSchema.keyof().options, body);
  if (changes.totalLimit !== undefined && changes.totalLimit < before.issued) throw refusal(409, 'below_issued', before.issued);
  const places = await checkedPlaces(tx, { ...before, ...changes });
  const droppedMallIds = before.mallIds.filter(mallId => !places.mallIds.includes(mallId));
  await refuseIfPromised(tx, ctx, id, droppedMallIds);

  const about = { targetId: id, mallIds: [...before.mallIds, ...places.mallIds] };
  const details = { fields: changedFields(before, changes), valueIdr: changes.valueIdr };
  await audit(tx, { staffId: staff.id, action: 'voucher_template.update', ...about, details, at: ctx.now() });
  const columns = { ...changes, ...places, rewardId: null };
  return single(await tx.update(voucherTemplates).set(columns).where(thisTemplate).returning());
}

export async function verifyIssuedCounts({ db }: Context): Promise<string[]> {
  const rows = db.$count(vouchers, and(eq(vouchers.templateId, voucherTemplates.id), isNull(vouchers.voidedAt)));
  const { id, issued } = voucherTemplates;
  const wrong = await db.select({ id, issued }).from(voucherTemplates).where(ne(issued, rows));
  return wrong.map(
    template => `Voucher template ${template.id} counts ${template.issued} issued, which is not the number of its vouchers.`
  );
}
