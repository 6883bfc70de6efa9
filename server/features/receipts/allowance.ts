import { and, eq, gt, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { type AllowanceRule, type ClaimRecord, fitsAllowance } from '../../../domain/claims/allowance';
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

export const allowanceRuleAt = ({ programme: { allowance } }: Context, mall: Pick<MallRow, 'allowanceFirstIdr'>): AllowanceRule => ({
  ...allowance,
  firstIdr: mall.allowanceFirstIdr ?? allowance.firstIdr,
});

const amountsWhere = (condition: SQL | undefined) => sql<number[]>`coalesce(array_agg(${NET_AMOUNT}) filter (where ${condition}), '{}')`;

/** What to select, over one person's receipts, for their `ClaimRecord`. Staff are shown only the unseen claims `within` their malls. */
export function claimRecordColumns(
  ctx: Context,
  memberId: SQL | string,
  within?: SQL
): { [Key in keyof ClaimRecord]: SQL<ClaimRecord[Key]> } {
  const { allowance, limits, timeZone } = ctx.programme;
  const vouchedSince = instantAt(addMonths(todayOf(ctx), -allowance.vouchedMonths), '00:00', timeZone);
  const vouchedAt = sql`case ${status} when 'approved' then ${decidedAt} when 'auto_approved' then ${confirmedAt} end`;
  return {
    unseenIdr: amountsWhere(and(IS_UNSEEN, within, gt(decidedAt, allowanceSince(ctx)))),
    vouchedIdr: amountsWhere(sql`${vouchedAt} >= ${vouchedSince.toISOString()}`),
    importedIdr: sql`${importedTierPoints(memberId, vouchedSince)}::float8 * ${limits.rupiahPerPoint}`,
  };
}

const lastCaughtAt = sql`max(coalesce(${reversedAt}, ${decidedAt})) filter (where ${inArray(receipts.rejectCode, [...CHEATING_PRESETS])})`;
const lastApprovedAt = sql`max(${decidedAt}) filter (where ${status} = 'approved')`;

/** Why a claim that the photo bears out must still be seen by staff, if it must. The caller holds the person's lock. */
export async function routineCheckFor(tx: Database, ctx: Context, receipt: ReceiptRow, mall: MallRow): Promise<ReviewReason | null> {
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
  return fitsAllowance(allowanceRuleAt(ctx, mall), record, receipt.amountIdr) ? null : 'over_allowance';
}
