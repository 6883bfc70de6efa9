import { isNoSale, isRoutine, type ReviewReason } from './reading';
import type { RejectCode } from './rejection';

/** With more slips than this behind it, a paper goes to staff, so that nobody tries it out until it passes. */
export const MOST_SLIPS_PER_PAPER = 2;

/** Papers that a shopper is handed beside a real receipt, and may photograph by mistake. */
const BESIDE_A_RECEIPT: ReviewReason[] = ['card_slip', 'copy', 'unpaid', 'order', 'quotation', 'kitchen_print', 'payment_failed'];

const isBesideAReceipt = (reason: ReviewReason) => BESIDE_A_RECEIPT.includes(reason);

/** No other photo of that sale puts it right. One that lacks it was cropped or painted. */
const isAgainstTheSale = (reason: ReviewReason) => reason === 'sums_differ' || (isNoSale(reason) && !isBesideAReceipt(reason));

export const invitesNewClaim = (code: RejectCode | null) => code === 'withdrawn' || code === 'details_differ' || code === 'photo_unclear';

interface EarlierClaim {
  rejectCode: RejectCode | null;
  wasPaid: boolean;
  /** Those of all its versions. */
  reasons: ReviewReason[];
}

/** Whether a claim ended over an honest mistake, so that the same person's next one for that sale is no repeat. */
export function isSlip({ rejectCode, wasPaid, reasons }: EarlierClaim): boolean {
  if (wasPaid || reasons.some(isAgainstTheSale)) return false;
  if (rejectCode === 'withdrawn') return true;
  // Staff saw what the reader did not, and the reader would pass it again.
  if (reasons.some(isRoutine)) return false;
  return rejectCode === 'not_a_receipt' ? reasons.some(isBesideAReceipt) : invitesNewClaim(rejectCode);
}
