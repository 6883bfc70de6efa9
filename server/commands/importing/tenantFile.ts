import { LOGO_LONG_EDGE, MAX_IMAGE_BYTES } from '../../../domain/api/media';
import { spellingKey } from '../../../domain/common/search';
import { reencodeImage } from '../../platform/media/images';
import { Refusal } from '../../platform/refusals/Refusal';
import { categoryIn } from './categoryCells';
import { daysIn } from './dayCells';
import { contentKey, readAttachment, readImportFile } from './files';
import { createFloorFinder } from './floorCells';
import { rulesIn, ZONE } from './hoursCells';
import { outletKey } from './matchTenants';
import { Problem, quoted, refuse, remarkOnList, remarkOnRows, RowNotes } from './problems';
import type { SheetOptions } from './sheet';
import type { MallLayout } from './siteCells';
import { createTenantReader } from './tenantCells';
import { sortRows, statusIn, type ShopRow } from './tenantRows';
import { readTenantSheet } from './tenantSheet';
import { noteUnreadHours } from './unreadHours';
import { filled, plain } from './words';

export type TenantLine = ReturnType<ReturnType<typeof createTenantReader>> & { row: number; logo?: { key: string; image: Buffer } };

async function readLogo(path: string, name?: string): Promise<TenantLine['logo']> {
  if (!name) return undefined;
  try {
    const image = await reencodeImage(await readAttachment(path, name, MAX_IMAGE_BYTES), 'import', { longEdge: LOGO_LONG_EDGE });
    return { key: contentKey('logo', image, 'jpg'), image };
  } catch (error) {
    if (!(error instanceof Problem || error instanceof Refusal)) throw error;
    throw new Problem(`logo ${quoted(name)}: ${error instanceof Refusal ? error.reasons.en : error.message}`);
  }
}

/** So that the operator can check what was made of the file's own words. */
function remarkOnReadings(kind: 'floor' | 'category', lines: Map<ShopRow, TenantLine>): string[] {
  const readings = new Map<string, Set<string>>();
  for (const [{ cells }, { [kind]: meaning }] of lines) {
    const text = plain(cells[kind]);
    if (spellingKey(text) === spellingKey(meaning)) continue;
    readings.set(meaning, (readings.get(meaning) ?? new Set<string>()).add(text ? quoted(text) : 'none, going by the unit'));
  }
  return [...readings].flatMap(([meaning, texts]) => remarkOnList(`Read as ${kind} ${meaning}`, [...texts]));
}

/** One line for each tenant, or a refusal that names every cause once, with its rows. */
export async function readTenantFile(path: string, mall: MallLayout & { zoneLabel: string }, options?: SheetOptions) {
  const findFloor = createFloorFinder(mall.floors);
  const readers = [categoryIn, findFloor, rulesIn, daysIn, statusIn];
  const isMeaning = (meaning: string) => readers.some(read => read(meaning));
  const { rows, unknown, words, remarks } = await readTenantSheet(await readImportFile(path), options, isMeaning);
  const { shops, titles, vacant, totals } = sortRows(rows, words, findFloor);
  const readTenant = createTenantReader(mall, words);
  const problems = new RowNotes();
  const lines = new Map<ShopRow, TenantLine>();
  const rowWith = new Map<string, number>();
  const isInactive = ({ cells }: ShopRow) => words.find(plain(cells.status), statusIn) === 'inactive';
  const active = shops.filter(row => !isInactive(row));
  noteUnreadHours(problems, unknown, active);
  for (const row of active) {
    try {
      const fields = readTenant(row);
      if (rowWith.has(outletKey(fields))) throw new Problem(`repeats the name and unit of row ${rowWith.get(outletKey(fields))}`);
      rowWith.set(outletKey(fields), row.number);
      lines.set(row, { ...fields, row: row.number, logo: await readLogo(path, filled(row.cells.logo)) });
    } catch (error) {
      problems.note(row.number, error);
    }
  }
  problems.refuseIfAny();
  if (lines.size === 0) refuse(['The file has no tenants under its header.']);

  const hasOtherZone = ({ cells }: ShopRow) =>
    Object.entries(cells).some(
      ([column, cell]) => /\d/.test(column) && cell?.match(ZONE)?.some(zone => zone.toUpperCase() !== mall.zoneLabel)
    );
  const inactive = shops.filter(isInactive).map(({ number }) => number);
  const inOtherZone = active.filter(hasOtherZone).map(({ number }) => number);
  return {
    lines: [...lines.values()],
    remarks: [
      ...remarks,
      ...remarkOnList(
        'Passed over as titles',
        titles.map(({ number, text }) => `${quoted(text)} in row ${number}`)
      ),
      ...remarkOnRows('Passed over as totals', totals),
      ...remarkOnRows('Passed over, since they name no shop', vacant),
      ...remarkOnRows('Passed over, since they are not active', inactive),
      ...remarkOnReadings('floor', lines),
      ...remarkOnReadings('category', lines),
      ...remarkOnRows(`Read the hours as the mall's own time, ${mall.zoneLabel}, though they name another`, inOtherZone),
    ],
  };
}
