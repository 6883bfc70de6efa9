import { MAX_TENANTS_PER_MALL } from '../../../domain/malls/tenant';
import { AND_HOLIDAYS, daysInHeading, EVERY_DAY } from './dayCells';
import { ZONE } from './hoursCells';
import { readSheet, type SheetOptions, type SheetRow } from './sheet';
import { createLookup, joined } from './words';

const SHOP = ['tenant', 'toko', 'gerai', 'outlet', 'brand', 'merek', 'merk'];
const NUMBER = ['', 'no', 'nomor', 'nomer', 'kode'];

const fixedColumnOf = createLookup({
  name: [
    'nama',
    'nama usaha',
    'nama dagang',
    ...joined(['', 'nama'], SHOP),
    ...joined(['tenant', 'shop', 'store', 'brand', 'trade'], ['', 'name']),
  ],
  category: joined(['kategori'], ['', 'tenant', 'toko', 'usaha']),
  floor: ['lantai', 'lt'],
  unit: [...joined(NUMBER, ['unit']), 'unit no', 'unit number'],
  description: ['deskripsi', 'deskripsi singkat'],
  aliases: ['alias', 'nama lain', 'nama di struk'],
  company: [
    ...joined(['', 'nama'], ['pt', 'pt/cv', 'perusahaan', 'badan usaha', 'badan hukum']),
    'company name',
    'legal name',
    'legal entity',
  ],
  'outlet text': ['teks gerai'],
  'open days': ['hari', 'hari buka', 'hari operasional'],
  'closed days': ['libur', 'hari libur', 'hari tutup'],
  status: joined(['status'], ['tenant', 'toko', 'unit']),
  logo: [],
});

/** Lists often have these beside the usual heading, for something finer. */
const spareColumnOf = createLookup({
  category: [
    ...joined(['jenis', 'bidang', 'tipe'], ['usaha', 'tenant', 'toko']),
    'jenis',
    'business type',
    'type of business',
    'trade category',
  ],
  floor: ['level'],
  unit: [...joined(NUMBER, ['lot', 'kios']), 'lot no', 'lot number', 'no toko', 'nomor toko', 'blok/no', 'blok/unit'],
});

/** It ends in the digits of the days that it is for. */
type HoursColumn = `${'hours' | 'open' | 'close'} ${string}`;

const HOURS_WORD = /\b(jam(?: kerja| operasi)?|waktu|operasional|(?:(?:opening|operating|operational|business|trading) )?hours?|time)\b/gi;
const OPEN_WORD = /\b(buka|opens?|opening(?= time))\b/i;
const CLOSE_WORD = /\b(tutup|closes?|closing(?= time))\b/i;

/** Such as `Jam Operasional`, `Senin-Jumat`, or `Jam Buka (Weekend)`. */
function hoursColumnOf(heading: string): HoursColumn | undefined {
  const text = heading.replace(AND_HOLIDAYS, '').replace(ZONE, '').replaceAll('_', ' ');
  const rest = text.replace(OPEN_WORD, '').replace(CLOSE_WORD, '').replace(HOURS_WORD, '');
  const days = daysInHeading(rest.replace(/^[\s\-–]+/, ''));
  if (days === undefined || (days === '' && rest === text)) return undefined;
  const [opens, closes] = [OPEN_WORD.test(text), CLOSE_WORD.test(text)];
  return `${opens === closes ? 'hours' : opens ? 'open' : 'close'} ${days || EVERY_DAY}`;
}

const columnOf = (heading: string) => fixedColumnOf(heading) ?? spareColumnOf(heading) ?? hoursColumnOf(heading);
const isSpare = (heading: string) => spareColumnOf(heading) !== undefined && fixedColumnOf(heading) === undefined;

export type TenantSheetRow = SheetRow<NonNullable<ReturnType<typeof columnOf>>>;
export type TenantCells = TenantSheetRow['cells'];

export const readTenantSheet = (source: Buffer, options?: SheetOptions, isMeaning?: (meaning: string) => boolean) =>
  readSheet(source, { columnOf, isSpare, isMeaning, required: [['name'], ['unit']], maxRows: MAX_TENANTS_PER_MALL }, options);
