import { Problem, quoted, refuse } from './problems';
import { plain } from './words';

type Read<Meaning> = (text: string) => Meaning | undefined;

const keyOf = (text: string) => plain(text).normalize().toLowerCase();

/** How a message tells the operator to settle a word. */
export const mapOption = (text: string, meaning: string) => `--map "${plain(text).replace(/["$`\\]/g, '\\$&')}=${meaning}"`;

export const missingColumn = (names: string[]) =>
  `the column ${names.map(quoted).join(' or ')} is missing. If it has another heading, add ${mapOption('HEADING', names[0] ?? '')}`;

/** What the operator says, with `--map "Word=meaning"`, that the file's own headings and words mean. */
export class WordMap {
  private readonly meanings = new Map<string, string>();

  constructor(pairs: string[] = []) {
    for (const pair of pairs) {
      const [, word, meaning] = /^(.+)=(.+)$/.exec(pair) ?? [];
      if (!word || !meaning) refuse([`--map ${quoted(pair)} is not of the form "Word=meaning".`]);
      this.meanings.set(keyOf(word), meaning.trim());
    }
  }

  /** So that a slip in a meaning is not passed over. */
  requireMeanings(isKnown: (meaning: string) => unknown): void {
    const unknown = [...this.meanings.values()].filter(meaning => !isKnown(meaning));
    if (unknown.length > 0) refuse(unknown.map(meaning => `--map: the meaning ${quoted(meaning)} is not known.`));
  }

  /** A meaning counts only where it fits, so mapping the floor `1` leaves a column `1` alone. */
  given<Meaning>(text: string, read: Read<Meaning>): Meaning | undefined {
    const meaning = this.meanings.get(keyOf(text));
    return meaning === undefined ? undefined : read(meaning);
  }

  find<Meaning>(text: string, read: Read<Meaning>): Meaning | undefined {
    return this.given(text, read) ?? read(text);
  }

  /** As `find`, with a Problem that says how to map an unknown word to one of the `choices`. */
  meaningOf<Meaning>(kind: string, cell: string | undefined, read: Read<Meaning>, choices: readonly string[]): Meaning {
    if (cell === undefined) throw new Problem(missingColumn([kind]));
    const text = plain(cell);
    if (!text) throw new Problem(`${kind} is empty. Write it in each row, also where cells are merged`);
    const meaning = this.find(text, read);
    if (meaning !== undefined) return meaning;
    const placeholder = kind.toUpperCase();
    throw new Problem(
      `unknown ${kind} ${quoted(text)}. Correct it, or add ${mapOption(text, placeholder)}, with ${choices.join(' | ')} for ${placeholder}`
    );
  }
}
