import { BRAND } from '../../domain/brand/brand';
import type { account as en } from '../en/account';

export const account: typeof en = {
  gate: {
    title: 'Masuk untuk melanjutkan',
    message: 'Jadi member itu gratis. Cukup dengan email atau nomor ponsel Anda.',
    staffTitle: 'Khusus staf mal',
    staffMessage: 'Akun ini tidak punya akses staf. Mintalah akses kepada admin mal Anda.',
    roleTitle: 'Bukan bagian dari peran Anda',
    roleMessage: 'Hubungi manajer Anda jika memerlukan layar ini.',
  },
  signIn: {
    action: 'Masuk atau daftar',
    failed: 'Proses masuk belum selesai. Silakan coba lagi.',
    expired: 'Sesi Anda berakhir. Masuk lagi untuk melanjutkan.',
  },
  malls: {
    welcome: `Selamat datang di ${BRAND.name}`,
    intro: 'Pilih mal untuk melihat promo, tenant, dan acaranya. Poin Anda berlaku di semua mal.',
    useLocation: 'Urutkan dari yang terdekat',
    locationOff: 'Lokasi Anda tidak tersedia, jadi mal diurutkan menurut abjad.',
    nearest: 'Terdekat',
    distance: '{{km, number}} km',
    veryNear: 'Kurang dari 1 km',
    emptyTitle: 'Belum ada mal',
    emptyMessage: 'Program ini belum dibuka. Silakan cek lagi nanti.',
    change: '{{caption}}. {{name}}. Ganti mal',
    current: 'Mal Anda',
  },
  firstProfile: {
    title: 'Kenalan dulu, yuk',
    intro: 'Satu langkah lagi, dan Anda bisa mulai mengumpulkan poin.',
    name: 'Nama lengkap',
    birthDate: 'Tanggal lahir',
    interests: 'Minat',
    interestsHint: 'Kami memakainya untuk merekomendasikan acara.',
    submit: 'Simpan dan lanjut',
    otherAccount: 'Pakai akun lain',
  },
  home: {
    greeting: 'Halo, {{name}}',
    guestTitle: 'Masuk dan raih poin',
    guestMessage: 'Dapatkan 1 poin setiap belanja {{amount}}, dan nikmati promo khusus member.',
    scan: 'Pindai struk',
  },
  menu: {
    membership: 'Keanggotaan',
    visit: 'Di mal',
    settings: 'Pengaturan dan bantuan',
    language: 'Bahasa',
    appearance: 'Tampilan',
    desk: 'Layanan pelanggan',
    content: 'Konten',
    office: 'Kantor',
  },
  suspended: {
    title: 'Akun Anda ditangguhkan',
    message: 'Untuk sementara Anda tidak dapat mengklaim struk, menukar poin, mengambil, atau memakai voucher.',
    write: 'Hubungi bantuan',
  },
};
