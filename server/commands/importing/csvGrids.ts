import { isUtf8 } from 'node:buffer';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import type { Grid } from './Grid';
import { refuse } from './problems';

const SEPARATORS = [',', ';', '\t', '|'];
const TOP_CHARACTERS = 64 * 1024;
const AS_SPREADSHEETS_SAVE: Options = { record_delimiter: ['\r\n', '\n', '\r'], ltrim: true, relax_quotes: true, relax_column_count: true };

/** Excel's three: "Unicode Text", "CSV UTF-8", and plain "CSV" on an Indonesian or English Windows. */
function encodingOf(source: Buffer) {
  if (['fffe', 'feff'].includes(source.toString('hex', 0, 2))) return 'utf16';
  return isUtf8(source) || source.toString('hex', 0, 3) === 'efbbbf' ? 'utf8' : 'windows-1252';
}

function parseBelow(text: string, delimiter: string, skipped: number, count: number): string[][] {
  const [bytes, options] = [Buffer.from(text), { ...AS_SPREADSHEETS_SAVE, delimiter }];
  let start = { bytes: 0, records: 0 };
  try {
    // In two parts, since the parser is slow on every row that is not as wide as its first, which may be a title.
    if (skipped > 0) parse(bytes, { ...options, to: skipped, on_record: (_record, read) => void (start = read) });
    return parse(bytes.subarray(start.bytes), { ...options, to: count });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return refuse([`Row ${start.records + Number(error.records) + 1}: ${error.message.split(':')[0]}`]);
  }
}

/** Excel saves every row that was ever formatted, which can be a million lines of bare separators. */
function withoutEmptyEnd(text: string, separator: string): string {
  let end = text.length;
  while (end > 0 && `${separator}\r\n `.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end) + (/^.*/.exec(text.slice(end))?.[0] ?? '');
}

/** The file as each separator would split it. */
export function csvGrids(source: Buffer): Grid[] {
  const text = iconv.decode(source, encodingOf(source));
  return SEPARATORS.map(delimiter => ({
    top: to => parse(text.slice(0, TOP_CHARACTERS), { ...AS_SPREADSHEETS_SAVE, delimiter, to, skip_records_with_error: true }),
    below: (skipped, count) => parseBelow(withoutEmptyEnd(text, delimiter), delimiter, skipped, count),
  }));
}
