import { createHmac } from 'node:crypto';
import { and, inArray, isNotNull, lt, or } from 'drizzle-orm';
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

/** Records the accounts' present addresses. Those that they had before stay recorded. */
export async function linkAccounts(db: Database, accounts: Pick<MemberRow, 'id' | 'email' | 'phone'>[]): Promise<void> {
  const { key } = await storedKey(db);
  const links = accounts.flatMap(({ id, email, phone }) =>
    [email && mailboxOf(email), phone].flatMap(address =>
      address ? [{ memberId: id, hash: createHmac('sha256', key).update(address).digest('base64url') }] : []
    )
  );
  if (links.length > 0) await db.insert(personLinks).values(links).onConflictDoNothing();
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

export async function forgetDeletedAccounts(ctx: Context): Promise<void> {
  const before = instantAt(addMonths(todayOf(ctx), -PERSON_LINK_MONTHS), '00:00', ctx.programme.timeZone);
  const longGone = ctx.db.select({ id: members.id }).from(members).where(lt(members.deletionRequestedAt, before));
  await ctx.db.delete(personLinks).where(inArray(personLinks.memberId, longGone));
}
