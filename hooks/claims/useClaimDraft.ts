import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { KeptPhoto } from '../../repositories/claimRows';
import { discardDraft, drafts, editDraft, followReading } from '../../services/claims/draft';
import { correctSubmission, stopWatching, submitDraft, watched } from '../../services/claims/submission';
import { photoAddress } from '../../services/photos/keptPhotos';

export function useClaimDraft() {
  const { draft, isLoaded } = useStore(drafts);
  return { draft, isLoaded, edit: editDraft, followReading, discard: discardDraft, submit: submitDraft };
}

export function useSubmission() {
  return { submission: useStore(watched, state => state.submission), correct: correctSubmission, dismiss: stopWatching };
}

/** Undefined while it is being looked up, and null when the photo is gone. */
export function usePhotoAddress(photo: KeptPhoto): string | null | undefined {
  const [address, setAddress] = useState<{ id: string; uri: string | null }>();
  const { id } = photo;
  useEffect(() => {
    let isWanted = true;
    void photoAddress(id).then(uri => isWanted && setAddress({ id, uri }));
    return () => void (isWanted = false);
  }, [id]);
  return address?.id === id ? address.uri : undefined;
}
