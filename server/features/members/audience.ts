import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, type Column, gt, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/Database';
import { members } from './tables';

/** Small enough that the embedded database, which blocks the event loop, lets requests in between. */
const MEMBERS_PER_STEP = 2_000;

/** Members who have chosen one of these malls, or none. */
export const followsAnyOf = (mallIds: string[]) => or(isNull(members.mallId), inArray(members.mallId, mallIds));

/** Limits a column of member ids to one step's members. */
export type MemberStep = (memberId: Column) => SQL | undefined;

/** Every member, in steps. */
export async function* memberSteps(db: Database): AsyncGenerator<MemberStep> {
  let after: string | undefined;
  do {
    const from = after;
    const isAfter: MemberStep = memberId => (from ? gt(memberId, from) : undefined);
    const [last] = await db
      .select({ id: members.id })
      .from(members)
      .where(isAfter(members.id))
      .orderBy(members.id)
      .offset(MEMBERS_PER_STEP - 1)
      .limit(1);
    yield memberId => and(isAfter(memberId), last && lte(memberId, last.id));
    after = last?.id;
    await nextTurn();
  } while (after);
}
