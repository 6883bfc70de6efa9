import { formatRupiah } from '../../domain/common/money';
import type { Instant, TimeZone } from '../../domain/common/time';
import type { Tier } from '../../domain/points/tiers';
import { UNDO_MINUTES } from '../../domain/vouchers/voucher';
import { FORMATS } from '../format';
import { labelsOf } from './fieldLabels';
import { pointsInEnglish, TIER_NAMES, writtenTime } from './phrases';

const en = {
  sign_in_required: 'please sign in',
  staff_only: 'for mall staff only',
  'staff_only.role': 'your role does not allow this',
  other_mall: 'you are not staff of this mall',
  other_tenant: 'you are not a cashier of this tenant',
  last_manager: "this is the mall's last manager, so make someone else a manager first",
  not_found: 'not found',
  bad_request: 'the request could not be read',
  body_too_large: (kilobytes: number) => `the request is over ${kilobytes} kB`,
  idempotency_key_reused: 'this Idempotency-Key was already used for a different request',
  changed_meanwhile: (fields: string[], contested: string[]) =>
    `someone else has just changed the ${labelsOf('en', fields)}. What you typed is kept, so check it and save again` +
    (contested.length > 0 ? `, which replaces their ${labelsOf('en', contested)}` : ''),
  too_many_requests: (minutes: number) => `too many requests, try again in ${minutes} min`,
  busy: 'the server is busy, please try again shortly',
  unavailable: 'the server could not complete this, please try again shortly',
  database_down: 'the database does not answer',
  jobs_stalled: 'receipts or other jobs are waiting and no worker is finishing them',

  image_too_large: (megabytes: number, megapixels: number) => `an image may be up to ${megabytes} MB and ${megapixels} megapixels`,
  not_an_image: 'the file is not a complete JPEG, PNG or WebP image',
  'not_an_image.heic': 'HEIC photos are not accepted, so save it as a JPEG first',
  photo_storage_unavailable: 'photos cannot be stored right now, please try again shortly',

  'invalid_contact.email': 'that is not a valid e-mail address',
  'invalid_contact.phone': 'that is not a valid phone number',
  'invalid_contact.either': 'give either an e-mail address or a phone number',
  'channel_unavailable.email': 'codes cannot be sent by e-mail, please use your phone number',
  'channel_unavailable.phone': 'codes cannot be sent by SMS, please use your e-mail address',
  code_not_sent: 'the code could not be sent, please try again',
  wrong_code: 'wrong code, please try again',
  code_expired: 'this code is no longer valid, ask for a new one',
  address_taken: 'this address belongs to another account',

  too_many_tenants: (most: number) => `a mall may have up to ${FORMATS.en.count(most)} tenants`,
  id_taken: 'another tenant has this id',
  already_an_example: 'this receipt is already an example, please use another one',

  daily_limit: (most: number) => `at most ${most} ${most === 1 ? 'receipt' : 'receipts'} can be submitted per day`,
  own_claim: 'staff cannot decide their own claim',
  already_decided: 'already decided',
  still_pending: 'this claim is still being checked',
  not_approved: 'only an approved receipt can be reversed',
  not_unseen: 'staff have already looked at this claim',
  refunded_meanwhile: (refundedIdr: number) =>
    `a colleague has just recorded a refund, and ${formatRupiah(refundedIdr)} is refunded by now`,
  'already_decided.withdrawn': 'this claim has been withdrawn',
  corrected_meanwhile: 'the member has just corrected this claim, please look at it again',
  no_corrections_left: 'this claim cannot be corrected any more, so wait for our staff or withdraw it',
  nothing_changed: 'the details are the same as before',
  nothing_to_take_up: 'this claim has already been sent again, or its photo is no longer kept',

  suspended: 'your account is suspended, please write to support',
  'suspended.holder': "this voucher cannot be used while its holder's account is suspended",
  own_account: 'staff cannot do this for their own account',
  already_suspended: 'this member is already suspended',
  not_suspended: 'this member is not suspended',
  'other_mall.suspension': 'only staff of the mall that suspended this member can reinstate them',
  unseen_changed: "this person's unseen claims have just changed, please look at them again",

  insufficient_points: 'insufficient points',
  balance_limit: (most: number) => `an adjustment cannot lift a balance above ${FORMATS.en.count(most)} points`,
  own_points: 'you cannot adjust your own points',
  earned_elsewhere: (most: number) => `you can take off at most ${pointsInEnglish(most)}, since the rest was earned at another mall`,

  needs_colleague: "you have vouched for enough of this person's points, so a colleague must confirm this claim",
  own_request: 'a colleague must confirm what you asked for',
  'already_decided.change': 'this change is no longer waiting',
  too_many_waiting: (most: number) => `${most} of your changes already wait for a colleague`,
  is_staff: 'this member is staff, so a manager must first revoke their role',
  'is_staff.suspension': 'this member is staff, so only their manager can suspend them',

  'ended.promo': 'this promo has ended',
  not_running: 'this promo is not running',
  no_voucher: 'this promo offers no voucher',
  won_by_spending: 'this voucher comes by itself once your receipts reach the amount',
  tier_locked: (tier: Tier) => `needs ${TIER_NAMES.en[tier]} membership`,

  all_gone: 'all vouchers are gone',
  already_collected: 'already collected',
  member_limit: 'already collected as often as one member may',
  below_issued: (issued: number) => `the total cannot be below the ${FORMATS.en.count(issued)} already issued`,
  unknown_code: 'no voucher has this code',
  own_voucher: 'you cannot redeem your own voucher',
  already_used: (tenant: string, at: Instant, zone: TimeZone) => `already used at ${tenant} on ${writtenTime(at, zone)}`,
  expired: 'voucher expired',
  voided: 'this voucher is void, as its holder has deleted their account',
  'voided.reversal': 'this voucher is void, as the purchase that won it was reversed',
  wrong_mall: 'not for this mall',
  wrong_tenant: (tenants: string[]) => `not for this tenant: valid at ${FORMATS.en.list(tenants)}`,
  'ended.voucher': 'this voucher is no longer offered',
  not_used_here: 'that use at this tenant is no longer on record',
  too_late_to_undo: `a use can be undone for ${UNDO_MINUTES} minutes only`,

  not_started: 'this reward is not available yet',
  'ended.reward': 'this reward has ended',
  out_of_stock: 'out of stock',
  cost_changed: (points: number) => `this reward now costs ${pointsInEnglish(points)}`,

  too_many_tickets: (most: number) => `you already have ${most} tickets that are not closed`,
  ticket_closed: 'this ticket is closed, please open a new one',
  ticket_full: (most: number) => `a ticket holds ${most} messages, please open a new one`,
};

const id: typeof en = {
  sign_in_required: 'silakan masuk terlebih dahulu',
  staff_only: 'khusus staf mal',
  'staff_only.role': 'peran Anda tidak mengizinkan tindakan ini',
  other_mall: 'Anda bukan staf mal ini',
  other_tenant: 'Anda bukan kasir tenant ini',
  last_manager: 'ini manajer terakhir mal ini, jadikan orang lain manajer terlebih dahulu',
  not_found: 'tidak ditemukan',
  bad_request: 'permintaan tidak dapat dibaca',
  body_too_large: kilobytes => `permintaan melebihi ${kilobytes} kB`,
  idempotency_key_reused: 'Idempotency-Key ini sudah dipakai untuk permintaan lain',
  changed_meanwhile: (fields, contested) =>
    `orang lain baru saja mengubah ${labelsOf('id', fields)}. Isian Anda tetap ada, periksa lalu simpan lagi` +
    (contested.length > 0 ? `, dan itu akan menimpa ${labelsOf('id', contested)} darinya` : ''),
  too_many_requests: minutes => `terlalu banyak permintaan, coba lagi dalam ${minutes} menit`,
  busy: 'server sedang sibuk, coba lagi sebentar lagi',
  unavailable: 'server belum dapat menyelesaikan permintaan ini, coba lagi sebentar lagi',
  database_down: 'basis data tidak merespons',
  jobs_stalled: 'struk atau tugas lain menunggu dan tidak ada pekerja yang menyelesaikannya',

  image_too_large: (megabytes, megapixels) => `gambar maksimal ${megabytes} MB dan ${megapixels} megapiksel`,
  not_an_image: 'file bukan gambar JPEG, PNG, atau WebP yang utuh',
  'not_an_image.heic': 'foto HEIC tidak diterima, jadi simpan dulu sebagai JPEG',
  photo_storage_unavailable: 'foto belum dapat disimpan, coba lagi sebentar lagi',

  'invalid_contact.email': 'alamat email tidak valid',
  'invalid_contact.phone': 'nomor telepon tidak valid',
  'invalid_contact.either': 'isi salah satu: alamat email atau nomor telepon',
  'channel_unavailable.email': 'kode tidak dapat dikirim lewat email, gunakan nomor telepon',
  'channel_unavailable.phone': 'kode tidak dapat dikirim lewat SMS, gunakan alamat email',
  code_not_sent: 'kode gagal dikirim, silakan coba lagi',
  wrong_code: 'kode salah, silakan coba lagi',
  code_expired: 'kode ini sudah tidak berlaku, minta kode baru',
  address_taken: 'alamat ini sudah dipakai akun lain',

  too_many_tenants: most => `satu mal maksimal memiliki ${FORMATS.id.count(most)} tenant`,
  id_taken: 'id ini sudah dipakai tenant lain',
  already_an_example: 'struk ini sudah menjadi contoh, silakan gunakan struk lain',

  daily_limit: most => `maksimal ${most} struk dapat dikirim per hari`,
  own_claim: 'staf tidak boleh memutuskan klaimnya sendiri',
  already_decided: 'klaim ini sudah diputuskan',
  still_pending: 'klaim ini masih diperiksa',
  not_approved: 'hanya struk yang disetujui yang dapat dibatalkan',
  not_unseen: 'klaim ini sudah dilihat oleh staf',
  refunded_meanwhile: refundedIdr => `rekan Anda baru saja mencatat refund, dan kini ${formatRupiah(refundedIdr)} sudah dikembalikan`,
  'already_decided.withdrawn': 'klaim ini sudah ditarik',
  corrected_meanwhile: 'member baru saja memperbaiki klaim ini, silakan periksa kembali',
  no_corrections_left: 'klaim ini tidak bisa diperbaiki lagi, jadi tunggu keputusan staf atau tarik klaimnya',
  nothing_changed: 'datanya masih sama seperti sebelumnya',
  nothing_to_take_up: 'klaim ini sudah dikirim ulang, atau fotonya tidak lagi disimpan',

  suspended: 'akun Anda ditangguhkan, silakan hubungi layanan bantuan',
  'suspended.holder': 'voucher ini tidak dapat dipakai selama akun pemiliknya ditangguhkan',
  own_account: 'staf tidak boleh melakukan ini pada akunnya sendiri',
  already_suspended: 'member ini sudah ditangguhkan',
  not_suspended: 'member ini tidak sedang ditangguhkan',
  'other_mall.suspension': 'hanya staf mal yang menangguhkan member ini yang dapat mengaktifkannya kembali',
  unseen_changed: 'daftar klaim orang ini baru saja berubah, silakan periksa lagi',

  insufficient_points: 'poin tidak cukup',
  balance_limit: most => `penyesuaian tidak dapat membuat saldo melebihi ${FORMATS.id.count(most)} poin`,
  own_points: 'Anda tidak dapat menyesuaikan poin sendiri',
  earned_elsewhere: most => `Anda hanya dapat mengurangi ${FORMATS.id.count(most)} poin, karena sisanya didapat di mal lain`,

  needs_colleague: 'batas poin yang Anda setujui untuk orang ini tercapai, jadi klaim ini harus dikonfirmasi rekan lain',
  own_request: 'permintaan Anda harus dikonfirmasi oleh rekan lain',
  'already_decided.change': 'perubahan ini tidak lagi menunggu konfirmasi',
  too_many_waiting: most => `${most} perubahan Anda masih menunggu konfirmasi rekan`,
  is_staff: 'member ini adalah staf, jadi manajer harus mencabut perannya terlebih dahulu',
  'is_staff.suspension': 'member ini adalah staf, jadi hanya manajernya yang dapat menangguhkannya',

  'ended.promo': 'promo ini sudah berakhir',
  not_running: 'promo ini tidak sedang berjalan',
  no_voucher: 'promo ini tidak menyediakan voucher',
  won_by_spending: 'voucher ini diberikan otomatis setelah struk Anda mencapai target belanja',
  tier_locked: tier => `perlu keanggotaan ${TIER_NAMES.id[tier]}`,

  all_gone: 'voucher sudah habis',
  already_collected: 'sudah diambil',
  member_limit: 'batas penukaran per member sudah tercapai',
  below_issued: issued => `jumlah total tidak boleh kurang dari ${FORMATS.id.count(issued)} yang sudah diterbitkan`,
  unknown_code: 'kode voucher tidak dikenal',
  own_voucher: 'Anda tidak dapat menukarkan voucher milik sendiri',
  already_used: (tenant, at, zone) => `sudah dipakai di ${tenant} pada ${writtenTime(at, zone)}`,
  expired: 'voucher kedaluwarsa',
  voided: 'voucher ini tidak berlaku karena pemiliknya telah menghapus akun',
  'voided.reversal': 'voucher ini tidak berlaku karena belanja yang menghasilkannya dibatalkan',
  wrong_mall: 'tidak berlaku di mal ini',
  wrong_tenant: tenants => `tidak berlaku di tenant ini: berlaku di ${FORMATS.id.list(tenants)}`,
  'ended.voucher': 'voucher ini tidak lagi ditawarkan',
  not_used_here: 'pemakaian di tenant ini sudah tidak tercatat',
  too_late_to_undo: `pemakaian hanya dapat dibatalkan dalam ${UNDO_MINUTES} menit`,

  not_started: 'hadiah ini belum tersedia',
  'ended.reward': 'masa penukaran hadiah ini sudah berakhir',
  out_of_stock: 'stok habis',
  cost_changed: points => `hadiah ini sekarang seharga ${FORMATS.id.count(points)} poin`,

  too_many_tickets: most => `Anda sudah punya ${most} tiket yang belum ditutup`,
  ticket_closed: 'tiket ini sudah ditutup, silakan buat tiket baru',
  ticket_full: most => `satu tiket memuat ${most} pesan, silakan buat tiket baru`,
};

/** By the API's `code`. Where one code has several wordings, a dot follows it. */
export const REFUSALS = { en, id };
