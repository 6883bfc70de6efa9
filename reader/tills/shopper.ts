import { anyOf, regex } from '../fields/regex';
import type { Row } from '../fields/rows';
import { compact, mentionOf, patternOf } from '../fields/spelling';
import { NUMBER_WORDS } from '../fields/vocabulary/numbers';
import { NO_LETTER_AFTER, NO_LETTER_BEFORE } from '../fields/vocabulary/patterns';
import { ACCOUNT_LABELS, HELP_LINES, HONORIFICS, SHOPPER_LABELS } from '../fields/vocabulary/tills';

/** Whether a row is about the shopper. */
export type IsPersonal = (row: Row, place: keyof typeof ABOUT_SHOPPER) => boolean;

const SHORTEST_DETAIL = 3;

const LABEL = regex`${patternOf([...SHOPPER_LABELS, ...ACCOUNT_LABELS])}${NO_LETTER_AFTER}`;
const HONORIFIC = regex`(?:^|, ?)${patternOf(HONORIFICS)}[. ]`;
/** `a/n` or `a.n.`, Indonesian for "in the name of". */
const IN_THE_NAME_OF = /\bA[./]N\b/;
const MASKED_NUMBER = /[*X]{4}[ -]?\d{3}|\d[ -]?[*X]{4}/;
const BEYOND_DOUBT = anyOf(regex`${LABEL}[A-Z .]{0,10}[:#]`, IN_THE_NAME_OF, MASKED_NUMBER);

/** The higher a row, the likelier that such a word is the shop's own, as in `Pak Kumis` or `Centre Point`. */
const ABOUT_SHOPPER = {
  heading: BEYOND_DOUBT,
  letterhead: anyOf(BEYOND_DOUBT, HONORIFIC, regex`^\W*${patternOf(NUMBER_WORDS)}?\W*${LABEL}`),
  footer: anyOf(BEYOND_DOUBT, HONORIFIC, regex`${anyOf(NO_LETTER_BEFORE, patternOf(NUMBER_WORDS))}${LABEL}`),
  /** Heads the shopper's details, unlike an advert for membership. */
  details: anyOf(HONORIFIC, IN_THE_NAME_OF, regex`^${patternOf(SHOPPER_LABELS)}|${patternOf(SHOPPER_LABELS)} ?(?::|$)`),
};

export const mentionsHelpLine = mentionOf(HELP_LINES);

/** Tells the shopper's rows by their labels, and by the details that are known of them. */
export function shopperRows(details: string[]): IsPersonal {
  // A phone number is printed with a zero as often as with its country's code.
  const known = details.map(detail => detail.replace(/^\+62/, '')).filter(detail => compact(detail).length >= SHORTEST_DETAIL);
  const mentionsDetail = mentionOf(known);
  const givenNames = known.flatMap(detail => detail.split(' ')).map(compact);
  return ({ text }, place) =>
    (ABOUT_SHOPPER[place].test(text) && !mentionsHelpLine(text)) || mentionsDetail(text) || givenNames.includes(compact(text));
}
