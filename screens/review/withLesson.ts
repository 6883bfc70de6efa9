import { EXAMPLES_TO_KNOW } from '../../domain/claims/till';
import { i18n } from '../../locales/i18n';

/** The news of a decision, with what it taught of a till that was not known before. */
export function withLesson(news: string, examples: number | null = null): string {
  if (examples === null || examples > EXAMPLES_TO_KNOW) return news;
  const lesson = i18n.t(`tills.taught.${examples < EXAMPLES_TO_KNOW ? 'learning' : 'known'}`, { examples, needed: EXAMPLES_TO_KNOW });
  return `${news}\n${lesson}`;
}
