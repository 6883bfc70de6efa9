import { receiptNumberKey } from '../../domain/claims/receiptNumber';
import { compact, looksAlike } from '../fields/spelling';

const MOST_MISREAD = 2;
const SHORTEST = 6;

const isDigit = (character: string) => /\d/.test(receiptNumberKey(character));

/**
 * The line as it would read if the claimed number were the printed one, or null when that takes more than a look-alike letter or two.
 * One digit never stands in for another: the next sale's number differs by just that.
 */
export function lineAsClaimed(lineText: string, readNumber: string, claimedNumber: string): string | null {
  const [read, claimed] = [compact(readNumber), compact(claimedNumber)];
  const start = compact(lineText).indexOf(read);
  if (start < 0 || read.length !== claimed.length || read.length < SHORTEST) return null;

  const differences = [...read]
    .map((seen, at) => [seen, claimed.charAt(at)] as const)
    .filter(([a, b]) => receiptNumberKey(a) !== receiptNumberKey(b));
  if (differences.length > MOST_MISREAD || differences.some(([a, b]) => !looksAlike(a, b) || (isDigit(a) && isDigit(b)))) return null;

  let at = -start;
  return lineText.replace(/[A-Z0-9]/gi, seen => {
    const wanted = claimed.charAt(at++);
    return wanted === '' || receiptNumberKey(wanted) === receiptNumberKey(seen) ? seen : wanted;
  });
}
