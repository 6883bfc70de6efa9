import type { Routes } from '../route';
import { unbuilt } from './unbuilt';

export type NotificationsParams = {
  Inbox: undefined;
  StaffNews: undefined;
};

export const notificationsRoutes: Routes<NotificationsParams> = {
  Inbox: { load: unbuilt, title: t => t('nav.inbox'), path: 'inbox', needs: 'member' },
  StaffNews: { load: unbuilt, title: t => t('nav.staffNews'), path: 'staff/news', needs: 'staff' },
};
