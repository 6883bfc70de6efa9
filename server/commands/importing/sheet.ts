import { spellingKey } from '../../../domain/common/search';
import { csvGrids } from './csvGrids';
import type { Grid } from './Grid';
import { findHeader, type HeaderForm, IGNORE } from './header';
import { counted, Problem, quoted, refuse, remarkOnList } from './problems';
import { WordMap } from './WordMap';
import { workbookGrids } from './workbookGrids';

/** What one kind of list looks like. */
interface SheetForm<Column extends string> extends HeaderForm<Column> {
  /** Under the header. As many empty ones may lie in between. */
  maxRows: number;
  /** Whether `--map` can give a cell this meaning. */
  isMeaning?(meaning: string): boolean;
}

/** What the operator said of the file. */
export interface SheetOptions {
  sheet?: string;
  map?: string[];
}

export interface SheetRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  number: number;
  /** A column that the file lacks is absent, and an empty cell is ''. */
  cells: Partial<Record<Column, string>>;
  /** Of every column, also the ignored ones. */
  texts: string[];
  /** A separator inside a value has pushed the cells to the right. */
  isShifted: boolean;
}

export interface Sheet<Column extends string> {
  rows: SheetRow<Column>[];
  /** The columns that hold something, and that neither the form nor the operator named. */
  unknown: { heading: string; position: number }[];
  words: WordMap;
  /** For the report: what was left unread. */
  remarks: string[];
}

function gridsOf(source: Buffer): Grid[] | Promise<Grid[]> {
  const signature = source.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') refuse(['The file is an old .xls workbook, or has a password. Save it as .xlsx without one, or as CSV.']);
  return signature === '504b0304' ? workbookGrids(source) : csvGrids(source);
}

function chosenAmong(grids: Grid[], sheet?: string): Grid[] {
  const chosen = grids.filter(({ name }) => sheet === undefined || name?.trim().toLowerCase() === sheet.trim().toLowerCase());
  const names = grids.flatMap(({ name }) => (name ? quoted(name) : [])).join(', ') || 'none';
  return chosen.length > 0 ? chosen : refuse([`The file has no sheet ${quoted(sheet ?? '')}. Its sheets: ${names}.`]);
}

const tidy = (text: string) => text.normalize().replace(/\r\n?/g, '\n').trim();

/** The rows of an .xlsx or CSV file as an office saves it. */
export async function readSheet<Column extends string>(
  source: Buffer,
  form: SheetForm<Column>,
  { sheet, map }: SheetOptions = {}
): Promise<Sheet<Column>> {
  const words = new WordMap(map);
  words.requireMeanings(meaning => meaning === IGNORE || form.columnOf(meaning) || form.isMeaning?.(meaning));
  const grids = await gridsOf(source);
  const { grid, rows: headerRows, lastRow, headings, columns } = findHeader(chosenAmong(grids, sheet), form, words);
  const records = grid.below(lastRow - 1, 2 * form.maxRows + 2).slice(1);

  const positions = columns.flatMap((column, position) => (column && column !== IGNORE ? [{ column, position }] : []));
  const headerKeys = headerRows.map(row => row.map(spellingKey));
  const isHeaderAgain = (texts: string[]) =>
    headerKeys.some(keys => positions.every(({ position }) => spellingKey(texts[position] ?? '') === (keys[position] ?? '')));
  const filled = records
    .map((record, index) => ({ number: lastRow + 1 + index, texts: record.map(tidy) }))
    .filter(({ texts }) => texts.some(Boolean) && !isHeaderAgain(texts));
  if (filled.length === 0) refuse(['The file has no rows under its header.']);
  if (filled.length > form.maxRows || records.length > 2 * form.maxRows)
    refuse([`The file has more than ${counted(form.maxRows, 'row')} under its header.`]);

  // Some programs end every row with a separator, so an extra empty cell tells only where other rows lack it.
  const isEveryRowLonger = filled.every(({ texts }) => texts.length > columns.length);
  const rows = filled.map(({ number, texts }) => ({
    number,
    cells: Object.fromEntries(positions.map(({ column, position }) => [column, texts[position] ?? ''])) as SheetRow<Column>['cells'],
    texts,
    isShifted: isEveryRowLonger ? texts.slice(columns.length).some(Boolean) : texts.length > columns.length,
  }));
  const otherSheets = grids.flatMap(other => (other.name && other !== grid && other.top(1).length > 0 ? [quoted(other.name)] : []));
  const ignored = headings
    .map((heading, position) => ({ heading, position }))
    .filter(({ position }) => (columns[position] ?? IGNORE) === IGNORE && rows.some(({ texts }) => texts[position]));
  const otherColumns = ignored.map(({ heading }) => quoted(heading));
  return {
    rows,
    unknown: ignored.filter(({ position }) => !columns[position]),
    words,
    remarks: [...remarkOnList('Ignored sheets', otherSheets), ...remarkOnList('Ignored columns', otherColumns)],
  };
}

/** A row of totals, or a section's title, says so here. */
export const firstTextOf = ({ texts }: SheetRow<string>) => texts.find(Boolean) ?? '';

export function cellsOf<Column extends string>({ cells, isShifted }: SheetRow<Column>): SheetRow<Column>['cells'] {
  if (isShifted) throw new Problem('has more cells than the header; put quotes around a value that holds the separator');
  return cells;
}
