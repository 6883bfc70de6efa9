import sharp from 'sharp';
import { drawSampleReceipt, type SampleReceipt } from '../../server/demo/drawReceipt';
import { useReader } from './useReader';

const reader = useReader();
let sample: SampleReceipt;

const claim = () => {
  const { tenantName, receiptNo, purchaseDate, totalIdr } = sample.fields;
  return { tenantNames: [tenantName], receiptNo, purchaseDate, amountIdr: totalIdr };
};
const blank = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: 'white' } });

beforeAll(async () => {
  const mall = { id: 'mall', name: 'Plaza Contoh', timeZone: 'Asia/Makassar' } as const;
  sample = await drawSampleReceipt({ id: 'tenant', name: 'Griya Kenari' }, mall, new Date('2027-01-05T16:30:00Z'));
});

test.each<[string, () => Buffer | Promise<Buffer>]>([
  ['a blank photo', () => blank(1200, 1600).jpeg().toBuffer()],
  ['a single pixel', () => blank(1, 1).png().toBuffer()],
  ['a sliver', () => blank(9000, 2).png().toBuffer()],
  ['a photo of 64 megapixels', () => blank(8000, 8000).png({ compressionLevel: 1 }).toBuffer()],
  ['a photo cut off in its header', () => sample.photo.subarray(0, 100)],
  ['a photo cut off near its start', () => sample.photo.subarray(0, 3000)],
  ['an empty file', () => Buffer.alloc(0)],
  ['a text file', () => Buffer.from('TOTAL 235.000\n')],
])('%s is unreadable', async (_, file) => {
  expect(await reader.check(await file(), claim())).toMatchObject({ match: false, reasons: ['unreadable'] });
});

test('the same reader then reads a receipt', async () => {
  const { reading } = await reader.check(sample.photo, claim());
  expect(reading).toMatchObject({ totalIdr: sample.fields.totalIdr, purchaseDate: '2027-01-06' });
});
