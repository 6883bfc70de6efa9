import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import MarkdownIt from 'markdown-it';
import { PUBLIC_PAGES, type PublicPage } from '../../../domain/api/policies';
import { inLanguages, type InLanguages, type Language } from '../../../domain/common/language';
import type { Programme } from '../../platform/context/programme';
import { OperatorError } from '../../platform/OperatorError';
import { placeholders } from './placeholders';

export interface PageText {
  html: InLanguages;
  /** Changes with any word or figure, in either language. */
  version: string;
}

type PageTexts = Record<PublicPage, PageText>;

const markdown = new MarkdownIt();

function readText(programme: Programme, page: PublicPage, language: Language): string {
  const file = join(programme.pagesDir, `${page}.${language}.md`);
  const source = existsSync(file) ? readFileSync(file, 'utf8').trim() : '';
  if (!source) throw new OperatorError(`${file} is missing or empty. PAGES_DIR needs a file for each of those in brand/pages.`);
  const values = new Map(Object.entries(placeholders(programme, language)));
  return markdown.render(source).replace(/\{\{\s*(.*?)\s*\}\}/g, (written, name: string) => {
    const value = values.get(name);
    if (value === undefined) throw new OperatorError(`${file} has ${written}, which is none of ${[...values.keys()].join(', ')}.`);
    return value;
  });
}

function readPage(programme: Programme, page: PublicPage): PageText {
  const html = inLanguages(language => readText(programme, page, language));
  return { html, version: createHash('sha256').update(JSON.stringify(html)).digest('hex').slice(0, 10) };
}

const alreadyRead = new WeakMap<Programme, PageTexts>();

/** The operator's texts as they were at the start, so that what is recorded is what was shown. */
export function pageTexts(programme: Programme): PageTexts {
  const texts =
    alreadyRead.get(programme) ?? (Object.fromEntries(PUBLIC_PAGES.map(page => [page, readPage(programme, page)])) as PageTexts);
  alreadyRead.set(programme, texts);
  return texts;
}
