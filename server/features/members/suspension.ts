import { desc, eq } from 'drizzle-orm';
import type { Staff } from '../../platform/access/Staff';
import type { Database } from '../../platform/database/Database';
import { ofPerson } from './person';
import { suspensions } from './tables';

export async function suspensionOf(db: Database, memberId: string) {
  const [latest] = await db.select().from(suspensions).where(ofPerson(suspensions.memberId, memberId)).orderBy(desc(suspensions.since));
  return latest ?? null;
}

export const isTheirSuspension = (staff: Staff, { mallIds }: { mallIds: string[] }) => mallIds.some(mallId => staff.reaches({ mallId }));

export async function suspensionShownTo(db: Database, staff: Staff, memberId: string) {
  const suspension = await suspensionOf(db, memberId);
  return suspension && { since: suspension.since, reason: isTheirSuspension(staff, suspension) ? suspension.reason : null };
}

export async function eraseSuspensionReason(tx: Database, memberId: string): Promise<string[]> {
  await tx.update(suspensions).set({ reason: null }).where(eq(suspensions.memberId, memberId));
  return [];
}
