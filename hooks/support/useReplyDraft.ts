import type { TicketMessage } from '../../domain/support/ticket';
import { keepReplyDraft, replyDraft } from '../../services/support/replyDrafts';

/** What one side has typed to a ticket and not sent. */
export function useReplyDraft(ticketId: string, side: TicketMessage['from']) {
  const thread = `${side}:${ticketId}`;
  return { read: () => replyDraft(thread), keep: (text: string) => keepReplyDraft(thread, text) };
}
