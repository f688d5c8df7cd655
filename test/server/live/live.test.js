import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftDay} from '../../../domain/days.js';
import {setProductHidden} from '../../../server/features/products/index.js';
import {eventually} from '../../support/eventually.js';
import {TODAY, useTestServer} from '../../support/server.js';
import {watch} from '../../support/socket.js';

const server = await useTestServer();
const DAY_ROOM = `day:${TODAY}`;

const hearsUpdate = (watcher, expected) =>
  eventually(() => {
    const update = watcher.heard('rank:update').at(-1);
    assert.deepEqual(update, {...update, ...expected});
  });

test("a guest watching the day hears a product's new count and rank", async t => {
  await server.product({votes: 1});
  const product = await server.product({votes: 1});
  const watcher = await watch(t, server.url, {rooms: [DAY_ROOM]});
  await server.addVotes(product.id, 1);
  await hearsUpdate(watcher, {
    productId: product.id,
    voteCount: 2,
    rank: 1,
    votesLastHour: 2,
    version: 2,
  });
});

test('a burst of votes is merged, and its last value arrives', async t => {
  const product = await server.product();
  const members = await Promise.all(
    Array.from({length: 60}, () => server.member()),
  );
  const watcher = await watch(t, server.url, {rooms: [DAY_ROOM]});
  await Promise.all(members.map(member => member.put(`/votes/${product.id}`)));

  await hearsUpdate(watcher, {voteCount: 60});
  const versions = watcher.heard('rank:update').map(update => update.version);
  assert.ok(versions.length < 60);
  assert.deepEqual(
    versions,
    versions.toSorted((a, b) => a - b),
  );
});

test("a product's room hears that it was overtaken, and that the other was hidden", async t => {
  const mine = await server.product({votes: 2});
  const rival = await server.product({votes: 1});
  const watcher = await watch(t, server.url, {rooms: [`product:${mine.id}`]});

  await server.addVotes(rival.id, 4);
  await hearsUpdate(watcher, {productId: mine.id, rank: 2, votesBehind: 3});
  await setProductHidden(server.context, rival.id, true);
  await hearsUpdate(watcher, {productId: mine.id, rank: 1, votesBehind: null});
});

test("the last hour's figure falls as time passes", async t => {
  const product = await server.product({votes: 3});
  const watcher = await watch(t, server.url, {
    rooms: [`product:${product.id}`],
  });
  server.clock.set(`${TODAY}T13:05:00Z`);
  await hearsUpdate(watcher, {voteCount: 3, votesLastHour: 0});
});

test("tomorrow's room hears nothing of a scheduled launch until midnight", async t => {
  const tomorrow = shiftDay(TODAY, 1);
  const watcher = await watch(t, server.url, {
    rooms: [DAY_ROOM, `day:${tomorrow}`],
  });
  const scheduled = await server.product({launchDay: tomorrow});
  const answer = await watcher.socket.emitWithAck(
    'join',
    `product:${scheduled.id}`,
  );
  assert.equal(answer.code, 'not_found');

  await server.product();
  await eventually(() =>
    assert.deepEqual(watcher.heard('day:changed'), [{day: TODAY}]),
  );
  server.clock.set(`${tomorrow}T00:00:00Z`);
  await eventually(() =>
    assert.deepEqual(watcher.heard('day:changed').at(-1), {day: tomorrow}),
  );
});

test('a leave sent right after its join wins', async t => {
  const [left, kept] = [
    await server.product(),
    await server.product({launchDay: '2024-01-01'}),
  ];
  const watcher = await watch(t, server.url, {rooms: [`product:${kept.id}`]});
  watcher.socket.emit('join', `product:${left.id}`);
  await watcher.socket.emitWithAck('leave', `product:${left.id}`);

  await server.addVotes(left.id, 1);
  await server.addVotes(kept.id, 1);
  await hearsUpdate(watcher, {productId: kept.id});
  assert.equal(watcher.heard('rank:update').length, 1);
});

test("a socket can't join a member's room, or more than 50 rooms", async t => {
  const ada = await server.member();
  const rooms = Array.from(
    {length: 50},
    (_, back) => `day:${shiftDay(TODAY, -back)}`,
  );
  const {socket} = await watch(t, server.url, {rooms: rooms.slice(1)});
  assert.equal(
    (await socket.emitWithAck('join', `member:${ada.id}`)).code,
    'invalid',
  );
  assert.deepEqual(await socket.emitWithAck('join', rooms[0]), {ok: true});
  assert.match(
    (await socket.emitWithAck('join', 'day:2020-01-01')).message,
    /at most 50/,
  );
});

test('a bad token is refused as signed out', async t => {
  await assert.rejects(watch(t, server.url, {token: 'stale'}), {
    data: {code: 'signed_out'},
  });
});

test('only the member concerned hears that a push waits', async t => {
  const [ada, teo] = [await server.member(), await server.member()];
  const hers = await watch(t, server.url, {token: ada.token});
  const his = await watch(t, server.url, {token: teo.token});
  server.context.events.emit('push:waiting', {memberIds: [ada.id]});

  await eventually(() => assert.equal(hers.heard('push').length, 1));
  await his.socket.emitWithAck('join', DAY_ROOM);
  assert.equal(his.heard('push').length, 0);
});
