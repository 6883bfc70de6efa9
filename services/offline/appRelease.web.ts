import { SERVICE_WORKER_PATH } from '../../domain/api/webApp';
import type { appRelease as native } from './appRelease';

/** The browsers inside some apps have none. */
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

export const appRelease: typeof native = {
  async keep() {
    const registration = await workers?.register(SERVICE_WORKER_PATH);
    await registration?.update();
  },

  onNewer(listener) {
    let controller = workers?.controller;
    const onChange = () => {
      // A page's first worker holds the release that it already runs.
      if (controller) listener(() => location.reload());
      controller = workers?.controller;
    };
    workers?.addEventListener('controllerchange', onChange);
    return () => workers?.removeEventListener('controllerchange', onChange);
  },
};
