import formbody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { AUTHORIZE_PATH, LINK_SCHEME, SIGNED_IN_PATH } from '../../../../domain/api/auth';
import type { Context } from '../../../platform/context/Context';
import { languageFrom, languageOf } from '../../../platform/http/language';
import { Refusal } from '../../../platform/refusals/Refusal';
import { contactFromAddress } from '../../members/contact';
import { findOrRegister } from '../../members/register';
import { issueAuthorizationCode } from '../authorization';
import { addressAwaitingSignIn, codeExpired, sendCode, useCode } from '../codes';
import { addressPage, badLinkPage, codePage, type PageView } from './render';

/** The page's whole state is in its address, so it survives a reload after a switch to the mail app. */
const linkSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().max(500).default(''),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  ui_locales: z.string().max(100).optional(),
  request: z.guid().optional(),
});
type Link = z.infer<typeof linkSchema>;

const formSchema = z.object({ address: z.string().optional(), code: z.string().default('') }).catch({ code: '' });

function withParameters(address: string, parameters: Record<string, string | undefined>): string {
  const given = Object.entries(parameters).filter((entry): entry is [string, string] => entry[1] !== undefined);
  return `${address}${address.includes('?') ? '&' : '?'}${new URLSearchParams(given).toString()}`;
}

const backToApp = (link: Link, outcome: Record<string, string>) => withParameters(link.redirect_uri, { ...outcome, state: link.state });

function viewOf(link: Link, request: FastifyRequest): PageView {
  return {
    language: link.ui_locales ? languageFrom(link.ui_locales) : languageOf(request),
    linkTo: changes => withParameters(AUTHORIZE_PATH, { ...link, ...changes }),
    cancelUrl: backToApp(link, { error: 'access_denied' }),
  };
}

async function currentStep(ctx: Context, link: Link, view: PageView): Promise<string> {
  const address = link.request && (await addressAwaitingSignIn(ctx, link.request));
  return address ? codePage(ctx, view, address) : addressPage(ctx, view);
}

/** Takes a form, and returns where the browser goes next. */
async function submit(ctx: Context, link: Link, { language, linkTo }: PageView, { address, code }: z.infer<typeof formSchema>, ip: string) {
  if (address !== undefined) {
    const { requestId } = await sendCode(ctx, { contact: contactFromAddress(address), ip, language });
    return linkTo({ request: requestId });
  }
  if (!link.request) throw codeExpired();
  const member = await findOrRegister(ctx, await useCode(ctx, { requestId: link.request, code }), language);
  const grant = { memberId: member.id, codeChallenge: link.code_challenge, redirectUri: link.redirect_uri };
  return backToApp(link, { code: await issueAuthorizationCode(ctx, grant) });
}

export async function addSignInPage(app: FastifyInstance, ctx: Context, extraRedirectUris: string[]): Promise<void> {
  const redirectUrisFor = ({ protocol, host }: FastifyRequest) => [
    `${LINK_SCHEME}://${SIGNED_IN_PATH}`,
    `${protocol}://${host}/${SIGNED_IN_PATH}`,
    `https://${host}/${SIGNED_IN_PATH}`,
    ...extraRedirectUris,
  ];

  async function handler(request: FastifyRequest, reply: FastifyReply) {
    const show = (status: number, html: string) => reply.status(status).type('text/html; charset=utf-8').send(html);
    reply.header('cache-control', 'no-store');
    const link = linkSchema.safeParse(request.query).data;
    if (!link || !redirectUrisFor(request).includes(link.redirect_uri)) return show(400, badLinkPage(languageOf(request)));

    const view = viewOf(link, request);
    if (request.method !== 'POST') return show(200, await currentStep(ctx, link, view));
    const form = formSchema.parse(request.body);
    try {
      return await reply.redirect(await submit(ctx, link, view, form, request.ip), 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.cause) request.log.error({ err: error }, 'sign-in failed');
      const failed = { ...view, error: error.reasons[view.language] };
      return show(error.status, form.address === undefined ? await currentStep(ctx, link, failed) : addressPage(ctx, failed, form.address));
    }
  }

  await app.register(async scope => {
    await scope.register(formbody);
    scope.route({ method: ['GET', 'POST'], url: AUTHORIZE_PATH, schema: { hide: true }, handler });
  });
}
