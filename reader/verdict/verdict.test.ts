import type { ClaimToCheck } from '../../domain/claims/reading';
import { typedPage } from '../../tests/receipts/typedPage';
import { parseReceipt } from '../fields/receipt';
import { readingOf, reasonsAgainst, sureFieldsOf } from './verdict';

const ROWS = `        KEDAI SENJA
   Plaza Kenanga Lt. 2
   Telp 021-55501234
No. Struk: KS-270105-0042
05/01/27 18:20      Meja 12
Pelanggan: Toko Melati
Antrian Order 17
Roti Mentari Keju      80.000
Nasi Goreng           120.000
SUBTOTAL              200.000
PB1                    20.000
TOTAL                 220.000
TUNAI                 300.000
KEMBALI                80.000
Tukar s.d. 12/01/27`.split('\n');

const HONEST: ClaimToCheck = { tenantNames: ['Kedai Senja'], receiptNo: 'KS-270105-0042', purchaseDate: '2027-01-05', amountIdr: 220_000 };

const receiptOf = (rows: string[]) => parseReceipt(typedPage(rows.join('\n')));
const reasonsFor = (change: Partial<ClaimToCheck>, rows = ROWS) => reasonsAgainst(receiptOf(rows), { ...HONEST, ...change });
const withRow = (row: string, at: number) => [...ROWS.slice(0, at), row, ...ROWS.slice(at)];

test.each<Partial<ClaimToCheck>>([
  {},
  { amountIdr: 221_000 },
  { receiptNo: ' ks 27o1o5 0042' },
  { tenantNames: ['Sunset Group', 'Kedai Senja'] },
  { outletText: 'Plaza Kenanga' },
])('matches a claim with %j', change => expect(reasonsFor(change)).toEqual([]));

test.each<[Partial<ClaimToCheck>, string]>([
  [{ amountIdr: 300_000 }, 'total_mismatch'],
  [{ amountIdr: 200_000 }, 'total_mismatch'],
  [{ amountIdr: 221_001 }, 'total_mismatch'],
  [{ receiptNo: 'KS-270105-0043' }, 'number_mismatch'],
  [{ receiptNo: '0042' }, 'number_mismatch'],
  [{ receiptNo: '021-55501234' }, 'number_mismatch'],
  [{ receiptNo: '12' }, 'number_mismatch'],
  [{ receiptNo: '--' }, 'number_mismatch'],
  [{ receiptNo: null }, 'no_number'],
  [{ purchaseDate: '2027-01-12' }, 'date_mismatch'],
  [{ purchaseDate: '2027-05-01' }, 'date_mismatch'],
  [{ tenantNames: ['Roti Mentari'] }, 'tenant_mismatch'],
  [{ tenantNames: ['Toko Melati'] }, 'tenant_mismatch'],
  [{ tenantNames: ['Kedai Surya'] }, 'tenant_mismatch'],
  [{ tenantNames: ['Apotek Senja'] }, 'tenant_mismatch'],
  [{ tenantNames: ['Laza'] }, 'tenant_mismatch'],
  [{ outletText: 'Plaza Cempaka' }, 'outlet_missing'],
])('answers %j with %s', (change, reason) => expect(reasonsFor(change)).toEqual([reason]));

test.each([
  ['KEDAISENJA', 'Kedai Senja'],
  ['KEOAI 5ENJA', 'Kedai Senja'],
  ['K E D A I  S E N J A', 'Kedai Senja'],
  ['KEDAI\nSENJA', 'Kedai Senja'],
  ['SENJA', 'Senja Bakery'],
  ['CAFE SENJA', 'Café Senja'],
  ['SENJA CAFE', 'Cafe Senja'],
  ['B&Q PLAZA KENANGA', 'B&Q'],
  ['ROTI & KOPI SENJA', 'Roti dan Kopi Senja'],
])('knows the heading %j as %s', (heading, name) => expect(reasonsFor({ tenantNames: [name] }, [heading, ...ROWS.slice(1)])).toEqual([]));

test.each([
  ['*** COPY ***', 'copy'],
  ['C O P Y', 'copy'],
  ['Reprint #: 1', 'copy'],
  ['RE-PRINTED 05/01/27 by Ani', 'copy'],
  ['Cetak Ulang ke-2', 'copy'],
  ['SALINAN STRUK', 'copy'],
  ['[DUPLIKAT]', 'copy'],
  ['COPY 2', 'copy'],
  ['Cetakan ke-2', 'copy'],
  ['== VOID ==', 'void'],
  ['Status: Dibatalkan', 'void'],
  ['REFUND RECEIPT', 'return'],
  ['BELUM LUNAS', 'unpaid'],
  ['--- Not Paid ---', 'unpaid'],
  ['PRE-BILL', 'unpaid'],
  ['Ini bukan bukti pembayaran', 'unpaid'],
])('sees %j anywhere on the paper as %s', (mark, reason) => {
  for (let at = 0; at <= ROWS.length; at++) expect(reasonsFor({}, withRow(mark, at))).toContain(reason);
});

test.each([
  'Customer Copy',
  '** CUSTOMER COPY **',
  'Please retain this copy',
  'Closed Bill',
  'LUNAS',
  'PAID',
  'Reprint: 0',
  'Cetakan ke-1',
  'Barang tidak dapat diretur',
  'No refund or exchange',
  'NO REFUND',
  'Void if removed',
  'Pesanan tidak dapat dibatalkan',
  'Pre-print label',
  'Foto copy A4',
  'QRIS TID 1234 MID 5678 APPR 901234 BATCH 12',
  'Copyright Senja',
  'Gratis bila tidak menerima struk',
  'Kopi',
  'CORY',
  'Bakal',
  'Sudah bayar di kasir',
])('is not put off by %j', row => expect(reasonsFor({}, withRow(row, ROWS.length))).toEqual([]));

test.each(['Struk ini adalah salinan', 'Store Copy'])('sees %j in the foot as a copy', row => {
  expect(reasonsFor({}, withRow(row, ROWS.length))).toEqual(['copy']);
});

test.each(['Es Teh               Rp80.000-', 'Es Teh                  9.000-', 'Diskon                 -5.000'])(
  'sees a lone VOID among the items above %j',
  row => expect(reasonsFor({}, withRow(`                         VOID\n${row}`, 8))).toContain('void')
);

const withRowAs = (label: string, rows: string) => ROWS.map(row => (row.startsWith(label) ? rows : row));

test('tells staff of a claimed total that the sums contradict', () => {
  const rows = withRowAs('TOTAL', 'TOTAL               2.200.000');
  expect(reasonsFor({ amountIdr: 2_200_000 }, rows)).toEqual(['total_mismatch', 'sums_differ']);
});

test.each([220_000, 70_000])('takes a claim of %d as a part payment, and reads what was paid', amountIdr => {
  const rows = [...ROWS.slice(0, -3), 'UANG MUKA              70.000', 'SISA                  150.000'];
  expect([reasonsFor({ amountIdr }, rows), readingOf(receiptOf(rows)).paidIdr]).toEqual([['part_payment'], 70_000]);
});

test('lets a top-up pass only where the tenant earns on it', () => {
  const rows = withRowAs('Nasi Goreng', 'Top Up Kartu          120.000');
  expect([reasonsFor({}, rows), reasonsFor({ earnsOnTopUps: true }, rows)]).toEqual([['top_up'], []]);
});

test('lets one voided item pass', () => {
  expect(reasonsFor({}, withRow('Es Teh                  9.000\nVOID\nEs Teh                 -9.000', 8))).toEqual([]);
});

test.each([
  'TID: 10002345  MID: 000123456789\nCARD TYPE: DEBIT\nSALE\nBATCH: 000012  TRACE NO: 004471\nAPPR CODE: 812345\nTOTAL     Rp 220.000\nPIN VERIFIED',
  'Pembayaran QRIS\nNMID: ID1020012345678\nRRN: 001234567890\nAmount    Rp 220.000\nTip       Rp 0\nTotal     Rp 220.000',
  'QRIS\nTransaksi Berhasil\nNominal   Rp 220.000\nNo. Referensi 001234567890',
])('sees a terminal’s slip', slip => expect(reasonsFor({}, ['KEDAI SENJA', '05/01/27 18:20', slip])).toContain('card_slip'));

test('calls a photo with no receipt on it unreadable', () => expect(reasonsFor({}, ['SELAMAT DATANG'])).toEqual(['unreadable']));

test('reads what identifies the sale, and no daily count', () => {
  expect(readingOf(receiptOf(ROWS))).toEqual({
    itemRows: ['R80000', 'N120000'],
    totalIdr: 220_000,
    receiptNos: ['KS-270105-0042'],
    purchaseDate: '2027-01-05',
    purchaseTime: '18:20',
    heading: 'KEDAI SENJA',
  });
});

test('is sure of what is plainly printed, whatever was claimed, and of nothing that is faint', () => {
  const wrong = {
    tenantNames: ['Toko Melati'],
    otherTenantNames: ['Roti Mentari', 'Kedai Senja'],
    receiptNo: '1',
    purchaseDate: '2027-01-01',
    amountIdr: 1,
  };
  const { tenantNames: _, ...printed } = HONEST;
  expect(sureFieldsOf(receiptOf(ROWS), wrong)).toEqual({ ...printed, tenantName: 'Kedai Senja' });

  const page = typedPage(ROWS.join('\n'));
  const faint = parseReceipt({ ...page, lines: page.lines.map(line => ({ ...line, confidence: 0.75 })) });
  expect(sureFieldsOf(faint, wrong)).toEqual({});
});
