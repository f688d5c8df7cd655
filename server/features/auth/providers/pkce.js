/** Authorisation parameters that bind the code to a verifier's `challenge`. */
export const withPkce = parameters => challenge => ({
  ...parameters,
  code_challenge: challenge,
  code_challenge_method: 'S256',
});
