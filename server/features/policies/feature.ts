import { and, eq } from 'drizzle-orm';
import { POLICIES, policiesApi, type Policy } from '../../../domain/api/policies';
import type { Language } from '../../../domain/common/language';
import { PUBLIC_PAGE_TEXTS } from '../../../locales/server/publicPages';
import type { Context } from '../../platform/context/Context';
import type { Feature } from '../../platform/host/Feature';
import { html, note } from '../../platform/http/page';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { linkToPage, prose, publicPage } from './markup';
import { consents, policyTexts } from './tables';
import { pageTexts } from './texts';

async function policyPage({ db, programme }: Context, policy: Policy, language: Language, asked: string | undefined): Promise<string> {
  const texts = PUBLIC_PAGE_TEXTS[language];
  const current = pageTexts(programme)[policy];
  const version = asked ?? current.version;
  const isCurrent = version === current.version;
  const isAsked = and(eq(policyTexts.policy, policy), eq(policyTexts.version, version));
  const shown = isCurrent ? current : firstOrNotFound(await db.select().from(policyTexts).where(isAsked));
  const replaced = isCurrent ? '' : note(`${texts.earlier} ${linkToPage(policy, language, texts.current)}`);
  return publicPage(policy, language, `${replaced}${prose(shown.html[language])}<p class="small">${texts.version} ${version}</p>`);
}

export const policiesFeature: Feature = {
  routes(router, ctx) {
    // A text that can't be shown stops the start, and not a member's sign-in.
    pageTexts(ctx.programme);
    for (const policy of POLICIES) {
      router.serve(policiesApi[policy], async ({ query, language }) =>
        html(await policyPage(ctx, policy, query.lang ?? language, query.version))
      );
    }
  },
  async erase(tx, memberId) {
    await tx.delete(consents).where(eq(consents.memberId, memberId));
    return [];
  },
};
