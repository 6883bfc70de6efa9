import escapeHtml from 'escape-html';
import { BRAND } from '../../../domain/brand/brand';
import type { Language } from '../../../domain/common/language';
import { formatRupiah } from '../../../domain/common/money';
import { PERSON_LINK_MONTHS, UNUSED_MONTHS } from '../../../domain/members/member';
import { FORMATS } from '../../../locales/server/phrases';
import type { Programme } from '../../platform/context/programme';
import { link } from '../../platform/http/page';

/** What each `{{name}}` in the operator's text stands for, as HTML. They keep it true when a setting changes. */
export function placeholders({ limits, photoDays }: Programme, language: Language): Record<string, string> {
  const { count, days, months } = FORMATS[language];
  const { email, phone } = BRAND.support;
  return {
    name: escapeHtml(BRAND.name),
    company: escapeHtml(BRAND.company),
    support: link(`mailto:${email}`, escapeHtml(email)) + (phone ? ` (${phone})` : ''),
    rate: formatRupiah(limits.rupiahPerPoint),
    minimum: formatRupiah(limits.minTotalIdr),
    claimWindow: days(limits.claimWindowDays),
    claimsPerDay: count(limits.claimsPerDay),
    reviewTime: days(limits.reviewDays),
    pointLife: months(limits.pointLifeMonths),
    gold: count(limits.tierThresholds.gold),
    platinum: count(limits.tierThresholds.platinum),
    approvedPhotoLife: days(photoDays.approved),
    rejectedPhotoLife: days(photoDays.rejected),
    refusedPhotoLife: days(photoDays.refused),
    linkLife: months(PERSON_LINK_MONTHS),
    unusedTime: months(UNUSED_MONTHS),
  };
}
