import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {
  finishSignIn,
  startSignIn,
} from '../../../server/features/auth/index.js';
import {TODAY} from '../../support/server.js';
import {useSignInServer} from '../../support/signIn.js';
import {collectCode, passProvider} from '../../support/signInSteps.js';

const PROVIDERS = ['apple', 'google', 'github', 'x'];

const server = await useSignInServer({env: {LOG_LEVEL: 'silent'}});
const {context, guest} = server;

const start = async (provider, client = 'phone') =>
  (await guest.post(`/auth/${provider}/start`, {client})).body;
const codeFor = provider =>
  collectCode(guest, `/auth/${provider}`, {login_hint: 'ada'});

for (const provider of PROVIDERS) {
  test(`${provider}: the first sign-in makes a member, and the next finds them`, async () => {
    const first = await server.signIn(provider, 'ada', {name: 'Ada O"Brandt'});
    const second = await server.signIn(provider, 'ada');

    assert.deepEqual([first.isNew, second.isNew], [true, false]);
    assert.notEqual(second.token, first.token);
    const {id, displayName, providers} = (await second.get('/me')).body;
    assert.deepEqual(
      {id, displayName, providers},
      {id: first.id, displayName: 'Ada O"Brandt', providers: [provider]},
    );
  });

  test(`${provider}: cancelling returns to the client with no code`, async () => {
    const {authorizeUrl, state} = await start(provider);
    const address = await passProvider(authorizeUrl, {cancel: 1});
    assert.equal(
      address.href,
      `app.sunup://auth?error=access_denied&state=${state}`,
    );
  });

  test(`${provider}: a code that the provider refuses gets a clear 422`, async () => {
    const answer = {...(await codeFor(provider)), code: 'mistyped'};
    const {status, body} = await guest.post(`/auth/${provider}`, answer);
    assert.equal(status, 422);
    assert.match(body.message, /didn't accept that sign-in/);
  });

  test(`${provider}: one attempt's code opens no session in another attempt`, async () => {
    const {code} = await codeFor(provider);
    const {state, verifier} = await start(provider);
    const answer = {code, state, verifier};
    assert.equal((await guest.post(`/auth/${provider}`, answer)).status, 422);
  });
}

test('a first sign-in succeeds whatever the provider calls the person', async () => {
  const people = [
    ['apple', 'nameless', {name: ''}],
    ['google', 'nameless', {name: ''}],
    ['github', 'nameless', {name: ''}],
    ['google', 'initial', {name: '李'}],
    ['github', 'al'],
    ['x', 'al'],
    ['github', 'a'.repeat(39)],
  ];
  const handles = new Set();
  for (const person of people) {
    const member = await server.signIn(...person);
    assert.match(member.handle, /^[a-z\d_-]{3,30}$/);
    assert.notEqual(member.displayName.trim(), '');
    handles.add(member.handle);
  }
  assert.equal(handles.size, people.length);
});

test('first sign-ins of one person on several devices at once make one member', async () => {
  const devices = await Promise.all(
    Array.from({length: 5}, () => server.signIn('github', 'ada')),
  );
  assert.equal(new Set(devices.map(device => device.id)).size, 1);
  assert.equal(devices.filter(device => device.isNew).length, 1);
});

test('each client is sent back to its own fixed address', async () => {
  const addresses = {
    phone: 'app.sunup://auth',
    web: `${server.url}/app/auth`,
    website: `${server.url}/sign-in/finish`,
  };
  for (const [client, expected] of Object.entries(addresses)) {
    const provider = 'apple';
    const {authorizeUrl, verifier} = await startSignIn(context, {
      provider,
      client,
    });
    const address = await passProvider(authorizeUrl, {login_hint: 'ada'});
    assert.equal(address.href.split('?')[0], expected);
    assert.deepEqual([...address.searchParams.keys()], ['code', 'state']);

    const answer = Object.fromEntries(address.searchParams);
    const {user} = await finishSignIn(context, {...answer, provider, verifier});
    assert.equal(user.displayName, 'ada');
  }
});

test('Google and GitHub are asked to show their account prompt', async () => {
  for (const provider of ['google', 'github']) {
    const {authorizeUrl} = await start(provider);
    const {searchParams} = new URL(authorizeUrl);
    assert.equal(searchParams.get('prompt'), 'select_account');
  }
});

test('an attempt needs its own verifier and provider, and works once', async () => {
  const answer = await codeFor('apple');
  const finish = async (provider, changes) =>
    (await guest.post(`/auth/${provider}`, {...answer, ...changes})).status;

  assert.equal(await finish('apple', {verifier: 'another'}), 422);
  assert.equal(await finish('google'), 422);
  assert.equal(await finish('apple'), 200);
  assert.equal(await finish('apple'), 422);
});

test('an attempt lives ten minutes, and is pruned later', async () => {
  const [prompt, late] = [await codeFor('github'), await codeFor('github')];
  const {authorizeUrl} = await start('github');

  server.clock.set(`${TODAY}T12:09:00Z`);
  assert.equal((await guest.post('/auth/github', prompt)).status, 200);

  server.clock.set(`${TODAY}T12:12:00Z`);
  assert.match(
    (await guest.post('/auth/github', late)).body.message,
    /expired/,
  );
  const address = await passProvider(authorizeUrl, {login_hint: 'ada'});
  assert.match(address.href, /^app\.sunup:\/\/auth\?error=expired&state=/);

  server.clock.set(`${TODAY}T14:00:00Z`);
  await server.runJobs();
  const left = await context.db.rows(sql`select state from sign_in_attempts`);
  assert.deepEqual(left, []);
});

test('a callback that nobody started passes its code to no client', async () => {
  const {status, headers} = await guest.get(
    '/auth/github/callback?code=stray&state=unknown',
  );
  assert.equal(status, 303);
  assert.equal(
    headers.get('location'),
    `${server.url}/sign-in/finish?error=expired`,
  );
});

test('a provider that is down gives a 503 that names it', async () => {
  const answer = await codeFor('google');
  server.provider.setDown(true);
  const {status, body} = await guest.post('/auth/google', answer);
  assert.equal(status, 503);
  assert.match(body.message, /^Google can't confirm/);
});

test("only Apple's refresh token is kept, and only encrypted", async () => {
  for (const provider of PROVIDERS) {
    await server.signIn(provider, 'ada');
  }
  const kept = await context.db.rows(
    sql`select provider, sealed_grant from identities where sealed_grant is not null`,
  );
  const [refreshToken] = server.provider.appleGrants.get('ada');
  assert.deepEqual(
    kept.map(identity => identity.provider),
    ['apple'],
  );
  assert.ok(!kept[0].sealedGrant.includes(refreshToken));
});
