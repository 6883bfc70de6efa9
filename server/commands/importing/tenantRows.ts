import { categoryIn } from './categoryCells';
import { firstTextOf } from './sheet';
import type { TenantCells, TenantSheetRow } from './tenantSheet';
import type { WordMap } from './WordMap';
import { createLookup, joined, NOTHING, plain, TOTAL } from './words';

const VACANT = joined(['', 'unit'], ['kosong', 'vacant', 'available', 'tersedia', 'disewakan', 'for lease', 'coming soon', 'segera hadir']);
const vacancyIn = createLookup({ vacant: VACANT });
/** Also with the last tenant's name, as in `Kosong (ex Toko Lama)`. */
const isVacant = (text: string) => vacancyIn(text.replace(/\s(\(|[-–] |(ex|eks)\b).*/is, '')) !== undefined;

export const statusIn = createLookup({
  active: ['aktif', 'buka', 'open', 'beroperasi', 'operasional', 'operating', 'terisi', 'tersewa', 'occupied'],
  inactive: [...VACANT, 'nonaktif', 'tidak aktif', 'tutup', 'tutup permanen', 'closed', 'keluar', 'belum buka', 'fit out', 'fitting out'],
});

const DITTO = /^(["”〃]|s\.?d\.?a\.?|idem)$/i;
const COUNT = /^(\d[\d.,]* ?[a-z²]*2?|-)?$/i;
/** Unlike the `B1` of an empty unit. */
const HAS_WORD = /[a-z]{4}|^lt/i;

export interface ShopRow extends TenantSheetRow {
  /** Its floor's cell is empty, and the floor is that of a row above. */
  isFloorFromAbove: boolean;
}

/** A shop may be called `Total Buah`, but it has a trade, a unit or hours where a sum has only counts. */
const isTotal = ({ texts, cells: { floor: _floor, ...cells } }: TenantSheetRow) =>
  texts.some(text => TOTAL.test(text)) && Object.values(cells).every((cell = '') => COUNT.test(cell) || TOTAL.test(cell));

/** The one text of a row that only heads those below it. */
function sectionTitleOf(row: TenantSheetRow): string | undefined {
  const [text = firstTextOf(row), ...others] = Object.values(row.cells).filter(Boolean);
  const isTitle = text === row.cells.unit ? HAS_WORD.test(text) : text === row.cells.floor || /[a-z]/i.test(text);
  return isTitle && others.length === 0 && !isVacant(text) ? text : undefined;
}

function namesNoShop({ name = '', floor: _floor, unit = '', status = '', ...details }: TenantCells): boolean {
  if (name) return NOTHING.test(name) || isVacant(name);
  // Signatures under the list fall in any column, but hold no unit's number.
  return (
    !/\d/.test(unit) || statusIn(status) === 'inactive' || Object.values(details).every((cell = '') => NOTHING.test(cell) || isVacant(cell))
  );
}

/**
 * Sorts the rows that name a shop from titles, vacant units and totals. A merged cell holds its text in its first row only, so an
 * empty floor is the one above. A title gives its rows their floor or their category.
 */
export function sortRows(rows: TenantSheetRow[], words: WordMap, findFloor: (text: string) => string | undefined) {
  const shops: ShopRow[] = [];
  const titles: { number: number; text: string }[] = [];
  const passedOver = { vacant: [] as number[], totals: [] as number[] };
  let above = { floor: '', category: '' };
  let previous: TenantCells = {};
  for (const row of rows) {
    const entries = Object.entries(row.cells) as [keyof TenantCells, string][];
    const cells: TenantCells = Object.fromEntries(entries.map(([column, cell]) => [column, DITTO.test(cell) ? previous[column] : cell]));
    const title = sectionTitleOf(row);
    const isCategory = title && words.find(title, categoryIn);
    // Right under a shop, a name alone is more likely a shop whose details are missing.
    const isBareName = title === cells.name && shops.at(-1)?.number === row.number - 1;
    previous = cells;
    if (isTotal(row)) {
      passedOver.totals.push(row.number);
    } else if (title && (!isBareName || isCategory || words.find(title, findFloor))) {
      titles.push({ number: row.number, text: plain(title) });
      above = isCategory ? { ...above, category: title } : { floor: title, category: '' };
    } else {
      above.floor = cells.floor || above.floor;
      const filledIn = { ...cells, floor: above.floor || cells.floor, category: cells.category || above.category || cells.category };
      if (namesNoShop(cells)) passedOver.vacant.push(row.number);
      else shops.push({ ...row, cells: filledIn, isFloorFromAbove: !cells.floor });
    }
  }
  return { shops, titles, ...passedOver };
}
