/** The schema of each setting that sets up a sign-in provider. */
export const PROVIDER_SETTINGS = {};
