import type { Feature } from '../Feature';

export const notificationsFeature: Feature = {};
