const SECRET_PAIR = ['CLIENT_ID', 'CLIENT_SECRET'];

/**
 * Each provider's settings, without their prefix: the credentials that switch it
 * on, and the addresses that have a default.
 */
export const PROVIDER_SETUP = {
  apple: {
    credentials: ['CLIENT_ID', 'TEAM_ID', 'KEY_ID', 'PRIVATE_KEY'],
    addresses: {
      ISSUER: 'https://appleid.apple.com',
      AUTHORIZE_URL: 'https://appleid.apple.com/auth/authorize',
      TOKEN_URL: 'https://appleid.apple.com/auth/token',
      KEYS_URL: 'https://appleid.apple.com/auth/keys',
      REVOKE_URL: 'https://appleid.apple.com/auth/revoke',
    },
  },
  google: {
    credentials: SECRET_PAIR,
    addresses: {
      AUTHORIZE_URL: 'https://accounts.google.com/o/oauth2/v2/auth',
      TOKEN_URL: 'https://oauth2.googleapis.com/token',
      PROFILE_URL: 'https://openidconnect.googleapis.com/v1/userinfo',
      AVATAR_ORIGIN: 'https://lh3.googleusercontent.com',
    },
  },
  github: {
    credentials: SECRET_PAIR,
    addresses: {
      AUTHORIZE_URL: 'https://github.com/login/oauth/authorize',
      TOKEN_URL: 'https://github.com/login/oauth/access_token',
      PROFILE_URL: 'https://api.github.com/user',
      AVATAR_ORIGIN: 'https://avatars.githubusercontent.com',
    },
  },
  x: {
    credentials: SECRET_PAIR,
    addresses: {
      AUTHORIZE_URL: 'https://x.com/i/oauth2/authorize',
      TOKEN_URL: 'https://api.x.com/2/oauth2/token',
      PROFILE_URL: 'https://api.x.com/2/users/me?user.fields=profile_image_url',
      AVATAR_ORIGIN: 'https://pbs.twimg.com',
    },
  },
};

export const settingName = (provider, key) =>
  `${provider.toUpperCase()}_${key}`;

/** The schema of each setting that sets up a sign-in provider. */
export const PROVIDER_SETTINGS = Object.fromEntries(
  Object.entries(PROVIDER_SETUP).flatMap(
    ([provider, {credentials, addresses}]) =>
      [...credentials, ...Object.keys(addresses)].map(key => [
        settingName(provider, key),
        {type: 'string', default: addresses[key]},
      ]),
  ),
);
