import { eventsApi, staffEventsApi } from '../../domain/api/events';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource, useResource } from '../data/useResource';
import { withListedCopy } from '../data/withListedCopy';
import { useMall } from '../malls/useMall';

export const useEvents = (mallId: string) => usePagedResource(eventsApi.list, { query: { mallId } });

export const useEvent = (id: string) => withListedCopy(useResource(eventsApi.get, { params: { id } }), useEvents(useMall().mall.id), id);

export function useEventWrites() {
  const invalidates = staleAfter('events');
  return {
    create: useAction(staffEventsApi.create, { invalidates }).run,
    update: useAction(staffEventsApi.update, { invalidates }).run,
    archive: useAction(staffEventsApi.archive, { invalidates }).run,
  };
}
