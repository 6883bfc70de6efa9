import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import type { MapNode } from '../../../domain/plan/floorPlan';
import { scratchFolder } from '../../../tests/support/program';
import { workbookTypedFrom } from '../../../tests/support/workbook';
import { packagePath } from '../../platform/paths';
import { readTenantFile, type TenantLine } from './tenantFile';

const folder = scratchFolder();
afterAll(folder.remove);

interface Setting {
  map?: string[];
  floors?: string[];
  nodes?: MapNode[];
}

function read(source: string | Buffer, { map, floors = ['LG', 'GF', '1', '2', '3'], nodes = [] }: Setting = {}) {
  const path = join(folder.path, 'list');
  writeFileSync(path, source);
  return readTenantFile(path, { floors, nodes, zoneLabel: 'WIB' }, { map });
}
const linesOf = async (source: string | Buffer, setting?: Setting) => (await read(source, setting)).lines;
const listNamed = (name: string) => readFileSync(packagePath('tests/support/tenantLists', name), 'utf8');
const unitsOn = (floor: string, ...labels: string[]) =>
  labels.map((label): MapNode => ({ id: `${floor} ${label}`, kind: 'unit', floor, label, x: 0, y: 0, edges: [] }));

/** From Monday on, with a dot for a day like the one before. */
function weekOf({ hours }: TenantLine): string {
  const days = (['1', '2', '3', '4', '5', '6', '0'] as const).map(day => hours?.[day] ?? 'none');
  const texts = days.map(day => (typeof day === 'string' ? day : `${day.open}-${day.close}`.replaceAll(':00', '')));
  return texts.map((text, index) => (text === texts[index - 1] ? '.' : text)).join(' ');
}

describe("an office's list", () => {
  const office = listNamed('office.csv');
  const map = ['jasa=lifestyle'];

  test.each([
    ['a workbook', () => workbookTypedFrom(office)],
    ['CSV from Windows', async () => iconv.encode(office.replaceAll('\n', '\r\n'), 'windows-1252')],
  ])('as %s reads like its clean copy, once its one unknown word is mapped', async (_format, save) => {
    await expect(read(await save())).rejects.toThrow(
      /^Rows 12, 15: unknown category "Jasa"\. Correct it, or add --map "Jasa=CATEGORY", with home_living .*\nNothing was imported\.$/
    );
    const { lines, remarks } = await read(await save(), { map });
    const withoutRow = ({ row: _row, ...fields }: TenantLine) => fields;
    expect(lines).toHaveLength(54);
    expect(lines.map(withoutRow)).toEqual((await linesOf(listNamed('officeClean.csv'))).map(withoutRow));
    expect(remarks).toEqual(
      expect.arrayContaining([
        'Ignored columns: "No", "Luas (m²)"',
        'Passed over as totals: rows 19, 35, 49, 63, 75, 76',
        'Passed over, since they name no shop: rows 9, 16, 26, 41, 56, 71',
        'Read as floor 1: "L1"',
        'Read as category entertainment: "Bioskop", "Karaoke", "Game Center", "Hiburan"',
      ])
    );
  });

  test('with floors as titles, hours in words, a status and signatures gives its open shops', async () => {
    const map = ['Bank=lifestyle', 'Ikut jam mall=10.00-22.00', 'Renovasi=inactive'];
    const lines = await linesOf(listNamed('leasing.csv'), { map });
    expect(lines.map(line => [line.name, line.category, line.floor, line.unit, weekOf(line)].join('; '))).toEqual([
      'KOPI LERENG; culinary; GF; GF-01; 07-22 . . . . . .',
      'MEBEL JATI LESTARI; home_living; GF; GF-02 & 03; 10-21 . . . . 10-22 .',
      'Bank Sejahtera Kita; lifestyle; GF; GF-04; 08-15 . . . . closed .',
      'Wangi Puspa; lifestyle; GF; GF-05; 10-22 . . . . . .',
      'Arloji Detik; fashion; GF; GF-06; 10-22 . . . . . .',
      'Jus Jambu Merah; culinary; GF; Atrium; 10-22 . . . . . .',
      'Gulali Awan; culinary; GF; Atrium; 10-22 . . . . 09-23 .',
      'Denim Tualang; fashion; 1; L1-01; 10-22 . . . . . .',
      'Pustaka Lentera; lifestyle; 1; L1-02/03; 09:30-21:30 . . . . . .',
      'Salon Ikal; lifestyle; 1; L1-04; closed 10-20 . . . . .',
      'Klinik Gigi Senyum; lifestyle; 1; L1-05; 09-20 . . . . 09-15 closed',
      'Mainan Si Kancil; kids; 2; L2-01; 10-22 . . . . . .',
      'Dendang Karaoke; entertainment; 2; L2-02; 12-00 . . . 12-02 . 12-00',
      'Bugar Raga; lifestyle; 2; L2-03; 00-00 . . . . . .',
      'Kopi Lereng; culinary; 2; L2-04; closed 10-22 . . . . .',
    ]);
  });
});

describe('hours', () => {
  const listWith = (headings: string, cells: string) => `name|category|floor|unit|${headings}\nA|kids|1|101|${cells}`;

  test.each([
    ['Senin-Jumat|Sabtu|Minggu', '10.00-22.00|10.00 – 23.00 WIB|Tutup', '10-22 . . . . 10-23 closed'],
    ['Senin s/d Jumat|Sabtu, Minggu & Hari Libur', '9-17|-', '09-17 . . . . closed .'],
    ['Weekday|Weekend/PH', '24 jam|10 AM to 9 PM', '00-00 . . . . 10-21 .'],
    ['Jam Buka (Mon-Fri)|Jam Tutup (Mon-Fri)|Weekend open|Weekend close', '9|21.3|Tutup|Tutup', '09-21:30 . . . . closed .'],
    ['Jam Operasional', '10.00 - 22.00 WIB', '10-22 . . . . . .'],
    ['Jam Operasional', 'Senin-Jumat 10.00-22.00', '10-22 . . . . closed .'],
    ['Jam Operasional', 'Senin - Jumat 10-22, Sabtu, Minggu & Libur 9-23', '10-22 . . . . 09-23 .'],
    ['Jam Operasional', '10.00-22.00, Sabtu 10.00-23.00, libur Senin', 'closed 10-22 . . . 10-23 10-22'],
    ['Jam Operasional|Jumat', '10.00-22.00|13.00-22.00', '10-22 . . . 13-22 10-22 .'],
    ['Jam Operasional|Tutup', '10.00|22.00', '10-22 . . . . . .'],
    ['Senin Jumat|Sabtu Minggu', '10-22|9-23', '10-22 . . . . 09-23 .'],
    ['mon_fri_open|mon_fri_close', '10:00|22:00', '10-22 . . . . closed .'],
    ['Senin & Jumat|Sabtu Minggu', '10-22|9-23', '10-22 closed . . 10-22 09-23 .'],
    ['Jam Buka', '10.00-22.00', '10-22 . . . . . .'],
    ['Jam Buka - Tutup|Hari Operasional', '10-22|Senin-Sabtu', '10-22 . . . . . closed'],
    ['Opening hours|Hari Libur', '10-22|Setiap hari Senin', 'closed 10-22 . . . . .'],
    ['opens|closes|sat', '10:00:00 AM|2:00|closed', '10-02 . . . . closed 10-02'],
    ['open|close', '00:00|00:00', '00-00 . . . . . .'],
    ['monday|tuesday|wednesday', '|1000-2200|24 hours', 'closed 10-22 00-00 closed . . .'],
    ['Jam Operasional|Sabtu', '-|', 'none . . . . . .'],
  ])('under %s, %s is %s', async (headings, cells, week) => expect((await linesOf(listWith(headings, cells))).map(weekOf)).toEqual([week]));

  test.each([
    ['Jam', '10.00-10.00', 'unknown hours "10.00-10.00"'],
    ['Jam', '9-5', 'unknown hours'],
    ['Jam', '11.00-14.00, 17.00-22.00', 'unknown hours'],
    ['Jam', 'Tutup Senin, Selasa-Minggu 10-22', 'unknown hours'],
    ['Jam', '10.00-22.00 kecuali Senin', 'unknown hours'],
    ['Buka|Tutup', '10|21.5', 'unknown hours "10 - 21.5"'],
    ['Buka|Tutup', '10.00|', 'unknown hours "10.00"'],
    ['Buka|Tutup', '10.00-22.00|Senin', 'unknown hours'],
    ['Jam|Minggu', '10-22|-', 'unknown hours "-"'],
    ['Senin-Jumat|Sabtu|Minggu', '10-22||', 'may mean closed or merged'],
    ['Senin|Selasa|Rabu|Sabtu', '10-22|||9-23', 'may mean closed or merged'],
    ['Jam|Buka|Tutup', '10-22|9|22', 'two different hours for Sunday'],
    ['Sabtu', 'Minggu 10-22', 'a day that their column is not for'],
    ['Jam|Hari Libur', '10-22|9-23', 'holidays cannot have hours of their own'],
    ['Jam', 'Senin Sabtu 10-22', 'unknown hours'],
    ['Jam Ramadan', '12', 'the column "Jam Ramadan" is unknown'],
    ['Jadwal', '10.00-22.00', 'the column "Jadwal" is unknown, but holds "10.00-22.00". Add --map "Jadwal=COLUMN"'],
    ['Mulai|Selesai', '10:00|22:00', 'the column "Mulai" is unknown'],
    ['Jam|Keterangan', '10-22|Senin tutup', 'the column "Keterangan" is unknown'],
    ['Keterangan', 'Tutup permanen', 'the column "Keterangan" is unknown'],
  ])('under %s, %s is refused: %s', (headings, cells, cause) => expect(read(listWith(headings, cells))).rejects.toThrow(cause));

  test('may stand under a header of three rows', async () => {
    const header = 'Nama;Kategori;Lokasi;;Jam Operasional;;;\n;;Lantai;Unit;Senin-Jumat;;Sabtu-Minggu;\n;;;;Buka;Tutup;Buka;Tutup';
    expect((await linesOf(`${header}\nA;kids;1;101;10:00;22:00;09:00;23:00`)).map(weekOf)).toEqual(['10-22 . . . . 09-23 .']);
  });

  test('an unknown column can be mapped or ignored', async () => {
    const list = listWith('Jadwal|Ramadan', '10.00-22.00|12.00-23.00');
    expect((await linesOf(list, { map: ['Jadwal=hours', 'Ramadan=ignore'] })).map(weekOf)).toEqual(['10-22 . . . . . .']);
  });

  test("in another zone than the mall's are named", async () =>
    expect((await read(listWith('Jam', '10-22 WITA'))).remarks).toEqual([expect.stringMatching(/mall's own time, WIB.*: row 2$/)]));
});

describe('floors and units', () => {
  const sitesOf = async (rows: string[], setting?: Setting) => {
    const list = ['name;category;floor;unit', ...rows.map((row, index) => `Toko ${index};kids;${row}`)].join('\n');
    return (await linesOf(list, setting)).map(({ floor, unit }) => `${floor};${unit}`);
  };

  test.each([
    ['1', ['L1', '1F', 'Lt.1', 'Lt-1', 'lantai satu', 'Level 01', '1st Floor', 'First Floor', 'Lantai I']],
    ['G', ['GF', 'Ground Floor', 'Lantai Dasar', 'Floor G', 'Lt. Dasar (GF)']],
    ['LG', ['lg', 'Lower Ground']],
    ['B1', ['Basement 1']],
    ['-1', ['Floor -1']],
  ])('floor %s has many spellings', async (floor, spellings) => {
    const sites = await sitesOf(
      spellings.map(text => `${text};Atrium`),
      { floors: ['-1', 'B1', 'LG', 'G', '1'] }
    );
    expect(sites).toEqual(spellings.map(() => `${floor};Atrium`));
  });

  test.each([
    ['Ground Floor', ['1', '2']],
    ['L1', ['LG', 'GF']],
    ['LG', ['B1', 'G']],
    ['Lt. 1', ['L1', '1']],
    ['1 - 2', ['1', '2']],
  ])('%s is not guessed among %j, and can be mapped', async (text, floors) => {
    await expect(sitesOf([`${text};7`], { floors })).rejects.toThrow(`unknown floor "${text}"`);
    expect(await sitesOf([`${text};7`], { floors, map: [`${text}=${floors[0]}`] })).toEqual([`${floors[0]};7`]);
  });

  test('a list that calls the ground floor L1 is caught by its units, and can be mapped', async () => {
    const nodes = [...unitsOn('GF', 'A7'), ...unitsOn('1', 'A8')];
    await expect(sitesOf(['L1;A7'], { nodes })).rejects.toThrow('floor "L1" reads as 1, but the unit belongs to floor GF');
    await expect(sitesOf(['L1;GF-07'])).rejects.toThrow('the unit belongs to floor GF');
    expect(await sitesOf(['L1;A7', 'L2;A8'], { nodes, map: ['L1=GF', 'L2=1'] })).toEqual(['GF;A7', '1;A8']);
  });

  test('an empty floor is the one above, unless the unit says otherwise, or else that of the unit', async () => {
    expect(await sitesOf([';GF-01', '1;101', ';102'])).toEqual(['GF;GF-01', '1;101', '1;102']);
    await expect(sitesOf(['1;1-01', ';2-01'])).rejects.toThrow('Row 3: floor "1", from a row above, reads as 1');
    await expect(sitesOf([';101'])).rejects.toThrow('Row 2: floor is empty');
  });

  test('a unit gets back the zeros that Excel dropped, and is refused as a date', async () => {
    expect(await sitesOf(['1;7', '1;1.1'], { nodes: unitsOn('1', '07', '1.10') })).toEqual(['1;07', '1;1.10']);
    await expect(sitesOf(['1;01-Jan', '1;2027-01-02'])).rejects.toThrow('Rows 2, 3: Excel has turned the unit into a date');
  });
});

test('a vacant unit is no tenant, also with a category and the name of its last shop', async () => {
  const rows = ['Kosong (ex Roti)', 'VACANT - ex. Teh', 'Unit kosong', 'Kosong Delapan'].map((name, index) => `${name};kids;1;10${index}`);
  expect(await linesOf(['name;category;floor;unit', ...rows].join('\n'))).toMatchObject([{ name: 'Kosong Delapan' }]);
});

test('titles may give the category, and an unknown one ends the last', async () => {
  const list = 'Nama;Lantai;Unit\nKULINER\nSoto;1;101\nMainan\nBalok;1;102';
  expect(await linesOf(list)).toMatchObject([{ category: 'culinary' }, { category: 'kids' }]);
  await expect(read(`${list}\n\nLAIN-LAIN\nBank;1;103`)).rejects.toThrow('Row 8: the column "category" is missing');
});

test('a finer column gives way to the usual one, and two names are not chosen between', async () => {
  const { lines, remarks } = await read('nama;Jenis Usaha;kategori;lantai;unit;Lot\nA;Sepatu;kids;1;101;9');
  expect([lines, remarks]).toMatchObject([[{ category: 'kids', unit: '101' }], ['Ignored columns: "Jenis Usaha", "Lot"']]);
  const twoNames = 'Nama Tenant;Brand;kategori;lantai;unit\nPT Ria;Ria;kids;1;101';
  await expect(read(twoNames)).rejects.toThrow('"Nama Tenant" and "Brand" name the same column');
  expect(await linesOf(twoNames, { map: ['Nama Tenant=company'] })).toMatchObject([{ name: 'Ria', aliases: ['PT Ria'] }]);
});

test.each([
  ['A;Kids & Entertainment;1;102', 'unknown category "Kids & Entertainment"'],
  ['A;Pet Food;1;102', 'unknown category'],
  ['A;;1;102', 'category is empty'],
  ['Toko Baru;;;', 'unit is empty'],
  [';kids;1;102', 'name is empty'],
  ['Caf\ufffd;kids;1;102', 'damaged characters'],
  ['#REF!;kids;1;102', 'formula error #REF!'],
])('the row %s is refused: %s', (row, cause) => expect(read(`name;category;floor;unit\nB;kids;1;101\n${row}`)).rejects.toThrow(cause));
