import type { Routes } from '../route';
import type { RewardsParams } from '../types';

export const rewardsRoutes: Routes<RewardsParams> = {
  Rewards: {
    load: async () => (await import('../../screens/rewards/RewardsScreen')).RewardsScreen,
    title: t => t('nav.rewards'),
    path: 'rewards',
  },
  DrawEntries: {
    load: async () => (await import('../../screens/rewards/DrawEntriesScreen')).DrawEntriesScreen,
    title: t => t('nav.drawEntries'),
    path: 'draw-entries',
    needs: 'member',
  },
  StaffRewards: {
    load: async () => (await import('../../screens/rewards/staff/StaffRewardsScreen')).StaffRewardsScreen,
    title: t => t('nav.staffRewards'),
    path: 'staff/rewards',
    needs: 'staff',
  },
};
