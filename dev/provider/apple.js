import {generateKeyPairSync} from 'node:crypto';
import {jwtVerify} from 'jose';
import {newSecret} from './tickets.js';

const ISSUER = 'https://appleid.apple.com';
const TEAM_ID = 'LOCALTEAM1';
const KEY_ID = 'LOCALKEY01';
const LONGEST_SECRET_SECONDS = 15_777_000;

/** Apple's manner. `grants` holds the refresh tokens of each login that agreed. */
export const apple = ({clientId, signIdToken, grants}) => {
  const keys = generateKeyPairSync('ec', {namedCurve: 'P-256'});

  const isSignedSecret = async secret => {
    const {payload, protectedHeader} = await jwtVerify(secret, keys.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: clientId,
      audience: ISSUER,
    });
    return (
      protectedHeader.kid === KEY_ID &&
      payload.exp - payload.iat <= LONGEST_SECRET_SECONDS
    );
  };

  const tellNameOnce = ({login, name}) => {
    if (grants.has(login)) {
      return {};
    }
    grants.set(login, []);
    const [firstName, ...rest] = name?.split(' ') ?? [];
    const user = {name: {firstName, lastName: rest.join(' ')}};
    return name ? {user: JSON.stringify(user)} : {};
  };

  return {
    credentials: {
      TEAM_ID,
      KEY_ID,
      PRIVATE_KEY: keys.privateKey.export({type: 'pkcs8', format: 'pem'}),
    },
    codeSeconds: 300,
    cancelError: 'user_cancelled_authorize',
    callbackExtras: tellNameOnce,
    accepts: query => !query.scope || query.response_mode === 'form_post',
    isClient: ({body}) =>
      body.client_id === clientId &&
      isSignedSecret(body.client_secret).catch(() => false),
    tokenExtras: async ({id, login}, {nonce}) => {
      const refreshToken = newSecret();
      grants.get(login)?.push(refreshToken);
      return {
        expires_in: 3600,
        refresh_token: refreshToken,
        id_token: await signIdToken({iss: ISSUER, sub: `${id}`, nonce}),
      };
    },
    revoke: token => {
      const grant = [...grants].find(([, tokens]) => tokens.includes(token));
      grants.delete(grant?.[0]);
    },
  };
};
