import type { support as en } from '../en/support';

export const support: typeof en = {
  topic: { receipt: 'Struk', voucher: 'Voucher', technical: 'Kendala aplikasi' },
  status: { open: 'Menunggu balasan', answered: 'Sudah dibalas', closed: 'Ditutup' },
  queue: { open: 'Terbuka', answered: 'Dibalas', closed: 'Ditutup' },
  emptyTitle: 'Ada yang bisa kami bantu?',
  emptyMessage: 'Tanyakan soal struk, voucher, atau kendala aplikasi. Jawabannya akan muncul di sini.',
  queueEmptyTitle: 'Tidak ada tiket',
  queueEmptyMessage: 'Pertanyaan member akan muncul di tab Terbuka.',
  choose: 'Pilih tiket untuk membacanya.',
  backToList: 'Semua tiket',
  new: 'Buat tiket',
  topicLabel: 'Topik',
  message: 'Pesan',
  send: 'Kirim',
  sent: 'Terkirim. Kami akan memberi tahu Anda saat ada balasan.',
  reply: 'Balasan Anda',
  close: 'Tutup tiket',
  closedNote: 'Tiket ini sudah ditutup.',
  you: 'Anda',
  team: 'Tim bantuan',
};
