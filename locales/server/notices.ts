import type { StaffReason } from '../../domain/claims/rejection';
import type { InLanguages, Language } from '../../domain/common/language';
import { formatRupiah } from '../../domain/common/money';
import type { TimeZone } from '../../domain/common/time';
import type { Confirmation } from '../../domain/members/confirmation';
import { type Tier, TIER_MONTHS } from '../../domain/points/tiers';
import { FORMATS } from '../format';
import { pointsInEnglish, TIER_NAMES, writtenTime } from './phrases';
import { staffReasonIn } from './rejections';

interface AboutPromo {
  title: string;
  excerpt: string;
}

interface AboutEvent {
  title: string;
  startsAt: string;
  zone: TimeZone;
  place: string;
  mall: string;
  /** The event's as it was told, and 0 where it is missing. */
  revision?: number;
}

type AboutChangedEvent = AboutEvent & { endsAt: string };

interface AboutReceipt {
  amountIdr: number;
  tenant: string;
}

interface Owing {
  owed?: number;
}

/** The values of each kind of notification. Inboxes hold these codes and values, so neither is ever renamed or dropped. */
export interface NoticeValues {
  promo_new: AboutPromo;
  promo_ending: AboutPromo;
  event_major: AboutEvent;
  event_of_interest: AboutEvent;
  event_moved: AboutChangedEvent;
  event_cancelled: AboutEvent;
  voucher_expiring: { title: string; validUntil: string; zone: TimeZone };
  news: { title: InLanguages; body: InLanguages };
  tier_gained: { tier: Tier; threshold: number };
  tier_lost: { from: Tier; to: Tier; threshold: number };
  points_expiring: { points: number; lastUsableOn: string };
  receipt_approved: AboutReceipt & { points: number; repaid?: number; bonuses?: { title: string; points: number }[] };
  voucher_won: { title: string; promo: string };
  voucher_voided: { title: string };
  receipt_rejected: AboutReceipt & StaffReason;
  receipt_reversed: AboutReceipt & StaffReason & Owing;
  /** `points` is what the receipt still earns. */
  receipt_refunded: AboutReceipt & Owing & { refundIdr: number; points: number };
  receipt_freed: AboutReceipt;
  account_suspended: { reason: string };
  account_reinstated: { reason?: string };
  change_declined: Pick<Confirmation, 'kind' | 'points'>;
  ticket_answered: { text: string };
  ticket_closed: object;
}

type Code = keyof NoticeValues;
export type Notice<Of extends Code = Code> = { [C in Of]: { code: C; values: NoticeValues[C] } }[Of];
type Wordings = { [C in Code]: (values: NoticeValues[C]) => [title: string, body: string] };

const whenAndWhere = (language: Language, { startsAt, zone, place, mall }: AboutEvent) =>
  `${FORMATS[language].dateTime(startsAt, zone)} · ${place}, ${mall}`;

const newWhenAndWhere = (language: Language, { startsAt, endsAt, zone, place, mall }: AboutChangedEvent) =>
  `${FORMATS[language].range(startsAt, endsAt, zone)} · ${place}, ${mall}`;

const yourReceipt = ({ amountIdr, tenant }: AboutReceipt) => `Your ${formatRupiah(amountIdr)} receipt from ${tenant}`;
const strukDari = ({ amountIdr, tenant }: AboutReceipt) => `Struk ${formatRupiah(amountIdr)} dari ${tenant}`;

/** Adds a sentence about these points, when there are any. */
const andIfAny = (text: string, points: number | undefined, sentence: (points: number) => string) =>
  points ? `${text.replace(/\.$/, '')}. ${sentence(points)}` : text;

function andBonuses(language: Language, text: string, { bonuses = [] }: NoticeValues['receipt_approved']): string {
  const [includes, from] = language === 'id' ? ['Sudah termasuk', 'dari'] : ['That includes', 'from'];
  const named = bonuses.map(({ title, points }) => `${FORMATS[language].signed(points)} ${from} ${title}`);
  return named.length > 0 ? `${text} ${includes} ${FORMATS[language].list(named)}.` : text;
}

const youOwe = (points: number) => `Your balance was ${pointsInEnglish(points)} short, which your next points will pay off.`;
const saldoKurang = (points: number) => `Saldo Anda kurang ${FORMATS.id.count(points)} poin, yang akan dilunasi dari poin berikutnya.`;

const en: Wordings = {
  promo_new: ({ title, excerpt }) => [`New promo: ${title}`, excerpt],
  promo_ending: ({ title, excerpt }) => [`Limited time: ${title}`, excerpt],
  event_major: event => [`Don’t miss: ${event.title}`, whenAndWhere('en', event)],
  event_of_interest: event => [`For you: ${event.title}`, whenAndWhere('en', event)],
  event_moved: event => [
    `New time or place: ${event.title}`,
    `Now ${newWhenAndWhere('en', event)}. If it is in your calendar, change it there.`,
  ],
  event_cancelled: ({ title, mall }) => [
    `Cancelled: ${title}`,
    `${mall} has cancelled this event. If it is in your calendar, remove it there.`,
  ],
  voucher_expiring: ({ title, validUntil, zone }) => ['Your voucher expires soon', `Use “${title}” by ${writtenTime(validUntil, zone)}.`],
  news: ({ title, body }) => [title.en, body.en],
  tier_gained: ({ tier, threshold }) => [
    `Welcome to ${TIER_NAMES.en[tier]}`,
    `You have earned ${pointsInEnglish(threshold)} or more in the last ${TIER_MONTHS} months.`,
  ],
  tier_lost: ({ from, to, threshold }) => [
    `Your tier is now ${TIER_NAMES.en[to]}`,
    `${TIER_NAMES.en[from]} needs ${pointsInEnglish(threshold)} from receipts in ${TIER_MONTHS} months. Scan your receipts to get it back.`,
  ],
  points_expiring: ({ points, lastUsableOn }) => [
    `${FORMATS.en.count(points)} of your points will expire soon`,
    `Redeem them by ${FORMATS.en.date(lastUsableOn, 'D MMMM YYYY')}.`,
  ],
  receipt_approved: receipt => [
    `You earned ${pointsInEnglish(receipt.points)}`,
    andIfAny(
      andBonuses('en', `${yourReceipt(receipt)} was approved.`, receipt),
      receipt.repaid,
      points => `${pointsInEnglish(points)} went toward what you owed.`
    ),
  ],
  voucher_won: ({ title, promo }) => ['You won a voucher', `“${title}” is in My vouchers, from ${promo}.`],
  voucher_voided: ({ title }) => ['A voucher was taken back', `The spending that won “${title}” was refunded or reversed.`],
  receipt_rejected: receipt => ['Receipt not accepted', `${yourReceipt(receipt)} was rejected: ${staffReasonIn('en', receipt)}`],
  receipt_reversed: receipt => [
    'Receipt reversed',
    andIfAny(`${yourReceipt(receipt)} no longer earns points: ${staffReasonIn('en', receipt)}`, receipt.owed, youOwe),
  ],
  receipt_refunded: ({ refundIdr, points, owed, ...receipt }) => [
    'Receipt partly refunded',
    andIfAny(`${yourReceipt(receipt)} now earns ${pointsInEnglish(points)}, after a refund of ${formatRupiah(refundIdr)}.`, owed, youOwe),
  ],
  receipt_freed: receipt => [
    'You can claim your receipt now',
    `${yourReceipt(receipt)} is no longer held by another claim. Send it again, and the day you first sent it counts.`,
  ],
  account_suspended: ({ reason }) => ['Your account is suspended', reason],
  account_reinstated: ({ reason }) => ['Your account is active again', reason || 'You can claim receipts, redeem points and use vouchers.'],
  change_declined: ({ kind, points }) => [
    'A change that you asked for was declined',
    points === 0 ? 'The member’s account stays as it was.' : `The ${kind} of ${FORMATS.en.signed(points)} points was not posted.`,
  ],
  ticket_answered: ({ text }) => ['Support replied to your ticket', text],
  ticket_closed: () => ['Your ticket was closed', 'If you still need help, reply to reopen it.'],
};

const id: Wordings = {
  promo_new: ({ title, excerpt }) => [`Promo baru: ${title}`, excerpt],
  promo_ending: ({ title, excerpt }) => [`Waktu terbatas: ${title}`, excerpt],
  event_major: event => [`Jangan lewatkan: ${event.title}`, whenAndWhere('id', event)],
  event_of_interest: event => [`Untuk Anda: ${event.title}`, whenAndWhere('id', event)],
  event_moved: event => [
    `Waktu atau tempat berubah: ${event.title}`,
    `Menjadi ${newWhenAndWhere('id', event)}. Jika ada di kalender Anda, ubah juga di sana.`,
  ],
  event_cancelled: ({ title, mall }) => [
    `Dibatalkan: ${title}`,
    `${mall} membatalkan acara ini. Jika ada di kalender Anda, hapus juga di sana.`,
  ],
  voucher_expiring: ({ title, validUntil, zone }) => [
    'Voucher Anda segera berakhir',
    `Pakai “${title}” sebelum ${writtenTime(validUntil, zone)}.`,
  ],
  news: ({ title, body }) => [title.id, body.id],
  tier_gained: ({ tier, threshold }) => [
    `Selamat, Anda kini ${TIER_NAMES.id[tier]}`,
    `Anda telah mengumpulkan sedikitnya ${FORMATS.id.count(threshold)} poin dalam ${TIER_MONTHS} bulan terakhir.`,
  ],
  tier_lost: ({ from, to, threshold }) => [
    `Level Anda kini ${TIER_NAMES.id[to]}`,
    `${TIER_NAMES.id[from]} memerlukan ${FORMATS.id.count(threshold)} poin dari struk dalam ${TIER_MONTHS} bulan. Pindai struk Anda untuk meraihnya lagi.`,
  ],
  points_expiring: ({ points, lastUsableOn }) => [
    `${FORMATS.id.count(points)} poin Anda segera hangus`,
    `Tukarkan paling lambat ${FORMATS.id.date(lastUsableOn, 'D MMMM YYYY')}.`,
  ],
  receipt_approved: receipt => [
    `Anda mendapat ${FORMATS.id.count(receipt.points)} poin`,
    andIfAny(
      andBonuses('id', `${strukDari(receipt)} telah disetujui.`, receipt),
      receipt.repaid,
      points => `${FORMATS.id.count(points)} poin dipakai untuk membayar utang poin Anda.`
    ),
  ],
  voucher_won: ({ title, promo }) => ['Anda mendapat voucher', `“${title}” sudah ada di Voucher saya, dari ${promo}.`],
  voucher_voided: ({ title }) => ['Voucher ditarik kembali', `Belanja yang menghasilkan “${title}” telah dikembalikan atau dibatalkan.`],
  receipt_rejected: receipt => ['Struk ditolak', `${strukDari(receipt)} ditolak: ${staffReasonIn('id', receipt)}`],
  receipt_reversed: receipt => [
    'Struk dibatalkan',
    andIfAny(`${strukDari(receipt)} tidak lagi mendapat poin: ${staffReasonIn('id', receipt)}`, receipt.owed, saldoKurang),
  ],
  receipt_refunded: ({ refundIdr, points, owed, ...receipt }) => [
    'Sebagian belanja dikembalikan',
    andIfAny(
      `${strukDari(receipt)} kini mendapat ${FORMATS.id.count(points)} poin, setelah refund ${formatRupiah(refundIdr)}.`,
      owed,
      saldoKurang
    ),
  ],
  receipt_freed: receipt => [
    'Struk Anda kini dapat diklaim',
    `${strukDari(receipt)} tidak lagi dipakai klaim lain. Kirim ulang, dan tanggal kiriman pertama Anda yang dihitung.`,
  ],
  account_suspended: ({ reason }) => ['Akun Anda ditangguhkan', reason],
  account_reinstated: ({ reason }) => [
    'Akun Anda aktif kembali',
    reason || 'Anda dapat mengklaim struk, menukar poin, dan memakai voucher lagi.',
  ],
  change_declined: ({ kind, points }) => [
    'Perubahan yang Anda minta ditolak',
    points === 0
      ? 'Akun member tetap seperti semula.'
      : `${kind === 'approval' ? 'Persetujuan' : 'Penyesuaian'} ${FORMATS.id.signed(points)} poin tidak dibukukan.`,
  ],
  ticket_answered: ({ text }) => ['Tiket Anda sudah dibalas', text],
  ticket_closed: () => ['Tiket Anda ditutup', 'Jika masih perlu bantuan, balas untuk membukanya lagi.'],
};

export function noticeIn<C extends Code>(language: Language, { code, values }: Notice<C>): { title: string; body: string } {
  const [title, body] = { en, id }[language][code](values);
  return { title, body };
}
