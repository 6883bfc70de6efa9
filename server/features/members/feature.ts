import type { Feature } from '../../platform/host/Feature';
import { forgetOldLinks, linkEarlierAccounts } from './personLinks';
import { eraseSuspensionReason } from './suspension';

export const membersFeature: Feature = { start: linkEarlierAccounts, prune: forgetOldLinks, erase: eraseSuspensionReason };
