import type { Routes } from '../route';
import { unbuilt } from './unbuilt';

export type ReviewParams = {
  ReviewDesk: undefined;
};

export const reviewRoutes: Routes<ReviewParams> = {
  ReviewDesk: { load: unbuilt, title: t => t('nav.reviewDesk'), path: 'staff/review', needs: 'staff' },
};
