import { pairings, phrases } from './phrases';

export type FigureKind =
  /** Says outright that it is the final amount. */
  | 'grandTotal'
  | 'total'
  /** The total on some tills, and the sum before discounts on others. */
  | 'sum'
  /** The total on some tills, and the money handed over on others. */
  | 'totalPaid'
  | 'subtotal'
  | 'charge'
  | 'discount'
  /** A discount above the total, and a way of paying below it. */
  | 'voucher'
  | 'rounding'
  | 'cash'
  | 'cashless'
  | 'change'
  /** Informs, and takes no part in the sum. */
  | 'note';

/** The first entry that a label mentions decides, so `TOTAL DISKON` is a discount and `CHANGE DUE` is change. */
export const FIGURE_LABELS: [FigureKind, string[]][] = [
  ['total', phrases('TOTAL INCL, TOTAL TERMASUK, TOTAL SETELAH, TOTAL AFTER, TOTAL INC PPN, TOTAL INC TAX')],
  ['subtotal', phrases('TOTAL SEBELUM, TOTAL BEFORE, TOTAL EXCL, BEFORE ROUNDING, SEBELUM PEMBULATAN')],
  [
    'note',
    phrases(`DPP, HEMAT, SAVING, YOU SAVE, POIN, POINT, SALDO, CASHBACK, NPWP, TAXABLE, TAX BASE, BKP, BTKP, TERMASUK, INCLUDED, INCLUSIVE,
      INCL, NON PPN, KENA PAJAK, BEFORE TAX, DASAR PENGENAAN, TOTAL QTY, JUMLAH QTY, TOTAL QUANTITY, SISA, STAMP, MINIMAL, PER PAX, PER GUEST`),
  ],
  ['charge', phrases('CHARGE, SERVICE, SERVIS')],
  ['change', phrases('KEMBALI, KEMBAL, TOTAL CHANGE, CHANGE DUE, CHANGE, CHANG, CHANGED, KMBL, CG, CHG')],
  ['subtotal', phrases('SUBTOTAL, SUBTTL, SUBTOT, SUB JUMLAH, NET SALES, FOOD TOTAL, TOTAL FOOD, BEVERAGE TOTAL, TOTAL BEVERAGE, GROSS')],
  ['discount', phrases('DISCOUNT, DISKON, DISC, DISK, DSC, TOTAL DISC, POTONGAN, POT, PROMO')],
  ['voucher', phrases('VOUCHER, VC, KUPON, COUPON, GIFT CARD')],
  ['rounding', phrases('PEMBULATAN, ROUNDING, ROUND, BULAT')],
  [
    'charge',
    phrases(
      'PAJAK, TAX, TOTAL TAX, RESTAURANT TAX, RESTO TAX, GOV TAX, TIP, PPN, TOTAL PPN, PB1, PB, PBJT, VAT, SVC, SERV, SC, ONGKIR, ONGKOS, BIAYA, DELIVERY FEE, DONASI'
    ),
  ],
  [
    'grandTotal',
    phrases('GRAND TOTAL, GRAND TTL, TOTAL AKHIR, NET TOTAL, TOTAL NET, HARUS DIBAYAR, AMOUNT DUE, TOTAL DUE, TO PAY, PAYABLE'),
  ],
  ['totalPaid', phrases('TOTAL BAYAR, TOTAL PEMBAYARAN, TOTAL DIBAYAR, JUMLAH BAYAR, JUMLAH PEMBAYARAN, TOTAL PAYMENT, TOTAL PAID')],
  [
    'cashless',
    phrases(`NON TUNAI, CASHLESS, DEBIT, DEBET, KREDIT, CREDIT, KARTU, CARD, EDC, QRIS, QR, VISA, MASTER, TRANSFER, BCA, BNI, BRI, MANDIRI, CIMB,
      GOPAY, OVO, DANA, SHOPEE, LINKAJA, FLAZZ, EMONEY, EWALLET, GOFOOD, GORESTO, GOBIZ, GRABFOOD, GRABPAY`),
  ],
  ['cash', phrases('TUNAI, CASH, CAS, TOTAL CASH, BAYAR, JUMLAH UANG, UANG, TENDER, PAYMENT, PAID, PAY, DITERIMA, RECEIVED, PELUNASAN')],
  ['sum', phrases('TOTAL ITEM, HARGA JUAL, TOTAL HARGA, TOTAL BARANG, TOTAL PRODUK')],
  ['total', phrases('TOTAL, TOTAL SALES, TOTAL BELANJA, TOTA, OTAL, TOTL, TTL, TL, TOT, TAGIHAN, DUE, NETTO')],
  ['sum', phrases('JUMLAH, JML, NOMINAL, AMOUNT, BASE, BILL, ITEMS, NET, NETT')],
];

/** Money that goes back to the shopper. */
export const REFUND_LABELS = phrases('REFUND, RETUR, PENGEMBALIAN, DIKEMBALIKAN, CREDITED, DIKREDITKAN');

/** Money paid toward a larger price. */
export const DEPOSIT_LABELS =
  phrases(`UANG MUKA, DI MUKA, D P, DOWN PAYMENT, DEPOSIT, PANJAR, PANJER, PERSEKOT, TANDA JADI, BOOKING FEE, ADVANCE,
  TITIPAN, PREPAYMENT, TERMIN, SEBAGIAN, PARTIAL, PART PAYMENT, PEMBAYARAN AWAL, PEMBAYARAN PERTAMA, FIRST PAYMENT, INITIAL PAYMENT, ANGSURAN, CICILAN, INSTALLMENT,
  INSTALMENT`);

/** Money that the shopper still owes. */
export const OWED_LABELS = [
  ...pairings('SISA', 'BAYAR, PEMBAYARAN, TAGIHAN, PELUNASAN, ANGSURAN, CICILAN, YANG HARUS, YG HARUS'),
  ...phrases('SALDO TAGIHAN, SISA HARGA, PELUNASAN SAAT, DUE ON, BELUM TERBAYAR'),
  ...phrases('KURANG BAYAR, KEKURANGAN, UTANG, KASBON, BELUM DIBAYAR, BELUM LUNAS, OUTSTANDING, UNPAID, OWED, AMOUNT OWING, BALANCE OWING'),
];

/** What is left of the price on some papers, and on others the change or what a card still holds. */
export const BALANCE_LABELS = phrases(
  'SISA, SALDO, KURANG, TEMPO, COD, BALANCE, BAL, REMAINING, REMAINDER, DUE, TO PAY, PAYABLE, HARUS DIBAYAR'
);

/** With these, a balance is a card's or a member's. */
export const STORED_VALUE_LABELS = phrases('SALDO, KARTU, CARD, VOUCHER, DEPOSIT, POIN, POINT, WALLET');
