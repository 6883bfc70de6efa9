import { createContext, useContext, useMemo, useRef, useState, type ReactNode } from 'react';

export interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
  /** For news that nothing on screen tells. It stays its full time, though others wait. */
  mustBeRead?: boolean;
}

export type QueuedToast = Toast & { id: number };

const ShowContext = createContext<(toast: Toast) => void>(() => undefined);
const QueueContext = createContext<{ toasts: QueuedToast[]; remove: (id: number) => void }>({ toasts: [], remove: () => undefined });

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toasts, setToasts] = useState<QueuedToast[]>([]);
  const lastId = useRef(0);
  const [{ show, remove }] = useState(() => ({
    show(toast: Toast) {
      const id = ++lastId.current;
      setToasts(others => [...others.filter(({ message, action }) => action || message !== toast.message), { ...toast, id }]);
    },
    remove: (id: number) => setToasts(all => all.filter(toast => toast.id !== id)),
  }));
  const queue = useMemo(() => ({ toasts, remove }), [toasts, remove]);
  return (
    <ShowContext value={show}>
      <QueueContext value={queue}>{children}</QueueContext>
    </ShowContext>
  );
}

/** Returns the function that adds a toast. One that only repeats another takes its place. */
export const useToast = () => useContext(ShowContext);
export const useToastQueue = () => useContext(QueueContext);
