import { datesIn } from './dateForms';
import { regex } from './regex';
import { MONTH_NAMES } from './vocabulary/dates';

const AFTER_DAY = /(?<=(?<!\d)\d\d?[-/ ])/;
const SHORT_WORD = /(?=.?.?[A-Za-z])[^-/]{2,4}/;
const BEFORE_YEAR = /(?=[-/ ]20\d\d)/;
const IN_MONTHS_PLACE = regex`${AFTER_DAY}${SHORT_WORD}${BEFORE_YEAR}`;
const LONGEST_SHORT_NAME = 4;

/** For each month, what a line such as `14/Jur/2026` would say with each of its short names. Nothing for any other line. */
export function linesWithEachMonth(text: string): string[][] {
  if (!IN_MONTHS_PLACE.test(text) || datesIn(text.toUpperCase()).length > 0) return [];
  return MONTH_NAMES.map(names => names.filter(name => name.length <= LONGEST_SHORT_NAME).map(name => text.replace(IN_MONTHS_PLACE, name)));
}
