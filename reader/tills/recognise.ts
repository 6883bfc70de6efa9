import type { KnownTill } from '../../domain/claims/till';
import type { Receipt } from '../fields/receipt';
import { legibilityOf, type TextLine } from '../lines';
import { best, median } from '../statistics';
import { faintRows, fitOf, showsOwnPrint } from './evidence';
import { isFromElsewhere, type Replacement, replacedRows } from './replacedRows';
import { ALIKE, LEGIBLE, likenessOf } from './rowLikeness';
import { runsOfRows } from './runs';
import { captionsOn, habitsOf } from './saleRows';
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

/** The share of the till's print that a cut-off receipt still shows, and a faint one. */
const LEAST_FIT = { clear: 0.3, faint: 0.15 };
/** A paper lacks a till's wording when the till has this many captions, and it shows less than this share of them. */
const WORDING = { captions: 4, share: 0.4 };

const isLegible = ({ known, printed }: Replacement<PrintedShopRow>) =>
  legibilityOf(printed.row.lines) >= (likenessOf(known.text, printed.text) >= ALIKE ? LEGIBLE.alike : LEGIBLE.unlike);

/** Compares the paper with the till that it is most like. `isNamed` says whether it shows the tenant's name. */
export function matchTill(paper: Receipt, tills: KnownTill[], tenantNames: string[], isNamed: boolean): TillMatch | undefined {
  if (tills.length === 0) return undefined;
  const [rows, habits] = [shopRowsOf(paper), habitsOf(paper)];
  const runs = printedRuns(paper, rows);
  const isFaint = median(paper.layout.rows.map(({ lines }) => legibilityOf(lines))) < LEGIBLE.alike;
  const matches = tills.flatMap(till => {
    const printed = new Set([...runs, ...runsOfRows(faintRows(till, paper))]);
    const captionCount = captionsOn(paper, rows, till.captions).length;
    const fit = fitOf(till, printed, captionCount, tenantNames);
    if (fit < (isNamed && isFaint ? LEAST_FIT.faint : LEAST_FIT.clear)) return [];
    const receipt = readAtTill(paper, till);
    const replacements = replacedRows(till, rows).filter(isLegible);
    const isFromTill =
      !isFromElsewhere(till, replacements, isNamed) && (isNamed || showsOwnPrint(till, printed, hasTillsNumber(receipt, till)));
    const hasCaptions = till.captions.length < WORDING.captions || captionCount >= WORDING.share * till.captions.length;
    const isComplete = hasCaptions && till.habits.every(habit => habits.includes(habit));
    const strangeLines = replacements.flatMap(({ printed }) => printed.row.lines);
    return [{ fit, isFromTill, isComplete, receipt, strangeLines }];
  });
  return best(matches, ({ fit, isFromTill, isComplete }) => 4 * Number(isFromTill) + 2 * Number(isComplete) + fit);
}
