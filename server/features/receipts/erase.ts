import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../platform/database/Database';
import { lockMember } from '../members/members';
import { receipts, receiptTranscripts } from './tables';

/** Duplicate keys and fingerprints stay, so registering again reclaims nothing. Undecided claims close, as their photos go. */
export async function eraseReceipts(tx: Database, memberId: string): Promise<string[]> {
  const { deletionRequestedAt } = await lockMember(tx, memberId);
  const isTheirs = eq(receipts.memberId, memberId);
  const photos = await tx.select({ key: receipts.imageKey }).from(receipts).where(isTheirs);
  await tx
    .update(receipts)
    .set({ status: 'rejected', rejectCode: 'account_deleted', decidedAt: deletionRequestedAt })
    .where(and(isTheirs, inArray(receipts.status, ['pending', 'in_review'])));
  await tx
    .update(receipts)
    .set({
      imageKey: null,
      receiptNo: null,
      reading: null,
      purchaseTime: null,
      factsWhenClaimed: null,
      offer: null,
      earlierVersions: [],
      correctedFrom: null,
      rejectReason: null,
      deviceHash: null,
    })
    .where(isTheirs);
  await tx
    .delete(receiptTranscripts)
    .where(inArray(receiptTranscripts.receiptId, tx.select({ id: receipts.id }).from(receipts).where(isTheirs)));
  return photos.flatMap(({ key }) => key ?? []);
}
