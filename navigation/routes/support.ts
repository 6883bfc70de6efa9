import type { Routes } from '../route';
import type { SupportParams } from '../types';

export const supportRoutes: Routes<SupportParams> = {
  Tickets: {
    load: async () => (await import('../../screens/support/TicketsScreen')).TicketsScreen,
    title: t => t('nav.tickets'),
    path: 'support',
    needs: 'member',
  },
  TicketDetail: {
    load: async () => (await import('../../screens/support/TicketDetailScreen')).TicketDetailScreen,
    title: t => t('nav.ticket'),
    path: 'tickets/:id',
    needs: 'member',
  },
  NewTicket: {
    load: async () => (await import('../../screens/support/NewTicketScreen')).NewTicketScreen,
    title: t => t('nav.newTicket'),
    path: 'support/new',
    needs: 'member',
  },
  StaffTickets: {
    load: async () => (await import('../../screens/support/StaffTicketsScreen')).StaffTicketsScreen,
    title: t => t('nav.staffTickets'),
    path: 'staff/tickets',
    needs: 'staff',
  },
  StaffTicket: {
    load: async () => (await import('../../screens/support/StaffTicketScreen')).StaffTicketScreen,
    title: t => t('nav.ticket'),
    path: 'staff/tickets/:id',
    needs: 'staff',
  },
};
