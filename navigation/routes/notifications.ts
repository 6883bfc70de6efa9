import type { Routes } from '../route';
import type { NotificationsParams } from '../types';

export const notificationsRoutes: Routes<NotificationsParams> = {
  Inbox: {
    load: async () => (await import('../../screens/notifications/InboxScreen')).InboxScreen,
    title: t => t('nav.inbox'),
    path: 'inbox',
    needs: 'member',
  },
  StaffNews: {
    load: async () => (await import('../../screens/notifications/StaffNewsScreen')).StaffNewsScreen,
    title: t => t('nav.staffNews'),
    path: 'staff/news',
    needs: 'staff',
  },
};
