import { and, eq, ne } from 'drizzle-orm';
import type { Caller } from '../../platform/access/Caller';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { checkCode } from '../auth/codes';
import { noteUse } from '../auth/lastUse';
import { refuseReviewer } from '../auth/reviewers';
import { endAllSessions } from '../auth/sessions';
import type { Contact } from '../members/contact';
import { lockMember } from '../members/members';
import { linkAccounts, notePhoneChange } from '../members/personLinks';
import { freeAddress } from '../members/register';
import { type MemberRow, members } from '../members/tables';

export async function setContact(
  tx: Database,
  ctx: Context,
  memberId: string,
  contact: Contact,
  cleared?: Partial<MemberRow>
): Promise<void> {
  const { channel, address } = contact;
  const { phone } = await lockMember(tx, memberId);
  await freeAddress(tx, contact);
  if (await tx.$count(members, and(eq(members[channel], address), ne(members.id, memberId)))) throw refusal(409, 'address_taken');
  const changed = await tx
    .update(members)
    .set({ ...cleared, pushTokens: [], [channel]: address })
    .where(eq(members.id, memberId))
    .returning();
  await linkAccounts(tx, changed);
  await notePhoneChange(tx, memberId, { from: phone, to: single(changed).phone }, ctx.now());
  await noteUse(tx, memberId, ctx.now());
}

/** Uses the code up, and gives the address that it was sent to. */
export async function proveContact(ctx: Context, caller: Caller, code: { requestId: string; code: string }): Promise<Contact> {
  await refuseReviewer(ctx.db, caller);
  const { contact, useUp } = await checkCode(ctx, code, caller.id);
  await useUp();
  return contact;
}

/** Whether an address is taken is told only to someone who has proved that it is theirs. */
export async function adoptContact(tx: Database, ctx: Context, caller: Caller, proved: Contact): Promise<void> {
  await setContact(tx, ctx, caller.id, proved);
  await endAllSessions(tx, caller.id, caller);
}
