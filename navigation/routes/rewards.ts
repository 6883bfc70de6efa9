import type { Routes } from '../route';
import { unbuilt } from './unbuilt';

export type RewardsParams = {
  Rewards: undefined;
  DrawEntries: undefined;
  StaffRewards: undefined;
};

export const rewardsRoutes: Routes<RewardsParams> = {
  Rewards: { load: unbuilt, title: t => t('nav.rewards'), path: 'rewards' },
  DrawEntries: { load: unbuilt, title: t => t('nav.drawEntries'), path: 'draw-entries', needs: 'member' },
  StaffRewards: { load: unbuilt, title: t => t('nav.staffRewards'), path: 'staff/rewards', needs: 'staff' },
};
