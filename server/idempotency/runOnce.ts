import { and, eq } from 'drizzle-orm';
import { sha256 } from '../auth/secrets';
import type { Context } from '../context';
import { type Database, single } from '../database/Database';
import { invalidField, Refusal } from '../http/Refusal';
import { idempotencyKeys, type StoredAnswer } from './tables';

const MAX_KEY_LENGTH = 128;

interface KeyedRequest {
  memberId: string | undefined;
  key: string | string[] | undefined;
  /** Whatever makes this request the same as its repeat. */
  request: unknown;
}

const keyReused = () =>
  new Refusal(422, 'idempotency_key_reused', {
    en: 'this Idempotency-Key was already used for a different request',
    id: 'Idempotency-Key ini sudah dipakai untuk permintaan lain',
  });

/** Buffers are hashed before JSON.stringify would spell them out byte by byte. */
function hashable(value: unknown): unknown {
  if (Buffer.isBuffer(value)) return sha256(value);
  if (value === null || typeof value !== 'object' || value instanceof Date) return value;
  return Object.entries(value).map(([name, inner]) => [name, hashable(inner)]);
}

function toStored(outcome: unknown): StoredAnswer {
  if (!(outcome instanceof Refusal)) return { value: outcome };
  const { status, code, reasons, details } = outcome;
  return { refusal: { status, code, reasons, details } };
}

function fromStored(answer: StoredAnswer): unknown {
  if ('value' in answer) return answer.value;
  const { status, code, reasons, details } = answer.refusal;
  return new Refusal(status, code, reasons, details);
}

/** A refusal that says when to try again is not the last word, so it is not remembered. */
const isFinal = (error: unknown): error is Refusal => error instanceof Refusal && error.details.retryAfterSeconds === undefined;

async function firstOutcome(ctx: Context, memberId: string, key: string, request: unknown, work: (tx: Database) => Promise<unknown>) {
  const requestHash = sha256(JSON.stringify(hashable(request)));
  const thisKey = and(eq(idempotencyKeys.memberId, memberId), eq(idempotencyKeys.key, key));

  const attempt = (produce: typeof work) =>
    ctx.db.transaction(async tx => {
      // A concurrent repeat waits here until the first one commits.
      const claimed = await tx
        .insert(idempotencyKeys)
        .values({ memberId, key, requestHash, createdAt: ctx.now() })
        .onConflictDoNothing()
        .returning({ key: idempotencyKeys.key });
      if (claimed.length === 0) {
        const first = single(await tx.select().from(idempotencyKeys).where(thisKey));
        return first.requestHash === requestHash && first.answer ? fromStored(first.answer) : keyReused();
      }
      const outcome = await produce(tx);
      await tx
        .update(idempotencyKeys)
        .set({ answer: toStored(outcome) })
        .where(thisKey);
      return outcome;
    });

  return attempt(work).catch((error: unknown) => (isFinal(error) ? attempt(async () => error) : Promise.reject(error)));
}

export async function runOnce<Value>(
  ctx: Context,
  { memberId, key, request }: KeyedRequest,
  work: (tx: Database) => Promise<Value | Refusal>
): Promise<Value> {
  if (key && key.length > MAX_KEY_LENGTH) {
    throw invalidField('Idempotency-Key', { en: `at most ${MAX_KEY_LENGTH} characters`, id: `maksimal ${MAX_KEY_LENGTH} karakter` });
  }
  const outcome = memberId && key ? await firstOutcome(ctx, memberId, String(key), request, work) : await ctx.db.transaction(work);
  if (outcome instanceof Refusal) throw outcome;
  return outcome as Value;
}
