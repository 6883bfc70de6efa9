import { useEffect } from 'react';
import { onForeground, onReconnect } from '../../services/device/connectivity';
import { checkFollowedEvents } from '../../services/events/followedEvents';
import { localGateway } from '../../services/push/localGateway';
import { useSession } from '../account/useSession';

/** Looks at the events that have a reminder on this device whenever one may have changed. */
export function useFollowedEvents(): void {
  const { memberId } = useSession();
  useEffect(() => {
    const check = () => void checkFollowedEvents();
    const stops = [onForeground(check), onReconnect(check), localGateway.onReceive(push => push.targetType === 'event' && check())];
    check();
    return () => stops.forEach(stop => stop());
  }, [memberId]);
}
