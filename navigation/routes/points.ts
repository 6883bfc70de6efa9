import type { Route, Routes } from '../route';
import type { PointsParams } from '../types';

export const pointsTab: Route = {
  load: async () => (await import('../../screens/points/PointsScreen')).PointsScreen,
  title: t => t('nav.points'),
  path: 'points',
  needs: 'member',
};

export const pointsRoutes: Routes<PointsParams> = {
  Dashboard: {
    load: async () => (await import('../../screens/points/DashboardScreen')).DashboardScreen,
    title: t => t('nav.dashboard'),
    path: 'dashboard',
    needs: 'member',
  },
  PointsExpiry: {
    load: async () => (await import('../../screens/points/ExpiryScreen')).ExpiryScreen,
    title: t => t('points.expiry.title'),
    path: 'points-expiry',
    needs: 'member',
  },
  HowPointsWork: {
    load: async () => (await import('../../screens/points/HowPointsWorkScreen')).HowPointsWorkScreen,
    title: t => t('points.how.title'),
    path: 'how-points-work',
  },
  StaffMembers: {
    load: async () => (await import('../../screens/points/StaffMembersScreen')).StaffMembersScreen,
    title: t => t('nav.staffMembers'),
    path: 'staff/members',
    needs: 'staff',
  },
  StaffMember: {
    load: async () => (await import('../../screens/points/StaffMemberScreen')).StaffMemberScreen,
    title: t => t('points.staff.member'),
    path: 'staff/members/:id',
    needs: 'staff',
  },
};
