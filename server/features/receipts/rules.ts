import { and } from 'drizzle-orm';
import { dateProblem, type RefusalCode, tenantProblem, totalProblem } from '../../../domain/claims/claim';
import { inLanguages } from '../../../domain/common/language';
import { dateIn } from '../../../domain/common/time';
import type { ClaimTerms } from '../../../domain/programme/limits';
import { REJECT_WORDS } from '../../../locales/server/rejections';
import type { Database } from '../../platform/database/Database';
import { Refusal } from '../../platform/refusals/Refusal';
import { type Numbered, type Shop, withSameNumber } from './queries';
import { type ClaimedFields, holdsItsNumber, type ReceiptRow, receipts } from './tables';

/** The first rule that a claim breaks, other than being a duplicate, which the database decides. */
export function brokenRule(
  { tenant, mall }: Shop,
  mallId: string,
  claim: ClaimedFields & ClaimTerms,
  submittedAt: Date
): RefusalCode | null {
  const hadLeft = tenant.archivedAt !== null && claim.purchaseDate > dateIn(tenant.archivedAt, mall.timeZone);
  if (mall.id !== mallId || hadLeft) return 'tenant_not_in_mall';
  return (
    tenantProblem(tenant) ?? dateProblem(claim.purchaseDate, submittedAt, mall.timeZone, claim) ?? totalProblem(claim.amountIdr, claim)
  );
}

export function claimRefusal(code: RefusalCode, terms: ClaimTerms): Refusal {
  const reasons = inLanguages(language => REJECT_WORDS[language](terms)[code]);
  return new Refusal(code === 'already_submitted' ? 409 : 422, code, reasons);
}

export async function holderOf(db: Database, claim: Numbered): Promise<ReceiptRow | undefined> {
  const [holder] = await db
    .select()
    .from(receipts)
    .where(and(withSameNumber(claim), holdsItsNumber(receipts)));
  return holder;
}

/** It names the claim that holds the number only to that claim's own member. */
export const duplicateRefusal = (claim: ClaimTerms & { memberId: string }, holder?: ReceiptRow) =>
  claimRefusal('already_submitted', claim).with(
    holder?.memberId === claim.memberId ? { ownClaim: { id: holder.id, status: holder.status } } : {}
  );
