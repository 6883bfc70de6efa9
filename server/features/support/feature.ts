import { eq } from 'drizzle-orm';
import { supportApi } from '../../../domain/api/support';
import type { Feature } from '../../platform/host/Feature';
import { disputedPhotos } from './disputedPhotos';
import { ownTicket, ticketForStaff, ticketsForStaff, ticketsOfMember } from './queries';
import { tickets } from './tables';
import { answerTicket, closeTicket, openTicket, replyAsMember } from './tickets';

export const supportFeature: Feature = {
  routes(router, { db, now }) {
    router.handle(supportApi.create, ({ caller, body, transact }) => transact(tx => openTicket(tx, caller, body, now())));
    router.handle(supportApi.mine, ({ caller, query }) => ticketsOfMember(db, caller, query));
    router.handle(supportApi.get, ({ caller, params }) => ownTicket(db, caller, params.id));
    router.handle(supportApi.reply, ({ caller, params, body, transact }) =>
      transact(tx => replyAsMember(tx, caller, params.id, body.message, now()))
    );
    router.handle(supportApi.queue, ({ caller, query }) => ticketsForStaff(db, caller, query));
    router.handle(supportApi.getAsStaff, ({ caller, params }) => ticketForStaff(db, caller, params.id));
    router.handle(supportApi.answer, ({ caller, params, body, transact }) =>
      transact(tx => answerTicket(tx, caller, params.id, body.message, now()))
    );
    router.handle(supportApi.close, ({ caller, params, body, transact }) =>
      transact(tx => closeTicket(tx, caller, params.id, body?.knownMessages, now()))
    );
  },

  heldPhotos: disputedPhotos,

  async erase(tx, memberId) {
    await tx.delete(tickets).where(eq(tickets.memberId, memberId));
    return [];
  },
};
