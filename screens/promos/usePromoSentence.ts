import { useTranslation } from 'react-i18next';
import { useFormat } from '../../contexts/useFormat';
import type { Category } from '../../domain/common/category';
import { formatRupiah } from '../../domain/common/money';
import type { EstimateInput } from '../../domain/promos/promo';
import { includedBy } from '../../domain/promos/scope';
import type { EarningRule } from '../../domain/promos/terms';
import { useTenants } from '../../hooks/directory/useTenants';

export const MAX_NAMED_TENANTS = 3;

const spaced = (...parts: unknown[]) => parts.filter(Boolean).join(' ');
/** Monday first. */
const inWeekOrder = (a: number, b: number) => ((a + 6) % 7) - ((b + 6) % 7);

/** A promo's rule in one sentence. Staff read who it is for and its budget too. */
export function usePromoSentence(promo: EstimateInput, voucherTitle: string | undefined, reader: 'member' | 'staff'): string {
  const { t } = useTranslation();
  const format = useFormat();
  const tenants = useTenants(promo.mallIds.length === 1 ? promo.mallIds[0] : undefined).items;
  const { earning, scope, audience, minTier } = promo;
  const categoryNames = (categories: Category[]) => format.list(categories.map(category => t(`common.category.${category}`)));

  function tenantNames(ids: string[]): string[] {
    const names = tenants.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
    return ids.length > MAX_NAMED_TENANTS || names.length < ids.length ? [t('promos.sentence.tenants', { count: ids.length })] : names;
  }

  const who = spaced(
    minTier ? t(`promos.sentence.tier.${minTier}`) : t('promos.sentence.tier.silver'),
    audience?.joinedWithinDays && t('promos.sentence.joined', { days: format.days(audience.joinedWithinDays) }),
    audience?.lapsedDays && t('promos.sentence.lapsed', { days: format.days(audience.lapsedDays) }),
    audience?.interests?.length && t('promos.sentence.interests', { interests: categoryNames(audience.interests) })
  );

  function gift(rule: EarningRule): string {
    if (rule.kind === 'multiplier') return t('promos.sentence.multiplier', { times: rule.times });
    if (rule.kind === 'bonus') return t('promos.sentence.bonus', { count: rule.points });
    const voucher = voucherTitle ? `“${voucherTitle}”` : t('promos.sentence.aVoucher');
    return t('promos.sentence.voucher', { voucher, amount: formatRupiah(rule.spendIdr) });
  }

  function where({ kind, minAmountIdr }: EarningRule): string {
    const { tenantIds, categories } = includedBy(promo);
    const kinds = categories.length > 0 ? [t('promos.sentence.categories', { categories: categoryNames(categories) })] : [];
    const { excludedTenantIds = [], weekdays = [], hours } = scope ?? {};
    const places = format.list([...kinds, ...tenantNames(tenantIds)]) || t('promos.sentence.anyTenant');
    const least = minAmountIdr ? formatRupiah(minAmountIdr) : null;
    return spaced(
      kind === 'voucher'
        ? t('promos.sentence.spentAt', { places })
        : t(`promos.sentence.receipts${least ? 'OfAtLeast' : ''}`, { least, places }),
      kind === 'voucher' && least && t('promos.sentence.inReceiptsOf', { least }),
      excludedTenantIds.length && t('promos.sentence.except', { tenants: format.list(tenantNames(excludedTenantIds)) }),
      weekdays.length && t('promos.sentence.days', { days: format.list([...weekdays].sort(inWeekOrder).map(day => format.weekday(day))) }),
      hours && t('promos.sentence.hours', { from: format.clock(hours.from), to: format.clock(hours.to) })
    );
  }

  function limits(rule: EarningRule): unknown[] {
    if (rule.kind === 'voucher') return [];
    const { maxPointsPerMember: cap, budgetPoints: budget } = rule;
    const isOnce = rule.kind === 'bonus' && cap === rule.points;
    return [
      cap && (isOnce ? t('promos.sentence.once') : t('promos.sentence.cap', { count: cap })),
      budget && (reader === 'staff' ? t('promos.sentence.budget', { count: budget }) : t('promos.sentence.whileItLasts')),
    ];
  }

  const collected = voucherTitle ? t('promos.sentence.collect', { voucher: voucherTitle }) : t('promos.sentence.nothing');
  const what = spaced(earning ? spaced(gift(earning), where(earning)) : collected, audience?.birthMonth && t('promos.sentence.birthMonth'));
  return t(`promos.sentence.${reader}`, { who, what: [what, ...(earning ? limits(earning) : [])].filter(Boolean).join(', ') });
}
