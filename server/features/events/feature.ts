import { eq } from 'drizzle-orm';
import { eventsApi, staffEventsApi } from '../../../domain/api/events';
import type { Feature } from '../../platform/host/Feature';
import { wholeList } from '../../platform/http/cursor';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { announceEventJob } from './announce';
import { archiveEvent, createEvent, updateEvent } from './edit';
import { recordReminder } from './reminders';
import { listEvents, selectEvents } from './schedule';
import { eventReminders, events } from './tables';

export const eventsFeature: Feature = {
  routes(router, ctx) {
    router.handle(eventsApi.list, async ({ query }) => wholeList(await listEvents(ctx, query.mallId)));
    router.handle(eventsApi.get, async ({ params }) => firstOrNotFound(await selectEvents(ctx.db, eq(events.id, params.id))));
    router.handle(eventsApi.follow, ({ caller, params }) => recordReminder(ctx.db, caller.id, params.id));

    const wake = () => ctx.jobs.wake(announceEventJob);
    router.handle(staffEventsApi.create, ({ caller, body, transact }) => transact(tx => createEvent(tx, ctx, caller, body)).finally(wake));
    router.handle(staffEventsApi.update, ({ caller, params, body, transact }) =>
      transact(tx => updateEvent(tx, ctx, caller, params.id, body)).finally(wake)
    );
    router.handle(staffEventsApi.archive, ({ caller, params, transact }) =>
      transact(tx => archiveEvent(tx, ctx, caller, params.id)).finally(wake)
    );
  },
  jobs: [announceEventJob],
  async erase(tx, memberId) {
    await tx.delete(eventReminders).where(eq(eventReminders.memberId, memberId));
    return [];
  },
};
