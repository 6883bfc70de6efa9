import { DIGIT_FOR } from './vocabulary/lookAlikes';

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
const FIGURE_WITH_LETTERS = /(?<![A-Z])[\dOILSB]{1,3}(?:[.,][\dOQDCUILZSGB]{3})+(?![A-Z])|(?<=\d)O+\b/g;
/** Closing brackets, `,-` and the tax flag or currency that some tills print after a figure. */
const TAIL = /(?:[ .,:;)\]=*|!'"_-]|(?<= )(?:[A-Z]|RP|IDR)$)+$/;
const FORMS = [
  /(?<![\d.,])(\d{1,6}(?: ?[.,:] ?\d{3})+)(?: ?[.,] ?\d{1,2}|00)?$/,
  /(?<=[.,])(?<!\d[.,])(\d{1,3}(?:[.,]\d{3})+)(?:[.,]\d{2})?$/,
  /(?<![\d.,])(\d{1,3}(?: \d{3})+)(?:[.,]\d{2})?$/,
  /(?<!\d|\d[.,:/-])(\d{1,9})(?:[.,]\d{1,2})?$/,
];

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
    const hasCurrency = /(RP|IDR)[ .:]*$/.test(before);
    // A leading zero marks a code or a phone number.
    if (value > LARGEST_IDR || (/^0\d/.test(match[1]) && value > 0)) return null;
    // After a currency, a closing dash is `,-` with its comma lost.
    const isNegative = /(?:^|[^-])[-(] ?(?:RP|IDR)?[ .]*$/.test(before) || (!hasCurrency && /\d-$/.test(rowText));
    return { value, isNegative, isFormatted: hasCurrency || /[.,]/.test(match[1]), start: match.index };
  }
  return null;
}
