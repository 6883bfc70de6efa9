import { and, eq, type SQL } from 'drizzle-orm';
import { members } from '../../server/features/members/tables';
import { worded } from '../../server/features/notifications/inbox';
import { notifications } from '../../server/features/notifications/tables';
import type { TestServer } from './testServer';

/** Oldest first, each in the language of its member's profile. */
export async function notificationsSent(server: TestServer, ...conditions: SQL[]) {
  const rows = await server.ctx.db
    .select()
    .from(notifications)
    .innerJoin(members, eq(members.id, notifications.memberId))
    .where(and(...conditions))
    .orderBy(notifications.sentAt);
  return rows.map(row => worded(row.notifications, row.members.language));
}
