import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';

export interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = 4_000;

const ShowContext = createContext<(toast: Toast | null) => void>(() => undefined);
const ShownContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action || toast.tone === 'error' ? 2 * SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowContext value={setToast}>
      <ShownContext value={toast}>{children}</ShownContext>
    </ShowContext>
  );
}

/** Returns the function that shows a toast in place of the last one. `null` hides it. */
export const useToast = () => useContext(ShowContext);
export const useShownToast = () => useContext(ShownContext);
