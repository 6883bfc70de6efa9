import { randomUUID } from 'node:crypto';
import { and } from 'drizzle-orm';
import { inLanguages } from '../../../domain/common/language';
import type { News } from '../../../domain/notifications/notification';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import type { Job } from '../../platform/jobs/Job';
import { followsAnyOf, memberSteps } from '../members/audience';
import { members } from '../members/tables';
import { type Message, notifyAll } from './notify';

/** Those who read a language that was left out get the other. */
const forEveryone = (text: News['title']) => inLanguages(language => text[language] || text.id || text.en || '');

export const newsJob: Job<News & { id: string }> = {
  name: 'send-news',
  timeoutSeconds: 300,
  async run({ db, now }, { id, mallIds, title, body }) {
    const notice = { code: 'news', values: { title: forEveryone(title), body: forEveryone(body) } } as const;
    const message: Message = { kind: 'news', occasion: `news:${id}`, notice, targetType: 'news', targetId: id, sentAt: now() };
    for await (const inStep of memberSteps(db)) await notifyAll(db, and(inStep(members.id), followsAnyOf(mallIds)), message);
  },
};

export async function sendNews(tx: Database, ctx: Context, staff: Staff, news: News): Promise<{ id: string }> {
  const id = randomUUID();
  await ctx.jobs.enqueue(tx, newsJob, { ...news, id });
  await audit(tx, { staffId: staff.id, action: 'news.send', targetId: id, mallIds: news.mallIds, at: ctx.now() });
  return { id };
}
