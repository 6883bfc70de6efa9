import { confirmationsApi } from '../../domain/api/confirmations';
import type { Endpoint } from '../../domain/api/endpoint';
import { eventsApi } from '../../domain/api/events';
import { mallsApi, staffTenantsApi } from '../../domain/api/malls';
import { membersApi } from '../../domain/api/members';
import { notificationsApi } from '../../domain/api/notifications';
import { oversightApi } from '../../domain/api/oversight';
import { pointsApi } from '../../domain/api/points';
import { profileApi } from '../../domain/api/profile';
import { promosApi, staffPromosApi } from '../../domain/api/promos';
import { receiptsApi } from '../../domain/api/receipts';
import { todayApi } from '../../domain/api/reports';
import { reviewApi } from '../../domain/api/review';
import { rewardsApi, staffRewardsApi } from '../../domain/api/rewards';
import { supportApi } from '../../domain/api/support';
import { teamApi } from '../../domain/api/team';
import { tillsApi } from '../../domain/api/tills';
import { vouchersApi } from '../../domain/api/vouchers';
import { invalidate } from './resources';

/** A promo shows its tenant, its voucher, what the member has collected and the points that its tier still needs. */
const promoViews = [promosApi.list, promosApi.get, promosApi.prospects];
const rewardLists = [rewardsApi.list, rewardsApi.reachedLimits, staffRewardsApi.list];
/** The dashboard and what deleting the account would lose: both count points and vouchers. */
const holdings = [pointsApi.dashboard, profileApi.deletionLosses];
const memberLedgers = [pointsApi.findMembers, pointsApi.member, pointsApi.memberHistory, reviewApi.get];
const voucherCounts = [vouchersApi.uses, vouchersApi.templates, staffPromosApi.list, staffPromosApi.get, staffPromosApi.results];

/** For each thing that can change, every read that shows it. */
const SHOWN_BY = {
  // The signed-in member's own.
  profile: [membersApi.me],
  points: [membersApi.me, pointsApi.summary, pointsApi.history, ...holdings, ...promoViews, ...memberLedgers],
  // A claim can win a voucher.
  claims: [vouchersApi.mine, receiptsApi.list, receiptsApi.dailyQuota, pointsApi.summary, pointsApi.history, pointsApi.dashboard],
  vouchers: [vouchersApi.mine, vouchersApi.get, ...holdings, ...promoViews, ...voucherCounts],
  drawEntries: [rewardsApi.entries, profileApi.deletionLosses],
  inbox: [notificationsApi.inbox],

  // Other members', as staff see them.
  memberLedgers,
  reviews: [reviewApi.queue, reviewApi.decided, reviewApi.summary, reviewApi.get, oversightApi.unseen, todayApi.get],
  voucherCounts,
  peopleToCheck: [oversightApi.worthALook],
  confirmations: [confirmationsApi.list],
  team: [teamApi.list, membersApi.me],

  // Shared by members and staff.
  tickets: [supportApi.mine, supportApi.get, supportApi.queue, supportApi.getAsStaff, todayApi.get],
  tenants: [mallsApi.tenants, staffTenantsApi.list, tillsApi.standings, ...promoViews],
  tills: [tillsApi.standings, tillsApi.ofTenant],
  events: [eventsApi.list, eventsApi.get],
  promos: [staffPromosApi.list, staffPromosApi.get, staffPromosApi.results, ...promoViews],
  rewards: [...rewardLists, rewardsApi.entries],
  voucherTemplates: [vouchersApi.templates, staffPromosApi.estimate, ...promoViews, ...rewardLists],
} satisfies Record<string, Endpoint[]>;

export type Change = keyof typeof SHOWN_BY;

export const staleAfter = (...changes: Change[]): Endpoint[] => changes.flatMap((change): Endpoint[] => SHOWN_BY[change]);

/** For a change that no `useAction` made, such as the server's decision on a claim. */
export const renewAfter = (...changes: Change[]) => invalidate(...staleAfter(...changes));
