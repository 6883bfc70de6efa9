import { eq, sql } from 'drizzle-orm';
import { DAY_MS } from '../../../domain/common/time';
import type { Caller } from '../../platform/access/Caller';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { statement } from '../../platform/database/statement';
import { newSecret, sha256 } from '../../platform/secrets';
import { accountsOfPerson } from '../members/person';
import { sessions } from './tables';

export const SESSION_IDLE_MS = 90 * DAY_MS;

export async function startSession(db: Database, memberId: string, now: Date): Promise<{ token: string; memberId: string }> {
  const token = newSecret();
  await db.insert(sessions).values({ tokenHash: sha256(token), memberId, lastUsedAt: now });
  return { token, memberId };
}

interface Session extends Pick<Caller, 'id' | 'language' | 'personAccountIds'> {
  staffMallIds: string[];
  lastUsedAt: string;
}

// A sign-in that was under way can still start a session after a deletion request has ended the others.
const sessionByToken = statement<{ tokenHash: string }, Session>(
  'session_by_token',
  sql`
  select m.id, m.language, m.staff_mall_ids as "staffMallIds", to_json(s.last_used_at) as "lastUsedAt",
    case when m.staff_mall_ids <> '{}' then ${accountsOfPerson(sql`m.id`)}::text[] else '{}' end as "personAccountIds"
  from sessions s join members m on m.id = s.member_id
  where s.token_hash = ${sql.placeholder('tokenHash')} and m.deletion_requested_at is null`
);

export async function callerOf(ctx: Context, token: string): Promise<Caller | null> {
  const tokenHash = sha256(token);
  const [session] = await sessionByToken(ctx.db, { tokenHash });
  if (!session) return null;
  const idleMs = ctx.now().getTime() - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_IDLE_MS) return null;
  // At most once a day, so that reads stay reads.
  if (idleMs > DAY_MS) await ctx.db.update(sessions).set({ lastUsedAt: ctx.now() }).where(eq(sessions.tokenHash, tokenHash));
  const { id, language, personAccountIds, staffMallIds } = session;
  // Staff hold every permission in each of their malls.
  return { id, tokenHash, language, personAccountIds, mallsWith: () => staffMallIds };
}

export async function endSession(db: Database, caller: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
}

export async function endAllSessions(db: Database, memberId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.memberId, memberId));
}
