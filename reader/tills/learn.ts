import { EXAMPLES_TO_KNOW, type LearntTill, type TillExample, type TillProfile } from '../../domain/claims/till';
import { allRuns, shareIn } from './runs';

const LEAST_AGREEMENT = 0.4;

const agree = (one: TillExample, other: TillExample) => shareIn(allRuns(one.rows), new Set(allRuns(other.rows))) >= LEAST_AGREEMENT;

function profileOf(examples: TillExample[]): TillProfile {
  const printed = examples.map(({ rows }) => new Set(allRuns(rows)));
  const isUsual = (run: number) => printed.filter(runs => runs.has(run)).length > examples.length / 2;
  const newest = examples.reduce((_, later) => later);
  return {
    ...newest,
    rows: newest.rows.map(row => ({ ...row, runs: row.runs.filter(isUsual) })),
    habits: newest.habits.filter(habit => examples.every(({ habits }) => habits.includes(habit))),
  };
}

/** Sorts one tenant's examples, oldest first, into its tills. */
export function learnTills(examples: TillExample[]): LearntTill[] {
  const groups: Map<number, TillExample>[] = [];
  examples.forEach((example, index) => {
    const group = groups.find(members => [...members.values()].some(member => agree(example, member)));
    if (group) group.set(index, example);
    else groups.push(new Map([[index, example]]));
  });
  return groups.map(members => ({
    examples: [...members.keys()],
    profile: members.size >= EXAMPLES_TO_KNOW ? profileOf([...members.values()]) : null,
  }));
}
