import { readFileSync } from 'node:fs';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { photograph } from '../../server/demo/receipt/photograph';
import { loadTypeface, printRows, type Row } from '../../server/demo/receipt/printRows';
import { useReader } from './useReader';

jest.setTimeout(60_000);

const reader = useReader();
const NUMBER = 'INV-204817';
const CLAIM = { tenantNames: ['Toko Kenari'], receiptNo: NUMBER, purchaseDate: '2027-01-05', amountIdr: 235_000 };
const ROWS: Row[] = [
  { center: 'TOKO KENARI' },
  { left: `No. Struk: ${NUMBER}` },
  { left: '05/01/2027 14:22' },
  { left: 'Lampu Meja Rotan', right: '235.000' },
  { left: 'TOTAL', right: '235.000' },
  { left: 'Kartu Debit', right: '235.000' },
  { center: 'Terima kasih' },
  ...Array<Row>(8).fill('gap'),
];
/** Covers the number's 48. */
const BLOT = '<ellipse cx="288" cy="106" rx="15" ry="13" fill-opacity="1"/>';

beforeAll(() => {
  const wasmBinary = new Uint8Array(readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'))).buffer;
  return prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
});

async function photoWith(format: 'Code128' | 'QRCode', text: string, blot = BLOT) {
  const { width, height, data } = (await writeBarcode(text, { format })).symbol;
  const [across, down] = format === 'QRCode' ? [5, 5] : [3, 80 / height];
  const modules = [...data].map((shade, at) => (shade === 0 ? `M${at % width} ${Math.floor(at / width)}h1v1h-1z` : ''));
  const code = `<path transform="translate(${320 - (width * across) / 2} 330) scale(${across} ${down})" d="${modules.join('')}"/>`;
  const print = printRows(ROWS, loadTypeface('inconsolata'));
  return photograph({ ...print, ink: print.ink + code + blot }, { tiltDegrees: 14, fading: 0.2, quarterTurns: 1 });
}

test.each(['Code128', 'QRCode'] as const)('a blotted number is read from its %s, whatever is claimed', async format => {
  const photo = await photoWith(format, NUMBER);
  const reading = { receiptNos: [NUMBER] };
  expect(await reader.check(photo, CLAIM)).toMatchObject({ reasons: [], reading });
  expect(await reader.check(photo, { ...CLAIM, receiptNo: 'INV-201817' })).toMatchObject({ reasons: ['number_mismatch'], reading });
});

test('a web address does not fill in a blotted number', async () => {
  const photo = await photoWith('QRCode', `https://example.com/${NUMBER}`);
  expect((await reader.check(photo, CLAIM)).reading.receiptNos).not.toContain(NUMBER);
});

test('a code never overrules clear print', async () => {
  const verdict = await reader.check(await photoWith('Code128', 'INV-204818', ''), { ...CLAIM, receiptNo: 'INV-204818' });
  expect(verdict).toMatchObject({ reasons: ['number_mismatch'], reading: { receiptNos: [NUMBER] } });
});
