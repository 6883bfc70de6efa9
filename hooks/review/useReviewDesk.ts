import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import type { EndpointInput } from '../../domain/api/endpoint';
import { reviewApi } from '../../domain/api/review';
import { prefetch } from '../../services/cache/resources';
import { useAction } from '../data/useAction';
import { usePagedResource, useResource } from '../data/useResource';

const POLL_MS = 15_000;
const TYPING_PAUSE_MS = 250;

export type QueueFilter = EndpointInput<typeof reviewApi.queue>['query'];
export type DecidedFilter = EndpointInput<typeof reviewApi.decided>['query'];

export const useReviewQueue = (query: QueueFilter) => usePagedResource(reviewApi.queue, { query }, { pollMs: POLL_MS });

export function useDecidedClaims(filter: DecidedFilter | null) {
  const [q, setQ] = useState('');
  const search = useMemo(() => debounce(setQ, TYPING_PAUSE_MS), []);
  const typed = filter?.q ?? '';
  useEffect(() => {
    search(typed);
    return search.cancel;
  }, [search, typed]);
  return usePagedResource(reviewApi.decided, filter && { query: { ...filter, q } });
}

export const useReviewSummary = (mallId: string | undefined, days: number) => useResource(reviewApi.summary, { query: { mallId, days } });

/** Also fetches the claim that comes next, so that it opens at once. */
export function useClaimCase(id: string, nextId?: string) {
  useEffect(() => {
    if (nextId) void prefetch(reviewApi.get, { params: { id: nextId } });
  }, [nextId]);
  return useResource(reviewApi.get, { params: { id } }, { pollMs: POLL_MS });
}

export const useDecision = <Kind extends 'approve' | 'reject' | 'reverse'>(kind: Kind) =>
  useAction(reviewApi[kind], { isIdempotent: true, invalidates: [reviewApi.queue, reviewApi.decided, reviewApi.summary, reviewApi.get] });
