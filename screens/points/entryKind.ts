import type { HistoryEntry } from '../../domain/points/history';

/** A reversal, a repayment, an opening balance and points given back are `adjust` rows, and a bonus an `earn` row, but they read differently to a member. */
export function kindOf({ type, refType, debtChange, opening, bonus, isElsewhere, isGivenBack }: HistoryEntry) {
  if (isElsewhere) return 'elsewhere';
  if (opening) return 'opening';
  if (isGivenBack) return 'givenBack';
  if (bonus) return 'bonus';
  if (debtChange < 0) return 'repayment';
  return type === 'adjust' && refType === 'receipt' ? 'reversal' : type;
}
