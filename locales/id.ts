import { account } from './id/account';
import { claims } from './id/claims';
import { common, nav, validation } from './id/common';
import { directory } from './id/directory';
import { events } from './id/events';
import { notifications } from './id/notifications';
import { office } from './id/office';
import { oversight } from './id/oversight';
import { points } from './id/points';
import { profile } from './id/profile';
import { promos } from './id/promos';
import { reports } from './id/reports';
import { review } from './id/review';
import { rewards } from './id/rewards';
import { support } from './id/support';
import { tills } from './id/tills';
import { vouchers } from './id/vouchers';

export const id = {
  common,
  nav,
  validation,
  account,
  claims,
  review,
  oversight,
  tills,
  office,
  points,
  promos,
  vouchers,
  notifications,
  rewards,
  directory,
  events,
  support,
  profile,
  reports,
};
