import type { Grid } from './Grid';
import { quoted, refuse } from './problems';
import { mapOption, missingColumn, type WordMap } from './WordMap';
import { plain } from './words';

const MAX_TITLE_ROWS = 20;
const MAX_HEADER_ROWS = 3;
/** As in `Tgl Lahir (dd/mm/yyyy)`. Other words in brackets can change what a heading means. */
const FORMAT_HINT = /\(([dmyhbt]+[-/.:][-/.:dmyhbt]+|wajib|opsional|required|optional)\)/i;
/** The meaning, for `--map`, of a column that is not to be read. */
export const IGNORE = 'ignore';

export interface HeaderForm<Column extends string> {
  columnOf(heading: string): Column | undefined;
  /** A heading that gives way to any other for its column, as `Jenis Usaha` does to `Kategori`. */
  isSpare?(heading: string): boolean;
  /** The file needs one column of each group. */
  required: NoInfer<Column>[][];
}

export interface Header<Column extends string> {
  grid: Grid;
  /** Its rows, and the number of the last. */
  rows: string[][];
  lastRow: number;
  headings: string[];
  columns: (Column | typeof IGNORE | undefined)[];
}

/** `Jam Operasional`, merged over `Buka` and `Tutup`, is in the first of its cells only. */
function stacked(upper: string[], lower: string[]): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, position) => {
    const [above, below] = [plain(upper[position]), plain(lower[position])];
    group = below && (above || group);
    return below ? plain(`${group} ${below}`) : above;
  });
}

/** Each row near the top, alone and under the rows above it, up to a title. */
function candidatesIn<Column extends string>(grid: Grid, form: HeaderForm<Column>, words: WordMap): Header<Column>[] {
  const read = (heading: string) => form.columnOf(heading) ?? form.columnOf(heading.replace(FORMAT_HINT, ''));
  const given = (heading = '') => words.given(heading, meaning => (meaning === IGNORE ? IGNORE : read(meaning)));
  const headerOf = (rows: string[][], lastRow: number): Header<Column> => {
    const headings = rows.reduce(stacked).map((text, position) => plain(text) || `column ${position + 1}`);
    const [, ...lower] = rows;
    const lowest = (position: number) => lower.map(row => plain(row[position])).findLast(Boolean) ?? '';
    const named = headings.map((heading, position) => given(heading) ?? read(heading) ?? read(lowest(position)));
    const isSpare = headings.map(heading => !given(heading) && form.isSpare?.(heading));
    const settled = new Set(named.filter((_, position) => !isSpare[position]));
    const columns = named.map((column, position) => (isSpare[position] && settled.has(column) ? undefined : column));
    return { grid, rows, lastRow, headings, columns };
  };
  return grid.top(MAX_TITLE_ROWS).flatMap((_, index, top) => {
    const stacks = Array.from({ length: Math.min(MAX_HEADER_ROWS, index + 1) }, (_, above) => top.slice(index - above, index + 1));
    return stacks.filter(rows => rows.slice(0, -1).every(row => row.filter(plain).length > 1)).map(rows => headerOf(rows, index + 1));
  });
}

const namedBy = ({ columns }: Header<string>) => [...new Set(columns.filter(column => column && column !== IGNORE))];

/** The header is the candidate, of any grid, that names the most columns. */
export function findHeader<Column extends string>(grids: Grid[], form: HeaderForm<Column>, words: WordMap): Header<Column> {
  const candidates = grids.flatMap(grid => candidatesIn(grid, form, words));
  const [header] = [...candidates].sort((a, b) => namedBy(b).length - namedBy(a).length || a.rows.length - b.rows.length);
  if (!header || namedBy(header).length === 0)
    refuse([`No header row was found. It needs the columns ${form.required.map(group => group.join(' or ')).join(', ')}.`]);

  const missingIn = ({ columns }: Header<Column>) => form.required.filter(group => !group.some(column => columns.includes(column)));
  const lists = [...new Set(candidates.flatMap(candidate => (missingIn(candidate).length === 0 && candidate.grid.name) || []))];
  if (lists.length > 1) refuse([`The sheets ${lists.map(quoted).join(', ')} each hold a list. Choose one with --sheet.`]);

  // Else the rows between the two would pass for titles.
  const earlier = candidates.find(
    other =>
      other.grid === header.grid &&
      other.lastRow < header.lastRow - header.rows.length &&
      namedBy(other).length > Math.max(1, namedBy(header).length / 2)
  );
  if (earlier) refuse([`Rows ${earlier.lastRow} and ${header.lastRow} are both headers, and differ. Give the list one header.`]);

  const doubled = namedBy(header)
    .map(column => header.headings.filter((_, position) => header.columns[position] === column))
    .filter(headings => headings.length > 1);
  const problems = [
    ...missingIn(header).map(missingColumn),
    ...doubled.map(
      headings =>
        `${headings.map(quoted).join(' and ')} name the same column. Keep one, or add ${mapOption('HEADING', IGNORE)} for the other`
    ),
  ];
  if (problems.length > 0) refuse(problems.map(problem => `Row ${header.lastRow}: ${problem}`));
  return header;
}
