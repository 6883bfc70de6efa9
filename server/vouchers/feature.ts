import type { Feature } from '../Feature';

export const vouchersFeature: Feature = {};
