import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { spellingKey } from '../../../domain/common/search';
import { MAX_TENANTS_PER_MALL } from '../../../domain/malls/tenant';
import { quoted, refuse } from './problems';

/** Each column, and its other headings. */
const HEADINGS = {
  name: ['tenant', 'tenant name', 'nama', 'nama tenant'],
  category: ['kategori'],
  floor: ['lantai'],
  unit: ['unit no', 'unit number', 'no unit', 'nomor unit'],
  description: ['deskripsi'],
  open: ['opens', 'buka', 'jam buka'],
  close: ['closes', 'tutup', 'jam tutup'],
  sunday: ['sun', 'minggu'],
  monday: ['mon', 'senin'],
  tuesday: ['tue', 'selasa'],
  wednesday: ['wed', 'rabu'],
  thursday: ['thu', 'kamis'],
  friday: ['fri', 'jumat'],
  saturday: ['sat', 'sabtu'],
  aliases: ['alias'],
  'outlet text': ['teks gerai'],
  logo: [],
};
export type Column = keyof typeof HEADINGS;
const REQUIRED: Column[] = ['name', 'category', 'floor', 'unit'];
const COLUMNS = new Map(
  Object.entries(HEADINGS).flatMap(([column, others]) => [column, ...others].map(heading => [spellingKey(heading), column as Column]))
);

const SEPARATORS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 20;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  /** A column that the file lacks is absent, and an empty cell is ''. */
  cells: Partial<Record<Column, string>>;
  /** There is text to the right of the last heading. */
  isTooLong: boolean;
}

const columnOf = (heading: string) => COLUMNS.get(spellingKey(heading));

function readRecords(source: Buffer, delimiter: string, to?: number): string[][] {
  return parse(new TextDecoder().decode(source), {
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: to !== undefined,
  });
}

/** The header is the row near the top, under the separator, that names the most columns. */
function findHeader(source: Buffer) {
  const candidates = SEPARATORS.flatMap(separator =>
    readRecords(source, separator, MAX_TITLE_ROWS).map((headings, index) => ({
      separator,
      index,
      headings,
      columns: headings.map(columnOf),
    }))
  );
  const score = ({ columns }: (typeof candidates)[number]) => new Set(columns.filter(Boolean)).size;
  const [header] = candidates.sort((a, b) => score(b) - score(a));
  if (!header || score(header) === 0) refuse([`No header row was found. It needs the columns ${REQUIRED.join(', ')}.`]);
  const known = header.columns.filter(column => column !== undefined);
  const problems = [
    ...REQUIRED.filter(column => !known.includes(column)).map(column => `the column "${column}" is missing`),
    ...[...new Set(known)]
      .filter(column => known.indexOf(column) !== known.lastIndexOf(column))
      .map(column => `the column "${column}" appears twice`),
  ];
  if (problems.length > 0) refuse(problems.map(problem => `Row ${header.index + 1}: ${problem}`));
  return header;
}

function readBody(source: Buffer, separator: string): string[][] {
  try {
    return readRecords(source, separator);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return refuse([`Row ${Number(error.records) + 1}: ${error.message}`]);
  }
}

/** The rows of a CSV file as spreadsheets save it, and the headings that mean nothing here. */
export function readTenantSheet(source: Buffer): { rows: SheetRow[]; ignored: string[] } {
  if (!isUtf8(source)) refuse(['The file is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".']);
  const { separator, index: headerIndex, headings, columns } = findHeader(source);
  const positions = columns.flatMap((column, position) => (column ? [{ column, position }] : []));
  const rows = readBody(source, separator).flatMap((record, index): SheetRow[] => {
    const texts = record.map(text => text.normalize().replace(/\r\n?/g, '\n').trim());
    const isHeaderAgain = positions.every(({ column, position }) => columnOf(texts[position] ?? '') === column);
    if (index <= headerIndex || isHeaderAgain || !texts.some(Boolean)) return [];
    const cells = Object.fromEntries(positions.map(({ column, position }) => [column, texts[position] ?? '']));
    return [{ number: index + 1, cells, isTooLong: texts.slice(columns.length).some(Boolean) }];
  });
  if (rows.length === 0) refuse(['The file has no tenants under its header.']);
  if (rows.length > MAX_TENANTS_PER_MALL) refuse([`The file has ${rows.length} tenants, and a mall may have ${MAX_TENANTS_PER_MALL}.`]);
  return { rows, ignored: headings.filter((heading, position) => heading.trim() && !columns[position]).map(quoted) };
}
