import { and, eq, isNull } from 'drizzle-orm';
import { policiesApi, publicPagePath } from '../../../domain/api/policies';
import { PUBLIC_PAGE_TEXTS } from '../../../locales/server/publicPages';
import type { Context } from '../../platform/context/Context';
import { html, note, redirect } from '../../platform/http/page';
import type { Call, Document, Router } from '../../platform/http/Router';
import { addressForm, failureOf, type FormView, proofForm } from '../auth/codeForms';
import { addressAwaitingSignIn, codeExpired, sendCode } from '../auth/codes';
import { proveAddress } from '../auth/signIn';
import { type Contact, contactFromAddress } from '../members/contact';
import { members } from '../members/tables';
import { prose, publicPage } from '../policies/markup';
import { pageTexts } from '../policies/texts';
import { requestDeletion } from './deletion';

async function currentStep(ctx: Context, view: FormView, requestId: string | undefined): Promise<string> {
  const { language, failure } = view;
  const { warning, confirm } = PUBLIC_PAGE_TEXTS[language].deletion;
  const address = requestId && (await addressAwaitingSignIn(ctx, requestId));
  const content = address
    ? proofForm(view, address, `${note(warning)}<button class="danger">${confirm}</button>`)
    : prose(pageTexts(ctx.programme).deletion.html[language]) + addressForm(ctx, view, { isFocused: failure !== undefined });
  return publicPage('deletion', language, content);
}

/** Whether an address has an account is told only to someone who has proved that it is theirs. */
function deleteAccountOf(ctx: Context, { channel, address }: Contact): Promise<'done' | 'noAccount'> {
  return ctx.db.transaction(async tx => {
    const [member] = await tx
      .select()
      .from(members)
      .where(and(eq(members[channel], address), isNull(members.deletionRequestedAt)));
    if (!member) return 'noAccount';
    await requestDeletion(tx, ctx, member.id);
    return 'done';
  });
}

async function answerForm(ctx: Context, { query, body, ip, ...call }: Call<typeof policiesApi.deletionForm>): Promise<Document> {
  const language = query.lang ?? call.language;
  try {
    if (body.address !== undefined) {
      const { requestId } = await sendCode(ctx, { contact: contactFromAddress(body.address), ip, language });
      return redirect(`${publicPagePath('deletion', language)}&request=${requestId}`);
    }
    if (!query.request) throw codeExpired();
    const outcome = await deleteAccountOf(ctx, await proveAddress(ctx, { ...body, requestId: query.request }));
    return html(publicPage('deletion', language, `<p role="status">${PUBLIC_PAGE_TEXTS[language].deletion[outcome]}</p>`));
  } catch (error) {
    const failure = failureOf(ctx, error, body);
    return html(await currentStep(ctx, { language, failure }, query.request), failure.refusal.status);
  }
}

export function addDeletionPage(router: Router, ctx: Context): void {
  router.serve(policiesApi.deletion, async ({ query, language }) =>
    html(await currentStep(ctx, { language: query.lang ?? language }, query.request))
  );
  router.serve(policiesApi.deletionForm, call => answerForm(ctx, call));
}
