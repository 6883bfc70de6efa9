import type { Feature } from '../Feature';

export const promosFeature: Feature = {};
