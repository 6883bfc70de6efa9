import { useEffect, useState } from 'react';
import { serverClock, serverNow } from '../../services/api/serverClock';
import { isInForeground, onForeground } from '../../services/device/connectivity';

/** The time by the server's clock, renewed at that interval and on return to the app. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(() => isInForeground() && tick(), intervalMs);
    const stops = [onForeground(tick), serverClock.subscribe(tick)];
    return () => {
      clearInterval(timer);
      stops.forEach(stop => stop());
    };
  }, [intervalMs]);
  return now;
}
