import assert from 'node:assert/strict';
import {test} from 'node:test';
import {useSignInServer} from '../../support/signIn.js';
import {collectCode} from '../../support/signInSteps.js';

const server = await useSignInServer();

const link = async (member, provider, login) => {
  const path = `/me/providers/${provider}`;
  return member.post(
    path,
    await collectCode(member, path, {login_hint: login}),
  );
};

test('a linked provider signs in to the same account', async () => {
  const ada = await server.signIn('github', 'ada');
  const linked = await link(ada, 'apple', 'ada');

  assert.deepEqual(linked.body.providers.toSorted(), ['apple', 'github']);
  assert.deepEqual((await ada.get('/me/providers')).body.items, [
    {provider: 'apple', login: null},
    {provider: 'github', login: 'ada'},
  ]);
  assert.equal((await server.signIn('apple', 'ada')).id, ada.id);
});

test("another member's identity can't be linked", async () => {
  const ada = await server.signIn('github', 'ada');
  const teo = await server.signIn('google', 'teo');
  const {status, body} = await link(ada, 'google', 'teo');

  assert.equal(status, 409);
  assert.match(body.message, /belongs to another Sunup member/);
  assert.equal((await server.signIn('google', 'teo')).id, teo.id);
});

test('a member has one identity per provider', async () => {
  const ada = await server.signIn('github', 'ada');
  assert.equal((await link(ada, 'github', 'ada')).status, 200);
  assert.equal((await link(ada, 'github', 'ada-at-work')).status, 409);
});

test('a linking attempt is finished only by its session, and never as a sign-in', async () => {
  const phone = await server.signIn('github', 'ada');
  const tablet = await server.signIn('github', 'ada');
  const path = '/me/providers/x';
  const answer = await collectCode(phone, path, {login_hint: 'ada'});

  assert.equal((await server.guest.post('/auth/x', answer)).status, 422);
  assert.equal((await tablet.post(path, answer)).status, 422);
  assert.equal((await phone.post(path, answer)).status, 200);
});

test('a sign-in attempt links nothing', async () => {
  const ada = await server.signIn('github', 'ada');
  const answer = await collectCode(server.guest, '/auth/x', {
    login_hint: 'teo',
  });
  assert.equal((await ada.post('/me/providers/x', answer)).status, 422);
});

test('the last way to sign in stays, even when two are unlinked at once', async () => {
  const ada = await server.signIn('github', 'ada');
  await link(ada, 'x', 'ada');
  const replies = await Promise.all([
    ada.delete('/me/providers/github'),
    ada.delete('/me/providers/x'),
  ]);

  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 422]);
  assert.equal((await ada.get('/me')).body.providers.length, 1);
});

test('unlinking Apple revokes its grant and frees the identity', async () => {
  const ada = await server.signIn('github', 'ada');
  await link(ada, 'apple', 'ada');
  await ada.delete('/me/providers/apple');
  await server.runJobs();

  assert.equal(server.provider.appleGrants.has('ada'), false);
  assert.equal((await server.signIn('apple', 'ada')).isNew, true);
});
