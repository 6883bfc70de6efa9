import { dateSchema } from '../../domain/api/schemas';
import { amountToApprove, type Approval, type ClaimCase } from '../../domain/claims/review';
import { bonusesNeedingTime, earningOf } from '../../domain/points/earning';
import { useTenants } from '../../hooks/directory/useTenants';
import { useMall } from '../../hooks/malls/useMall';

/** What approving a claim with these corrections would give, and whether a bonus hangs on its printed time. */
export function useCaseEarning(claim: ClaimCase, corrections: Approval = {}) {
  const { tenantId, purchaseDate, purchaseTime, amountIdr } = { ...claim, amountIdr: amountToApprove(claim), ...corrections };
  const tenant = useTenants(claim.mallId).items.find(({ id }) => id === tenantId);
  const zone = useMall().zoneOf(claim.mallId);
  const purchase = { ...claim.terms, amountIdr };
  const { prospects } = claim;
  if (!prospects || !tenant || !dateSchema.safeParse(purchaseDate).success) return { ...earningOf(purchase), hangsOnTime: false };
  const at = (time: string | null) => ({ ...prospects, sale: { tenant, zone, purchaseDate, purchaseTime: time } });
  return { ...earningOf(purchase, at(purchaseTime)), hangsOnTime: bonusesNeedingTime(purchase, at(null)).length > 0 };
}
