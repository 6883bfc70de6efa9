import { duplicateKey } from '../../../domain/claims/claim';
import type { Corrections } from '../../../domain/claims/correction';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { violatedBy } from '../../platform/database/violations';
import type { Refusal } from '../../platform/refusals/Refusal';
import { changeClaim } from './decisions';
import { namedReceipt, tenantAndMall } from './queries';
import { announceFreedNumber } from './refusedDuplicates';
import { brokenRule, claimRefusal, duplicateRefusal, holderOf } from './rules';
import type { ClaimedFields, ReceiptRow } from './tables';

/** A claim's four fields before and after these corrections, and the names of those that differ. */
export function compareFields(receipt: ReceiptRow, corrections: Corrections) {
  const { tenantId, receiptNo, purchaseDate, amountIdr } = receipt;
  const before: ClaimedFields = { tenantId, receiptNo, purchaseDate, amountIdr };
  const typedNumber = corrections.receiptNo ?? receiptNo;
  const after: ClaimedFields = {
    tenantId: corrections.tenantId ?? tenantId,
    receiptNo: duplicateKey(typedNumber) && typedNumber,
    purchaseDate: corrections.purchaseDate ?? purchaseDate,
    amountIdr: corrections.amountIdr ?? amountIdr,
  };
  return { before, after, changed: (Object.keys(before) as (keyof ClaimedFields)[]).filter(field => before[field] !== after[field]) };
}

/** The rules run again, on the claim's own terms and as of when it was submitted. */
export async function ruleAgainst(db: Database, changed: ReceiptRow) {
  const shop = await tenantAndMall(db, changed.tenantId);
  return shop ? brokenRule(shop, changed.mallId, changed, changed.firstSubmittedAt ?? changed.createdAt) : 'tenant_not_in_mall';
}

/** Gives a locked claim other fields, for its member or for staff. Returns the refusal if a new claim would get one, and then changes nothing. */
export async function changeFields(
  tx: Database,
  ctx: Context,
  receipt: ReceiptRow,
  fields: ClaimedFields & Partial<ReceiptRow>
): Promise<Refusal | null> {
  const changes = { ...fields, numberKey: duplicateKey(fields.receiptNo) };
  const changed = { ...receipt, ...changes };
  const broken = await ruleAgainst(tx, changed);
  if (broken) return claimRefusal(broken, receipt);

  // Asked first, since two claims that swap numbers would wait for each other at the index.
  const holder = await holderOf(tx, changed);
  if (holder && holder.id !== receipt.id) return duplicateRefusal(receipt, holder);
  const before = await namedReceipt(tx, receipt.id);
  try {
    await tx.transaction(savepoint => changeClaim(savepoint, receipt.id, changes));
  } catch (error) {
    if (violatedBy(error) === 'receipts_number_held') return duplicateRefusal(receipt);
    throw error;
  }
  await announceFreedNumber(tx, ctx, before);
  return null;
}
