// Tells a row that is missing or misread from one that says something else, as another outlet's address does.
import type { ShopRow, TillRow } from '../../domain/claims/till';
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
export function replacedRows<Printed extends ShopRow>(tillRows: TillRow[], paperRows: Printed[]): Replacement<Printed>[] {
  const places = tillRows.map(({ text }) => {
    const nearest = best(paperRows, row => likenessOf(row.text, text));
    return nearest && likenessOf(nearest.text, text) >= ALIKE ? paperRows.indexOf(nearest) : -1;
  });

  /** With no row like it, whatever stands between the rows that were found above and below it. */
  function standIns(known: TillRow, index: number): Printed[] {
    const above = Math.max(-1, ...places.slice(0, index));
    const below = places.slice(index).find(place => place >= 0) ?? paperRows.length;
    const isComparable = (row: Printed) => row.isLetterhead === known.isLetterhead && (row.isLetterhead || row.kind === known.kind);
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
 * Whether the changes make it another shop's paper, or another outlet's. One changed row need not: it may be a new
 * help line in the footer or, under the tenant's own name, a new slogan.
 */
export function isFromElsewhere(replacements: Replacement<ShopRow>[], isNamed: boolean): boolean {
  const isDecisive = ({ kind, isLetterhead }: ShopRow) => (isLetterhead ? kind !== 'name' || !isNamed : kind === 'address');
  return (
    new Set(replacements.map(({ printed }) => printed)).size > 1 ||
    replacements.some(({ known, printed }) => [known, printed].some(isDecisive))
  );
}
