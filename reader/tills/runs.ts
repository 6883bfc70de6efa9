import { compact } from '../fields/spelling';

const RUN_LENGTH = 5;
/** The largest prime of 16 bits. Hundreds of runs share each hash. */
const HASHES = 65_521;

/** Hashes of each run of letters and digits in a text, in an order that says nothing of it. */
export function runsOf(text: string): number[] {
  const letters = compact(text);
  const hashes = new Set<number>();
  for (let end = RUN_LENGTH; end <= letters.length; end++) hashes.add(parseInt(letters.slice(end - RUN_LENGTH, end), 36) % HASHES);
  return [...hashes].sort((a, b) => a - b);
}

/** The share of the runs that are among the others, or 0 of none. */
export const shareIn = (runs: number[], others: ReadonlySet<number>) => runs.filter(run => others.has(run)).length / (runs.length || 1);

export const allRuns = (rows: { runs: number[] }[]) => [...new Set(rows.flatMap(({ runs }) => runs))];
