import { phrases } from './phrases';

/** Words that name the sale itself. Each may come with a word of NUMBER_WORDS before or after it. */
export const SALE_WORDS =
  phrases(`STRUK, STRUCK, NOTA, BON, FAKTUR, FAK, INVOICE, INV, RECEIPT, RCPT, RECP, RCP, RESI, KWITANSI, KUITANSI, BILL, BILLING,
  TRANSAKSI, TRANSACTION, TRANS, TRAN, TRX, TRXN, TRN, TXN, TR, CHECK, CHK`);

/** These are labels and never a number's own prefix, as INV and TRX may be. */
export const GLUED_SALE_WORDS = phrases('BON, NOTA, STRUK, FAKTUR');

/** These name the sale only together with a word of NUMBER_WORDS: `Sales: 12` is who served. */
export const VAGUE_SALE_WORDS = phrases('SALES, SALE, BIL, PENJUALAN, BUKTI, SLIP, DOC, DOCUMENT, DOKUMEN, TICKET, TIKET, TAGIHAN');

/** Words for a number that names the sale only when the paper has no better one. */
export const ORDER_WORDS = phrases('ORDER, ORD, PESANAN, BOOKING, REF, REFF, REFERENSI, REFERENCE, SN, SEQ');

export const NUMBER_WORDS = phrases('NO, NOMOR, NOMER, NUMBER, NUM, NR, ID, KODE, CODE');

/** Labels of numbers that many sales share, or that belong to someone else. */
export const OTHER_NUMBER_LABELS =
  phrases(`NPWP, NPWPD, NPW, NIB, PKP, GST, GST ID, GST REG, VAT, CO, COMPANY, REGISTRATION, TELP, TELEPON, TLP, TEL, PHONE, PH, HP, FAX, WA, WHATSAPP, SMS, CALL, HUBUNGI, CHAT, HOTLINE,
  KRITIK, KONTAK, LAYANAN, RESERVASI, CARE, MEJA, TABLE, TBL, POS, KASSA, KASA, TILL, REG, REGISTER, TERMINAL, TID, MID, NMID, MERCHANT, STORE, TOKO, OUTLET, SHIFT,
  KASIR, CASHIER, SERVER, WAITER, STAFF, MEMBER, ANGGOTA, CUSTOMER, CUST, PELANGGAN, KARTU, CARD, REK, REKENING, ACCOUNT, ACC, ANTRIAN, ANTREAN, QUEUE, PAX, GUEST,
  BATCH, APPR, APPROVAL, AUTH, WIFI, PASS, PASSWORD, VOUCHER, KUPON, PROMO, SIA, SIPA, IZIN, PLU, SKU, BARCODE, IMEI, SERIAL, VER, VERSI, VERSION, SURVEY`);

/** Labels that often follow the number on its row, where the space before them may be lost. */
export const FOLLOWING_LABELS = phrases('KASIR, CASHIER, TANGGAL, TGL, DATE, JAM, TIME, MEJA, TABLE, KASSA, PAX');

/** What a till prints in place of a number. */
export const PLACEHOLDERS = phrases(
  'NONE, NULL, KOSONG, UMUM, LUNAS, PAID, TUNAI, CASH, DINE, DINEIN, TAKEAWAY, BUNGKUS, DELIVERY, COPY, VOID'
);

export const ADDRESS_WORDS = phrases('JL, JLN, JALAN, RAYA, RUKO, BLOK, KAV, LT, LANTAI, GEDUNG, KOMP, KEC, KEL, KAB, RT, RW, UNIT');
