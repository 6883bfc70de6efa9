import { and, eq } from 'drizzle-orm';
import type { ParsedInput } from '../../../domain/api/endpoint';
import { MAX_SEARCH_RESULTS, type pointsApi } from '../../../domain/api/points';
import { isOwn } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { firstOrNotFound, refusal } from '../../platform/refusals/Refusal';
import { isPresent, searchMembers } from '../members/search';
import { members } from '../members/tables';
import { postAdjustment } from './ledger';
import { standingOf } from './standing';

export const requireMember = async (db: Database, memberId: string) =>
  firstOrNotFound(
    await db
      .select()
      .from(members)
      .where(and(eq(members.id, memberId), isPresent))
  );

export async function findMembers(ctx: Context, typed: string) {
  const rows = await searchMembers(ctx.db, typed, MAX_SEARCH_RESULTS);
  return Promise.all(rows.map(async member => ({ ...member, ...(await standingOf(ctx.db, ctx, member.id)) })));
}

export type Adjustment = ParsedInput<typeof pointsApi.adjust>['body'];

export async function adjustAsStaff(tx: Database, ctx: Context, staff: Staff, id: string, adjustment: Adjustment) {
  // The stored id, since a UUID in a path may come in capitals.
  const { id: memberId } = await requireMember(tx, id);
  if (isOwn(staff, { memberId })) throw refusal(403, 'own_points');
  const fromMallIds = adjustment.mallId ? [adjustment.mallId] : staff.mallIds;
  const mallId = single(fromMallIds);
  const { txn } = await postAdjustment(tx, ctx, { ...adjustment, memberId, mallId, fromMallIds });
  const details = { txnId: txn.id, points: txn.points };
  await audit(tx, { staffId: staff.id, action: 'points.adjust', targetId: memberId, mallIds: [mallId], memberId, details, at: ctx.now() });
  return { ...txn, createdAt: txn.createdAt.toISOString() };
}
