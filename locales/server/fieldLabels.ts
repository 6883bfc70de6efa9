import type { InLanguages, Language } from '../../domain/common/language';
import { FORMATS } from '../format';

/** What people call the fields that they fill in. */
const LABELS = new Map<string, InLanguages>(
  Object.entries({
    name: { en: 'name', id: 'nama' },
    title: { en: 'title', id: 'judul' },
    body: { en: 'text', id: 'teks' },
    description: { en: 'description', id: 'deskripsi' },
    message: { en: 'message', id: 'pesan' },
    topic: { en: 'topic', id: 'topik' },
    reason: { en: 'reason', id: 'alasan' },
    preset: { en: 'reason', id: 'alasan' },
    q: { en: 'search text', id: 'kata pencarian' },
    email: { en: 'e-mail address', id: 'alamat email' },
    phone: { en: 'phone number', id: 'nomor telepon' },
    code: { en: 'code', id: 'kode' },
    birthDate: { en: 'birth date', id: 'tanggal lahir' },
    interests: { en: 'interests', id: 'minat' },
    notifPrefs: { en: 'notification preferences', id: 'preferensi notifikasi' },
    language: { en: 'language', id: 'bahasa' },
    mallId: { en: 'mall', id: 'mal' },
    mallIds: { en: 'malls', id: 'mal' },
    tenantId: { en: 'tenant', id: 'tenant' },
    receiptNo: { en: 'receipt number', id: 'nomor struk' },
    purchaseDate: { en: 'purchase date', id: 'tanggal belanja' },
    amountIdr: { en: 'total', id: 'total belanja' },
    refundIdr: { en: 'refund', id: 'jumlah refund' },
    knownClaims: { en: 'number of claims', id: 'jumlah klaim' },
    knownRefundedIdr: { en: 'sum of earlier refunds', id: 'jumlah refund sebelumnya' },
    image: { en: 'photo', id: 'foto' },
    points: { en: 'points', id: 'poin' },
    from: { en: 'first day', id: 'tanggal awal' },
    to: { en: 'last day', id: 'tanggal akhir' },
    category: { en: 'category', id: 'kategori' },
    tags: { en: 'interests', id: 'minat' },
    floor: { en: 'floor', id: 'lantai' },
    unit: { en: 'unit', id: 'unit' },
    mapNodeId: { en: 'place on the floor plan', id: 'tempat di denah' },
    locationText: { en: 'location', id: 'lokasi' },
    hours: { en: 'opening hours', id: 'jam buka' },
    logoKey: { en: 'logo', id: 'logo' },
    imageKey: { en: 'image', id: 'gambar' },
    alias: { en: 'other name', id: 'nama lain' },
    aliases: { en: 'other names', id: 'nama lain' },
    outletText: { en: 'outlet text', id: 'teks gerai' },
    earnsOn: { en: 'earning setting', id: 'pengaturan poin' },
    startsAt: { en: 'start', id: 'waktu mulai' },
    endsAt: { en: 'end', id: 'waktu selesai' },
    minTier: { en: 'lowest tier', id: 'level minimum' },
    voucherTemplateId: { en: 'voucher template', id: 'templat voucher' },
    memberOnly: { en: 'members-only setting', id: 'pengaturan khusus member' },
    featured: { en: 'place on Home', id: 'penayangan di Beranda' },
    status: { en: 'publishing status', id: 'status terbit' },
    earning: { en: 'bonus', id: 'bonus' },
    scope: { en: 'receipts that count', id: 'struk yang dihitung' },
    audience: { en: 'audience', id: 'sasaran' },
    bindsVoucher: { en: 'tenants that take the voucher', id: 'tenant penerima voucher' },
    tenantIds: { en: 'tenants', id: 'tenant' },
    minSpendIdr: { en: 'minimum spend', id: 'minimal belanja' },
    lastDay: { en: 'last day', id: 'hari terakhir' },
    purchaseTime: { en: 'printed time', id: 'jam pada struk' },
    major: { en: 'major-event setting', id: 'pengaturan acara besar' },
    isArchived: { en: 'archive setting', id: 'status arsip' },
    role: { en: 'role', id: 'peran' },
    kind: { en: 'kind', id: 'jenis' },
    draw: { en: 'draw', id: 'undian' },
    terms: { en: 'terms', id: 'syarat dan ketentuan' },
    valueIdr: { en: 'value', id: 'nilai' },
    perMemberLimit: { en: 'limit per member', id: 'batas per member' },
    totalLimit: { en: 'total limit', id: 'batas total' },
    validDays: { en: 'days of validity', id: 'masa berlaku' },
    costPoints: { en: 'cost', id: 'harga poin' },
    stock: { en: 'stock', id: 'stok' },
    drawId: { en: 'draw', id: 'undian' },
    drawName: { en: "draw's name", id: 'nama undian' },
    drawClosesAt: { en: "draw's closing time", id: 'waktu penutupan undian' },
    refId: { en: 'linked receipt or voucher', id: 'struk atau voucher terkait' },
  })
);

/** For a field that only programs set. The refusal's `field` tells them which. */
const ANY_OTHER: InLanguages = { en: 'details of this request', id: 'data permintaan ini' };

/** `field` may be a path, such as `hours.0.open`. */
export const labelOf = (language: Language, field: string) => (LABELS.get(field.split('.')[0] ?? '') ?? ANY_OTHER)[language];

export const labelsOf = (language: Language, fields: string[]) =>
  FORMATS[language].list([...new Set(fields.map(field => labelOf(language, field)))]);

export const knownLabelsOf = (language: Language, fields: string[]) => fields.flatMap(field => LABELS.get(field)?.[language] ?? []);
