import assert from 'node:assert/strict';
import {generateKeyPairSync} from 'node:crypto';
import {after, test} from 'node:test';
import {OAuth2Server} from 'oauth2-mock-server';
import {listProviders} from '../../../server/features/auth/index.js';
import {readSettings} from '../../../server/platform/settings.js';
import {useTestServer} from '../../support/server.js';
import {signInAt} from '../../support/signInSteps.js';

const APPLE_IDS = {
  APPLE_CLIENT_ID: 'app.sunup.web',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
};

// Written by others, so it can't share a mistake with the local provider.
const standard = new OAuth2Server();
await standard.issuer.keys.generate('RS256');
await standard.start(0, '127.0.0.1');
const standardUrl = `http://127.0.0.1:${standard.address().port}`;
after(() => standard.stop());

const server = await useTestServer({
  env: {
    GOOGLE_CLIENT_ID: 'id',
    GOOGLE_CLIENT_SECRET: 'secret',
    GOOGLE_AUTHORIZE_URL: `${standardUrl}/authorize`,
    GOOGLE_TOKEN_URL: `${standardUrl}/token`,
    GOOGLE_PROFILE_URL: `${standardUrl}/userinfo`,
  },
});

const providersWith = env => listProviders({settings: readSettings(env)});

test('settings point the exchange at any standard OpenID server', async () => {
  const {body} = await signInAt(server.url, 'google', 'ada');
  assert.deepEqual(body.user.providers, ['google']);
});

test('only the providers that have settings are offered or can start', async () => {
  assert.deepEqual(providersWith({}), []);
  assert.deepEqual((await server.guest.get('/auth/providers')).body, {
    providers: ['google'],
  });
  const reply = await server.guest.post('/auth/x/start', {client: 'phone'});
  assert.equal(reply.status, 404);
});

test('a wrong provider setting is refused in one line that names it', () => {
  const cases = [
    [
      {GITHUB_CLIENT_ID: 'id'},
      'GITHUB_CLIENT_SECRET must be set along with GITHUB_CLIENT_ID.',
    ],
    [
      {X_CLIENT_ID: ' ', X_CLIENT_SECRET: 'secret'},
      'X_CLIENT_ID must be set along with X_CLIENT_SECRET.',
    ],
    [APPLE_IDS, 'APPLE_PRIVATE_KEY must be set along with APPLE_CLIENT_ID.'],
    [
      {...APPLE_IDS, APPLE_PRIVATE_KEY: 'AuthKey.p8'},
      "APPLE_PRIVATE_KEY must be the text of Apple's .p8 key file.",
    ],
    [
      {GOOGLE_TOKEN_URL: 'http://example.com/token'},
      'GOOGLE_TOKEN_URL must be an https:// address.',
    ],
  ];
  for (const [env, message] of cases) {
    assert.throws(() => providersWith(env), {message});
  }
});

test("Apple's key may be given on one line", () => {
  const pem = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  }).privateKey.export({type: 'pkcs8', format: 'pem'});
  const APPLE_PRIVATE_KEY = pem.replaceAll('\n', '\\n');
  assert.deepEqual(providersWith({...APPLE_IDS, APPLE_PRIVATE_KEY}), ['apple']);
});
