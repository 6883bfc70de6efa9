import type { HistoryEntry } from '../../domain/points/history';

/** A reversal and a repayment are `adjust` rows, but read differently to a member. */
export function kindOf({ type, refType, debtChange }: HistoryEntry) {
  if (debtChange < 0) return 'repayment';
  return type === 'adjust' && refType === 'receipt' ? 'reversal' : type;
}
