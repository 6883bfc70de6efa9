import type { Feature } from '../platform/host/Feature';
import { idempotencyFeature } from '../platform/idempotency/keys';
import { authFeature } from './auth/feature';
import { eventsFeature } from './events/feature';
import { mallsFeature } from './malls/feature';
import { membersFeature } from './members/feature';
import { notificationsFeature } from './notifications/feature';
import { pointsFeature } from './points/feature';
import { profileFeature } from './profile/feature';
import { promosFeature } from './promos/feature';
import { receiptsFeature } from './receipts/feature';
import { reviewFeature } from './review/feature';
import { rewardsFeature } from './rewards/feature';
import { supportFeature } from './support/feature';
import { vouchersFeature } from './vouchers/feature';

export const FEATURES: Feature[] = [
  authFeature,
  mallsFeature,
  membersFeature,
  vouchersFeature,
  promosFeature,
  rewardsFeature,
  pointsFeature,
  receiptsFeature,
  reviewFeature,
  eventsFeature,
  supportFeature,
  notificationsFeature,
  profileFeature,
  idempotencyFeature,
];
