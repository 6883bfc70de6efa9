import { and, eq, isNotNull } from 'drizzle-orm';
import type { Language } from '../../domain/language';
import type { Contact } from '../auth/contact';
import type { Context } from '../context';
import { single } from '../database/Database';
import { type MemberRow, members } from './tables';

/** The member with this address, who is registered if there is none. An account that awaits erasure gives its address up. */
export function findOrRegister(ctx: Context, { channel, address }: Contact, language?: Language): Promise<MemberRow> {
  const hasAddress = eq(members[channel], address);
  return ctx.db.transaction(async tx => {
    await tx
      .update(members)
      .set({ [channel]: null })
      .where(and(hasAddress, isNotNull(members.deletionRequestedAt)));
    await tx
      .insert(members)
      .values({ [channel]: address, language, createdAt: ctx.now() })
      .onConflictDoNothing();
    return single(await tx.select().from(members).where(hasAddress));
  });
}
