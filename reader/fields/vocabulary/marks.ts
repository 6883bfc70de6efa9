import { phrases } from './phrases';

export type Mark = 'unpaid' | 'void' | 'copy' | 'card_slip';

interface MarkWords {
  mark: Mark;
  /** These mark the paper wherever they appear. */
  anywhere: string[];
  /** These also occur in items and small print, so they count only on a line of their own, or with MARK_COMPANIONS. */
  alone: string[];
  /** Words that resemble the mark or contain it, and mean no harm. */
  innocent: string[];
}

export const MARK_WORDS: MarkWords[] = [
  {
    mark: 'copy',
    anywhere: phrases(
      'REPRINT, CETAK ULANG, CETAKAN ULANG, PRINT ULANG, DUPLICATE, COPY RECEIPT, RECEIPT COPY, COPY STRUK, STRUK COPY, COPY BILL, BILL COPY'
    ),
    alone: phrases('COPY, COPIED, SALINAN, DUPLIKAT, TEMBUSAN'),
    innocent: phrases('PREPRINT, NO REPRINT, FOTO COPY, PHOTO COPY'),
  },
  {
    mark: 'unpaid',
    anywhere:
      phrases(`UNPAID, NOT PAID, NOT YET PAID, BELUM LUNAS, BELUM BAYAR, BELUM DIBAYAR, BELUM TERBAYAR, BLM LUNAS, BLM BAYAR, BILL SEMENTARA,
      TAGIHAN SEMENTARA, STRUK SEMENTARA, NOTA SEMENTARA, TEMPORARY BILL, PROFORMA, BUKAN BUKTI PEMBAYARAN, BUKAN BUKTI BAYAR, BUKAN STRUK, NOT A RECEIPT,
      NOT AN OFFICIAL RECEIPT, NOT A VALID RECEIPT, MENUNGGU PEMBAYARAN, PENDING PAYMENT, PAYMENT PENDING, AWAITING PAYMENT, BAYAR DI KASIR, PAY AT CASHIER,
      PAY AT THE CASHIER, PRESETTLEMENT, TRAINING MODE`),
    alone: phrases('PREBILL, PRECHECK, DRAFT, PENDING, QUOTATION, PENAWARAN'),
    innocent: phrases('SEBELUM, SUDAH BAYAR, TELAH BAYAR'),
  },
  {
    mark: 'void',
    anywhere: phrases('TRANSAKSI BATAL, TRANSAKSI DIBATALKAN, VOID TRANSACTION, TRANSACTION VOID, VOID TRANSAKSI, TRANSACTION CANCELLED'),
    alone: phrases('VOID, VOIDED, BATAL, DIBATALKAN, PEMBATALAN, CANCEL, CANCELED, CANCELLED, REFUND, REFUNDED, RETUR'),
    innocent: phrases('NO REFUND, NO RETUR, NO CANCEL'),
  },
];

export const MARK_COMPANIONS =
  phrases(`STRUK, NOTA, BON, FAKTUR, RECEIPT, INVOICE, BILL, CHECK, ORDER, PESANAN, TRANSAKSI, TRANSACTION, SALE, SALES, PENJUALAN,
  STATUS, THISISA, INI, KE, NO, OF, ONLY, ALL, MODE, PRINT, CETAK`);

/** The shopper's own original says these, and the two words may be found as two lines. */
export const OWN_COPY_WORDS = phrases('CUSTOMER COPY, GUEST COPY, CARDHOLDER COPY, COPY PELANGGAN, COPY CUSTOMER, SALINAN PELANGGAN');

/** Each group is one sign of a card or QRIS terminal's slip. */
export const TERMINAL_SIGNS = [
  'TID, TERMINAL ID, TERM',
  'MID, NMID, MERCHANT ID, MERC, MERCHANT PAN, MPAN',
  'BATCH',
  'TRACE, STAN',
  'APPR, APPROVAL, APPR CODE, AUTH CODE, KODE OTORISASI',
  'RRN, REF NO, REFF, NO REFERENSI, REFERENCE',
  'PIN VERIFIED, SIGNATURE, TANDA TANGAN, AGREE TO PAY',
  'CARD TYPE, CARD NO, AID, TVR, CONTACTLESS, CHIP, CUSTOMER PAN, CPAN',
  'ACQUIRER, ISSUER, PENGAKUISISI, SUMBER DANA',
  'MERCHANT COPY, BANK COPY, CARDHOLDER COPY, CUSTOMER COPY',
  'PEMBAYARAN BERHASIL, TRANSAKSI BERHASIL, PAYMENT SUCCESS, APPROVED',
  'QRIS, QR PAYMENT',
].map(phrases);
