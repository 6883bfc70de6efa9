import type { Mark } from '../../domain/claims/reading';
import { typedPage } from '../../tests/receipts/typedPage';
import { typedRows } from '../../tests/receipts/typedRows';
import { findMarks } from './marks';
import { partPaid } from './partPayment';
import { parseReceipt } from './receipt';

const SALE = {
  name: 'BUSANA KIRANA|Plaza Kenanga Lt. 2',
  heading: '',
  details: 'No. Struk: BK-0042|05/01/27 18:20',
  items: 'Kemeja Batik=120.000|Celana Linen=115.000',
  total: 'TOTAL=235.000',
  payment: 'Tunai=235.000',
  foot: 'Terima kasih',
};
type Parts = Partial<typeof SALE>;

function paperWith(parts: Parts) {
  const rows = Object.values({ ...SALE, ...parts }).filter(Boolean);
  return parseReceipt(typedPage(typedRows(rows.join('|'))));
}
const marksWith = (parts: Parts, ownName = 'Busana Kirana') => findMarks(paperWith(parts), [ownName]);

/** Wordings are separated by `;`. */
const each = (wordings: string) => wordings.split(';').map(wording => wording.trim());
const byMark = (table: Partial<Record<Mark, string>>) =>
  Object.entries(table).flatMap(([mark, wordings]) => each(wordings).map(wording => [wording, mark] as const));

describe('a heading', () => {
  test.each(
    byMark({
      return: `SALES RETURN; RETUR PENJUALAN; NOTA RETUR; Bukti Pengembalian Barang; PENGEMBALIAN DANA; CREDIT NOTE; Credit Memo; NOTA KREDIT;
        *** REFUND ***; Merchandise Return Slip; No. Retur: RT-0012; Jenis Transaksi: Retur; TUKAR BARANG; RETURN / EXCHANGE; SALESRETURN;
        5ALES RETUBN; R E T U R`,
      quotation: `PENAWARAN HARGA; SURAT PENAWARAN; Sales Quotation; PRICE QUOTE; ESTIMATE; Estimasi Biaya Servis; Perkiraan Harga;
        Simulasi Cicilan; PENAWARANHARGA; QU0TATI0N; CEK HARGA; QUOTATION - VALID 14 DAYS`,
      order: `SALES ORDER; PURCHASE ORDER; DELIVERY ORDER; Delivery Note; SURAT JALAN; SURAT JALAN / DELIVERY ORDER; SURAT PESANAN; Nota Pesanan;
        BUKTI PEMESANAN; Order Confirmation; PRE-ORDER; PACKING LIST; Tanda Terima Barang; ORDER SLIP; WORK ORDER; SURATJALAN; Bukti Pengiriman`,
      kitchen_print: `KITCHEN ORDER; Kitchen Order Ticket; ** DAPUR **; KITCHEN; ORDER DAPUR; Pesanan Dapur; CAPTAIN ORDER; TABLE CHECKER; CHECKER;
        BAR ORDER; Struk Dapur; K1TCHEN0RDER`,
      test_print: `TEST PRINT; Printer Test; TES CETAK; Uji Coba Printer; CETAK PERCOBAAN; SELF-TEST; TEST PAGE; TRAINING MODE; ** TRAINING **;
        MODE LATIHAN; CONTOH STRUK; SAMPLE RECEIPT; DEMO MODE; TESTPRINT; Transaksi Simulasi; SAMPLE - NOT VALID; Hanya untuk latihan`,
      till_report: `X REPORT; Z-REPORT #0412; X-READING; LAPORAN PENJUALAN HARIAN; Laporan Shift; TUTUP KASIR; REKAP PENJUALAN; END OF DAY;
        Shift Summary; SETTLEMENT; CLOSING; SETORAN KASIR; Ringkasan Penjualan; KAS KELUAR; LAP0RANKASIR`,
      payment_failed: 'TRANSAKSI GAGAL; PAYMENT FAILED',
      part_payment: 'KWITANSI UANG MUKA; DOWN PAYMENT RECEIPT; Tanda Terima DP; Bukti Pembayaran Angsuran',
      top_up: 'STRUK TOP UP; TOP-UP SALDO; Bukti Isi Ulang; ISI SALDO KARTU; Card Reload; Pembelian Pulsa; T0PUP',
      bill_payment: 'STRUK PEMBAYARAN TAGIHAN LISTRIK; BILL PAYMENT; Struk Pembelian Listrik Prabayar; IDPEL: 5123400987; TARIK TUNAI',
      gift_card: 'GIFT CARD ACTIVATION; Pembelian Voucher Belanja; Penjualan Voucher; KARTU HADIAH',
    })
  )('%j marks the paper as %s, paid or not', (heading, mark) => {
    expect(marksWith({ heading })).toEqual([mark]);
    expect(marksWith({ heading, payment: '' })).toEqual([mark]);
  });

  test.each<Parts>([
    { name: 'SALES RETURN|BUSANA KIRANA' },
    { name: 'BUSANA KIRANA|SALES RETURN' },
    { items: 'SALES RETURN|Kaos=235.000' },
    { foot: '*** SALES RETURN ***' },
  ])('counts in %j', parts => expect(marksWith(parts)).toEqual(['return']));

  test.each(
    each(`Order #12; Dine in order; Order No: 58; Take Away Order; Detail Pesanan; Order Summary; Order Type: Delivery; No. Pesanan: 17;
      Shift: 2=Kasir: Ani; Shift Pagi; Kasir: Training; Customer: Test; Closed Bill; STRUK PEMBAYARAN; TAGIHAN; SALES RECEIPT; Faktur Penjualan;
      Delivery Order: 021-5550142; Kitchen & Bar; Jl. Contoh Raya 5; Furniture Turi Indah; Top up e-money di sini; Pulsa & Aksesoris;
      Tersedia gift card; Retur maks. 7 hari; No Refund; Free returns within 30 days; Penawaran spesial akhir pekan; Estimasi selesai: 07/01;
      Time Out: 21:00; ID Pelanggan: 88123; Sales: Dewi; Our latest prints; Jumlah Transaksi: 1; Self Order; Pembayaran QRIS;
      Notes: no sugar; Fuji Print; Tercetak: 18:21; Monday closed; Nota / Receipt; Nota Sales`)
  )('%j is no mark, paid or not', heading => {
    expect(marksWith({ heading })).toEqual([]);
    expect(marksWith({ heading, payment: '' })).toEqual([]);
  });

  test.each(
    byMark({
      order: 'ORDER; PESANAN; Sales Order: SO-1187; Tipe: Delivery Order; No. Surat Jalan: SJ-204',
      quotation: 'Ref. Penawaran: Q-1187',
      kitchen_print: 'BAR; Checker: Budi',
      gift_card: 'Pembayaran: Gift Card',
    })
  )('%j is %s only without a payment', (heading, mark) => {
    expect(marksWith({ heading })).toEqual([]);
    expect(marksWith({ heading, payment: '' })).toEqual([mark]);
  });

  test('a paper whose only number is a quotation’s is one', () =>
    expect(marksWith({ details: 'Quotation No: QT-1187|05/01/27 18:20' })).toEqual(['quotation']));
});

describe('the foot', () => {
  test.each(
    each(`Barang tidak dapat diretur; Barang yang sudah dibeli tidak dapat|RETUR; NO EXCHANGE OR|REFUND; Sorry, we give no|refund; RETURN POLICY;
      RETURNS|Within 14 days with this receipt; Retur: maksimal 7 hari; Pengembalian barang wajib dengan struk; Refunds are given as a credit note;
      Bring a copy of this receipt; Bawa salinan struk ini untuk garansi; Salinan struk dapat diminta di kasir; A copy was sent by e-mail;
      Tunjukkan copy struk saat pengambilan; Print, Scan & Copy; Jika transaksi gagal hubungi kami; If your card is declined, call your bank;
      DELIVERY ORDER; Delivery Order 14099; Terima pesanan nasi kotak; Ask for a quotation; TOP UP; Bayar tagihan listrik di sini;
      Gift cards available; Top up Rp 500.000 bonus Rp 50.000; DP mulai Rp 100.000; Cicilan 0% mulai Rp 19.000; Laporan keluhan: 0800-100-200;
      SUCCESSFUL; Transaksi berhasil; APPROVED; Sisa saldo=65.000; Sisa poin=1.250; Selesaikan survey untuk voucher 50.000;
      Transaksi gagal? Hubungi kami; Retur tanpa struk akan ditolak; Refunded to the original card only; *** GIFT CARD ***|Now available`)
  )('%j is no mark', foot => {
    expect(marksWith({ foot })).toEqual([]);
    expect(marksWith({ foot, payment: '' })).toEqual([]);
  });

  test.each(
    each(`TRANSAKSI GAGAL; TRANSAKSIGAGAL; Pembayaran ditolak; DECLINED; Status: Gagal; ** FAILED **; Transaksi tidak berhasil; Saldo tidak cukup;
      INSUFFICIENT FUNDS; 05 DO NOT HONOUR; Payment failed, please try again; QRIS kedaluwarsa; NOT APPROVED; Transaction timeout; DECL1NED;
      Pembayaran Anda gagal; RC 51 DITOLAK`)
  )('%j under the card line is a failed payment', line =>
    expect(marksWith({ payment: `Kartu Debit=235.000|${line}` })).toEqual(['payment_failed'])
  );
});

describe('what was bought', () => {
  const only = (item: string) => [
    `${item}=235.000`,
    `1 ${item}=235.000`,
    `${item}|1 x 235.000=235.000`,
    `${item}=233.000|Biaya Admin=2.000`,
  ];

  test.each(
    byMark({
      top_up: `TOP UP KARTU MAIN; Top-Up GoPay; TOPUPFLAZZ; Isi Ulang E-Money; Isi Saldo; Saldo OVO; Pulsa Seluler; Paket Data 25GB; Card Reload;
        Wallet Recharge; Deposit Saldo; Tambah Saldo; Deposit Member; E-Money`,
      bill_payment: `Token Listrik; PLN Prabayar; Tagihan PDAM; BPJS Kesehatan; Bayar Tagihan Internet; Electricity Bill; Angsuran Motor;
        Pascabayar; Tagihan Air`,
      gift_card: 'GIFT CARD; Gift Voucher; E-Gift Card; Voucher Belanja; Kartu Hadiah; Gift Certificate; G1FTCARD',
      part_payment: 'DP Sofa Rotan; Uang Muka Pesanan',
    })
  )('%j as the only item is %s', (item, mark) => {
    for (const items of only(item)) expect(marksWith({ items })).toEqual([mark]);
  });

  test.each(
    each(`Crop Top Upik; Rechargeable Fan; Mesin Cuci Pulsator; Isi Ulang Parfum; Kompor Listrik; Test Pack; Celana Training; Kitchen Set;
      Buku Laporan Kas; Return of the King; Duplicate Key; Cetak Ulang Foto; Copy; Gift Box; Sample Size Serum; Pre Order Kue Tart;
      Kabel DP to HDMI`)
  )('%j as the only item is a sale', item => {
    for (const items of only(item)) expect(marksWith({ items })).toEqual([]);
  });

  test.each<[string, Mark[]]>([
    ['Beras=210.000|Pulsa Seluler=25.000', []],
    ['Permen=5.000|Top Up Dompet=230.000', ['top_up']],
    ['Top Up Dompet|No. Kartu 6032-98XX|Nominal=235.000', ['top_up']],
    ['Sepatu=235.000|E-Money=235.000', []],
    ['Sepatu=535.000|Gift Voucher=-300.000', []],
    ['Sepatu=535.000|Gift Voucher=300.000', []],
    ['Sepatu=235.000|Kaos=90.000|RETUR|Kaos=-90.000', []],
    ['Modal Awal=100.000|Penjualan Tunai=135.000|Selisih=0', ['till_report']],
  ])('%j gives %j', (items, marks) => expect(marksWith({ items })).toEqual(marks));
});

describe('the amounts', () => {
  test.each(
    each('-235.000; - 235.000; (235.000); 235.000-; -Rp235.000; Rp -235.000; (Rp 235.000); Rp235.000-; -235000; 235.000,00-; 235.000 CR')
  )('a total of %s is a return', amount => {
    expect(marksWith({ total: `TOTAL=${amount}` })).toEqual(['return']);
    expect(marksWith({ total: `TOTAL=${amount}`, payment: '' })).toEqual(['return']);
  });

  test.each<Parts>([
    { items: 'Kemeja=-120.000|Celana=-115.000' },
    { total: 'TOTAL REFUND=235.000' },
    { payment: 'Dikembalikan tunai=235.000' },
    { payment: 'Refund to card=235.000' },
  ])('%j is a return', parts => expect(marksWith(parts)).toEqual(['return']));

  test.each<Parts>([
    { total: 'TOTAL=Rp235.000,-' },
    { total: 'TOTAL=Rp235.000-', payment: 'Tunai=Rp235.000,-' },
    { total: 'TOTAL ------- 235.000' },
    { total: 'TOTAL :-=235.000' },
    { total: 'TOTAL (Rp)=235.000' },
    { total: 'TOTAL=- 235.000', payment: 'Tunai=250.000|Kembali=15.000' },
    { total: 'Diskon=(15.000)|TOTAL=235.000' },
  ])('%j is no return', parts => expect(marksWith(parts)).toEqual([]));

  test.each(
    each(`Cash=-250.000|Change=15.000; Tunai=250.000|Pengembalian=15.000; Cash=250.000|Balance=15.000; Debit=235.000|Balance Due=0;
      Balance Due=235.000|Cash=250.000|Change=15.000; Gift Card=235.000|Remaining Balance=65.000; Gift Card=100.000|Tunai=135.000;
      Flazz=235.000|Saldo Awal=300.000|Sisa Saldo=65.000; Voucher=100.000|Sisa Bayar=135.000|Debit=135.000; Deposit=235.000|Sisa Deposit=65.000;
      Tunai=235.000|Sisa Pembayaran=0; Kartu Kredit=235.000|Cicilan 3 bulan=78.334; Cicilan BCA 0%=235.000;
      Dompetku=100.000|Sisa=135.000|Tunai=135.000; Tunai=235.000|DPP=211.712|PPN=23.288;
      GIFT CARD|No. 6032-98XX=235.000; Voucher Belanja=235.000; Tunai=235.000|DP=211.712|PPN=23.288; Tunai=235.000|Retur=0|Uang Muka=0`)
  )('%j pays in full', payment => expect(marksWith({ payment })).toEqual([]));

  test.each<[string, number]>([
    ['Uang Muka=500.000|SISA PEMBAYARAN=9.000.000', 500_000],
    ['DP 30%=2.850.000|Sisa=6.650.000', 2_850_000],
    ['UANGMUKA=500.000', 500_000],
    ['Down Payment=(500.000)|Balance Due=9.000.000', 500_000],
    ['Deposit Paid=500.000|Amount Due=9.000.000', 500_000],
    ['Paid=500.000|Outstanding=9.000.000', 500_000],
    ['Dibayar=500.000|Kurang Bayar=9.000.000|BELUM LUNAS', 500_000],
    ['Debit BCA=500.000|Remaining Balance=9.000.000', 500_000],
    ['Tanda Jadi=450.000|Tunai=500.000|Kembali=50.000|Sisa Tagihan=9.050.000', 450_000],
    ['Panjar=4.750.000|Sisa=4.750.000|Transfer=4.750.000', 4_750_000],
    ['Bayar=500.000|Kembali=-9.000.000', 500_000],
    ['Titip=500.000|Sisa=9.000.000', 500_000],
    ['Total Bayar=500.000|Sisa=9.000.000', 500_000],
    ['Piutang=9.000.000', 500_000],
    ['Angsuran ke-1=950.000|Sisa Angsuran=8.550.000', 950_000],
    ['Uang Muka=500.000|Pelunasan=9.000.000|Sisa=0', 9_000_000],
  ])('%j is a part payment of %d', (payment, paid) => {
    const paper = paperWith({ items: 'Sofa Rotan=9.500.000', total: 'TOTAL=9.500.000', payment });
    expect([findMarks(paper), partPaid(paper.figures)]).toEqual([['part_payment'], paid]);
  });

  test('a paper that owes its whole total is unpaid', () =>
    expect(marksWith({ payment: 'Bayar=0|Sisa Tagihan=235.000' })).toEqual(['unpaid']));
});

describe('the tenant’s own name', () => {
  test.each([
    ['Copy Center', 'COPY CENTER'],
    ['Copy Center', 'COPY|CENTER'],
    ['Kilat Copy Express', 'KILAT COPY'],
    ['Raja Top Up', 'RAJATOPUP'],
    ['The Daily Report', 'THE DAILY REPORT'],
    ['Dapur Kenari', 'DAPUR|KENARI'],
    ['Senja', 'SENJA|KITCHEN'],
    ['Reprint', 'REPRINT'],
  ])('%s, printed as %j, is no mark', (ownName, name) => expect(marksWith({ name, foot: `Salam dari ${ownName}` }, ownName)).toEqual([]));

  test.each(['COPY|COPY CENTER', 'COPY CENTER|*** COPY ***'])('does not hide the mark in %j', name =>
    expect(marksWith({ name }, 'Copy Center')).toEqual(['copy'])
  );
});

test.each(byMark({ unpaid: 'NOT PAID; BELUM LUNAS', void: 'VOID; DIBATALKAN', copy: 'REPRINT; *** COPY ***' }))(
  "%s between an item's name and its price is the mark %s",
  (wording, mark) => expect(marksWith({ items: `Kemeja Batik|${wording}|1 x 235.000=235.000` })).toEqual([mark])
);
