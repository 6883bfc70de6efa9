import { randomInt } from 'node:crypto';
import { and, eq, gt, isNotNull, isNull, notExists, or, type SQLWrapper } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import { writtenTime } from '../../../locales/server/phrases';
import type { Caller } from '../../platform/access/Caller';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { OperatorError } from '../../platform/OperatorError';
import { refusal } from '../../platform/refusals/Refusal';
import { sha256 } from '../../platform/secrets';
import { contactFromAddress } from '../members/contact';
import { ofPerson } from '../members/person';
import { findOrRegister } from '../members/register';
import { grants, members } from '../members/tables';
import { limitsOfAddress } from './codeLimits';
import { digitsOf, isUsable } from './codes';
import { resetCounts } from './rateLimit';
import { oneTimeCodes, reviewerCodes, sessions } from './tables';

/** Longer than a one-time code, since it stays the same for days. */
const DIGITS = 12;
export const MAX_REVIEW_DAYS = 90;

const isAt = (address: SQLWrapper | string) => or(eq(members.email, address), eq(members.phone, address));

const isLive = ({ db, now }: Context) =>
  and(
    eq(members.id, reviewerCodes.memberId),
    gt(reviewerCodes.expiresAt, now()),
    isNull(members.deletionRequestedAt),
    notExists(db.select().from(grants).where(eq(grants.memberId, members.id)))
  );

export async function hasReviewerCode(ctx: Context, address: string): Promise<boolean> {
  return (await ctx.db.select().from(reviewerCodes).innerJoin(members, isLive(ctx)).where(isAt(address))).length > 0;
}

/** As with any code, it needs a request with a try left, and its address is then counted afresh. */
export async function admitReviewer(ctx: Context, { requestId, code }: { requestId: string; code: string }) {
  const [reviewer] = await ctx.db
    .select({ memberId: reviewerCodes.memberId, reviewerCodeId: reviewerCodes.id, address: oneTimeCodes.address })
    .from(reviewerCodes)
    .innerJoin(members, isLive(ctx))
    .innerJoin(oneTimeCodes, and(isAt(oneTimeCodes.address), isNull(oneTimeCodes.memberId), isUsable(ctx)))
    .where(and(eq(oneTimeCodes.id, requestId), eq(reviewerCodes.codeHash, sha256(digitsOf(code)))));
  if (!reviewer) return undefined;
  const { address, ...holder } = reviewer;
  await resetCounts(ctx, limitsOfAddress(address));
  return holder;
}

/** An address of their own would keep a reviewer in after the code has lapsed. */
export async function refuseReviewer(db: Database, { tokenHash }: Caller): Promise<void> {
  if (await db.$count(sessions, and(eq(sessions.tokenHash, tokenHash), isNotNull(sessions.reviewerCodeId)))) {
    throw refusal(403, 'review_account');
  }
}

const byTheOperator = (ctx: Context, memberId: string) => ({ targetId: memberId, memberId, mallIds: [], at: ctx.now() });

/** In place of any earlier code of that account. Returns what to tell the store. */
export async function makeReviewerCode(ctx: Context, address: string, days: number): Promise<string> {
  if (!Number.isInteger(days) || days < 1 || days > MAX_REVIEW_DAYS)
    throw new OperatorError(`--days must be from 1 to ${MAX_REVIEW_DAYS}.`);
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  const expiresAt = addMs(ctx.now(), days * DAY_MS);
  await ctx.db.transaction(async tx => {
    const { id: memberId } = await findOrRegister({ ...ctx, db: tx }, contactFromAddress(address));
    if (await tx.$count(grants, ofPerson(grants.memberId, memberId))) {
      throw new OperatorError(`${address} belongs to a staff member. A reviewer's code is for a plain member, so choose another address.`);
    }
    await tx.delete(reviewerCodes).where(eq(reviewerCodes.memberId, memberId));
    await tx.insert(reviewerCodes).values({ memberId, codeHash: sha256(code), expiresAt });
    await audit(tx, { ...byTheOperator(ctx, memberId), action: 'reviewer.code' });
  });
  return `Sign in as ${address} with the code ${code}. It lapses on ${writtenTime(expiresAt, ctx.programme.timeZone)}.`;
}

export async function revokeReviewerCode(ctx: Context, typed: string): Promise<string> {
  await ctx.db.transaction(async tx => {
    const [member] = await tx
      .select()
      .from(members)
      .where(isAt(contactFromAddress(typed).address));
    const revoked = member && (await tx.delete(reviewerCodes).where(eq(reviewerCodes.memberId, member.id)).returning());
    if (!member || !revoked?.length) throw new OperatorError(`${typed} has no reviewer's code.`);
    await audit(tx, { ...byTheOperator(ctx, member.id), action: 'reviewer.revoke' });
  });
  return `The code of ${typed} no longer works, and whoever used it is signed out.`;
}
