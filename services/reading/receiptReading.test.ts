import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { KnownTenant } from '../../domain/claims/reading';
import type { Page, TextLine } from '../../reader/lines';
import { hintFor, printedBy, TILLS } from '../../tests/api/tillFixtures';
import { asMlKit, type Recast } from '../../tests/receipts/asMlKit';
import { typedPage } from '../../tests/receipts/typedPage';
import { prepareReading, readReceipt } from './receiptReading';

const TENANTS = [
  { id: 'kenari', name: 'Griya Kenari', aliases: [] },
  { id: 'rempah', name: 'Kedai Rempah Biru', aliases: [] },
];
const ROWS = [
  ['KEDAI REMPAH BIRU'],
  ['Telp 021-5550142'],
  ['No. Struk: INV-20481'],
  ['05/01/2027 14:05'],
  ['2 Nasi Liwet', '200.000'],
  ['SUBTOTAL', '200.000'],
  ['PB1', '20.000'],
  ['TOTAL', '220.000'],
  ['TUNAI', '300.000'],
  ['KEMBALI', '80.000'],
  ['Tukar s.d. 12/01/2027'],
];
const URI = 'file:///receipt.jpg';

function lineAt(text: string, left: number, top: number): TextLine {
  const [right, bottom] = [left + 16 * text.length, top + 30];
  return {
    text,
    corners: [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ],
  };
}

const PAGE: Page = {
  width: 900,
  height: 1200,
  lines: ROWS.flatMap((cells, row) => cells.map((text, column) => lineAt(text, 120 + 520 * column, 200 + 50 * row))),
};

function readAs(recast: Recast, page = PAGE, tenants: KnownTenant[] = TENANTS) {
  const { result, size } = asMlKit(page, recast);
  jest.spyOn(TextRecognition, 'recognize').mockResolvedValue(result);
  return readReceipt({ uri: URI, ...size }, tenants);
}

afterEach(() => jest.restoreAllMocks());

describe.each([0, 1, 2, 3])('a receipt at %i quarter turns', quarterTurns => {
  test.each<[string, Recast['omit']]>([
    ['frames and corner points', []],
    ['frames alone', ['cornerPoints']],
    ['corner points alone', ['frame']],
  ])('is prefilled from %s', async (_, omit) => {
    expect(await readAs({ quarterTurns, omit })).toMatchObject({
      tenantId: { value: 'rempah' },
      receiptNo: { value: 'INV-20481' },
      purchaseDate: { value: '2027-01-05' },
      totalIdr: { value: 220_000 },
      problem: null,
    });
    expect(TextRecognition.recognize).toHaveBeenCalledWith(URI);
  });
});

test.each([-12, 8, 100, 190])('rows that lie at %i degrees are rebuilt from frames alone', async degrees => {
  const page = typedPage(
    ROWS.map(([label = '', amount = '']) => label.padEnd(34) + amount)
      .join('\n')
      .replace(/\nTUNAI[^]*/, ''),
    degrees
  );
  const withCorners = await readAs({}, page);
  expect(withCorners).toMatchObject({ totalIdr: { value: 220_000 } });
  expect((await readAs({ omit: ['cornerPoints'] }, page))?.totalIdr).toMatchObject({
    value: 220_000,
    confidence: withCorners?.totalIdr?.confidence,
  });
});

test('a field points at its place on the photo as it was taken', async () => {
  const upright = (await readAs({}))!.purchaseDate!.box!;
  const turned = (await readAs({ quarterTurns: 1 }))!.purchaseDate!.box!;
  expect(upright.y).toBeCloseTo(350 / 1200);
  expect(turned.x).toBeCloseTo(1 - upright.y - upright.height);
  expect(turned.y).toBeCloseTo(upright.x);
});

test('lines with no geometry still give the fields that stand on one line', async () => {
  expect(await readAs({ omit: ['frame', 'cornerPoints'] })).toMatchObject({
    receiptNo: { value: 'INV-20481', box: null },
    purchaseDate: { value: '2027-01-05' },
  });
});

test('a receipt that never names its tenant is prefilled from the hint of its till', async () => {
  const rows = printedBy(TILLS.first, { receiptNo: 'KS-64207', purchaseDate: '2027-01-05', amountIdr: 220_000 });
  const page = { ...PAGE, lines: rows.map((text, row) => lineAt(text, 120, 40 * row)) };
  const hinted = TENANTS.map(tenant => ({ ...tenant, tillHints: [hintFor(tenant.id === 'rempah' ? TILLS.first : TILLS.second)] }));
  expect(await readAs({}, page)).toMatchObject({ tenantId: null });
  expect(await readAs({}, page, hinted)).toMatchObject({ tenantId: { value: 'rempah' }, receiptNo: { value: 'KS-64207' } });
});

test('a photo with no text asks for a retake', async () => {
  expect(await readAs({}, { ...PAGE, lines: [] })).toMatchObject({ totalIdr: null, problem: 'no_text' });
});

test('reading is unavailable where ML Kit is not linked', async () => {
  expect(() => TextRecognition.recognize(URI)).toThrow(/linked/);
  expect(await readReceipt({ uri: URI, width: 900, height: 1200 }, TENANTS)).toBeNull();
});

test('reading is unavailable when ML Kit fails', async () => {
  jest.spyOn(TextRecognition, 'recognize').mockRejectedValue(new Error('Text recognition failed'));
  expect(await readReceipt({ uri: URI, width: 900, height: 1200 }, TENANTS)).toBeNull();
});

test('there is nothing to download on a phone', async () => {
  const onProgress = jest.fn();
  await prepareReading(onProgress);
  expect(onProgress.mock.calls).toEqual([[1]]);
});
