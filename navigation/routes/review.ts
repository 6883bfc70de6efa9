import type { Routes } from '../route';

export type ReviewParams = {
  /** With an id, that claim opens first. */
  ReviewDesk: { id?: string } | undefined;
};

export const reviewRoutes: Routes<ReviewParams> = {
  ReviewDesk: {
    load: async () => (await import('../../screens/review/ReviewDeskScreen')).ReviewDeskScreen,
    title: t => t('nav.reviewDesk'),
    path: 'staff/review',
    needs: 'staff',
  },
};
