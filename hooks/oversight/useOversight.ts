import { oversightApi } from '../../domain/api/oversight';
import { MINUTE_MS } from '../../domain/common/time';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

// These writes set a state, so a repeat does no harm. A key that outlived a lost reply would answer a later one without doing it.

/** The server reads a month of claims for it, so it is not fetched again for each screen and decision. */
export const usePeopleToCheck = () => usePagedResource(oversightApi.worthALook, { query: {} }, { isStored: false, freshForMs: MINUTE_MS });

export const useUnseenClaims = (id: string) => usePagedResource(oversightApi.unseen, { params: { id }, query: {} }, { isStored: false });

export const useReverseUnseen = () => useAction(oversightApi.reverseUnseen, { invalidates: staleAfter('reviews', 'memberLedgers') });

export const useDismissal = () => useAction(oversightApi.dismiss, { invalidates: staleAfter('peopleToCheck') });

export const useSuspension = <Kind extends 'suspend' | 'reinstate'>(kind: Kind) =>
  useAction(oversightApi[kind], { invalidates: staleAfter('reviews', 'memberLedgers', 'peopleToCheck') });
