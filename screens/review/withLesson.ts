import { EXAMPLES_TO_KNOW } from '../../domain/claims/till';
import { i18n } from '../../locales/i18n';

/** The news of a decision, with what it taught of the tenant's till. */
export function withLesson(news: string, examples: number | null = null): string {
  if (examples === null) return news;
  const stage = examples < EXAMPLES_TO_KNOW ? 'learning' : examples === EXAMPLES_TO_KNOW ? 'known' : 'refined';
  const lesson = i18n.t(`tills.taught.${stage}`, { examples, needed: EXAMPLES_TO_KNOW });
  return `${news}\n${lesson}`;
}
