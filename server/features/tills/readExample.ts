import { and, desc, eq, gt, inArray, isNull, notExists } from 'drizzle-orm';
import type { Verdict } from '../../../domain/claims/reading';
import { addMs, MINUTE_MS } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import { anyRow, type Database } from '../../platform/database/Database';
import type { Job } from '../../platform/jobs/Job';
import { discardImages } from '../../platform/media/discard';
import { READING_JOB_SECONDS } from '../../platform/reading/ReceiptReader';
import { tenants } from '../malls/tables';
import { checkStoredPhoto } from './checkStoredPhoto';
import { exampleFrom, saleTranscriptOf } from './examples';
import { dropExamples, lockTills, relearn } from './relearn';
import { type ExampleRow, tillExamples } from './tables';

/** A job that has not finished by then is taken for lost, as after a restore. */
const LOST_AFTER_MS = 2 * MINUTE_MS;

const IS_UNREAD = and(isNull(tillExamples.example), isNull(tillExamples.problem));

export const hasUnreadExamples = () => anyRow(tillExamples, IS_UNREAD);

async function concludeReading(tx: Database, { id, tenantId }: ExampleRow, verdict: Verdict | null): Promise<unknown> {
  await lockTills(tx, tenantId);
  const isThisOne = eq(tillExamples.id, id);
  // It may have been reversed or erased meanwhile.
  const [row] = await tx.select().from(tillExamples).where(and(isThisOne, IS_UNREAD));
  if (!row) return;

  const transcript = verdict && saleTranscriptOf(verdict);
  const example = transcript && (await exampleFrom(tx, row, transcript));
  if (example) {
    await tx.update(tillExamples).set({ example }).where(isThisOne);
    return relearn(tx, tenantId);
  }
  if (!row.isSpecimen) return dropExamples(tx, isThisOne);
  if (row.imageKey) await discardImages(tx, [row.imageKey]);
  const problem = verdict?.transcript && !transcript ? 'no_sale' : 'unreadable';
  return tx.update(tillExamples).set({ problem, imageKey: null }).where(isThisOne);
}

export const readExampleJob: Job<{ exampleId: string }> = {
  name: 'read-example',
  timeoutSeconds: READING_JOB_SECONDS,
  async run(ctx, { exampleId }, attempt) {
    const [unread] = await ctx.db
      .select({ row: tillExamples, tenant: tenants })
      .from(tillExamples)
      .innerJoin(tenants, eq(tenants.id, tillExamples.tenantId))
      .where(and(eq(tillExamples.id, exampleId), IS_UNREAD));
    if (!unread) return;
    // No total is learnt.
    const { verdict } = await checkStoredPhoto(ctx, unread.tenant, { ...unread.row, amountIdr: 0 }, attempt);
    await ctx.db.transaction(tx => concludeReading(tx, unread.row, verdict));
  },
};

/** Has the latest photo that waits read, unless one is being read. Called once a sweep, this leaves the readers mostly idle. */
export async function readNextExample(ctx: Context): Promise<void> {
  await ctx.db.transaction(async tx => {
    const ids = () => tx.select({ id: tillExamples.id }).from(tillExamples);
    const beingRead = ids().where(and(IS_UNREAD, gt(tillExamples.queuedAt, addMs(ctx.now(), -LOST_AFTER_MS))));
    const latest = ids().where(IS_UNREAD).orderBy(desc(tillExamples.position)).limit(1).for('update', { skipLocked: true });
    const taken = await tx
      .update(tillExamples)
      .set({ queuedAt: ctx.now() })
      .where(and(inArray(tillExamples.id, latest), notExists(beingRead)))
      .returning({ exampleId: tillExamples.id });
    for (const data of taken) await ctx.jobs.enqueue(tx, readExampleJob, data);
  });
}
