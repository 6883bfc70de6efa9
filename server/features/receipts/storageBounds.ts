import { and, eq, gte, isNotNull, notInArray } from 'drizzle-orm';
import { claimDay, type StorageBound } from '../../../domain/claims/claim';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { type Refusal, refusal } from '../../platform/refusals/Refusal';
import { ofPerson } from '../members/person';
import { receipts } from './tables';

// What one person can store, far above what an honest one does. Each grows with the daily limit. The caller holds the person's lock.

const refusalsPerDay = (claimsPerDay: number) => 20 + claimsPerDay;
const unapprovedPhotos = (claimsPerDay: number) => 100 + 10 * claimsPerDay;

/** Such a refusal leaves no row and is not remembered, and the app keeps its claim until then. */
export function untilTomorrow({ now, programme }: Context, refused: Refusal): Refusal {
  const waitMs = claimDay(now(), programme.timeZone).endsAt.getTime() - now().getTime();
  return refused.with({ retryAfterSeconds: Math.ceil(waitMs / 1000) });
}

const pastBound = (ctx: Context, bound: StorageBound) => untilTomorrow(ctx, refusal(422, `daily_limit.${bound}`).with({ bound }));

export async function requireRoomForRefusal(tx: Database, ctx: Context, memberId: string): Promise<void> {
  const { startsAt } = claimDay(ctx.now(), ctx.programme.timeZone);
  const refusedToday = and(ofPerson(receipts.memberId, memberId), eq(receipts.isRefused, true), gte(receipts.createdAt, startsAt));
  if ((await tx.$count(receipts, refusedToday)) >= refusalsPerDay(ctx.programme.limits.claimsPerDay)) throw pastBound(ctx, 'refused');
}

/** Once the new photo's row is written. */
export async function requireRoomForPhoto(tx: Database, ctx: Context, memberId: string): Promise<void> {
  const isUnapproved = notInArray(receipts.status, ['approved', 'auto_approved']);
  const kept = await tx.$count(receipts, and(ofPerson(receipts.memberId, memberId), isNotNull(receipts.imageKey), isUnapproved));
  if (kept > unapprovedPhotos(ctx.programme.limits.claimsPerDay)) throw pastBound(ctx, 'unapproved');
}
