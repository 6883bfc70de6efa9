import { and, count, sql } from 'drizzle-orm';
import type { oversightApi } from '../../../domain/api/oversight';
import type { Rejection } from '../../../domain/claims/review';
import { sum } from '../../../domain/common/sum';
import type { Staff } from '../../platform/access/Staff';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import type { Call } from '../../platform/http/Router';
import { refusal } from '../../platform/refusals/Refusal';
import { auditLookUp } from '../members/lookUps';
import { ofPerson } from '../members/person';
import { IS_UNSEEN } from '../receipts/allowance';
import { receiptPage } from '../receipts/queries';
import { NET_AMOUNT, receipts } from '../receipts/tables';
import { reverseClaim } from '../review/decide';
import { atTheirMalls, presentToStaff } from '../review/lists';
import { storedMemberId, takePerson } from './person';

const NET_POINTS = sql<number>`${receipts.points} - ${receipts.refundedPoints}`;

const unseenOf = (staff: Staff, memberId: string) => and(ofPerson(receipts.memberId, memberId), IS_UNSEEN, atTheirMalls(staff));

export async function unseenClaims(ctx: Context, call: Call<typeof oversightApi.unseen>) {
  const memberId = await storedMemberId(ctx.db, call.params.id);
  await auditLookUp(ctx, call.caller, memberId);
  const filter = unseenOf(call.caller, memberId);
  const page = await receiptPage(ctx.db, filter, call.query);
  const totals = await ctx.db
    .select({
      claims: count(),
      amountIdr: sql`coalesce(sum(${NET_AMOUNT}), 0)`.mapWith(Number),
      points: sql`coalesce(sum(${NET_POINTS}), 0)`.mapWith(Number),
    })
    .from(receipts)
    .where(filter);
  return { ...page, items: page.items.map(named => presentToStaff(ctx, call, named)), totals: single(totals) };
}

export async function reverseUnseen(
  tx: Database,
  ctx: Context,
  staff: Staff,
  id: string,
  { knownClaims, ...rejection }: Rejection & { knownClaims?: number }
) {
  const filter = unseenOf(staff, await takePerson(tx, staff, id));
  const unseen = await tx.select({ id: receipts.id, points: NET_POINTS }).from(receipts).where(filter).orderBy(receipts.createdAt);
  if ((knownClaims ?? unseen.length) !== unseen.length) throw refusal(409, 'unseen_changed');
  for (const claim of unseen) await reverseClaim(tx, ctx, staff, claim.id, rejection);
  return { claims: unseen.length, points: sum(unseen.map(({ points }) => points)) };
}
