import type { HistoryEntry } from '../../domain/points/history';

/** A reversal is an `adjust` row, but reads differently to a member. */
export const kindOf = ({ type, refType }: HistoryEntry) => (type === 'adjust' && refType === 'receipt' ? 'reversal' : type);
