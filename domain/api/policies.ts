import { z } from 'zod';
import { LANGUAGES } from '../common/language';
import { codeFormSchema } from './auth';
import { endpoint } from './endpoint';

/** What a member accepts by signing in. */
export const POLICIES = ['privacy', 'terms'] as const;
export type Policy = (typeof POLICIES)[number];

/** The pages that carry the operator's text. */
export const PUBLIC_PAGES = [...POLICIES, 'deletion'] as const;
export type PublicPage = (typeof PUBLIC_PAGES)[number];

export const publicPagePath = (page: PublicPage, lang: string) => `/${page}?lang=${lang}`;

/** In place of `Accept-Language`. */
const lang = z.enum(LANGUAGES).optional().catch(undefined);

const publicPage = { method: 'GET', access: 'public', produces: 'text/html' } as const;
const policyQuery = z.object({
  lang,
  version: z
    .string()
    .regex(/^\w{1,20}$/)
    .optional(),
});
const deletion = { ...publicPage, path: '/deletion', query: z.object({ lang, request: z.guid().optional().catch(undefined) }) } as const;

export const policiesApi = {
  privacy: endpoint({ ...publicPage, path: '/privacy', summary: 'The privacy notice, or a version that was accepted', query: policyQuery }),
  terms: endpoint({ ...publicPage, path: '/terms', summary: 'The terms, or a version that was accepted', query: policyQuery }),
  deletion: endpoint({ ...deletion, summary: 'The page for asking for deletion without the app' }),
  deletionForm: endpoint({
    ...deletion,
    method: 'POST',
    summary: "The deletion page's form: an address to send a code to, or the code",
    body: codeFormSchema,
    isForm: true,
  }),
};
