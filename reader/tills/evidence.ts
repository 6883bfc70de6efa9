// How much of a till's print a paper shows. `printed` is the paper's runs of characters.
import type { KnownTill, TillRow } from '../../domain/claims/till';
import type { Receipt } from '../fields/receipt';
import { compact, distance } from '../fields/spelling';
import { legibilityOf } from '../lines';
import { ownRuns, surestRows } from './neighbours';
import { LEGIBLE } from './rowLikeness';
import { countIn, runsOf, runsOfRows } from './runs';
import { isPriced } from './saleRows';

const FAINT_MISTAKES_PER_CHARACTER = 0.3;
const RUNS_PER_CAPTION = 5;
/** With no name to go by, the paper must show this share of what the till alone prints. */
const LEAST_OWN = { ofAllRows: 0.4, ofOneRow: 0.6 };
const ENOUGH_RUNS = 2;
/** Below the first row, a shorter one may be no more than the trade. */
const SHORTEST_SECOND_NAME = 9;

const isFaintCopy = (text: string, of: string) => distance(compact(text), of) <= FAINT_MISTAKES_PER_CHARACTER * of.length;

/**
 * The till's rows that the paper shows, though it or the examples are too faint for whole runs to agree.
 * A row that is much like a neighbour's has to be read clearly.
 */
export function faintRows(till: KnownTill, { layout }: Receipt): TillRow[] {
  const shared = new Set(till.shared);
  const rows = layout.rows.filter(({ text }) => !isPriced(text));
  const isShown = ({ text, noise }: TillRow) =>
    rows.some(row => (noise > 1 || legibilityOf(row.lines) < LEGIBLE.alike) && isFaintCopy(row.text, text));
  return till.rows.filter(row => countIn(runsOf(row.text), shared) < runsOf(row.text).length / 3 && isShown(row));
}

/** The share of the till's print that the paper shows, apart from the tenant's name, which anyone can type. */
export function fitOf(till: KnownTill, printed: Set<number>, captionCount: number, tenantNames: string[]): number {
  const nameRows = till.rows.filter(({ text }) => tenantNames.some(name => isFaintCopy(name, text)));
  const name = runsOfRows([...nameRows, ...tenantNames.map(text => ({ text }))]);
  const shareOf = (rows: TillRow[]) => {
    const runs = [...runsOfRows(rows)].filter(run => !name.has(run));
    const whole = runs.length + RUNS_PER_CAPTION * till.captions.length;
    return whole === 0 ? 1 : (countIn(runs, printed) + RUNS_PER_CAPTION * captionCount) / whole;
  };
  return Math.max(shareOf(till.rows), shareOf(surestRows(till)));
}

/** The shop's names and contacts. What follows an address is mostly more of it, unless it is a company's name. */
function particularRows({ rows }: KnownTill): TillRow[] {
  const isName = ({ text }: TillRow, index: number) =>
    index === 0 ||
    /^(?:PT|CV)/.test(text) ||
    (text.length >= SHORTEST_SECOND_NAME && rows.slice(0, index).every(({ kind }) => kind !== 'address'));
  return rows.filter((row, index) => row.kind === 'contact' || (row.kind === 'name' && isName(row, index)));
}

/** Whether the paper shows enough that no neighbour prints. With a number of the till's shape, one row is enough. */
export function showsOwnPrint(till: KnownTill, printed: Set<number>, isNumberedAlike: boolean): boolean {
  const shows = (rows: TillRow[], share: number, fewestRuns = 1) => {
    const runs = ownRuns(till, rows);
    return runs.length >= fewestRuns && countIn(runs, printed) >= share * runs.length;
  };
  // A neighbour whose till is not known yet prints the mall's address too, so that counts only where there is little else.
  const telling = till.rows.some(({ kind }) => kind === 'contact') ? particularRows(till) : till.rows;
  if (isNumberedAlike && telling.some(row => shows([row], LEAST_OWN.ofOneRow, Math.min(ENOUGH_RUNS, runsOf(row.text).length)))) return true;
  return shows(till.rows, LEAST_OWN.ofAllRows) && shows(telling, LEAST_OWN.ofAllRows);
}
