import { membersApi } from '../../domain/api/members';
import { pointsApi } from '../../domain/api/points';
import { rewardsApi, staffRewardsApi } from '../../domain/api/rewards';
import { vouchersApi } from '../../domain/api/vouchers';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

export const useRewards = (mallId: string) => usePagedResource(rewardsApi.list, { query: { mallId } });
export const useDrawEntries = () => usePagedResource(rewardsApi.entries, { query: {} });

const POINTS = [membersApi.me, pointsApi.summary, pointsApi.history, pointsApi.dashboard];

export const useRedeemReward = () =>
  useAction(rewardsApi.redeem, { isIdempotent: true, invalidates: [...POINTS, rewardsApi.list, rewardsApi.entries, vouchersApi.mine] });

export const useStaffRewards = () => usePagedResource(staffRewardsApi.list, {});

export function useRewardWrites() {
  const write = { isIdempotent: true, invalidates: [staffRewardsApi.list, rewardsApi.list, vouchersApi.templates] };
  return {
    create: useAction(staffRewardsApi.create, write).run,
    update: useAction(staffRewardsApi.update, write).run,
    archive: useAction(staffRewardsApi.archive, write).run,
  };
}
