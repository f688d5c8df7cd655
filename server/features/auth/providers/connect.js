import * as openid from 'openid-client';

// Two calls and an avatar must fit in the 15 seconds that the app waits.
const TIMEOUT_SECONDS = 5;

const configure = (setup, {authenticate, mendTokenReply}) => {
  const config = new openid.Configuration(
    {
      issuer: setup.ISSUER ?? setup.AUTHORIZE_URL,
      authorization_endpoint: setup.AUTHORIZE_URL,
      token_endpoint: setup.TOKEN_URL,
      jwks_uri: setup.KEYS_URL,
      revocation_endpoint: setup.REVOKE_URL,
    },
    setup.CLIENT_ID,
    undefined,
    authenticate,
  );
  config.timeout = TIMEOUT_SECONDS;
  // The settings admit plain HTTP only on loopback.
  openid.allowInsecureRequests(config);
  openid.enableNonRepudiationChecks(config);
  if (mendTokenReply) {
    config[openid.customFetch] = async (url, options) => {
      const response = await fetch(url, options);
      return response.ok && options.method === 'POST'
        ? mendTokenReply(await response.json())
        : response;
    };
  }
  return config;
};

const fetchProfile = async (config, url, tokens) => {
  const response = await openid.fetchProtectedResource(
    config,
    tokens.access_token,
    new URL(url),
    'GET',
  );
  if (!response.ok) {
    throw new Error(`The profile request got status ${response.status}`);
  }
  return response.json();
};

/**
 * The calls to one provider. Its `dialect` holds what sets it apart:
 * - `authenticate`: how our client proves itself
 * - `askFor(challenge)`: the parameters of its authorisation page
 * - `mendTokenReply(body)`: a conforming Response for one that isn't
 * - `toPerson(profile, tokens)`: `{subject, name, login, avatarUrl, grant}`
 */
export const connect = (setup, dialect, callbackUrl) => {
  const config = configure(setup, dialect);

  const authorizeUrl = ({state, challenge}) => {
    const url = openid.buildAuthorizationUrl(config, {
      redirect_uri: callbackUrl,
      state,
      ...dialect.askFor(challenge),
    });
    return url.href;
  };

  const identify = async ({code, verifier, challenge}) => {
    const {nonce} = dialect.askFor(challenge);
    const tokens = await openid.authorizationCodeGrant(
      config,
      new URL(`${callbackUrl}?${new URLSearchParams({code})}`),
      nonce ? {expectedNonce: nonce} : {pkceCodeVerifier: verifier},
    );
    const profile = setup.PROFILE_URL
      ? await fetchProfile(config, setup.PROFILE_URL, tokens)
      : tokens.claims();
    const person = dialect.toPerson(profile, tokens);
    if (!person.subject) {
      throw new Error('The profile has no id');
    }
    return person;
  };

  const revoke = grant =>
    openid.tokenRevocation(config, grant, {token_type_hint: 'refresh_token'});

  return {authorizeUrl, identify, revoke};
};
