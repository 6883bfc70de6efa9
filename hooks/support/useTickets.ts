import { supportApi } from '../../domain/api/support';
import type { TicketStatus } from '../../domain/support/ticket';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource, useResource } from '../data/useResource';

const invalidates = staleAfter('tickets');

export const useTickets = () => usePagedResource(supportApi.mine, { query: {} });
export const useTicket = (id: string) => useResource(supportApi.get, { params: { id } }, { follows: 'tickets' });
export const useOpenTicket = () => useAction(supportApi.create, { invalidates });
export const useReply = () => useAction(supportApi.reply, { invalidates });

export const useTicketQueue = (status: TicketStatus) => usePagedResource(supportApi.queue, { query: { status } }, { follows: 'support' });
export const useStaffTicket = (id: string) => useResource(supportApi.getAsStaff, { params: { id } }, { follows: 'support' });
export const useAnswer = () => useAction(supportApi.answer, { invalidates });
export const useCloseTicket = () => useAction(supportApi.close, { invalidates });
