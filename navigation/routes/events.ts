import type { Routes } from '../route';
import { unbuilt } from './unbuilt';

export type EventsParams = {
  Events: undefined;
  EventDetail: { id: string };
  StaffEvents: undefined;
};

export const eventsRoutes: Routes<EventsParams> = {
  Events: { load: unbuilt, title: t => t('nav.events'), path: 'events' },
  EventDetail: { load: unbuilt, title: t => t('nav.event'), path: 'events/:id' },
  StaffEvents: { load: unbuilt, title: t => t('nav.staffEvents'), path: 'staff/events', needs: 'staff' },
};
