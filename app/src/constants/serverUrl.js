/** The server's origin, put here by the build (see babel.config.js). */
export const SERVER_URL = process.env.SUNUP_SERVER_URL;
