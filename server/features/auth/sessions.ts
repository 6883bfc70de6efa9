import { and, eq, isNull, sql } from 'drizzle-orm';
import { DAY_MS } from '../../../domain/common/time';
import type { Caller } from '../../platform/access/Caller';
import type { Context } from '../../platform/context/Context';
import { type Database, prepared } from '../../platform/database/Database';
import { newSecret, sha256 } from '../../platform/secrets';
import { members } from '../members/tables';
import { sessions } from './tables';

export const SESSION_IDLE_MS = 90 * DAY_MS;

export async function startSession(db: Database, memberId: string, now: Date): Promise<{ token: string; memberId: string }> {
  const token = newSecret();
  await db.insert(sessions).values({ tokenHash: sha256(token), memberId, lastUsedAt: now });
  return { token, memberId };
}

const sessionByToken = prepared(db =>
  db
    .select({ id: members.id, staffMallIds: members.staffMallIds, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    // A sign-in that was under way can still start a session after a deletion request has ended the others.
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isNull(members.deletionRequestedAt)))
    .prepare('session_by_token')
);

export async function callerOf(ctx: Context, token: string): Promise<Caller | null> {
  const tokenHash = sha256(token);
  const [session] = await sessionByToken(ctx.db).execute({ tokenHash });
  if (!session) return null;
  const idleMs = ctx.now().getTime() - session.lastUsedAt.getTime();
  if (idleMs > SESSION_IDLE_MS) return null;
  // At most once a day, so that reads stay reads.
  if (idleMs > DAY_MS) await ctx.db.update(sessions).set({ lastUsedAt: ctx.now() }).where(eq(sessions.tokenHash, tokenHash));
  return { id: session.id, staffMallIds: session.staffMallIds, tokenHash };
}

export async function endSession(db: Database, caller: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
}

export async function endAllSessions(db: Database, memberId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.memberId, memberId));
}
