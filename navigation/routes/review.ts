import type { Routes } from '../route';
import type { ReviewParams } from '../types';

export const reviewRoutes: Routes<ReviewParams> = {
  ReviewDesk: {
    load: async () => (await import('../../screens/review/ReviewDeskScreen')).ReviewDeskScreen,
    title: t => t('nav.reviewDesk'),
    path: 'staff/review',
    needs: 'staff',
  },
  WorthALook: {
    load: async () => (await import('../../screens/oversight/WorthALookScreen')).WorthALookScreen,
    title: t => t('nav.worthALook'),
    path: 'staff/worth-a-look',
    needs: 'staff',
  },
  StaffPerson: {
    load: async () => (await import('../../screens/oversight/StaffPersonScreen')).StaffPersonScreen,
    title: t => t('oversight.title'),
    path: 'staff/people/:id',
    needs: 'staff',
  },
};
