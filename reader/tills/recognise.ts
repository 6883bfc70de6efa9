import type { KnownTill, TillRow } from '../../domain/claims/till';
import type { Receipt } from '../fields/receipt';
import { compact, distance } from '../fields/spelling';
import { legibilityOf, type TextLine } from '../lines';
import { best } from '../statistics';
import { ownRuns, surestRows } from './neighbours';
import { isFromElsewhere, type Replacement, replacedRows } from './replacedRows';
import { ALIKE, likenessOf } from './rowLikeness';
import { countIn, runsOf, runsOfRows } from './runs';
import { captionsOn, habitsOf, isPriced } from './saleRows';
import { printedRuns, type PrintedShopRow, shopRowsOf } from './shopRows';
import { hasTillsNumber, readAtTill } from './tillFields';

/** How a paper compares with one of the tenant's tills. */
export interface TillMatch {
  isFromTill: boolean;
  /** Whether it has all that the till always prints. */
  isComplete: boolean;
  /** The paper, with its number and date read where the till prints them. */
  receipt: Receipt;
  /** The lines that say something else than the till does. */
  strangeLines: TextLine[];
}

/** The share of the till's print that a faded or cut-off receipt still shows. */
const LEAST_FIT = 0.3;
const RUNS_PER_CAPTION = 5;
const LEAST_CAPTIONS = 0.4;
const ENOUGH_CAPTIONS = 4;
/** With no name to go by, the paper must show this share of what the till alone prints. */
const LEAST_OWN = { ofAllRows: 0.4, ofOneRow: 0.6 };
const ENOUGH_RUNS = 2;
/** Text that was read with less confidence may differ by misreading alone: in a few characters, or altogether. */
const LEGIBLE = { alike: 0.9, unlike: 0.8 };
const FAINT_MISTAKES_PER_CHARACTER = 0.3;

const isLegible = ({ known, printed }: Replacement<PrintedShopRow>) =>
  legibilityOf(printed.row.lines) >= (likenessOf(known.text, printed.text) >= ALIKE ? LEGIBLE.alike : LEGIBLE.unlike);

/**
 * The till's rows that the paper shows, though it or the examples are too faint for whole runs to agree.
 * A row that is much like a neighbour's has to be read clearly.
 */
function faintRows(till: KnownTill, { layout }: Receipt): TillRow[] {
  const shared = new Set(till.shared);
  const rows = layout.rows.filter(({ text }) => !isPriced(text));
  const isShown = ({ text, noise }: TillRow) =>
    rows.some(row => {
      const isFaint = noise > 1 || legibilityOf(row.lines) < LEGIBLE.alike;
      return isFaint && distance(compact(row.text), text) <= FAINT_MISTAKES_PER_CHARACTER * text.length;
    });
  return till.rows.filter(row => countIn(runsOf(row.text), shared) < runsOf(row.text).length / 3 && isShown(row));
}

/** The share of the till's print that the paper shows, apart from the tenant's name, which anyone can type. */
function fitOf(till: KnownTill, printed: Set<number>, captionCount: number, tenantNames: string[]): number {
  const name = new Set(tenantNames.flatMap(text => runsOf(text)));
  const shareOf = (rows: TillRow[]) => {
    const runs = [...runsOfRows(rows)].filter(run => !name.has(run));
    const whole = runs.length + RUNS_PER_CAPTION * till.captions.length;
    return whole === 0 ? 1 : (countIn(runs, printed) + RUNS_PER_CAPTION * captionCount) / whole;
  };
  return Math.max(shareOf(till.rows), shareOf(surestRows(till)));
}

function showsOwnPrint(till: KnownTill, printed: Set<number>, isNumberedAlike: boolean): boolean {
  const shows = (rows: TillRow[], share: number, fewestRuns = 1) => {
    const runs = ownRuns(till, rows);
    return runs.length >= fewestRuns && countIn(runs, printed) >= share * runs.length;
  };
  // A neighbour whose till is not known yet prints the mall's address too, so that alone is not enough.
  const particular = till.rows.filter(({ kind }) => kind === 'name' || kind === 'contact');
  const telling = particular.some(({ kind }) => kind === 'contact') ? particular : till.rows;
  if (isNumberedAlike && telling.some(row => shows([row], LEAST_OWN.ofOneRow, Math.min(ENOUGH_RUNS, runsOf(row.text).length)))) return true;
  return shows(till.rows, LEAST_OWN.ofAllRows) && shows(telling, LEAST_OWN.ofAllRows);
}

/** Compares the paper with the till that it is most like. `isNamed` says whether it shows the tenant's name. */
export function matchTill(paper: Receipt, tills: KnownTill[], tenantNames: string[], isNamed: boolean): TillMatch | undefined {
  if (tills.length === 0) return undefined;
  const [rows, habits] = [shopRowsOf(paper), habitsOf(paper)];
  const runs = printedRuns(paper, rows);
  const matches = tills.flatMap(till => {
    const printed = new Set([...runs, ...runsOfRows(faintRows(till, paper))]);
    const captionCount = captionsOn(paper, rows, till.captions).length;
    const fit = fitOf(till, printed, captionCount, tenantNames);
    if (fit < LEAST_FIT) return [];
    const receipt = readAtTill(paper, till);
    const replacements = replacedRows(till, rows).filter(isLegible);
    const isFromTill =
      !isFromElsewhere(till, replacements, isNamed) && (isNamed || showsOwnPrint(till, printed, hasTillsNumber(receipt, till)));
    const hasCaptions = till.captions.length < ENOUGH_CAPTIONS || captionCount >= LEAST_CAPTIONS * till.captions.length;
    const isComplete = hasCaptions && till.habits.every(habit => habits.includes(habit));
    return [
      {
        fit,
        isFromTill,
        isComplete,
        receipt,

        strangeLines: replacements.flatMap(({ printed }) => printed.row.lines),
      },
    ];
  });
  return best(matches, ({ fit, isFromTill, isComplete }) => 4 * Number(isFromTill) + 2 * Number(isComplete) + fit);
}
