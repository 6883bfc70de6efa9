import { and, eq, inArray, ne } from 'drizzle-orm';
import type { z } from 'zod';
import { formatRupiah } from '../../../domain/common/money';
import { MAX_OPEN_TICKETS, MAX_TICKET_MESSAGES, type newTicketSchema, type TicketMessage } from '../../../domain/support/ticket';
import type { Notice } from '../../../locales/server/notices';
import type { Caller } from '../../platform/access/Caller';
import type { Staff } from '../../platform/access/Staff';
import { audit } from '../../platform/audit/audit';
import { type Database, single } from '../../platform/database/Database';
import { invalidField, refusal } from '../../platform/refusals/Refusal';
import { tenants } from '../malls/tables';
import { lockMember } from '../members/members';
import { notify } from '../notifications/notify';
import { receipts } from '../receipts/tables';
import { type VoucherRow, vouchers } from '../vouchers/tables';
import { selectVouchers } from '../vouchers/wallet';
import { ownTicket, ticketForStaff } from './queries';
import { type TicketRow, tickets } from './tables';

/** Of the malls that take a voucher, the member's chosen one, or else the first. */
async function mallTaking(tx: Database, { mallIds, tenantIds }: VoucherRow, chosenMallId: string | null) {
  const named = await tx.select({ mallId: tenants.mallId }).from(tenants).where(inArray(tenants.id, tenantIds)).orderBy(tenants.mallId);
  const taking = named.length > 0 ? named.map(({ mallId }) => mallId) : mallIds;
  return taking.find(mallId => mallId === chosenMallId) ?? single(taking);
}

/** A linked record also decides the ticket's mall. */
async function linkTo(tx: Database, memberId: string, chosenMallId: string | null, refId: string): Promise<Partial<TicketRow>> {
  const [receipt] = await tx
    .select({ mallId: receipts.mallId, amountIdr: receipts.amountIdr, tenantName: tenants.name })
    .from(receipts)
    .innerJoin(tenants, eq(tenants.id, receipts.tenantId))
    .where(and(eq(receipts.id, refId), eq(receipts.memberId, memberId)));
  if (receipt)
    return { refId, refType: 'receipt', refTitle: `${receipt.tenantName} · ${formatRupiah(receipt.amountIdr)}`, mallId: receipt.mallId };

  const [voucher] = await selectVouchers(tx).where(and(eq(vouchers.id, refId), eq(vouchers.memberId, memberId)));
  if (!voucher) throw invalidField('refId', 'not_your_record');
  return {
    refId,
    refType: 'voucher',
    refTitle: voucher.title,
    mallId: voucher.usedAtMallId ?? (await mallTaking(tx, voucher, chosenMallId)),
  };
}

async function requireRoomForTicket(tx: Database, memberId: string): Promise<void> {
  if ((await tx.$count(tickets, and(eq(tickets.memberId, memberId), ne(tickets.status, 'closed')))) >= MAX_OPEN_TICKETS)
    throw refusal(409, 'too_many_tickets', MAX_OPEN_TICKETS);
}

export async function openTicket(tx: Database, caller: Caller, { topic, message, refId }: z.infer<typeof newTicketSchema>, at: Date) {
  const { id: memberId, name, mallId } = await lockMember(tx, caller.id);
  await requireRoomForTicket(tx, memberId);
  const link = refId ? await linkTo(tx, memberId, mallId, refId) : {};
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
  if (ticket.messages.length >= MAX_TICKET_MESSAGES) throw refusal(409, 'ticket_full', MAX_TICKET_MESSAGES);
  const messages = [...ticket.messages, { from, text, at: at.toISOString() }];
  return change(tx, ticket, { messages, status: from === 'staff' ? 'answered' : 'open', updatedAt: at });
}

export async function replyAsMember(tx: Database, caller: Caller, id: string, text: string, at: Date) {
  await lockMember(tx, caller.id);
  const ticket = await ownTicket(tx, caller, id);
  if (ticket.status === 'closed') await requireRoomForTicket(tx, caller.id);
  return addMessage(tx, ticket, 'member', text, at);
}

const aboutTicket = ({ id, mallId, memberId }: TicketRow, staff: Staff) => ({
  targetId: id,
  mallIds: mallId ? [mallId] : staff.mallIds,
  memberId,
});

function tellMember(tx: Database, { id, memberId, status, messages, updatedAt }: TicketRow, notice: Notice) {
  const occasion = `ticket:${id}:${messages.length}:${status}`;
  return notify(tx, memberId, { kind: 'support', occasion, notice, targetType: 'ticket', targetId: id, sentAt: updatedAt });
}

export async function answerTicket(tx: Database, staff: Staff, id: string, text: string, at: Date) {
  const ticket = await addMessage(tx, await ticketForStaff(tx, staff, id), 'staff', text, at);
  await audit(tx, { staffId: staff.id, action: 'ticket.answer', ...aboutTicket(ticket, staff), at });
  await tellMember(tx, ticket, { code: 'ticket_answered', values: { text } });
  return ticket;
}

export async function closeTicket(tx: Database, staff: Staff, id: string, knownMessages: number | undefined, at: Date) {
  const before = await ticketForStaff(tx, staff, id);
  if (before.status === 'closed') return before;
  if (knownMessages !== undefined && knownMessages !== before.messages.length) throw refusal(409, 'ticket_changed');
  const ticket = await change(tx, before, { status: 'closed', updatedAt: at });
  await audit(tx, { staffId: staff.id, action: 'ticket.close', ...aboutTicket(ticket, staff), at });
  await tellMember(tx, ticket, { code: 'ticket_closed', values: {} });
  return ticket;
}
