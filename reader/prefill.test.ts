import fc from 'fast-check';
import { typedPage } from '../tests/receipts/typedPage';
import type { Page } from './lines';
import { findOtherMall } from './otherMall';
import { prefillFromPage } from './prefill';

const RECEIPT = `    KOPI SENJA ROASTERY
Nota: KS-778812
05/01/27 18:20
Roti Mentari          115.000
Kopi Susu             120.000
TOTAL                 235.000
TUNAI                 300.000
KEMBALI                65.000`;

const TENANTS = [
  { id: 'roti', name: 'Roti Mentari', aliases: [] },
  { id: 'kiosk', name: 'Kopi Senja', aliases: [] },
  { id: 'roastery', name: 'Senja Group', aliases: ['Kopi Senja Roastery'] },
];
const FIELDS = {
  tenantId: { value: 'roastery' },
  receiptNo: { value: 'KS-778812' },
  purchaseDate: { value: '2027-01-05' },
  totalIdr: { value: 235_000 },
  problem: null,
};

test.each([0, 9, -14, 90, 180, 270, 187])('prefills the same fields from lines in any order, turned by %d degrees', degrees => {
  const page = typedPage(RECEIPT, degrees);
  expect(prefillFromPage({ ...page, lines: [...page.lines].sort((a, b) => a.text.localeCompare(b.text)) }, TENANTS)).toMatchObject(FIELDS);
});

test('pairs a block of labels with a block of amounts when lines have no geometry', () => {
  const texts = ['KOPI SENJA ROASTERY', 'Nota: KS-778812', '05/01/27 18:20', 'TOTAL', 'TUNAI', 'KEMBALI', '235.000', '300.000', '65.000'];
  const prefill = prefillFromPage({ width: 800, height: 600, lines: texts.map(text => ({ text, corners: null })) }, TENANTS);
  expect(prefill).toMatchObject({ ...FIELDS, totalIdr: { value: 235_000, box: null } });
});

test('says where on the photo a field was found', () => {
  const page = typedPage(RECEIPT);
  const [topLeft] = page.lines.find(({ text }) => text === '235.000')!.corners!;
  expect(prefillFromPage(page, []).totalIdr?.box).toMatchObject({ x: topLeft.x / page.width, y: topLeft.y / page.height });
});

test('leaves the tenant empty when two share the name', () => {
  const twins = ['a', 'b'].map(id => ({ id, name: 'Kopi Senja', aliases: [] }));
  expect(prefillFromPage(typedPage(RECEIPT), twins).tenantId).toBeNull();
});

test('leaves empty what is not printed, and says why', () => {
  const cutOff = typedPage(RECEIPT.split('\n').slice(0, 2).concat('Kasir Ani', 'Kopi Susu').join('\n'));
  expect(prefillFromPage(cutOff, [])).toMatchObject({ purchaseDate: null, totalIdr: null, problem: 'cut_off' });
  expect(prefillFromPage(typedPage(''), []).problem).toBe('no_text');
});

test('gives a well-formed answer for any text and geometry', () => {
  const fragment = fc.constantFrom('TOTAL', 'TUNAI', 'KEMBALI', 'No', 'Bon', '#', '.', ',', '/', '-', ':', ' ', '000', '12', '2027', 'Jan');
  const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 300 }), fc.string({ unit: fragment, maxLength: 80, size: 'max' }));
  const point = fc.record({ x: fc.oneof(fc.double(), fc.nat(900)), y: fc.oneof(fc.double(), fc.nat(900)) });
  const line = fc.record({ text, corners: fc.option(fc.tuple(point, point, point, point)) });
  const page: fc.Arbitrary<Page> = fc.record({
    width: fc.nat(900),
    height: fc.nat(900),
    lines: fc.array(line, { maxLength: 30, size: 'max' }),
  });
  fc.assert(
    fc.property(page, text, (anyPage, name) => {
      const { problem: _, shopTexts: _texts, ...fields } = prefillFromPage(anyPage, [...TENANTS, { id: 'any', name, aliases: [] }]);
      for (const field of Object.values(fields).filter(value => value !== null)) {
        for (const share of [field.confidence, ...Object.values(field.box ?? {})]) expect(share >= 0 && share <= 1).toBe(true);
      }
    }),
    { seed: 3, numRuns: 200 }
  );
});

describe("a receipt of one of the group's other malls", () => {
  const malls = [
    { id: 'here', name: 'Griya Barat Living' },
    { id: 'east', name: 'Plaza Timur Raya' },
    { id: 'north', name: 'Kenanga Square' },
  ];
  const tenant = (name: string) => ({ id: name, name, aliases: [] });
  const directory: Record<string, ReturnType<typeof tenant>[]> = {
    here: ['Roti Mentari', 'Kopi Senja'].map(tenant),
    east: ['Butik Seruni', 'Kopi Senja', 'Toko Melati'].map(tenant),
    north: ['Toko Melati'].map(tenant),
  };
  const tenantsOf = jest.fn(async (mallId: string) => directory[mallId]!);
  const otherMallFor = (...head: string[]) => {
    const page = typedPage([...head, ...RECEIPT.split('\n').slice(1)].join('\n'));
    return findOtherMall(prefillFromPage(page, directory.here!), 'here', malls, tenantsOf);
  };

  test.each([
    ['its tenant', ['BUTIK SERUNI'], 'east', 'Butik Seruni'],
    ['the mall that a chain prints', ['KOPI SENJA', 'Plaza Timur Raya Lt. 2'], 'east', 'Kopi Senja'],
    ['the mall, where two have its tenant', ['TOKO MELATI', 'Kenanga Square Lt. 1'], 'north', 'Toko Melati'],
    ['the mall alone, under a logo', ['Plaza Timur Raya Lt. 2'], 'east', null],
  ])('is known by %s', async (_, head, mallId, tenantName) => {
    expect(await otherMallFor(...head)).toMatchObject({ mall: { id: mallId }, tenantName });
  });

  test.each([
    ['a shop in town', ['WARUNG BU ANI']],
    ['a chain of two other malls', ['TOKO MELATI']],
    ['an advert for a mall where the tenant is not', ['ROTI MENTARI', 'Segera di Plaza Timur Raya']],
  ])('is not guessed from %s', async (_, head) => expect(await otherMallFor(...head)).toBeNull());

  test('is not looked for when the paper is plainly from here', async () => {
    tenantsOf.mockClear();
    const found = [await otherMallFor('KOPI SENJA'), await otherMallFor('BUTIK SERUNI', 'Griya Barat Living')];
    expect([found, tenantsOf.mock.calls]).toEqual([[null, null], []]);
  });
});
