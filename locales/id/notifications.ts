import type { notifications as en } from '../en/notifications';

export const notifications: typeof en = {
  unread_one: 'Notifikasi, {{count, number}} belum dibaca',
  unread_other: 'Notifikasi, {{count, number}} belum dibaca',
  new: 'Baru',
  open: 'Buka',
  readAll: 'Tandai semua sudah dibaca',
  emptyTitle: 'Belum ada notifikasi',
  emptyMessage: 'Keputusan struk, promo baru, dan pengingat akan muncul di sini. Atur pilihannya di profil Anda.',
  ask: 'Izinkan notifikasi agar tidak ketinggalan promo dan voucher yang segera berakhir.',
  allow: 'Izinkan',
  offer: {
    claim: 'Dapatkan notifikasi saat struk selesai diperiksa, dan sebelum voucher Anda berakhir.',
    voucher: 'Dapatkan pengingat sebelum voucher ini berakhir.',
    accept: 'Beri tahu saya',
    decline: 'Tidak perlu',
  },
  off: 'Notifikasi nonaktif, jadi pesan hanya muncul di kotak masuk aplikasi. Aktifkan untuk aplikasi ini di Pengaturan.',
  offInBrowser: 'Notifikasi nonaktif, jadi pesan hanya muncul di kotak masuk aplikasi. Aktifkan di pengaturan situs pada browser Anda.',
  voucherExpiring: 'Voucher Anda segera berakhir',
  news: {
    malls: 'Mal',
    mallsHint: 'Dikirim ke member mal ini dan member yang belum memilih mal, sesuai bahasa masing-masing.',
    title: 'Judul ({{language}})',
    body: 'Pesan ({{language}})',
    send: 'Kirim kabar',
    confirmTitle: 'Kirim kabar ini?',
    confirmMessage: 'Kabar sampai ke member dalam hitungan detik dan tidak dapat ditarik kembali.',
    confirm: 'Kirim sekarang',
    sent: 'Kabar sedang dikirim.',
  },
};
