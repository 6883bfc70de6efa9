import type { Feature } from '../Feature';

export const rewardsFeature: Feature = {};
