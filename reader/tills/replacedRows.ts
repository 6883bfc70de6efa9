// Tells a row that is missing or misread from one that says something else, as another outlet's address does.
import type { ShopRow, TillProfile, TillRow } from '../../domain/claims/till';
import { distanceWithin } from '../fields/spelling';
import { best } from '../statistics';
import { ALIKE, alterationOf, likenessOf } from './rowLikeness';

export interface Replacement<Printed> {
  known: TillRow;
  printed: Printed;
}

const LEAST_ALTERATION = 3;
const ALTERATION_PER_CHARACTER = 0.14;
/** A text this close to some stretch of the till's rows is one of them, split or joined. */
const MISTAKES_PER_CHARACTER = 0.1;

const isAltered = ({ text, noise }: TillRow, printed: ShopRow) =>
  alterationOf(printed.text, text) >= Math.max(LEAST_ALTERATION, ALTERATION_PER_CHARACTER * text.length) + noise;

const isAmong = (rows: ShopRow[], { text }: ShopRow) =>
  distanceWithin(rows.map(row => row.text).join(''), text) <= Math.min(1.5, MISTAKES_PER_CHARACTER * text.length);

/** Each constant row of the till in whose place the paper prints something else. */
export function replacedRows<Printed extends ShopRow>(
  { rows: tillRows, varyingRows }: TillProfile,
  paperRows: Printed[]
): Replacement<Printed>[] {
  const places = tillRows.map(({ text }) => {
    const nearest = best(paperRows, row => likenessOf(row.text, text));
    return nearest && likenessOf(nearest.text, text) >= ALIKE ? paperRows.indexOf(nearest) : -1;
  });
  const hasStrangeRows = paperRows.filter((row, place) => row.isLetterhead && !places.includes(place)).length > varyingRows;

  /** With no row like it, whatever stands between the rows that were found above and below it. */
  function standIns(known: TillRow, index: number): Printed[] {
    const above = Math.max(-1, ...places.slice(0, index));
    const below = places.slice(index).find(place => place >= 0) ?? paperRows.length;
    const isComparable = (row: Printed) =>
      row.isLetterhead === known.isLetterhead && (row.isLetterhead ? hasStrangeRows : row.kind === known.kind);
    return paperRows.filter((row, place) => place > above && place < below && !places.includes(place) && isComparable(row));
  }

  return tillRows.flatMap((known, index) => {
    if (!known.isConstant || known.kind === 'notice' || isAmong(paperRows, known)) return [];
    const counterpart = paperRows[places[index] ?? -1];
    const candidates = counterpart ? [counterpart] : standIns(known, index);
    const printed = candidates.find(row => isAltered(known, row) && !isAmong(tillRows, row));
    return printed ? [{ known, printed }] : [];
  });
}

/**
 * Whether the changes make it another shop's paper, or another outlet's. A footer's help line may change, and so may one
 * row of a letterhead that still has the tenant's name, address and phone, such as a slogan.
 */
export function isFromElsewhere({ rows, varyingRows }: TillProfile, replacements: Replacement<ShopRow>[], isNamed: boolean): boolean {
  const isPlacedByLetterhead = varyingRows > 1 || rows.some(({ kind, isLetterhead }) => isLetterhead && kind !== 'name');
  const telling = replacements.filter(({ known }) => known.isLetterhead || known.kind === 'address' || !isPlacedByLetterhead);
  const isSlogan = ({ known, printed }: Replacement<ShopRow>) => isNamed && known.kind === 'name' && printed.kind === 'name';
  return !telling.every(isSlogan) || new Set(telling.map(({ printed }) => printed)).size > 1;
}
