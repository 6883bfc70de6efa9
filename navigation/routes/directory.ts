import type { Routes } from '../route';
import type { DirectoryParams } from '../types';

export const directoryRoutes: Routes<DirectoryParams> = {
  Directory: {
    load: async () => (await import('../../screens/directory/DirectoryScreen')).DirectoryScreen,
    title: t => t('nav.directory'),
    path: 'directory',
  },
  TenantDetail: {
    load: async () => (await import('../../screens/directory/TenantDetailScreen')).TenantDetailScreen,
    title: t => t('nav.tenant'),
    path: 'tenants/:id',
  },
  FloorPlan: {
    load: async () => (await import('../../screens/directory/FloorPlanScreen')).FloorPlanScreen,
    title: t => t('nav.floorPlan'),
    path: 'floor-plan',
  },
  MallInfo: {
    load: async () => (await import('../../screens/directory/MallInfoScreen')).MallInfoScreen,
    title: t => t('nav.mallInfo'),
    path: 'mall',
  },
  StaffTenants: {
    load: async () => (await import('../../screens/directory/staff/StaffTenantsScreen')).StaffTenantsScreen,
    title: t => t('nav.staffTenants'),
    path: 'staff/tenants',
    needs: 'staff',
  },
  StaffTenant: {
    load: async () => (await import('../../screens/directory/staff/StaffTenantScreen')).StaffTenantScreen,
    title: t => t('nav.tenant'),
    path: 'staff/tenants/edit',
    needs: 'staff',
  },
};
