// The ways in which tills print amounts, dates, numbers and marks.
import { groupDigits } from '../../domain/common/money';
import { GOODS } from '../../server/demo/receipt/goods';

export const TENANTS = [
  { name: 'Kedai Rempah Biru', goods: GOODS.culinary },
  { name: 'Busana Kirana', goods: GOODS.fashion },
  { name: 'Pondok Mainan Ceria', goods: GOODS.kids },
  { name: 'Griya Kenari', goods: GOODS.home_living },
  { name: 'Lentera Stationery', goods: GOODS.lifestyle },
];

const withCommas = (amount: number) => groupDigits(amount).replaceAll('.', ',');

export const AMOUNT_FORMS: ((amount: number) => string)[] = [
  amount => groupDigits(amount),
  amount => withCommas(amount),
  amount => String(amount),
  amount => `${groupDigits(amount)},00`,
  amount => `${withCommas(amount)}.00`,
  amount => `Rp ${groupDigits(amount)}`,
  amount => `Rp.${groupDigits(amount)}`,
  amount => `Rp${groupDigits(amount)},-`,
  amount => `IDR${groupDigits(amount)}`,
];

const INDONESIAN_MONTHS = 'Jan Feb Mar Apr Mei Jun Jul Agu Sep Okt Nov Des'.split(' ');
const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Each takes the parts of a YYYY-MM-DD date, and the time. */
export const DATE_FORMS: ((year: string, month: string, day: string, time: string) => string)[] = [
  (year, month, day, time) => `${day}/${month}/${year} ${time}`,
  (year, month, day, time) => `${day}/${month}/${year.slice(2)} ${time}`,
  (year, month, day, time) => `${day}.${month}.${year.slice(2)}-${time}`,
  (year, month, day, time) => `Tgl. ${day}-${month}-${year} ${time}`,
  (year, month, day, time) => `${year}-${month}-${day} ${time}`,
  (year, month, day, time) => `${Number(day)} ${INDONESIAN_MONTHS[Number(month) - 1]} ${year} ${time}`,
  (year, month, day, time) => `${Number(day)} ${ENGLISH_MONTHS[Number(month) - 1]}'${year.slice(2)} ${time}`,
  (year, month, day, time) => `${ENGLISH_MONTHS[Number(month) - 1]} ${Number(day)}, ${year} ${time}`,
];

/** A # stands for a digit. */
export const NUMBER_FORMS = ['#####', '########', 'INV-######', 'TRX/##/#####', 'A##-###-#####', 'SL###.##.####'];
export const NUMBER_LABELS = ['No. Struk: ', 'Nota : ', 'Bon ', 'No Faktur : ', 'Kode struk: ', 'Check# ', 'Receipt No: '];
export const SECOND_NUMBER_LABELS = ['Order No: ', 'No. Transaksi: ', 'Invoice: '];
export const TOTAL_LABELS = ['TOTAL', 'Total', 'Grand Total', 'Total Belanja', 'Total Sales', 'Tagihan', 'T O T A L'];
export const CASH_LABELS = [
  ['Tunai', 'Kembali'],
  ['CASH', 'CHANGE'],
  ['Bayar', 'Kembalian'],
  ['Jumlah Uang', 'Kembali'],
] as const;

/** What a paper says when it is no proof of a purchase, by the reason that its claim must get. */
export const MARKS = {
  copy: ['COPY', '** REPRINT **', 'CETAK ULANG', 'SALINAN', 'DUPLICATE'],
  void: ['VOID', '*** VOID ***', 'DIBATALKAN', 'TRANSAKSI BATAL'],
  unpaid: ['BELUM LUNAS', 'BELUM DIBAYAR', 'UNPAID', 'BUKAN BUKTI PEMBAYARAN', 'NOT PAID'],
};
