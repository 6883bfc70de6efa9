// Finds the directory's names on a paper.
import type { KnownTenant } from '../../domain/claims/reading';
import { legibilityOf } from '../lines';
import { best, sum } from '../statistics';
import type { ParsedField } from './parsedField';
import { regex } from './regex';
import type { ShopText } from './shop';
import { capitals, distance, distanceWithin, patternOf } from './spelling';
import { LEGAL_WORDS, TRADE_WORDS } from './vocabulary/shops';

interface Spelling {
  whole: string;
  /** The stretches of it between the words for its trade. */
  distinctive: string[];
  trades: string[];
  /** What the shop may call itself for short: its first distinctive words, one more each time. */
  shortForms: string[];
}

interface NameMatch {
  text: ShopText;
  /** How well the row shows the name, up to 1. */
  likeness: number;
  /** Ranks the names on one paper. */
  strength: number;
}

const TRADES = new Set([...LEGAL_WORDS, ...TRADE_WORDS]);
const LEGAL_WORD_AT_AN_END = regex`^${patternOf(LEGAL_WORDS)}|${patternOf(LEGAL_WORDS)}$`;
const SHORT_NAME = 5;
const SHORTEST_SHORT_FORM = 4;
const SHORT_FORM_LIKENESS = 0.75;
const MISTAKES_PER_LETTER = 0.17;
/** A logo's lettering is read with more mistakes, and the recogniser is less sure of it. */
const STYLISED = { mistakesPerLetter: 0.3, confidence: 0.93 };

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
  const own = words.filter(word => !TRADES.has(word));
  const stretches = words.map(word => (TRADES.has(word) && own.length > 0 ? ' ' : word)).join('');
  return {
    whole: words.join(''),
    distinctive: stretches.split(' ').filter(Boolean),
    trades: words.filter(word => TRADES.has(word)),
    shortForms: own.map((_, last) => own.slice(0, last + 1).join('')).filter(({ length }) => length >= SHORTEST_SHORT_FORM),
  };
}

const AND = / (?:&|dan|and) /i;
const spellingsOf = (name: string) =>
  (AND.test(name) ? [' ', ' dan ', ' and '].map(and => name.replace(AND, and)) : [name]).map(spellingOf);

function wholeLikeness(text: ShopText, { whole, distinctive }: Spelling): number {
  if (whole.length <= SHORT_NAME) {
    const opensHeading = text.prominence === 1 && whole.length > 3 && text.joined.startsWith(whole);
    return opensHeading || distanceToWords(text.words, whole) <= mistakesAllowedIn(whole) - 0.2 ? 1 : 0;
  }
  const searched = distanceWithin(text.runOn.slice(text.joined.length), whole) <= mistakesAllowedIn(whole) ? text.joined : text.runOn;
  const mistakes = distanceWithin(searched, whole);
  const isTold = () => sum(distinctive.map(part => distanceWithin(searched, part))) <= mistakesAllowedIn(distinctive.join('')) + 0.2;
  return mistakes <= mistakesAllowedIn(whole) && isTold() ? 1 - mistakes / whole.length : 0;
}

/** A sign often leaves out the trade or puts it last, and drops the last words: "Melati" or "Melati Cafe" for "Cafe Melati Corner". */
function showsShortForm({ signs, lines }: ShopText, { whole, trades, shortForms }: Spelling): boolean {
  const perLetter = legibilityOf(lines) < STYLISED.confidence ? STYLISED.mistakesPerLetter : MISTAKES_PER_LETTER;
  const spells = (text: string, name: string) => distance(text, name) <= perLetter * name.length;
  return signs
    .flatMap(sign => [sign, sign.replace(LEGAL_WORD_AT_AN_END, '')])
    .some(sign => {
      const bare = trades.reduce((rest, trade) => rest.replace(trade, ''), sign);
      return shortForms.some(form => spells(bare, form)) || distance(sign, whole) <= perLetter * (shortForms.at(-1) ?? '').length;
    });
}

function triplesOf(text: string): string[] {
  const triples = [];
  for (let at = 3; at <= text.length; at++) triples.push(text.slice(at - 3, at));
  return triples;
}

/** Gives the rows of this paper that show any of some names, allowing for misread letters and lost spaces. */
function nameFinder(texts: ShopText[]): (names: string[]) => NameMatch[] {
  // Spelling out every name against every row is slow, so a name is tried only on signs, and rows that share some of its letter triples.
  const rowsWith = new Map<string, Set<ShopText>>();
  for (const text of texts) for (const triple of triplesOf(text.runOn)) rowsWith.set(triple, (rowsWith.get(triple) ?? new Set()).add(text));
  const signed = texts.filter(({ signs }) => signs.length > 0);
  const likelyRows = ({ whole, distinctive }: Spelling) => {
    const triples = distinctive.flatMap(triplesOf);
    if (triples.length <= SHORT_NAME - 2) return whole === '' ? [] : texts;
    const sharing = triples.map(triple => rowsWith.get(triple)).filter(rows => rows !== undefined);
    const enough = triples.length / 4;
    return sharing.length < enough ? signed : texts.filter(text => sharing.filter(rows => rows.has(text)).length >= enough);
  };

  const matchesOf = (spelling: Spelling): NameMatch[] => [
    ...likelyRows(spelling).flatMap(text => {
      const likeness = wholeLikeness(text, spelling);
      // Of two names in one place, the longer is the shop's: "Kopi Senja Roastery" before "Kopi Senja".
      return likeness > 0 ? [{ text, likeness, strength: likeness * text.prominence + spelling.whole.length / 200 }] : [];
    }),
    ...signed
      .filter(text => showsShortForm(text, spelling))
      .map(text => ({ text, likeness: SHORT_FORM_LIKENESS, strength: SHORT_FORM_LIKENESS * text.prominence })),
  ];
  return names => names.flatMap(spellingsOf).flatMap(matchesOf);
}

/** A row belongs to the name that it shows best. A short form that fits two tenants names neither. */
const outdoes = (other: NameMatch, match: NameMatch) =>
  other.text === match.text && (other.strength > match.strength || match.likeness === SHORT_FORM_LIKENESS);

/** The tenant that the paper names most prominently, unless two tie. */
export function findTenant(texts: ShopText[], tenants: KnownTenant[]): ParsedField<string> | null {
  const find = nameFinder(texts);
  const matches = tenants.flatMap(({ id, name, aliases }) => find([name, ...aliases]).map(match => ({ id, ...match })));
  const winner = best(
    matches.filter(match => !matches.some(other => other.id !== match.id && outdoes(other, match))),
    ({ strength }) => strength
  );
  if (!winner || matches.some(({ id, strength }) => id !== winner.id && strength === winner.strength)) return null;
  return { value: winner.id, confidence: winner.likeness * (0.7 + 0.3 * winner.text.prominence), lines: winner.text.lines };
}

/** Whether some row shows one of a tenant's names, and fits no other tenant better. */
export function namesTenant(texts: ShopText[], names: string[], otherNames: string[]): boolean {
  return nameFinder(texts)(names).some(match => !nameFinder([match.text])(otherNames).some(other => outdoes(other, match)));
}
