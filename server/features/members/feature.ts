import type { Feature } from '../../platform/host/Feature';
import { forgetDeletedAccounts, linkEarlierAccounts } from './personLinks';
import { eraseSuspensionReason } from './suspension';

export const membersFeature: Feature = { start: linkEarlierAccounts, nightly: forgetDeletedAccounts, erase: eraseSuspensionReason };
