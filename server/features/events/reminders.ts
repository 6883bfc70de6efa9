import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/Database';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { selectEvents } from './schedule';
import { eventReminders, events } from './tables';

export async function recordReminder(db: Database, memberId: string, eventId: string) {
  const { revision } = firstOrNotFound(await selectEvents(db, eq(events.id, eventId)));
  await db.insert(eventReminders).values({ eventId, memberId, revision }).onConflictDoNothing();
  return { ok: true as const };
}
