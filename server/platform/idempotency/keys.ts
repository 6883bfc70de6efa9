import { eq, lt, or, sql } from 'drizzle-orm';
import { type Fate, KEY_LIFE_DAYS } from '../../../domain/api/system';
import type { Language } from '../../../domain/common/language';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Context } from '../context/Context';
import type { Database } from '../database/Database';
import { refusal, Refusal } from '../refusals/Refusal';
import { answerGivenTo, runIdempotently } from './runIdempotently';
import { idempotencyKeys } from './tables';

/** Claims the key as a write would, which waits for a request that is under way and shuts out one that is still to come. */
export async function settleKey(ctx: Context, memberId: string, key: string, language: Language): Promise<Fate> {
  await runIdempotently(ctx, { memberId, key, request: 'settle' }, () => Promise.reject(refusal(409, 'dropped'))).catch(
    (error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    }
  );
  const answer = await answerGivenTo(ctx.db, memberId, key);
  if (!(answer instanceof Refusal)) return { outcome: answer === undefined ? 'dropped' : 'done' };
  return answer.code === 'dropped' ? { outcome: 'dropped' } : { outcome: 'refused', reason: answer.reasons[language] };
}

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
