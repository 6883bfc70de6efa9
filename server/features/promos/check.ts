import { and, eq, isNotNull } from 'drizzle-orm';
import { endsAfterStart, hasEnded } from '../../../domain/common/period';
import { includedBy } from '../../../domain/promos/scope';
import type { EarningRule } from '../../../domain/promos/terms';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { endsBeforeStart, invalidField } from '../../platform/refusals/Refusal';
import { areTenantsOf } from '../malls/queries';
import { tenants } from '../malls/tables';
import { vouchers } from '../vouchers/tables';
import { requireTemplateFor } from '../vouchers/templates';
import { promoAwards, type PromoRow, type promos } from './tables';

type NewPromo = typeof promos.$inferInsert & { mallIds: string[] };

async function checkTenants(tx: Database, promo: NewPromo, before?: PromoRow): Promise<void> {
  const { mallIds, tenantId, scope } = promo;
  if (tenantId && !(await areTenantsOf(tx, [tenantId], mallIds))) throw invalidField('tenantId', 'tenant_outside_malls');
  const isNewTenant = tenantId && tenantId !== before?.tenantId;
  if (isNewTenant && (await tx.$count(tenants, and(eq(tenants.id, tenantId), isNotNull(tenants.archivedAt))))) {
    throw invalidField('tenantId', 'tenant_has_left');
  }
  const named = new Set([...includedBy({ scope }).tenantIds, ...(scope?.excludedTenantIds ?? [])]);
  if (!(await areTenantsOf(tx, [...named], mallIds))) throw invalidField('scope', 'tenant_outside_malls');
}

const goalOf = (rule?: EarningRule | null) => (rule?.kind === 'voucher' ? rule.spendIdr : rule?.kind);

async function checkEarning(tx: Database, { id, earning, scope, voucherTemplateId }: NewPromo, before?: PromoRow): Promise<void> {
  if (scope && !earning) throw invalidField('scope', 'scope_needs_earning');
  if (earning?.kind === 'voucher' && !voucherTemplateId) throw invalidField('voucherTemplateId', 'spending_needs_voucher');
  if (!before) return;
  if ((earning?.budgetPoints ?? Infinity) < before.pointsGiven)
    throw invalidField('earning.budgetPoints', 'budget_spent', before.pointsGiven);
  if (goalOf(earning) === goalOf(before.earning)) return;
  const wouldCountAsWon = earning?.kind === 'voucher' && (await tx.$count(vouchers, eq(vouchers.promoId, id))) > 0;
  if (wouldCountAsWon || (await tx.$count(promoAwards, eq(promoAwards.promoId, id))) > 0) throw invalidField('earning', 'rule_in_use');
}

/** Whatever a promo points at must exist, and belong to its malls. */
export async function checkPromo(tx: Database, ctx: Context, staff: Staff, promo: NewPromo, before?: PromoRow): Promise<void> {
  const { mallIds, voucherTemplateId } = promo;
  if (!endsAfterStart(promo)) throw endsBeforeStart();
  await checkTenants(tx, promo, before);
  await checkEarning(tx, promo, before);
  // A template is held to its malls only while a published promo offers it.
  const wasHeld = before?.status === 'published' && !hasEnded(before, ctx.now());
  const isSameOffer = wasHeld && voucherTemplateId === before.voucherTemplateId && mallIds.join() === before.mallIds.join();
  if (voucherTemplateId && !isSameOffer) await requireTemplateFor(tx, staff, voucherTemplateId, mallIds);
}
