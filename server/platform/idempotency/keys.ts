import { eq, lt, or, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Feature } from '../host/Feature';
import { idempotencyKeys } from './tables';

/** Far longer than the seven days for which a queued claim can still be accepted. */
const KEY_LIFE_MS = 30 * DAY_MS;

export const idempotencyFeature: Feature = {
  async nightly(ctx) {
    await ctx.db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, addMs(ctx.now(), -KEY_LIFE_MS)));
  },
  async erase(tx, memberId) {
    // An answer that staff were given, such as a ticket, can be about this member too.
    const isAboutThem = sql`${idempotencyKeys.answer}::text like ${`%${memberId}%`}`;
    await tx.delete(idempotencyKeys).where(or(eq(idempotencyKeys.memberId, memberId), isAboutThem));
    return [];
  },
};
