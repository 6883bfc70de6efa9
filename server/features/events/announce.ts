import 'dayjs/locale/id';
import { and, arrayOverlaps, eq, gte } from 'drizzle-orm';
import type { Language } from '../../../domain/common/language';
import { TIME_ZONES, wallClock } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import type { Job } from '../../platform/jobs/Job';
import { requireMall } from '../malls/queries';
import type { MallRow } from '../malls/tables';
import { memberSteps } from '../members/audience';
import { members } from '../members/tables';
import { type Message, notifyAll } from '../notifications/notify';
import { selectEvents } from './schedule';
import { type EventRow, events } from './tables';

function messageOf(event: EventRow, { name, timeZone }: MallRow, sentAt: Date): Message {
  const lead = event.major ? { en: 'Don’t miss', id: 'Jangan lewatkan' } : { en: 'For you', id: 'Untuk Anda' };
  const whenAndWhere = (language: Language, pattern: string) =>
    `${wallClock(event.startsAt, timeZone).locale(language).format(pattern)} ${TIME_ZONES[timeZone].label} · ${event.locationText}, ${name}`;
  return {
    kind: 'event',
    occasion: `event:${event.id}`,
    title: { en: `${lead.en}: ${event.title}`, id: `${lead.id}: ${event.title}` },
    body: { en: whenAndWhere('en', 'D MMM YYYY, HH:mm'), id: whenAndWhere('id', 'D MMM YYYY, HH.mm') },
    targetType: 'event',
    targetId: event.id,
    sentAt,
  };
}

/** Tells those who have not heard of it. */
export async function announceEvent(ctx: Context, eventId: string): Promise<void> {
  const [event] = await selectEvents(ctx.db, eq(events.id, eventId), gte(events.endsAt, ctx.now()));
  if (!event || !(event.major || event.tags.length > 0)) return;
  const mall = await requireMall(ctx.db, event.mallId);
  const audience = event.major ? undefined : arrayOverlaps(members.interests, event.tags);
  for await (const inStep of memberSteps(ctx.db)) {
    await notifyAll(ctx.db, and(inStep(members.id), audience), messageOf(event, mall, ctx.now()));
  }
}

export const announceEventJob: Job<{ eventId: string }> = {
  name: 'announce-event',
  timeoutSeconds: 300,
  run: (ctx, { eventId }) => announceEvent(ctx, eventId),
};
