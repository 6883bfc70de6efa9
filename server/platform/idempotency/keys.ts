import { eq, lt, or, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Context } from '../context/Context';
import type { Database } from '../database/Database';
import { idempotencyKeys } from './tables';

const KEY_LIFE_DAYS = 30;

/** A key outlives the last day on which a queued claim could still be sent again. */
export async function forgetOldKeys({ db, now, programme }: Context): Promise<void> {
  const days = Math.max(KEY_LIFE_DAYS, programme.limits.claimWindowDays + 1);
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, addMs(now(), -days * DAY_MS)));
}

export async function forgetKeysOf(tx: Database, memberId: string): Promise<void> {
  // An answer that staff were given, such as a ticket, can be about this member too.
  const isAboutThem = sql`${idempotencyKeys.answer}::text like ${`%${memberId}%`}`;
  await tx.delete(idempotencyKeys).where(or(eq(idempotencyKeys.memberId, memberId), isAboutThem));
}
