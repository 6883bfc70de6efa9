const en = {
  titles: { privacy: 'Privacy notice', terms: 'Terms of membership', deletion: 'Delete your data' },
  version: 'Version',
  earlier: 'This text has since been replaced.',
  current: 'Read the current one',
  toApp: 'Open the app',
  unavailable: { title: 'That did not go through', retry: 'Try again' },
  deletion: {
    warning: 'Your points, vouchers and draw entries will be lost. This cannot be undone.',
    confirm: 'Delete my data',
    done: 'We have your request. You are signed out everywhere, and your data will be erased tonight.',
    noAccount: 'No account uses this address, so there is nothing to delete. If you have just asked, your data will be erased tonight.',
  },
};

const id: typeof en = {
  titles: { privacy: 'Pemberitahuan privasi', terms: 'Ketentuan keanggotaan', deletion: 'Hapus data Anda' },
  version: 'Versi',
  earlier: 'Teks ini sudah diganti.',
  current: 'Baca yang berlaku sekarang',
  toApp: 'Buka aplikasi',
  unavailable: { title: 'Belum berhasil', retry: 'Coba lagi' },
  deletion: {
    warning: 'Poin, voucher, dan nomor undian Anda akan hangus. Tindakan ini tidak dapat dibatalkan.',
    confirm: 'Hapus data saya',
    done: 'Permintaan Anda sudah kami terima. Anda keluar dari semua perangkat, dan data Anda akan dihapus malam ini.',
    noAccount:
      'Tidak ada akun yang memakai alamat ini, jadi tidak ada yang perlu dihapus. Jika Anda baru saja memintanya, data Anda akan dihapus malam ini.',
  },
};

/** What stands around the operator's own text, which is in brand/pages. */
export const PUBLIC_PAGE_TEXTS = { en, id };
