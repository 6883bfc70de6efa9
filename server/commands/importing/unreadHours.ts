import { IGNORE } from './header';
import { rulesIn } from './hoursCells';
import { quoted, type RowNotes } from './problems';
import type { Sheet } from './sheet';
import { type ShopRow, statusIn } from './tenantRows';
import { mapOption } from './WordMap';
import { filled, plain } from './words';

/** Hours have words or minutes, unlike the `1-12` of a unit. */
const tellsWhenOpen = (cell: string) =>
  statusIn(cell) === 'inactive' || /^\d\d?:\d\d$/.test(cell) || (/[a-z]|\d[:.]\d\d/i.test(cell) && rulesIn(cell) !== undefined);

/** To pass over a column that says when a shop is open would give shoppers a wrong answer. */
export function noteUnreadHours(problems: RowNotes, unknown: Sheet<string>['unknown'], rows: ShopRow[]): void {
  for (const { heading, position } of unknown) {
    const isAboutHours = /\b(jam|hours?)\b/i.test(heading);
    const telling = rows.filter(({ texts }) => (isAboutHours ? filled(texts[position]) : tellsWhenOpen(plain(texts[position]))));
    const options = `${mapOption(heading, 'COLUMN')}, with hours | Sat-Sun | open | close | status | ${IGNORE} for COLUMN`;
    const cause = `the column ${quoted(heading)} is unknown, but holds ${quoted(telling[0]?.texts[position] ?? '')}. Add ${options}`;
    for (const { number } of telling) problems.add(number, cause);
  }
}
