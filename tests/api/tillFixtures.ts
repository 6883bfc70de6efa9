import type { ClaimToCheck, Verdict } from '../../domain/claims/reading';
import type { TillHint, TillProfile, Transcript } from '../../domain/claims/till';
import { exampleOf } from '../../reader/tills/example';
import { hintOf } from '../../reader/tills/hints';
import { learnTills } from '../../reader/tills/learn';
import { tellApart } from '../../reader/tills/neighbours';
import { parseTranscript } from '../../reader/tills/transcript';
import { readingOf, reasonsAgainst } from '../../reader/verdict/verdict';
import { printedText } from '../../server/demo/drawReceipt';
import type { TillPrint } from '../../server/demo/receipt/demoTill';

/** Neither prints a tenant's name. */
export const TILLS = {
  first: {
    heading: 'PT Boga Sentosa Abadi',
    letterhead: ['Jl. Kenanga Raya 18, Serpong', 'Telp 021-5550142', 'NPWP 01.234.567.8-411.000'],
    footer: ['Kritik dan saran: 0811-5550-142', 'Sandi wifi: seduhpagi', 'Sampai jumpa lagi'],
  },
  second: {
    heading: 'CV Mitra Kuliner Jaya',
    letterhead: ['Gedung Anggrek Blok C7, Cisauk', 'Hotline 1500-733', 'Izin usaha 9120004417396'],
    footer: ['Ikuti kami @mitrakuliner', 'Pesan antar setiap hari', 'Didukung oleh KasirKita'],
  },
} satisfies Record<string, TillPrint>;

export interface Sale {
  receiptNo: string | null;
  purchaseDate: string;
  amountIdr: number;
}

/** The rows that this till prints for a sale, at a time that follows from its total. */
export function printedBy(till: TillPrint, { receiptNo, purchaseDate, amountIdr }: Sale): Transcript {
  const purchaseTime = `1${amountIdr % 9}:${10 + (amountIdr % 47)}`;
  return printedText({
    till,
    tenantName: '',
    mallName: 'West Mall',
    receiptNo: receiptNo ?? '',
    purchaseDate,
    purchaseTime,
    totalIdr: amountIdr,
  });
}

/** What the reader's rules say of a photo in which every letter was read. */
export function verdictOn(transcript: Transcript, claim: ClaimToCheck): Verdict {
  const receipt = parseTranscript(transcript);
  const reasons = reasonsAgainst(receipt, claim);
  return { match: reasons.length === 0, reasons, reading: readingOf(receipt), transcript };
}

export function profileFor(till: TillPrint): TillProfile {
  const sales = [1, 2, 3].map(sale => ({
    receiptNo: `KS-${27_319 * sale}`,
    purchaseDate: `2026-1${sale - 1}-1${sale + 2}`,
    amountIdr: 87_500 * sale,
  }));
  const [learnt] = learnTills(sales.map(sale => exampleOf(printedBy(till, sale), sale)!));
  return learnt!.profile!;
}

export const hintFor = (till: TillPrint): TillHint => hintOf(tellApart([{ tenantId: 'any', profile: profileFor(till) }]).get('any')![0]!);
