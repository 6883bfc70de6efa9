import type { Routes } from '../route';
import type { TillsParams } from '../types';

export const tillsRoutes: Routes<TillsParams> = {
  StaffAllTills: {
    load: async () => (await import('../../screens/tills/AllTillsScreen')).AllTillsScreen,
    title: t => t('nav.tills'),
    path: 'staff/tills',
    needs: 'staff',
  },
  StaffTills: {
    load: async () => (await import('../../screens/tills/TillsScreen')).TillsScreen,
    title: t => t('nav.tills'),
    path: 'staff/tenants/:id/tills',
    needs: 'staff',
  },
  StaffSpecimen: {
    load: async () => (await import('../../screens/tills/SpecimenScreen')).SpecimenScreen,
    title: t => t('nav.specimen'),
    path: 'staff/tenants/:id/specimen',
    needs: 'staff',
  },
};
