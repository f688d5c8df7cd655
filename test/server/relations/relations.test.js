import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {setSuspended} from '../../../server/features/members/index.js';
import {readAllPages} from '../../support/paging.js';
import {TODAY, useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context, guest} = server;

const members = count =>
  Promise.all(Array.from({length: count}, () => server.member()));
const idsOf = items => items.map(item => item.id);
const listed = async ({id}, kind, limit) =>
  idsOf(await readAllPages(guest, `/users/${id}/${kind}`, limit));

/** `[followers, following]`, after checking both against their lists. */
const countsOf = async member => {
  const {body} = await guest.get(`/users/${member.id}`);
  assert.equal((await listed(member, 'followers')).length, body.followerCount);
  assert.equal((await listed(member, 'following')).length, body.followingCount);
  return [body.followerCount, body.followingCount];
};

test('following and unfollowing move both counts, and a repeat moves nothing', async () => {
  const [ada, teo] = await members(2);
  for (const [send, reply] of [
    [ada.put, {following: true, followerCount: 1, version: 1}],
    [ada.put, {following: true, followerCount: 1, version: 1}],
    [ada.delete, {following: false, followerCount: 0, version: 2}],
    [ada.delete, {following: false, followerCount: 0, version: 2}],
  ]) {
    assert.deepEqual((await send(`/follows/${teo.id}`)).body, reply);
    assert.deepEqual(await countsOf(teo), [reply.followerCount, 0]);
    assert.deepEqual(await countsOf(ada), [0, reply.followerCount]);
    assert.deepEqual((await teo.get(`/me/relations/${ada.id}`)).body, {
      followsYou: reply.following,
    });
  }
});

test('nobody follows or blocks themselves, or someone who is not there', async () => {
  const ada = await server.member();
  for (const kind of ['follows', 'blocks']) {
    assert.equal((await ada.put(`/${kind}/${ada.id}`)).status, 422);
    assert.equal((await ada.put(`/${kind}/nobody`)).status, 404);
  }
});

test("a member's relations hold their own votes, follows and blocks", async () => {
  const [ada, teo, rin] = await members(3);
  const product = await server.product();
  await ada.put(`/votes/${product.id}`);
  await ada.put(`/follows/${teo.id}`);
  await ada.put(`/blocks/${rin.id}`);

  assert.deepEqual((await ada.get('/me/relations')).body, {
    votedProductIds: [product.id],
    followingIds: [teo.id],
    blockedIds: [rin.id],
  });
  assert.deepEqual((await rin.get('/me/relations')).body, {
    votedProductIds: [],
    followingIds: [],
    blockedIds: [],
  });
});

test('followers come latest first, each once, whatever the page size', async () => {
  const [teo, ...fans] = await members(8);
  for (const [minute, fan] of fans.entries()) {
    server.clock.set(`${TODAY}T13:0${minute}:00Z`);
    await fan.put(`/follows/${teo.id}`);
  }
  for (const limit of [1, 3, 7]) {
    assert.deepEqual(
      await listed(teo, 'followers', limit),
      idsOf(fans).reverse(),
    );
  }
});

test('a block ends the follows in both directions for good', async () => {
  const [ada, teo] = await members(2);
  await ada.put(`/follows/${teo.id}`);
  await teo.put(`/follows/${ada.id}`);

  assert.equal((await ada.put(`/blocks/${teo.id}`)).status, 204);
  assert.deepEqual(idsOf(await readAllPages(ada, '/blocks')), [teo.id]);
  assert.equal((await ada.delete(`/blocks/${teo.id}`)).status, 204);

  assert.deepEqual(await readAllPages(ada, '/blocks'), []);
  assert.deepEqual(
    [await countsOf(ada), await countsOf(teo)].flat(),
    [0, 0, 0, 0],
  );
  assert.equal((await teo.put(`/follows/${ada.id}`)).status, 200);
});

test('a follow across a block is refused in the same words on both sides', async () => {
  const [ada, teo] = await members(2);
  await ada.put(`/blocks/${teo.id}`);
  await teo.delete(`/blocks/${ada.id}`);

  const blocker = await ada.put(`/follows/${teo.id}`);
  const blocked = await teo.put(`/follows/${ada.id}`);
  assert.deepEqual([blocker.status, blocked.status], [403, 403]);
  assert.deepEqual(blocker.body, blocked.body);
  assert.doesNotMatch(blocked.body.message, /block/i);
});

test('a suspended member is in no list or count until they are restored', async () => {
  const [ada, teo, rin] = await members(3);
  await ada.put(`/follows/${teo.id}`);
  await teo.put(`/follows/${ada.id}`);
  await rin.put(`/follows/${ada.id}`);

  await setSuspended(context, teo.id, true);
  await setSuspended(context, teo.id, true);
  assert.deepEqual(await countsOf(ada), [1, 0]);
  assert.deepEqual((await ada.get('/me/relations')).body.followingIds, []);
  assert.equal((await rin.put(`/follows/${teo.id}`)).status, 404);
  assert.equal((await teo.put(`/follows/${rin.id}`)).status, 403);
  for (const part of ['', '/products', '/followers', '/following']) {
    assert.equal((await guest.get(`/users/${teo.id}${part}`)).status, 404);
  }

  await setSuspended(context, teo.id, false);
  assert.deepEqual(await countsOf(ada), [2, 1]);
  assert.deepEqual(await countsOf(teo), [1, 1]);
});

test('any rush of follows and unfollows keeps counts equal to lists, with no deadlock', async t => {
  const people = await members(4);
  const person = fc.constantFrom(...people);
  const step = fc
    .tuple(person, fc.constantFrom('put', 'delete'), person)
    .filter(([follower, , maker]) => follower !== maker);
  const transactions = t.mock.method(context.db, 'transaction');

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 16, maxLength: 32}),
      async steps => {
        const replies = await Promise.all(
          steps.map(([follower, method, maker]) =>
            follower[method](`/follows/${maker.id}`),
          ),
        );
        assert.ok(replies.every(reply => reply.status === 200));
        await Promise.all(people.map(countsOf));
      },
    ),
    {seed: 3, numRuns: 12, endOnFailure: true},
  );
  // A deadlock is retried, so only its failed transaction would show it.
  await assert.doesNotReject(
    Promise.all(transactions.mock.calls.map(call => call.result)),
  );
});
