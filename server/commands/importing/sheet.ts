import { spellingKey } from '../../../domain/common/search';
import { csvGrids } from './csvGrids';
import type { Grid } from './Grid';
import { counted, Problem, quoted, refuse } from './problems';
import { workbookGrids } from './workbookGrids';

const MAX_TITLE_ROWS = 20;
/** As in `Tgl Lahir (dd/mm/yyyy)`. Other words in brackets can change what a heading means. */
const FORMAT_HINT = /\(([dmyhbt]+[-/.:][-/.:dmyhbt]+|wajib|opsional|required|optional)\)/i;

/** What one kind of list looks like. */
export interface SheetForm<Column extends string> {
  /** Each column, and its other headings. */
  headings: Record<Column, string[]>;
  /** The file needs one column of each group. */
  required: NoInfer<Column>[][];
  /** Under the header. As many empty ones may lie in between. */
  maxRows: number;
}

export interface SheetRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  number: number;
  /** A column that the file lacks is absent, and an empty cell is ''. */
  cells: Partial<Record<Column, string>>;
  /** Of any column, also an ignored one. A row of totals says so here. */
  firstText: string;
  /** A separator inside a value has pushed the cells to the right. */
  isShifted: boolean;
}

export interface Sheet<Column extends string> {
  rows: SheetRow<Column>[];
  absent: Column[];
  /** For the report: what was left unread. */
  remarks: string[];
}

function gridsOf(source: Buffer): Grid[] | Promise<Grid[]> {
  const signature = source.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') refuse(['The file is an old .xls workbook, or has a password. Save it as .xlsx without one, or as CSV.']);
  return signature === '504b0304' ? workbookGrids(source) : csvGrids(source);
}

/** The header is the row near the top, of any grid, that names the most columns. */
function findHeader<Column extends string>(grids: Grid[], columnOf: (heading: string) => Column | undefined, required: Column[][]) {
  const candidates = grids.flatMap(grid =>
    grid.top(MAX_TITLE_ROWS).map((headings, index) => ({ grid, index, headings, columns: headings.map(columnOf) }))
  );
  const named = ({ columns }: (typeof candidates)[number]) => [...new Set(columns.filter(Boolean))];
  const [header] = candidates.sort((a, b) => named(b).length - named(a).length);
  if (!header || named(header).length === 0)
    refuse([`No header row was found. It needs the columns ${required.map(group => group.join(' or ')).join(', ')}.`]);
  const missing = required.filter(group => !group.some(column => header.columns.includes(column)));
  const doubled = named(header)
    .map(column => header.headings.filter(heading => columnOf(heading) === column))
    .filter(headings => headings.length > 1);
  const problems = [
    ...missing.map(group => `the column ${group.map(quoted).join(' or ')} is missing`),
    ...doubled.map(headings => `${headings.map(quoted).join(' and ')} name the same column; keep one`),
  ];
  if (problems.length > 0) refuse(problems.map(problem => `Row ${header.index + 1}: ${problem}`));
  return header;
}

const tidy = (text: string) => text.normalize().replace(/\r\n?/g, '\n').trim();
const listing = (label: string, names: string[]) => (names.length > 0 ? [`${label}: ${names.map(quoted).join(', ')}`] : []);

/** The rows of an .xlsx or CSV file as an office saves it. */
export async function readSheet<Column extends string>(source: Buffer, form: SheetForm<Column>): Promise<Sheet<Column>> {
  const allColumns = Object.keys(form.headings) as Column[];
  const byHeading = new Map(allColumns.flatMap(column => [column, ...form.headings[column]].map(name => [spellingKey(name), column])));
  const columnOf = (heading = '') => byHeading.get(spellingKey(heading)) ?? byHeading.get(spellingKey(heading.replace(FORMAT_HINT, '')));

  const grids = await gridsOf(source);
  const { grid, index: headerIndex, headings, columns } = findHeader(grids, columnOf, form.required);
  const firstRow = headerIndex + 2;
  const records = grid.below(headerIndex, 2 * form.maxRows + 2).slice(1);

  const positions = columns.flatMap((column, position) => (column ? [{ column, position }] : []));
  const isHeaderAgain = (texts: string[]) => positions.every(({ column, position }) => columnOf(texts[position]) === column);
  const filled = records
    .map((record, index) => ({ number: firstRow + index, texts: record.map(tidy) }))
    .filter(({ texts }) => texts.some(Boolean) && !isHeaderAgain(texts));
  if (filled.length === 0) refuse(['The file has no rows under its header.']);
  if (filled.length > form.maxRows || records.length > 2 * form.maxRows)
    refuse([`The file has more than ${counted(form.maxRows, 'row')} under its header.`]);

  // Some programs end every row with a separator, so an extra empty cell tells only where other rows lack it.
  const isEveryRowLonger = filled.every(({ texts }) => texts.length > columns.length);
  const rows = filled.map(({ number, texts }) => ({
    number,
    cells: Object.fromEntries(positions.map(({ column, position }) => [column, texts[position] ?? ''])) as SheetRow<Column>['cells'],
    firstText: texts.find(Boolean) ?? '',
    isShifted: isEveryRowLonger ? texts.slice(columns.length).some(Boolean) : texts.length > columns.length,
  }));
  const otherSheets = grids.flatMap(other => (other.name && other !== grid && other.top(1).length > 0 ? [other.name] : []));
  const otherColumns = headings.filter((heading, position) => heading.trim() && !columns[position]);
  return {
    rows,
    absent: allColumns.filter(column => !columns.includes(column)),
    remarks: [...listing('Ignored sheets', otherSheets), ...listing('Ignored columns', otherColumns)],
  };
}

export function cellsOf<Column extends string>({ cells, isShifted }: SheetRow<Column>): SheetRow<Column>['cells'] {
  if (isShifted) throw new Problem('has more cells than the header; put quotes around a value that holds the separator');
  return cells;
}
