import { EXAMPLES_TO_KNOW, type LearntTill, type ShopRow, type TillExample, type TillProfile } from '../../domain/claims/till';
import { best } from '../statistics';
import { isTelling } from './neighbours';
import { profileOf } from './profile';
import { replacedRows } from './replacedRows';
import { countIn, overlapOf, runsOfRows } from './runs';
import { outlineOf } from './shapes';

interface Group {
  members: { example: TillExample; index: number }[];
  profile: TillProfile | null;
}

const LEAST_AGREEMENT = 0.35;
const SHORT_RUN = 3;
const RUNS_OF_A_NAME = 4;
const FULL_LETTERHEAD: ShopRow['kind'][] = ['name', 'address', 'contact'];

const numberings = ({ numbers }: TillExample) => new Set(numbers.flatMap(({ shape }) => [shape.length, outlineOf(shape)]));

function softwareAgreement(one: TillExample, other: TillExample): number {
  const wording = one.captions.length + other.captions.length === 0 ? 1 : overlapOf(new Set(one.captions), new Set(other.captions));
  return (wording * (1 + overlapOf(numberings(one), numberings(other)))) / 2;
}

/** A shop keeps its letterhead when it changes its software, and its software when it moves. */
function isAnotherTill(example: TillExample, profile: TillProfile): boolean {
  // Faded photos are the ones that reach staff, so one changed row is not enough.
  const changed = new Set(replacedRows(profile, example.rows).map(({ printed }) => printed));
  const isBare = example.rows.length <= profile.rows.length / 3;
  const isRenumbered = overlapOf(numberings(example), numberings(profile)) === 0;
  return changed.size > 1 || isBare || (isRenumbered && softwareAgreement(example, profile) < LEAST_AGREEMENT / 2);
}

/** Both letterheads were read in full, and the two have next to nothing in common. */
function areOtherShops(...examples: [TillExample, TillExample]): boolean {
  const [one = [], other = []] = examples.map(({ rows }) => rows.filter(isTelling));
  const isFull = (rows: ShopRow[]) => FULL_LETTERHEAD.every(kind => rows.some(row => row.kind === kind));
  return isFull(one) && isFull(other) && countIn(runsOfRows(one), runsOfRows(other)) < RUNS_OF_A_NAME;
}

const printAgreement = (one: ShopRow[], other: ShopRow[]) => overlapOf(runsOfRows(one, SHORT_RUN), runsOfRows(other, SHORT_RUN));
const contactsOf = ({ rows }: TillExample) => rows.filter(({ kind }) => kind === 'contact');

/** Above 0 when two examples agree. Faded or cut-off photos of one till may share little but its wording, or its phone number. */
function agreementOf(one: TillExample, other: TillExample): number {
  const [print, software] = [printAgreement(one.rows, other.rows), softwareAgreement(one, other)];
  const strongest = Math.max(print + software / 2, software, printAgreement(contactsOf(one), contactsOf(other)));
  return strongest < LEAST_AGREEMENT || areOtherShops(one, other) ? 0 : print + software;
}

function fitOf(example: TillExample, { members, profile }: Group): number {
  const agreement = Math.max(...members.slice(-EXAMPLES_TO_KNOW).map(member => agreementOf(example, member.example)));
  return agreement > 0 && profile && isAnotherTill(example, profile) ? 0 : agreement;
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
