import { typedPage } from '../../tests/receipts/typedPage';
import { typedRows } from '../../tests/receipts/typedRows';
import { inflatedTotals } from './inflatedTotal';
import { parseReceipt } from './receipt';

const inflatedOn = (rows: string) => inflatedTotals(parseReceipt(typedPage(typedRows(rows))));
const ITEMS = 'Kemeja=120.000|Celana=115.000';

test.each([
  ['its items', `${ITEMS}|TOTAL=2.350.000`],
  ['its subtotal', 'Subtotal=213.636|PB1=21.364|TOTAL=2.350.000'],
  ['its card payment', 'TOTAL=2.350.000|Debit=235.000'],
  ['its cash', 'TOTAL=2.350.000|Tunai=250.000|Kembali=15.000'],
  ['its items, though the payment was raised too', `${ITEMS}|TOTAL=2.350.000|Debit=2.350.000`],
  ['its items and cash, though the subtotal was raised too', `${ITEMS}|Subtotal=2.350.000|TOTAL=2.350.000|Tunai=250.000|Kembali=15.000`],
  ['all of its rows, by one digit', 'Sofa=1.350.000|Subtotal=1.350.000|TOTAL=2.350.000|Debit=1.350.000'],
])('a total is contradicted by %s', (_, rows) => expect(inflatedOn(rows)).toEqual([2_350_000]));

test.each([
  ['nothing else', 'TOTAL=235.000'],
  ['an item that was not read', 'Kemeja=150.000|Celana|TOTAL=235.000'],
  ['a price that was half read', 'Kemeja=35.000|200.000 x1=200.00,|TOTAL=235.000'],
  ['a tax that was not read', 'Subtotal=203.463|TOTAL=235.000'],
  ['prices for one of several', 'Kaos Polos|5 x 47.000|TOTAL=235.000'],
  ['a price by weight', 'Harga/gram=47.000|Berat 5|TOTAL=235.000'],
  ['most items folded away', 'Permen=5.000|Subtotal=235.000|TOTAL=235.000'],
  ['a subtotal for each department', 'Food Total=120.000|Beverage Total=115.000|TOTAL=235.000'],
  ['a payment of an unknown kind', 'TOTAL=235.000|Tunai=35.000|Dompetku=200.000'],
  ['cash that lost a digit', `${ITEMS}|TOTAL=235.000|Tunai=50.000|Kembali=15.000`],
  ['a part payment', 'TOTAL=9.500.000|Uang Muka=500.000|Sisa=9.000.000'],
])('a total stands with %s', (_, rows) => expect(inflatedOn(rows)).toEqual([]));
