import { useEffect, useState } from 'react';
import { onForeground } from '../../services/device/connectivity';

/** The time, renewed at that interval and on return to the app. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = () => setNow(new Date());
    const timer = setInterval(tick, intervalMs);
    const stop = onForeground(tick);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [intervalMs]);
  return now;
}
