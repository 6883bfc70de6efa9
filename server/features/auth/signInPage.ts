import { authApi, AUTHORIZE_PATH, LINK_SCHEME, SIGNED_IN_PATH, type SignInLink } from '../../../domain/api/auth';
import type { Language } from '../../../domain/common/language';
import type { Context } from '../../platform/context/Context';
import { firstLanguageIn } from '../../platform/http/language';
import type { Call, Document, Router } from '../../platform/http/Router';
import { Refusal } from '../../platform/refusals/Refusal';
import { contactFromAddress } from '../members/contact';
import { findOrRegister } from '../members/register';
import { issueAuthorizationCode } from './authorization';
import { addressAwaitingSignIn, codeExpired, sendCode, useCode } from './codes';
import { addressPage, badLinkPage, codePage, type PageView } from './signInMarkup';

type FormCall = Call<typeof authApi.pageForm>;

function withParameters(address: string, parameters: Record<string, string | undefined>): string {
  const given = Object.entries(parameters).filter((entry): entry is [string, string] => entry[1] !== undefined);
  return `${address}${address.includes('?') ? '&' : '?'}${new URLSearchParams(given).toString()}`;
}

const backToApp = (link: SignInLink, outcome: Record<string, string>) =>
  withParameters(link.redirect_uri, { ...outcome, state: link.state });

function viewOf(link: SignInLink, asked: Language): PageView {
  return {
    language: link.ui_locales ? (firstLanguageIn(link.ui_locales) ?? 'en') : asked,
    linkTo: changes => withParameters(AUTHORIZE_PATH, { ...link, ...changes }),
    cancelUrl: backToApp(link, { error: 'access_denied' }),
  };
}

async function currentStep(ctx: Context, link: SignInLink, view: PageView): Promise<string> {
  const address = link.request && (await addressAwaitingSignIn(ctx, link.request));
  return address ? codePage(ctx, view, address) : addressPage(ctx, view);
}

/** Takes a form, and returns where the browser goes next. */
async function submit(ctx: Context, link: SignInLink, { language, linkTo }: PageView, { body: { address, code }, ip }: FormCall) {
  if (address !== undefined) {
    const { requestId } = await sendCode(ctx, { contact: contactFromAddress(address), ip, language });
    return linkTo({ request: requestId });
  }
  if (!link.request) throw codeExpired();
  const member = await findOrRegister(ctx, await useCode(ctx, { requestId: link.request, code }), language);
  const proof = { memberId: member.id, codeChallenge: link.code_challenge, redirectUri: link.redirect_uri };
  return backToApp(link, { code: await issueAuthorizationCode(ctx, proof) });
}

const html = (content: string, status = 200): Document => ({ status, content, headers: { 'content-type': 'text/html; charset=utf-8' } });

const badLink = (language: Language) => html(badLinkPage(language), 400);

function mayReturnTo(ctx: Context, { query, origin: { protocol, host } }: Call<typeof authApi.page>): boolean {
  const ours = [`${LINK_SCHEME}://${SIGNED_IN_PATH}`, `${protocol}://${host}/${SIGNED_IN_PATH}`, `https://${host}/${SIGNED_IN_PATH}`];
  return [...ours, ...ctx.extraRedirectUris].includes(query.redirect_uri);
}

async function answerForm(ctx: Context, call: FormCall): Promise<Document> {
  const { query: link, body: form } = call;
  const view = viewOf(link, call.language);
  try {
    return { status: 303, headers: { location: await submit(ctx, link, view, call) } };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.cause) ctx.log.error({ err: error }, 'sign-in failed');
    const failed = { ...view, error: error.reasons[view.language] };
    return html(form.address === undefined ? await currentStep(ctx, link, failed) : addressPage(ctx, failed, form.address), error.status);
  }
}

export function addSignInPage(router: Router, ctx: Context): void {
  const showStep = async ({ query, language }: Call<typeof authApi.page>) => html(await currentStep(ctx, query, viewOf(query, language)));
  router.serve(authApi.page, async call => (mayReturnTo(ctx, call) ? showStep(call) : badLink(call.language)), badLink);
  router.serve(authApi.pageForm, async call => (mayReturnTo(ctx, call) ? answerForm(ctx, call) : badLink(call.language)), badLink);
}
