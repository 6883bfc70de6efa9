import { eventChangesSchema, eventInputSchema, eventSchema, PAST_EVENT_DAYS } from '../events/event';
import { endpoint } from './endpoint';
import { doneSchema, idParams, listOf, mallQuery } from './schemas';

export const eventsApi = {
  list: endpoint({
    method: 'GET',
    path: '/events',
    access: 'public',
    summary: `Coming events and those of the last ${PAST_EVENT_DAYS} days, by their start, in one page`,
    query: mallQuery,
    response: listOf(eventSchema),
  }),
  get: endpoint({ method: 'GET', path: '/events/:id', access: 'public', summary: 'An event', params: idParams, response: eventSchema }),
};

export const staffEventsApi = {
  create: endpoint({
    method: 'POST',
    path: '/staff/events',
    access: 'staff',
    needs: 'events.edit',
    summary: 'Create an event',
    body: eventInputSchema,
    response: eventSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/staff/events/:id',
    access: 'staff',
    needs: 'events.edit',
    summary: 'Change an event',
    params: idParams,
    body: eventChangesSchema,
    response: eventSchema,
  }),
  archive: endpoint({
    method: 'DELETE',
    path: '/staff/events/:id',
    access: 'staff',
    needs: 'events.edit',
    summary: 'Archive an event, which hides it from everyone',
    params: idParams,
    response: doneSchema,
  }),
};
