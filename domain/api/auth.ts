import { z } from 'zod';
import { endpoint } from './endpoint';
import { doneSchema, text } from './schemas';

/** The app's link scheme. The sign-in page returns to `mallloyalty://signed-in`, or to `/signed-in` on the web. */
export const LINK_SCHEME = 'mallloyalty';
export const SIGNED_IN_PATH = 'signed-in';
/** The sign-in page. It takes `redirect_uri`, `state`, `code_challenge`, `code_challenge_method=S256` and `ui_locales`. */
export const AUTHORIZE_PATH = '/auth/authorize';

export const contactSchema = z.object({ email: text(254).optional(), phone: text(32).optional() });
export const codeSchema = z.object({ requestId: z.guid(), code: text(16) });
export const codeRequestSchema = z.object({ requestId: z.string() });
const sessionSchema = z.object({ token: z.string(), memberId: z.string() });

export const authApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Send a one-time code to an e-mail address or a phone number',
    body: contactSchema,
    response: codeRequestSchema,
  }),
  verifyCode: endpoint({
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Sign in, or register, with a one-time code',
    body: codeSchema,
    response: sessionSchema,
  }),
  exchangeCode: endpoint({
    method: 'POST',
    path: '/auth/token',
    access: 'public',
    summary: "Exchange the sign-in page's authorization code for a token",
    body: z.object({ code: text(128), codeVerifier: text(128), redirectUri: text(500) }),
    response: sessionSchema,
  }),
  signOut: endpoint({ method: 'POST', path: '/auth/sign-out', access: 'member', summary: 'Revoke this token', response: doneSchema }),
};
