import { anyOf, regex } from '../fields/regex';
import type { Row } from '../fields/rows';
import { compact, mentionOf, patternOf } from '../fields/spelling';
import { NO_LETTER_AFTER, NO_LETTER_BEFORE } from '../fields/vocabulary/patterns';
import { HONORIFICS, SHOPPER_LABELS } from '../fields/vocabulary/tills';

const SHORTEST_DETAIL = 3;

/** `Layanan Pelanggan` and `Customer Care` are the shop's own desk. */
const NOT_AFTER_DESK = /(?<!(?:LAYANAN|SUARA|PENGADUAN) ?)/;
const NO_DESK_AFTER = /(?! ?(?:CARE|SERVICE))/;
const LABEL = regex`${NO_LETTER_BEFORE}${NOT_AFTER_DESK}${patternOf(SHOPPER_LABELS)}${NO_DESK_AFTER}${NO_LETTER_AFTER}`;
const HONORIFIC = regex`(?:^|, ?)${patternOf(HONORIFICS)}[. ]`;
/** `a/n` or `a.n.`, Indonesian for "in the name of". */
const IN_THE_NAME_OF = /\bA[./]N\b/;
const MASKED_NUMBER = /[*X]{4}[ -]?\d{3}|\d[ -]?[*X]{4}/;
const ABOUT_SHOPPER = anyOf(LABEL, HONORIFIC, IN_THE_NAME_OF, MASKED_NUMBER);
/** A shop's own name may hold any of those words, but no colon after it. */
const ABOUT_SHOPPER_IN_HEADING = anyOf(regex`${LABEL}.*[:#]`, IN_THE_NAME_OF, MASKED_NUMBER);

/** A test for the rows that are about the shopper: by a label, or by one of the details that are known of them. */
export function namesShopper(rows: Row[], details: string[]): (row: Row) => boolean {
  const heading = rows.find(({ text }) => /[A-Z]{3}/.test(text));
  // A phone number is printed with a zero as often as with its country's code.
  const mentionsDetail = mentionOf(
    details.map(detail => detail.replace(/^\+62/, '')).filter(detail => compact(detail).length >= SHORTEST_DETAIL)
  );
  return row => (row === heading ? ABOUT_SHOPPER_IN_HEADING : ABOUT_SHOPPER).test(row.text) || mentionsDetail(row.text);
}
