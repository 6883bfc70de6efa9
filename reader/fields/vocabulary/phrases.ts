/** Splits a comma-separated table of phrases. */
export const phrases = (table: string) => table.split(',').map(phrase => phrase.trim());
