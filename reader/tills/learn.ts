import { EXAMPLES_TO_KNOW, type LearntTill, type TillExample, type TillProfile } from '../../domain/claims/till';
import { best } from '../statistics';
import { profileOf } from './profile';
import { isFromElsewhere, replacedRows } from './replacedRows';
import { overlapOf, runsOfRows } from './runs';

interface Group {
  members: { example: TillExample; index: number }[];
  profile: TillProfile | null;
}

const LEAST_AGREEMENT = 0.45;

/** `INV####` and `INV#####` are one way of numbering. */
const numberings = ({ numbers }: TillExample) => new Set(numbers.flatMap(({ shape }) => [shape.length, shape.replace(/#+/g, '#')]));

/** From 0 to 1. The same letterhead alone is not enough, since a shop keeps it when it changes its till. */
function agreementOf(one: TillExample, other: TillExample): number {
  const print = overlapOf(runsOfRows(one.rows), runsOfRows(other.rows));
  const wording = overlapOf(new Set([...one.captions, ...one.habits]), new Set([...other.captions, ...other.habits]));
  return 0.4 * print + 0.4 * wording + 0.2 * overlapOf(numberings(one), numberings(other));
}

/** How well an example sits in a group, or 0 when it does not. */
function fitOf(example: TillExample, { members, profile }: Group): number {
  const agreement = Math.max(...members.slice(-EXAMPLES_TO_KNOW).map(member => agreementOf(example, member.example)));
  return agreement < LEAST_AGREEMENT || (profile && isFromElsewhere(replacedRows(profile.rows, example.rows), true)) ? 0 : agreement;
}

/** Sorts one tenant's examples, oldest first, into its tills. */
export function learnTills(examples: TillExample[]): LearntTill[] {
  let groups: Group[] = [];
  examples.forEach((example, index) => {
    const fitting = groups.filter(group => fitOf(example, group) > 0);
    const nearest = best(fitting, group => fitOf(example, group));
    // A clear photo can show that two faded ones, too unlike each other, are from one till.
    const joined = fitting.filter(group => group === nearest || (!nearest?.profile && group.members.length === 1));
    const members = [...joined.flatMap(group => group.members), { example, index }].sort((a, b) => a.index - b.index);
    const profile = members.length < EXAMPLES_TO_KNOW ? null : profileOf(members.map(member => member.example));
    groups = [...groups.filter(group => !joined.includes(group)), { members, profile }];
  });
  return groups
    .map(({ members, profile }) => ({ examples: members.map(({ index }) => index), profile }))
    .sort((a, b) => Math.min(...a.examples) - Math.min(...b.examples));
}
