import { readSheet, type SheetOptions, type SheetRow } from './sheet';
import { createLookup, joined } from './words';

const MAX_MEMBERS_PER_FILE = 200_000;

const MEMBER = ['', 'member', 'anggota', 'pelanggan', 'customer'];
const DATE = ['', 'tanggal', 'tgl'];
const POINTS = ['poin', 'point', 'points'];
const PHONE = 'hp handphone ponsel seluler telepon telpon telp tlp wa whatsapp phone telephone mobile'.split(' ');
const EXPIRY = ['kedaluwarsa', 'kadaluwarsa', 'kadaluarsa', 'kedaluarsa', 'hangus', 'expired', 'expire', 'expiry', 'expiration', 'exp'];

const HEADINGS = {
  name: [...joined(['nama', 'nama lengkap'], MEMBER), 'full name', 'member name', 'customer name'],
  email: [...joined(['', 'alamat'], ['email', 'surel'], MEMBER), 'email address'],
  phone: joined(['', 'no', 'nomor', 'nomer'], PHONE, [...MEMBER, ...PHONE, 'no', 'number']),
  'birth date': [...joined(DATE, ['lahir', 'lhr', 'ulang tahun']), 'date of birth', 'birthday', 'dob'],
  points: [
    ...joined(['', 'saldo', 'sisa', 'jumlah', 'jml', 'total'], POINTS, ['', 'aktif', 'tersisa', 'saat ini', 'balance']),
    ...['saldo', 'balance'],
  ],
  expires: [
    ...joined([...DATE, ...POINTS], EXPIRY, ['', 'date', ...POINTS]),
    ...joined(['', ...POINTS], ['berlaku'], ['sampai', 'sampai dengan', 'hingga', 's/d']),
    ...joined(['masa berlaku'], ['', ...POINTS]),
    ...['expires on', 'expires at', 'valid until'],
  ],
  'tier points': [
    ...joined(POINTS, ['tier', 'level', 'tingkat', 'peringkat', 'status', 'kualifikasi', '12 bulan', '12 bulan terakhir', 'setahun']),
    ...joined(['tier', 'level', 'qualifying'], POINTS),
    'points earned 12m',
  ],
};
export type MemberColumn = keyof typeof HEADINGS;
export const MEMBER_COLUMNS = Object.keys(HEADINGS) as MemberColumn[];
export type MemberSheetRow = SheetRow<MemberColumn>;

export const readMemberSheet = (source: Buffer, options?: SheetOptions) =>
  readSheet(source, { columnOf: createLookup(HEADINGS), required: [['email', 'phone']], maxRows: MAX_MEMBERS_PER_FILE }, options);
