import sharp from 'sharp';
import { groupDigits } from '../../domain/common/money';
import { sum } from '../../reader/statistics';
import { GOODS } from '../../server/demo/receipt/goods';
import { photograph, type Shot } from '../../server/demo/receipt/photograph';
import { loadTypeface, printRows, type Row } from '../../server/demo/receipt/printRows';
import { useReader } from './useReader';

jest.setTimeout(60_000);

const reader = useReader();
const NAMES = Object.values(GOODS).flat();

async function longReceipt(itemCount: number, font: string, shot: Partial<Shot>) {
  const prices = Array.from({ length: itemCount }, (_, index) => 4500 + 500 * ((37 * index) % 23));
  const amountIdr = sum(prices);
  const rows: Row[] = [
    { center: 'TOKO KENARI' },
    { left: 'No. Struk: INV-204817' },
    { left: '05/01/2027 14:22' },
    ...prices.map((price, index) => ({ left: NAMES[index % NAMES.length], right: groupDigits(price) })),
    { left: 'TOTAL', right: groupDigits(amountIdr) },
    { left: 'Kartu Debit', right: groupDigits(amountIdr) },
  ];
  return {
    photo: await photograph(printRows(rows, loadTypeface(font)), { tiltDegrees: 0, fading: 0.1, quarterTurns: 0, ...shot }, 1600),
    claim: { tenantNames: ['Toko Kenari'], receiptNo: 'INV-204817', purchaseDate: '2027-01-05', amountIdr },
  };
}

// A coarse look at such a photo cannot tell its rows apart, and sees lines in the columns of letters instead.
test.each([
  [70, 'roboto-condensed', { tiltDegrees: -3 }],
  [75, 'inconsolata', { tiltDegrees: 1 }],
  [90, 'courier-prime', { quarterTurns: 2 }],
])('%i item rows in one 1200×1600 photo are approved', async (itemCount, font, shot) => {
  const { photo, claim } = await longReceipt(itemCount, font, shot);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(await reader.check(photo, claim)).toMatchObject({ reasons: [], reading: { totalIdr: claim.amountIdr } });
});
