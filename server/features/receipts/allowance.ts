import { and, eq, gt, inArray, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';
import { type ClaimRecord, shareOfAllowance } from '../../../domain/claims/allowance';
import { WORTH_A_LOOK } from '../../../domain/claims/oversight';
import type { ReviewReason } from '../../../domain/claims/reading';
import { CHEATING_PRESETS } from '../../../domain/claims/rejection';
import { addMonths, addMs, DAY_MS, instantAt } from '../../../domain/common/time';
import { type Context, todayOf } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import type { MallRow } from '../malls/tables';
import { isPersonSuspended, ofPerson } from '../members/person';
import { importedTierPoints } from '../points/standing';
import { NET_AMOUNT, type ReceiptRow, receipts } from './tables';

const { status, decidedAt, confirmedAt, reversedAt } = receipts;

export const isUnseen = (receipt: ReceiptRow) => receipt.status === 'auto_approved' && receipt.confirmedAt === null;
/** The same, on rows. */
export const IS_UNSEEN = and(eq(status, 'auto_approved'), isNull(confirmedAt));

/** The start of the days over which automatic approvals are added up. */
export const allowanceSince = (ctx: Context) => addMs(ctx.now(), -ctx.programme.allowance.days * DAY_MS);

const amountsWhere = (condition: SQL | undefined) => sql<number[]>`coalesce(array_agg(${NET_AMOUNT}) filter (where ${condition}), '{}')`;

/** A reversal that gives no preset reason doesn't hand the allowance back. */
const WAS_UNSEEN = and(isNotNull(reversedAt), isNull(receipts.rejectCode), isNull(receipts.decidedBy), isNull(confirmedAt));

function claimRecordColumns(ctx: Context, memberId: string): { [Key in keyof ClaimRecord]: SQL<ClaimRecord[Key]> } {
  const { allowance, limits, timeZone } = ctx.programme;
  const vouchedSince = instantAt(addMonths(todayOf(ctx), -allowance.vouchedMonths), '00:00', timeZone);
  const vouchedAt = sql`case ${status} when 'approved' then ${decidedAt} when 'auto_approved' then ${confirmedAt} end`;
  return {
    unseenIdr: amountsWhere(and(or(IS_UNSEEN, WAS_UNSEEN), gt(decidedAt, allowanceSince(ctx)))),
    vouchedIdr: amountsWhere(sql`${vouchedAt} >= ${vouchedSince.toISOString()}`),
    importedIdr: sql`${importedTierPoints(memberId, vouchedSince)}::float8 * ${limits.rupiahPerPoint}`,
  };
}

const lastCaughtAt = sql`max(coalesce(${reversedAt}, ${decidedAt})) filter (where ${inArray(receipts.rejectCode, [...CHEATING_PRESETS])})`;
const lastApprovedAt = sql`max(${decidedAt}) filter (where ${receipts.decidedBy} is not null and (${status} = 'approved' or ${receipts.rejectCode} = 'refunded'))`;

/**
 * Why a claim that the photo bears out must still be seen by staff, or else whether paying it nearly uses the allowance up.
 * The caller holds the person's lock.
 */
export async function routineCheckFor(
  tx: Database,
  ctx: Context,
  receipt: ReceiptRow,
  mall: MallRow
): Promise<ReviewReason | { isNearAllowance: boolean }> {
  const { isSuspended, isCaught, isItsCashier, ...record } = single(
    await tx
      .select({
        ...claimRecordColumns(ctx, receipt.memberId),
        isCaught: sql<boolean | null>`${lastCaughtAt} >= coalesce(${lastApprovedAt}, '-infinity')`,
        isSuspended: isPersonSuspended(receipt.memberId),
        isItsCashier: sql<boolean>`exists (select from grants g where g.tenant_id = ${receipt.tenantId} and ${ofPerson(sql`g.member_id`, receipt.memberId)})`,
      })
      .from(receipts)
      .where(ofPerson(receipts.memberId, receipt.memberId))
  );
  if (isSuspended) return 'suspended';
  if (isCaught) return 'after_cheating';
  // Shoppers leave genuine receipts behind.
  if (isItsCashier) return 'own_tenant';
  const { allowance } = ctx.programme;
  const share = shareOfAllowance({ ...allowance, firstIdr: mall.allowanceFirstIdr ?? allowance.firstIdr }, record, receipt.amountIdr);
  return share > 1 ? 'over_allowance' : { isNearAllowance: share >= WORTH_A_LOOK.nearAllowance.share };
}
