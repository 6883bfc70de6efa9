import type { ClaimToCheck } from '../../domain/claims/reading';
import {
  claimAt,
  edited,
  imitationOf,
  mallOf,
  MENTARI,
  SENJA,
  SENJA_ELSEWHERE,
  type Till,
  typedExamples,
  typedSale,
} from '../../tests/receipts/tills';
import { parseReceipt } from '../fields/receipt';
import type { Page } from '../lines';
import { reasonsAgainst } from '../verdict/verdict';

const NEXT_SALE = 3;

/** Checks a paper against the next sale's claim at a known till. */
function reasonsAt(known: Till, paper: Till | Page, change: Partial<ClaimToCheck> = {}, neighbour?: Till) {
  const tills = mallOf({ known: typedExamples(known), neighbour: neighbour ? typedExamples(neighbour) : [] }).get('known');
  expect(tills).toHaveLength(1);
  const page = 'lines' in paper ? paper : typedSale(paper, NEXT_SALE);
  return reasonsAgainst(parseReceipt(page), { ...claimAt(known, NEXT_SALE), tills, ...change });
}

const cutOff = (till: Till, rows: number): Till => ({ ...till, letterhead: till.letterhead.slice(rows) });
const withRow = (till: Till, at: number, text: string): Till => ({ ...till, letterhead: till.letterhead.with(at, text) });

describe('a known till', () => {
  test.each([
    ['its name cut off', cutOff(SENJA, 1)],
    ['all but its phone cut off', cutOff(SENJA, 3)],
    ['its footer cut off', { ...SENJA, footer: [] }],
    ['another footer', { ...SENJA, footer: ['Selamat Tahun Baru', 'Gratis kopi tiap pembelian roti'] }],
    ['a row more', withRow(SENJA, 1, 'PT Rasa Petang Abadi\nSejak 1998')],
    [
      'letters lost and misread',
      { ...SENJA, letterhead: ['K0P SFN', 'PT Rsa Petng Abadi', 'Pla2a Kenanga L 2 Unt 14', 'Te1p 021-555O142'] },
    ],
    ['one digit of its phone misread', withRow(SENJA, 3, 'Telp 021-5550742')],
    ['a means of payment that has no word', edited(SENJA, 'Tunai', 'Sakuku')],
  ])('is recognised with %s', (_, paper) => expect(reasonsAt(SENJA, paper)).toEqual([]));

  test('is recognised by rows that end like prices', () => {
    const till = { ...SENJA, letterhead: ['Jl. Pelabuhan No.12', 'Call 1500.733'], footer: [] };
    expect(reasonsAt(till, till)).toEqual([]);
  });

  test('is recognised by its footer, where that is its own', () => {
    const signed = { ...SENJA, footer: ['IG: @petangabadi', ...SENJA.footer] };
    expect(reasonsAt(signed, cutOff(signed, 4))).toEqual([]);
    expect(reasonsAt(SENJA, cutOff(SENJA, 4))).toEqual(['tenant_mismatch']);
  });

  test.each([
    ['an imitation', imitationOf(SENJA)],
    ['another outlet', SENJA_ELSEWHERE],
    ['another address', withRow(SENJA, 2, 'Plaza Cempaka Lt. 1 Unit 30')],
    ['another phone', withRow(SENJA, 3, 'Telp 021-5550177')],
    ['another outlet whose address takes more rows', withRow(SENJA, 2, 'Grand Tanjung\nJl. Pelabuhan Raya 8')],
  ])('does not take %s for its own', (_, paper) => expect(reasonsAt(SENJA, paper)).toEqual(['unknown_till']));

  test('does not take another outlet for its own, where the footer has the address', () => {
    const below = ({ letterhead, ...till }: Till) => ({
      ...till,
      letterhead: letterhead.slice(0, 1),
      footer: [...letterhead.slice(2), ...till.footer],
    });
    expect(reasonsAt(below(SENJA), below(SENJA))).toEqual([]);
    expect(reasonsAt(below(SENJA), below(SENJA_ELSEWHERE))).toEqual(['unknown_till']);
  });

  test('is recognised in print too faint for a whole word, unless a neighbour’s is much the same', () => {
    const page = typedSale({ ...SENJA, letterhead: ['PT Rusa Petarg Abudi', 'Plaza Kenanga Lt. 2 Unit 14'] }, NEXT_SALE);
    const faint = { ...page, lines: page.lines.map(line => ({ ...line, confidence: 0.7 })) };
    expect(reasonsAt(SENJA, faint)).toEqual([]);
    expect(reasonsAt(SENJA, faint, {}, withRow(MENTARI, 1, 'PT Rasa Petang Dua'))).toEqual(['tenant_mismatch']);
  });

  test('puts a row that was hard to read down to misreading', () => {
    const page = typedSale(withRow(SENJA, 3, 'Telp 021-5538142'), NEXT_SALE);
    const lines = page.lines.map(line => ({ ...line, confidence: line.text.startsWith('Telp') ? 0.7 : 1 }));
    expect(reasonsAt(SENJA, { ...page, lines })).toEqual([]);
  });

  test.each([
    ['time', edited({ ...SENJA, footer: ['Buka 10:00 - 22:00', ...SENJA.footer] }, / \d\d:\d\d/, '')],
    ['payment', edited({ ...SENJA, footer: ['Silakan datang kembali', ...SENJA.footer] }, /^Tunai.*/, '')],
    ['wording', { ...SENJA, software: imitationOf(SENJA).software }],
  ])('misses its %s', (_, paper) => expect(reasonsAt(SENJA, paper)).toEqual(['till_rows_missing']));

  test('has no say in the total', () =>
    expect(reasonsAt(SENJA, SENJA, { amountIdr: claimAt(SENJA, 2).amountIdr })).toEqual(['total_mismatch']));
});

describe('neighbours on the same software', () => {
  test.each([0, 1, 2, 3, 4])('are told apart with %d rows cut off, whether or not both are known', rows => {
    expect(reasonsAt(SENJA, cutOff(MENTARI, rows))).toEqual(['tenant_mismatch']);
    expect(reasonsAt(SENJA, cutOff(MENTARI, rows), {}, MENTARI)).toEqual(['tenant_mismatch']);
  });

  test.each([1, 2])('are each recognised with %d rows cut off', rows =>
    expect(reasonsAt(SENJA, cutOff(SENJA, rows), {}, MENTARI)).toEqual([])
  );

  test('are not identified by a row that both print', () => {
    const [senja, mentari] = [SENJA, MENTARI].map(till => ({ ...till, footer: ['www.plazakenanga.com', ...till.footer] }));
    expect(reasonsAt(senja!, cutOff(mentari!, 4), {}, mentari)).toEqual(['tenant_mismatch']);
  });
});

describe('the number', () => {
  const { receiptNo } = claimAt(SENJA, NEXT_SALE);

  test.each([
    ['BAL0', 'BA10'],
    ['BAL0', '8ALO'],
    ['BAL0', 'AL0'],
    ['BAL08', 'BAL0B'],
  ])('is settled as %s where %s was read', (printed, read) => expect(reasonsAt(SENJA, edited(SENJA, printed, read))).toEqual([]));

  test('is no longer what was misread', () => {
    expect(reasonsAt(SENJA, edited(SENJA, 'BAL0', 'BA10'), { receiptNo: receiptNo.replace('BAL0', 'BA10') })).toEqual(['number_mismatch']);
  });

  test('never has one digit turned into another', () => {
    for (const at of [3, 4, 5, 6, 7]) {
      const other = [...receiptNo].with(at, String((Number(receiptNo[at]) + 1) % 10)).join('');
      expect(reasonsAt(SENJA, edited(SENJA, receiptNo, other))).toEqual(['number_mismatch']);
    }
  });

  test('may outgrow its shape', () => {
    expect(reasonsAt(SENJA, edited(SENJA, receiptNo, `${receiptNo}7`), { receiptNo: `${receiptNo}7` })).toEqual([]);
    expect(reasonsAt(SENJA, edited(SENJA, receiptNo, `${receiptNo}7`))).toEqual(['number_mismatch']);
  });

  test.each(['Urut: ', ''])('is found after the label %j, which only the examples teach', label => {
    const till = edited({ ...SENJA, numbering: '#####' }, 'No. Struk: ', label);
    expect(reasonsAt(till, till, { tills: [] })).toEqual(['number_mismatch']);
    expect(reasonsAt(till, till)).toEqual([]);
    expect(reasonsAt(till, edited(till, 'Ani', '20417'), { receiptNo: '20417' })).toEqual(['number_mismatch']);
  });
});

describe('the date', () => {
  test('is read month first at a till that prints it so', () => {
    const till = edited(SENJA, /(\d\d)\/01\//, '01/$1/');
    expect(reasonsAt(till, till)).toEqual([]);
    expect(reasonsAt(till, till, { purchaseDate: '2027-05-01' })).toEqual(['date_mismatch']);
  });

  test('is the one that stands where the examples had theirs', () => {
    const till = edited(SENJA, /^Tanggal: (\S+)/, 'Jual: $1\nShift: 01/01/2027');
    expect(reasonsAt(till, till, { tills: [] })).toEqual(['date_mismatch']);
    expect(reasonsAt(till, till)).toEqual([]);
  });
});
