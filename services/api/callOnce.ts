import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Endpoint, EndpointInput, EndpointResponse } from '../../domain/api/endpoint';
import { jsonStorage } from '../../repositories/jsonStorage';
import { session } from '../session/session';
import { asApiError } from './ApiError';
import { callApi, type CallOptions } from './callApi';

/** Calls with an Idempotency-Key that is stored first, and reused for the same request until the API itself answers. */
export async function callOnce<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: CallOptions
): Promise<EndpointResponse<E>> {
  const request = JSON.stringify([session.getState().memberId, endpoint.method, endpoint.path, input]);
  const row = `idempotency/${await digestStringAsync(CryptoDigestAlgorithm.SHA256, request)}`;
  const idempotencyKey = (await jsonStorage.read<string>(row)) ?? randomUUID();
  await jsonStorage.write(row, idempotencyKey);
  try {
    const answer = await callApi(endpoint, input, { ...options, idempotencyKey });
    await jsonStorage.remove(row);
    return answer;
  } catch (error) {
    if (asApiError(error).isFinal) await jsonStorage.remove(row);
    throw error;
  }
}
