import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { endsAfterStart } from '../../../domain/common/period';
import { type EventChanges, eventChangesSchema, type EventInput, eventSchema } from '../../../domain/events/event';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { endsBeforeStart, invalidField, refusal } from '../../platform/refusals/Refusal';
import { refuseIfStale } from '../../platform/refusals/stale';
import { planOf } from '../malls/queries';
import { announceEventJob } from './announce';
import { selectEvents } from './schedule';
import { type EventRow, events } from './tables';

type Draft = Omit<EventInput, 'startsAt' | 'endsAt'> & { id: string; startsAt: Date | string; endsAt: Date | string };

async function checkedRow(tx: Database, draft: Draft, before?: EventRow): Promise<EventRow> {
  const { mallId, mapNodeId = null, major = false } = draft;
  if (!endsAfterStart(draft)) throw endsBeforeStart();
  const hasMoved = mapNodeId !== before?.mapNodeId || mallId !== before.mallId;
  if (mapNodeId && hasMoved && !(await planOf(tx, mallId)).nodes.some(node => node.id === mapNodeId)) {
    throw invalidField('mapNodeId', 'not_on_mall_plan');
  }
  const period = { startsAt: new Date(draft.startsAt), endsAt: new Date(draft.endsAt) };
  return { ...draft, ...period, mapNodeId, major, tags: [...new Set(draft.tags)], revision: before?.revision ?? 0, archivedAt: null };
}

async function lockEvent(tx: Database, staff: Staff, id: string): Promise<EventRow> {
  const [event] = await selectEvents(tx, eq(events.id, id)).for('no key update');
  if (!event) throw refusal(404, 'not_found.event');
  return staff.require(event);
}

const whenAndWhere = ({ startsAt, endsAt, mallId, locationText }: EventRow) => JSON.stringify([startsAt, endsAt, mallId, locationText]);

/** What decides who hears of an event, and what their inbox says. */
const announcementOf = ({ title, revision, tags, major }: EventRow) => JSON.stringify([title, revision, major, [...tags].sort()]);

export async function createEvent(tx: Database, ctx: Context, staff: Staff, input: EventInput): Promise<EventRow> {
  const event = await checkedRow(tx, { ...input, id: randomUUID() });
  await tx.insert(events).values(event);
  await audit(tx, { staffId: staff.id, action: 'event.create', targetId: event.id, mallIds: [event.mallId], at: ctx.now() });
  await ctx.jobs.enqueue(tx, announceEventJob, { eventId: event.id });
  return event;
}

export async function updateEvent(tx: Database, ctx: Context, staff: Staff, id: string, changes: EventChanges): Promise<EventRow> {
  const before = await lockEvent(tx, staff, id);
  refuseIfStale(eventSchema.parse(before), eventChangesSchema.keyof().options, changes);
  const event = await checkedRow(tx, { ...before, ...changes }, before);
  const staysPast = before.endsAt < ctx.now() && event.endsAt < ctx.now();
  if (whenAndWhere(event) !== whenAndWhere(before) && !staysPast) event.revision += 1;
  await tx.update(events).set(event).where(eq(events.id, id));
  await audit(tx, { staffId: staff.id, action: 'event.update', targetId: id, mallIds: [before.mallId, event.mallId], at: ctx.now() });
  if (announcementOf(event) !== announcementOf(before)) await ctx.jobs.enqueue(tx, announceEventJob, { eventId: id });
  return event;
}

export async function archiveEvent(tx: Database, ctx: Context, staff: Staff, id: string) {
  const { mallId, endsAt, revision } = await lockEvent(tx, staff, id);
  const isCancelled = endsAt >= ctx.now();
  await tx
    .update(events)
    .set({ archivedAt: ctx.now(), revision: isCancelled ? revision + 1 : revision })
    .where(eq(events.id, id));
  if (isCancelled) await ctx.jobs.enqueue(tx, announceEventJob, { eventId: id });
  await audit(tx, { staffId: staff.id, action: 'event.archive', targetId: id, mallIds: [mallId], at: ctx.now() });
  return { ok: true as const };
}
