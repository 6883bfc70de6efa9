import { eq, gt, inArray, lt, or } from 'drizzle-orm';
import { authApi } from '../../../domain/api/auth';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Feature } from '../../platform/host/Feature';
import { contactFrom } from '../members/contact';
import { members } from '../members/tables';
import { exchangeAuthorizationCode } from './authorization';
import { smsMetrics } from './codeLimits';
import { MAX_REVIEW_DAYS } from './reviewers';
import { endAllSessions, endSession, SESSION_IDLE_MS, startSession } from './sessions';
import { sendSignInCode, signIn } from './signIn';
import { addSignInPage } from './signInPage';
import { authorizationCodes, lastUses, oneTimeCodes, rateCounters, reviewerCodes, sessions } from './tables';

export const authFeature: Feature = {
  routes(router, ctx) {
    addSignInPage(router, ctx);
    router.handle(authApi.requestCode, ({ body, ip, language }) => sendSignInCode(ctx, { contact: contactFrom(body), ip, language }));
    router.handle(authApi.verifyCode, async ({ body, language }) => {
      const { memberId, reviewerCodeId } = await signIn(ctx, body, { language, via: 'api' });
      return startSession(ctx.db, memberId, ctx.now(), reviewerCodeId);
    });
    router.handle(authApi.exchangeCode, ({ body }) => exchangeAuthorizationCode(ctx, body));
    router.handle(authApi.signOut, async ({ caller }) => {
      await endSession(ctx.db, caller);
      return { ok: true as const };
    });
  },

  async prune({ db, now }) {
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now()));
    await db.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, now()));
    await db.delete(rateCounters).where(lt(rateCounters.resetsAt, now()));
    await db.delete(sessions).where(lt(sessions.lastUsedAt, addMs(now(), -SESSION_IDLE_MS)));
  },

  async rewind({ db, now }) {
    for (const table of [oneTimeCodes, authorizationCodes, rateCounters]) await db.delete(table);
    await db.update(sessions).set({ lastUsedAt: now() }).where(gt(sessions.lastUsedAt, now()));
    await db.update(lastUses).set({ usedAt: now() }).where(gt(lastUses.usedAt, now()));
    await db.delete(reviewerCodes).where(gt(reviewerCodes.expiresAt, addMs(now(), MAX_REVIEW_DAYS * DAY_MS)));
  },

  metrics: smsMetrics,

  async erase(tx, memberId) {
    const sentTo = (channel: 'email' | 'phone') =>
      inArray(oneTimeCodes.address, tx.select({ address: members[channel] }).from(members).where(eq(members.id, memberId)));
    await tx.delete(oneTimeCodes).where(or(eq(oneTimeCodes.memberId, memberId), sentTo('email'), sentTo('phone')));
    await tx.delete(lastUses).where(eq(lastUses.memberId, memberId));
    await endAllSessions(tx, memberId);
    return [];
  },
};
