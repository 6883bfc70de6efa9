import { and, eq, ne, not, type SQL } from 'drizzle-orm';
import type { RoleChoice } from '../../../domain/members/grant';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { firstOrNotFound, invalidField, refusal } from '../../platform/refusals/Refusal';
import { endLapsedSessions } from '../auth/sessions';
import { listTenants, lockMall } from '../malls/queries';
import { tenants } from '../malls/tables';
import { isPersonSuspended } from '../members/person';
import { grants, members } from '../members/tables';

interface Seat {
  memberId: string;
  mallId: string;
}

const isSeat = ({ memberId, mallId }: Seat) => and(eq(grants.memberId, memberId), eq(grants.mallId, mallId));

export function listTeam(db: Database, filter?: SQL) {
  const { id, memberId, mallId, role, tenantId } = grants;
  const { name, email, phone } = members;
  return db
    .select({
      id,
      memberId,
      mallId,
      role,
      tenantId,
      name,
      email,
      phone,
      tenantName: tenants.name,
      isSuspended: isPersonSuspended(memberId),
    })
    .from(grants)
    .innerJoin(members, eq(members.id, memberId))
    .leftJoin(tenants, eq(tenants.id, tenantId))
    .where(filter)
    .orderBy(mallId, name, email, phone);
}

/** Holds the mall, so that two managers can't remove each other. The operator, who is no `staff`, may leave it without one. */
async function keepAManager(tx: Database, staff: Staff | null, { memberId, mallId }: Seat): Promise<void> {
  await lockMall(tx, mallId);
  const isManager = and(eq(grants.mallId, mallId), eq(grants.role, 'manager'), not(isPersonSuspended(grants.memberId)));
  const others = await tx.$count(grants, and(isManager, ne(grants.memberId, memberId)));
  if (staff && others === 0) throw refusal(409, 'last_manager');
}

async function tenantFor(tx: Database, mallId: string, { role, tenantId }: RoleChoice): Promise<string | null> {
  if (role !== 'cashier') return null;
  if (!tenantId) throw invalidField('tenantId', 'cashier_needs_tenant');
  if (!(await listTenants(tx, mallId)).some(({ id }) => id === tenantId)) throw invalidField('tenantId', 'not_this_malls_tenant');
  return tenantId;
}

export async function setGrant(tx: Database, ctx: Context, staff: Staff | null, { memberId, mallId }: Seat, choice: RoleChoice) {
  const seat = { memberId, mallId };
  const granted = { role: choice.role, tenantId: await tenantFor(tx, mallId, choice) };
  if (granted.role !== 'manager') await keepAManager(tx, staff, seat);
  await endLapsedSessions(tx, memberId, ctx.now());
  await tx
    .insert(grants)
    .values({ ...seat, ...granted })
    .onConflictDoUpdate({ target: [grants.memberId, grants.mallId], set: granted });
  await audit(tx, {
    staffId: staff?.id,
    action: 'staff.grant',
    targetId: memberId,
    memberId,
    mallIds: [mallId],
    details: granted,
    at: ctx.now(),
  });
  return single(await listTeam(tx, isSeat(seat)));
}

export async function requireFreeSeat(tx: Database, seat: Seat): Promise<void> {
  if (await tx.$count(grants, isSeat(seat))) throw refusal(409, 'already_staff');
}

export async function removeGrant(tx: Database, ctx: Context, staff: Staff | null, seat: Seat): Promise<void> {
  await keepAManager(tx, staff, seat);
  await endLapsedSessions(tx, seat.memberId, ctx.now());
  const { memberId, mallId, role } = firstOrNotFound(await tx.delete(grants).where(isSeat(seat)).returning());
  await audit(tx, {
    staffId: staff?.id,
    action: 'staff.revoke',
    targetId: memberId,
    memberId,
    mallIds: [mallId],
    details: { role },
    at: ctx.now(),
  });
}

/** Read again once its mall is held, so that a change never brings back a grant that a colleague has just revoked. */
export async function takeGrant(tx: Database, staff: Staff, id: string) {
  const read = async () => staff.requireFirst(await tx.select().from(grants).where(eq(grants.id, id)));
  await lockMall(tx, (await read()).mallId);
  return read();
}
