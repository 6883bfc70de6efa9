import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { LOGO_PATH } from '../domain/api/webApp';
import { baseUrl, mediaUrl } from '../services/api/baseUrl';
import { openPrivateImage, type ImageAddress } from '../services/media/privateImage';
import { uploadFromGallery, type UploadKind } from '../services/media/uploadFromGallery';
import { session } from '../services/session/session';

/** Where to load an image from. A private one is asked for with the member's token. */
export function useMediaSource(key: string | null | undefined, isPrivate: boolean) {
  const token = useStore(session, state => (isPrivate ? state.token : null));
  const url = key ? mediaUrl(key) : null;
  const [opened, setOpened] = useState<{ url: string; token: string; source: ImageAddress | null } | null>(null);

  useEffect(() => {
    if (!url || !token) return;
    const close = openPrivateImage(url, token, source => setOpened({ url, token, source }));
    return () => {
      close();
      setOpened(null);
    };
  }, [url, token]);

  return useMemo(() => {
    if (!url || !token) return { source: url ? { uri: url } : null, isMissing: !url };
    const isOpen = opened?.url === url && opened.token === token;
    return { source: isOpen ? opened.source : null, isMissing: isOpen && !opened.source };
  }, [url, token, opened]);
}

export const useLogoSource = () => useMemo(() => ({ uri: baseUrl() + LOGO_PATH }), []);

export function useImageUpload(kind: UploadKind, onUploaded: (key: string) => void) {
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  async function pick() {
    setError(null);
    try {
      const key = await uploadFromGallery(kind, setProgress);
      if (key) onUploaded(key);
    } catch (failure) {
      setError((failure as Error).message);
    } finally {
      setProgress(null);
    }
  }
  return { pick, progress, error };
}
