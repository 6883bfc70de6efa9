import { and, eq, ne } from 'drizzle-orm';
import type { z } from 'zod';
import { formatRupiah } from '../../../domain/common/money';
import { MAX_OPEN_TICKETS, MAX_TICKET_MESSAGES, type newTicketSchema, type TicketMessage } from '../../../domain/support/ticket';
import type { Caller } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import { type Database, single } from '../../platform/database/Database';
import { invalidField, refusal } from '../../platform/refusals/Refusal';
import { tenants } from '../malls/tables';
import { lockMember } from '../members/members';
import { notify } from '../notifications/notify';
import { receipts } from '../receipts/tables';
import { vouchers } from '../vouchers/tables';
import { ownTicket, ticketForStaff } from './queries';
import { type TicketRow, tickets } from './tables';

/** A linked receipt also decides the ticket's mall. */
async function linkTo(tx: Database, memberId: string, refId: string): Promise<Partial<TicketRow>> {
  const [receipt] = await tx
    .select({ mallId: receipts.mallId, amountIdr: receipts.amountIdr, tenantName: tenants.name })
    .from(receipts)
    .innerJoin(tenants, eq(tenants.id, receipts.tenantId))
    .where(and(eq(receipts.id, refId), eq(receipts.memberId, memberId)));
  if (receipt)
    return { refId, refType: 'receipt', refTitle: `${receipt.tenantName} · ${formatRupiah(receipt.amountIdr)}`, mallId: receipt.mallId };

  const [voucher] = await tx
    .select()
    .from(vouchers)
    .where(and(eq(vouchers.id, refId), eq(vouchers.memberId, memberId)));
  if (voucher) return { refId, refType: 'voucher', refTitle: voucher.title };
  throw invalidField('refId', 'not_your_record');
}

export async function openTicket(tx: Database, caller: Caller, { topic, message, refId }: z.infer<typeof newTicketSchema>, at: Date) {
  const { id: memberId, name, mallId } = await lockMember(tx, caller.id);
  if ((await tx.$count(tickets, and(eq(tickets.memberId, memberId), ne(tickets.status, 'closed')))) >= MAX_OPEN_TICKETS)
    throw refusal(409, 'too_many_tickets', MAX_OPEN_TICKETS);
  const link = refId ? await linkTo(tx, memberId, refId) : {};
  const messages: TicketMessage[] = [{ from: 'member', text: message, at: at.toISOString() }];
  const ticket = single(
    await tx
      .insert(tickets)
      .values({ memberId, mallId, topic, status: 'open', messages, updatedAt: at, ...link })
      .returning()
  );
  return { ...ticket, memberName: name };
}

async function change<Ticket extends TicketRow>(tx: Database, ticket: Ticket, changes: Partial<TicketRow>): Promise<Ticket> {
  await tx.update(tickets).set(changes).where(eq(tickets.id, ticket.id));
  return { ...ticket, ...changes };
}

function addMessage<Ticket extends TicketRow>(tx: Database, ticket: Ticket, from: TicketMessage['from'], text: string, at: Date) {
  if (ticket.status === 'closed') throw refusal(409, 'ticket_closed');
  if (ticket.messages.length >= MAX_TICKET_MESSAGES) throw refusal(409, 'ticket_full', MAX_TICKET_MESSAGES);
  const messages = [...ticket.messages, { from, text, at: at.toISOString() }];
  return change(tx, ticket, { messages, status: from === 'staff' ? 'answered' : 'open', updatedAt: at });
}

export async function replyAsMember(tx: Database, caller: Caller, id: string, text: string, at: Date) {
  return addMessage(tx, await ownTicket(tx, caller, id), 'member', text, at);
}

const aboutTicket = ({ id, mallId, memberId }: TicketRow, staff: Staff) => ({
  targetId: id,
  mallIds: mallId ? [mallId] : staff.mallIds,
  memberId,
});

export async function answerTicket(tx: Database, staff: Staff, id: string, text: string, at: Date) {
  const ticket = await addMessage(tx, await ticketForStaff(tx, staff, id), 'staff', text, at);
  await audit(tx, { staffId: staff.id, action: 'ticket.answer', ...aboutTicket(ticket, staff), at });
  await notify(tx, ticket.memberId, {
    kind: 'support',
    occasion: `ticket:${id}:${ticket.messages.length}`,
    notice: { code: 'ticket_answered', values: { text } },
    targetType: 'ticket',
    targetId: id,
    sentAt: at,
  });
  return ticket;
}

export async function closeTicket(tx: Database, staff: Staff, id: string, at: Date) {
  const ticket = await ticketForStaff(tx, staff, id);
  await audit(tx, { staffId: staff.id, action: 'ticket.close', ...aboutTicket(ticket, staff), at });
  return change(tx, ticket, { status: 'closed', updatedAt: at });
}
