const COLUMNS = 46;

/** Splits a paper that is written on one line: rows are separated by `|`, and a label from its amount by `=`. */
export const splitRows = (rows: string) => rows.split('|').map(row => row.split('='));

/** Those rows as a till sets them, with the amounts at the right edge. */
export const typedRows = (rows: string) =>
  splitRows(rows)
    .map(([label = '', amount = '']) => label.padEnd(COLUMNS - amount.length) + amount)
    .join('\n');
