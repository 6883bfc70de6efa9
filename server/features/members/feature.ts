import type { Feature } from '../../platform/host/Feature';
import { forgetDeletedAccounts, linkEarlierAccounts } from './personLinks';

export const membersFeature: Feature = { start: linkEarlierAccounts, nightly: forgetDeletedAccounts };
