import type { TFunction } from 'i18next';
import type { VoucherTemplate } from '../../../domain/vouchers/voucher';

export const describeLimits = (t: TFunction, { issued, totalLimit, perMemberLimit, validDays }: VoucherTemplate) =>
  [
    t('vouchers.templates.issued', { issued, totalLimit }),
    t('vouchers.perMember', { count: perMemberLimit }),
    t('vouchers.validFor', { count: validDays }),
  ].join(' · ');
