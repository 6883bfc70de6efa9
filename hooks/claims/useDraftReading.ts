import { useEffect, useState } from 'react';
import type { KnownTenant } from '../../domain/claims/reading';
import type { ClaimDraft } from '../../repositories/claimRows';
import { readDraft } from '../../services/claims/readDraft';
import { prepareReading } from '../../services/reading/receiptReading';
import { useIsOnline } from '../device/useIsOnline';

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
  useEffect(() => {
    if (isReading && tenants) void readDraft(photo, mallId, tenants);
  }, [isReading, photo, mallId, tenants]);
  return { isReading, prefill: isReading ? null : (reading?.prefill ?? null) };
}
