import { edited, imitationOf, SENJA, SENJA_ELSEWHERE, TABLET_SOFTWARE, type Till, typedExamples } from '../../tests/receipts/tills';
import { exampleOf } from './example';
import { learnTills } from './learn';

const TABLET: Till = { ...SENJA, numbering: '######', software: TABLET_SOFTWARE };

/** Each till that is learnt from one sale at each of these, as its examples and whether it is known. */
const learntFrom = (...tills: Till[]) =>
  learnTills(tills.flatMap((till, nth) => typedExamples(till, [nth]))).map(({ examples, profile }) => [examples, profile !== null]);

test('three examples that agree make a till known', () => {
  expect(learntFrom()).toEqual([]);
  expect(learntFrom(SENJA, SENJA)).toEqual([[[0, 1], false]]);
  expect(learntFrom(SENJA, SENJA, SENJA)).toEqual([[[0, 1, 2], true]]);
});

test.each([
  ['an imitation', imitationOf(SENJA)],
  ['another shop on the same software', { ...SENJA, letterhead: ['BATIK KIRANA', 'Jl. Pelabuhan 8', 'NPWP 01.234.567.8-912.345'] }],
])('%s does not count as the third', (_, other) => {
  expect(learntFrom(SENJA, other, SENJA)).toEqual([
    [[0, 2], false],
    [[1], false],
  ]);
});

test.each([
  ['new software under the same letterhead', TABLET],
  ['the same software with no letterhead or footer', { ...SENJA, letterhead: ['KOPI SENJA'], footer: [] }],
  ['the same software at a new address', SENJA_ELSEWHERE],
])('%s is a second till', (_, second) => {
  expect(learntFrom(SENJA, SENJA, SENJA, second, second, SENJA, second)).toEqual([
    [[0, 1, 2, 5], true],
    [[3, 4, 6], true],
  ]);
});

test('one example that is cut off or misread does not spoil the profile', () => {
  const spoilt = { ...SENJA, letterhead: ['PT Rsa Petang Abdi', 'Plaza Kenamga Lt 2 Unit 14', 'Telp 021-5550142'] };
  const texts = (third: Till) =>
    learnTills([...typedExamples(SENJA, [0, 1]), ...typedExamples(third, [2])])[0]!.profile!.rows.map(({ text }) => text);
  expect(texts(spoilt)).toEqual(texts(SENJA));
});

test('a card terminal’s slip is no example', () => {
  const slip = [
    'BANK CONTOH',
    'KOPI SENJA',
    'TID: 10002345 MID: 000123456789',
    '05/01/2027 18:20',
    'APPR CODE: 812345',
    'TOTAL RP 220.000',
  ];
  expect(exampleOf(slip, { receiptNo: null, purchaseDate: '2027-01-05' })).toBeNull();
});

describe('three receipts of one shopper', () => {
  const PLACES: ((rows: string) => Till)[] = [
    rows => ({ ...SENJA, letterhead: [...SENJA.letterhead, rows] }),
    rows => ({ ...SENJA, letterhead: [SENJA.letterhead[0]!, rows] }),
    rows => edited(SENJA, /^Kasir.*/, `$&\n${rows}`),
    rows => ({ ...SENJA, footer: [rows, ...SENJA.footer] }),
    rows => ({ ...SENJA, footer: [...SENJA.footer, rows] }),
  ];
  const kept = (till: Till, shopper?: string[]) => {
    const examples = typedExamples(till, [0, 1, 2], shopper);
    expect(learnTills(examples)[0]!.profile!.rows[0]).toMatchObject({ text: 'KOPISENJA' });
    return JSON.stringify([examples, learnTills(examples)]);
  };
  const OF_SHOPPER = /SARAH|WIJAYA|MAWAR|7731|4821|9034/;

  test.each([
    'Member: Sarah Wijaya 8800773100',
    'No. Member\n8800773100\nSarah Wijaya',
    'Nama : Sarah Wijaya\nJl. Mawar No. 5\nTelp 0812-9034-1100',
    'Kirim ke:\nSarah Wijaya\nPerum Griya Asri\nBlok C\nJl. Mawar No. 5\nWA 0812-9034-1100',
    'HP: 0812-9034-1100',
    'VISA ************4821\nWIJAYA/SARAH',
    '4111 2200 3300 4821',
    'SARAH WIJAYA',
    'Ibu Sarah',
    'a/n Sarah Wijaya',
    'Terima kasih, Sarah Wijaya',
    'Hai Sarah, simpan struk ini',
    'Poin Sarah Wijaya: 120',
    'E-struk: sarah.wijaya@example.com',
    'Kode promo Anda 7731',
  ])('leave nothing of %j', rows => {
    for (const place of PLACES) expect(kept(place(rows))).not.toMatch(OF_SHOPPER);
  });

  test.each(['Nama: Sarah', 'Nama Pemesan:\nSarah'])('leave nothing of %j above the letterhead', rows => {
    expect(kept({ ...SENJA, letterhead: [rows, ...SENJA.letterhead] })).not.toMatch(OF_SHOPPER);
  });

  test('leave nothing that is known to be theirs, even where it passes for the letterhead', () => {
    const till = { ...SENJA, letterhead: ['SARAH', ...SENJA.letterhead, '0812-9034-1100'] };
    expect(kept(till, ['Sarah Wijaya', '+6281290341100'])).not.toMatch(OF_SHOPPER);
  });

  test('leave no item, cashier, amount or number', () => expect(kept(SENJA)).not.toMatch(/SUSU|ROTI|\bANI|120|4872/));
});
