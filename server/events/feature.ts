import type { Feature } from '../Feature';

export const eventsFeature: Feature = {};
