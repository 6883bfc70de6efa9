// What a line would say if the claimed number were the printed one. Whether it does is for the recogniser to judge.
import { receiptNumberKey } from '../../domain/claims/receiptNumber';
import { capitals, compact, looksAlike } from '../fields/spelling';
import { best, sum } from '../statistics';

export interface ClaimedLine {
  text: string;
  /** Whether each change undoes a mistake that the recogniser is known to make. */
  isLikely: boolean;
}

/** Puts `text` in the place of `length` of the line's letters and digits. */
interface Change {
  at: number;
  length: 0 | 1;
  text: string;
  isLikely: boolean;
}

const MOST_CHANGES = 3;
const CHARACTERS_A_CHANGE = 4;
const SHORTEST_NUMBER = 3;
const LIKE_SLASH = /[71IL]/;
/** The `/ANI` of `44712/ANI`, misread. */
const SLASH_THEN_NAME = /^[71][A-Z]{3}/;

const isDigit = (character: string) => /\d/.test(receiptNumberKey(character));
const isSame = (one: string, other: string) => receiptNumberKey(one) === receiptNumberKey(other);

/** Every way in which a few changes make the line's letters and digits, from `start`, open with the number. */
function waysToRead(seen: string, start: number, number: string): Change[][] {
  const claimed = compact(number);
  const parts = capitals(number).split('/');
  const slashes = parts.slice(1).map((_, index) => sum(parts.slice(0, index + 1).map(part => compact(part).length)));
  const allowed = Math.min(MOST_CHANGES, Math.ceil(claimed.length / CHARACTERS_A_CHANGE));

  function from(at: number, place: number, changes: Change[]): Change[][] {
    if (changes.length > allowed) return [];
    const [read, wanted] = [seen.charAt(at), claimed.charAt(place)];
    const change = (length: 0 | 1, text: string, isLikely: boolean) => [...changes, { at, length, text, isLikely }];
    if (wanted === '') return [SLASH_THEN_NAME.test(seen.slice(at)) ? change(1, '/', false) : changes];
    if (isSame(read, wanted)) return from(at + 1, place + 1, changes);

    // One digit never stands in for another: the next sale's number differs by just that. A doubled one is often read once.
    const isSwap = read !== '' && !(isDigit(read) && isDigit(wanted));
    const isLost = !isDigit(wanted) || wanted === claimed.charAt(place - 1);
    return [
      ...(isSwap ? from(at + 1, place + 1, change(1, wanted, looksAlike(read, wanted))) : []),
      ...(isLost ? from(at, place + 1, change(0, wanted, place === 0)) : []),
      ...(slashes.includes(place) && LIKE_SLASH.test(read) ? from(at + 1, place, change(1, '/', true)) : []),
    ];
  }
  return from(start, 0, []);
}

function withChanges(lineText: string, changes: Change[]): ClaimedLine {
  const places = [...lineText.matchAll(/[A-Z0-9]/gi)].map(({ index }) => index);
  const text = changes.reduceRight((rest, { at, length, text }) => {
    const index = places[at] ?? (places.at(-1) ?? 0) + 1;
    return rest.slice(0, index) + text + rest.slice(index + length);
  }, lineText);
  return { text, isLikely: changes.every(({ isLikely }) => isLikely) };
}

/** The nearest readings of the line that hold the claimed number. */
export function linesAsClaimed(lineText: string, claimedNumber: string): ClaimedLine[] {
  if (compact(claimedNumber).length < SHORTEST_NUMBER) return [];
  const seen = lineText.replace(/[^A-Z0-9]/gi, '').toUpperCase();
  const ways = [...seen].flatMap((_, start) => waysToRead(seen, start, claimedNumber));
  const fewest = best(ways, changes => -changes.length)?.length;
  return ways.filter(changes => changes.length === fewest).map(changes => withChanges(lineText, changes));
}
