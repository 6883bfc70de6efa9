import { rewardsApi, staffRewardsApi } from '../../../domain/api/rewards';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { listReachedLimits, listRewards, listStaffRewards } from './catalog';
import { archiveReward, createReward, updateReward } from './edit';
import { listEntries, voidEntries } from './entries';
import { numbered, redeemReward } from './redeem';
import { rewards } from './tables';
import { verifyRewards } from './verify';

export const rewardsFeature: Feature = {
  routes(router, ctx) {
    router.handle(rewardsApi.list, async ({ query }) => wholeList(await listRewards(ctx, query.mallId)));
    router.handle(rewardsApi.reachedLimits, async ({ caller }) => wholeList(await listReachedLimits(ctx, caller.id)));
    router.handle(rewardsApi.redeem, async ({ caller, params, query, transact }) =>
      numbered(ctx.db, await transact(tx => redeemReward(tx, ctx, caller.id, params.id, query.costPoints)))
    );
    router.handle(rewardsApi.entries, ({ caller, query }) => listEntries(ctx.db, caller.id, query));

    router.handle(staffRewardsApi.list, async ({ caller }) => wholeList(await listStaffRewards(ctx, caller)));
    router.handle(staffRewardsApi.create, ({ caller, body, transact }) => transact(tx => createReward(tx, ctx, caller, body)));
    router.handle(staffRewardsApi.update, ({ caller, params, body, transact }) =>
      transact(tx => updateReward(tx, ctx, caller, params.id, body))
    );
    router.handle(staffRewardsApi.archive, ({ caller, params, transact }) => transact(tx => archiveReward(tx, ctx, caller, params.id)));
  },
  async erase(tx, memberId) {
    await voidEntries(tx, memberId);
    return [];
  },
  verify: verifyRewards,
  media: { reward: async () => 'public' },
  artwork: async db => (await db.selectDistinct({ key: rewards.imageKey }).from(rewards)).map(({ key }) => key),
};
