import { eq } from 'drizzle-orm';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import type { Database } from '../../platform/database/Database';
import { firstOrNotFound, refusal } from '../../platform/refusals/Refusal';
import { ofPerson } from '../members/person';
import { members } from '../members/tables';

/** Also of an account that has asked for deletion, which is no way out. The id is the stored one, since a path's may be in capitals. */
export const storedMemberId = async (db: Database, id: string) =>
  firstOrNotFound(await db.select({ id: members.id }).from(members).where(eq(members.id, id))).id;

/** Holds every account of a person who is not the caller, in one order. */
export async function takePerson(tx: Database, staff: Staff, id: string): Promise<string> {
  const memberId = await storedMemberId(tx, id);
  if (isOwn(staff, { memberId })) throw refusal(403, 'own_account');
  await tx.select({ id: members.id }).from(members).where(ofPerson(members.id, memberId)).orderBy(members.id).for('no key update');
  return memberId;
}
