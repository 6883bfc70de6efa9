import { best, sum } from '../statistics';
import { anyOf } from './regex';
import { compact, distance } from './spelling';

const PLAIN_CODE = /^(?=.*\d)[A-Z0-9][A-Z0-9/._-]{4,47}$/;
const WEB_ADDRESS = /^WWW\.|^[\w.-]+\.[A-Z]{2,}(?:\/|$)/;
/** QRIS, like every EMV payment code, opens with its format's version. */
const PAYMENT = /^000201/;
const OTHER_BUSINESS = anyOf(WEB_ADDRESS, PAYMENT);
const ARTICLE_NUMBER = /^(?:\d{8}|\d{12,14})$/;
const NEXT_PIECE = /^\W{1,3}\w+(?= |$)/;

const SHORTEST_NUMBER = 5;
const MOST_MISREAD_SHARE = 0.25;
/** Part of a code beats the whole only by a full mistake. */
const PART_HANDICAP = 0.9;

/** EAN and UPC numbers end in a check digit, whichever kind of barcode carries them. */
const isProduct = (code: string) =>
  ARTICLE_NUMBER.test(code) && sum([...code].reverse().map((digit, place) => Number(digit) * (place % 2 ? 3 : 1))) % 10 === 0;

const mayBeReceiptNumber = (code: string) => PLAIN_CODE.test(code) && !OTHER_BUSINESS.test(code) && !isProduct(code);

const placesIn = (text: string) => [...text.matchAll(/[A-Z0-9]/gi)].map(({ index }) => index);

/** Every stretch of a code that has this many letters and digits. */
function stretchesOf(code: string, length: number): string[] {
  const places = placesIn(code);
  return places.slice(length - 1).map((end, rank) => code.slice(places[rank], end + 1));
}

/**
 * The number that was read, as one of the paper's barcodes spells it, or null when none comes close.
 * A code never stands alone: without the print to tie it to the sale, it could be a coupon's or a member's.
 */
function numberInBarcodes(readNumber: string, barcodes: string[]): string | null {
  const read = compact(readNumber);
  if (read.length < SHORTEST_NUMBER) return null;
  const codes = barcodes.map(code => code.toUpperCase()).filter(mayBeReceiptNumber);
  const mistakes = (spelling: string) => distance(read, compact(spelling));
  const wholes = codes.filter(code => mistakes(code) <= MOST_MISREAD_SHARE * compact(code).length);
  // A code may wrap the number in a store's prefix or a check digit.
  const parts = codes.flatMap(code => stretchesOf(code, read.length)).filter(part => mistakes(part) <= 1);
  return best([...wholes, ...parts], spelling => -mistakes(spelling) - (wholes.includes(spelling) ? 0 : PART_HANDICAP)) ?? null;
}

const evenOut = (text: string) => compact(text).replace(/O/g, '0').replace(/[IL]/g, '1');

/** A line with the number that was read on it spelt as a barcode repeats it, or null when none does. */
export function lineAsInBarcodes(text: string, readNumber: string, barcodes: string[], nextInRow = ''): string | null {
  const first = evenOut(text).indexOf(evenOut(readNumber));
  const places = placesIn(text);
  const [start, last] = [places[first], places[first + compact(readNumber).length - 1]];
  if (start === undefined || last === undefined) return null;
  const [before, after] = [text.slice(0, start), text.slice(last + 1)];

  // A blot can break a number in two, and its line too.
  const [rest] = NEXT_PIECE.exec(`${after} ${nextInRow}`) ?? [];
  const mended = rest && numberInBarcodes(readNumber + rest, barcodes);
  if (mended && compact(mended).length > compact(readNumber + rest).length) return before + mended + after.slice(rest.length);

  const number = numberInBarcodes(readNumber, barcodes);
  return number && (compact(number) === compact(readNumber) ? text : before + number + after);
}
