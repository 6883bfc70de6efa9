import { z } from 'zod';
import { instantSchema, text } from '../api/schemas';

export const TICKET_TOPICS = ['receipt', 'voucher', 'technical'] as const;
export type TicketTopic = (typeof TICKET_TOPICS)[number];

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const MAX_OPEN_TICKETS = 20;
export const MAX_TICKET_MESSAGES = 200;

export const ticketReplySchema = z.object({ message: text(2_000) });
export const newTicketSchema = ticketReplySchema.extend({
  topic: z.enum(TICKET_TOPICS),
  /** One of the member's own receipts or vouchers. */
  refId: z.guid().nullish(),
});

/** With `knownMessages`, a ticket that has gained a message since then stays open. */
export const closingSchema = z.object({ knownMessages: z.int().optional() });

const messageSchema = z.object({ from: z.enum(['member', 'staff']), text: z.string(), at: instantSchema });
export type TicketMessage = z.infer<typeof messageSchema>;

export const ticketSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  memberName: z.string(),
  /** Null for a ticket that goes to all staff. */
  mallId: z.string().nullable(),
  topic: z.enum(TICKET_TOPICS),
  status: z.enum(TICKET_STATUSES),
  refId: z.string().nullable(),
  refType: z.enum(['receipt', 'voucher']).nullable(),
  /** The receipt's tenant and total, or the voucher's title. */
  refTitle: z.string().nullable(),
  messages: z.array(messageSchema),
  updatedAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;
