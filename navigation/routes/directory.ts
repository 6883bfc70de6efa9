import type { Routes } from '../route';
import { unbuilt } from './unbuilt';

export type DirectoryParams = {
  Directory: undefined;
  TenantDetail: { id: string };
  FloorPlan: { nodeId?: string } | undefined;
  StaffTenants: undefined;
};

export const directoryRoutes: Routes<DirectoryParams> = {
  Directory: { load: unbuilt, title: t => t('nav.directory'), path: 'directory' },
  TenantDetail: { load: unbuilt, title: t => t('nav.tenant'), path: 'tenants/:id' },
  FloorPlan: { load: unbuilt, title: t => t('nav.floorPlan'), path: 'floor-plan' },
  StaffTenants: { load: unbuilt, title: t => t('nav.staffTenants'), path: 'staff/tenants', needs: 'staff' },
};
