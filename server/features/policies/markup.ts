import { PUBLIC_PAGES, type PublicPage, publicPagePath } from '../../../domain/api/policies';
import type { Language } from '../../../domain/common/language';
import { PUBLIC_PAGE_TEXTS } from '../../../locales/server/publicPages';
import { SIGN_IN_TEXTS } from '../../../locales/server/signIn';
import { link, page } from '../../platform/http/page';

export const linkToPage = (name: PublicPage, language: Language, label = PUBLIC_PAGE_TEXTS[language].titles[name]) =>
  link(publicPagePath(name, language), label);

export const prose = (html: string) => `<article>${html}</article>`;

export const publicPage = (name: PublicPage, language: Language, content: string) =>
  page(language, PUBLIC_PAGE_TEXTS[language].titles[name], content, [
    ...PUBLIC_PAGES.filter(other => other !== name).map(other => linkToPage(other, language)),
    link('/', PUBLIC_PAGE_TEXTS[language].toApp),
    linkToPage(name, language === 'en' ? 'id' : 'en', SIGN_IN_TEXTS[language].otherLanguage),
  ]);
