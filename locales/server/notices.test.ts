import { type Notice, noticeIn, type NoticeValues } from './notices';

const promo = { title: 'Kopi', excerpt: 'Gratis' };
const event = { title: 'Bazar', startsAt: '2027-01-09T07:00:00.000Z', zone: 'Asia/Makassar', place: 'Atrium', mall: 'East Mall' } as const;
const receipt = { amountIdr: 12_350_000, tenant: 'Kedai' };

/** As inboxes hold them. Change the words freely, and never these values. */
const STORED: { [Code in keyof NoticeValues]: [values: NoticeValues[Code], en: string, id: string] } = {
  promo_new: [promo, 'New promo: Kopi / Gratis', 'Promo baru: Kopi / Gratis'],
  promo_ending: [promo, 'Limited time: Kopi / Gratis', 'Waktu terbatas: Kopi / Gratis'],
  event_major: [event, 'Don’t miss: Bazar / 9 Jan 2027, 15:00 WITA · Atrium, East Mall', 'Jangan lewatkan: Bazar / 9 Jan 2027, 15.00 WITA'],
  event_of_interest: [event, 'For you: Bazar / 9 Jan 2027', 'Untuk Anda: Bazar / 9 Jan 2027'],
  event_moved: [
    { ...event, endsAt: '2027-01-09T09:00:00.000Z', revision: 1 },
    'Bazar / Now 9 Jan 2027, 15:00 – 17:00 WITA · Atrium',
    'Bazar / Menjadi 9 Jan 2027, 15.00 – 17.00 WITA',
  ],
  event_cancelled: [event, 'Cancelled: Bazar / East Mall has cancelled', 'Dibatalkan: Bazar / East Mall membatalkan'],
  voucher_expiring: [
    { title: 'Kopi', validUntil: '2027-01-09T07:00:00.000Z', zone: 'Asia/Jakarta' },
    'Use “Kopi” by 09/01/2027 14:00 WIB.',
    'Pakai “Kopi” sebelum 09/01/2027 14:00 WIB.',
  ],
  news: [{ title: { en: 'News', id: 'Kabar' }, body: { en: 'Good', id: 'Baik' } }, 'News / Good', 'Kabar / Baik'],
  tier_gained: [
    { tier: 'gold', threshold: 1_000 },
    'Welcome to Gold / You have earned 1,000 points',
    'Gold / Anda telah mengumpulkan sedikitnya 1.000',
  ],
  tier_lost: [
    { from: 'platinum', to: 'gold', threshold: 5_000 },
    'now Gold / Platinum needs 5,000',
    'kini Gold / Platinum memerlukan 5.000',
  ],
  points_expiring: [
    { points: 1_200, lastUsableOn: '2027-08-01' },
    '1,200 of your points will expire soon / Redeem them by 1 August 2027.',
    '1.200 poin Anda segera hangus / Tukarkan paling lambat 1 Agustus 2027.',
  ],
  receipt_approved: [
    { ...receipt, points: 1_235 },
    'You earned 1,235 points / Your Rp12.350.000 receipt from Kedai was approved.',
    'Anda mendapat 1.235 poin / Struk Rp12.350.000 dari Kedai telah disetujui.',
  ],
  receipt_rejected: [{ ...receipt, preset: null, typed: 'Buram' }, 'Kedai was rejected: Buram', 'Kedai ditolak: Buram'],
  receipt_reversed: [
    { ...receipt, preset: 'refunded', typed: null },
    'points: the purchase was refunded',
    'poin: pembelian telah dikembalikan',
  ],
  receipt_refunded: [
    { ...receipt, refundIdr: 100_000, points: 1_225, owed: 4 },
    'now earns 1,225 points, after a refund of Rp100.000. Your balance was 4 points short',
    'kini mendapat 1.225 poin, setelah refund Rp100.000. Saldo Anda kurang 4 poin',
  ],
  receipt_freed: [receipt, 'from Kedai is no longer held by another claim', 'dari Kedai tidak lagi dipakai klaim lain'],
  account_suspended: [{ reason: 'Palsu' }, 'Your account is suspended / Palsu', 'Akun Anda ditangguhkan / Palsu'],
  account_reinstated: [{}, 'Your account is active again', 'Akun Anda aktif kembali'],
  change_declined: [{ kind: 'adjustment', points: 5_000 }, 'The adjustment of +5,000 points was not', 'Penyesuaian +5.000 poin tidak'],
  ticket_closed: [{}, 'Your ticket was closed', 'Tiket Anda ditutup'],
  ticket_answered: [{ text: 'Sudah' }, 'Support replied to your ticket / Sudah', 'Tiket Anda sudah dibalas / Sudah'],
};

test.each(Object.entries(STORED))('a stored %s is worded in both languages', (code, [values, en, id]) => {
  const wordedIn = (language: 'en' | 'id') => Object.values(noticeIn(language, { code, values } as Notice)).join(' / ');
  expect([wordedIn('en'), wordedIn('id')]).toEqual([expect.stringContaining(en), expect.stringContaining(id)]);
});
