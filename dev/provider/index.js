import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import {exportJWK, generateKeyPair, SignJWT} from 'jose';
import {settingName} from '../../server/platform/providerSettings.js';
import {apple} from './apple.js';
import {endpoints} from './endpoints.js';
import {github, google, x} from './manners.js';

export {attachTestLogin} from './people.js';

const MANNERS = {apple, google, github, x};
const CLIENT_ID = 'sunup-local_client';
const KEY_HEADER = {alg: 'RS256', kid: 'local'};
const FONTS = '../../app/src/assets/fonts';
const ASSETS = [
  ['/choice.css', 'text/css', './choice.css'],
  ['/medium.ttf', 'font/ttf', `${FONTS}/PlusJakartaSans-Medium.ttf`],
  ['/bold.ttf', 'font/ttf', `${FONTS}/PlusJakartaSans-Bold.ttf`],
];

const {resolve} = createRequire(import.meta.url);

const settingsFor = (url, {provider, manner}) => {
  const own = `${url}/${provider}`;
  return Object.entries({
    CLIENT_ID,
    ...manner.credentials,
    AUTHORIZE_URL: `${own}/authorize`,
    TOKEN_URL: `${own}/token`,
    ...(manner.profile
      ? {PROFILE_URL: `${own}/profile`, AVATAR_ORIGIN: url}
      : {KEYS_URL: `${url}/keys`, REVOKE_URL: `${own}/revoke`}),
  }).map(([key, value]) => [settingName(provider, key), value]);
};

/**
 * Stands in for all four providers, on a loopback port of its own, for the Sunup
 * at `publicUrl`. Its page offers `logins`: `[{login, name, note}]`.
 * `settings` points a server at it; `appleGrants` and `setDown` serve tests.
 */
export const startLocalProvider = async ({
  publicUrl,
  logins = [],
  port = 0,
}) => {
  const app = Fastify({forceCloseConnections: true}).register(formbody);
  const keys = await generateKeyPair(KEY_HEADER.alg);
  const grants = new Map();
  let isDown = false;

  const signIdToken = claims =>
    new SignJWT({...claims, aud: CLIENT_ID})
      .setProtectedHeader(KEY_HEADER)
      .setIssuedAt()
      .setExpirationTime('10 minutes')
      .sign(keys.privateKey);

  app.addHook('onRequest', (request, reply, done) =>
    isDown ? done(new Error('The provider is down')) : done(),
  );
  app.get('/keys', async () => ({
    keys: [{...(await exportJWK(keys.publicKey)), ...KEY_HEADER}],
  }));
  for (const [path, type, file] of ASSETS) {
    app.get(path, async (request, reply) =>
      reply.type(type).send(await readFile(resolve(file))),
    );
  }

  const providers = Object.entries(MANNERS).map(([provider, createManner]) => ({
    provider,
    manner: createManner({clientId: CLIENT_ID, signIdToken, grants}),
    clientId: CLIENT_ID,
    callbackUrl: `${publicUrl}/api/auth/${provider}/callback`,
    logins,
  }));
  for (const options of providers) {
    app.register(endpoints, {...options, prefix: `/${options.provider}`});
  }
  const url = await app.listen({host: '127.0.0.1', port});

  return {
    url,
    settings: Object.fromEntries(
      providers.flatMap(options => settingsFor(url, options)),
    ),
    close: () => app.close(),
    appleGrants: grants,
    setDown: down => {
      isDown = down;
    },
  };
};
