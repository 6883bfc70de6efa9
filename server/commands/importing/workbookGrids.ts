import { type Unzipped, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import type { Grid } from './Grid';
import { Problem, refuse } from './problems';

const MAX_UNPACKED_MB = 128;
/** The library fills in every empty cell up to the last row and column that hold a value. */
const MAX_CELLS = 10_000_000;
const LAST_EXCEL_ROW = 2 ** 20;

const ROW_NUMBER = /<row [^>]{0,200}?\br="(\d{7,})"/g;
const FILLED_CELL = /<c [^>]{0,200}?\br="([A-Z]+)(\d+)"[^>/]{0,200}>/g;

/** The sizes are those that the zip declares, and no more than that is ever unpacked. */
function unpack(source: Buffer): Unzipped {
  let bytes = 0;
  return unzipSync(source, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      bytes += Math.max(size, originalSize);
      if (bytes > MAX_UNPACKED_MB * 1024 * 1024)
        throw new Problem(`unpacks to more than ${MAX_UNPACKED_MB} MB. Split it, or save it as CSV`);
      return true;
    },
  });
}

const columnNumber = (letters: string) => [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

function requireSmallSheet(xml: string): void {
  let [rows, columns] = [0, 0];
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  if (rows * columns > MAX_CELLS || [...xml.matchAll(ROW_NUMBER)].some(([, row]) => Number(row) > LAST_EXCEL_ROW))
    throw new Problem(`has a sheet that spans more than ${MAX_CELLS / 1e6} million cells. Delete what lies beside and below the list`);
}

/** The library takes an error such as `#N/A` for an empty cell, which would pass for no points. As text it is refused by its row. */
function checkedSheet(part: Uint8Array): Buffer {
  const xml = Buffer.from(part).toString('latin1');
  requireSmallSheet(xml);
  return Buffer.from(xml.replaceAll(' t="e"', ' t="str"'), 'latin1');
}

async function readSheets(source: Buffer) {
  try {
    const parts = Object.entries(unpack(source)).map(([name, part]) => [name, name.includes('worksheets/') ? checkedSheet(part) : part]);
    return await readWorkbook(zipSync(Object.fromEntries(parts), { level: 0 }));
  } catch (error) {
    const { message } = error as Error;
    return refuse([`The file ${error instanceof Problem ? message : `is not a whole .xlsx workbook (${message})`}.`]);
  }
}

/** A date is a count of days with a fraction, so it can fall just short of its second. A time alone lies before 1900. */
function momentText(moment: Date): string {
  const iso = new Date(Math.round(moment.getTime() / 1000) * 1000).toJSON() ?? '#NUM!';
  return iso.startsWith('1899') ? iso.slice(11, 16) : iso.slice(0, 10);
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return momentText(cell);
  // One more zero keeps the fraction 8.125 from reading as thousands.
  return typeof cell === 'number' ? String(cell).replace(/\.\d{3}$/, '$&0') : String(cell ?? '');
}

/** The sheets of an .xlsx file. */
export async function workbookGrids(source: Buffer): Promise<Grid[]> {
  return (await readSheets(source)).map(({ sheet, data }) => {
    const below: Grid['below'] = (skipped, count) => data.slice(skipped, skipped + count).map(row => row.map(textOf));
    return { name: sheet, top: count => below(0, count), below };
  });
}
