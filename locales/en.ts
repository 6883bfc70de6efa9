import { account } from './en/account';
import { claims } from './en/claims';
import { common, nav, validation } from './en/common';
import { directory } from './en/directory';
import { events } from './en/events';
import { notifications } from './en/notifications';
import { office } from './en/office';
import { oversight } from './en/oversight';
import { points } from './en/points';
import { profile } from './en/profile';
import { promos } from './en/promos';
import { reports } from './en/reports';
import { review } from './en/review';
import { rewards } from './en/rewards';
import { support } from './en/support';
import { tills } from './en/tills';
import { vouchers } from './en/vouchers';

export const en = {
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
