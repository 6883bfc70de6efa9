import type { Sign } from '../../domain/claims/oversight';
import type { InLanguages } from '../../domain/common/language';
import { formatRupiah } from '../../domain/common/money';

/** Why a person is worth a look. */
export const SIGN_WORDS: InLanguages<Record<Sign['kind'], (sign: Sign) => string>> = {
  en: {
    near_allowance: ({ count, amountIdr }) => `${count} unseen claims add up to ${formatRupiah(amountIdr)}, just under the allowance.`,
    often_near_allowance: ({ count }) => `Unseen claims stopped just under the allowance in ${count} different months.`,
    one_tenant: ({ count, tenantName }) => `${count} claims are from ${tenantName}.`,
    one_tenant_one_day: ({ count, tenantName }) => `${count} claims are from ${tenantName} on one day.`,
    consecutive_numbers: ({ count, tenantName }) => `${count} receipts from ${tenantName} have consecutive numbers.`,
    duplicates: ({ count }) => `${count} claims were for receipts that had been sent before.`,
    withdrawals: ({ count }) => `${count} claims were withdrawn before staff had decided them.`,
    corrections: ({ count }) => `Claims in review were corrected ${count} times.`,
    one_mailbox: ({ count }) => `${count} accounts on one mailbox or phone number have claimed.`,
    one_device: ({ count }) => `${count} accounts have claimed from one device.`,
    spot_check: ({ count }) => `${count === 1 ? 'One automatic approval was' : `${count} automatic approvals were`} picked at random.`,
  },
  id: {
    near_allowance: ({ count, amountIdr }) =>
      `${count} klaim yang belum dilihat berjumlah ${formatRupiah(amountIdr)}, sedikit di bawah batasnya.`,
    often_near_allowance: ({ count }) => `Klaim yang belum dilihat berhenti sedikit di bawah batas pada ${count} bulan yang berbeda.`,
    one_tenant: ({ count, tenantName }) => `${count} klaim berasal dari ${tenantName}.`,
    one_tenant_one_day: ({ count, tenantName }) => `${count} klaim berasal dari ${tenantName} dalam satu hari.`,
    consecutive_numbers: ({ count, tenantName }) => `${count} struk dari ${tenantName} nomornya berurutan.`,
    duplicates: ({ count }) => `${count} klaim memakai struk yang sudah pernah dikirim.`,
    withdrawals: ({ count }) => `${count} klaim ditarik sebelum diputuskan staf.`,
    corrections: ({ count }) => `Klaim yang sedang diperiksa diperbaiki ${count} kali.`,
    one_mailbox: ({ count }) => `${count} akun dengan email atau nomor telepon yang sama mengirim klaim.`,
    one_device: ({ count }) => `${count} akun mengirim klaim dari satu perangkat.`,
    spot_check: ({ count }) => `${count} persetujuan otomatis terpilih secara acak.`,
  },
};
