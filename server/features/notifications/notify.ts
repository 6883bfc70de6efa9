import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { InLanguages } from '../../../domain/common/language';
import { type NotificationKind, type NotificationTarget, PREFERENCE_FOR } from '../../../domain/notifications/notification';
import type { Database } from '../../platform/database/Database';
import { members } from '../members/tables';
import { notifications } from './tables';

export interface Message {
  kind: NotificationKind;
  /** Names the occasion, such as `promo:ID`. Sending it again reaches only those who lack it. */
  occasion: string;
  /** SQL, where the words differ from member to member. */
  title: InLanguages<string | SQL>;
  body: InLanguages<string | SQL>;
  targetType: NotificationTarget;
  targetId: string;
  sentAt: Date;
}

const inTheirLanguage = ({ en, id }: Message['title']) => sql`case ${members.language} when 'id' then ${id} else ${en} end`;

/** Puts a message in the inbox of the members that `audience` selects, unless they turned its kind off. */
export async function notifyAll(db: Database, audience: SQL | undefined, message: Message): Promise<void> {
  const { kind, occasion, title, body, targetType, targetId, sentAt } = message;
  const preference = PREFERENCE_FOR[kind];
  const wantsIt = preference && sql`(${members.notifPrefs} ->> ${preference}::text)::boolean`;
  await db.execute(sql`
    insert into ${notifications} (member_id, kind, occasion, title, body, target_type, target_id, sent_at)
    select ${members.id}, ${kind}, ${occasion}, ${inTheirLanguage(title)}, ${inTheirLanguage(body)}, ${targetType}, ${targetId},
      ${sentAt.toISOString()}::timestamptz
    from ${members}
    where ${and(audience, wantsIt, isNull(members.deletionRequestedAt))}
    on conflict do nothing`);
}

export const notify = (db: Database, memberId: string, message: Message) => notifyAll(db, eq(members.id, memberId), message);
