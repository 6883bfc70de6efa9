import type { Feature } from '../Feature';

export const supportFeature: Feature = {};
