import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftDay} from '../../../domain/days.js';
import {setProductHidden} from '../../../server/features/products/index.js';
import {readAllPages} from '../../support/paging.js';
import {TODAY, useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context, guest} = server;

const TOMORROW = shiftDay(TODAY, 1);

const figuresOf = async ({id}) => {
  const {body} = await guest.get(`/users/${id}`);
  return [
    body.launchCount,
    body.upvotesReceived,
    body.daysWon,
    body.topThreeFinishes,
  ];
};

const namesAndRanks = async (client, path) =>
  (await readAllPages(client, path, 2)).map(({name, rank}) => [name, rank]);

test('a profile is found by id or handle, and is the same for every viewer', async () => {
  const teo = await server.member('Teo');
  const byId = await guest.get(`/users/${teo.id}`);
  const byHandle = await teo.get('/users/@TEO');
  assert.equal(byId.body.handle, 'teo');
  assert.equal(byHandle.headers.get('etag'), byId.headers.get('etag'));
  assert.deepEqual(await figuresOf(teo), [0, 0, 0, 0]);
  for (const unknown of ['teo', '@rin', '@', '@%25']) {
    assert.equal((await guest.get(`/users/${unknown}`)).status, 404);
  }
});

test('only closed days count as days won and top-three finishes', async () => {
  const teo = await server.member();
  for (const [daysAgo, rivals] of [
    [0, 0],
    [1, 0],
    [2, 2],
    [3, 3],
  ]) {
    const launchDay = shiftDay(TODAY, -daysAgo);
    await server.product({
      name: `${daysAgo} ago`,
      launchDay,
      makerIds: [teo.id],
      votes: 1,
    });
    for (let rival = 0; rival < rivals; rival += 1) {
      await server.product({launchDay, votes: 2});
    }
  }
  assert.deepEqual(await figuresOf(teo), [4, 4, 1, 2]);
  assert.deepEqual(await namesAndRanks(guest, `/users/${teo.id}/products`), [
    ['0 ago', 1],
    ['1 ago', 1],
    ['2 ago', 3],
    ['3 ago', 4],
  ]);

  server.clock.set(`${TOMORROW}T00:00:00Z`);
  assert.deepEqual(await figuresOf(teo), [4, 4, 2, 3]);
});

test('a scheduled product is in My launches only, until its day comes', async () => {
  const teo = await server.member();
  await server.product({name: 'Soon', launchDay: TOMORROW, makerIds: [teo.id]});
  const publicPath = `/users/${teo.id}/products`;

  assert.deepEqual(await figuresOf(teo), [0, 0, 0, 0]);
  assert.deepEqual(await namesAndRanks(teo, publicPath), []);
  assert.deepEqual(await namesAndRanks(teo, '/me/launches'), [['Soon', null]]);

  server.clock.set(`${TOMORROW}T00:00:00Z`);
  assert.deepEqual(await figuresOf(teo), [1, 0, 0, 0]);
  assert.deepEqual(await namesAndRanks(teo, publicPath), [['Soon', 1]]);
});

test('a hidden product leaves the figures and both lists', async () => {
  const teo = await server.member();
  const product = await server.product({
    launchDay: shiftDay(TODAY, -1),
    makerIds: [teo.id],
    votes: 2,
  });
  assert.deepEqual(await figuresOf(teo), [1, 2, 1, 1]);

  await setProductHidden(context, product.id, true);
  assert.deepEqual(await figuresOf(teo), [0, 0, 0, 0]);
  assert.deepEqual(await namesAndRanks(guest, `/users/${teo.id}/products`), []);
  assert.deepEqual(await namesAndRanks(teo, '/me/launches'), []);
});
