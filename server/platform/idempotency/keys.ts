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
  const drop = () => Promise.reject(refusal(409, 'dropped'));
  const claimed = await runIdempotently(ctx, { memberId, key, request: 'settle' }, drop).catch((error: unknown) =>
    error instanceof Refusal ? error : Promise.reject(error)
  );
  const answer = await answerGivenTo(ctx.db, memberId, key);
  // Past the day's refusals the key stays free, so the write could still happen.
  if (answer === undefined && claimed.code === 'dropped') throw refusal(429, 'too_many_requests', 60).with({ retryAfterSeconds: 3_600 });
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
