import { useEffect, useState } from 'react';
import type { KnownTenant } from '../../domain/claims/reading';
import type { ClaimDraft } from '../../repositories/claimRows';
import { readDraft } from '../../services/claims/readDraft';
import { prepareReading } from '../../services/reading/receiptReading';
import { useIsOnline } from '../device/useIsOnline';
import { useTillHints } from '../tills/useTillHints';

/** A phone that has no till hints yet waits this long for them, and then reads by the tenants' names alone. */
const HINTS_WAIT_MS = 1_500;

/** Gets the reader ready. Gives the share of its download that is done, or null when none is under way. */
export function useReaderDownload(): number | null {
  const [progress, setProgress] = useState<number | null>(null);
  const isOnline = useIsOnline();
  useEffect(() => {
    void prepareReading(setProgress).then(() => setProgress(null));
  }, [isOnline]);
  return progress !== null && progress < 1 ? progress : null;
}

/** Has the draft's photo read, once for each mall. `tenants` is null while they are loading. */
export function useDraftReading({ photo, reading }: ClaimDraft, mallId: string, tenants: KnownTenant[] | null) {
  const isReading = reading?.mallId !== mallId;
  const { items: hints, isLoading: lacksHints } = useTillHints(mallId);
  useEffect(() => {
    if (!isReading || !tenants) return;
    const hintsOf = new Map(hints.map(({ tenantId, tillHints }) => [tenantId, tillHints]));
    const hinted = tenants.map(tenant => ({ ...tenant, tillHints: hintsOf.get(tenant.id) }));
    const timer = setTimeout(() => void readDraft(photo, mallId, hinted), lacksHints ? HINTS_WAIT_MS : 0);
    return () => clearTimeout(timer);
  }, [isReading, photo, mallId, tenants, hints, lacksHints]);
  return { isReading, prefill: isReading ? null : (reading?.prefill ?? null) };
}
