import { desc, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/Database';
import { ofPerson } from './person';
import { suspensions } from './tables';

export async function suspensionOf(db: Database, memberId: string) {
  const [latest] = await db.select().from(suspensions).where(ofPerson(suspensions.memberId, memberId)).orderBy(desc(suspensions.since));
  return latest ?? null;
}

export async function eraseSuspensionReason(tx: Database, memberId: string): Promise<string[]> {
  await tx.update(suspensions).set({ reason: null }).where(eq(suspensions.memberId, memberId));
  return [];
}
