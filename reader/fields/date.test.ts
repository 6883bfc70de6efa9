import { typedPage } from '../../tests/receipts/typedPage';
import { parseReceipt } from './receipt';

const dateOf = (text: string) => parseReceipt(typedPage(text)).date;

test.each([
  '05.03.27-18:20',
  '05/03/27',
  '5- 3-2027',
  '2027-03-05',
  "5 Mar'27",
  'Mar 5, 2027',
  '5 Maret 2027',
  '05-MAR-27 18:20',
  'Jumat, 05 Mar 2027 18.20',
  '2027/03/05 18:20:11',
  'Tgl. 05-03-202718:20:11 V.2026.11.0',
  '05/03/2718:20',
  '2027-03-0518:20',
  'O5/O3/2O27',
  '5th March 2027',
  '05/03/20273AM 18:20',
  '06:20PM 568017 0503-27',
  '18:20 05 03-27',
  'Tgl: 05/032027',
  '5Mar2718:20',
  'Date:3/5/2027 6:20 PM\nNo: 202703050042',
  'Tanggal : 05 03 2027 18:20',
  '27-03-05 18:20\nNo: A2703050042',
  'Waktu Pesan 5 Mar 2027, 18:20',
  'KD01.02.20270305.0042',
])('reads %j as 5 March 2027', text => expect(dateOf(text)?.value).toBe('2027-03-05'));

test.each([
  '05/01/27\nTOTAL  90.000\ntukar s.d. 12/01/27',
  'Promo berlaku hingga\n31/01/2027\nTerima kasih\n05/01/27',
  'Tgl Pengukuhan 12-03-2019\nTgl 05-01-2027',
  'Periode 01/01/2027 - 31/01/2027\nKasir Ani\n05/01/2027',
  '01/01/2027 s/d 31/01/2027\nKasir Ani\n05/01/2027',
  'Date 05/01/2027 23:50\nPrinted 06/01/2027 00:10',
  'Show: 07 Jan 2027 19:00\nTanggal: 05 Jan 2027 10:12',
  '05/01/2027 10:12\nVitamin C ED 06/01/2028  50.000',
])('picks the purchase date in %j', text => expect(dateOf(text)?.value).toBe('2027-01-05'));

test.each([
  'V.2027.11.10',
  'Berlaku s/d 12/01/27',
  'NPWP 01.234.567.8-901.000',
  '31/02/2027',
  'TOTAL 12.01.000',
  '12 Mar 10:15',
  '1 Marjan 25.000',
  'Telp 021-12-2027345',
])('finds no purchase date in %j', text => expect(dateOf(text)).toBeNull());

test.each([
  ['05/01/27 6:20:11 PM', '18:20:11'],
  ['05/01/27 18.20', '18:20'],
  ['Tanggal: 05/01/27\nJam: 09:05', '09:05'],
  ['05/01/27', null],
])('reads the time in %j', (text, time) => expect(dateOf(text)?.time).toBe(time));
