import type { tills as en } from '../en/tills';

export const tills: typeof en = {
  status: {
    known: 'Mesin kasir dikenali',
    severalKnown: '{{tills, number}} mesin kasir dikenali',
    learning: 'Dipelajari: {{examples, number}} dari {{needed, number}}',
    unknown: 'Mesin kasir belum dikenali',
  },
  examples_one: '{{count, number}} contoh',
  examples_other: '{{count, number}} contoh',
  automatic: '{{percent}}% otomatis',
  share: 'Disetujui otomatis dalam {{days, number}} hari terakhir',
  about: 'Struk dari mesin kasir yang dikenali lolos meski tanpa nama tenant. Struk dari mesin lain diperiksa staf.',
  empty: {
    title: 'Belum ada mesin kasir yang dikenali',
    message:
      'Untuk sementara, klaim dicocokkan dengan nama tenant. Perlu {{needed, number}} struk berbeda dari satu mesin kasir: foto di sini, atau setujui klaim yang masuk.',
  },
  till: {
    photo: 'Contoh terbaru',
    missing_one: 'Perlu {{count, number}} struk lagi agar mesin ini dikenali.',
    missing_other: 'Perlu {{count, number}} struk lagi agar mesin ini dikenali.',
    claims_one: '{{count, number}} klaim disetujui',
    claims_other: '{{count, number}} klaim disetujui',
    specimens_one: '{{count, number}} struk sampel',
    specimens_other: '{{count, number}} struk sampel',
    latest: 'Terakhir: {{date}}',
  },
  forget: {
    action: 'Lupakan',
    title: 'Lupakan mesin kasir ini?',
    message:
      'Contoh dan foto struk sampelnya dihapus. Klaim dan poinnya tetap ada. Mesin ini bisa dipelajari lagi dari persetujuan berikutnya.',
    confirm: 'Lupakan mesin kasir',
    done: 'Mesin kasir dilupakan',
    gone: 'Mesin kasir ini baru saja berubah. Periksa lagi daftarnya.',
  },
  specimen: {
    add: 'Foto struk sampel',
    hint: 'Gunakan struk penjualan biasa yang sudah dibayar, lalu isi nomor dan tanggal sesuai cetakan. Struk sampel tidak mendapat poin.',
    save: 'Tambahkan sampel',
    reading: 'Membaca sampel {{receiptNo}}…',
    unused: 'Sampel {{receiptNo}} tidak dipakai',
    problem: {
      unreadable: 'Terlalu sedikit yang terbaca. Foto seluruh struk dalam keadaan rata dan cukup cahaya.',
      no_sale: 'Ini bukan struk asli penjualan yang sudah dibayar. Cetak uji, salinan, atau slip kartu tidak bisa dipelajari.',
    },
  },
  taught: {
    learning: 'Mesin kasirnya dipelajari: {{examples, number}} dari {{needed, number}}',
    known: 'Mesin kasirnya kini dikenali: {{examples, number}} dari {{needed, number}}',
    refined: 'Disimpan sebagai contoh dari mesin kasirnya',
  },
  compare: { claimed: 'Klaim ini', known: 'Contoh yang dikenali', knownOf: 'Contoh {{number}} dari {{tills}}', next: 'Contoh berikutnya' },
};
