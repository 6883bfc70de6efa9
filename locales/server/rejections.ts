import type { NoteCode, RejectCode, StaffReason } from '../../domain/claims/rejection';
import type { InLanguages, Language } from '../../domain/common/language';
import { formatRupiah } from '../../domain/common/money';
import type { ClaimTerms } from '../../domain/programme/limits';
import { FORMATS } from '../format';

/** The reasons that staff give with one tap. The review desk shows them as the member will read them. */
export const PRESET_WORDS: InLanguages<Record<NoteCode, string>> = {
  en: {
    photo_unclear: 'the photo is too unclear to read',
    not_a_receipt: "the photo is not of the shop's original receipt",
    details_differ: 'the details entered do not match the receipt',
    other_shop: 'the receipt is not from a tenant of this mall',
    claimed_before: 'this receipt has been claimed before',
    not_paid: 'the receipt shows an unpaid or cancelled purchase',
    not_a_purchase: 'returns, top-ups, bill payments and gift cards do not earn points',
    refunded: 'the purchase was refunded',
    partly_refunded: 'part of the purchase was refunded',
    not_genuine: 'the shop could not confirm this purchase',
    someone_elses: 'this receipt belongs to another shopper',
    brought_over: 'Brought over from the earlier member program',
    expired_early: 'They expired too early, by our mistake',
  },
  id: {
    photo_unclear: 'foto struk kurang jelas sehingga tidak terbaca',
    not_a_receipt: 'foto bukan struk asli dari toko',
    details_differ: 'data yang diisi tidak sesuai dengan struk',
    other_shop: 'struk bukan dari tenant di mal ini',
    claimed_before: 'struk ini sudah pernah diklaim',
    not_paid: 'struk menunjukkan transaksi yang belum dibayar atau batal',
    not_a_purchase: 'retur, isi saldo, pembayaran tagihan, dan kartu hadiah tidak mendapat poin',
    refunded: 'pembelian telah dikembalikan (refund)',
    partly_refunded: 'sebagian pembelian telah dikembalikan (refund)',
    not_genuine: 'toko tidak dapat mengonfirmasi transaksi ini',
    someone_elses: 'struk ini milik pembeli lain',
    brought_over: 'Dipindahkan dari program member sebelumnya',
    expired_early: 'Hangus terlalu cepat karena kesalahan kami',
  },
};

export const REJECT_WORDS: InLanguages<(terms: ClaimTerms) => Record<RejectCode, string>> = {
  en: ({ claimWindowDays, minTotalIdr }) => ({
    ...PRESET_WORDS.en,
    tenant_not_in_mall: 'the tenant does not belong to the chosen mall',
    tenant_not_earning: 'receipts from this tenant do not earn points',
    future_date: 'the purchase date is in the future',
    too_old: `receipts must be submitted within ${FORMATS.en.days(claimWindowDays)} of the purchase date`,
    below_minimum: `the minimum amount is ${formatRupiah(minTotalIdr)}`,
    already_submitted: 'already submitted',
    withdrawn: 'the claim was withdrawn',
    account_deleted: 'the account was deleted before a decision',
  }),
  id: ({ claimWindowDays, minTotalIdr }) => ({
    ...PRESET_WORDS.id,
    tenant_not_in_mall: 'tenant tidak berada di mal yang dipilih',
    tenant_not_earning: 'struk dari tenant ini tidak mendapat poin',
    future_date: 'tanggal belanja tidak boleh setelah hari ini',
    too_old: `struk harus dikirim paling lambat ${FORMATS.id.days(claimWindowDays)} setelah tanggal belanja`,
    below_minimum: `minimum belanja adalah ${formatRupiah(minTotalIdr)}`,
    already_submitted: 'struk ini sudah pernah dikirim',
    withdrawn: 'klaim telah ditarik',
    account_deleted: 'akun dihapus sebelum ada keputusan',
  }),
};

/** Our words, what staff typed, or the one followed by the other. */
export const withTyped = (words: string | null, typed: string | null) => [words, typed].filter(Boolean).join(': ');

export const staffReasonIn = (language: Language, { preset, typed }: StaffReason<NoteCode>) =>
  withTyped(preset && PRESET_WORDS[language][preset], typed);
