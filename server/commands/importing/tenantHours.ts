import { isDeepStrictEqual } from 'node:util';
import { type Hours, WEEKDAYS } from '../../../domain/malls/tenant';
import { daysIn, EVERY_DAY } from './dayCells';
import { IGNORE } from './header';
import { type HoursRule, rulesIn } from './hoursCells';
import { Problem, quoted } from './problems';
import type { TenantCells } from './tenantSheet';
import { mapOption, type WordMap } from './WordMap';
import { filled, plain } from './words';

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const HOURS_EXAMPLES = ['10:00-22:00', 'Mon-Sat 10:00-22:00', '24 hours', 'closed'];

const textOf = (cell?: string) => filled(plain(cell)) ?? '';

/** What each column of hours says for its days. An opening and a closing time are one text, and either cell may hold all of it. */
function hoursTexts(cells: TenantCells): { days: string; text: string; isDash: boolean }[] {
  return Object.entries(cells).flatMap(([column, cell = '']) => {
    const [, part, days] = /^(hours|open|close) (\d+)$/.exec(column) ?? [];
    const opening = `open ${days}` in cells ? 'open' : 'hours';
    if (!days || (part === 'close' && `${opening} ${days}` in cells)) return [];
    const [own, close] = [textOf(cell), part === opening ? textOf(cells[`close ${days}`]) : ''];
    const text = own === close && rulesIn(own) ? own : [own, close].filter(Boolean).join(' - ');
    return [{ days, text, isDash: cell !== '' && !text }];
  });
}

function readRules(cells: TenantCells, words: WordMap): HoursRule[] {
  const texts = hoursTexts(cells);
  if (!texts.some(({ text }) => text)) return [];
  const hasUsual = texts.some(({ days, text }) => text && days === EVERY_DAY);
  const ownDays = texts.filter(({ days }) => days !== EVERY_DAY);
  const empty = ownDays.filter(({ text, isDash }) => !text && !isDash).map(({ days }) => days);
  // Among single days an empty one is closed, unless Monday's hours seem to run on over the next days' cells.
  const isMondayAlone = cells['hours 1'] && empty.includes('2') && empty.includes('3');
  if (!hasUsual && empty.length > 0 && (isMondayAlone || ownDays.some(({ days }) => days.length > 1)))
    throw new Problem('a cell of hours is empty, which may mean closed or merged. Write "closed" or the hours in it');

  return texts.flatMap(({ days, text, isDash }) => {
    // Beside usual hours, a dash may mean "as usual" as well.
    const said = isDash && days !== EVERY_DAY ? (hasUsual ? '-' : 'closed') : text;
    return (said ? words.meaningOf('hours', said, rulesIn, HOURS_EXAMPLES) : []).map(rule => {
      if (rule.days === EVERY_DAY) return { ...rule, days };
      if ([...rule.days].every(day => days.includes(day))) return rule;
      throw new Problem(`hours ${quoted(text)} name a day that their column is not for`);
    });
  });
}

/** The days on which the columns `open days` and `closed days` keep it shut. */
function readClosedDays(cells: TenantCells, words: WordMap): string[] {
  if (rulesIn(textOf(cells['closed days'])))
    throw new Problem(`holidays cannot have hours of their own. Add ${mapOption('HEADING', IGNORE)} for their column`);
  const read = (cell?: string) => textOf(cell) && words.meaningOf('days', cell, daysIn, ['Monday', 'Mon-Sat', 'daily']);
  const [open, closed] = [read(cells['open days']) || EVERY_DAY, read(cells['closed days'])];
  return WEEKDAYS.filter(day => !open.includes(day) || closed.includes(day));
}

/** A row's week, or nothing when it has no hours. Of two rules for a day, the one for fewer days holds. A day with none is closed. */
export function readHours(cells: TenantCells, words: WordMap): { hours: Hours; unstatedDays: string[] } | undefined {
  const rules = readRules(cells, words).sort((a, b) => a.days.length - b.days.length);
  const closedDays = readClosedDays(cells, words);
  if (rules.length === 0 && closedDays.length > 0) throw new Problem('has closed days, but no hours for the others');
  if (rules.length === 0) return undefined;
  const hours: Hours = {};
  const unstatedDays = [];
  for (const day of WEEKDAYS) {
    const name = DAY_NAMES[Number(day)] ?? day;
    const [rule, ...others] = closedDays.includes(day) ? [] : rules.filter(({ days }) => days.includes(day));
    if (others.some(other => other.days.length === rule?.days.length && !isDeepStrictEqual(other.hours, rule.hours)))
      throw new Problem(`has two different hours for ${name}`);
    if (!rule && !closedDays.includes(day)) unstatedDays.push(name);
    hours[day] = rule?.hours ?? 'closed';
  }
  return { hours, unstatedDays };
}
