import type { profile as en } from '../en/profile';

export const profile: typeof en = {
  edit: 'Ubah profil',
  notSet: 'Belum ditambahkan',
  email: 'Alamat email',
  phone: 'Nomor telepon',
  contact: {
    email: 'Alamat email baru',
    phone: 'Nomor telepon baru',
    hint: 'Kami akan mengirim kode untuk mengonfirmasinya. Perangkat Anda yang lain lalu dikeluarkan.',
    send: 'Kirim kode',
    code: 'Kode enam digit',
    sentTo: 'Dikirim ke {{address}}.',
    confirm: 'Konfirmasi',
    again: 'Minta kode baru',
  },
  notifications: 'Notifikasi',
  alwaysSent: 'Keputusan struk dan balasan tim bantuan selalu dikirim.',
  prefs: { promos: 'Promo baru', events: 'Acara', voucherExpiry: 'Masa berlaku voucher', news: 'Kabar program' },
  download: 'Unduh data saya',
  downloadName: 'data-saya',
  deletion: {
    action: 'Minta penghapusan data',
    title: 'Hapus data Anda?',
    message:
      'Anda langsung keluar dari semua perangkat. Malam ini kami menghapus data diri, foto struk, tiket, dan notifikasi Anda. Tindakan ini tidak dapat dibatalkan.',
    kept: 'Selama {{months, months}} kami menyimpan bentuk teracak alamat email atau nomor Anda, agar akun baru tidak mendapat penawaran dua kali.',
    losses: 'Anda akan kehilangan:',
    vouchers_one: '{{count, number}} voucher aktif',
    vouchers_other: '{{count, number}} voucher aktif',
    entries_one: '{{count, number}} nomor undian',
    entries_other: '{{count, number}} nomor undian',
    confirm: 'Hapus data saya',
    done: 'Data Anda akan dihapus malam ini.',
  },
};
