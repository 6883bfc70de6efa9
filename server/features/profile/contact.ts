import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { useCode } from '../auth/codes';
import type { Contact } from '../members/contact';
import { linkAccounts } from '../members/personLinks';
import { freeAddress } from '../members/register';
import { members } from '../members/tables';

export async function setContact(tx: Database, memberId: string, contact: Contact): Promise<void> {
  const { channel, address } = contact;
  await freeAddress(tx, contact);
  if (await tx.$count(members, and(eq(members[channel], address), ne(members.id, memberId)))) throw refusal(409, 'address_taken');
  const changed = await tx
    .update(members)
    .set({ [channel]: address })
    .where(eq(members.id, memberId))
    .returning();
  await linkAccounts(tx, changed);
}

/** Whether an address is taken is told only to someone who has proved that it is theirs. */
export async function confirmContact(ctx: Context, memberId: string, code: { requestId: string; code: string }): Promise<void> {
  const contact = await useCode(ctx, code, memberId);
  await ctx.db.transaction(tx => setContact(tx, memberId, contact));
}
