const en = {
  'receipt.approve': 'Approved a claim',
  'receipt.reject': 'Rejected a claim',
  'receipt.confirm': 'Confirmed an automatic approval',
  'receipt.reverse': 'Reversed or refunded a claim',
  'points.adjust': 'Adjusted points',

  'change.ask': 'Asked a colleague to confirm a change',
  'change.confirm': 'Confirmed a colleague’s change',
  'change.decline': 'Declined a change',

  'member.search': 'Searched for members',
  'member.view': 'Looked up a member',
  'member.correct': 'Corrected a member’s details',
  'member.move': 'Moved an account to a new number or address',
  'member.delete': 'Recorded a deletion request',
  'member.look': 'Checked a member and found nothing wrong',
  'member.suspend': 'Suspended a member',
  'member.reinstate': 'Reinstated a member',

  'staff.grant': 'Gave a staff role',
  'staff.revoke': 'Revoked a staff role',
  'reviewer.code': 'Made a sign-in code for a store’s reviewer',
  'reviewer.revoke': 'Revoked a reviewer’s code',

  'ticket.answer': 'Answered a ticket',
  'ticket.close': 'Closed a ticket',

  'voucher.redeem': 'Used a voucher',
  'voucher.undo': 'Undid the use of a voucher',
  'voucher_template.create': 'Created a voucher template',
  'voucher_template.update': 'Changed a voucher template',

  'promo.create': 'Created a promo',
  'promo.update': 'Changed a promo',
  'promo.publish': 'Published a promo',
  'promo.withdraw': 'Withdrew a promo',
  'promo.end': 'Ended a promo',
  'promo.archive': 'Archived a promo',

  'reward.create': 'Created a reward',
  'reward.update': 'Changed a reward',
  'reward.archive': 'Archived a reward',

  'event.create': 'Created an event',
  'event.update': 'Changed an event',
  'event.archive': 'Archived an event',

  'tenant.create': 'Added a tenant',
  'tenant.update': 'Changed a tenant',
  'till.specimen': 'Added a specimen of a till',
  'till.forget': 'Removed a learnt till',
  'tenants.import': 'Imported tenants',
  'mall.import': 'Imported a mall',
  'members.import': 'Imported members',

  'news.send': 'Sent news',
  'media.upload': 'Uploaded an image',
};

/** All that the audit log can record, so nothing is recorded that it couldn't put in words. */
export type AuditAction = keyof typeof en;

const id: Record<AuditAction, string> = {
  'receipt.approve': 'Menyetujui klaim',
  'receipt.reject': 'Menolak klaim',
  'receipt.confirm': 'Mengonfirmasi persetujuan otomatis',
  'receipt.reverse': 'Membatalkan klaim atau mencatat pengembalian dana',
  'points.adjust': 'Menyesuaikan poin',

  'change.ask': 'Meminta konfirmasi rekan atas perubahan',
  'change.confirm': 'Mengonfirmasi perubahan rekan',
  'change.decline': 'Menolak perubahan',

  'member.search': 'Mencari member',
  'member.view': 'Melihat data member',
  'member.correct': 'Memperbaiki data member',
  'member.move': 'Memindahkan akun ke nomor atau email baru',
  'member.delete': 'Mencatat permintaan penghapusan',
  'member.look': 'Memeriksa member dan tidak menemukan masalah',
  'member.suspend': 'Menangguhkan member',
  'member.reinstate': 'Memulihkan member',

  'staff.grant': 'Memberikan peran staf',
  'staff.revoke': 'Mencabut peran staf',
  'reviewer.code': 'Membuat kode masuk untuk peninjau toko aplikasi',
  'reviewer.revoke': 'Mencabut kode peninjau',

  'ticket.answer': 'Menjawab tiket',
  'ticket.close': 'Menutup tiket',

  'voucher.redeem': 'Memakai voucher',
  'voucher.undo': 'Membatalkan pemakaian voucher',
  'voucher_template.create': 'Membuat templat voucher',
  'voucher_template.update': 'Mengubah templat voucher',

  'promo.create': 'Membuat promo',
  'promo.update': 'Mengubah promo',
  'promo.publish': 'Menerbitkan promo',
  'promo.withdraw': 'Menarik promo',
  'promo.end': 'Mengakhiri promo',
  'promo.archive': 'Mengarsipkan promo',

  'reward.create': 'Membuat hadiah',
  'reward.update': 'Mengubah hadiah',
  'reward.archive': 'Mengarsipkan hadiah',

  'event.create': 'Membuat acara',
  'event.update': 'Mengubah acara',
  'event.archive': 'Mengarsipkan acara',

  'tenant.create': 'Menambahkan tenant',
  'tenant.update': 'Mengubah tenant',
  'till.specimen': 'Menambahkan struk sampel',
  'till.forget': 'Menghapus mesin kasir yang dikenali',
  'tenants.import': 'Mengimpor tenant',
  'mall.import': 'Mengimpor mal',
  'members.import': 'Mengimpor member',

  'news.send': 'Mengirim berita',
  'media.upload': 'Mengunggah gambar',
};

export const AUDIT_ACTIONS = { en, id };
