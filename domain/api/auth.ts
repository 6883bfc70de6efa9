import { z } from 'zod';
import { endpoint } from './endpoint';
import { dateSchema, doneSchema, text } from './schemas';

export const AUTHORIZE_PATH = '/auth/authorize';
export const CODE_LIFE_MINUTES = 10;

export const contactSchema = z.object({ email: text(254).optional(), phone: text(32).optional() });
/** For a single field that takes either kind. */
export const contactOf = (typed: string) => (typed.includes('@') ? { email: typed } : { phone: typed });
export const codeSchema = z.object({ requestId: z.guid(), code: text(16) });
export const codeRequestSchema = z.object({ requestId: z.string() });
/** A page's form. One that can't be read counts as a wrong code, and is shown again. */
export const codeFormSchema = z
  .object({ address: z.string().optional(), code: z.string().default(''), birthDate: z.string().optional() })
  .catch({ code: '' });
const sessionSchema = z.object({ token: z.string(), memberId: z.string() });

/** The sign-in page's whole state is in its address, so it survives a reload after a switch to the mail app. */
const signInLinkSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().max(500).default(''),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  ui_locales: z.string().max(100).optional(),
  /** Opens at the code, if one that was sent for this challenge can still be entered. */
  resume: z.literal('1').optional(),
  request: z.guid().optional(),
  resent: z
    .string()
    .regex(/^\d{1,2}$/)
    .optional(),
});
export type SignInLink = z.infer<typeof signInLinkSchema>;

const signInPage = { path: AUTHORIZE_PATH, access: 'public', query: signInLinkSchema, produces: 'text/html' } as const;

export const authApi = {
  page: endpoint({ ...signInPage, method: 'GET', summary: 'The sign-in page, which returns to `redirect_uri` with an authorization code' }),
  pageForm: endpoint({
    ...signInPage,
    method: 'POST',
    summary: "The sign-in page's form: an address to send a code to, or the code",
    body: codeFormSchema,
    isForm: true,
  }),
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
    summary: 'Sign in, or register, with a one-time code. After `birth_date_needed`, send it again with `birthDate`',
    body: codeSchema.extend({ birthDate: dateSchema.optional() }),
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
  signOut: endpoint({
    method: 'POST',
    path: '/auth/sign-out',
    access: 'member',
    summary: 'Revoke this token',
    isRepeatable: true,
    response: doneSchema,
  }),
};
