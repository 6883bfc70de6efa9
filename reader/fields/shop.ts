import type { ShopRowText } from '../../domain/claims/reading';
import { legibilityOf, type TextLine } from '../lines';
import { best } from '../statistics';
import { mentionsAddress } from './numberForms';
import { anyOf, everywhere, regex } from './regex';
import type { Layout, Row } from './rows';
import type { Sections } from './sections';
import { compact, mentionOf, patternOf, wordsOf } from './spelling';
import { NO_LETTER_AFTER, NO_LETTER_BEFORE } from './vocabulary/patterns';
import { GREETINGS, NOT_THE_SHOP, OUTLET_WORDS, SOCIAL_NETWORKS } from './vocabulary/shops';

export interface ShopText extends ShopRowText {
  lines: TextLine[];
}

const HEADING_ROWS = 4;
const MOST_ROWS = 60;

/** `Customer Care` is the shop's own desk, and no shopper's name. */
const NO_LETTER_OR_DESK_AFTER = /(?![A-Z]| (?:CARE|SERVICE))/;
const SOMEONE_ELSES_NAME = regex`${NO_LETTER_BEFORE}${patternOf(NOT_THE_SHOP)}${NO_LETTER_OR_DESK_AFTER}.*$`;
const mentionsGreeting = mentionOf(GREETINGS);

/** The outlet after a name: `- Plaza Kenanga`, `(0123)` or `Cabang Depok`. */
const OUTLET = regex`${anyOf(/ - | ?[(|@#]| \d/, regex` ${patternOf(OUTLET_WORDS)}${NO_LETTER_AFTER}`)}.*$`;
const DOMAIN = /(?:W{2,3}\W?)?([A-Z0-9-]+)[.,] ?(?:COM|CO|ID|NET)\b/;
const HANDLE = regex`(?:(?<!\w)@|${NO_LETTER_BEFORE}${patternOf(SOCIAL_NETWORKS)}(?:\.COM)? ?[:@/][ @]*)([\w.]+)`;
const GREETED_AT = /(?:DATANG|BELANJA|KUNJUNG|WELCOME|SHOPPING|DINING) ?(?:DI|KE|TO|AT|WITH) ?(.+)/;
/** Each captures a name. */
const SIGNS = [DOMAIN, HANDLE, GREETED_AT].map(everywhere);

/** The opening rows that read like a name. */
function namingRows(rows: Row[], sections: Sections): Row[] {
  return rows.slice(0, Math.min(HEADING_ROWS, sections.start)).filter(({ text, lines }) => {
    const letters = text.replace(/[^A-Z]/g, '').length;
    return (
      letters >= 3 &&
      letters > text.length / 3 &&
      legibilityOf(lines) > 0.7 &&
      !/\d{5}|\d[:/]\d/.test(text) &&
      !mentionsGreeting(text) &&
      !mentionsAddress(text)
    );
  });
}

/** The first of them, unless another is clearly larger. */
const headingAmong = (named: Row[]) => best(named, row => row.height * (row === named[0] ? 1.4 : 1));

/** Leaves out the items, so that a drink or a book named like a tenant does not pass for that tenant. */
export function shopTextsOf({ rows, asides }: Layout, sections: Sections): ShopText[] {
  const headings = [rows.find(({ text }) => /[A-Z]{4}/.test(text)), headingAmong(namingRows(rows, sections))];
  const ownText = (index: number) => (sections.isBody(index) ? '' : (rows[index]?.text ?? '').replace(SOMEONE_ELSES_NAME, ''));
  const shopText = (row: Row, text: string, next: string, prominence: number): ShopText => {
    const signs = [
      ...(headings.includes(row) ? [text] : []),
      ...SIGNS.flatMap(sign => [...text.matchAll(sign)].map(([, name = '']) => name)),
    ];
    return {
      words: wordsOf(text),
      joined: compact(text),
      runOn: compact(text + next),
      signs: [...new Set(signs.flatMap(sign => [compact(sign), compact(sign.replace(OUTLET, ''))]))],
      prominence,
      lines: row.lines,
    };
  };
  const prominenceAt = (index: number) => (index >= sections.start ? 0.5 : index < HEADING_ROWS ? 1 : 0.7);
  return [
    ...rows.map((row, index) => shopText(row, ownText(index), ownText(index + 1), prominenceAt(index))),
    ...asides.map(row => shopText(row, row.text, '', 0.5)),
  ]
    .filter(({ joined }) => joined.length >= 2)
    .slice(0, MOST_ROWS);
}

/** The shop's name as printed. */
export function findHeading({ rows }: Layout, sections: Sections): string | null {
  const heading = headingAmong(namingRows(rows, sections));
  return heading
    ? heading.lines
        .map(({ text }) => text.trim())
        .join(' ')
        .slice(0, 80)
    : null;
}
