import type { Feature } from '../Feature';

export const profileFeature: Feature = {};
