import { tillsApi } from '../../domain/api/tills';
import { MINUTE_MS } from '../../domain/common/time';
import { usePagedResource } from '../data/useResource';
import { useChosenMall } from '../malls/useMall';

export const useTillHints = (mallId: string | undefined) =>
  usePagedResource(tillsApi.hints, mallId ? { params: { id: mallId } } : null, { freshForMs: 10 * MINUTE_MS });

/** Keeps the chosen mall's hints on a member's phone, for receipts that are read without a signal. */
export const useOfflineTillHints = () => void useTillHints(useChosenMall()?.id);
