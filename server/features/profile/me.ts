import { eq, sql } from 'drizzle-orm';
import { type MemberChanges, profileOf, profileSchema } from '../../../domain/members/member';
import type { Caller } from '../../platform/access/Caller';
import { type Context, todayOf } from '../../platform/context/Context';
import { single } from '../../platform/database/Database';
import { invalidField } from '../../platform/refusals/Refusal';
import { refuseIfStale } from '../../platform/refusals/stale';
import { requireMall } from '../malls/queries';
import { lockMember } from '../members/members';
import { suspensionOf } from '../members/suspension';
import { members } from '../members/tables';
import { standingOf } from '../points/standing';

export async function memberProfile(ctx: Context, { id: memberId, grants }: Pick<Caller, 'id' | 'grants'>) {
  const member = single(await ctx.db.select().from(members).where(eq(members.id, memberId)));
  const { balance: pointsBalance, ...standing } = await standingOf(ctx.db, ctx, memberId);
  const role = grants.length > 0 ? ('staff' as const) : ('member' as const);
  const staffMallIds = grants.map(({ mallId }) => mallId);
  return { ...member, ...standing, pointsBalance, role, grants, staffMallIds, suspension: await suspensionOf(ctx.db, memberId) };
}

export async function changeMember(ctx: Context, memberId: string, changes: MemberChanges): Promise<void> {
  const { notifPrefs = {}, was, ...fields } = changes;
  if (was) refuseIfStale(profileOf(await lockMember(ctx.db, memberId)), profileSchema.keyof().options, changes);
  if (fields.mallId) await requireMall(ctx.db, fields.mallId);
  if (fields.birthDate && fields.birthDate > todayOf(ctx)) throw invalidField('birthDate', 'born_in_future');
  await ctx.db
    .update(members)
    .set({ ...fields, notifPrefs: sql`${members.notifPrefs} || ${JSON.stringify(notifPrefs)}::text::jsonb` })
    .where(eq(members.id, memberId));
}
