import { useState } from 'react';
import { receiptsApi } from '../../domain/api/receipts';
import { callApi } from '../../services/api/callApi';
import { draftFromPicture } from '../../services/claims/draft';
import { failAs } from '../../services/photos/keptPhotos';
import { pickPhoto } from '../../services/photos/pickPhoto';
import { useMall } from '../malls/useMall';

type Source = 'camera' | 'gallery' | 'sample';

/** The three ways to a receipt's photo, which starts a claim unless `onPicture` takes it. */
export function useCapture(onPicture = draftFromPicture) {
  const { mall } = useMall();
  const [busyWith, setBusyWith] = useState<Source | null>(null);
  const [error, setError] = useState<Error | null>(null);

  async function take(source: Source, getPicture: () => Promise<string | null>) {
    setError(null);
    // Not every browser says when its file dialog is cancelled, so the wait for it blocks nothing.
    if (source !== 'gallery') setBusyWith(source);
    try {
      const uri = await getPicture();
      if (!uri) return;
      setBusyWith(source);
      await onPicture(uri);
    } catch (failure) {
      setError(failure as Error);
    } finally {
      setBusyWith(null);
    }
  }

  async function fetchSample() {
    const { jpegBase64 } = await callApi(receiptsApi.sample, { query: { mallId: mall.id } });
    return `data:image/jpeg;base64,${jpegBase64}`;
  }

  return {
    busyWith,
    error,
    fromCamera: (capture: () => Promise<string>) => take('camera', () => capture().catch(failAs('noShot'))),
    fromGallery: () => take('gallery', () => pickPhoto({ isForClaim: onPicture === draftFromPicture }).catch(failAs('notAPicture'))),
    fromSample: () => take('sample', fetchSample),
  };
}
