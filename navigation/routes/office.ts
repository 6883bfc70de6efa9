import type { Routes } from '../route';
import type { OfficeParams } from '../types';

export const officeRoutes: Routes<OfficeParams> = {
  StaffTeam: {
    load: async () => (await import('../../screens/office/TeamScreen')).TeamScreen,
    title: t => t('nav.staffTeam'),
    path: 'staff/team',
    needs: 'staff',
  },
  StaffReports: {
    load: async () => (await import('../../screens/reports/ReportsScreen')).ReportsScreen,
    title: t => t('nav.staffReports'),
    path: 'staff/reports',
    needs: 'staff',
  },
  StaffAudit: {
    load: async () => (await import('../../screens/reports/AuditScreen')).AuditScreen,
    title: t => t('nav.staffAudit'),
    path: 'staff/audit',
    needs: 'staff',
  },
  StaffConfirmations: {
    load: async () => (await import('../../screens/office/ConfirmationsScreen')).ConfirmationsScreen,
    title: t => t('nav.staffConfirmations'),
    path: 'staff/confirmations',
    needs: 'staff',
  },
  StaffMemberAccount: {
    load: async () => (await import('../../screens/office/MemberAccountScreen')).MemberAccountScreen,
    title: t => t('office.account.title'),
    path: 'staff/members/:id/account',
    needs: 'staff',
  },
};
