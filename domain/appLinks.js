export const APP_SCHEME = 'app.sunup://';

/** Where the server sends the browser build of the app from. */
export const BROWSER_BASE = '/app';

/** The path that a provider's page returns to. */
export const AUTH_PATH = 'auth';
