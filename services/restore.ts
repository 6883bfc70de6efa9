import { restorePreferences } from './preferences';
import { restoreSession } from './session/session';

let restored: Promise<unknown> | undefined;

/** Loads the session and preferences, once. The app awaits it at start-up, and so must a background task. */
export const restore = () => (restored ??= Promise.all([restorePreferences(), restoreSession()]));
