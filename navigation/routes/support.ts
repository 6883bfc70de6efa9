import type { Routes } from '../route';
import { unbuilt } from './unbuilt';

export type SupportParams = {
  Tickets: undefined;
  TicketDetail: { id: string };
  NewTicket: { topic?: 'receipt' | 'voucher' | 'technical'; refId?: string; message?: string } | undefined;
  StaffTickets: undefined;
};

export const supportRoutes: Routes<SupportParams> = {
  Tickets: { load: unbuilt, title: t => t('nav.tickets'), path: 'support', needs: 'member' },
  TicketDetail: { load: unbuilt, title: t => t('nav.ticket'), path: 'tickets/:id', needs: 'member' },
  NewTicket: { load: unbuilt, title: t => t('nav.newTicket'), path: 'support/new', needs: 'member' },
  StaffTickets: { load: unbuilt, title: t => t('nav.staffTickets'), path: 'staff/tickets', needs: 'staff' },
};
