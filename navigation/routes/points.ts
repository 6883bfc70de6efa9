import type { Route, Routes } from '../route';
import { unbuilt } from './unbuilt';

export type PointsParams = {
  Dashboard: undefined;
  StaffMembers: undefined;
};

export const pointsTab: Route = { load: unbuilt, title: t => t('nav.points'), path: 'points', needs: 'member' };

export const pointsRoutes: Routes<PointsParams> = {
  Dashboard: { load: unbuilt, title: t => t('nav.dashboard'), path: 'dashboard', needs: 'member' },
  StaffMembers: { load: unbuilt, title: t => t('nav.staffMembers'), path: 'staff/members', needs: 'staff' },
};
