import { phrases } from './phrases';

/** Words that say what kind of shop it is, and so cannot tell two shops apart. */
export const TRADE_WORDS =
  phrases(`PT, CV, TBK, THE, TOKO, STORE, SHOP, OUTLET, MINI, MARKET, MINIMARKET, SUPERMARKET, SWALAYAN, MART, DEPARTMENT, DEPT,
  APOTEK, APOTIK, PHARMACY, OPTIK, CAFE, KAFE, COFFEE, KOPI, KEDAI, WARUNG, RESTO, RESTORAN, RESTAURANT, RUMAH, MAKAN, RM, KITCHEN, BAKERY, BUKU,
  BOOKSTORE, COLLECTION, BOUTIQUE, BUTIK, SALON, CINEMA, INDONESIA`);

/** A name after one of these is a person's, a street's or a supplier's, and not the shop's. */
export const NOT_THE_SHOP =
  phrases(`KASIR, CASHIER, PELANGGAN, CUSTOMER, CUST, NAMA, NAME, TAMU, GUEST, SERVER, WAITER, PELAYAN, CATATAN, NOTE, NOTES,
  JL, JLN, JALAN, POWERED BY, SEBELAH, SEBERANG, DEPAN, VOUCHER`);

/** Opening rows that are not the shop's name. */
export const GREETINGS = phrases(
  'SELAMAT DATANG, WELCOME, STRUK, RECEIPT, INVOICE, NOTA, FAKTUR, BILL, COPY, REPRINT, TERIMA KASIH, NPWP, TELP, WWW, TABLE, MEJA, KASIR, TANGGAL'
);
