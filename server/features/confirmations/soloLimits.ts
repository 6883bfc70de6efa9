import { and, gt, gte, lt, type SQL, sql } from 'drizzle-orm';
import { claimDay } from '../../../domain/claims/claim';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { ofPerson } from '../members/person';
import { soloChanges } from './tables';

const { points, at } = soloChanges;

export const soloSince = (ctx: Context) => addMs(ctx.now(), -ctx.programme.soloLimits.days * DAY_MS);

const movedWhere = (condition: SQL | undefined) => sql`coalesce(sum(abs(${points})) filter (where ${condition}), 0)`.mapWith(Number);

/** Records a change as this staff member's alone, and says whether all their accounts together are still within the limits. */
export async function countAsSolo(
  tx: Database,
  ctx: Context,
  staff: Staff,
  change: { memberId: string; points: number; isAdjustment: boolean }
) {
  // The last lock of its transaction. Changes to different members take no other lock in common.
  const [firstAccount] = [staff.id, ...staff.ownAccountIds].sort();
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`solo:${firstAccount}`}, 0))`);
  await tx.insert(soloChanges).values({ ...change, staffId: staff.id, at: ctx.now() });

  const { toPerson, today } = single(
    await tx
      .select({
        toPerson: movedWhere(and(ofPerson(soloChanges.memberId, change.memberId), (change.points > 0 ? gt : lt)(points, 0))),
        today: movedWhere(and(sql`${soloChanges.isAdjustment}`, gte(at, claimDay(ctx.now(), ctx.programme.timeZone).startsAt))),
      })
      .from(soloChanges)
      .where(and(ofPerson(soloChanges.staffId, staff.id), gt(at, soloSince(ctx))))
  );
  const { pointsPerPerson, pointsPerDay } = ctx.programme.soloLimits;
  return toPerson <= pointsPerPerson && (!change.isAdjustment || today <= pointsPerDay);
}
