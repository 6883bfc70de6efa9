import { and, eq, inArray } from 'drizzle-orm';
import type { RoleChoice, TeamMember } from '../../../domain/members/grant';
import type { Context } from '../../platform/context/Context';
import { oneLine } from '../../platform/oneLine';
import { OperatorError } from '../../platform/OperatorError';
import { listMalls } from '../malls/queries';
import { contactFromAddress } from '../members/contact';
import { findOrRegister } from '../members/register';
import { grants, members } from '../members/tables';
import { listTeam, removeGrant, setGrant } from './grants';

async function requireMalls(ctx: Context, mallIds: string[]): Promise<void> {
  const known = (await listMalls(ctx.db)).map(mall => mall.id);
  const unknown = mallIds.find(mallId => !known.includes(mallId));
  const advice = known.length > 0 ? `The malls are ${known.join(', ')}.` : 'Add one with `import mall`.';
  if (unknown !== undefined) throw new OperatorError(`There is no mall "${unknown}". ${advice}`);
}

const roleOf = ({ role, tenantId }: TeamMember) => (tenantId ? `${role} at ${tenantId}` : role);

function hasAddress(typed: string) {
  const { channel, address } = contactFromAddress(typed);
  return eq(members[channel], address);
}

async function describe(ctx: Context, address: string): Promise<string> {
  const held = (await listTeam(ctx.db, hasAddress(address))).map(grant => `${grant.mallId} (${roleOf(grant)})`);
  return held.length > 0 ? `${address} is staff of ${held.join(', ')}.` : `${address} is no longer staff.`;
}

/** Returns what the address now holds, as a sentence. */
export async function grantStaff(ctx: Context, address: string, mallIds: string[], choice: RoleChoice = { role: 'manager' }) {
  // Whoever names a tenant means a cashier, and must not get a manager.
  if (choice.tenantId && choice.role !== 'cashier') throw new OperatorError('--tenant goes with --role cashier.');
  await requireMalls(ctx, mallIds);
  await ctx.db.transaction(async tx => {
    const member = await findOrRegister({ ...ctx, db: tx }, contactFromAddress(address));
    for (const mallId of mallIds) await setGrant(tx, ctx, null, { memberId: member.id, mallId }, choice);
  });
  return describe(ctx, address);
}

/** In every mall, unless some are named. Returns the same. */
export async function revokeStaff(ctx: Context, address: string, mallIds?: string[]): Promise<string> {
  await requireMalls(ctx, mallIds ?? []);
  const held = await listTeam(ctx.db, and(hasAddress(address), mallIds && inArray(grants.mallId, mallIds)));
  if (held.length === 0) throw new OperatorError(`${address} is not staff${mallIds ? ` of ${mallIds.join(', ')}` : ''}.`);
  await ctx.db.transaction(async tx => {
    for (const grant of held) await removeGrant(tx, ctx, null, grant);
  });
  return describe(ctx, address);
}

/** A line for each grant: the address, the mall, the role and the name, with tabs between. */
export async function describeStaff(ctx: Context): Promise<string> {
  const lines = (await listTeam(ctx.db)).map(grant =>
    [grant.email ?? grant.phone, grant.mallId, roleOf(grant), oneLine(grant.name)].join('\t')
  );
  return lines.join('\n') || 'There is no staff. Add a manager with `staff grant`.';
}
