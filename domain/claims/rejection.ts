import type { InLanguages } from '../common/language';
import { formatRupiah } from '../common/money';
import { CLAIM_WINDOW_DAYS, MIN_TOTAL_IDR, REFUSAL_CODES } from './claim';

/** The reasons that staff can give with one tap. The member reads them in their own language. */
export const REJECT_PRESETS = ['photo_unclear', 'not_a_receipt', 'details_differ', 'other_shop', 'claimed_before', 'not_paid'] as const;
export const REVERSE_PRESETS = ['refunded', 'claimed_before', 'not_genuine'] as const;
export const PRESETS = [...REJECT_PRESETS, 'refunded', 'not_genuine'] as const;
export type Preset = (typeof PRESETS)[number];

export const REJECT_CODES = [...REFUSAL_CODES, ...PRESETS, 'account_deleted'] as const;
export type RejectCode = (typeof REJECT_CODES)[number];

export const REJECT_WORDS: Record<RejectCode, InLanguages> = {
  tenant_not_in_mall: { en: 'the tenant does not belong to the chosen mall', id: 'tenant tidak berada di mal yang dipilih' },
  future_date: { en: 'the purchase date is in the future', id: 'tanggal belanja tidak boleh setelah hari ini' },
  too_old: {
    en: `receipts must be submitted within ${CLAIM_WINDOW_DAYS} days of the purchase date`,
    id: `struk harus dikirim paling lambat ${CLAIM_WINDOW_DAYS} hari setelah tanggal belanja`,
  },
  below_minimum: {
    en: `the minimum amount is IDR ${MIN_TOTAL_IDR.toLocaleString('en-US')}`,
    id: `minimum belanja adalah ${formatRupiah(MIN_TOTAL_IDR)}`,
  },
  already_submitted: { en: 'already submitted', id: 'struk ini sudah pernah dikirim' },
  photo_unclear: { en: 'the photo is too unclear to read', id: 'foto struk kurang jelas sehingga tidak terbaca' },
  not_a_receipt: { en: "the photo is not of the shop's original receipt", id: 'foto bukan struk asli dari toko' },
  details_differ: { en: 'the details entered do not match the receipt', id: 'data yang diisi tidak sesuai dengan struk' },
  other_shop: { en: 'the receipt is not from a tenant of this mall', id: 'struk bukan dari tenant di mal ini' },
  claimed_before: { en: 'this receipt has been claimed before', id: 'struk ini sudah pernah diklaim' },
  not_paid: { en: 'the receipt shows an unpaid or cancelled purchase', id: 'struk menunjukkan transaksi yang belum dibayar atau batal' },
  refunded: { en: 'the purchase was refunded', id: 'pembelian telah dikembalikan (refund)' },
  not_genuine: { en: 'the shop could not confirm this purchase', id: 'toko tidak dapat mengonfirmasi transaksi ini' },
  account_deleted: { en: 'the account was deleted before a decision', id: 'akun dihapus sebelum ada keputusan' },
};

/** The code's words, what staff typed, or the one followed by the other. */
export function rejectionIn(code: RejectCode | null, typed: string | null): InLanguages {
  const words = code && REJECT_WORDS[code];
  return { en: [words?.en, typed].filter(Boolean).join(': '), id: [words?.id, typed].filter(Boolean).join(': ') };
}
