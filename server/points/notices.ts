import { inArray } from 'drizzle-orm';
import { groupDigits } from '../../domain/money';
import { type Tier, TIER_THRESHOLDS, TIERS } from '../../domain/points';
import type { Database } from '../database/Database';
import { members } from '../members/tables';
import { type Message, notifyAll } from '../notifications/notify';
import type { Account } from './Account';

const TIER_NAMES: Record<Tier, string> = { silver: 'Silver', gold: 'Gold', platinum: 'Platinum' };

const ABOUT_POINTS = { kind: 'news', targetType: 'points', targetId: 'points' } as const;

function tierNews(from: Tier, to: Tier): Pick<Message, 'title' | 'body'> {
  const name = TIER_NAMES[to];
  const threshold = groupDigits(Math.max(TIER_THRESHOLDS[from], TIER_THRESHOLDS[to]));
  if (TIER_THRESHOLDS[to] > TIER_THRESHOLDS[from]) {
    return {
      title: { en: `Welcome to ${name}`, id: `Selamat, Anda kini ${name}` },
      body: {
        en: `You have earned ${threshold} points or more in the last 12 months.`,
        id: `Anda telah mengumpulkan sedikitnya ${threshold} poin dalam 12 bulan terakhir.`,
      },
    };
  }
  return {
    title: { en: `Your tier is now ${name}`, id: `Level Anda kini ${name}` },
    body: {
      en: `${TIER_NAMES[from]} needs ${threshold} points from receipts in 12 months. Scan your receipts to get it back.`,
      id: `${TIER_NAMES[from]} memerlukan ${threshold} poin dari struk dalam 12 bulan. Pindai struk Anda untuk meraihnya lagi.`,
    },
  };
}

export async function announceTiers(tx: Database, accounts: Account[], sentAt: Date): Promise<void> {
  const moved = accounts.filter(account => account.storedTier !== account.standing.tier);
  for (const from of TIERS) {
    for (const to of TIERS) {
      const ids = moved.filter(account => account.storedTier === from && account.standing.tier === to).map(account => account.memberId);
      if (ids.length === 0) continue;
      const occasion = `tier:${to}:${sentAt.toISOString()}`;
      await notifyAll(tx, inArray(members.id, ids), { ...ABOUT_POINTS, ...tierNews(from, to), occasion, sentAt });
    }
  }
}
