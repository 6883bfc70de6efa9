import { useEffect } from 'react';
import type { EndpointInput } from '../../domain/api/endpoint';
import { reviewApi } from '../../domain/api/review';
import { staleAfter } from '../../services/cache/changes';
import { prefetch } from '../../services/cache/resources';
import { useAction } from '../data/useAction';
import { useDebouncedText } from '../data/useDebouncedText';
import { usePagedResource, useResource } from '../data/useResource';

export type QueueFilter = EndpointInput<typeof reviewApi.queue>['query'];
export type DecidedFilter = EndpointInput<typeof reviewApi.decided>['query'];

export const useReviewQueue = (query: QueueFilter) => usePagedResource(reviewApi.queue, { query }, { follows: 'reviews' });

export function useDecidedClaims(filter: DecidedFilter | null) {
  const q = useDebouncedText(filter?.q ?? '');
  return usePagedResource(reviewApi.decided, filter && { query: { ...filter, q } });
}

export const useReviewSummary = (mallId: string | undefined, days: number) => useResource(reviewApi.summary, { query: { mallId, days } });

/** Also fetches the claim that comes next, so that it opens at once. */
export function useClaimCase(id: string, nextId?: string) {
  useEffect(() => {
    if (nextId) void prefetch(reviewApi.get, { params: { id: nextId } });
  }, [nextId]);
  return useResource(reviewApi.get, { params: { id } }, { follows: 'reviews' });
}

export const useDecision = <Kind extends 'approve' | 'reject' | 'reverse' | 'confirm'>(kind: Kind) =>
  useAction(reviewApi[kind], { invalidates: staleAfter('reviews', 'memberLedgers', 'confirmations', 'tills') });
