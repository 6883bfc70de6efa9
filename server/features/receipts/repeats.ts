import { and, getTableColumns, inArray, ne, sql } from 'drizzle-orm';
import { isSlip, MOST_SLIPS_PER_PAPER } from '../../../domain/claims/slip';
import type { Database } from '../../platform/database/Database';
import { ofPerson } from '../members/person';
import { lookAlikeIds } from './fingerprints';
import { type ReceiptRow, receipts } from './tables';

/** Enough of them to tell whether there are too many to be slips. */
const lookAlikesOf = (tx: Database, paper: ReceiptRow, claim: ReceiptRow) =>
  tx
    .select({ ...getTableColumns(receipts), isOwn: sql<boolean>`${ofPerson(receipts.memberId, claim.memberId)}` })
    .from(receipts)
    .where(and(inArray(receipts.id, lookAlikeIds(tx, paper)), ne(receipts.id, claim.id)))
    .limit(MOST_SLIPS_PER_PAPER + 1);

function isOwnSlip({ isOwn, earlierVersions, ...claim }: ReceiptRow & { isOwn: boolean }): boolean {
  const reasons = [claim, ...earlierVersions].flatMap(({ reviewReasons }) => reviewReasons);
  return isOwn && isSlip({ rejectCode: claim.rejectCode, wasPaid: claim.reversedAt !== null, reasons });
}

/** Whether a claim looks like any other than its person's own slips. What a slip looks like counts too, so withdrawing breaks no chain. */
export async function isRepeat(tx: Database, claim: ReceiptRow): Promise<boolean> {
  const papers = new Map([[claim.id, claim]]);
  for (const paper of papers.values()) {
    const lookAlikes = await lookAlikesOf(tx, paper, claim);
    for (const other of lookAlikes) papers.set(other.id, other);
    if (!lookAlikes.every(isOwnSlip) || papers.size - 1 > MOST_SLIPS_PER_PAPER) return true;
  }
  return false;
}
