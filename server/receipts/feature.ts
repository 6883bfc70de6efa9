import type { Feature } from '../Feature';

export const receiptsFeature: Feature = {};
