import { and, arrayOverlaps, eq, gte } from 'drizzle-orm';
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
  const values = { title: event.title, startsAt: event.startsAt.toISOString(), zone: timeZone, place: event.locationText, mall: name };
  return {
    kind: 'event',
    occasion: `event:${event.id}`,
    notice: { code: event.major ? 'event_major' : 'event_of_interest', values },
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
