import { eq, sql } from 'drizzle-orm';
import { dateIn } from '../../../domain/common/time';
import type { MemberChanges } from '../../../domain/members/member';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { firstOrNotFound, invalidField } from '../../platform/refusals/Refusal';
import { requireMall } from '../malls/queries';
import { standingOf } from '../points/ledger';
import { type MemberRow, members } from './tables';

/** Holds the member's row until the transaction ends, which puts their claims, spending and collecting in single file. */
export async function lockMember(tx: Database, memberId: string): Promise<MemberRow> {
  return firstOrNotFound(await tx.select().from(members).where(eq(members.id, memberId)).for('no key update'));
}

export async function memberProfile(ctx: Context, memberId: string) {
  const member = single(await ctx.db.select().from(members).where(eq(members.id, memberId)));
  const { balance: pointsBalance, ...standing } = await standingOf(ctx.db, ctx, memberId);
  return { ...member, ...standing, pointsBalance, role: member.staffMallIds.length > 0 ? ('staff' as const) : ('member' as const) };
}

export async function changeMember(ctx: Context, memberId: string, { notifPrefs = {}, ...fields }: MemberChanges): Promise<void> {
  if (fields.mallId) await requireMall(ctx.db, fields.mallId);
  if (fields.birthDate && fields.birthDate > dateIn(ctx.now(), ctx.programme.timeZone)) {
    throw invalidField('birthDate', { en: 'lies in the future', id: 'tidak boleh di masa depan' });
  }
  await ctx.db
    .update(members)
    .set({ ...fields, notifPrefs: sql`${members.notifPrefs} || ${JSON.stringify(notifPrefs)}::text::jsonb` })
    .where(eq(members.id, memberId));
}
