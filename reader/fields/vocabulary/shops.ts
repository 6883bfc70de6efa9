import { phrases } from './phrases';

/** Words that a company's papers or its web address add to its name. */
export const LEGAL_WORDS = phrases('PT, CV, UD, TBK, LTD, INC, THE, INDONESIA, ID, OFFICIAL');

/** Words that say what kind of shop it is, and so cannot tell two shops apart. */
export const TRADE_WORDS = phrases(`TOKO, STORE, SHOP, OUTLET, MINI, MARKET, MINIMARKET, SUPERMARKET, SWALAYAN, MART, DEPARTMENT, DEPT,
  APOTEK, APOTIK, PHARMACY, OPTIK, CAFE, KAFE, COFFEE, KOPI, KEDAI, WARUNG, RESTO, RESTORAN, RESTAURANT, RUMAH, MAKAN, RM, KITCHEN, BAKERY, BUKU,
  BOOKSTORE, COLLECTION, BOUTIQUE, BUTIK, SALON, CINEMA`);

/** A name after one of these is a person's, a street's or a supplier's, and not the shop's. */
export const NOT_THE_SHOP =
  phrases(`KASIR, CASHIER, PELANGGAN, CUSTOMER, CUST, NAMA, NAME, TAMU, GUEST, SERVER, WAITER, PELAYAN, CATATAN, NOTE, NOTES,
  JL, JLN, JALAN, POWERED BY, SEBELAH, SEBERANG, DEPAN, VOUCHER`);

/** Opening rows that are not the shop's name. */
export const GREETINGS = phrases(
  'SELAMAT DATANG, WELCOME, STRUK, RECEIPT, INVOICE, NOTA, FAKTUR, BILL, COPY, REPRINT, TERIMA KASIH, NPWP, TELP, WWW, TABLE, MEJA, KASIR, TANGGAL'
);

/** Words that start the outlet, where it follows the name on one row. */
export const OUTLET_WORDS = phrases('CABANG, CAB, BRANCH, MALL, MAL, PLAZA');

export const SOCIAL_NETWORKS = phrases('INSTAGRAM, IG, FACEBOOK, FB, TIKTOK, TWITTER');
