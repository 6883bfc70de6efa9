import { authApi, AUTHORIZE_PATH, type SignInLink } from '../../../domain/api/auth';
import { SIGNED_IN_PATH } from '../../../domain/api/webApp';
import { BRAND } from '../../../domain/brand/brand';
import type { Language } from '../../../domain/common/language';
import type { Context } from '../../platform/context/Context';
import { firstLanguageIn } from '../../platform/http/language';
import { html, redirect } from '../../platform/http/page';
import type { Call, Document, Router } from '../../platform/http/Router';
import { contactFromAddress } from '../members/contact';
import { issueAuthorizationCode } from './authorization';
import { failureOf } from './codeForms';
import { addressAwaitingSignIn, codeExpired, requestAwaitingCode } from './codes';
import { sendSignInCode, signIn } from './signIn';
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
    linkTo: changes => withParameters(AUTHORIZE_PATH, { ...link, resume: undefined, resent: undefined, ...changes }),
    timesResent: Number(link.resent ?? 0),
    cancelUrl: backToApp(link, { error: 'access_denied' }),
  };
}

async function currentStep(ctx: Context, link: SignInLink, view: PageView): Promise<string> {
  const address = link.request && (await addressAwaitingSignIn(ctx, link.request));
  return address ? codePage(ctx, view, address) : addressPage(ctx, view);
}

/** Takes a form, and returns where the browser goes next. */
async function submit(
  ctx: Context,
  link: SignInLink,
  { language, linkTo, timesResent }: PageView,
  { body: { address, ...typed }, ip }: FormCall
) {
  if (address !== undefined) {
    const isResent = link.request && (await addressAwaitingSignIn(ctx, link.request));
    const { requestId } = await sendSignInCode(ctx, {
      contact: contactFromAddress(address),
      ip,
      language,
      codeChallenge: link.code_challenge,
    });
    return linkTo({ request: requestId, resent: isResent ? String(timesResent + 1) : undefined });
  }
  if (!link.request) throw codeExpired();
  const holder = await signIn(ctx, { ...typed, requestId: link.request }, { language, via: 'page' });
  const proof = { ...holder, codeChallenge: link.code_challenge, redirectUri: link.redirect_uri };
  return backToApp(link, { code: await issueAuthorizationCode(ctx, proof) });
}

const badLink = (language: Language) => html(badLinkPage(language), 400);

function mayReturnTo(ctx: Context, { query, origin: { protocol, host } }: Call<typeof authApi.page>): boolean {
  const ours = [`${BRAND.linkScheme}://${SIGNED_IN_PATH}`, `${protocol}://${host}/${SIGNED_IN_PATH}`, `https://${host}/${SIGNED_IN_PATH}`];
  return [...ours, ...ctx.extraRedirectUris].includes(query.redirect_uri);
}

async function answerForm(ctx: Context, call: FormCall): Promise<Document> {
  const { query: link, body: form } = call;
  const view = viewOf(link, call.language);
  try {
    return redirect(await submit(ctx, link, view, call));
  } catch (error) {
    const failure = failureOf(ctx, error, form);
    return html(await currentStep(ctx, link, { ...view, failure }), failure.refusal.status);
  }
}

async function showStep(ctx: Context, { query: link, language }: Call<typeof authApi.page>): Promise<Document> {
  const view = viewOf(link, language);
  if (link.resume) return redirect(view.linkTo({ request: await requestAwaitingCode(ctx, link.code_challenge) }));
  return html(await currentStep(ctx, link, view));
}

export function addSignInPage(router: Router, ctx: Context): void {
  router.serve(authApi.page, async call => (mayReturnTo(ctx, call) ? showStep(ctx, call) : badLink(call.language)), badLink);
  router.serve(authApi.pageForm, async call => (mayReturnTo(ctx, call) ? answerForm(ctx, call) : badLink(call.language)), badLink);
}
