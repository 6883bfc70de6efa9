import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { type NotificationKind, type NotificationTarget, PREFERENCE_FOR } from '../../../domain/notifications/notification';
import type { Notice } from '../../../locales/server/notices';
import type { Database } from '../../platform/database/Database';
import { members } from '../members/tables';
import { notifications } from './tables';

export interface Message {
  kind: NotificationKind;
  /** Names the occasion, such as `promo:ID`. Sending it again reaches only those who lack it. */
  occasion: string;
  notice: Notice;
  targetType: NotificationTarget;
  targetId: string;
  sentAt: Date;
  /** The member asked for it, so it arrives whatever their preferences. */
  isAskedFor?: boolean;
}

type Envelope = Omit<Message, 'notice'>;

const asJson = (value: unknown) => sql`${JSON.stringify(value)}::text::jsonb`;

async function deliver(db: Database, audience: SQL | undefined, envelope: Envelope, notice: SQL): Promise<void> {
  const { kind, occasion, targetType, targetId, sentAt } = envelope;
  const preference = envelope.isAskedFor ? undefined : PREFERENCE_FOR[kind];
  const wantsIt = preference && sql`(${members.notifPrefs} ->> ${preference}::text)::boolean`;
  await db.execute(sql`
    insert into ${notifications} (member_id, kind, occasion, notice, target_type, target_id, sent_at)
    select ${members.id}, ${kind}, ${occasion}, ${notice}, ${targetType}, ${targetId}, ${sentAt.toISOString()}::timestamptz
    from ${members}
    where ${and(audience, wantsIt, isNull(members.deletionRequestedAt))}
    on conflict do nothing`);
}

/** Puts a message in the inbox of the members that `audience` selects, unless they turned its kind off. */
export const notifyAll = (db: Database, audience: SQL | undefined, message: Message) =>
  deliver(db, audience, message, asJson(message.notice));

export const notify = (db: Database, memberId: string, message: Message) => notifyAll(db, eq(members.id, memberId), message);

/** The same where each member, named by their id, gets values of their own. */
export const notifyEach = (db: Database, notices: Record<string, Notice>, envelope: Envelope) =>
  deliver(db, inArray(members.id, Object.keys(notices)), envelope, sql`${asJson(notices)} -> ${members.id}::text`);
