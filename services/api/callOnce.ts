import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Endpoint, EndpointInput, EndpointResponse } from '../../domain/api/endpoint';
import { connectivity } from '../device/connectivity';
import { session } from '../session/session';
import { ApiError, asApiError } from './ApiError';
import { callApi, type CallOptions, pathFor } from './callApi';
import { closeWrite, fateOf, keysInHand, loadOpenWrites, type OpenWrite, openWrite, settleWrites, unattendedWrites } from './openWrites';
import { serverNow } from './serverClock';

export interface WriteOptions extends Omit<CallOptions, 'idempotencyKey'> {
  /** Tells apart writes whose input is the same, such as two scans of one code. */
  occasion?: string;
}

/** A caller's own note of the write that it last reported as unanswered. It outlasts the stored one, as its error stays on screen. */
export interface LastTry {
  write?: OpenWrite;
}

const isLost = (error: unknown) => !['refused', 'no_room'].includes(asApiError(error).kind);

async function holding<Answer>({ key }: OpenWrite, work: () => Promise<Answer>): Promise<Answer> {
  keysInHand.add(key);
  return work().finally(() => keysInHand.delete(key));
}

/**
 * Makes a write at most once, and finds out what became of it when its answer is lost. An error that is not `mayBeDone` means that
 * nothing was done. The same input is a retry while the outcome is open, and a new write once it has been told.
 */
export async function callOnce<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { occasion, ...options }: WriteOptions = {},
  lastTry: LastTry = {}
): Promise<EndpointResponse<E>> {
  const call = (idempotencyKey?: string) => callApi(endpoint, input, { ...options, idempotencyKey });
  const { memberId } = session.getState();
  if (endpoint.isRepeatable || !memberId) return call().catch((error: unknown) => (isLost(error) ? call() : Promise.reject(error)));

  async function close(write: OpenWrite) {
    lastTry.write = undefined;
    await closeWrite(write);
  }

  /** The first answer again, or null when the write never happened. */
  async function recover(write: OpenWrite): Promise<{ answer: EndpointResponse<E> } | null> {
    lastTry.write = write;
    const { outcome, reason = '' } = await fateOf(write).catch(() =>
      Promise.reject(new ApiError(write.wasOffline ? 'offline' : 'unknown'))
    );
    if (outcome === 'dropped') return close(write).then(() => null);
    const answer = await call(write.key).catch(async (error: unknown) => {
      if (outcome === 'done') throw new ApiError('done');
      await close(write);
      throw isLost(error) ? new ApiError({ code: 'refused', reason }) : error;
    });
    await close(write);
    return { answer };
  }

  const parts = [memberId, endpoint.method, endpoint.path, input, ...(occasion === undefined ? [] : [occasion])];
  const request = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(parts));
  await loadOpenWrites();
  const earlier = [lastTry.write, ...unattendedWrites()].find(write => write?.request === request);
  const recovered = earlier && (await holding(earlier, () => recover(earlier)));
  if (recovered) return recovered.answer;

  // Earlier writes are settled first, so that none can overtake this one.
  const target = pathFor(endpoint, input);
  const doneEarlier = await settleWrites();
  const edited = occasion === undefined && lastTry.write?.target === target ? lastTry.write : undefined;
  if (edited && (await fateOf(edited)).outcome === 'done') doneEarlier.push(edited);
  lastTry.write = undefined;
  const mayRepeatOne = endpoint.method === 'POST' && occasion === undefined;
  if (mayRepeatOne && doneEarlier.some(write => write.target === target)) throw new ApiError('doneEarlier');

  const wasOffline = !connectivity.getState().isOnline;
  const write = { key: randomUUID(), memberId, route: endpoint.path, target, request, sentAt: serverNow().getTime(), wasOffline };
  return holding(write, async () => {
    await openWrite(write);
    try {
      const answer = await call(write.key);
      await close(write);
      return answer;
    } catch (error) {
      const found = isLost(error) ? await recover(write) : await close(write);
      if (found) return found.answer;
      throw error;
    }
  });
}
