import { eq, gt, inArray, lt, or } from 'drizzle-orm';
import { authApi } from '../../../domain/api/auth';
import { addMs } from '../../../domain/common/time';
import type { Feature } from '../../platform/host/Feature';
import { contactFrom } from '../members/contact';
import { findOrRegister } from '../members/register';
import { members } from '../members/tables';
import { exchangeAuthorizationCode } from './authorization';
import { sendCode, useCode } from './codes';
import { endAllSessions, endSession, SESSION_IDLE_MS, startSession } from './sessions';
import { addSignInPage } from './signInPage';
import { authorizationCodes, oneTimeCodes, rateCounters, sessions } from './tables';

export const authFeature: Feature = {
  routes(router, ctx) {
    addSignInPage(router, ctx);
    router.handle(authApi.requestCode, ({ body, ip, language }) => sendCode(ctx, { contact: contactFrom(body), ip, language }));
    router.handle(authApi.verifyCode, async ({ body, language }) => {
      const member = await findOrRegister(ctx, await useCode(ctx, body), language);
      return startSession(ctx.db, member.id, ctx.now());
    });
    router.handle(authApi.exchangeCode, ({ body }) => exchangeAuthorizationCode(ctx, body));
    router.handle(authApi.signOut, async ({ caller }) => {
      await endSession(ctx.db, caller);
      return { ok: true as const };
    });
  },

  async nightly({ db, now }) {
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now()));
    await db.delete(authorizationCodes).where(lt(authorizationCodes.expiresAt, now()));
    await db.delete(rateCounters).where(lt(rateCounters.resetsAt, now()));
    await db.delete(sessions).where(lt(sessions.lastUsedAt, addMs(now(), -SESSION_IDLE_MS)));
  },

  async rewind({ db, now }) {
    for (const table of [oneTimeCodes, authorizationCodes, rateCounters]) await db.delete(table);
    await db.update(sessions).set({ lastUsedAt: now() }).where(gt(sessions.lastUsedAt, now()));
  },

  async erase(tx, memberId) {
    const sentTo = (channel: 'email' | 'phone') =>
      inArray(oneTimeCodes.address, tx.select({ address: members[channel] }).from(members).where(eq(members.id, memberId)));
    await tx.delete(oneTimeCodes).where(or(eq(oneTimeCodes.memberId, memberId), sentTo('email'), sentTo('phone')));
    await tx.delete(authorizationCodes).where(eq(authorizationCodes.memberId, memberId));
    await endAllSessions(tx, memberId);
    return [];
  },
};
