import { and, eq, gte, isNull, type SQL } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import { PAST_EVENT_DAYS } from '../../../domain/events/event';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { events } from './tables';

/** Archived events are nowhere to be found. */
export const selectEvents = (db: Database, ...conditions: (SQL | undefined)[]) =>
  db
    .select()
    .from(events)
    .where(and(isNull(events.archivedAt), ...conditions));

export function listEvents(ctx: Context, mallId: string | undefined) {
  const isRecent = gte(events.endsAt, addMs(ctx.now(), -PAST_EVENT_DAYS * DAY_MS));
  return selectEvents(ctx.db, isRecent, mallId ? eq(events.mallId, mallId) : undefined).orderBy(events.startsAt, events.title);
}
