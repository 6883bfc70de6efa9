import dayjs from 'dayjs';
import 'dayjs/locale/id';
import { inArray, sql } from 'drizzle-orm';
import type { Language } from '../../../domain/common/language';
import { groupDigits } from '../../../domain/common/money';
import { thresholdOf, type Tier, TIERS } from '../../../domain/points/tiers';
import type { TierThresholds } from '../../../domain/programme/limits';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { members } from '../members/tables';
import { type Message, notifyAll } from '../notifications/notify';
import type { Account } from './Account';

const TIER_NAMES: Record<Tier, string> = { silver: 'Silver', gold: 'Gold', platinum: 'Platinum' };

const ABOUT_POINTS = { kind: 'news', targetType: 'points', targetId: 'points' } as const;

function tierNews(from: Tier, to: Tier, thresholds: TierThresholds): Pick<Message, 'title' | 'body'> {
  const name = TIER_NAMES[to];
  const threshold = Math.max(thresholdOf(from, thresholds), thresholdOf(to, thresholds));
  const figure = { en: threshold.toLocaleString('en'), id: groupDigits(threshold) };
  if (thresholdOf(to, thresholds) > thresholdOf(from, thresholds)) {
    return {
      title: { en: `Welcome to ${name}`, id: `Selamat, Anda kini ${name}` },
      body: {
        en: `You have earned ${figure.en} points or more in the last 12 months.`,
        id: `Anda telah mengumpulkan sedikitnya ${figure.id} poin dalam 12 bulan terakhir.`,
      },
    };
  }
  return {
    title: { en: `Your tier is now ${name}`, id: `Level Anda kini ${name}` },
    body: {
      en: `${TIER_NAMES[from]} needs ${figure.en} points from receipts in 12 months. Scan your receipts to get it back.`,
      id: `${TIER_NAMES[from]} memerlukan ${figure.id} poin dari struk dalam 12 bulan. Pindai struk Anda untuk meraihnya lagi.`,
    },
  };
}

export async function announceTiers(tx: Database, ctx: Context, accounts: Account[]): Promise<void> {
  const sentAt = ctx.now();
  const moved = accounts.filter(account => account.storedTier !== account.standing.tier);
  for (const from of TIERS) {
    for (const to of TIERS) {
      const ids = moved.filter(account => account.storedTier === from && account.standing.tier === to).map(account => account.memberId);
      if (ids.length === 0) continue;
      const occasion = `tier:${to}:${sentAt.toISOString()}`;
      await notifyAll(tx, inArray(members.id, ids), {
        ...ABOUT_POINTS,
        ...tierNews(from, to, ctx.programme.limits.tierThresholds),
        occasion,
        sentAt,
      });
    }
  }
}

/** Tells each member how many of their points are usable only through that day. */
export async function announceExpiry(
  tx: Database,
  ctx: Context,
  lastUsableOn: string,
  expiring: { memberId: string; points: number }[]
): Promise<void> {
  const [pointsByMember, sentAt] = [new Map(expiring.map(({ memberId, points }) => [memberId, points])), ctx.now()];
  const figures = Object.fromEntries([...pointsByMember].map(([memberId, points]) => [memberId, groupDigits(points)]));
  const points = sql`(${JSON.stringify(figures)}::text::jsonb ->> ${members.id}::text)`;
  const day = (language: Language) => dayjs(lastUsableOn).locale(language).format('D MMMM YYYY');
  await notifyAll(tx, inArray(members.id, [...pointsByMember.keys()]), {
    ...ABOUT_POINTS,
    occasion: `points-expiry:${lastUsableOn}`,
    title: {
      en: sql`replace(${points}, '.', ',') || ' of your points will expire soon'`,
      id: sql`${points} || ' poin Anda segera hangus'`,
    },
    body: { en: `Redeem them by ${day('en')}.`, id: `Tukarkan paling lambat ${day('id')}.` },
    sentAt,
  });
}
