import { z } from 'zod';
import { closingSchema, newTicketSchema, TICKET_STATUSES, ticketReplySchema, ticketSchema } from '../support/ticket';
import { endpoint } from './endpoint';
import { listOf, pageQuery, uuidParams } from './schemas';

const oneTicket = { params: uuidParams, response: ticketSchema };
const reply = { ...oneTicket, method: 'POST', body: ticketReplySchema } as const;

export const supportApi = {
  create: endpoint({
    method: 'POST',
    path: '/tickets',
    access: 'member',
    summary: 'Open a ticket',
    body: newTicketSchema,
    response: ticketSchema,
  }),
  mine: endpoint({
    method: 'GET',
    path: '/me/tickets',
    access: 'member',
    summary: "The member's tickets, last changed first",
    query: pageQuery,
    response: listOf(ticketSchema),
  }),
  get: endpoint({ ...oneTicket, method: 'GET', path: '/tickets/:id', access: 'member', summary: "One of the member's tickets" }),
  reply: endpoint({ ...reply, path: '/tickets/:id/messages', access: 'member', summary: 'Add to a ticket, which reopens a closed one' }),

  queue: endpoint({
    method: 'GET',
    path: '/staff/tickets',
    access: 'staff',
    needs: 'tickets.answer',
    summary: "The tickets of the caller's malls and those of no mall. Open ones come longest waiting first",
    query: pageQuery.extend({ status: z.enum(TICKET_STATUSES).optional() }),
    response: listOf(ticketSchema),
  }),
  getAsStaff: endpoint({
    ...oneTicket,
    method: 'GET',
    path: '/staff/tickets/:id',
    access: 'staff',
    needs: 'tickets.answer',
    summary: 'One ticket',
  }),
  answer: endpoint({
    ...reply,
    path: '/staff/tickets/:id/messages',
    access: 'staff',
    needs: 'tickets.answer',
    summary: 'Answer a ticket, which notifies its member',
  }),
  close: endpoint({
    ...oneTicket,
    method: 'POST',
    path: '/staff/tickets/:id/close',
    access: 'staff',
    needs: 'tickets.answer',
    summary: 'Close a ticket, which notifies its member',
    body: closingSchema.nullish(),
  }),
};
