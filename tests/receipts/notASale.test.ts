import type { ClaimToCheck } from '../../domain/claims/reading';
import { plainPaperPhoto } from './papers';
import { useReader } from './useReader';

const reader = useReader();

const CLAIM: ClaimToCheck = { tenantNames: ['Busana Kirana'], receiptNo: '482137', purchaseDate: '2027-01-05', amountIdr: 235_000 };
const ITEMS = 'Kemeja Batik=120.000|Celana Linen=115.000';
const SALE = `${ITEMS}|TOTAL=235.000|Kartu Debit=235.000`;

async function check(rows: string, change: Partial<ClaimToCheck> = {}, heading?: string) {
  const claim = { ...CLAIM, ...change };
  return reader.check(await plainPaperPhoto(claim, rows, heading), claim);
}

test.each(['-235.000', '(235.000)', '235.000-'])('a total of %s is a return', async total => {
  expect((await check(`${ITEMS}|TOTAL=${total}`)).reasons).toEqual(['return']);
});

test.each([
  ['SALES RETURN', 'return'],
  ['PENAWARAN HARGA', 'quotation'],
  ['TEST PRINT', 'test_print'],
])('the heading %s sends a paper to review as %s', async (heading, reason) => {
  expect((await check(SALE, {}, heading)).reasons).toEqual([reason]);
});

test('a part payment goes to review, showing what was paid', async () => {
  const rows = 'Sofa Rotan=9.500.000|TOTAL=9.500.000|Uang Muka=500.000|SISA PEMBAYARAN=9.000.000';
  expect(await check(rows, { amountIdr: 9_500_000 })).toMatchObject({ reasons: ['part_payment'], reading: { paidIdr: 500_000 } });
});

test('a failure under the card line is a failed payment', async () => {
  expect((await check(`${SALE}|TRANSAKSI GAGAL`)).reasons).toEqual(['payment_failed']);
});

test('a top-up as the only item goes to review', async () => {
  const rows = 'TOP UP KARTU MAIN=1.000.000|TOTAL=1.000.000|Tunai=1.000.000';
  expect((await check(rows, { amountIdr: 1_000_000 })).reasons).toEqual(['top_up']);
});

test('a total of ten times the sum goes to review', async () => {
  expect((await check(`${ITEMS}|TOTAL=2.350.000`, { amountIdr: 2_350_000 })).reasons).toEqual(['sums_differ']);
});

test('a footer that asks for a copy is approved, at a tenant named Copy Center', async () => {
  expect((await check(`${SALE}|Bring a copy of this receipt`, { tenantNames: ['Copy Center'] })).reasons).toEqual([]);
});
