import { MAX_RECEIPT_NO_LENGTH, MAX_TOTAL_IDR } from '../../../domain/claims/claim';
import type { Offer } from '../../../domain/claims/correction';
import type { ReviewReason, Verdict } from '../../../domain/claims/reading';
import type { Database } from '../../platform/database/Database';
import { mallTills } from '../tills/mallTills';
import { ruleAgainst } from './changeFields';
import type { ReceiptRow } from './tables';

async function tenantNamed(db: Database, mallId: string, printed: string): Promise<Offer> {
  const [tenant, namesake] = (await mallTills(db, mallId)).tenants.filter(({ name, aliases }) => [name, ...aliases].includes(printed));
  return tenant && !namesake ? { tenantId: tenant.id, tenantName: tenant.name } : {};
}

/** What the member can correct the claim to in one tap. Nothing is offered that breaks a rule, such as the minimum. */
export async function offerFor(db: Database, claim: ReceiptRow, { reasons, sure = {} }: Verdict): Promise<Offer | null> {
  const { tenantName, receiptNo, purchaseDate, amountIdr } = sure;
  const failed = (...doubts: ReviewReason[]) => doubts.some(doubt => reasons.includes(doubt));
  const offer: Offer = {
    ...(tenantName && failed('tenant_mismatch') && (await tenantNamed(db, claim.mallId, tenantName))),
    ...(receiptNo && receiptNo.length <= MAX_RECEIPT_NO_LENGTH && failed('number_mismatch', 'no_number') && { receiptNo }),
    ...(purchaseDate && failed('date_mismatch') && { purchaseDate }),
    ...(amountIdr && amountIdr <= MAX_TOTAL_IDR && failed('total_mismatch') && { amountIdr }),
  };
  return Object.keys(offer).length === 0 || (await ruleAgainst(db, { ...claim, ...offer })) ? null : offer;
}
