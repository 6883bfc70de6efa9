import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { OperatorError } from '../../platform/OperatorError';
import { installation } from './tables';

export const holdsDemo = async (db: Database) => (await db.select().from(installation))[0]?.isDemo ?? false;

/** Marks a new database as real or as a demo, which is seeded in the same transaction, and refuses a database of the other kind. */
export async function prepareInstallation(ctx: Context, seedDemo: (ctx: Context) => Promise<void>): Promise<void> {
  const { isDemo } = ctx.programme;
  await ctx.db.transaction(async db => {
    const marked = await db.insert(installation).values({ isDemo }).onConflictDoNothing().returning();
    if (marked.length > 0 && isDemo) await seedDemo({ ...ctx, db });
    if ((await holdsDemo(db)) === isDemo) return;
    throw new OperatorError(
      isDemo
        ? 'This database holds real data, so the demo leaves it alone. Give the demo a folder of its own with --data.'
        : 'This database holds the demo. Add --demo to run that, or give the real data a folder of its own with --data.'
    );
  });
}
