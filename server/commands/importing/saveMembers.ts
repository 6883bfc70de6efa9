import { sql } from 'drizzle-orm';
import { fillInProfiles } from '../../features/members/imported';
import { addLinks } from '../../features/members/personLinks';
import { postOpenings, registerWithOpenings } from '../../features/points/ledger';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import type { MemberPlan } from './planMembers';
import { refuse } from './problems';
import { inSteps, type OnProgress, ROWS_PER_STEP } from './steps';

const ADDRESS_INDEXES = ['members_email_unique', 'members_phone_unique'];

function explainTakenAddress(error: Error): never {
  const { constraint = '' } = (error.cause ?? {}) as { constraint?: string };
  if (!ADDRESS_INDEXES.includes(constraint)) throw error;
  return refuse(['Someone in the file registered while it was being imported. Run the import again.']);
}

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);

/** Plans that were made for nearly empty tables would read all of a table to check each new row. */
const refreshPlans = (tx: Database) => tx.execute(sql`analyze members (id), person_links, point_txns (id), point_lots (txn_id)`);

/** Accounts that exist come last and in the order of their locks, since they stay locked to the end. */
export async function saveMembers(tx: Database, ctx: Context, mallId: string, plan: MemberPlan, onProgress?: OnProgress): Promise<void> {
  let saved = 0;
  for await (const step of inSteps([...plan.added].sort(byId), 'Added', onProgress)) {
    await registerWithOpenings(tx, ctx, mallId, step).catch(explainTakenAddress);
    await addLinks(tx, step);
    saved += step.length;
    if (saved === ROWS_PER_STEP) await refreshPlans(tx);
  }
  for await (const step of inSteps([...plan.updated.values()].sort(byId), 'Updated', onProgress)) {
    await postOpenings(tx, ctx, mallId, step);
    await fillInProfiles(tx, step);
    await addLinks(tx, step);
  }
}
