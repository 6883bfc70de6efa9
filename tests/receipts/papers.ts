// Draws the papers that a purchase can leave: its receipt, or a card terminal's slip.
import type { ClaimToCheck } from '../../domain/claims/reading';
import { addDays } from '../../domain/common/time';
import { cashTendered, itemsCosting } from '../../server/demo/receipt/boughtItems';
import { photograph } from '../../server/demo/receipt/photograph';
import { loadTypeface, printRows, type Row } from '../../server/demo/receipt/printRows';
import { itemRows } from '../../server/demo/receipt/tillRows';
import { AMOUNT_FORMS, DATE_FORMS } from './forms';
import { adjustmentOf, type Mark, type Purchase, totalOf } from './purchases';
import { splitRows } from './typedRows';

/** Printed on every receipt, and never its number. */
export const PHONE = '021-5550142';
export const TAX_ID = '01.234.567.8-912.345';

export const cashOf = (purchase: Purchase) => cashTendered(totalOf(purchase) + 2000);
export const exchangeDeadlineOf = (purchase: Purchase) => addDays(purchase.purchaseDate, 7);

const amountForm = ({ layout }: Purchase) => AMOUNT_FORMS[layout.amountForm]!;

function dateLine({ layout, purchaseDate, purchaseTime }: Purchase): string {
  const [year, month, day] = purchaseDate.split('-');
  return DATE_FORMS[layout.dateForm]!(year!, month!, day!, purchaseTime);
}

function sumRows(purchase: Purchase): Row[] {
  const { layout, adjustment, payment } = purchase;
  const money = amountForm(purchase);
  const total = totalOf(purchase);
  const adjustmentRows = {
    none: [],
    tax: [{ left: 'PB1 10%', right: money(adjustmentOf(purchase)) }],
    discount: [{ left: 'Total Disc', right: `(${money(-adjustmentOf(purchase))})` }],
  };
  const paymentRows = {
    cash: [
      { left: layout.cashLabels[0], right: money(cashOf(purchase)) },
      { left: layout.cashLabels[1], right: money(cashOf(purchase) - total) },
    ],
    card: [{ left: 'Kartu Debit', right: money(total) }],
  };
  return [
    { left: 'Subtotal', right: money(purchase.subtotalIdr) },
    ...adjustmentRows[adjustment],
    { left: layout.totalLabel, right: money(total), scale: layout.totalScale, isBold: layout.totalScale > 1 },
    ...paymentRows[payment],
  ];
}

function receiptRows(purchase: Purchase, hasTwoNumbers: boolean): Row[] {
  const { tenant, layout } = purchase;
  const money = amountForm(purchase);
  const items = itemsCosting(tenant.goods, purchase.subtotalIdr);
  const details: Row[] = [
    { left: layout.numberLabel + purchase.receiptNo },
    ...(hasTwoNumbers ? [{ left: layout.secondNumberLabel + purchase.secondNo }] : []),
    { left: dateLine(purchase), right: 'Kassa 03' },
    'rule',
  ];
  return [
    { center: tenant.name.toUpperCase(), scale: 1.4, isBold: true },
    { center: `Telp ${PHONE}` },
    { center: `NPWP ${TAX_ID}` },
    'rule',
    ...(layout.detailsAt === 'top' ? details : []),
    ...(layout.hasOneRowItems
      ? items.map(({ name, quantity, unitPriceIdr }) => ({ left: `${quantity} ${name}`, right: money(quantity * unitPriceIdr) }))
      : itemRows(items, money)),
    'rule',
    ...sumRows(purchase),
    'rule',
    ...(layout.detailsAt === 'bottom' ? details : []),
    { center: `Tukar s.d. ${exchangeDeadlineOf(purchase).split('-').reverse().join('/')}` },
    { center: 'Terima kasih' },
  ];
}

function take(rows: Row[], { layout, shot }: Purchase): Promise<Buffer> {
  const typeface = loadTypeface(layout.font, layout.font === 'share-tech-mono' ? 400 : 700);
  return photograph(printRows(rows, typeface), shot);
}

export function receiptPhoto(purchase: Purchase, { mark, hasTwoNumbers = false }: { mark?: Mark; hasTwoNumbers?: boolean } = {}) {
  const rows = receiptRows(purchase, hasTwoNumbers);
  if (mark) rows.splice(Math.round(mark.depth * rows.length), 0, { [mark.side]: mark.text });
  return take(rows, purchase);
}

/** A paper with the usual head, and these rows as `splitRows` takes them. A row without an amount is centred. */
export function plainPaperPhoto(claim: Pick<ClaimToCheck, 'tenantNames' | 'receiptNo' | 'purchaseDate'>, rows: string, heading = '') {
  const printed: Row[] = [
    { center: claim.tenantNames[0]?.toUpperCase(), scale: 1.4, isBold: true },
    { center: `Telp ${PHONE}` },
    { center: heading, isBold: true },
    { left: `No. Struk: ${claim.receiptNo}` },
    { left: `${claim.purchaseDate.split('-').reverse().join('/')} 14:22` },
    'rule',
    ...splitRows(rows).map(([left, right]) => (right ? { left, right } : { center: left })),
  ];
  return photograph(printRows(printed, loadTypeface('inconsolata')), { tiltDegrees: 3, fading: 0.2, quarterTurns: 0 });
}

/** The slip shows the same shop, date, number and total as the receipt, so only its kind gives it away. */
export function terminalSlipPhoto(purchase: Purchase, kind: 'card' | 'qris') {
  const payer: Row[] =
    kind === 'card'
      ? [{ left: 'CARD TYPE: DEBIT (DIP)' }, { left: '************4821' }, { left: 'SALE', isBold: true }]
      : [{ left: 'PEMBAYARAN QRIS', isBold: true }, { left: 'NMID: ID1020034517782' }, { left: 'RRN: 482910337156' }];
  return take(
    [
      { center: 'BANK CONTOH', scale: 1.5, isBold: true },
      { center: purchase.tenant.name.toUpperCase() },
      'gap',
      { left: 'TID: 71204518', right: 'MID: 885003172641' },
      ...payer,
      { left: dateLine(purchase) },
      { left: 'BATCH: 000214', right: 'APPR CODE: 583920' },
      { left: `TRACE NO: ${purchase.receiptNo}` },
      'gap',
      { left: 'TOTAL', right: amountForm(purchase)(totalOf(purchase)), scale: 1.3, isBold: true },
      'gap',
      { center: 'NO SIGNATURE REQUIRED' },
    ],
    purchase
  );
}
