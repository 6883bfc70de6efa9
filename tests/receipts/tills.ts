// Invented tills, and the receipts that they print.
import type { ClaimToCheck } from '../../domain/claims/reading';
import type { TillExample } from '../../domain/claims/till';
import { groupDigits } from '../../domain/common/money';
import { parseReceipt } from '../../reader/fields/receipt';
import { exampleOf } from '../../reader/tills/example';
import { learnTills } from '../../reader/tills/learn';
import { tellApart } from '../../reader/tills/neighbours';
import { transcriptOf } from '../../reader/tills/transcript';
import { typedPage } from './typedPage';

interface Sale {
  receiptNo: string;
  day: string;
  time: string;
  item: string;
  amount: string;
}

export interface Till {
  tenantName: string;
  letterhead: string[];
  footer: string[];
  /** Each `#` takes a digit. */
  numbering: string;
  /** The rows between the letterhead and the footer. Two spaces part a row's left from its right. */
  software(sale: Sale): string[];
}

const COUNTER_SOFTWARE: Till['software'] = ({ receiptNo, day, time, item, amount }) => [
  `No. Struk: ${receiptNo}`,
  `Tanggal: ${day}/01/2027 ${time}`,
  'Kasir: Ani  Meja 4',
  `1 ${item}  ${amount}`,
  `Subtotal  ${amount}`,
  `TOTAL  ${amount}`,
  `Tunai  ${amount}`,
];

export const TABLET_SOFTWARE: Till['software'] = ({ receiptNo, day, time, item, amount }) => [
  `${day} Jan 2027  ${time}`,
  `Check #${receiptNo}  Pax 2`,
  'Description  Amount',
  `${item}  ${amount}`,
  `Grand Total  ${amount}`,
  `Debit  ${amount}`,
];

const MAKERS_FOOTER = ['Terima kasih', 'Barang yang dibeli tidak dapat ditukar', 'Powered by Kasirku'];

export const SENJA: Till = {
  tenantName: 'Kopi Senja',
  letterhead: ['KOPI SENJA', 'PT Rasa Petang Abadi', 'Plaza Kenanga Lt. 2 Unit 14', 'Telp 021-5550142'],
  footer: MAKERS_FOOTER,
  numbering: 'BAL0####',
  software: COUNTER_SOFTWARE,
};

/** Next door, on the same software. */
export const MENTARI: Till = {
  ...SENJA,
  tenantName: 'Roti Mentari',
  letterhead: ['ROTI MENTARI', 'PT Gandum Pagi Abadi', 'Plaza Kenanga Lt. 2 Unit 15', 'Telp 021-5550177'],
};

/** The same chain, in another mall. */
export const SENJA_ELSEWHERE: Till = {
  ...SENJA,
  letterhead: [...SENJA.letterhead.slice(0, 2), 'Mal Cempaka Lt. 1 Unit 30', 'Telp 021-5550918'],
};

const ITEMS = ['Kopi Susu Aren', 'Roti Bakar Keju', 'Nasi Goreng', 'Teh Melati', 'Pisang Cokelat'];

/** The claim for the till's nth sale. */
export function claimAt({ tenantName, numbering }: Till, nth: number) {
  const digits = [...String(48_721_935 + 13_570_000 * nth)];
  return {
    tenantNames: [tenantName],
    receiptNo: numbering.replace(/#/g, () => digits.shift()!),
    purchaseDate: `2027-01-${String(nth + 2).padStart(2, '0')}`,
    amountIdr: 120_000 + 15_000 * nth,
  } satisfies ClaimToCheck;
}

export function saleRows(till: Till, nth: number): string[] {
  const { receiptNo, purchaseDate, amountIdr } = claimAt(till, nth);
  const [time, item] = [`1${nth % 10}:${20 + nth}`, ITEMS[nth % ITEMS.length]!];
  return till.software({ receiptNo, day: purchaseDate.slice(8), time, item, amount: groupDigits(amountIdr) });
}

/** The till, with each row of its software's changed. */
export const edited = (till: Till, from: string | RegExp, to: string): Till => ({
  ...till,
  software: sale => till.software(sale).flatMap(row => row.replace(from, to).split('\n').filter(Boolean)),
});

/** What someone types who knows the tenant's name and has seen one of its numbers. */
export const imitationOf = (till: Till): Till => ({
  ...till,
  letterhead: [till.tenantName],
  footer: [],
  software: ({ receiptNo, day, time, amount }) => [
    `No. Struk: ${receiptNo}`,
    `${day}/01/2027 ${time}`,
    `1 Barang  ${amount}`,
    `TOTAL  ${amount}`,
    `Tunai  ${amount}`,
  ],
});

export const typedSale = (till: Till, nth: number) => typedPage([...till.letterhead, ...saleRows(till, nth), ...till.footer].join('\n'));

export const typedExamples = (till: Till, sales = [0, 1, 2], shopper: string[] = []) =>
  sales.map(nth => exampleOf(transcriptOf(parseReceipt(typedSale(till, nth)))!, { ...claimAt(till, nth), shopper })!);

/** The known tills of a mall, from each tenant's examples. */
export const mallOf = (examplesByTenant: Record<string, TillExample[]>) =>
  tellApart(
    Object.entries(examplesByTenant).flatMap(([tenantId, examples]) =>
      learnTills(examples).flatMap(({ profile }) => (profile ? [{ tenantId, profile }] : []))
    )
  );
