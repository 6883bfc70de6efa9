import { and, eq, inArray, isNotNull, isNull, lt, notInArray, or, type SQL, sql } from 'drizzle-orm';
import { instantAt } from '../../../domain/common/time';
import { isInAudience } from '../../../domain/promos/audience';
import { isBudgetGone, isEndingSoon } from '../../../domain/promos/promo';
import { type Context, todayOf } from '../../platform/context/Context';
import { anyRow } from '../../platform/database/Database';
import type { Job } from '../../platform/jobs/Job';
import { followsAnyOf, type MemberStep, memberSteps } from '../members/audience';
import { members } from '../members/tables';
import { type Message, notifyAll } from '../notifications/notify';
import { hasReached } from '../points/standing';
import { vouchers, type VoucherTemplateRow, voucherTemplates } from '../vouchers/tables';
import { inStatus } from '../vouchers/wallet';
import { shoppersWhere } from './shoppers';
import { type PromoRow, promos } from './tables';
import { runningFor } from './visibility';

const EXCERPT_LENGTH = 140;
const AUDIENCES_HEAR_AT = '09:00';

export const occasionOf = (promoId: string) => `promo:${promoId}`;

function canCollectOrUse(ctx: Context, template: VoucherTemplateRow, inStep: SQL | undefined): SQL | undefined {
  const holders = (condition?: SQL) =>
    ctx.db
      .select({ id: vouchers.memberId })
      .from(vouchers)
      .where(and(eq(vouchers.templateId, template.id), isNull(vouchers.voidedAt), inStep, condition));
  const canUse = inArray(members.id, holders(inStatus('active', ctx.now())));
  if (template.issued >= template.totalLimit) return canUse;
  const atTheirLimit = holders()
    .groupBy(vouchers.memberId)
    .having(sql`count(*) >= ${template.perMemberLimit}`);
  return or(notInArray(members.id, atTheirLimit), canUse);
}

async function inItsAudience(ctx: Context, { audience }: PromoRow, among: SQL | undefined): Promise<SQL | undefined> {
  if (!audience) return among;
  const today = todayOf(ctx);
  const fitting = (await shoppersWhere(ctx, among, audience)).filter(({ shopper }) => isInAudience({ audience }, shopper, today));
  return sql`${members.id} = any(${sql.param(fitting.map(({ id }) => id))}::uuid[])`;
}

export function announcementOf(promo: PromoRow, now: Date): Message {
  const characters = [...promo.body.replace(/\s+/g, ' ')];
  const excerpt = characters.length > EXCERPT_LENGTH ? `${characters.slice(0, EXCERPT_LENGTH).join('').trimEnd()}…` : characters.join('');
  return {
    kind: 'promo',
    occasion: occasionOf(promo.id),
    notice: { code: isEndingSoon(promo, now) ? 'promo_ending' : 'promo_new', values: { title: promo.title, excerpt } },
    targetType: 'promo',
    targetId: promo.id,
    sentAt: now,
  };
}

/** Announces to one step's members. False when the promo was withdrawn meanwhile, or has spent its budget. */
async function announceStep(ctx: Context, promoId: string, inStep: MemberStep): Promise<boolean> {
  const [running] = await ctx.db
    .select({ promo: promos, template: voucherTemplates })
    .from(promos)
    .leftJoin(voucherTemplates, eq(voucherTemplates.id, promos.voucherTemplateId))
    .where(and(eq(promos.id, promoId), runningFor('member', ctx.now())));
  if (!running) return false;
  const { promo, template } = running;
  if (isBudgetGone(promo)) return false;

  const audience = and(
    await inItsAudience(ctx, promo, and(inStep(members.id), followsAnyOf(promo.mallIds))),
    promo.minTier ? hasReached(ctx, promo.minTier) : undefined,
    template ? canCollectOrUse(ctx, template, inStep(vouchers.memberId)) : undefined
  );
  await notifyAll(ctx.db, audience, announcementOf(promo, ctx.now()));
  return true;
}

export const announceJob: Job<{ promoId: string }> = {
  name: 'announce-promo',
  timeoutSeconds: 300,
  async run(ctx, { promoId }) {
    for await (const inStep of memberSteps(ctx.db)) if (!(await announceStep(ctx, promoId, inStep))) return;
  },
};

/** Members enter an audience as the days pass, so its promo goes out again each morning, to those who have not heard of it. */
function isDue(ctx: Context): SQL | undefined {
  const morning = instantAt(todayOf(ctx), AUDIENCES_HEAR_AT, ctx.programme.timeZone);
  return or(
    isNull(promos.announcedAt),
    morning <= ctx.now() ? and(isNotNull(promos.audience), lt(promos.announcedAt, morning)) : undefined
  );
}

const toAnnounce = (ctx: Context) => and(isDue(ctx), runningFor('member', ctx.now()));

export const hasAnnouncements = (ctx: Context) => anyRow(promos, toAnnounce(ctx));

/** Marks the promos that have begun, and enqueues their jobs in the same transaction. */
export async function enqueueAnnouncements(ctx: Context): Promise<void> {
  const now = ctx.now();
  const begun = await ctx.db.transaction(async tx => {
    // One that is paying a bonus is left to the next sweep, which keeps the two from waiting for each other.
    const due = tx.select({ id: promos.id }).from(promos).where(toAnnounce(ctx)).for('no key update', { skipLocked: true });
    const marked = await tx.update(promos).set({ announcedAt: now }).where(inArray(promos.id, due)).returning({ promoId: promos.id });
    for (const data of marked) await ctx.jobs.enqueue(tx, announceJob, data);
    return marked;
  });
  if (begun.length > 0) ctx.jobs.wake(announceJob);
}
