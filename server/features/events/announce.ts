import { and, arrayOverlaps, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Notice } from '../../../locales/server/notices';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import type { Job } from '../../platform/jobs/Job';
import { requireMall } from '../malls/queries';
import { type MemberStep, memberSteps } from '../members/audience';
import { members } from '../members/tables';
import { notifyAll } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { eventReminders, type EventRow, events } from './tables';

// An inbox holds one notification for an event, which names the revision that it tells of.

type Values = Notice<'event_moved'>['values'];

const occasionOf = (event: EventRow) => `event:${event.id}`;

const envelopeOf = (event: EventRow, sentAt: Date) =>
  ({ kind: 'event', occasion: occasionOf(event), targetType: 'event', targetId: event.id, sentAt }) as const;

async function valuesOf(tx: Database, { title, startsAt, endsAt, locationText, mallId, revision }: EventRow): Promise<Values> {
  const { name, timeZone } = await requireMall(tx, mallId);
  return {
    title,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    zone: timeZone,
    place: locationText,
    mall: name,
    revision,
  };
}

/** Replaces what is out of date with word of the change, which those who set a reminder get too. A new title is put in quietly. */
async function correct(tx: Database, event: EventRow, values: Values, inStep: MemberStep, now: Date): Promise<void> {
  const isAboutIt = and(eq(notifications.occasion, occasionOf(event)), inStep(notifications.memberId));
  const toldRevision = sql`coalesce((${notifications.notice} #>> '{values,revision}')::int, 0)`;
  const misled = await tx
    .delete(notifications)
    .where(and(isAboutIt, lt(toldRevision, event.revision)))
    .returning({ id: notifications.memberId });
  await tx
    .update(notifications)
    .set({ notice: sql`jsonb_set(${notifications.notice}, '{values,title}', to_jsonb(${event.title}::text))` })
    .where(and(isAboutIt, sql`${notifications.notice} #>> '{values,title}' <> ${event.title}`));

  const reminded = tx
    .select({ id: eventReminders.memberId })
    .from(eventReminders)
    .where(and(eq(eventReminders.eventId, event.id), lt(eventReminders.revision, event.revision), inStep(eventReminders.memberId)));
  const message = { ...envelopeOf(event, now), notice: { code: event.archivedAt ? 'event_cancelled' : 'event_moved', values } } as const;
  await notifyAll(
    tx,
    inArray(
      members.id,
      misled.map(({ id }) => id)
    ),
    message
  );
  await notifyAll(tx, inArray(members.id, reminded), { ...message, isAskedFor: true });
}

async function recommend(tx: Database, event: EventRow, values: Values, inStep: MemberStep, now: Date): Promise<void> {
  if (event.archivedAt || event.endsAt < now || !(event.major || event.tags.length > 0)) return;
  const audience = and(inStep(members.id), event.major ? undefined : arrayOverlaps(members.interests, event.tags));
  await notifyAll(tx, audience, { ...envelopeOf(event, now), notice: { code: event.major ? 'event_major' : 'event_of_interest', values } });
}

/** Brings every inbox up to date with an event. Each step holds the event's row, so that none writes what a save has just outdated. */
export async function announceEvent(ctx: Context, eventId: string): Promise<void> {
  for await (const inStep of memberSteps(ctx.db)) {
    await ctx.db.transaction(async tx => {
      const event = single(await tx.select().from(events).where(eq(events.id, eventId)).for('no key update'));
      const values = await valuesOf(tx, event);
      await correct(tx, event, values, inStep, ctx.now());
      await recommend(tx, event, values, inStep, ctx.now());
    });
  }
}

export const announceEventJob: Job<{ eventId: string }> = {
  name: 'announce-event',
  timeoutSeconds: 300,
  run: (ctx, { eventId }) => announceEvent(ctx, eventId),
};
