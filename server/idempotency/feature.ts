import { eq, lt } from 'drizzle-orm';
import { DAY_MS, later } from '../../domain/time';
import type { Feature } from '../Feature';
import { idempotencyKeys } from './tables';

/** Far longer than the seven days for which a queued claim can still be accepted. */
const KEY_LIFE_MS = 30 * DAY_MS;

export const idempotencyFeature: Feature = {
  async nightly(ctx) {
    await ctx.db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, later(ctx.now(), -KEY_LIFE_MS)));
  },
  async erase(tx, memberId) {
    await tx.delete(idempotencyKeys).where(eq(idempotencyKeys.memberId, memberId));
    return [];
  },
};
