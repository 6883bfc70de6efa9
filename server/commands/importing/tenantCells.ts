import { CATEGORIES } from '../../../domain/common/category';
import { tenantFieldsSchema } from '../../../domain/malls/tenant';
import { categoryIn } from './categoryCells';
import { causeOf, Causes } from './problems';
import { cellsOf } from './sheet';
import { createSiteReader, type MallLayout } from './siteCells';
import { readHours } from './tenantHours';
import { type ShopRow, statusIn } from './tenantRows';
import type { WordMap } from './WordMap';
import { createLookup, filled, plain } from './words';

const isNoCompany = createLookup({ none: ['perorangan', 'perseorangan', 'pribadi', 'individu', 'individual', 'n/a', 'tidak ada'] });
const DAMAGED = /\ufffd|(?!\s)\p{Control}/u;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

const rowSchema = tenantFieldsSchema
  .omit({ mapNodeId: true, logoKey: true })
  .partial({ description: true, hours: true, aliases: true, outletText: true });

/** Reads a tenant's fields from one row, without those whose cell is empty. It throws every cause that it finds as one Problem. */
export function createTenantReader(layout: MallLayout, words: WordMap) {
  const readSite = createSiteReader(layout, words);
  return (row: ShopRow) => {
    const cells = cellsOf(row);
    const causes = new Causes();
    for (const [column, cell = ''] of Object.entries(cells)) {
      if (FORMULA_ERROR.test(cell)) causes.add(column, `a cell holds the formula error ${cell}`);
      if (DAMAGED.test(cell)) causes.add(column, 'a cell has damaged characters');
    }
    if (filled(cells.status)) causes.attempt('status', () => words.meaningOf('status', cells.status, statusIn, ['active', 'inactive']));
    const category = causes.attempt('category', () => words.meaningOf('category', cells.category, categoryIn, CATEGORIES));
    const site = causes.attempt('site', () => readSite(row));
    const week = causes.attempt('hours', () => readHours(cells, words));
    const companies = cells.company?.split('\n').filter(name => !isNoCompany(name)) ?? [];
    const { data, error } = rowSchema.safeParse({
      name: plain(cells.name),
      category,
      ...site,
      hours: week?.hours,
      description: filled(cells.description),
      aliases: [...(cells.aliases?.split(/[|;\n]/) ?? []), ...companies].map(plain).filter(filled),
      outletText: filled(plain(cells['outlet text'])),
    });
    for (const issue of error?.issues ?? []) {
      const field = String(issue.path[0]);
      const problem = issue.code === 'too_small' ? 'is empty' : `is not valid (${causeOf(issue)})`;
      causes.add(['floor', 'unit'].includes(field) ? 'site' : field, `${field} ${problem}`);
    }
    if (!data || !causes.isEmpty) throw causes.asProblem();
    return { ...data, unstatedDays: week?.unstatedDays ?? [] };
  };
}
