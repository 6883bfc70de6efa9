// The service worker bundles this file, so it imports no schemas.

/** Where the sign-in page returns to, under the app's scheme or the web app's origin. */
export const SIGNED_IN_PATH = 'signed-in';

/** The addresses that open the web app. The API and the server's own pages share their origin, and have all the others. */
export const APP_PATHS = ['/', '/app', '/app/*', `/${SIGNED_IN_PATH}`];

/** A file in these folders has its content's hash in its name, so it never changes. */
export const HASHED_FOLDERS = ['/_expo/', '/assets/'];

/** The brand's icon, as the app and the server's pages show it. */
export const LOGO_PATH = '/icon-192.png';

export const SERVICE_WORKER_PATH = '/service-worker.js';

export const isAppPath = (path: string) => APP_PATHS.some(own => (own.endsWith('*') ? path.startsWith(own.slice(0, -1)) : path === own));

export const isHashedPath = (path: string) => HASHED_FOLDERS.some(folder => path.startsWith(folder));
