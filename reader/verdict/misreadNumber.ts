import { receiptNumberKey } from '../../domain/claims/receiptNumber';
import { compact, looksAlike } from '../fields/spelling';

/** The line as it would read if the claimed number were the printed one. */
export interface ClaimedLine {
  text: string;
  /** Whether it takes no more than swapping characters that are known to look alike. */
  isLookAlike: boolean;
}

const MOST_MISREAD = 2;
const CHARACTERS_A_MISREAD = 3;

const isDigit = (character: string) => /\d/.test(receiptNumberKey(character));

/**
 * Null when that takes more than a misread letter or two, or the letters that the number's start has lost.
 * One digit never stands in for another: the next sale's number differs by just that.
 */
export function lineAsClaimed(lineText: string, readNumber: string, claimedNumber: string): ClaimedLine | null {
  const [read, whole] = [compact(readNumber), compact(claimedNumber)];
  const [lost, claimed] = [whole.slice(0, -read.length), whole.slice(-read.length)];
  const start = compact(lineText).replace(/O/g, '0').indexOf(read.replace(/O/g, '0'));
  if (start < 0 || claimed.length !== read.length || [...lost].some(isDigit)) return null;

  const differences = [...read]
    .map((seen, at) => [seen, claimed.charAt(at)] as const)
    .filter(([a, b]) => receiptNumberKey(a) !== receiptNumberKey(b));
  const isTooFar = differences.length + lost.length > Math.min(MOST_MISREAD, whole.length / CHARACTERS_A_MISREAD);
  if (isTooFar || differences.some(([a, b]) => isDigit(a) && isDigit(b))) return null;

  let at = -start - 1;
  const text = lineText.replace(/[A-Z0-9]/gi, seen => {
    const wanted = claimed.charAt(++at);
    return (at === 0 ? lost : '') + (wanted === '' || receiptNumberKey(wanted) === receiptNumberKey(seen) ? seen : wanted);
  });
  return { text, isLookAlike: differences.every(([a, b]) => looksAlike(a, b)) };
}
