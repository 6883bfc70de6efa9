/** Lower-case words without accents or punctuation: "Café  Si-Kancil" is "cafe si kancil". */
export const foldText = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2015]+/g, ' ')
    .trim();

/** For telling whether two spellings mean one thing: "G-01" and "g 01". */
export const spellingKey = (text: string) => foldText(text).replace(/ /g, '');

/** Folds the items' text once. The search then finds those that hold every word typed, with the ones that start with it first. */
export function createSearch<Item>(items: readonly Item[], textOf: (item: Item) => string): (query: string) => Item[] {
  const entries = items.map(item => ({ item, text: spellingKey(textOf(item)) }));
  return query => {
    const words = foldText(query).split(' ');
    const start = words.join('');
    const leading: Item[] = [];
    const others: Item[] = [];
    for (const { item, text } of entries) {
      if (words.every(word => text.includes(word))) (text.startsWith(start) ? leading : others).push(item);
    }
    return leading.concat(others);
  };
}
