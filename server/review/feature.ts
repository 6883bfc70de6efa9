import type { Feature } from '../Feature';

export const reviewFeature: Feature = {};
