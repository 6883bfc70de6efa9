import type { TicketTopic } from '../../domain/support/ticket';
import { useLatestReceipts } from '../claims/useReceipts';
import { useLatestVouchers } from '../vouchers/useVouchers';

/** What a ticket on this topic can be linked to. */
export const useTicketLinks = (topic: TicketTopic) => ({
  receipts: useLatestReceipts(topic === 'receipt').items,
  vouchers: useLatestVouchers(topic === 'voucher').items,
});
