import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { type ReceiptRow, receipts, versionOf } from '../receipts/tables';
import { shownVersions } from './tables';

// A member may correct a claim while staff look at it. A decision names its version, but not one from a program that knows of none.

const shownTo = (db: Database, staffId: string, receiptIds: string[]) =>
  db
    .select()
    .from(shownVersions)
    .where(and(eq(shownVersions.staffId, staffId), inArray(shownVersions.receiptId, receiptIds)));

/** Writes only what is new, since the desk asks for its queue every few seconds. */
export async function recordShown(db: Database, staffId: string, claims: ReceiptRow[]): Promise<void> {
  const shown = claims
    .filter(({ status }) => status === 'in_review')
    .map(claim => ({ receiptId: claim.id, staffId, version: versionOf(claim) }));
  const known = await shownTo(
    db,
    staffId,
    shown.map(({ receiptId }) => receiptId)
  );
  const news = shown.filter(row => !known.some(({ receiptId, version }) => receiptId === row.receiptId && version >= row.version));
  if (news.length === 0) return;
  await db
    .insert(shownVersions)
    .values(news)
    .onConflictDoUpdate({
      target: [shownVersions.receiptId, shownVersions.staffId],
      set: { version: sql`greatest(excluded.version, ${shownVersions.version})` },
    });
}

export async function requireSeenVersion(tx: Database, staffId: string, claim: ReceiptRow, named: number | undefined): Promise<void> {
  const seen = named ?? (await shownTo(tx, staffId, [claim.id]))[0]?.version;
  if (seen !== undefined && seen !== versionOf(claim)) throw refusal(409, 'corrected_meanwhile');
}

export async function forgetShownVersions({ db }: Context): Promise<void> {
  const isUndecided = sql`${receipts.status} = 'pending' or ${receipts.status} = 'in_review'`;
  await db
    .delete(shownVersions)
    .where(notInArray(shownVersions.receiptId, db.select({ id: receipts.id }).from(receipts).where(isUndecided)));
}
