import { eq } from 'drizzle-orm';
import type { AuditAction } from '../../../locales/server/auditActions';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { OperatorError } from '../../platform/OperatorError';
import { listMalls } from '../malls/queries';
import { contactFromAddress } from './contact';
import { findOrRegister } from './register';
import { members } from './tables';

async function setStaffMalls(
  ctx: Context,
  memberId: string,
  staffMallIds: string[],
  action: AuditAction,
  mallIds: string[]
): Promise<void> {
  await ctx.db.transaction(async tx => {
    await tx.update(members).set({ staffMallIds }).where(eq(members.id, memberId));
    await audit(tx, { action, targetId: memberId, mallIds, memberId, details: { staffMallIds }, at: ctx.now() });
  });
}

/** Returns all the malls that the address is now staff of. */
export async function grantStaff(ctx: Context, address: string, mallIds: string[]): Promise<string[]> {
  const known = (await listMalls(ctx.db)).map(mall => mall.id);
  const unknown = mallIds.find(mallId => !known.includes(mallId));
  if (unknown !== undefined) {
    throw new OperatorError(
      `There is no mall "${unknown}". ${known.length ? `The malls are ${known.join(', ')}.` : 'Add one with `import mall`.'}`
    );
  }
  const member = await findOrRegister(ctx, contactFromAddress(address));
  const staffMallIds = [...new Set([...member.staffMallIds, ...mallIds])];
  await setStaffMalls(ctx, member.id, staffMallIds, 'staff.grant', mallIds);
  return staffMallIds;
}

export async function revokeStaff(ctx: Context, typed: string): Promise<void> {
  const { channel, address } = contactFromAddress(typed);
  const [member] = await ctx.db.select().from(members).where(eq(members[channel], address));
  if (!member?.staffMallIds.length) throw new OperatorError(`${address} is not staff.`);
  await setStaffMalls(ctx, member.id, [], 'staff.revoke', member.staffMallIds);
}
