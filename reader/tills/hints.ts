import type { KnownTill, TillHint } from '../../domain/claims/till';
import { ownRuns } from './neighbours';

const MOST_RUNS = 32;
const SPARSENESS = 5;

export function hintOf(till: KnownTill): TillHint {
  const runs = ownRuns(till).filter((_, index) => index % SPARSENESS === 0);
  return { runs: runs.slice(0, MOST_RUNS), number: till.number, dateOrders: till.dateOrders };
}
