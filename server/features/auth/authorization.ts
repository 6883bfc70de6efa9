import { eq } from 'drizzle-orm';
import { addMs, MINUTE_MS } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import { newSecret, sha256 } from '../../platform/secrets';
import { codeExpired } from './codes';
import { type Holder, startSession } from './sessions';
import { authorizationCodes } from './tables';

const AUTHORIZATION_LIFE_MS = 5 * MINUTE_MS;

export async function issueAuthorizationCode(ctx: Context, issued: Holder & { codeChallenge: string; redirectUri: string }) {
  const code = newSecret();
  await ctx.db.insert(authorizationCodes).values({ ...issued, codeHash: sha256(code), expiresAt: addMs(ctx.now(), AUTHORIZATION_LIFE_MS) });
  return code;
}

/** PKCE: only the app that opened the sign-in page knows the verifier. Any attempt uses the code up. */
export async function exchangeAuthorizationCode(ctx: Context, request: { code: string; codeVerifier: string; redirectUri: string }) {
  const [issued] = await ctx.db
    .delete(authorizationCodes)
    .where(eq(authorizationCodes.codeHash, sha256(request.code)))
    .returning();
  const isProven = issued?.codeChallenge === sha256(request.codeVerifier) && issued.redirectUri === request.redirectUri;
  if (!isProven || issued.expiresAt <= ctx.now()) throw codeExpired();
  return startSession(ctx.db, issued.memberId, ctx.now(), issued.reviewerCodeId);
}
