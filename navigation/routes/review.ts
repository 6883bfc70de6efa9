import type { Routes } from '../route';
import type { ReviewParams } from '../types';

export const reviewRoutes: Routes<ReviewParams> = {
  ReviewDesk: {
    load: async () => (await import('../../screens/review/ReviewDeskScreen')).ReviewDeskScreen,
    title: t => t('nav.reviewDesk'),
    path: 'staff/review',
    needs: 'staff',
  },
};
