import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Language } from '../../../domain/common/language';
import { noticeIn } from '../../../locales/server/notices';
import type { Caller } from '../../platform/access/Caller';
import type { Context } from '../../platform/context/Context';
import { pageOf, pastCursor } from '../../platform/http/cursor';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { lockMember } from '../members/members';
import { members } from '../members/tables';
import { notifications } from './tables';

const MAX_PUSH_TOKENS = 10;

const unreadOf = (memberId: string) => and(eq(notifications.memberId, memberId), isNull(notifications.readAt));

export const worded = (row: typeof notifications.$inferSelect, language: Language) => ({
  ...row,
  ...(row.notice ? noticeIn(language, row.notice) : { title: row.title ?? '', body: row.body ?? '' }),
});

export async function inboxOf({ db }: Context, { id: memberId, language }: Caller, { cursor, limit }: { cursor?: string; limit: number }) {
  const unread = db.$count(notifications, unreadOf(memberId));
  const rows = await db
    .select({ ...getTableColumns(notifications), unreadCount: unread })
    .from(notifications)
    .where(and(eq(notifications.memberId, memberId), pastCursor(cursor, notifications.sentAt, notifications.id)))
    .orderBy(desc(notifications.sentAt), desc(notifications.id))
    .limit(limit + 1);
  const items = rows.map(row => worded(row, language));
  return { ...pageOf(items, limit, row => [row.sentAt, row.id]), unreadCount: rows[0]?.unreadCount ?? (await unread) };
}

export async function readNotification({ db, now }: Context, { id: memberId, language }: Caller, id: string) {
  await db
    .update(notifications)
    .set({ readAt: now() })
    .where(and(unreadOf(memberId), eq(notifications.id, id)));
  const isTheirs = and(eq(notifications.memberId, memberId), eq(notifications.id, id));
  return worded(firstOrNotFound(await db.select().from(notifications).where(isTheirs)), language);
}

export async function readWholeInbox({ db, now }: Context, memberId: string): Promise<void> {
  await db.update(notifications).set({ readAt: now() }).where(unreadOf(memberId));
}

/** Keeps the tokens of the member's latest devices. */
export async function addPushToken({ db }: Context, memberId: string, token: string): Promise<void> {
  await db.transaction(async tx => {
    const others = (await lockMember(tx, memberId)).pushTokens.filter(other => other !== token);
    await tx
      .update(members)
      .set({ pushTokens: [...others, token].slice(-MAX_PUSH_TOKENS) })
      .where(eq(members.id, memberId));
  });
}
