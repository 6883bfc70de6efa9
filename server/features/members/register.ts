import { and, eq, isNotNull } from 'drizzle-orm';
import type { Language } from '../../../domain/common/language';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import type { Contact } from './contact';
import { linkAccounts } from './personLinks';
import { type MemberRow, members } from './tables';

/** An account that awaits erasure gives up its address to whoever proves it next. */
export async function freeAddress(tx: Database, { channel, address }: Contact): Promise<void> {
  await tx
    .update(members)
    .set({ [channel]: null })
    .where(and(eq(members[channel], address), isNotNull(members.deletionRequestedAt)));
}

export function findOrRegister(ctx: Context, contact: Contact, language?: Language): Promise<MemberRow> {
  const { channel, address } = contact;
  return ctx.db.transaction(async tx => {
    await freeAddress(tx, contact);
    await tx
      .insert(members)
      .values({ [channel]: address, language, createdAt: ctx.now() })
      .onConflictDoNothing();
    const member = single(await tx.select().from(members).where(eq(members[channel], address)));
    await linkAccounts(tx, [member]);
    return member;
  });
}
