import { and, eq, gt, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Context } from '../context/Context';
import { type Database, single } from '../database/Database';
import { statement } from '../database/statement';
import { HASTY, inTransaction, withCommit } from '../database/pipelining';
import { invalidField, refusal, Refusal } from '../refusals/Refusal';
import { sha256 } from '../secrets';
import { idempotencyKeys, type StoredAnswer } from './tables';

const MAX_KEY_LENGTH = 128;
const REFUSALS_KEPT_PER_DAY = 200;

interface KeyedRequest {
  memberId: string | undefined;
  key: string | string[] | undefined;
  /** Whatever makes this request the same as its repeat. */
  request: unknown;
}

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

const keyOf = (memberId: string, key: string) => and(eq(idempotencyKeys.memberId, memberId), eq(idempotencyKeys.key, key));

const claimKey = statement<{ memberId: string; key: string; requestHash: string; at: string }, { key: string }>(
  'idempotency_claim',
  sql`
  insert into idempotency_keys (member_id, key, request_hash, created_at)
  values (${sql.placeholder('memberId')}, ${sql.placeholder('key')}, ${sql.placeholder('requestHash')}, ${sql.placeholder('at')})
  on conflict do nothing returning key`
);

// Prepared, because it runs while the work still holds its locks, such as a reward's in a rush.
const storeAnswer = statement<{ memberId: string; key: string; answer: string }>(
  'idempotency_store',
  sql`
  update idempotency_keys set answer = ${sql.placeholder('answer')}::text::jsonb
  where member_id = ${sql.placeholder('memberId')} and key = ${sql.placeholder('key')}`
);

/** What the request with this key was answered: a value or a Refusal. Undefined while none has been. */
export async function answerGivenTo(db: Database, memberId: string, key: string): Promise<unknown> {
  const [first] = await db.select().from(idempotencyKeys).where(keyOf(memberId, key));
  return first?.answer ? fromStored(first.answer) : undefined;
}

/** A refused request costs its sender nothing, so only so many leave a row. The repeat of any other is judged afresh. */
async function mayKeepRefusal({ db, now }: Context, memberId: string): Promise<boolean> {
  const isRecent = and(eq(idempotencyKeys.memberId, memberId), gt(idempotencyKeys.createdAt, addMs(now(), -DAY_MS)));
  return (await db.$count(idempotencyKeys, and(isRecent, sql`${idempotencyKeys.answer} ? 'refusal'`))) < REFUSALS_KEPT_PER_DAY;
}

async function firstOutcome(ctx: Context, memberId: string, key: string, request: unknown, work: (tx: Database) => Promise<unknown>) {
  const requestHash = sha256(JSON.stringify(hashable(request)));

  const attempt = (produce: typeof work) =>
    inTransaction(
      ctx.db,
      async tx => {
        // A concurrent repeat waits here until the first one commits.
        const claimed = await claimKey(tx, { memberId, key, requestHash, at: ctx.now().toISOString() });
        if (claimed.length === 0) {
          const first = single(await tx.select().from(idempotencyKeys).where(keyOf(memberId, key)));
          return first.requestHash === requestHash && first.answer ? fromStored(first.answer) : refusal(422, 'idempotency_key_reused');
        }
        const outcome = await produce(tx);
        await withCommit(tx, storeAnswer(tx, { memberId, key, answer: JSON.stringify(toStored(outcome)) }));
        return outcome;
      },
      HASTY
    );

  return attempt(work).catch(async (error: unknown) =>
    isFinal(error) && (await mayKeepRefusal(ctx, memberId)) ? attempt(async () => error) : Promise.reject(error)
  );
}

export async function runIdempotently<Value>(
  ctx: Context,
  { memberId, key, request }: KeyedRequest,
  work: (tx: Database) => Promise<Value | Refusal>
): Promise<Value> {
  if (key && key.length > MAX_KEY_LENGTH) throw invalidField('Idempotency-Key', 'key_too_long', MAX_KEY_LENGTH);
  const outcome = memberId && key ? await firstOutcome(ctx, memberId, String(key), request, work) : await inTransaction(ctx.db, work);
  if (outcome instanceof Refusal) throw outcome;
  return outcome as Value;
}
