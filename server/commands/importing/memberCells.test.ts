import fc from 'fast-check';
import { addDays } from '../../../domain/common/time';
import { FORMATS } from '../../../locales/format';
import { type MemberRules, readMemberCells } from './memberCells';
import { type MemberSheetRow, readMemberSheet } from './memberSheet';

const dates = { order: 'day-first', timeZone: 'Asia/Jakarta' } as const;
const RULES: MemberRules = { today: '2027-01-06', birthDates: { ...dates, lastYear: 2027 }, expiryDates: { ...dates, lastYear: 2107 } };

const readRow = (cells: MemberSheetRow['cells'], firstText = '') =>
  readMemberCells({ number: 2, cells, texts: [firstText], isShifted: false }, RULES);
const read = (cells: MemberSheetRow['cells']) => readRow({ email: 'a@example.org', ...cells })!;

test.each([
  'name,email,phone,birth date,points,expires,tier points',
  'Nama,Email,No. HP,Tanggal Lahir,Poin,Kedaluwarsa,Poin Tier',
  'NAMA LENGKAP,Alamat E-mail,No HP/WA,Tgl. Lahir,Saldo Poin,Berlaku s/d,Poin Level',
  'Nama Anggota,Surel,Nomor Telepon,Tgl Lahir (dd/mm/yyyy),Jumlah Poin,Tgl Kadaluarsa,Poin Tingkat',
  'Nama Member,E-Mail,No. Telp,Lahir,Sisa Point,Masa Berlaku,Poin (12 bulan)',
  'full_name,email_address,mobile_number,dob,points_balance,expiry_date,tier_points',
])('the header %s names all seven columns', async header => {
  const [row] = (await readMemberSheet(Buffer.from(`${header}\n1,2,3,4,5,6,7`))).rows;
  expect(row!.cells).toEqual({ name: '1', email: '2', phone: '3', 'birth date': '4', points: '5', expires: '6', 'tier points': '7' });
});

test.each([
  ...['081255500011', '81255500011', '6281255500011', '+62 812-5550-0011', '(0812) 5550 0011', '0812.5550.0011', '+62 0812 5550 0011'],
  ...["'081255500011", '="081255500011"', '81255500011.0', '81.255.500.011', '8.1255500011E+10', '\u202a+62 812‑5550‑0011\u202c'],
])('the phone number %s is read', phone => expect(read({ phone }).phone).toBe('+6281255500011'));

test.each(['8250', '8.250', '8,250', '8\u00a0250', '8.250,00', '8,250.00', '8250.0', '8.250,-', '8.250 poin', '8.250E+03', '８２５０'])(
  '%s is 8250 points',
  points => expect(read({ points, 'tier points': points })).toMatchObject({ points: 8250, tierPoints: 8250 })
);

test('a date is read back from every usual spelling, in both languages', () => {
  const patterns = [
    ...['YYYY-MM-DD', 'YYYY/M/D', 'YYYYMMDD', 'YYYY-MM-DD HH:mm:ss.SSS', 'YYYY-MM-DDTHH:mm:ss', 'DD/MM/YYYY', 'D/M/YY', 'DD-MM-YYYY'],
    ...['DD.MM.YYYY', 'DD.MM.YY', 'DD/MM/YYYY HH.mm', 'D/M/YYYY h:mm:ss [AM]', 'D MMM YYYY', 'D MMMM YYYY', 'DD-MMM-YY', 'DDMMMYYYY'],
    ...['MMMM D, YYYY', 'MMM D[th], YYYY', 'dddd, D MMMM YYYY'],
  ];
  const spelt = fc.property(
    fc.nat(35_000),
    fc.constantFrom(...patterns),
    fc.constantFrom(FORMATS.id, FORMATS.en),
    (days, pattern, format) => {
      const date = addDays('1930-01-01', days);
      expect(read({ 'birth date': format.date(date, pattern) }).birthDate).toBe(date);
    }
  );
  fc.assert(spelt, { seed: 14, numRuns: 1_000 });
});

test.each(['31/12/27', '12/31/2027', '46752', '46752,99', '2027-12-30T17:00:00.000Z'])('the expiry %s is the last day of 2027', expires =>
  expect(read({ expires }).expiresAt).toBe('2027-12-31')
);

test('a dash or a word for none is an empty cell', () => {
  const cells = { name: 'NULL', email: ' A@Example.org', phone: 'Tidak ada', 'birth date': '0000-00-00', points: '-', expires: 'n/a' };
  expect(read(cells)).toEqual({
    name: '',
    email: 'a@example.org',
    phone: null,
    birthDate: null,
    points: 0,
    expiresAt: null,
    tierPoints: 0,
  });
});

test.each([
  ...['6,28126E+12', '6.28126E+12', '8,13E+10', '6281260000000'].map(cell => ['phone', cell, 'has been rounded by Excel']),
  ...['0812', '081255500011 / 081255500012', '2155500011', '#N/A'].map(cell => ['phone', cell, 'is not one phone number']),
  ...['8.25', '8,5', '8.1250', '8250.000', '1.234,567', '-5', '(5)', 'n/a', '#N/A'].map(cell => ['points', cell, 'is not a whole number']),
  ...['31/02/1990', '13/13/1990', '1990', 'Des 2027', '5 Foo 1990', '31/12/9999'].map(cell => ['expires', cell, 'is not a date']),
  ['points', '8,25E+03', 'has been rounded by Excel'],
  ['tier points', '81255500011', 'is more than 100,000,000 points'],
  ['birth date', '2027-01-07', 'is in the future'],
  ['email', 'a@example.org; b@example.org', 'is not one e-mail address'],
  ['name', '#REF!', "is a formula's error"],
  ['name', 'Ren\ufffde', 'has damaged characters'],
])('%s %j is refused: it %s', (column, cell, cause) => expect(() => read({ [column!]: cell })).toThrow(`${column} "${cell}" ${cause}`));

test('a row without an address is refused, unless it holds totals or dashes', () => {
  expect(() => readRow({ name: 'Dewi', points: '5' }, 'Dewi')).toThrow('no e-mail address or phone number');
  expect(readRow({ points: '9.870' }, 'JUMLAH')).toBeNull();
  expect(readRow({ name: '-----', points: '--' }, '-----')).toBeNull();
  expect(readRow({ name: 'Total Abadi', email: 'a@example.org' }, 'Total Abadi')).toMatchObject({ name: 'Total Abadi' });
});
