import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/Database';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { type MemberRow, members } from './tables';

/** Holds the member's row until the transaction ends, which puts their claims, spending and collecting in single file. */
export async function lockMember(tx: Database, memberId: string): Promise<MemberRow> {
  return firstOrNotFound(await tx.select().from(members).where(eq(members.id, memberId)).for('no key update'));
}
