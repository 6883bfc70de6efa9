// What a phone knows of a till: enough to recognise its receipts, and too little to print one.
import type { KnownTenant } from '../../domain/claims/reading';
import type { KnownTill, TillHint } from '../../domain/claims/till';
import type { Receipt } from '../fields/receipt';
import { best } from '../statistics';
import { ownRuns, surestRows } from './neighbours';
import { countIn } from './runs';
import { printedRuns, shopRowsOf } from './shopRows';

/** The largest prime of 16 bits. Hundreds of runs share each hash. */
const HASHES = 65_521;
/** Runs that overlap could be chained back into their text, so at most one in this many is told. */
const SPARSENESS = 4;
const MOST_RUNS = 32;
const [LEAST_SHARE, FEWEST_RUNS] = [0.4, 3];

const hashOf = (run: number) => run % HASHES;

export function hintOf(till: KnownTill): TillHint {
  const hashes = ownRuns(till, surestRows(till)).map(hashOf);
  const count = Math.min(MOST_RUNS, Math.max(FEWEST_RUNS, hashes.length / SPARSENESS));
  return { runs: hashes.sort((a, b) => a - b).slice(0, count), numbers: till.numbers, date: till.date };
}

/** The till of which the paper shows the most, with the share that it shows, unless two tenants' tie. */
export function findHintedTill(receipt: Receipt, tenants: KnownTenant[]): { tenantId: string; hint: TillHint; share: number } | null {
  if (!tenants.some(({ tillHints }) => tillHints?.length)) return null;
  const printed = new Set([...printedRuns(receipt, shopRowsOf(receipt))].map(hashOf));
  const matches = tenants.flatMap(({ id, tillHints = [] }) =>
    tillHints.flatMap(hint => {
      const found = countIn(hint.runs, printed);
      return found >= Math.max(FEWEST_RUNS, LEAST_SHARE * hint.runs.length)
        ? [{ tenantId: id, hint, share: found / hint.runs.length }]
        : [];
    })
  );
  const winner = best(matches, ({ share }) => share);
  return winner && matches.every(({ tenantId, share }) => tenantId === winner.tenantId || share < winner.share) ? winner : null;
}
