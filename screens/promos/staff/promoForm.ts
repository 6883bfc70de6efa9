import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { endsAfterStart } from '../../../domain/common/period';
import { addDays, dateIn, daysBetween, instantAt, type TimeZone, wallClock } from '../../../domain/common/time';
import type { Mall } from '../../../domain/malls/mall';
import { ENDS_BEFORE_START, type EstimateInput, type PromoInput, promoInputFields, type StaffPromo } from '../../../domain/promos/promo';
import { type Recipe, RECIPES } from '../../../domain/promos/recipes';
import { includedBy } from '../../../domain/promos/scope';
import { limitingParts } from '../../../domain/promos/terms';

export type PromoForm = UseFormReturn<PromoInput, unknown, PromoInput>;

const NO_SCOPE = { tenantIds: [], categories: [], excludedTenantIds: [], weekdays: [], hours: null };

/** For a promo that pays, the editor asks only which categories count, and the one that it is listed under follows from that. */
export function asStored<Values extends EstimateInput>(values: Values): Values {
  const { earning, tenantId, category = null } = values;
  const scope = earning ? limitingParts(values.scope) : null;
  const { tenantIds, categories } = includedBy({ tenantId, scope });
  const listedUnder = categories.length === 1 ? categories[0] : tenantIds.length > 0 ? category : null;
  return { ...values, scope, audience: limitingParts(values.audience), category: earning ? listedUnder : category };
}

/** A recipe's number of days is null once it is emptied, which would open the promo to everyone. */
const requireDays = (part: 'joinedWithinDays' | 'lapsedDays') =>
  z.refine<PromoInput>(({ audience }) => audience?.[part] !== null, { path: ['audience', part], message: 'required' });

export const promoFormSchema = promoInputFields
  .refine(endsAfterStart, ENDS_BEFORE_START)
  .check(requireDays('joinedWithinDays'), requireDays('lapsedDays'))
  .refine(({ earning, voucherTemplateId }) => earning?.kind !== 'voucher' || voucherTemplateId, {
    path: ['voucherTemplateId'],
    message: 'required',
  })
  .transform(asStored);

export const formValuesOf = (promo: PromoInput): PromoInput => ({
  ...promoInputFields.parse(promo),
  scope: { ...NO_SCOPE, ...promo.scope, ...(promo.earning && { categories: includedBy(promo).categories }) },
  audience: { interests: [], ...promo.audience },
});

export function blankPromo(recipe: Recipe, { id, timeZone }: Mall, now: Date): PromoInput {
  const { days, ...parts } = RECIPES[recipe];
  const today = dateIn(now, timeZone);
  const startsAt = instantAt(today, '00:00', timeZone).toISOString();
  const endsAt = instantAt(addDays(today, days), '23:59:59', timeZone).toISOString();
  const blank = { mallIds: [id], title: '', body: '', memberOnly: true, featured: false, bindsVoucher: true, startsAt, endsAt };
  return { ...blank, earning: null, ...parts, scope: NO_SCOPE, audience: { interests: [], ...('audience' in parts && parts.audience) } };
}

/** A copy of one that has begun starts today, and runs as long. */
export function copyOf(promo: StaffPromo, zone: TimeZone, now: Date): PromoInput {
  const shift = Math.max(0, daysBetween(dateIn(promo.startsAt, zone), dateIn(now, zone)));
  const moved = (at: string) => instantAt(addDays(dateIn(at, zone), shift), wallClock(at, zone).format('HH:mm:ss'), zone).toISOString();
  return { ...formValuesOf(promo), startsAt: moved(promo.startsAt), endsAt: moved(promo.endsAt) };
}
