import fc from 'fast-check';
import { programmeFrom } from '../platform/context/programme';
import { parseSettings } from '../platform/settings';
import { drawReceipt, drawSampleReceipt } from './drawReceipt';
import { itemsCosting } from './receipt/boughtItems';
import { GOODS } from './receipt/goods';

const TENANT = { id: 'tenant', name: 'Griya Kenari' };
const NOW = new Date('2027-01-05T16:30:00Z');
const sampleIn = (timeZone: 'Asia/Jakarta' | 'Asia/Makassar') =>
  drawSampleReceipt(TENANT, { id: 'mall', name: 'Plaza Contoh', timeZone }, NOW);

test('the items add up to any total', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1_000_000_000 }), totalIdr => {
      const prices = itemsCosting(GOODS.culinary, totalIdr).map(item => item.quantity * item.unitPriceIdr);
      expect(Math.min(...prices)).toBeGreaterThan(0);
      expect(prices.reduce((sum, price) => sum + price)).toBe(totalIdr);
    }),
    { seed: 1 }
  ));

test("each sample has a number of its own and is dated by its mall's clock", async () => {
  const [west, central] = [await sampleIn('Asia/Jakarta'), await sampleIn('Asia/Makassar')];
  expect(west.fields).toMatchObject({ purchaseDate: '2027-01-05', purchaseTime: '23:30:00' });
  expect(central.fields).toMatchObject({ purchaseDate: '2027-01-06', purchaseTime: '00:30:00' });
  expect(west.fields.receiptNo).not.toBe(central.fields.receiptNo);
});

test("a sample's fields draw the same photo again", async () => {
  const { photo, fields } = await sampleIn('Asia/Jakarta');
  expect(photo.equals(await drawReceipt(fields))).toBe(true);
});

test.each([
  [{ MIN_TOTAL_IDR: '1000000' }, 1_000_000],
  [{ REVIEW_CEILING_IDR: '100000' }, 100_000],
])("a sample's total keeps within %j", async (variables, totalIdr) => {
  const mall = { id: 'mall', name: 'Plaza Contoh', timeZone: 'Asia/Jakarta' } as const;
  const { fields } = await drawSampleReceipt(TENANT, mall, NOW, programmeFrom(parseSettings(variables), true));
  expect(fields.totalIdr).toBe(totalIdr);
});
