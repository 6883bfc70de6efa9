import {
  type ClaimToCheck,
  type Reading,
  type ReviewReason,
  SURE_CONFIDENCE,
  type SureFields,
  type Verdict,
} from '../../domain/claims/reading';
import { isDailyCount, receiptNumberKey } from '../../domain/claims/receiptNumber';
import { embedsDate } from '../fields/dateForms';
import { inflatedTotals } from '../fields/inflatedTotal';
import { findMarks } from '../fields/marks';
import { likelyNumbers } from '../fields/numbers';
import type { ParsedField } from '../fields/parsedField';
import { partPaid } from '../fields/partPayment';
import type { Receipt } from '../fields/receipt';
import { itemRowsOf } from '../fields/rowsDigest';
import { findHeading } from '../fields/shop';
import { compact, distanceWithin } from '../fields/spelling';
import { findTenant, namesTenant } from '../fields/tenantNames';
import { legibilityOf } from '../lines';
import { matchTill } from '../tills/recognise';

const TOTAL_TOLERANCE_IDR = 1000;
const OUTLET_MISTAKES_PER_LETTER = 0.12;

export const UNREADABLE: Verdict = {
  match: false,
  reasons: ['unreadable'],
  reading: { totalIdr: null, receiptNos: [], purchaseDate: null, purchaseTime: null, heading: null },
};

export function readingOf({ total, numbers, date, layout, sections, figures }: Receipt): Reading {
  const unique = likelyNumbers(numbers).filter(({ value }, index) => index === 0 || !isDailyCount(receiptNumberKey(value)));
  return {
    totalIdr: total?.value ?? null,
    paidIdr: partPaid(figures) || undefined,
    receiptNos: unique.map(({ value }) => value),
    purchaseDate: date?.value ?? null,
    purchaseTime: date?.time ?? null,
    heading: findHeading(layout, sections),
    itemRows: itemRowsOf(sections),
  };
}

/** Unlike the shop's name, the outlet may well be part of the address, and may wrap. */
function showsOutlet({ layout, sections }: Receipt, outletText: string): boolean {
  const outlet = compact(outletText);
  const paper = compact(layout.rows.map(({ text }, index) => (sections.isBody(index) ? '' : text)).join(''));
  return distanceWithin(paper, outlet) <= OUTLET_MISTAKES_PER_LETTER * outlet.length;
}

/** Where the date itself is illegible, a number that has it packed in still bears it out. */
const showsDate = ({ date, numbers }: Receipt, purchaseDate: string) =>
  date ? [date.value, date.alternative].includes(purchaseDate) : numbers.some(({ value }) => embedsDate(value, purchaseDate));

/** Whether the paper names the tenant, and how it compares with the tenant's tills. */
export function originOf(paper: Receipt, { tenantNames, otherTenantNames = [], tills = [] }: ClaimToCheck) {
  const isNamed = namesTenant(paper.shopTexts, tenantNames, otherTenantNames);
  return { isNamed, till: matchTill(paper, tills, tenantNames, isNamed) };
}

const ifSure = <Value>(field: ParsedField<Value> | null | undefined) =>
  field && field.confidence * legibilityOf(field.lines) >= SURE_CONFIDENCE ? field.value : undefined;

export function sureFieldsOf(paper: Receipt, claim: ClaimToCheck): SureFields {
  const { till } = originOf(paper, claim);
  const { total, numbers, date, figures } = till?.isFromTill ? till.receipt : paper;
  const neighbours = (claim.otherTenantNames ?? []).map(name => ({ id: name, name, aliases: [] }));
  return {
    tenantName: ifSure(findTenant(paper.shopTexts, neighbours)),
    receiptNo: ifSure(numbers[0]),
    purchaseDate: ifSure(date),
    amountIdr: ifSure(total && { ...total, value: partPaid(figures) || total.value }),
  };
}

/** Each way in which the receipt fails to bear the claim out. None means that it may be approved automatically. */
export function reasonsAgainst(paper: Receipt, claim: ClaimToCheck): ReviewReason[] {
  const { isNamed, till } = originOf(paper, claim);
  const receipt = till?.isFromTill ? till.receipt : paper;
  const { total, numbers, date } = receipt;
  const marks = findMarks(receipt, claim.tenantNames).filter(mark => !(mark === 'top_up' && claim.earnsOnTopUps));
  if (!total && !date && numbers.length === 0) return [...marks, 'unreadable'];

  const claimedKey = claim.receiptNo === null ? null : receiptNumberKey(claim.receiptNo);
  const isClaimed = (amountIdr: number) => Math.abs(amountIdr - claim.amountIdr) <= TOTAL_TOLERANCE_IDR;
  const failures: [ReviewReason, boolean][] = [
    ['total_mismatch', !total?.isPayable || !(isClaimed(total.value) || isClaimed(partPaid(receipt.figures) || total.value))],
    ['sums_differ', inflatedTotals(receipt).some(isClaimed)],
    ['number_mismatch', claimedKey !== null && !numbers.some(({ value }) => receiptNumberKey(value) === claimedKey)],
    ['tenant_mismatch', !isNamed && !till?.isFromTill],
    ['outlet_missing', !!claim.outletText && !showsOutlet(receipt, claim.outletText)],
    ['unknown_till', isNamed && !till?.isFromTill && !!claim.tills?.length],
    ['till_rows_missing', !!till?.isFromTill && !till.isComplete],
    ['date_mismatch', !showsDate(receipt, claim.purchaseDate)],
    ['no_number', claimedKey === null],
  ];
  return [...failures.filter(([, hasFailed]) => hasFailed).map(([reason]) => reason), ...marks];
}
