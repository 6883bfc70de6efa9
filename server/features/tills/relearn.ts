import { and, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { LearntTill } from '../../../domain/claims/till';
import { learnTills } from '../../../reader/tills/learn';
import { type Database, single } from '../../platform/database/Database';
import { discardImages } from '../../platform/media/discard';
import { tenantTills, tillExamples } from './tables';

export const MAX_EXAMPLES_A_TILL = 10;
/** Of known tills, and again of those still being learnt, so that neither kind crowds out the other. */
export const MAX_TILLS = 6;

/** Makes the writers of one tenant's examples take turns, so that each learns from all of them. It is the last lock to be taken. */
export async function lockTills(tx: Database, tenantId: string): Promise<{ exampleIds: string[][] }> {
  return single(
    await tx
      .insert(tenantTills)
      .values({ tenantId })
      .onConflictDoUpdate({ target: tenantTills.tenantId, set: { tenantId } })
      .returning({ exampleIds: tenantTills.exampleIds })
  );
}

/** A claim's photo is the claim's to remove. */
export async function dropExamples(tx: Database, which: SQL | undefined): Promise<void> {
  const dropped = await tx.delete(tillExamples).where(which).returning();
  const specimenPhotos = dropped.flatMap(({ isSpecimen, imageKey }) => (isSpecimen && imageKey ? imageKey : []));
  await discardImages(tx, specimenPhotos);
}

/** Known tills first. Tills, and the examples of each, go newest first. */
export function withinBounds(learnt: LearntTill[]): LearntTill[] {
  const newestFirst = learnt
    .map(till => ({ ...till, examples: till.examples.slice(-MAX_EXAMPLES_A_TILL).reverse() }))
    .sort((one, other) => single(other.examples) - single(one.examples));
  return [true, false].flatMap(isKnown => newestFirst.filter(({ profile }) => (profile !== null) === isKnown).slice(0, MAX_TILLS));
}

/** Learns a locked tenant's tills afresh, and returns the ids of each one's examples. */
export async function relearn(tx: Database, tenantId: string): Promise<string[][]> {
  const rows = await tx
    .select({ id: tillExamples.id, example: tillExamples.example })
    .from(tillExamples)
    .where(and(eq(tillExamples.tenantId, tenantId), isNotNull(tillExamples.example)))
    .orderBy(tillExamples.vouchedAt, tillExamples.position);
  const tills = withinBounds(learnTills(rows.flatMap(({ example }) => example ?? [])));
  const exampleIds = tills.map(({ examples }) => examples.flatMap(index => rows[index]?.id ?? []));

  const kept = new Set(exampleIds.flat());
  const surplus = rows.flatMap(({ id }) => (kept.has(id) ? [] : [id]));
  if (surplus.length > 0) {
    await dropExamples(tx, inArray(tillExamples.id, surplus));
    return relearn(tx, tenantId);
  }

  const profiles = tills.flatMap(({ profile }) => profile ?? []);
  const revision = sql`${tenantTills.revision} + (not ${eq(tenantTills.profiles, profiles)})::int`;
  await tx.update(tenantTills).set({ exampleIds, profiles, revision }).where(eq(tenantTills.tenantId, tenantId));
  return exampleIds;
}
