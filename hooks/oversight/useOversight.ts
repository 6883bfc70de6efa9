import { oversightApi } from '../../domain/api/oversight';
import { staleAfter } from '../../services/cache/changes';
import { useAction } from '../data/useAction';
import { usePagedResource } from '../data/useResource';

// These writes set a state, so a repeat does no harm. A key that outlived a lost reply would answer a later one without doing it.

export const usePeopleToCheck = () => usePagedResource(oversightApi.worthALook, { query: {} }, { isStored: false });

export const useUnseenClaims = (id: string) => usePagedResource(oversightApi.unseen, { params: { id }, query: {} }, { isStored: false });

export const useReverseUnseen = () => useAction(oversightApi.reverseUnseen, { invalidates: staleAfter('reviews', 'memberLedgers') });

export const useDismissal = () => useAction(oversightApi.dismiss, { invalidates: staleAfter('reviews') });

export const useSuspension = <Kind extends 'suspend' | 'reinstate'>(kind: Kind) =>
  useAction(oversightApi[kind], { invalidates: staleAfter('reviews', 'memberLedgers') });
