import { capitals, mentionOf, patternOf, wordsOf } from './spelling';

/** Each two words that follow each other, since a paper may print only part of a name. */
function wordPairsOf(name: string): string[][] {
  const words = wordsOf(capitals(name));
  return words.length === 1 ? [words] : words.slice(1).map((_, index) => words.slice(index, index + 2));
}

/** Gives a function that takes the tenant's name out of a text on one of these rows, so that `Copy Center` is no copy. */
export function ownNameRemover(rowTexts: string[], names: string[]): (text: string, row: number) => string {
  const pairs = names.flatMap(wordPairsOf).map(words => ({ words, isMentioned: mentionOf([words.join('')]) }));
  const mentionsAny = mentionOf(pairs.map(({ words }) => words.join('')));
  const wordsByRow = rowTexts.map((text, row) => {
    const [above = '', below = ''] = [rowTexts[row - 1], rowTexts[row + 1]];
    if (!mentionsAny(above + text + below)) return [];
    const printed = pairs.filter(
      ({ isMentioned }) =>
        isMentioned(text) || (isMentioned(above + text) && !isMentioned(above)) || (isMentioned(text + below) && !isMentioned(below))
    );
    return [...new Set(printed.flatMap(({ words }) => words))];
  });
  return (text, row) => (wordsByRow[row] ?? []).reduce((rest, word) => rest.replace(patternOf([word]), ''), text);
}
