import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Notice } from '../../../locales/server/notices';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { ofPerson } from '../members/person';
import { isTheirSuspension, suspensionOf } from '../members/suspension';
import { grants, members, suspensions } from '../members/tables';
import { notifyAll } from '../notifications/notify';
import { takePerson } from './person';

async function announce(tx: Database, ctx: Context, memberId: string, notice: Notice): Promise<void> {
  const message = { kind: 'support', occasion: `account:${randomUUID()}`, targetType: 'points', targetId: 'points' } as const;
  await notifyAll(tx, ofPerson(members.id, memberId), { ...message, notice, sentAt: ctx.now() });
}

/** A suspension pauses a staff role, so it takes someone who could revoke that role. */
async function refuseIfAbove(tx: Database, staff: Staff, memberId: string): Promise<void> {
  const held = await tx.select().from(grants).where(ofPerson(grants.memberId, memberId));
  if (!held.every(grant => staff.alsoHolding('team.manage')?.reaches(grant))) throw refusal(409, 'is_staff.suspension');
}

export async function suspend(tx: Database, ctx: Context, staff: Staff, id: string, reason: string): Promise<void> {
  const memberId = await takePerson(tx, staff, id);
  if (await suspensionOf(tx, memberId)) throw refusal(409, 'already_suspended');
  await refuseIfAbove(tx, staff, memberId);
  const unlessErased = sql`(select ${reason}::text from ${members} where ${eq(members.id, memberId)} and ${members.erasedAt} is null)`;
  await tx.insert(suspensions).values({ memberId, reason: unlessErased, since: ctx.now(), mallIds: staff.mallIds });
  await announce(tx, ctx, memberId, { code: 'account_suspended', values: { reason } });
  await audit(tx, { staffId: staff.id, action: 'member.suspend', targetId: memberId, mallIds: staff.mallIds, memberId, at: ctx.now() });
}

export async function reinstate(tx: Database, ctx: Context, staff: Staff, id: string, reason?: string): Promise<void> {
  const memberId = await takePerson(tx, staff, id);
  const ended = await tx.delete(suspensions).where(ofPerson(suspensions.memberId, memberId)).returning();
  if (ended.length === 0) throw refusal(409, 'not_suspended');
  if (!ended.every(suspension => isTheirSuspension(staff, suspension))) throw refusal(403, 'other_mall.suspension');
  await announce(tx, ctx, memberId, { code: 'account_reinstated', values: { reason } });
  await audit(tx, { staffId: staff.id, action: 'member.reinstate', targetId: memberId, mallIds: staff.mallIds, memberId, at: ctx.now() });
}
