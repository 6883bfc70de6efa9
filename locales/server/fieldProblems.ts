import type { Language } from '../../domain/common/language';
import { formatRupiah } from '../../domain/common/money';
import { FORMATS } from '../format';
import { labelOf as label } from './fieldLabels';

const figure = (language: Language, field: string, value: number) =>
  field.endsWith('Idr') ? formatRupiah(value) : FORMATS[language][Number.isInteger(value) ? 'count' : 'decimal'](value);

const en = {
  invalid: (field: string) => `check the ${label('en', field)}, which could not be accepted`,
  unknown_part: (field: string, part: string) => `check the ${label('en', field)}: there is no “${part}”`,
  missing: (field: string) => `please provide the ${label('en', field)}`,
  too_short: (field: string, least: number) => `check the ${label('en', field)}: use at least ${FORMATS.en.count(least)} characters`,
  too_long: (field: string, most: number) => `check the ${label('en', field)}: use at most ${FORMATS.en.count(most)} characters`,
  too_few: (field: string, least: number) => `check the ${label('en', field)}: choose at least ${FORMATS.en.count(least)}`,
  too_many: (field: string, most: number) => `check the ${label('en', field)}: choose at most ${FORMATS.en.count(most)}`,
  too_small: (field: string, least: number) => `check the ${label('en', field)}: enter ${figure('en', field, least)} or more`,
  too_big: (field: string, most: number) => `check the ${label('en', field)}: enter ${figure('en', field, most)} or less`,

  key_too_long: (most: number) => `an Idempotency-Key has at most ${most} characters`,
  ends_before_start: 'the end must come after the start',
  born_in_future: 'the birth date cannot be in the future',
  cashier_needs_tenant: 'a cashier needs a tenant',
  not_this_malls_tenant: 'this mall has no such tenant',
  refund_too_large: (leftIdr: number) => `the refund cannot be more than the ${formatRupiah(leftIdr)} that is left of this receipt`,
  refund_for_other_reason: 'only a refund can reverse part of a receipt',
  no_such_mall: 'there is no such mall',
  no_such_floor: 'the mall has no such floor',
  no_such_tenant: 'there is no such tenant',
  no_such_logo: 'the logo was not found, please upload it again',
  no_such_artwork: 'the image was not found, please upload it again',
  no_such_template: 'there is no such voucher template',
  not_on_mall_plan: "that place is not on this mall's floor plan",
  not_on_floor_plan: "that place is not on this floor's plan",
  tenant_cannot_move: 'a tenant cannot move to another mall',
  too_many_aliases: (most: number) => `a tenant has at most ${most} other names`,
  name_of_another_tenant: (tenant: string) =>
    `that is the name of ${tenant}, another tenant of this mall, so it can't be kept for this one`,
  tenant_outside_malls: 'a tenant that you chose is in none of the chosen malls',
  tenant_has_left: 'that tenant is archived',
  template_not_valid_at: (mall: string) => `the voucher is not valid at ${mall}, so add that mall to the voucher or leave it out here`,
  template_promised: (offer: string) => `“${offer}” offers this voucher in a mall that you left out, so change or end that first`,
  spending_needs_voucher: 'spend-and-get needs a voucher to give',
  scope_needs_earning: 'only a promo that pays on receipts can be limited to some of them',
  rule_in_use: 'members have taken part, so the kind of promo and the amount to spend stay as they are. Copy it instead',
  budget_spent: (given: number) => `the budget cannot be below the ${FORMATS.en.count(given)} points already given`,
  not_your_record: 'that is not one of your receipts or vouchers',
};

const id: typeof en = {
  invalid: field => `periksa ${label('id', field)}: isiannya tidak valid`,
  unknown_part: (field, part) => `periksa ${label('id', field)}: “${part}” tidak dikenal`,
  missing: field => `lengkapi ${label('id', field)} terlebih dahulu`,
  too_short: (field, least) => `periksa ${label('id', field)}: gunakan minimal ${FORMATS.id.count(least)} karakter`,
  too_long: (field, most) => `periksa ${label('id', field)}: gunakan maksimal ${FORMATS.id.count(most)} karakter`,
  too_few: (field, least) => `periksa ${label('id', field)}: pilih minimal ${FORMATS.id.count(least)}`,
  too_many: (field, most) => `periksa ${label('id', field)}: pilih maksimal ${FORMATS.id.count(most)}`,
  too_small: (field, least) => `periksa ${label('id', field)}: isi minimal ${figure('id', field, least)}`,
  too_big: (field, most) => `periksa ${label('id', field)}: isi maksimal ${figure('id', field, most)}`,

  key_too_long: most => `Idempotency-Key maksimal ${most} karakter`,
  ends_before_start: 'waktu selesai harus setelah waktu mulai',
  born_in_future: 'tanggal lahir tidak boleh di masa depan',
  cashier_needs_tenant: 'kasir harus memiliki tenant',
  not_this_malls_tenant: 'tenant tersebut tidak ada di mal ini',
  refund_too_large: leftIdr => `refund tidak boleh melebihi ${formatRupiah(leftIdr)} yang tersisa dari struk ini`,
  refund_for_other_reason: 'hanya refund yang dapat membatalkan sebagian struk',
  no_such_mall: 'mal tidak ditemukan',
  no_such_floor: 'lantai ini tidak ada di mal',
  no_such_tenant: 'tenant tidak ditemukan',
  no_such_logo: 'logo tidak ditemukan, silakan unggah lagi',
  no_such_artwork: 'gambar tidak ditemukan, silakan unggah lagi',
  no_such_template: 'templat voucher tidak ditemukan',
  not_on_mall_plan: 'tempat itu tidak ada di denah mal ini',
  not_on_floor_plan: 'tempat itu tidak ada di denah lantai ini',
  tenant_cannot_move: 'tenant tidak dapat dipindahkan ke mal lain',
  too_many_aliases: most => `maksimal ${most} nama lain per tenant`,
  name_of_another_tenant: tenant => `itu nama ${tenant}, tenant lain di mal ini, sehingga tidak dapat dipakai untuk tenant ini`,
  tenant_outside_malls: 'ada tenant pilihan Anda yang tidak berada di mal yang dipilih',
  tenant_has_left: 'tenant itu sudah diarsipkan',
  template_not_valid_at: mall => `voucher itu tidak berlaku di ${mall}, jadi tambahkan mal itu ke voucher atau hapus pilihannya di sini`,
  template_promised: offer => `“${offer}” menawarkan voucher ini di mal yang Anda hapus, jadi ubah atau akhiri dulu penawaran itu`,
  spending_needs_voucher: 'promo belanja berhadiah memerlukan voucher',
  scope_needs_earning: 'hanya promo yang memberi bonus pada struk yang dapat dibatasi ke struk tertentu',
  rule_in_use: 'sudah ada member yang ikut, jadi jenis promo dan target belanjanya tidak dapat diubah. Salin promo ini saja',
  budget_spent: given => `anggaran tidak boleh kurang dari ${FORMATS.id.count(given)} poin yang sudah diberikan`,
  not_your_record: 'itu bukan struk atau voucher Anda',
};

/** Why a request's field is refused. Each is a whole sentence that never spells the field's name. */
export const FIELD_PROBLEMS = { en, id };
