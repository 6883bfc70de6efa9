import { secretStorage } from '../repositories/secretStorage';
import { log } from '../utils/log';
import { restoreOpenWrites } from './api/openWrites';
import { restoreServerClock } from './api/serverClock';
import { isFirstRun, restorePreferences } from './preferences';
import { restoreSession } from './session/session';
import { restoreReplyDrafts } from './support/replyDrafts';

let restored: Promise<void> | undefined;

async function load(): Promise<void> {
  try {
    if (await isFirstRun()) await secretStorage.forgetEarlierInstall();
  } catch (error) {
    log.warn("An earlier installation's secrets could not be removed", error);
  }
  await Promise.all([restorePreferences(), restoreServerClock(), restoreSession().then(restoreOpenWrites), restoreReplyDrafts()]);
}

/** Loads the session and preferences, once. The app awaits it at start-up, and so must a background task. */
export const restore = () => (restored ??= load());
