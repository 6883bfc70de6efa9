import { typedPage } from '../../tests/receipts/typedPage';
import { likelyNumbers } from './numbers';
import { parseReceipt } from './receipt';

const codesOn = (head: string, foot = '') =>
  parseReceipt(typedPage(`TOKO MELATI\n${head}\nKemeja Biru         90.000\nTOTAL               90.000\n${foot}`)).numbers;
const numbersOn = (head: string, foot = '') => likelyNumbers(codesOn(head, foot)).map(({ value }) => value);

test.each([
  ['Bon K123-456-0501AB7C Kasir : Ani', 'K123-456-0501AB7C'],
  ['BonK123-456-0501AB7CKasir:Ani', 'K123-456-0501AB7C'],
  ['No.Struk:  778812', '778812'],
  ['No Faktur : FJ/2701/00042', 'FJ/2701/00042'],
  ['Kode struk: ZX81KQPLM', 'ZX81KQPLM'],
  ['Receipt Number     KXQTRB', 'KXQTRB'],
  ['Check# 4471', '4471'],
  ['CHK4471', '4471'],
  ['ORD #4471', '4471'],
  ['K#02 N#447 T#05/01/2027', '447'],
  ['No. 5521/KSR/0127  05-01-2027', '5521/KSR/0127'],
  ['No : SI-000123', 'SI-000123'],
  ['INV-007', 'INV-007'],
  ['INV/05/01/2027/0042', 'INV/05/01/2027/0042'],
  ['INV20270105001', 'INV20270105001'],
  ['Invoice: INV/2027/01/0042', 'INV/2027/01/0042'],
  ['Rcpt#:A27000001234  05/01/27 12:00', 'A27000001234'],
  ['Trans ID  8f3a2c91', '8F3A2C91'],
  ['No. Transaksi\n0042-778812', '0042-778812'],
  ['Sales No : SMK2027010500042', 'SMK2027010500042'],
  ['POS:02 Trx:004471 Kasir:118', '004471'],
  ['Kasir: Ani  No: 004471', '004471'],
  ['Kasir:  No Nota: 004471', '004471'],
  ['#004471', '004471'],
  ['ABC01.02.20270105.0042', 'ABC01.02.20270105.0042'],
  ['05.01.27-18:20/3.0.12/AB1C 44712/ANI/02', '44712'],
  ['05.01.27-18:20/3.0.12/AB1C-447127ANI/02', '44712'],
  ['05.01.27-18:20  3.0.12  44712/ANI/02', '44712'],
  ['05-01-2027/14:22/BD7741C9A2', 'BD7741C9A2'],
  ['05-01-2027/14:22:10/BD7741C9A2/ANI', 'BD7741C9A2'],
  ['05/01/2027 / 14:22 / 88213', '88213'],
  ['BD7741C9A2/05-01-2027/14:22', 'BD7741C9A2'],
  ['05-01-2027/BD7741C9A2/14:22', 'BD7741C9A2'],
  ['ORD #58 -REG #12- 05/01/2027', '58'],
  ['ORD#58-REG#12-05/01/2027 14:22:10', '58'],
  ['ORD 58-REG 12- 05/01/2027', '58'],
  ['Inv No: 5521Pax(s): 2', '5521'],
  ['Nota: 12-POS-0042', '12-POS-0042'],
  ['No. INV-0042', 'INV-0042'],
  ['No. Struk: A 123', 'A123'],
  ['No : SI 000123', 'SI000123'],
  ['ABC01.02. 20270105.0042', 'ABC01.02.20270105.0042'],
  ['No: ABC01,02.20270105,0042', 'ABC01.02.20270105.0042'],
  ['No. Nota: 12.345.678.9012', '12.345.678.9012'],
  ['No. Nota: 104.220.317', '104.220.317'],
  ['Nota: S0042.05.01.27', 'S0042.05.01.27'],
  ['Nota: ABC01.02.20270105.\n0042', 'ABC01.02.20270105.0042'],
  ['Nota: A1.0042, 05/01/2027', 'A1.0042'],
  ['Receipt Number     aKoRe', 'AKORE'],
  ['Order ID: xYzQ  05/01/2027', 'XYZQ'],
  ['No. Struk: 7gHk  Kasir: Ani', '7GHK'],
  ['INVDICENO:18/10/T0230', '18/10/T0230'],
  ['TAXINVOICE NO.3521/06', '3521/06'],
  ['BILL N O HP01-1883', 'HP01-1883'],
  ['CB#: 41876', '41876'],
  ['05.01.27-18:20  3.0.1244712/ANI/02', '44712'],
  ['05.01.27-18:20  3.0.12  44712/  02', '44712'],
  ['05.01.27-18:20  3.0.12  44712/ANI702', '44712'],
  ['05/01/2027 18:20  Nota: 5521/KSR/01', '5521/KSR/01'],
  ['Check# 4872L', '48721'],
  ['05.01.27-18:20/3.0.12/AB1C 4872L/ANI/02', '48721'],
  ['05.01.27-18:20  3.0.12  48L72/ANI/02', '48172'],
  ['Invoice #: 0R2701050042', 'OR2701050042'],
])('reads the number in %j', (head, number) => expect(numbersOn(head)).toEqual([number]));

test.each([
  ['05/01/2027 14:22  #:41876', '41876'],
  ['#:41876  05/01/2027', '41876'],
  ['5 Jan 2027 2:22 PM#:41876', '41876'],
  ['Ani #:41876  05/01/27', '41876'],
  ['05-01-27 14:22 T4 R000418765', 'R000418765'],
  ['41876  05/01/2027 14:22', '41876'],
])('reads the number in the footer %j', (foot, number) => expect(numbersOn('', `Terima kasih\n${foot}`)).toEqual([number]));

test.each([
  ['Nota: 4872L', ['48721', '4872L']],
  ['Doc No. 15  SO00022185', ['15', 'SO00022185', '15SO00022185']],
  ['TRX 004471', ['004471', 'TRX004471']],
  ['No. Struk: 1010 008 4471  05/01/2027', ['1010', '10100084471']],
])('allows for each way in which %j may be typed', (head, numbers) => expect(codesOn(head).map(({ value }) => value)).toEqual(numbers));

test.each([
  'NPWP: 01.234.567.8-901.000',
  'NPWP\n0123456789012000',
  '01.234.567.8-901.000',
  'Telp. 021-55501234',
  '(021) 55501234',
  'MELATI 081255501234',
  '0812-5550-1234',
  '+62 812 55501234',
  'Jl. Kenanga No. 120',
  'Grand Plaza No.120',
  'No. Meja: 12',
  'No.Meja12',
  'Table No: 12',
  'Table #12',
  'POS No: 0012',
  'No Member: 880012345678',
  'No. HP: 081255501234',
  'No. Antrian: 045',
  'Kasir: 20120455',
  'Sales: 0012',
  'Kartu 4111-XXXX-XXXX-1111',
  '05/01/2027 18:20:11',
  'Check In 18:20',
  'Tanggal Transaksi: 05/01/2027',
  'No. Rek 1234567890',
  'No. 53, Jalan Kenanga',
  'Company No: 1208604-T',
  'No. Struk:  Kasir: Ani',
  'No. Order: DINE IN',
  'Order: Budi',
  'Member #880012',
  '05/01/2027 18:20  Kasir: 20120455',
  '05/01/2027  Telp 021-55501234',
])('finds no number in %j', head => expect(numbersOn(head)).toEqual([]));

test('gives both printed numbers, the receipt’s own first', () => {
  expect(numbersOn('Order ID: 5512', 'No. Struk: A-778812')).toEqual(['A-778812', '5512']);
});

test('puts the date row’s number before a payment’s', () => {
  expect(numbersOn('05.01.27-18:20  3.0.12  44712/ANI/02', 'QR TrxID: 1234567890')).toEqual(['44712', '1234567890']);
});

test('takes no barcode of an item for the number', () => {
  const page = typedPage(
    'TOKO MELATI\nKasir Ani\n8991234567890\nSABUN CAIR\n1 x 90.000        90.000\n8991234567891 TEH  9.000\nTOTAL             99.000'
  );
  expect(parseReceipt(page).numbers).toEqual([]);
});
