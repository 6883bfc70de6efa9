import { and, eq, gt, min, ne, not, sql } from 'drizzle-orm';
import { addMs, DAY_MS } from '../../../domain/common/time';
import type { Context } from '../../platform/context/Context';
import { single } from '../../platform/database/Database';
import type { Metric } from '../../platform/host/Feature';
import { receipts } from './tables';

export async function claimMetrics({ db, now }: Context): Promise<Metric[]> {
  const { checked, automatic } = single(
    await db
      .select({
        checked: sql<number>`count(*)::int`,
        automatic: sql<number>`(count(*) filter (where ${eq(receipts.status, 'auto_approved')}))::int`,
      })
      .from(receipts)
      .where(and(gt(receipts.createdAt, addMs(now(), -DAY_MS)), ne(receipts.status, 'pending'), not(receipts.isRefused)))
  );
  const { oldest } = single(
    await db
      .select({ oldest: min(receipts.sentToReviewAt) })
      .from(receipts)
      .where(sql`${receipts.status} = 'in_review'`)
  );
  return [
    { name: 'claims_checked', help: 'Claims of the last 24 hours that have been read', samples: [{ value: checked }] },
    {
      name: 'claims_auto_approved_ratio',
      help: 'The share of them approved automatically',
      samples: checked ? [{ value: automatic / checked }] : [],
    },
    {
      name: 'review_age_seconds',
      help: 'How long the oldest claim in review has waited',
      samples: [{ value: oldest ? (+now() - +oldest) / 1_000 : 0 }],
    },
  ];
}
