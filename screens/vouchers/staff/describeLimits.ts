import type { TFunction } from 'i18next';
import { formatRupiah } from '../../../domain/common/money';
import type { VoucherTemplate } from '../../../domain/vouchers/voucher';

export const describeLimits = (t: TFunction, { valueIdr, issued, totalLimit, perMemberLimit, validDays }: VoucherTemplate) =>
  [
    ...(valueIdr ? [formatRupiah(valueIdr)] : []),
    t('vouchers.templates.issued', { issued, totalLimit }),
    t('vouchers.perMember', { count: perMemberLimit }),
    t('vouchers.validFor', { count: validDays }),
  ].join(' · ');
