import { membersApi } from '../../domain/api/members';
import { pointsApi } from '../../domain/api/points';
import { receiptsApi } from '../../domain/api/receipts';
import type { Receipt } from '../../domain/claims/receipt';
import { callApi } from '../api/callApi';
import { invalidate, setResource } from '../cache/resources';
import { session } from '../session/session';

const WAIT_SECONDS = 10;
const MAX_WAITS = 9;

export const receiptInput = (id: string) => ({ params: { id }, query: {} });

/** Everything that a claim or its decision changes. */
export const renewStanding = () =>
  invalidate(membersApi.me, pointsApi.summary, pointsApi.history, pointsApi.dashboard, receiptsApi.list, receiptsApi.dailyQuota);

/** Waits for the automatic check of a claim that was just accepted. Null if its result was not learned; screens then poll for it. */
export async function followReceipt(accepted: Receipt): Promise<Receipt | null> {
  let receipt: Receipt | null = accepted;
  for (let waits = 0; receipt?.memberId === session.getState().memberId; waits++) {
    setResource(receiptsApi.get, receiptInput(accepted.id), receipt);
    if (waits === 0 || receipt.status !== 'pending') void renewStanding();
    if (receipt.status !== 'pending') return receipt;
    if (waits === MAX_WAITS) break;
    receipt = await callApi(receiptsApi.get, { params: { id: accepted.id }, query: { wait: WAIT_SECONDS } }).catch(() => null);
  }
  return null;
}
