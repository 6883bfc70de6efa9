import type { Routes } from '../route';
import type { EventsParams } from '../types';

export const eventsRoutes: Routes<EventsParams> = {
  Events: {
    load: async () => (await import('../../screens/events/EventsScreen')).EventsScreen,
    title: t => t('nav.events'),
    path: 'events',
  },
  EventDetail: {
    load: async () => (await import('../../screens/events/EventDetailScreen')).EventDetailScreen,
    title: t => t('nav.event'),
    path: 'events/:id',
  },
  StaffEvents: {
    load: async () => (await import('../../screens/events/staff/StaffEventsScreen')).StaffEventsScreen,
    title: t => t('nav.staffEvents'),
    path: 'staff/events',
    needs: 'staff',
  },
};
