import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { earningOf } from '../../domain/points/earning';
import { DEFAULT_LIMITS, termsOf } from '../../domain/programme/limits';
import { postAdjustment, postEarning, postReversal, postSpending } from '../../server/features/points/ledger';
import { refund } from '../../server/features/receipts/decisions';
import { namedReceipt } from '../../server/features/receipts/queries';
import { receipts } from '../../server/features/receipts/tables';
import type { Context } from '../../server/platform/context/Context';
import { single } from '../../server/platform/database/Database';
import { WIB_CAFE, WIB_MALL } from './fixtures';

const { rupiahPerPoint } = DEFAULT_LIMITS;

type ReceiptFields = Partial<typeof receipts.$inferInsert>;

/** Posts to one member's ledger as claims, rewards and staff do, without going through their routes. */
export function pointsDesk(ctx: Context, memberId: string) {
  const receiptOf = (fields: ReceiptFields) => ({
    memberId,
    mallId: WIB_MALL,
    tenantId: WIB_CAFE,
    purchaseDate: '2027-01-06',
    amountIdr: 235_000,
    status: 'in_review' as const,
    createdAt: ctx.now(),
    ...termsOf(DEFAULT_LIMITS),
    ...fields,
  });

  return {
    /** A receipt that has earned nothing. */
    claim: async (fields: ReceiptFields = {}) => single(await ctx.db.insert(receipts).values(receiptOf(fields)).returning()).id,

    /** Gives the id of the approved receipt. */
    earn: (points: number, fields: ReceiptFields = {}) =>
      ctx.db.transaction(async tx => {
        const receipt = receiptOf({ amountIdr: points * rupiahPerPoint, status: 'approved', points, ...fields });
        const { id } = single(await tx.insert(receipts).values(receipt).returning());
        const { txn } = await postEarning(tx, ctx, { memberId, mallId: receipt.mallId, receiptId: id, ...earningOf(receipt) });
        await tx.update(receipts).set({ repaid: txn.repaid }).where(eq(receipts.id, id));
        return id;
      }),

    spend: (points: number, refType: 'voucher' | 'draw_entry' = 'voucher', mallId = WIB_MALL) =>
      ctx.db.transaction(tx => postSpending(tx, ctx, { memberId, points, refId: randomUUID(), refType, title: 'Tote bag', mallId })),

    adjust: (points: number, mallId = WIB_MALL) =>
      ctx.db.transaction(tx => postAdjustment(tx, ctx, { memberId, mallId, points, reason: 'Goodwill' })),

    refund: (receiptId: string, points: number) =>
      ctx.db.transaction(async tx => refund(tx, ctx, (await namedReceipt(tx, receiptId)).receipt, points * rupiahPerPoint, null)),

    reverse: (receiptId: string) =>
      ctx.db.transaction(async tx => {
        const posted = await postReversal(tx, ctx, { memberId, receiptId, reason: { preset: null, typed: 'Refunded' } });
        await tx.update(receipts).set({ status: 'rejected', reversedAt: ctx.now() }).where(eq(receipts.id, receiptId));
        return posted;
      }),
  };
}
