import { and, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import { duplicateKey } from '../../../domain/claims/claim';
import { isNoSale, type Verdict } from '../../../domain/claims/reading';
import type { TillExample, Transcript } from '../../../domain/claims/till';
import { exampleOf } from '../../../reader/tills/example';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { members } from '../members/tables';
import { dropExamples, lockTills, relearn } from './relearn';
import { type ExampleRow, tillExamples } from './tables';

/** A receipt as a person vouched for it. A specimen has no member. */
export type VouchedReceipt = Pick<ExampleRow, 'id' | 'tenantId' | 'memberId' | 'imageKey' | 'receiptNo' | 'purchaseDate'>;

/** What a till can be learnt from. A paper that is no sale has nothing, since tills print those in other ways. */
export const saleTranscriptOf = ({ reasons, transcript }: Pick<Verdict, 'reasons' | 'transcript'>): Transcript | null =>
  transcript && !reasons.some(isNoSale) ? transcript : null;

export async function exampleFrom(db: Database, receipt: VouchedReceipt, transcript: Transcript): Promise<TillExample | null> {
  const { memberId, receiptNo, purchaseDate } = receipt;
  const [member] = memberId ? await db.select().from(members).where(eq(members.id, memberId)) : [];
  const shopper = [member?.name, member?.phone, member?.email].flatMap(detail => detail || []);
  return exampleOf(transcript, { receiptNo, purchaseDate, shopper });
}

/** Without an `example`, its photo waits to be read. False when the tenant already has this paper. */
export async function storeVouched(
  tx: Database,
  ctx: Pick<Context, 'now'>,
  { id, tenantId, memberId, imageKey, receiptNo, purchaseDate }: VouchedReceipt,
  state: Partial<Pick<ExampleRow, 'example' | 'queuedAt'>> = {}
): Promise<boolean> {
  await lockTills(tx, tenantId);
  // A specimen that could not be used is shown to staff until the next receipt comes, which may be the same paper.
  await dropExamples(tx, and(eq(tillExamples.tenantId, tenantId), isNotNull(tillExamples.problem)));
  const paper = { receiptNo, numberKey: duplicateKey(receiptNo), purchaseDate };
  const stored = await tx
    .insert(tillExamples)
    .values({ id, tenantId, memberId, imageKey, isSpecimen: memberId === null, ...paper, ...state, vouchedAt: ctx.now() })
    .onConflictDoNothing()
    .returning({ id: tillExamples.id });
  return stored.length > 0;
}

/** Returns how many examples the receipt's till has with this one, or null when it taught nothing. */
export async function learnFrom(
  tx: Database,
  ctx: Pick<Context, 'now'>,
  receipt: VouchedReceipt,
  transcript: Transcript
): Promise<number | null> {
  const example = await exampleFrom(tx, receipt, transcript);
  if (!example || !(await storeVouched(tx, ctx, receipt, { example }))) return null;
  const tills = await relearn(tx, receipt.tenantId);
  return tills.find(exampleIds => exampleIds.includes(receipt.id))?.length ?? null;
}

/** For a locked claim, which can't become an example meanwhile. */
export async function unlearn(tx: Database, { id, tenantId }: Pick<VouchedReceipt, 'id' | 'tenantId'>): Promise<void> {
  if ((await tx.$count(tillExamples, eq(tillExamples.id, id))) === 0) return;
  await lockTills(tx, tenantId);
  await dropExamples(tx, eq(tillExamples.id, id));
  await relearn(tx, tenantId);
}

/** What was learnt stays, since it says nothing of the shopper. The photos are the receipts' to remove. */
export async function detachExamples(tx: Database, memberId: string): Promise<string[]> {
  const isTheirs = eq(tillExamples.memberId, memberId);
  const { tenantId } = tillExamples;
  for (const row of await tx.selectDistinct({ tenantId }).from(tillExamples).where(isTheirs).orderBy(tenantId)) {
    await lockTills(tx, row.tenantId);
  }
  await tx.delete(tillExamples).where(and(isTheirs, isNull(tillExamples.example)));
  await tx.update(tillExamples).set({ memberId: null, imageKey: null, receiptNo: null }).where(isTheirs);
  return [];
}

/** For claims' photos that have been removed. What was learnt from them stays. */
export async function detachPhotos(tx: Database, keys: string[]): Promise<void> {
  await tx.update(tillExamples).set({ imageKey: null }).where(inArray(tillExamples.imageKey, keys));
}
