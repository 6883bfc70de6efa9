import type { ClaimToCheck, Verdict } from '../../../domain/claims/reading';
import { earnsOnTopUps } from '../../../domain/malls/tenant';
import type { Context } from '../../platform/context/Context';
import type { TenantRow } from '../malls/tables';
import { mallTills } from './mallTills';

/** A photo whose job died this often is not given to the reader again. */
const MAX_READ_ATTEMPTS = 3;

type Claimed = Pick<ClaimToCheck, 'receiptNo' | 'purchaseDate' | 'amountIdr'>;

async function claimToCheck(ctx: Context, tenant: TenantRow, { receiptNo, purchaseDate, amountIdr }: Claimed): Promise<ClaimToCheck> {
  const { tenants, known } = await mallTills(ctx.db, tenant.mallId);
  return {
    tenantNames: [tenant.name, ...tenant.aliases],
    outletText: tenant.outletText,
    earnsOnTopUps: earnsOnTopUps(tenant),
    tills: known.tillsOf.get(tenant.id) ?? [],
    otherTenantNames: tenants.flatMap(({ id, name, aliases }) => (id === tenant.id ? [] : [name, ...aliases])),
    receiptNo,
    purchaseDate,
    amountIdr,
  };
}

/** Checks a stored photo against all that is known of its tenant. There is no verdict when the photo is gone or the reader fails. */
export async function checkStoredPhoto(
  ctx: Context,
  tenant: TenantRow,
  receipt: Claimed & { id: string; imageKey: string | null },
  attempt: number
): Promise<{ photo: Buffer | null; verdict: Verdict | null }> {
  const photo = receipt.imageKey ? await ctx.media.get(receipt.imageKey) : null;
  if (!photo || attempt > MAX_READ_ATTEMPTS) return { photo, verdict: null };
  const claim = await claimToCheck(ctx, tenant, receipt);
  try {
    return { photo, verdict: await ctx.reader.check(photo, claim) };
  } catch (err) {
    ctx.log.error({ err, receiptId: receipt.id }, 'reader failed');
    return { photo, verdict: null };
  }
}
