import { and, eq, gt, or } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import { receipts } from '../receipts/tables';
import { tickets } from './tables';

/** A ticket that has been answered is often never closed. */
const DAYS_TO_REPLY = 30;

/** Of the claims that a ticket is about, while it waits for staff or the member may still reply. */
export async function disputedPhotos({ db, now }: Context): Promise<(string | null)[]> {
  const awaitsReply = and(eq(tickets.status, 'answered'), gt(tickets.updatedAt, addMs(now(), -DAYS_TO_REPLY * DAY_MS)));
  const disputed = await db
    .select({ key: receipts.imageKey })
    .from(tickets)
    .innerJoin(receipts, eq(receipts.id, tickets.refId))
    .where(or(eq(tickets.status, 'open'), awaitsReply));
  return disputed.map(({ key }) => key);
}
