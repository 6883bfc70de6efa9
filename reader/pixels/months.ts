import { linesWithEachMonth } from '../fields/misreadMonth';
import { best } from '../statistics';
import type { Engine } from './engine';
import type { Photo } from './photo';
import { reread, supportFor } from './reread';
import type { ScannedLine } from './scan';

/** A month is believed when it is at least this likely beside what was read, and this much likelier than any other. */
const LEAST_ODDS = { overRead: Math.log(1 / 1000), overOtherMonths: Math.log(10) };

/** The line, with the name of the month that its print bears out, where it has a day and a year round letters that name none. */
export async function withMonthSettled(engine: Engine, photo: Photo, glanced: ScannedLine): Promise<ScannedLine> {
  if (linesWithEachMonth(glanced.text).length === 0) return glanced;
  const line = await reread(engine, photo, glanced, 'thorough');
  const weighed = (text: string) => ({ text, support: supportFor(engine, line, text) });
  const [likeliest, next] = linesWithEachMonth(line.text)
    .flatMap(spellings => best(spellings.map(weighed), ({ support }) => support) ?? [])
    .sort((a, b) => b.support - a.support);
  if (!likeliest || !next) return line;
  const leadOver = (rival: { support: number }) => likeliest.support - rival.support;
  const isBorneOut = leadOver(weighed(line.text)) >= LEAST_ODDS.overRead && leadOver(next) >= LEAST_ODDS.overOtherMonths;
  return isBorneOut ? { ...line, text: likeliest.text } : line;
}
