import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import type { Feature } from '../../platform/host/Feature';
import { endAllSessions } from '../auth/sessions';
import { lockMember } from '../members/members';
import { grants, members } from '../members/tables';

const NOBODY = { name: '', email: null, phone: null, birthDate: null, interests: [], mallId: null };

export async function requestDeletion(tx: Database, ctx: Context, memberId: string): Promise<void> {
  await tx.update(members).set({ deletionRequestedAt: ctx.now(), pushTokens: [] }).where(eq(members.id, memberId));
  await tx.delete(grants).where(eq(grants.memberId, memberId));
  await endAllSessions(tx, memberId);
}

/** Has every feature erase its part of each member who asked for it. */
export async function eraseRequested(ctx: Context, features: Feature[]): Promise<void> {
  const waiting = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(and(isNotNull(members.deletionRequestedAt), isNull(members.erasedAt)));
  for (const { id } of waiting) {
    await ctx.db.transaction(async tx => {
      await lockMember(tx, id);
      for (const feature of features) {
        // Photos go before the commit: a crash in between would otherwise leave files that nothing points to.
        for (const key of (await feature.erase?.(tx, id)) ?? []) await ctx.media.remove(key);
      }
      await tx
        .update(members)
        .set({ ...NOBODY, erasedAt: ctx.now() })
        .where(eq(members.id, id));
    });
  }
}
