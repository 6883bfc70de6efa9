import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import { sum } from '../../../domain/common/sum';
import { addDays } from '../../../domain/common/time';
import type { Permission } from '../../../domain/members/permissions';
import type { Today } from '../../../domain/reports/reports';
import type { Staff } from '../../platform/access/Staff';
import { type Context, todayOf } from '../../platform/context/Context';
import { countWaitingChanges } from '../confirmations/waiting';
import { withinDays } from '../history/history';
import { receipts } from '../receipts/tables';
import { atTheirMalls, countWaiting } from '../review/lists';
import { tickets } from '../support/tables';
import { daySums } from './ledgerDays';

const DAYS_CHARTED = 7;

async function lastDays(ctx: Context, staff: Staff): Promise<Today['days']> {
  const to = todayOf(ctx);
  const from = addDays(to, 1 - DAYS_CHARTED);
  const sums = await daySums(ctx, { from, to, mallIds: staff.mallIds });
  const days = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const claims = await ctx.db.$count(receipts, and(atTheirMalls(staff), withinDays(ctx, receipts.createdAt, { from: date, to: date })));
    const earnings = sums.filter(({ day, type }) => day === date && type === 'earn');
    days.push({ date, claims, points: sum(earnings.map(({ points }) => points)) });
    await nextTurn();
  }
  return days;
}

export async function today(ctx: Context, caller: Staff): Promise<Today> {
  function part<Part>(permission: Permission, read: (staff: Staff) => PromiseLike<Part>) {
    const staff = caller.alsoHolding(permission);
    return staff && read(staff);
  }
  const [claims, confirmations, openTickets, days] = await Promise.all([
    part('claims.review', staff => countWaiting(ctx, staff)),
    part('changes.confirm', staff => countWaitingChanges(ctx.db, staff)),
    part('tickets.answer', staff => ctx.db.$count(tickets, and(eq(tickets.status, 'open'), staff.reachedIn(tickets.mallId)))),
    part('reports.read', staff => lastDays(ctx, staff)),
  ]);
  return { claims, confirmations, openTickets, days };
}
