import { SURE_CONFIDENCE } from '../../domain/claims/reading';
import type { TextLine } from '../lines';
import { mentionsPurchaseDate } from './date';
import { kindOfLabel } from './figures';
import { resemblesMark } from './markWords';
import { mightHoldNumber } from './numberForms';
import { likelyNumbers } from './numbers';
import type { Receipt } from './receipt';
import { anyOf } from './regex';
import type { Row } from './rows';
import { compact, distanceWithin } from './spelling';

const MOST_SUSPECT_ROWS = 3;
const MOST_SUMMARY_ROWS = 7;
const MISREAD_SHARE = 0.3;

const LIKE_TIME = /\d ?:\d/;
const LIKE_DATE = /\d[-/]\d+[-/]\d/;
const LIKE_DOTTED_DATE = /\d\d\.\d\d\.\d\d\b/;
const LIKE_DATE_OR_TIME = anyOf(LIKE_TIME, LIKE_DATE, LIKE_DOTTED_DATE);

const digitLines = (rows: Row[]) => rows.flatMap(({ lines }) => lines).filter(({ text }) => /\d.*\d/.test(text));
const headAndFoot = ({ layout, sections }: Receipt) => layout.rows.filter((_, index) => !sections.isBody(index));

/** The lines that hold the date, or else those that look as if they should. */
export function dateLines(receipt: Receipt): TextLine[] {
  if (receipt.date && receipt.date.confidence >= SURE_CONFIDENCE) return receipt.date.lines;
  const suspects = headAndFoot(receipt).filter(({ text }) => mentionsPurchaseDate(text) || LIKE_DATE_OR_TIME.test(text));
  return [...(receipt.date?.lines ?? []), ...digitLines(suspects.slice(0, MOST_SUSPECT_ROWS))];
}

/** The lines that hold a receipt number, or else those that look as if they should. */
export function numberLines(receipt: Receipt): TextLine[] {
  const withNumber = likelyNumbers(receipt.numbers).flatMap(({ lines }) => lines);
  if (receipt.numbers.some(({ confidence }) => confidence >= SURE_CONFIDENCE)) return withNumber;
  const suspects = headAndFoot(receipt).filter(({ text }) => mightHoldNumber(text));
  return [...withNumber, ...digitLines(suspects.slice(0, MOST_SUSPECT_ROWS))];
}

/** The lines that hold something close to a number. */
export function linesLike({ layout }: Receipt, number: string): TextLine[] {
  const wanted = compact(number);
  const isClose = ({ text }: TextLine) => distanceWithin(compact(text), wanted) < MISREAD_SHARE * wanted.length;
  return layout.rows.flatMap(({ lines }) => lines.filter(isClose)).slice(0, MOST_SUSPECT_ROWS);
}

/** The lines of the sums and the payment, unless they already add up. */
export function totalLines({ total, figures, layout: { rows } }: Receipt): TextLine[] {
  if (total && total.confidence > 0.9) return [];
  const labelled = rows.filter(({ text }) => !['other', 'note'].includes(kindOfLabel(text)));
  const last = figures.slice(-3).flatMap(({ row }) => rows[row] ?? []);
  const summary = labelled.slice(-MOST_SUMMARY_ROWS);
  return [...(total?.lines ?? []), ...digitLines(summary), ...(total?.isPayable ? [] : last.flatMap(({ lines }) => lines))];
}

/** The lines that may be a misread COPY, VOID or the like. */
export const markLines = ({ layout: { rows, asides } }: Receipt) =>
  [...rows, ...asides].flatMap(({ lines }) => lines).filter(({ text }) => resemblesMark(text));

/** The lines where the shop's name is likeliest. */
export const headingLines = ({ shopTexts }: Receipt) =>
  shopTexts.filter(({ prominence }) => prominence === 1).flatMap(({ lines }) => lines);
