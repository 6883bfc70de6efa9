import { receiptsApi } from '../../domain/api/receipts';
import type { Receipt } from '../../domain/claims/receipt';
import { callApi } from '../api/callApi';
import { renewAfter } from '../cache/changes';
import { setResource } from '../cache/resources';
import { session } from '../session/session';

const WAIT_SECONDS = 10;
const MAX_WAITS = 9;

export const receiptInput = (id: string) => ({ params: { id }, query: {} });

/** Waits for the automatic check of a claim that was just accepted. Null if its result was not learned; screens then follow it. */
export async function followReceipt(accepted: Receipt): Promise<Receipt | null> {
  let receipt: Receipt | null = accepted;
  for (let waits = 0; receipt?.memberId === session.getState().memberId; waits++) {
    setResource(receiptsApi.get, receiptInput(accepted.id), receipt);
    if (receipt.status !== 'pending') {
      void renewAfter('claims', 'points');
      return receipt;
    }
    if (waits === 0) void renewAfter('claims');
    if (waits === MAX_WAITS) break;
    receipt = await callApi(receiptsApi.get, { params: { id: accepted.id }, query: { wait: WAIT_SECONDS } }).catch(() => null);
  }
  return null;
}
