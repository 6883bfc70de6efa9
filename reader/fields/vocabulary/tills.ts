import { phrases } from './phrases';

/** Labels of a shopper's name, which their address and phone number may follow. */
export const SHOPPER_LABELS =
  phrases(`MEMBER, ANGGOTA, PELANGGAN, PLG, CUSTOMER, CUST, KONSUMEN, PEMBELI, PEMESAN, PENERIMA, PASIEN, PATIENT, CLIENT, KLIEN, TAMU, GUEST,
  NAMA, NAME, KEPADA, YTH, ATTN, BILL TO, SOLD TO, SHIP TO, DELIVER TO, KIRIM KE, DIKIRIM, PENGIRIMAN`);

/** Labels of a shopper's card or account. */
export const ACCOUNT_LABELS = phrases('KARTU, CARD, CARDHOLDER, MEMBERSHIP, NIK, KTP, POIN, POINT, POINTS, SALDO, BALANCE, LOYALTY');

/** The shop's own desk, which no shopper's name or number follows. */
export const HELP_LINES = phrases(`LAYANAN KONSUMEN, LAYANAN PELANGGAN, SUARA KONSUMEN, SUARA PELANGGAN, PENGADUAN, KRITIK, CUSTOMER CARE,
  CUSTOMER SERVICE, CALL CENTER, CARELINE, HOTLINE`);

/** Words that may be followed by the shopper's name. */
export const SALUTATIONS = phrases(
  `TERIMA KASIH, MAKASIH, KUNJUNGAN, THANK, THANKS, SELAMAT, WELCOME, SAMPAI JUMPA, SEE YOU, ENJOY, HALO, HELLO, HAI, HI, DEAR`
);

/** These open a shop's name as often as a person's, and so count only below the first row. */
export const HONORIFICS = phrases('BAPAK, BPK, PAK, IBU, BU, KAK, KAKAK, SDR, SDRI, TN, NY, MR, MRS, MS');

/** Labels of what changes from sale to sale. The letterhead ends above them. */
export const SALE_DETAIL_LABELS = phrases(
  'KASIR, CASHIER, KASSA, MEJA, TABLE, PAX, ANTRIAN, ANTREAN, QUEUE, WAITER, PELAYAN, SERVED BY, ORDER, PESANAN'
);

/** What a paper calls itself. */
export const TITLES = phrases('STRUK, NOTA, FAKTUR, BUKTI, RECEIPT, INVOICE, BILL, CASH SALE, COPY, REPRINT, DINE IN, TAKE AWAY');

export const BUILDING_WORDS = phrases(
  'MALL, MAL, PLAZA, SQUARE, CENTER, CENTRE, TOWER, CITY, FLOOR, LEVEL, LOT, CABANG, BRANCH, STREET, ROAD'
);

/** Labels of the numbers and addresses under which a shop is reached or registered. */
export const CONTACT_LABELS =
  phrases(`TELP, TELEPON, TLP, TEL, PHONE, FAX, WA, WHATSAPP, SMS, CALL, HOTLINE, HUBUNGI, NPWP, NPWPD, NIB, GST ID, GST NO, GST REG, REG NO, CO NO, CO REG,
  COMPANY NO`);

/** The software's maker signs many shops' receipts. */
export const MAKER_WORDS = phrases('POWERED, DIDUKUNG, SOFTWARE');

/** What a footer's notices are about. A row that has none of these may be someone's name, and is not learnt. */
export const NOTICE_WORDS =
  phrases(`BARANG, PRODUK, TUKAR, DIKEMBALIKAN, PERJANJIAN, GARANSI, HARGA, TERMASUK, STRUK, SIMPAN, PERIKSA, PEMBELIAN, KRITIK, SARAN, LAYANAN, KELUHAN,
  GRATIS, PROMO, SYARAT, BUKA, SETIAP HARI, KUNJUNGI KAMI, IKUTI, WIFI, GOODS, EXCHANGE, RETURN, REFUND, WARRANTY, PRICE, INCLUSIVE, INCLUDE, RECEIPT, INVOICE,
  PURCHASE, FEEDBACK, TERMS, OPEN, DAILY, VISIT, FOLLOW, DOWNLOAD`);

/** Words of receipts' details, columns and sums. Left out are those that every till prints, and the means of payment, which vary. */
export const CAPTIONS =
  phrases(`KASIR, CASHIER, KASSA, POS, SHIFT, TERMINAL, OPERATOR, SERVER, WAITER, SALESPERSON, MEJA, TABLE, PAX, ANTRIAN, TANGGAL, TGL, DATE, JAM, WAKTU, TIME,
  STRUK, NOTA, BON, FAKTUR, TRANSAKSI, INVOICE, BILL, CHECK, ORDER, DESCRIPTION, QTY, PRICE, HARGA, AMOUNT, JUMLAH, SUBTOTAL, GRAND TOTAL, TOTAL ITEM,
  BELANJA, SALES, TAGIHAN, DUE, DISCOUNT, DISKON, SERVICE, PAJAK, PPN, DPP, TAX, INCLUSIVE, SUMMARY, PEMBULATAN, ROUNDING, PEMBAYARAN, PAYMENT, CLOSED,
  PRINTED, ADDRESS`);
