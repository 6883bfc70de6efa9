import { inArray } from 'drizzle-orm';
import { thresholdOf, type Tier, TIERS } from '../../../domain/points/tiers';
import type { TierThresholds } from '../../../domain/programme/limits';
import type { Notice } from '../../../locales/server/notices';
import type { Context } from '../../platform/context/Context';
import type { Database } from '../../platform/database/Database';
import { members } from '../members/tables';
import { notifyAll, notifyEach } from '../notifications/notify';
import type { Account } from './Account';

const ABOUT_POINTS = { kind: 'news', targetType: 'points', targetId: 'points' } as const;

function tierNews(from: Tier, to: Tier, thresholds: TierThresholds): Notice {
  if (TIERS.indexOf(to) > TIERS.indexOf(from)) return { code: 'tier_gained', values: { tier: to, threshold: thresholdOf(to, thresholds) } };
  return { code: 'tier_lost', values: { from, to, threshold: thresholdOf(from, thresholds) } };
}

export async function announceTiers(tx: Database, ctx: Context, accounts: Account[]): Promise<void> {
  const sentAt = ctx.now();
  const moved = accounts.filter(account => account.storedTier !== account.standing.tier);
  for (const from of TIERS) {
    for (const to of TIERS) {
      const ids = moved.filter(account => account.storedTier === from && account.standing.tier === to).map(account => account.memberId);
      if (ids.length === 0) continue;
      const occasion = `tier:${to}:${sentAt.toISOString()}`;
      const notice = tierNews(from, to, ctx.programme.limits.tierThresholds);
      await notifyAll(tx, inArray(members.id, ids), { ...ABOUT_POINTS, notice, occasion, sentAt });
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
  const noticeOf = (points: number): Notice => ({ code: 'points_expiring', values: { points, lastUsableOn } });
  const notices = Object.fromEntries(expiring.map(({ memberId, points }) => [memberId, noticeOf(points)]));
  await notifyEach(tx, notices, { ...ABOUT_POINTS, occasion: `points-expiry:${lastUsableOn}`, sentAt: ctx.now() });
}
