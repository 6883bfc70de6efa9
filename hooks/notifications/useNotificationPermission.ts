import { useCallback, useEffect, useState } from 'react';
import { onForeground } from '../../services/device/connectivity';
import { registerDevice } from '../../services/push/feed';
import type { Permission } from '../../services/push/PushGateway';
import { tray } from '../../services/push/tray';

export function useNotificationPermission() {
  const [permission, setPermission] = useState<Permission>();
  const look = useCallback(() => void tray.permission().then(setPermission), []);
  useEffect(() => {
    look();
    return onForeground(look);
  }, [look]);

  async function ask() {
    await tray.ask();
    look();
    await registerDevice();
  }
  return { permission, ask };
}
