import type { office as en } from '../en/office';

export const office: typeof en = {
  address: 'Email atau nomor telepon',
  team: {
    search: 'Nama, peran, atau tenant',
    add: 'Tambah staf',
    addressHint: 'Dipakai untuk masuk, seperti member lain.',
    role: 'Peran',
    may: {
      manager: 'Semua fitur, termasuk mengelola tim.',
      desk: 'Klaim, member, poin, tiket, dan voucher.',
      marketing: 'Promo, hadiah, acara, tenant, dan berita. Tanpa data member.',
      cashier: 'Hanya voucher di satu tenant.',
      auditor: 'Membaca laporan dan log audit.',
    },
    revoke: 'Cabut peran ini',
    revokeQuestion: 'Cabut peran ini?',
    revokeMessage: 'Berlaku saat ini juga. Ia tetap menjadi member beserta poinnya.',
    revoked: 'Peran dicabut',
  },
  confirmations: {
    kind: {
      adjustment: 'Sesuaikan {{points}} poin',
      approval: 'Setujui {{amount}}, {{points}} poin',
      move: 'Pindahkan akun ke {{address}}',
    },
    for: 'Untuk {{name}}',
    asked: 'Diminta {{name}} · {{time}}',
    own: 'Ini harus dikonfirmasi oleh rekan lain.',
    decline: 'Tolak',
    withdraw: 'Tarik permintaan',
    done: { confirm: 'Dikonfirmasi dan dijalankan', decline: 'Dibatalkan, tanpa perubahan' },
    waits: 'Dikirim ke rekan untuk dikonfirmasi. Sebelum itu tidak ada yang berubah.',
    notice: 'Diminta {{name}}, dan menunggu konfirmasi rekan.',
    emptyTitle: 'Tidak ada yang menunggu',
    emptyMessage: 'Perubahan poin yang besar dan pemindahan akun menunggu di sini untuk diperiksa rekan.',
  },
  account: {
    title: 'Akun member',
    open: 'Ubah atau hapus akun',
    correct: 'Perbaiki nama atau tanggal lahir',
    move: 'Pindahkan ke nomor atau email baru',
    moveNote:
      'Nomor baru menggantikan nomor lama, dan email baru menggantikan email lama. Setelah rekan mengonfirmasi, semua perangkat dikeluarkan.',
    moveReasonHint: 'Tuliskan cara Anda memastikan ini akun miliknya.',
    delete: 'Catat permintaan penghapusan',
    deleteQuestion: 'Hapus akun {{name}}?',
    deleteNote: '{{points}} dan vouchernya langsung hangus, dan datanya dihapus malam ini. Tindakan ini tidak dapat diurungkan.',
    deleteConfirm: 'Hapus akun',
    deleted: 'Penghapusan tercatat',
  },
};
