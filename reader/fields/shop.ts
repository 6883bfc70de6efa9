import type { KnownTenant } from '../../domain/claims/reading';
import { legibilityOf, type TextLine } from '../lines';
import { best } from '../statistics';
import { mentionsAddress } from './numberForms';
import type { ParsedField } from './parsedField';
import { regex } from './regex';
import type { Layout, Row } from './rows';
import type { Sections } from './sections';
import { capitals, compact, distance, distanceWithin, mentionOf, patternOf, wordsOf } from './spelling';
import { NO_LETTER_BEFORE } from './vocabulary/patterns';
import { GREETINGS, NOT_THE_SHOP, TRADE_WORDS } from './vocabulary/shops';

/** A row outside the body, where the shop may name itself. */
export interface ShopText {
  words: string[];
  joined: string;
  /** Its text run on into the next row's, for a name that takes two. */
  runOn: string;
  /** 1 at the top of the paper, and less further down. */
  prominence: number;
  isFirst: boolean;
  lines: TextLine[];
}

interface Spelling {
  whole: string;
  /** Without the words for its trade. */
  distinctive: string;
  trades: string[];
}

const TRADES = new Set(TRADE_WORDS);
const HEADING_ROWS = 4;
const MOST_ROWS = 60;
const SHORT_NAME = 5;
const MISTAKES_PER_LETTER = 0.17;

/** `Customer Care` is the shop's own desk, and no shopper's name. */
const NO_LETTER_OR_DESK_AFTER = /(?![A-Z]| (?:CARE|SERVICE))/;
const SOMEONE_ELSES_NAME = regex`${NO_LETTER_BEFORE}${patternOf(NOT_THE_SHOP)}${NO_LETTER_OR_DESK_AFTER}.*$`;
const mentionsGreeting = mentionOf(GREETINGS);

/** Leaves out the items, so that a drink or a book named like a tenant does not pass for that tenant. */
export function shopTextsOf({ rows, asides }: Layout, sections: Sections): ShopText[] {
  const first = rows.find(({ text }) => /[A-Z]{4}/.test(text));
  const ownText = (row: Row | undefined, index: number) => (row && !sections.isBody(index) ? row.text.replace(SOMEONE_ELSES_NAME, '') : '');
  const shopText = (row: Row, text: string, next: string, prominence: number): ShopText => {
    return {
      words: wordsOf(text),
      joined: compact(text),
      runOn: compact(text + next),
      prominence,
      isFirst: row === first,
      lines: row.lines,
    };
  };
  const prominenceAt = (index: number) => (index >= sections.start ? 0.5 : index < HEADING_ROWS ? 1 : 0.7);
  return [
    ...rows.map((row, index) =>
      shopText(row, ownText(row, index), index < HEADING_ROWS ? ownText(rows[index + 1], index + 1) : '', prominenceAt(index))
    ),
    ...asides.map(row => shopText(row, row.text, '', 0.5)),
  ]
    .filter(({ joined }) => joined.length >= 2)
    .slice(0, MOST_ROWS);
}

const mistakesAllowedIn = (name: string) => MISTAKES_PER_LETTER * name.length;

/** A short name hides inside too many words, so it must be made of whole ones. */
function distanceToWords(words: string[], name: string): number {
  const runs = words.flatMap((_, first) => [1, 2, 3].map(count => words.slice(first, first + count).join('')));
  return Math.min(Infinity, ...runs.filter(run => run.length === name.length).map(run => distance(run, name)));
}

function spellingOf(name: string): Spelling {
  const words = capitals(name)
    .replace(/[^A-Z0-9 ]/g, '')
    .split(' ');
  const whole = words.join('');
  return { whole, distinctive: words.filter(word => !TRADES.has(word)).join('') || whole, trades: words.filter(word => TRADES.has(word)) };
}

const AND = / (?:&|dan|and) /i;
const spellingsOf = (name: string) =>
  (AND.test(name) ? [' ', ' dan ', ' and '].map(and => name.replace(AND, and)) : [name]).map(spellingOf);

/** How well a row shows the name, from 0 (it does not) to 1. */
function likeness(text: ShopText, { whole, distinctive, trades }: Spelling): number {
  if (whole.length <= SHORT_NAME) {
    const opensHeading = text.prominence === 1 && whole.length > 3 && text.joined.startsWith(whole);
    return opensHeading || distanceToWords(text.words, whole) <= mistakesAllowedIn(whole) - 0.2 ? 1 : 0;
  }
  const searched = distanceWithin(text.runOn.slice(text.joined.length), whole) <= mistakesAllowedIn(whole) ? text.joined : text.runOn;
  const mistakes = distanceWithin(searched, whole);
  if (mistakes <= mistakesAllowedIn(whole) && distanceWithin(searched, distinctive) <= mistakesAllowedIn(distinctive) + 0.2)
    return 1 - mistakes / whole.length;
  // A heading often leaves out the trade, or puts it last: "Melati" or "Melati Cafe" for "Cafe Melati".
  const bare = trades.reduce((rest, trade) => rest.replace(trade, ''), text.joined);
  return text.isFirst && distinctive.length >= SHORT_NAME && distance(bare, distinctive) <= mistakesAllowedIn(distinctive) ? 0.75 : 0;
}

/** The row that best shows this name, allowing for misread letters and lost spaces. */
function findSpelling(texts: ShopText[], spelling: Spelling): ParsedField<number> | null {
  const { whole } = spelling;
  if (whole === '') return null;
  const matches = texts.map(text => ({ text, score: likeness(text, spelling) })).filter(({ score }) => score > 0);
  const match = best(matches, ({ text, score }) => score * text.prominence);
  if (!match) return null;
  // Of two names in one place, the longer is the shop's: "Kopi Senja Roastery" before "Kopi Senja".
  const strength = match.score * match.text.prominence + whole.length / 200;
  return { value: strength, confidence: match.score * (0.7 + 0.3 * match.text.prominence), lines: match.text.lines };
}

export const showsName = (texts: ShopText[], name: string) => spellingsOf(name).some(spelling => findSpelling(texts, spelling));

function triplesOf(text: string): string[] {
  const triples = [];
  for (let at = 3; at <= text.length; at++) triples.push(text.slice(at - 3, at));
  return triples;
}

/** The tenant that the paper names most prominently, unless two tie. */
export function findTenant(texts: ShopText[], tenants: KnownTenant[]): ParsedField<string> | null {
  // Spelling out every name against every row is slow, so a name is tried only on rows that share some of its letter triples.
  const rowsWith = new Map<string, Set<ShopText>>();
  for (const text of texts) for (const triple of triplesOf(text.runOn)) rowsWith.set(triple, (rowsWith.get(triple) ?? new Set()).add(text));
  const likelyRows = ({ whole, distinctive }: Spelling) => {
    const triples = triplesOf(distinctive);
    if (triples.length === 0) return texts.filter(({ joined }) => joined.includes(whole));
    const sharing = triples.map(triple => rowsWith.get(triple)).filter(rows => rows !== undefined);
    const enough = triples.length / 4;
    return sharing.length < enough ? [] : texts.filter(text => sharing.filter(rows => rows.has(text)).length >= enough);
  };

  const matches = tenants.flatMap(({ id, name, aliases }) =>
    [name, ...aliases].flatMap(spellingsOf).flatMap(spelling => {
      const rows = likelyRows(spelling);
      const match = rows.length > 0 && findSpelling(rows, spelling);
      return match ? [{ id, ...match }] : [];
    })
  );
  const winner = best(matches, ({ value }) => value);
  if (!winner || matches.some(({ id, value }) => id !== winner.id && value === winner.value)) return null;
  return { value: winner.id, confidence: winner.confidence, lines: winner.lines };
}

/** The shop's name as printed: the first of the opening rows that reads like one, unless another is clearly larger. */
export function findHeading({ rows }: Layout, sections: Sections): string | null {
  const named = rows.slice(0, Math.min(HEADING_ROWS, sections.start)).filter(({ text, lines }) => {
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
  const heading = best(named, row => row.height * (row === named[0] ? 1.4 : 1));
  return heading
    ? heading.lines
        .map(({ text }) => text.trim())
        .join(' ')
        .slice(0, 80)
    : null;
}
