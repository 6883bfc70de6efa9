import { foldText } from '../../../domain/common/search';
import { WEEKDAYS } from '../../../domain/malls/tenant';
import { createLookup } from './words';

/** Days are their digits in order, from 0 for Sunday: `06` is the weekend. */
export const EVERY_DAY = WEEKDAYS.join('');

const daysNamed = createLookup({
  0: ['sunday', 'sun', 'minggu', 'min', 'mgg', 'ahad'],
  1: ['monday', 'mon', 'senin', 'sen'],
  2: ['tuesday', 'tue', 'tues', 'selasa', 'sel'],
  3: ['wednesday', 'wed', 'rabu', 'rab'],
  4: ['thursday', 'thu', 'thur', 'thurs', 'kamis', 'kam'],
  5: ['friday', 'fri', 'jumat', 'jum'],
  6: ['saturday', 'sat', 'sabtu', 'sab'],
  12345: ['weekday', 'weekdays'],
  '06': ['weekend', 'weekends'],
  [EVERY_DAY]: ['daily', 'everyday'],
});

/** Between the two ends of days or of hours. */
export const UNTIL = /[-‐‑–—−~]|(?<![a-z])(?:s[./]?d\.?|sampai(?: dengan)?|hingga|to|until)(?![a-z])/gi;
/** A holiday keeps its weekday's hours, so `Minggu & Hari Libur` is Sunday. */
export const AND_HOLIDAYS =
  /(?:[&/,+]|\bdan|\band)\s*(?:(?:hari )?libur(?: nasional)?|hari besar|tanggal merah|(?:public )?holidays?|ph)\b/gi;

const FILLER = /\b(hari|setiap|tiap|dan|and|on|jam|pukul|pkl|buka|open)\b/g;
const PHRASES: [RegExp, string][] = [
  [/\bhari (kerja|biasa)\b/g, 'weekday'],
  [/\bakhir (pekan|minggu)\b/g, 'weekend'],
  [/\b((se)?tiap hari|every day)\s*$/g, 'daily'],
];

function wordsOf(text: string): string[] {
  const folded = foldText(text.replace(UNTIL, ' to '));
  const words = PHRASES.reduce((result, [phrase, word]) => result.replace(phrase, word), folded).replace(FILLER, '');
  return words.match(/\S+/g) ?? [];
}

const LISTED = /[a-z.] *[,;&+/] *[a-z]|\b(dan|and)\b/i;

/** `Senin Jumat` and `mon_fri` may be two days, or all from the one to the other. */
function mayLackDash(text: string): boolean {
  const words = wordsOf(text);
  const [first, last] = words.map(daysNamed);
  if (words.length !== 2 || first?.length !== 1 || last?.length !== 1 || LISTED.test(text)) return false;
  return (Number(first) + 1) % WEEKDAYS.length !== Number(last);
}

/** The days of `Senin s/d Jumat`, `Sat & Sun` or `Weekend`. It gives '' for no word of meaning, and nothing when they are unclear. */
export function daysIn(text: string): string | undefined {
  if (mayLackDash(text)) return undefined;
  const words = wordsOf(text);
  let days = '';
  for (const [index, word] of words.entries()) {
    if (word === 'to' && days) continue;
    const named = /\d/.test(word) ? undefined : daysNamed(word);
    if (!named) return undefined;
    const onward = (EVERY_DAY + EVERY_DAY).slice(Number(days.at(-1)));
    days += words[index - 1] === 'to' && named.length === 1 ? onward.slice(0, onward.indexOf(named) + 1) : named;
  }
  return WEEKDAYS.filter(day => days.includes(day)).join('');
}

/** No list has a column for Monday and Friday alone, and exports drop a heading's dash. */
export const daysInHeading = (text: string) => daysIn(mayLackDash(text) ? wordsOf(text).join('-') : text);
