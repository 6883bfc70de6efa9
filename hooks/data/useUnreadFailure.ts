import { useCallback, useEffect, useRef } from 'react';
import { useToast } from '../../contexts/ToastContext';

/** A message that stood this long after the screen settled has been seen. */
const GLANCE_MS = 500;

/** Toasts a failure that its form can't show: the form was closed meanwhile, or the refresh that follows takes it away. */
export function useUnreadFailure() {
  const toast = useToast();
  const isMounted = useRef(false);
  const latest = useRef<{ message: string; seenAt: number } | null>(null);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (latest.current && Date.now() < latest.current.seenAt) toast({ message: latest.current.message, tone: 'error' });
    };
  }, [toast]);

  function watchFailure(message: string, refreshed: Promise<void>) {
    if (!isMounted.current) return toast({ message, tone: 'error' });
    const failure = { message, seenAt: Infinity };
    latest.current = failure;
    void refreshed.then(() => (failure.seenAt = Date.now() + GLANCE_MS));
  }

  return { watchFailure, forgetFailure: useCallback(() => void (latest.current = null), []) };
}
