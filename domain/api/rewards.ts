import { z } from 'zod';
import {
  drawEntrySchema,
  reachedLimitSchema,
  redeemedSchema,
  rewardChangesSchema,
  rewardInputSchema,
  rewardSchema,
} from '../rewards/reward';
import { endpoint } from './endpoint';
import { doneSchema, idParams, listOf, mallQuery, pageQuery } from './schemas';

export const rewardsApi = {
  list: endpoint({
    method: 'GET',
    path: '/rewards',
    access: 'public',
    summary: 'The rewards on offer now, sold out or not, cheapest first, in one page',
    query: mallQuery,
    response: listOf(rewardSchema),
  }),
  reachedLimits: endpoint({
    method: 'GET',
    path: '/me/reward-limits',
    access: 'member',
    summary: 'The rewards on offer of which the member has had as many as one member may, in one page',
    response: listOf(reachedLimitSchema),
  }),
  redeem: endpoint({
    method: 'POST',
    path: '/rewards/:id/redeem',
    access: 'member',
    summary: 'Spend points on a reward. With `costPoints`, it is refused unless that is still its cost',
    params: idParams,
    query: z.object({ costPoints: z.coerce.number<number>().int().optional() }),
    response: redeemedSchema,
  }),
  entries: endpoint({
    method: 'GET',
    path: '/me/draw-entries',
    access: 'member',
    summary: "The member's draw entries, newest first",
    query: pageQuery,
    response: listOf(drawEntrySchema),
  }),
};

const onRewards = { access: 'staff', needs: 'rewards.edit', path: '/staff/rewards' } as const;
const onOneReward = { access: 'staff', needs: 'rewards.edit', path: '/staff/rewards/:id', params: idParams } as const;

export const staffRewardsApi = {
  list: endpoint({
    ...onRewards,
    method: 'GET',
    summary: 'The rewards that the caller may edit, the last to end first, in one page',
    response: listOf(rewardSchema),
  }),
  create: endpoint({ ...onRewards, method: 'POST', summary: 'Create a reward', body: rewardInputSchema, response: rewardSchema }),
  update: endpoint({ ...onOneReward, method: 'PATCH', summary: 'Change a reward', body: rewardChangesSchema, response: rewardSchema }),
  archive: endpoint({
    ...onOneReward,
    method: 'DELETE',
    summary: 'Archive a reward, which hides it from everyone. Its vouchers and entries stay valid',
    response: doneSchema,
  }),
};
