import { and, eq, lt, ne, sql } from 'drizzle-orm';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/common/time';
import { type Grant, isOnlyCashier, mallsWith } from '../../../domain/members/grant';
import type { Caller } from '../../platform/access/Caller';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { statement } from '../../platform/database/statement';
import { newSecret, sha256 } from '../../platform/secrets';
import { accountsOfPerson, isPersonSuspended } from '../members/person';
import { grants } from '../members/tables';
import { noteUse } from './lastUse';
import { authorizationCodes, reviewerCodes, sessions } from './tables';

export const SESSION_IDLE_MS = 90 * DAY_MS;
const CASHIER_IDLE_MS = 30 * DAY_MS;
const STAFF_IDLE_MS = 12 * HOUR_MS;

/** Whose a session is, and the reviewer's code that opened it, if one did. */
export type Holder = Pick<typeof sessions.$inferInsert, 'memberId' | 'reviewerCodeId'>;

export async function startSession(db: Database, memberId: string, now: Date, reviewerCodeId?: string | null) {
  const token = newSecret();
  await db.insert(sessions).values({ tokenHash: sha256(token), memberId, reviewerCodeId, lastUsedAt: now });
  await noteUse(db, memberId, now);
  return { token, memberId };
}

interface Session extends Pick<Caller, 'id' | 'language' | 'personAccountIds' | 'grants'> {
  lastUsedAt: string;
  isSuspendedStaff: boolean;
  reviewEndsAt: string | null;
}

// A sign-in that was under way can still start a session after a deletion request has ended the others.
export const sessionByToken = statement<{ tokenHash: string }, Session>(
  'session_by_token',
  sql`
  select m.id, m.language, coalesce(held.grants, '[]') as grants, to_json(s.last_used_at) as "lastUsedAt",
    case when held.grants is not null then ${accountsOfPerson(sql`m.id`)}::text[] else '{}' end as "personAccountIds",
    case when held.grants is not null then ${isPersonSuspended(sql`m.id`)} else false end as "isSuspendedStaff",
    (select to_json(expires_at) from reviewer_codes where id = s.reviewer_code_id) as "reviewEndsAt"
  from sessions s join members m on m.id = s.member_id, lateral (
    select json_agg(json_build_object('mallId', mall_id, 'role', role, 'tenantId', tenant_id) order by seq) as grants
    from grants where member_id = m.id
  ) held
  where s.token_hash = ${sql.placeholder('tokenHash')} and m.deletion_requested_at is null`
);

const idleLimitMs = (held: Grant[]) => (held.length === 0 ? SESSION_IDLE_MS : isOnlyCashier(held) ? CASHIER_IDLE_MS : STAFF_IDLE_MS);

export async function callerOf(ctx: Context, token: string, isUnattended = false): Promise<Caller | null> {
  const tokenHash = sha256(token);
  const [session] = await sessionByToken(ctx.db, { tokenHash });
  if (!session) return null;
  const { lastUsedAt, isSuspendedStaff, reviewEndsAt, ...caller } = session;
  // The account may have been given a role since the reviewer signed in.
  if (reviewEndsAt && (caller.grants.length > 0 || new Date(reviewEndsAt) <= ctx.now())) return null;
  const idleMs = ctx.now().getTime() - Date.parse(lastUsedAt);
  if (idleMs > idleLimitMs(caller.grants)) return null;
  // Seldom, so that reads stay reads.
  const isRenewed = caller.grants.length === 0 ? idleMs > DAY_MS : idleMs > MINUTE_MS && !isUnattended;
  if (isRenewed) {
    await ctx.db.update(sessions).set({ lastUsedAt: ctx.now() }).where(eq(sessions.tokenHash, tokenHash));
    await noteUse(ctx.db, caller.id, ctx.now());
  }
  const inForce = isSuspendedStaff ? [] : caller.grants;
  return { ...caller, grants: inForce, tokenHash, mallsWith: permission => mallsWith(inForce, permission) };
}

export async function endSession(db: Database, caller: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
}

/** With the sign-ins that are about to become sessions, and a reviewer's way back in. */
export async function endAllSessions(db: Database, memberId: string, except?: Pick<Caller, 'tokenHash'>): Promise<void> {
  await db.delete(reviewerCodes).where(eq(reviewerCodes.memberId, memberId));
  await db.delete(authorizationCodes).where(eq(authorizationCodes.memberId, memberId));
  await db.delete(sessions).where(and(eq(sessions.memberId, memberId), except && ne(sessions.tokenHash, except.tokenHash)));
}

/** A staff member's lapsed session must not come back to life under a role that may idle for longer. */
export async function endLapsedSessions(tx: Database, memberId: string, now: Date): Promise<void> {
  const limitMs = idleLimitMs(await tx.select().from(grants).where(eq(grants.memberId, memberId)));
  await tx.delete(sessions).where(and(eq(sessions.memberId, memberId), lt(sessions.lastUsedAt, addMs(now, -limitMs))));
}
