import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {setProductHidden} from '../../../server/features/products/index.js';
import {removeVotesOf} from '../../../server/features/votes/index.js';
import {TODAY, useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context, guest} = server;

const countVoteRows = async ({id}) =>
  (
    await context.db.row(
      sql`select count(*) from votes where product_id = ${id}`,
    )
  ).count;
const shownCount = async ({id}) =>
  (await guest.get(`/products/${id}`)).body.voteCount;

test('a vote adds one row and one to the count, and taking it back removes both', async () => {
  const product = await server.product({votes: 10});
  const ada = await server.member();

  const voted = await ada.put(`/votes/${product.id}`);
  assert.deepEqual(voted.body, {
    productId: product.id,
    voted: true,
    voteCount: 11,
    version: 11,
  });
  assert.equal(await countVoteRows(product), 11);

  const undone = await ada.delete(`/votes/${product.id}`);
  assert.deepEqual(undone.body, {
    productId: product.id,
    voted: false,
    voteCount: 10,
    version: 12,
  });
  assert.equal(await countVoteRows(product), 10);
});

test('a repeat changes neither the count nor its version', async () => {
  const product = await server.product();
  const ada = await server.member();
  for (const send of [ada.delete, ada.put]) {
    const first = await send(`/votes/${product.id}`);
    assert.deepEqual((await send(`/votes/${product.id}`)).body, first.body);
  }
  assert.equal(await shownCount(product), 1);
});

test('50 members who each send 5 votes at once raise the count by 50', async () => {
  const product = await server.product({votes: 3});
  const members = await Promise.all(
    Array.from({length: 50}, () => server.member()),
  );
  const replies = await Promise.all(
    members.flatMap(member =>
      Array.from({length: 5}, () => member.put(`/votes/${product.id}`)),
    ),
  );
  assert.deepEqual([...new Set(replies.map(reply => reply.status))], [200]);
  assert.equal(await shownCount(product), 53);
  assert.equal(await countVoteRows(product), 53);
});

test('a bad vote does not spoil the good ones sent with it', async () => {
  const product = await server.product();
  const members = await Promise.all(
    Array.from({length: 12}, () => server.member()),
  );
  const targets = [product.id, 'missing', '%00'];
  const replies = await Promise.all(
    members.map((member, index) => member.put(`/votes/${targets[index % 3]}`)),
  );
  assert.deepEqual(
    replies.map(reply => reply.status),
    members.map((member, index) => [200, 404, 422][index % 3]),
  );
  assert.equal(await shownCount(product), 4);
});

test("a member's next read of any list includes their own vote", async () => {
  const product = await server.product();
  const ada = await server.member();
  const readCounts = async () => [
    (await ada.get('/days/today')).body.items[0].voteCount,
    (await ada.get('/trending?period=week')).body.items[0].voteCount,
    await shownCount(product),
  ];
  assert.deepEqual(await readCounts(), [0, 0, 0]);
  await ada.put(`/votes/${product.id}`);
  assert.deepEqual(await readCounts(), [1, 1, 1]);
});

test('a guest cannot vote, and a maker can on their own product', async () => {
  const mara = await server.member();
  const product = await server.product({makerIds: [mara.id]});
  assert.equal((await guest.put(`/votes/${product.id}`)).status, 401);
  assert.equal((await mara.put(`/votes/${product.id}`)).body.voteCount, 1);
});

test('votes add to the total that an archive carried over', async () => {
  const product = await server.product({
    launchDay: '2021-05-01',
    carriedVotes: 40,
  });
  const ada = await server.member();
  assert.equal((await ada.delete(`/votes/${product.id}`)).body.voteCount, 40);
  assert.equal((await ada.put(`/votes/${product.id}`)).body.voteCount, 41);
});

test("removing a member's votes reaches hidden products too", async () => {
  const [shown, hidden] = [
    await server.product({votes: 2}),
    await server.product(),
  ];
  const ada = await server.member();
  await ada.put(`/votes/${shown.id}`);
  await ada.put(`/votes/${hidden.id}`);
  await setProductHidden(context, hidden.id, true);

  assert.equal(await removeVotesOf(context, ada.id), 2);
  await setProductHidden(context, hidden.id, false);
  assert.deepEqual([await shownCount(shown), await shownCount(hidden)], [2, 0]);
});

test('upvoted products are paged, latest vote first, without hidden ones', async () => {
  const ada = await server.member();
  const products = [];
  for (const [minute, name] of ['One', 'Two', 'Three', 'Four'].entries()) {
    server.clock.set(`${TODAY}T13:0${minute}:00Z`);
    products.push(await server.product({name}));
    await ada.put(`/votes/${products[minute].id}`);
  }
  await setProductHidden(context, products[2].id, true);

  const first = (await ada.get('/me/upvotes?limit=2')).body;
  const second = (
    await ada.get(`/me/upvotes?limit=2&cursor=${first.nextCursor}`)
  ).body;
  assert.deepEqual(
    [...first.items, ...second.items].map(item => item.name),
    ['Four', 'Two', 'One'],
  );
  assert.equal(second.nextCursor, null);
});

test("a launch's figures give its votes by hour and the gap to the next rank", async () => {
  server.clock.set(`${TODAY}T00:30:00Z`);
  const leader = await server.product({votes: 9});
  const product = await server.product({votes: 2});
  server.clock.set(`${TODAY}T02:40:00Z`);
  await server.addVotes(product.id, 3);
  server.clock.set(`${TODAY}T03:10:00Z`);

  const {body} = await guest.get(`/products/${product.id}/figures`);
  assert.deepEqual(
    [body.rank, body.votesBehind, body.votesLastHour, body.votesByHour],
    [2, 4, 3, [2, 0, 3, 0]],
  );
  assert.equal(
    (await guest.get(`/products/${leader.id}/figures`)).body.votesBehind,
    null,
  );
});
