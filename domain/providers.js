/** The sign-in providers, in the order of their buttons. */
export const PROVIDER_NAMES = {
  apple: 'Apple',
  google: 'Google',
  github: 'GitHub',
  x: 'X',
};

/** What to say of the `error` that a sign-in came back with. A cancel is silent. */
export const returnProblem = error => {
  if (error === 'access_denied') {
    return undefined;
  }
  return error === 'expired'
    ? 'That sign-in has expired. Please start again.'
    : "That sign-in didn't go through. Please try again.";
};
