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
  follow: endpoint({
    method: 'PUT',
    path: '/me/event-reminders/:id',
    access: 'member',
    summary: 'Record that the member set a reminder for this event, so that they hear if it is moved or cancelled',
    params: idParams,
    isRepeatable: true,
    response: doneSchema,
  }),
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
    summary: 'Change an event. Those who know of it hear of a new time or place',
    params: idParams,
    body: eventChangesSchema,
    response: eventSchema,
  }),
  archive: endpoint({
    method: 'DELETE',
    path: '/staff/events/:id',
    access: 'staff',
    needs: 'events.edit',
    summary: 'Archive an event, which hides it from everyone. Those who know of a coming one hear that it is cancelled',
    params: idParams,
    response: doneSchema,
  }),
};
