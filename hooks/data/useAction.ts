import { useCallback, useEffect, useRef, useState } from 'react';
import type { Endpoint, EndpointInput, EndpointResponse } from '../../domain/api/endpoint';
import { ApiError, asApiError } from '../../services/api/ApiError';
import { callOnce, type LastTry, type WriteOptions } from '../../services/api/callOnce';
import { onLateAnswer } from '../../services/api/openWrites';
import { invalidate } from '../../services/cache/resources';
import { useUnreadFailure } from './useUnreadFailure';

interface Failure {
  ok: false;
  data?: undefined;
  error: ApiError;
  /** What to show instead, once the fate of an unanswered write is known. */
  later: Promise<ApiError | null>;
}

export type Outcome<Data> = { ok: true; data: Data; error?: undefined } | Failure;

interface ActionOptions<E extends Endpoint> {
  /** Fetched again afterwards, also after a failure: a refusal often means that the screen was out of date. */
  invalidates?: Endpoint[];
  onSuccess?: (data: EndpointResponse<E>, input: EndpointInput<E>) => void;
}

/**
 * A write. `run` never rejects, and a double tap shares the first tap's request. After an outcome that stayed unknown, the same
 * input is a retry for as long as the hook is mounted, so it belongs in the sheet or form that shows its error.
 */
export function useAction<E extends Endpoint>(endpoint: E, { invalidates = [], onSuccess }: ActionOptions<E> = {}) {
  type Result = Outcome<EndpointResponse<E>>;
  const running = useRef(new Map<string, Promise<Result>>()).current;
  const lastTry = useRef<LastTry>({}).current;
  const tellLater = useRef<(known: ApiError | null) => void>(undefined);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const { watchFailure, forgetFailure } = useUnreadFailure();

  useEffect(
    () =>
      onLateAnswer(({ key }, { outcome }) => {
        if (key !== lastTry.write?.key) return;
        const known = outcome === 'done' ? new ApiError('done') : null;
        setError(shown => shown && known);
        tellLater.current?.(known);
      }),
    [lastTry]
  );

  const reset = useCallback(() => {
    setError(null);
    forgetFailure();
  }, [forgetFailure]);

  async function perform(id: string, input: EndpointInput<E>, options?: WriteOptions): Promise<Result> {
    setIsPending(true);
    reset();
    const outcome = await callOnce(endpoint, input, options, lastTry).then(
      (data): Result => ({ ok: true, data }),
      (failure): Result => ({ ok: false, error: asApiError(failure), later: new Promise(resolve => (tellLater.current = resolve)) })
    );
    running.delete(id);
    setIsPending(running.size > 0);
    if (outcome.ok) onSuccess?.(outcome.data, input);
    else setError(outcome.error);
    const refreshed = invalidate(...invalidates);
    if (outcome.error && !outcome.error.mayBeDone) watchFailure(outcome.error.message, refreshed);
    return outcome;
  }

  function run(input: EndpointInput<E>, options?: WriteOptions): Promise<Result> {
    const id = JSON.stringify(input);
    const outcome = running.get(id) ?? perform(id, input, options);
    running.set(id, outcome);
    return outcome;
  }

  return { run, isPending, error, reset };
}
