import { eq } from 'drizzle-orm';
import type { ParsedInput } from '../../../domain/api/endpoint';
import { type memberDeskApi, memberDetailsSchema } from '../../../domain/api/memberDesk';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit, changedFields } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { refuseIfStale } from '../../platform/refusals/stale';
import { resetBirthDateTries } from '../auth/lastUse';
import { endAllSessions } from '../auth/sessions';
import type { Contact } from '../members/contact';
import { lockMember } from '../members/members';
import { grants } from '../members/tables';
import { requireMember } from '../points/staff';
import { setContact } from './contact';
import { requestDeletion } from './deletion';
import { changeMember } from './me';

async function takeMember(tx: Database, staff: Staff, id: string): Promise<string> {
  await lockMember(tx, id);
  const { id: memberId } = await requireMember(tx, id);
  if (isOwn(staff, { memberId })) throw refusal(403, 'own_account');
  return memberId;
}

/** The desk could otherwise take over a manager's account, or remove them. */
async function takePlainMember(tx: Database, staff: Staff, id: string): Promise<string> {
  const memberId = await takeMember(tx, staff, id);
  if (await tx.$count(grants, eq(grants.memberId, memberId))) throw refusal(409, 'is_staff');
  return memberId;
}

const byTheDesk = (ctx: Context, staff: Staff, memberId: string) => ({
  staffId: staff.id,
  targetId: memberId,
  memberId,
  mallIds: staff.mallIds,
  at: ctx.now(),
});

type Correction = ParsedInput<typeof memberDeskApi.correct>['body'];

export async function correctMember(tx: Database, ctx: Context, staff: Staff, id: string, body: Correction): Promise<void> {
  const { was: _was, ...changes } = body;
  const memberId = await takeMember(tx, staff, id);
  const { name, birthDate } = await requireMember(tx, memberId);
  refuseIfStale({ name, birthDate }, memberDetailsSchema.keyof().options, body);
  await changeMember({ ...ctx, db: tx }, memberId, changes);
  if (changes.birthDate) await resetBirthDateTries(tx, memberId);
  const details = { fields: changedFields({ name, birthDate }, changes) };
  await audit(tx, { ...byTheDesk(ctx, staff, memberId), action: 'member.correct', details });
}

/** Whoever holds the old number or mailbox, or a phone that was signed in with it, loses the account. */
export async function moveMember(tx: Database, ctx: Context, staff: Staff, id: string, contact: Contact): Promise<string> {
  const memberId = await takePlainMember(tx, staff, id);
  await setContact(tx, ctx, memberId, contact, { email: null, phone: null });
  await endAllSessions(tx, memberId);
  await audit(tx, { ...byTheDesk(ctx, staff, memberId), action: 'member.move', details: { fields: [contact.channel] } });
  return memberId;
}

export async function recordDeletion(tx: Database, ctx: Context, staff: Staff, id: string): Promise<string> {
  const memberId = await takePlainMember(tx, staff, id);
  await requestDeletion(tx, ctx, memberId);
  await audit(tx, { ...byTheDesk(ctx, staff, memberId), action: 'member.delete' });
  return memberId;
}
