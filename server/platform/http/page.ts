import escapeHtml from 'escape-html';
import { LOGO_PATH } from '../../../domain/api/webApp';
import { BRAND } from '../../../domain/brand/brand';
import type { Language } from '../../../domain/common/language';
import { STYLE } from './pageStyle';
import type { Document } from './Router';

export const HTML = 'text/html; charset=utf-8';
const NAME = escapeHtml(BRAND.name);

export const link = (url: string, label: string) => `<a href="${escapeHtml(url)}">${label}</a>`;

export const note = (text: string) => `<p class="note">${text}</p>`;

/** One of the server's own pages, under the brand. All that it is given is HTML. */
export const page = (language: Language, title: string, content: string, links: string[] = []) => `<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${NAME}</title><link rel="icon" href="${LOGO_PATH}"><style>${STYLE}</style></head>
<body><main><header><img src="${LOGO_PATH}" width="40" height="40" alt="">${NAME}</header>
<section><h1>${title}</h1>${content}</section><nav>${links.join('')}</nav></main></body></html>`;

export const html = (content: string, status = 200): Document => ({
  status,
  content,
  headers: { 'content-type': HTML },
});

export const redirect = (location: string): Document => ({ status: 303, headers: { location } });
