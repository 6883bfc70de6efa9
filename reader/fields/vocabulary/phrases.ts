/** Splits a comma-separated table of phrases. */
export const phrases = (table: string) => table.split(',').map(phrase => phrase.trim());

/** Each phrase of one table, followed by each of another. */
export const pairings = (firsts: string, seconds: string) =>
  phrases(firsts).flatMap(first => phrases(seconds).map(second => `${first} ${second}`));
