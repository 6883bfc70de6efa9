import { pipeline, Readable } from 'node:stream';
import { type Options, stringify } from 'csv-stringify';

export type Cell = string | number | null;

/** A table to download. Its rows are read only as fast as the caller takes them. */
export interface Sheet {
  fileName: string;
  /** Text is kept as text, except in a column that nobody typed, such as one of ISO dates. */
  columns: { key: string; header: string; isVerbatim?: boolean }[];
  rows: Iterable<object> | AsyncIterable<object>;
}

// An Excel that splits at commas also starts a cell after each comma and line break.
const CELL_START = String.raw`^|[,;\t\r\n]`;
const FORMULA = String.raw`[\s"]*[=+\-@＝＋－＠]`;
const BEFORE_FORMULA = new RegExp(`(${CELL_START})(?=${FORMULA})`, 'g');

const MONTH = '(jan|feb|mar|apr|may|mei|jun|jul|aug|agu|sep|oct|okt|nov|dec|des)(r?uar[iy]|ch|et|il|[eiy]|ust|stus|t?ember|ober)?';
const WORD_OF_A_FIGURE = `(${MONTH}|e|am|pm|rp)`;
const ANY_OTHER_WORD = new RegExp(String.raw`(?<!\p{L})(?!${WORD_OF_A_FIGURE}(?!\p{L}))\p{L}`, 'iu');
const TRUTH_VALUE = /^(true|false|benar|salah)$/i;

/** Excel would turn it into a number, a date or a time: `007`, `081234567890`, `1-2`, `1E5`, `17 Agustus`. */
const looksLikeFigure = (text: string) => /\d/.test(text) && !ANY_OTHER_WORD.test(text);

/** An apostrophe keeps Excel from running or rewriting what someone typed. */
const keptAsText = (text: string) => (looksLikeFigure(text) || TRUTH_VALUE.test(text) ? `'${text}` : text).replace(BEFORE_FORMULA, "$1'");

export const wantsCsv = (accept = '') => /\btext\/csv\b/i.test(accept);

/** With Indonesian settings Excel splits at semicolons, and it takes a file for UTF-8 only by its byte order mark. */
const FOR_EXCEL: Options = { header: true, bom: true, delimiter: ';', record_delimiter: 'windows', quoted_match: /[\r\n]/ };

export function csvOf({ fileName, columns, rows }: Sheet) {
  const verbatim = new Set<unknown>(columns.filter(({ isVerbatim }) => isVerbatim).map(({ key }) => key));
  const csv = stringify({
    ...FOR_EXCEL,
    columns,
    cast: { string: (text, { column }) => (verbatim.has(column) ? text : keptAsText(text)) },
  });
  return {
    headers: { 'content-type': 'text/csv; charset=utf-8', 'content-disposition': `attachment; filename="${fileName}"` },
    // A failure reaches Fastify through the stream, and it breaks off the download.
    content: pipeline(Readable.from(rows), csv, () => undefined),
  };
}
