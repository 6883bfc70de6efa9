import { rewardsApi, staffRewardsApi } from '../../domain/api/rewards';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

export const useRewards = (mallId: string) => usePagedResource(rewardsApi.list, { query: { mallId } });
export const useReachedLimits = (isSignedIn: boolean) => usePagedResource(rewardsApi.reachedLimits, isSignedIn ? {} : null).items;
export const useDrawEntries = () => usePagedResource(rewardsApi.entries, { query: {} });

export const useRedeemReward = () =>
  useAction(rewardsApi.redeem, { invalidates: staleAfter('points', 'rewards', 'vouchers', 'drawEntries') });

export const useStaffRewards = () => usePagedResource(staffRewardsApi.list, {});

export function useRewardWrites() {
  const write = { invalidates: staleAfter('rewards', 'voucherTemplates') };
  return {
    create: useAction(staffRewardsApi.create, write).run,
    update: useAction(staffRewardsApi.update, write).run,
    archive: useAction(staffRewardsApi.archive, write).run,
  };
}
