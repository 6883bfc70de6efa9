import { CATEGORIES, type Category } from '../../../domain/common/category';
import { foldText, spellingKey } from '../../../domain/common/search';
import { parseClockTime } from '../../../domain/malls/openingHours';
import { type DayHours, type Hours, tenantFieldsSchema } from '../../../domain/malls/tenant';
import { causeOf, Causes, Problem, quoted } from './problems';
import { cellsOf } from './sheet';
import type { TenantSheetRow } from './tenantSheet';

const DAY_COLUMNS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;
const CLOSED = ['closed', 'tutup', 'libur'];
const ALL_DAY = ['24hours', '24jam'];
const CATEGORY_NAMES: Record<Category, string[]> = {
  home_living: ['home and living', 'perlengkapan rumah'],
  fashion: ['fesyen', 'mode'],
  lifestyle: ['gaya hidup'],
  kids: ['anak', 'anak-anak'],
  entertainment: ['hiburan'],
  culinary: ['kuliner'],
};

const CATEGORY_BY_NAME = new Map(
  CATEGORIES.flatMap(category => [category, ...CATEGORY_NAMES[category]].map(name => [spellingKey(name), category]))
);
const rowSchema = tenantFieldsSchema
  .omit({ mapNodeId: true, logoKey: true })
  .partial({ description: true, hours: true, aliases: true, outletText: true });

function readCategory(cell: string): Category {
  const category = CATEGORY_BY_NAME.get(spellingKey(cell));
  if (!category) throw new Problem(`category ${quoted(cell)} is not one of ${CATEGORIES.join(', ')}`);
  return category;
}

/** A minus sign counts: floor -1 is not floor 1. */
const floorKey = (name: string) => (name.includes('-') ? '-' : '') + foldText(name).replace(/^(floor|level|lantai|lt) ?/, '');

function readFloor(cell: string, floors: string[]): string {
  const floor = floors.find(name => name === cell) ?? floors.find(name => floorKey(name) === floorKey(cell));
  if (!floor) throw new Problem(`floor ${quoted(cell)} is not one of the mall's: ${floors.join(', ')}`);
  return floor;
}

function readTime(column: string, cell: string): string {
  const time = parseClockTime(cell.replace(/\s?(WIB|WITA|WIT)$/i, ''));
  if (!time) throw new Problem(`${column} ${quoted(cell)} is not a time such as 10:00 or 21.30`);
  return time;
}

function readDay(column: string, cell: string): DayHours {
  if (CLOSED.includes(spellingKey(cell))) return 'closed';
  if (ALL_DAY.includes(spellingKey(cell))) return { open: '00:00', close: '00:00' };
  const [open, close, ...more] = cell.split(/[-–—]|s[./]d\.?|to/i);
  if (!open || !close || more.length > 0) throw new Problem(`${column} ${quoted(cell)} is neither "closed" nor hours such as 10:00-22:00`);
  return { open: readTime(column, open), close: readTime(column, close) };
}

/** `open` and `close` hold for every day whose own cell is empty. */
function readHours(cells: TenantSheetRow['cells']): Hours | undefined {
  const { open = '', close = '' } = cells;
  if (!open && !close && !DAY_COLUMNS.some(day => cells[day])) return undefined;
  const usual: DayHours = open || close ? { open: readTime('open', open), close: readTime('close', close) } : 'closed';
  return Object.fromEntries(DAY_COLUMNS.map((day, weekday) => [weekday, cells[day] ? readDay(day, cells[day]) : usual]));
}

/** A tenant's fields from one row, without those whose cell is empty. It throws every cause that it finds as one Problem. */
export function readTenantCells(row: TenantSheetRow, floors: string[]) {
  const cells = cellsOf(row);
  const causes = new Causes();
  const oneLine = (cell = '') => cell.replace(/\s+/g, ' ');
  const { data, error } = rowSchema.safeParse({
    name: oneLine(cells.name),
    category: causes.attempt('category', () => readCategory(cells.category ?? '')),
    floor: causes.attempt('floor', () => readFloor(cells.floor ?? '', floors)),
    unit: oneLine(cells.unit),
    hours: causes.attempt('hours', () => readHours(cells)),
    description: cells.description || undefined,
    aliases: cells.aliases?.split(/[|;\n]/).filter(alias => alias.trim()),
    outletText: oneLine(cells['outlet text']) || undefined,
  });
  for (const issue of error?.issues ?? []) {
    const [field] = issue.path;
    causes.add(field, `${String(field)} ${issue.code === 'too_small' ? 'is empty' : `is not valid (${causeOf(issue)})`}`);
  }
  if (!data || !causes.isEmpty) throw causes.asProblem();
  return data;
}
