import { receiptsApi } from '../../domain/api/receipts';
import { MAX_PAGE_SIZE } from '../../domain/api/schemas';
import { vouchersApi } from '../../domain/api/vouchers';
import type { TicketTopic } from '../../domain/support/ticket';
import { usePagedResource } from '../data/useResource';

const LATEST = { query: { limit: MAX_PAGE_SIZE } };

/** What a ticket on this topic can be linked to. */
export const useTicketLinks = (topic: TicketTopic) => ({
  receipts: usePagedResource(receiptsApi.list, topic === 'receipt' ? LATEST : null, { isStored: false }).items,
  vouchers: usePagedResource(vouchersApi.mine, topic === 'voucher' ? LATEST : null, { isStored: false }).items,
});
