import { createContext, useContext, useEffect, useReducer, type ReactNode } from 'react';

export interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
  /** For bad news that nothing on screen tells. Later toasts wait for it. */
  mustBeRead?: boolean;
}

const SHOWN_MS = 4_000;

const ShowContext = createContext<(toast: Toast | null) => void>(() => undefined);
const ShownContext = createContext<Toast | null>(null);

const lineUp = (toasts: Toast[], next: Toast | null) => (next ? [...toasts.filter(({ mustBeRead }) => mustBeRead), next] : toasts.slice(1));

export function ToastProvider({ children }: { children: ReactNode }) {
  const [[toast = null], show] = useReducer(lineUp, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => show(null), toast.action || toast.tone === 'error' ? 2 * SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowContext value={show}>
      <ShownContext value={toast}>{children}</ShownContext>
    </ShowContext>
  );
}

/** Returns the function that shows a toast in place of the last one. `null` hides it. */
export const useToast = () => useContext(ShowContext);
export const useShownToast = () => useContext(ShownContext);
