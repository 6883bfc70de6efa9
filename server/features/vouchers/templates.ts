import { randomUUID } from 'node:crypto';
import { desc, eq, ne } from 'drizzle-orm';
import type { VoucherTemplateInput } from '../../../domain/vouchers/voucher';
import type { Staff } from '../../platform/access/Staff';
import { audit, changedFields } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { invalidField, refusal } from '../../platform/refusals/Refusal';
import { vouchers, type VoucherTemplateRow, voucherTemplates } from './tables';

export const listTemplates = (db: Database, staff: Staff) =>
  db
    .select()
    .from(voucherTemplates)
    .where(staff.reachedIn(voucherTemplates.mallIds))
    .orderBy(desc(voucherTemplates.createdAt), voucherTemplates.title);

/** The template that a promo or a reward names in `voucherTemplateId`. Giving its vouchers away needs rights to all of its malls. */
export async function requireTemplate(db: Database, staff: Staff, id: string): Promise<VoucherTemplateRow> {
  const [template] = await db.select().from(voucherTemplates).where(eq(voucherTemplates.id, id));
  if (!template) throw invalidField('voucherTemplateId', 'no_such_template');
  return staff.require(template);
}

export async function createTemplate(tx: Database, ctx: Context, staff: Staff, input: VoucherTemplateInput) {
  const mallIds = [...new Set(input.mallIds ?? staff.mallIds)];
  const template = { ...input, id: randomUUID(), mallIds, createdAt: ctx.now() };
  const details = { valueIdr: input.valueIdr };
  await audit(tx, { staffId: staff.id, action: 'voucher_template.create', targetId: template.id, mallIds, details, at: ctx.now() });
  return single(await tx.insert(voucherTemplates).values(template).returning());
}

export async function updateTemplate(tx: Database, ctx: Context, staff: Staff, id: string, changes: Partial<VoucherTemplateInput>) {
  const thisTemplate = eq(voucherTemplates.id, id);
  const before = staff.requireFirst(await tx.select().from(voucherTemplates).where(thisTemplate).for('no key update'));
  const mallIds = [...new Set(changes.mallIds ?? before.mallIds)];
  if (changes.totalLimit !== undefined && changes.totalLimit < before.issued) throw refusal(409, 'below_issued', before.issued);
  const about = { targetId: id, mallIds: [...before.mallIds, ...mallIds] };
  const details = { fields: changedFields(before, changes), valueIdr: changes.valueIdr };
  await audit(tx, { staffId: staff.id, action: 'voucher_template.update', ...about, details, at: ctx.now() });
  return single(
    await tx
      .update(voucherTemplates)
      .set({ ...changes, mallIds })
      .where(thisTemplate)
      .returning()
  );
}

export async function verifyIssuedCounts({ db }: Context): Promise<string[]> {
  const rows = db.$count(vouchers, eq(vouchers.templateId, voucherTemplates.id));
  const { id, issued } = voucherTemplates;
  const wrong = await db.select({ id, issued }).from(voucherTemplates).where(ne(issued, rows));
  return wrong.map(
    template => `Voucher template ${template.id} counts ${template.issued} issued, which is not the number of its vouchers.`
  );
}
