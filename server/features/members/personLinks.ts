import { createHmac } from 'node:crypto';
import { and, eq, inArray, isNotNull, lt, or, sql } from 'drizzle-orm';
import { addMonths, instantAt } from '../../../domain/common/time';
import { PERSON_LINK_MONTHS } from '../../../domain/members/member';
import { type Context, todayOf } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { newSecret } from '../../platform/secrets';
import { memberSteps } from './audience';
import { mailboxOf } from './mailbox';
import { type MemberRow, members, personKey, personLinks } from './tables';

async function storedKey(db: Database) {
  const [stored] = await db.select().from(personKey);
  if (stored) return stored;
  await db.insert(personKey).values({ key: newSecret() }).onConflictDoNothing();
  return single(await db.select().from(personKey));
}

export type KeyedHash = (text: string) => string;

export async function keyedHash(db: Database): Promise<KeyedHash> {
  const { key } = await storedKey(db);
  return text => createHmac('sha256', key).update(text).digest('base64url');
}

export const linksOf = (hash: KeyedHash, { email, phone }: Pick<MemberRow, 'email' | 'phone'>) =>
  [email && mailboxOf(email), phone].flatMap(address => (address ? [hash(address)] : []));

export async function addLinks(db: Database, accounts: { id: string; links: string[] }[]): Promise<void> {
  const rows = accounts.flatMap(({ id, links }) => links.map(hash => ({ id, hash })));
  await db.execute(sql`
    insert into ${personLinks} (member_id, hash)
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as link(id uuid, hash text) on conflict do nothing`);
}

/** Records the accounts' present addresses. Those that they had before stay recorded. */
export async function linkAccounts(db: Database, accounts: Pick<MemberRow, 'id' | 'email' | 'phone'>[]): Promise<void> {
  const hash = await keyedHash(db);
  const linked = accounts.map(account => ({ id: account.id, links: linksOf(hash, account) }));
  await addLinks(db, linked);
}

/** Numbers are given to strangers after a time, so the link to a former one ends. */
export async function notePhoneChange(
  tx: Database,
  memberId: string,
  change: Record<'from' | 'to', string | null>,
  at: Date
): Promise<void> {
  const hash = await keyedHash(tx);
  const mark = (phone: string, leftAt: Date | null) =>
    tx
      .update(personLinks)
      .set({ leftAt })
      .where(and(eq(personLinks.memberId, memberId), eq(personLinks.hash, hash(phone))));
  if (change.from) await mark(change.from, at);
  if (change.to) await mark(change.to, null);
}

/** Makes the key, and links the accounts that are older than it. A start that is cut short is made good by the next. */
export async function linkEarlierAccounts({ db }: Context): Promise<void> {
  if ((await storedKey(db)).hasLinkedAll) return;
  const { id, email, phone } = members;
  const hasAddress = or(isNotNull(email), isNotNull(phone));
  for await (const inStep of memberSteps(db)) {
    await linkAccounts(
      db,
      await db
        .select({ id, email, phone })
        .from(members)
        .where(and(inStep(id), hasAddress))
    );
  }
  await db.update(personKey).set({ hasLinkedAll: true });
}

export async function forgetOldLinks(ctx: Context): Promise<void> {
  const before = instantAt(addMonths(todayOf(ctx), -PERSON_LINK_MONTHS), '00:00', ctx.programme.timeZone);
  const longGone = ctx.db.select({ id: members.id }).from(members).where(lt(members.deletionRequestedAt, before));
  await ctx.db.delete(personLinks).where(inArray(personLinks.memberId, longGone));
  await ctx.db.delete(personLinks).where(lt(personLinks.leftAt, before));
}
