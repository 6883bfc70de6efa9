import { eq, sql } from 'drizzle-orm';
import type { Verdict } from '../../../domain/claims/reading';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { learnFrom, saleTranscriptOf, storeVouched } from '../tills/examples';
import { readNextExample } from '../tills/readExample';
import { type ReceiptRow, receipts, receiptTranscripts } from './tables';

export async function keepTranscript(tx: Database, receiptId: string, verdict: Pick<Verdict, 'reasons' | 'transcript'>): Promise<void> {
  const transcript = saleTranscriptOf(verdict);
  await tx
    .insert(receiptTranscripts)
    .values({ receiptId, transcript })
    .onConflictDoUpdate({ target: receiptTranscripts.receiptId, set: { transcript } });
}

/**
 * For a claim that staff have just vouched for. Returns how many examples its till has now, or null when it taught nothing yet:
 * a photo that was never transcribed is read again later.
 */
export async function learnFromClaim(tx: Database, ctx: Context, receipt: ReceiptRow): Promise<number | null> {
  const [kept] = await tx.select().from(receiptTranscripts).where(eq(receiptTranscripts.receiptId, receipt.id));
  if (!kept && receipt.imageKey) await storeVouched(tx, ctx, receipt);
  return kept?.transcript ? learnFrom(tx, ctx, receipt, kept.transcript) : null;
}

/** Earlier photos are read only while no member waits for theirs. */
export async function catchUpOnExamples(ctx: Context): Promise<void> {
  if ((await ctx.db.$count(receipts, sql`${receipts.status} = 'pending'`)) === 0) await readNextExample(ctx);
}
