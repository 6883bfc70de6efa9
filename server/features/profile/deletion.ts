import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import type { Feature } from '../../platform/host/Feature';
import { discardImages } from '../../platform/media/discard';
import { tryEach } from '../../platform/tryEach';
import { endAllSessions } from '../auth/sessions';
import { lockMember } from '../members/members';
import { grants, members } from '../members/tables';

const NOBODY = { name: '', email: null, phone: null, birthDate: null, interests: [], mallId: null };

export async function requestDeletion(tx: Database, ctx: Context, memberId: string): Promise<void> {
  await tx.update(members).set({ deletionRequestedAt: ctx.now(), pushTokens: [] }).where(eq(members.id, memberId));
  await tx.delete(grants).where(eq(grants.memberId, memberId));
  await endAllSessions(tx, memberId);
}

async function erase(tx: Database, ctx: Context, features: Feature[], id: string): Promise<void> {
  await lockMember(tx, id);
  for (const feature of features) await discardImages(tx, (await feature.erase?.(tx, id)) ?? []);
  await tx
    .update(members)
    .set({ ...NOBODY, erasedAt: ctx.now() })
    .where(eq(members.id, id));
}

/** Has every feature erase its part of each member who asked for it. One that fails holds up no other. */
export async function eraseRequested(ctx: Context, features: Feature[]): Promise<void> {
  const waiting = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(and(isNotNull(members.deletionRequestedAt), isNull(members.erasedAt)));
  await tryEach(waiting, ({ id }) => ctx.db.transaction(tx => erase(tx, ctx, features, id)));
}
