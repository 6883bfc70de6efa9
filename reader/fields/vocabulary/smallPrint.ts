// Words that show a row to be about something other than the paper that it is printed on.
import { phrases } from './phrases';

export const CONDITION_WORDS = phrases('JIKA, BILA, APABILA, KALAU, KECUALI, IF, UNLESS, IN CASE, WHEN');

export const POLICY_WORDS =
  phrases(`TIDAK, TDK, TANPA, DAPAT, BISA, WAJIB, HARUS, MAKS, MAKSIMAL, BATAS, DALAM, SAMPAI, HINGGA, S D, BERLAKU, SYARAT, KETENTUAN, KEBIJAKAN,
  GARANSI, SIMPAN, AKAN, HANYA, NOT, NON, CANNOT, MUST, WITHIN, UNTIL, BEFORE, DAYS, POLICY, TERMS, GUARANTEE, ACCEPTED, KEEP, WILL, ONLY`);

export const ADVERT_WORDS =
  phrases(`DI SINI, TERSEDIA, SEDIA, MELAYANI, MENERIMA, DAPATKAN, NIKMATI, GRATIS, PROMO, MULAI, MUDAH, KINI, SEKARANG, HUBUNGI, PUSAT, AGEN, AYO, YUK,
  INFO, HERE, AVAILABLE, NOW, FREE, EASY, GET, ENJOY, ASK, OUR, WE, CALL, HOTLINE, TELP, TEL, WA, WWW`);

/** A row that ends in one of these goes on in the next. */
export const UNFINISHED_WORDS = phrases(
  'ATAU, DAN, TIDAK, DAPAT, BISA, UNTUK, MENERIMA, MELAYANI, MELAKUKAN, OR, AND, NOT, FOR, BE, OF, THE'
);

/** What follows one of these is someone's name or an address. */
export const NAME_LABELS = phrases(
  'KASIR, CASHIER, OPERATOR, USER, STAFF, SERVER, WAITER, PELAYAN, PELANGGAN, CUSTOMER, MEMBER, NAMA, NAME'
);

/** Under a shop's name, these are the rest of it. */
export const NAME_ENDINGS = phrases('KITCHEN, DAPUR, BAR, PANTRY, EXCHANGE');
