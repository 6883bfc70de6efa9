import { and, eq, gte, not } from 'drizzle-orm';
import { claimDay } from '../../../domain/claims/claim';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { ofPerson } from '../members/person';
import { notify } from '../notifications/notify';
import { CAN_TAKE_UP, type NamedReceipt, type Numbered, REFUSED_WITH_PHOTO, withSameNumber } from './queries';
import { holdsItsNumber, receipts } from './tables';

// A claim that is refused as already submitted may be the owner's, after someone else was quicker with their receipt.

/** Only for a receipt that another person holds, once, and for no more in a day than the daily limit. */
export async function mayKeepPhoto(tx: Database, ctx: Context, claim: Numbered & { memberId: string }): Promise<boolean> {
  const isTheirs = ofPerson(receipts.memberId, claim.memberId);
  if ((await tx.$count(receipts, and(withSameNumber(claim), holdsItsNumber(receipts), not(isTheirs)))) === 0) return false;
  if ((await tx.$count(receipts, and(withSameNumber(claim), REFUSED_WITH_PHOTO, isTheirs))) > 0) return false;
  const { startsAt } = claimDay(ctx.now(), ctx.programme.timeZone);
  return (
    (await tx.$count(receipts, and(REFUSED_WITH_PHOTO, isTheirs, gte(receipts.createdAt, startsAt)))) < ctx.programme.limits.claimsPerDay
  );
}

/** This member's refused claim for this receipt, while it keeps its photo. */
export async function firstRefusalOf(tx: Database, claim: Numbered & { memberId: string }) {
  const [first] = await tx
    .select()
    .from(receipts)
    .where(and(withSameNumber(claim), eq(receipts.memberId, claim.memberId), REFUSED_WITH_PHOTO))
    .orderBy(receipts.createdAt)
    .limit(1);
  return first;
}

/** Once a claim has been rejected, reversed or corrected: if that freed its number, tells each member who was refused for it. */
export async function announceFreedNumber(tx: Database, ctx: Context, { receipt, tenantName }: NamedReceipt): Promise<void> {
  const refused = await tx
    .select()
    .from(receipts)
    .where(and(withSameNumber(receipt), CAN_TAKE_UP));
  for (const { id, memberId, amountIdr } of refused) {
    await notify(tx, memberId, {
      kind: 'receipt',
      occasion: `receipt:${id}:freed:${receipt.id}`,
      notice: { code: 'receipt_freed', values: { amountIdr, tenant: tenantName } },
      targetType: 'receipt',
      targetId: id,
      sentAt: ctx.now(),
    });
  }
}
