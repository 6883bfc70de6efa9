import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import type { Claim } from '../../domain/claims/claim';
import type { Receipt } from '../../domain/claims/receipt';

export const CLAIM: Claim = { tenantId: 'cafe', mallId: 'west', receiptNo: 'INV-7', purchaseDate: '2027-01-05', amountIdr: 235_000 };

export const receiptOf = (fields: Partial<Receipt> = {}): Receipt => ({
  id: randomUUID(),
  memberId: 'ani',
  mallId: 'west',
  mallName: 'West Mall',
  tenantId: 'cafe',
  tenantName: 'Kedai Barat',
  receiptNo: 'INV-7',
  purchaseDate: '2027-01-05',
  amountIdr: 235_000,
  imageKey: null,
  status: 'auto_approved',
  rejectReason: null,
  rejectCode: null,
  points: 23,
  createdAt: '2027-01-06T05:00:00.000Z',
  decidedBy: null,
  decidedAt: null,
  reversedAt: null,
  answerDueAt: null,
  timeline: [],
  newBalance: 123,
  tierGained: null,
  ...fields,
});

/** A file where the camera leaves its pictures, on expo-file-system's own in-memory disk. */
export function cachedPicture(bytes = 16): string {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}
