import type { TFunction } from 'i18next';
import { formatRupiah } from '../../../domain/common/money';
import type { VoucherTemplate } from '../../../domain/vouchers/voucher';

export const describeLimits = (t: TFunction, { valueIdr, tenantIds, issued, totalLimit, perMemberLimit, validDays }: VoucherTemplate) =>
  [
    ...(valueIdr ? [formatRupiah(valueIdr)] : []),
    ...(tenantIds.length > 0 ? [t('promos.sentence.tenants', { count: tenantIds.length })] : []),
    t('vouchers.templates.issued', { issued, totalLimit }),
    t('vouchers.perMember', { count: perMemberLimit }),
    t('vouchers.validFor', { count: validDays }),
  ].join(' · ');
