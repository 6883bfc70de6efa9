import { anyOf, everywhere, regex } from './regex';
import { DIGIT_FOR } from './vocabulary/lookAlikes';
import { CENTS, CURRENCY, GROUPED_THOUSANDS, NO_LETTER_AFTER, NO_LETTER_BEFORE } from './vocabulary/patterns';

export interface PrintedAmount {
  /** Whole rupiah, without its sign. */
  value: number;
  isNegative: boolean;
  /** Has thousands separators or a currency, as a code or a count never does. */
  isFormatted: boolean;
  /** Where it starts in the text. */
  start: number;
}

const LARGEST_IDR = 1_000_000_000;

const MISREAD_THOUSANDS = /[\dOILSB]{1,3}(?:[.,][\dOQDCUILZSGB]{3})+/;
const MISREAD_LAST_ZEROS = /(?<=\d)O+\b/;
const FIGURE_WITH_LETTERS = everywhere(anyOf(regex`${NO_LETTER_BEFORE}${MISREAD_THOUSANDS}${NO_LETTER_AFTER}`, MISREAD_LAST_ZEROS));

const CLOSING_PUNCTUATION = /[ .,:;)\]=*|!'"_-]/;
const TAX_FLAG = /[A-Z]/;
/** Accountants mark money that goes back as a credit. */
const CREDIT_SIGN = /(?<=\d ?)CR$/;
const LAST_WORD = anyOf(regex`(?<= )${anyOf(TAX_FLAG, CURRENCY)}$`, CREDIT_SIGN);
/** Closing brackets, `,-` and the tax flag or currency that some tills print after a figure. */
const TAIL = regex`${anyOf(CLOSING_PUNCTUATION, LAST_WORD)}+$`;

const FIGURE_START = /(?<![\d.,])/;
/** As in `RP.25.000`. */
const AFTER_LABEL_DOT = /(?<=[.,])(?<!\d[.,])/;
const NOT_IN_DATE_OR_TIME = /(?<!\d|\d[.,:/-])/;
/** A separator may have gained a space or been read as a colon, and the first may be lost. */
const LOOSE_THOUSANDS = /\d{1,6}(?: ?[.,:] ?\d{3})+/;
/** A speck read as a colon, as in `2:0.500`. Only a zero shows it, since no amount opens with one. */
const SPECKED_THOUSANDS = /\d{1,2}:0\d?(?:[.,]\d{3})+/;
const LOOSE_CENTS = / ?[.,] ?\d{1,2}|00/;
const SPACED_THOUSANDS = /\d{1,3}(?: \d{3})+/;
const PLAIN_DIGITS = /\d{1,9}/;
const DECIMALS = /[.,]\d{1,2}/;
/** Each captures the whole rupiah. */
const FORMS = [
  regex`${FIGURE_START}(${anyOf(SPECKED_THOUSANDS, LOOSE_THOUSANDS)})${LOOSE_CENTS}?$`,
  regex`${AFTER_LABEL_DOT}(${GROUPED_THOUSANDS})${CENTS}?$`,
  regex`${FIGURE_START}(${SPACED_THOUSANDS})${CENTS}?$`,
  regex`${NOT_IN_DATE_OR_TIME}(${PLAIN_DIGITS})${DECIMALS}?$`,
];

const ENDS_IN_CURRENCY = regex`${CURRENCY}[ .:]*$`;
/** Not the end of a row of dashes. */
const ENDS_IN_MINUS = regex`(?<!- ?)- ?${CURRENCY}?[ .]*$`;
const ENDS_IN_BRACKET = regex`\( ?${CURRENCY}?[ .]*$`;

/** Puts back the digits that were read as letters, keeping every character in its place. */
const withDigits = (text: string) =>
  text.replace(FIGURE_WITH_LETTERS, figure =>
    /\d|^O+$/.test(figure) ? figure.replace(/[A-Z]/g, letter => DIGIT_FOR[letter] ?? letter) : figure
  );

/** The amount that ends a row, in any of the ways that tills write rupiah. */
export function amountEnding(rowText: string): PrintedAmount | null {
  const text = withDigits(rowText).replace(TAIL, '');
  for (const form of FORMS) {
    const match = form.exec(text);
    if (!match?.[1]) continue;
    const value = Number(match[1].replace(/\D/g, ''));
    const before = text.slice(0, match.index);
    const hasCurrency = ENDS_IN_CURRENCY.test(before);
    // A leading zero marks a code or a phone number.
    if (value > LARGEST_IDR || (/^0\d/.test(match[1]) && value > 0)) return null;
    const isBracketed = ENDS_IN_BRACKET.test(before) && rowText.includes(')', match.index);
    // After a currency, a closing dash is `,-` with its comma lost.
    const isSignedAfter = CREDIT_SIGN.test(rowText) || (!hasCurrency && /\d-$/.test(rowText));
    const isNegative = ENDS_IN_MINUS.test(before) || isBracketed || isSignedAfter;
    return { value, isNegative, isFormatted: hasCurrency || /[.,]/.test(match[1]), start: match.index };
  }
  return null;
}
