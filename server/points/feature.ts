import type { Feature } from '../Feature';

export const pointsFeature: Feature = {};
