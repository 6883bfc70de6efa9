import { typedPage } from '../../tests/receipts/typedPage';
import { typedRows } from '../../tests/receipts/typedRows';
import { parseReceipt } from './receipt';

const totalOf = (rows: string) => parseReceipt(typedPage(typedRows(rows))).total;

test.each([
  '235.000',
  '235,000',
  '235000',
  'Rp 235.000,00',
  '235,000.00',
  'Rp235.000,-',
  '235, 000',
  '235 000',
  'Rp.235.000',
  'IDR235.000',
  '235.OOO',
  '235.000 IDR',
])('reads %s as 235000', amount => {
  expect(totalOf(`TOTAL=${amount}`)).toMatchObject({ value: 235_000, isPayable: true });
});

test('a speck inside an amount does not cut it short, and a colon after a count does', () => {
  expect(totalOf('TOTAL=7:0.250')).toMatchObject({ value: 70_250 });
  expect(totalOf('TOTAL ITEM 7:4.250')).toMatchObject({ value: 4_250 });
});

test.each([
  'Grand Total',
  'Total Belanja',
  'Total Sales',
  'Due',
  'Tagihan',
  'TL',
  'T O T A L',
  '6 Total',
  'T0TAL',
  'Total (3 items)',
  'Total Bayar',
  'Jumlah',
  'Total (Incl. PPN)',
  'Amount Due',
  'Total Pembayaran',
  'Total 3 Produk',
  'Total Transaksi',
])('knows the label %s', label =>
  expect(totalOf(`Kemeja=120.000|Celana=115.000|${label}=235.000`)).toMatchObject({ value: 235_000, isPayable: true })
);

test.each([
  ['tax and cash', 'SUBTOTAL=200.000|PB1=20.000|TOTAL=220.000|TUNAI=300.000'],
  ['a total before rounding', 'Subtotal=200.040|Pajak 10%=20.004|Total=220.044|Pembulatan=-44|Grand Total=220.000|QRIS=220.000'],
  ['rounding with no second total', 'Subtotal=200.040|Tax=20.004|Rounding=-44|Total=220.000|Cash=250.000|Change=30.000'],
  ['a sum before discounts', 'Total Item 4=230.000|Total Disc.=10.000|Total Belanja=220.000|Tunai=250.000|Kembalian=30.000|PPN=(21.802)'],
  ['a selling price and a voucher', 'HARGA JUAL :=221.500|VC SUSU :=(1,500)|TOTAL :=220.000|NON TUNAI :=220.000|ANDA HEMAT :=1.500'],
  ['Total Bayar as the money handed over', 'Total Tagihan=220.000|Tunai=250.000|Total Bayar=250.000|Kembalian=30.000'],
  ['Total Bayar as the total', 'Total=240.000|Diskon=20.000|Total Bayar=220.000|Tunai=250.000|Kembali=30.000'],
  ['Total Bayar with the change cut off', 'Total=220.000|Total Bayar=250.000'],
  ['a balance due of nothing', 'Subtotal=200.000|Tax=20.000|Total=220.000|Debit=220.000|Balance Due=0'],
  ['no label', 'Ramen=120.000|Gyoza=80.000|ITEMS: 2=200.000|Tax 10%=20.000|=220.000|Mandiri=220.000'],
  ['a total on the next row', 'Subtotal=200.000|Tax=20.000|Total|=220.000'],
  ['a label above its payment', 'SUB TOTAL=200.000|RESTAURANT TAX=20.000|GRAND TOTAL|CASH=220.000|Change=0'],
  ['a split payment', 'TOTAL=220.000|VOUCHER=100.000|TUNAI=150.000|KEMBALI=30.000'],
  ['two payments', 'TOTAL=220.000|DEBIT BCA=120.000|TUNAI=100.000|KEMBALI=0'],
  ['a tax summary below', 'TOTAL=220.000|CASH=220.000|DPP=198.198|PPN=21.802|Total Hemat=45.000|Total Poin=1.250'],
  ['an item named like a label', 'Total Care Mouthwash=45.000|Tuna Melt=175.000|Total=220.000|Cash=220.000'],
  ['totals by department', 'Food Total=150.000|Drinks Total=50.000|Sub Total=200.000|Service 10%=20.000|Total=220.000'],
  ['a total before tax', 'TOTAL=200.000|PB1 10%=20.000|TOTAL=220.000|CASH=220.000'],
  ['a promotion in the foot', 'Total=220.000|Gopay=220.000|Gratis tas untuk total belanja Rp 500.000'],
  ['labels that slipped a row', 'Nasi=220.000|SUBTOTAL|=220.000|TOTAL=300.000|TUNAI=80.000|KEMBALI'],
  ['a dropped zero', 'Kemeja=220.000|TOTAL=22.000|TUNAI=250.000|KEMBALI=30.000'],
  ['a misread digit', 'Kemeja=120.000|Topi=100.000|TOTAL=228.000|TUNAI=250.000|KEMBALI=30.000'],
])('finds the amount payable despite %s', (_, rows) => {
  expect(totalOf(rows)).toMatchObject({ value: 220_000, isPayable: true });
});

test.each([
  ['cash', 'Kemeja=120.000|TUNAI=300.000'],
  ['cash whose change lost its zeros', 'TUNAI=300.000|KEMBALI=80'],
  ['a subtotal', 'Kemeja=120.000|Topi=100.000|SUBTOTAL=220.000'],
  ['a sum that is then discounted', 'Kemeja=220.000|Total Item 1=220.000|Diskon=110.000'],
  ['a total that is then discounted', 'Kemeja=220.000|Total=220.000|Diskon=110.000'],
  ['an item', 'Kemeja=120.000'],
])('does not vouch for %s when the total is cut off', (_, rows) => {
  expect(totalOf(rows)?.isPayable).not.toBe(true);
});

test.each([
  ['lost its first digit, by the items', 'Roti=50.000|Susu=34.900|TOTAL=4.900', 84_900],
  ['lost its first digit, by the tax', 'Subtotal=77.182|PB1=7.718|TOTAL=4.900|Tunai=100.000', 84_900],
  ['lost its first digit, by the card', 'TOTAL=4.900|Debit=84.900', 84_900],
  ['lost the digit before a zero', 'Roti=50.000|Susu=55.000|TOTAL=05.000', 105_000],
  ['stands by the tax', 'Subtotal|PB1=77.182|TOTAL=7.718|Tunai=84.900|Kembali=100.000', 84_900],
  ['stands by the cash', 'Roti=77.182|Subtotal=7.718|PB1=84.900|TOTAL=100.000|Tunai=15.100|Kembali', 84_900],
  ['stands by the cash, with its own amount lost', 'Roti=50.000|Susu=34.900|TOTAL=100.000|Tunai=15.100|Kembali', 84_900],
  ['stands by the included tax', 'Roti=50.000|Susu=34.900|TOTAL=8.414|QRIS=84.900', 84_900],
  ['was not read', 'Roti=50.000|Susu=34.900|TOTAL|Tunai=100.000|Kembali=15.100', 84_900],
])('the sums settle a total that %s', (_, rows, value) => expect(totalOf(rows)).toMatchObject({ value, isPayable: true }));

test.each([
  ['a voucher', 'Sepatu=184.900|Subtotal=184.900|Voucher=100.000|TOTAL=84.900'],
  ['a saving', 'Subtotal=184.900|Anda Hemat=100.000|TOTAL=84.900'],
  ['a discount that was not read', 'Sepatu=184.900|TOTAL=84.900|Tunai=100.000'],
  ['a discount that was not read, and cash for the full price', 'Sepatu=100.000|TOTAL=84.900|Tunai=100.000'],
])('the sums do not raise a total that follows %s', (_, rows) => expect(totalOf(rows)?.value).toBe(84_900));
