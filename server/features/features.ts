import type { Feature } from '../platform/host/Feature';
import { authFeature } from './auth/feature';
import { changesFeature } from './changes/feature';
import { confirmationsFeature } from './confirmations/feature';
import { eventsFeature } from './events/feature';
import { historyFeature } from './history/feature';
import { mallsFeature } from './malls/feature';
import { membersFeature } from './members/feature';
import { notificationsFeature } from './notifications/feature';
import { oversightFeature } from './oversight/feature';
import { pointsFeature } from './points/feature';
import { policiesFeature } from './policies/feature';
import { profileFeature } from './profile/feature';
import { promosFeature } from './promos/feature';
import { receiptsFeature } from './receipts/feature';
import { reportsFeature } from './reports/feature';
import { reviewFeature } from './review/feature';
import { rewardsFeature } from './rewards/feature';
import { supportFeature } from './support/feature';
import { systemFeature } from './system/feature';
import { teamFeature } from './team/feature';
import { tillsFeature } from './tills/feature';
import { vouchersFeature } from './vouchers/feature';

export const FEATURES: Feature[] = [
  mallsFeature,
  membersFeature,
  policiesFeature,
  authFeature,
  teamFeature,
  notificationsFeature,
  eventsFeature,
  vouchersFeature,
  pointsFeature,
  promosFeature,
  tillsFeature,
  receiptsFeature,
  rewardsFeature,
  historyFeature,
  reviewFeature,
  oversightFeature,
  supportFeature,
  profileFeature,
  confirmationsFeature,
  reportsFeature,
  changesFeature,
  systemFeature,
];
