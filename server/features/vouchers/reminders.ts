import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import { REMINDER_LEAD_MS } from '../../../domain/vouchers/voucher';
import type { Context } from '../../platform/context/Context';
import { anyRow } from '../../platform/database/Database';
import type { Job } from '../../platform/jobs/Job';
import { malls } from '../malls/tables';
import { notify } from '../notifications/notify';
import { vouchers } from './tables';
import { inStatus } from './wallet';

const PER_SWEEP = 500;

export const remindJob: Job<{ voucherIds: string[] }> = {
  name: 'remind-vouchers',
  timeoutSeconds: 60,
  async run(ctx, { voucherIds }) {
    const due = await ctx.db
      .select({ voucher: vouchers, zone: malls.timeZone })
      .from(vouchers)
      .leftJoin(malls, eq(malls.id, sql`${vouchers.mallIds}[1]`))
      .where(and(inArray(vouchers.id, voucherIds), inStatus('active', ctx.now())));
    for (const { voucher, zone } of due) {
      const values = { title: voucher.title, validUntil: voucher.validUntil.toISOString(), zone: zone ?? ctx.programme.timeZone };
      await notify(ctx.db, voucher.memberId, {
        kind: 'voucher_expiry',
        occasion: `voucher:${voucher.id}`,
        notice: { code: 'voucher_expiring', values },
        targetType: 'voucher',
        targetId: voucher.id,
        sentAt: ctx.now(),
      });
      await nextTurn();
    }
  },
};

const isDue = (ctx: Context) => lte(vouchers.remindAt, ctx.now());

export const hasReminders = (ctx: Context) => anyRow(vouchers, isDue(ctx));

/** Hands the vouchers whose reminder is due to a job, in the transaction that takes them off the list. */
export async function enqueueReminders(ctx: Context): Promise<void> {
  const taken = await ctx.db.transaction(async tx => {
    const due = await tx
      .select({ id: vouchers.id })
      .from(vouchers)
      .where(isDue(ctx))
      .limit(PER_SWEEP)
      .for('no key update', { skipLocked: true });
    const voucherIds = due.map(voucher => voucher.id);
    if (voucherIds.length === 0) return 0;
    await tx.update(vouchers).set({ remindAt: null }).where(inArray(vouchers.id, voucherIds));
    await ctx.jobs.enqueue(tx, remindJob, { voucherIds });
    return voucherIds.length;
  });
  if (taken > 0) ctx.jobs.wake(remindJob);
}

/** Lists the active vouchers again that a clock which ran ahead took off the list. Nobody is reminded twice. */
export async function relistReminders({ db, now }: Context): Promise<void> {
  await db
    .update(vouchers)
    .set({ remindAt: sql`${vouchers.validUntil} - ${REMINDER_LEAD_MS} * interval '1 millisecond'` })
    .where(and(isNull(vouchers.remindAt), inStatus('active', now())));
}
