import { sum } from '../common/sum';

/** How much of a person's spending is approved with nobody looking. Members are never told these figures. */
export interface AllowanceRule {
  /** What a newcomer gets, unless the mall has its own figure. */
  firstIdr: number;
  maxIdr: number;
  /** The most that one receipt that staff vouched for adds. */
  perReceiptIdr: number;
  /** The days over which automatic approvals are added up. */
  days: number;
  /** For how long a receipt that staff vouched for adds to it. */
  vouchedMonths: number;
}

export const DEFAULT_ALLOWANCE: AllowanceRule = {
  firstIdr: 3_000_000,
  maxIdr: 30_000_000,
  perReceiptIdr: 10_000_000,
  days: 30,
  vouchedMonths: 12,
};

export const DEFAULT_SPOT_CHECK_PERCENT = 1;

/** The amounts of a person's receipts, less refunds, within the rule's two periods. */
export interface ClaimRecord {
  unseenIdr: number[];
  vouchedIdr: number[];
  /** The spending behind their imported tier points. It stands for many receipts, so the limit per receipt leaves it whole. */
  importedIdr: number;
}

const allowanceOf = (rule: AllowanceRule, { vouchedIdr, importedIdr }: ClaimRecord) =>
  Math.min(rule.maxIdr, rule.firstIdr + importedIdr + sum(vouchedIdr.map(amountIdr => Math.min(amountIdr, rule.perReceiptIdr))));

/** How much of the allowance would be used with this claim. Up to 1, it is paid unseen. */
export const shareOfAllowance = (rule: AllowanceRule, record: ClaimRecord, amountIdr: number) =>
  (sum(record.unseenIdr) + amountIdr) / allowanceOf(rule, record);
