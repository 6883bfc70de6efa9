import { randomBytes } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { workbookOf } from '../../../tests/support/workbook';
import { readSheet, type SheetOptions } from './sheet';
import { createLookup } from './words';

const columnOf = createLookup({ name: ['nama'], points: ['poin'], note: [] });
const read = (source: string | Uint8Array, options?: SheetOptions) =>
  readSheet(Buffer.from(source), { columnOf, required: [['name']], maxRows: 10 }, options);
const cellsIn = async (source: string | Uint8Array) => (await read(source)).rows.map(({ cells }) => cells);

const SHEET = 'xl/worksheets/sheet1.xml';

/** A workbook with one more row, given as XML. */
async function workbookWith(row: string): Promise<Uint8Array> {
  const parts = unzipSync(await workbookOf({ List: [['name', 'points']] }));
  return zipSync({ ...parts, [SHEET]: strToU8(strFromU8(parts[SHEET]!).replace('</sheetData>', `${row}</sheetData>`)) });
}

describe('CSV', () => {
  const encodings = [['utf8'], ['utf8', true], ['windows-1252'], ['utf16-le', true], ['utf16-be', true]] as [string, boolean?][];

  test.each([',', ';', '\t', '|'])('is read with %j between cells, in each encoding, under a title', async separator => {
    const text = 'Daftar member, Januari; 2027\r\n~\r\nNAMA ~Poin\r\n\r\nRenée D’Souza~"8,250"\r\nNama~Poin\r\n~\r\n'.replaceAll(
      '~',
      separator
    );
    for (const [encoding, addBOM = false] of encodings) {
      const { rows } = await read(iconv.encode(text, encoding, { addBOM }));
      expect(rows).toMatchObject([{ number: 5, cells: { name: 'Renée D’Souza', points: '8,250' }, isShifted: false }]);
    }
  });

  test('a separator inside a value is noticed, also when the last cell is empty', async () => {
    const shifted = async (rows: string) => (await read(`name,points,note\n${rows}`)).rows.map(({ isShifted }) => isShifted);
    expect(await shifted('A,8,250,x\nB,120,\nC,8,250,')).toEqual([true, false, true]);
    expect(await shifted('A,8250,x,\nB,120,,')).toEqual([false, false]);
  });

  test('empty rows do not count toward the limit', async () => {
    expect(await cellsIn(`name${'\r\r\nA'.repeat(10)}`)).toHaveLength(10);
    expect(await cellsIn(`name;points\nA;1${'\r\n;'.repeat(1_000_000)}`)).toEqual([{ name: 'A', points: '1' }]);
  });
});

describe('a header', () => {
  test('may take two rows, and come again further down', async () => {
    const header = 'Nama;Saldo;\n;Poin;Note\n';
    expect(await cellsIn(`Daftar\n${header}A;1;x\n${header}B;2;y`)).toEqual([
      { name: 'A', points: '1', note: 'x' },
      { name: 'B', points: '2', note: 'y' },
    ]);
  });

  test('can have its headings mapped, also one that is known or empty', async () => {
    const source = 'Nama,Pemegang,\nA,B,7';
    expect((await read(source)).remarks).toEqual(['Ignored columns: "Pemegang", "column 3"']);
    const { rows, remarks } = await read(source, { map: ['nama=ignore', 'PEMEGANG=name', 'column 3=poin'] });
    expect([rows[0]!.cells, remarks]).toEqual([{ name: 'B', points: '7' }, ['Ignored columns: "Nama"']]);
    await expect(read(source, { map: ['Pemegang=nmae'] })).rejects.toThrow('the meaning "nmae" is not known');
    await expect(read(source, { map: ['Pemegang'] })).rejects.toThrow('not of the form "Word=meaning"');
  });
});

describe('a workbook', () => {
  test('gives the sheet with the header, by its own row numbers, and names what it leaves out', async () => {
    const rows = [
      ['Daftar'],
      [],
      ['No', 'Nama', 'Poin', 'note'],
      [1, 'A', 8250, new Date('1990-03-05')],
      [],
      [2, 'B', 8.125, 6281255500011],
    ];
    expect(await read(await workbookOf({ Sampul: [['Laporan']], Data: rows, Kosong: [] }))).toMatchObject({
      rows: [
        { number: 4, cells: { name: 'A', points: '8250', note: '1990-03-05' } },
        { number: 6, cells: { name: 'B', points: '8.1250', note: '6281255500011' } },
      ],
      remarks: ['Ignored sheets: "Sampul"', 'Ignored columns: "No"'],
    });
  });

  test('with two lists asks which one to read', async () => {
    const workbook = await workbookOf({
      2026: [
        ['nama', 'poin'],
        ['A', 1],
      ],
      2027: [['nama'], ['B']],
    });
    await expect(read(workbook)).rejects.toThrow('The sheets "2026", "2027" each hold a list. Choose one with --sheet.');
    await expect(read(workbook, { sheet: '2028' })).rejects.toThrow('no sheet "2028". Its sheets: "2026", "2027"');
    expect(await read(workbook, { sheet: '2027' })).toMatchObject({
      rows: [{ cells: { name: 'B' } }],
      remarks: ['Ignored sheets: "2026"'],
    });
  });

  test("keeps a formula's result, also when that is an error", async () => {
    const row = '<row r="2"><c r="A2"><f>1+1</f><v>2</v></c><c r="B2" t="e"><f>NA()</f><v>#N/A</v></c></row>';
    expect(await cellsIn(await workbookWith(row))).toEqual([{ name: '2', points: '#N/A' }]);
  });

  test('may have formatting down to its last cell', async () => {
    const rows = '<row r="2"><c r="A2"><v>2</v></c></row><row r="9000"><c r="XFD9000" s="0"/></row>';
    expect(await cellsIn(await workbookWith(rows))).toHaveLength(1);
  });

  test.each(['<row r="900000"><c r="XFD900000"><v>1</v></c></row>', '<row r="2000000000"/>'])('with %s is refused unread', async row => {
    await expect(read(await workbookWith(row))).rejects.toThrow('spans more than 10 million cells');
  });

  test('that unpacks large is refused by the size that it declares', async () => {
    const zip = Buffer.from(zipSync({ [SHEET]: randomBytes(200_000) }));
    zip.writeUInt32LE(129 * 1024 * 1024, zip.indexOf('PK\x01\x02') + 24);
    await expect(read(zip)).rejects.toThrow('unpacks to more than 128 MB');
  });

  test('that was cut short is refused', async () => {
    await expect(read((await workbookWith('')).subarray(0, 500))).rejects.toThrow('not a whole .xlsx workbook');
  });
});

test.each([
  ['', 'No header row was found'],
  ['points\n1', 'Row 1: the column "name" is missing'],
  ['name,Nama\nA,B', '"name" and "Nama" name the same column'],
  ['Dáftar\n\nname\nA\n"B', 'Row 5: Quote Not Closed'],
  ['name,poin,x\nA,1,\n\nname,poin,note\nB,2,', 'Rows 1 and 4 are both headers'],
  ['name,points\n,', 'no rows under its header'],
  [`name${'\nA'.repeat(11)}`, 'more than 10 rows'],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls workbook, or has a password'],
  [zipSync({ 'content.xml': strToU8('<document/>') }), 'not a whole .xlsx workbook'],
])('unreadable file %# is refused with its cause', (source, cause) => expect(read(source)).rejects.toThrow(cause));
