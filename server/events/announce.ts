import { setImmediate as nextTurn } from 'node:timers/promises';
import 'dayjs/locale/id';
import { and, arrayOverlaps, eq, gt, gte, isNull, lte, or } from 'drizzle-orm';
import type { Language } from '../../domain/language';
import { TIME_ZONES, wallClock } from '../../domain/time';
import type { Context } from '../context';
import type { Job } from '../jobs/Job';
import { requireMall } from '../malls/queries';
import type { MallRow } from '../malls/tables';
import { members } from '../members/tables';
import { type Message, notifyAll } from '../notifications/notify';
import { selectEvents } from './schedule';
import { type EventRow, events } from './tables';

const MEMBERS_PER_STEP = 2_000;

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

/** Tells those who have not heard of it, a few members at a time so that the embedded database lets requests in between. */
export async function announceEvent(ctx: Context, eventId: string): Promise<void> {
  const [event] = await selectEvents(ctx.db, eq(events.id, eventId), gte(events.endsAt, ctx.now()));
  if (!event || !(event.major || event.tags.length > 0)) return;
  const mall = await requireMall(ctx.db, event.mallId);
  const audience = and(
    or(isNull(members.mallId), eq(members.mallId, mall.id)),
    event.major ? undefined : arrayOverlaps(members.interests, event.tags)
  );
  let after: string | undefined;
  do {
    const isLeft = after ? gt(members.id, after) : undefined;
    const left = ctx.db.select({ id: members.id }).from(members).where(isLeft).orderBy(members.id);
    const [last] = await left.offset(MEMBERS_PER_STEP - 1).limit(1);
    await notifyAll(ctx.db, and(audience, isLeft, last && lte(members.id, last.id)), messageOf(event, mall, ctx.now()));
    after = last?.id;
    await nextTurn();
  } while (after);
}

export const announceEventJob: Job<{ eventId: string }> = {
  name: 'announce-event',
  timeoutSeconds: 300,
  run: (ctx, { eventId }) => announceEvent(ctx, eventId),
};
