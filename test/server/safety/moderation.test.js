import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftDay} from '../../../domain/days.js';
import * as moderation from '../../../server/features/moderation/index.js';
import {eventually} from '../../support/eventually.js';
import {addModerator} from '../../support/moderator.js';
import {TODAY, useTestServer} from '../../support/server.js';
import {watch} from '../../support/socket.js';
import {comment, readersFor, report} from './steps.js';

const server = await useTestServer();
const {context, guest} = server;
const {readProduct, readComments} = readersFor(guest);

/** Every item of a moderators' list, read one to a page. */
const readAll = async (list, ...subject) => {
  const items = [];
  let cursor;
  do {
    const page = await list(context, ...subject, {cursor, limit: 1});
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};

test('a hidden product leaves every route, count and Activity, and comes back when unhidden', async t => {
  const [mara, ada] = [await server.member(), await server.member()];
  const noor = await addModerator(server);
  const product = await server.product({
    makerIds: [mara.id],
    categoryIds: ['monitoring'],
  });
  await ada.put(`/follows/${mara.id}`);
  await ada.put(`/votes/${product.id}`);
  const written = await comment(ada, product);
  await report(ada, 'product', product);
  const routes = [
    [guest, '/days/today'],
    [guest, '/trending?period=week'],
    [guest, '/search?q=ledgerleaf'],
    [guest, '/categories/monitoring/products'],
    [guest, `/products/${product.id}`],
    [guest, `/products/${product.id}/figures`],
    [guest, `/products/${product.id}/comments`],
    [guest, `/comments/${written.id}/thread`],
    [guest, `/users/${mara.id}/products`],
    [ada, '/me/feed'],
    [ada, '/me/upvotes'],
    [ada, '/me/relations'],
    [mara, '/me/launches'],
    [mara, '/activity'],
  ];
  const expectShown = async isShown => {
    const mention = new RegExp(`${product.id}|${written.id}`);
    for (const [client, path] of routes) {
      const {body} = await client.get(path);
      assert.equal(mention.test(JSON.stringify(body)), isShown, path);
    }
    const category = (await guest.get('/categories/monitoring')).body;
    const maker = (await guest.get(`/users/${mara.id}`)).body;
    assert.deepEqual(
      [category.productCount, maker.launchCount, maker.upvotesReceived],
      Array(3).fill(Number(isShown)),
    );
  };
  const {heard} = await watch(t, server.url, {rooms: [`day:${TODAY}`]});

  await noor.act('hide', 'product', product.id);
  await expectShown(false);
  assert.deepEqual(await readAll(moderation.listOpenReports), []);
  await eventually(() =>
    assert.deepEqual(heard('day:changed'), [{day: TODAY}]),
  );

  await noor.act('unhide', 'product', product.id);
  await expectShown(true);
});

test('the text of a comment that was deleted while hidden never returns', async () => {
  const [ada, noor] = [await server.member(), await addModerator(server)];
  const product = await server.product();
  await comment(ada, product, 'Stays');
  const {id} = await comment(ada, product, 'Goes');
  const counts = [(await readProduct(product)).commentCount];

  for (const step of [
    () => noor.act('hide', 'comment', id),
    () => ada.delete(`/comments/${id}`),
    () => noor.act('unhide', 'comment', id),
  ]) {
    await step();
    counts.push((await readProduct(product)).commentCount);
    const texts = (await readComments(product)).map(({body}) => body);
    assert.deepEqual(texts, ['Stays']);
  }
  assert.deepEqual(counts, [2, 1, 1, 1]);
});

test('a suspension hides profile and comments and stops writes, until it is lifted', async () => {
  const [teo, noor] = [await server.member(), await addModerator(server)];
  const product = await server.product();
  await report(noor, 'comment', await comment(teo, product));
  const look = async () => [
    (await guest.get(`/users/${teo.id}`)).status,
    (await teo.put(`/votes/${product.id}`)).status,
    (await readProduct(product)).commentCount,
  ];
  assert.deepEqual(await look(), [200, 200, 1]);

  await noor.act('suspend', 'user', teo.id);
  assert.deepEqual(await look(), [404, 403, 0]);
  assert.deepEqual(await readAll(moderation.listOpenReports), []);
  assert.equal((await readAll(moderation.listSuspended))[0].id, teo.id);

  await noor.act('restore', 'user', teo.id);
  assert.deepEqual(await look(), [200, 200, 1]);
});

test("a member's votes go only by a separate action, after a suspension", async () => {
  const [teo, noor] = [await server.member(), await addModerator(server)];
  const product = await server.product({votes: 2});
  await teo.put(`/votes/${product.id}`);

  await assert.rejects(noor.act('removeVotes', 'user', teo.id), {status: 422});
  await noor.act('suspend', 'user', teo.id);
  assert.equal((await readProduct(product)).voteCount, 3);
  await noor.act('removeVotes', 'user', teo.id);
  assert.equal((await readProduct(product)).voteCount, 2);
});

test('each action is logged with who, what and why', async () => {
  const noor = await addModerator(server);
  const {id} = await server.product();
  await noor.act('addCategory', 'category', null, {name: 'Kites'});
  await noor.act('renameCategory', 'category', 'kites', {name: 'Gliders'});
  await noor.act('setCategories', 'product', id, {categoryIds: ['kites']});
  await noor.act('ban', 'term', null, {term: 'https://Spam.example/x'});
  await noor.act('unban', 'term', null, {term: 'spam.example', reason: 'Oops'});

  const log = await readAll(moderation.listLog);
  assert.deepEqual(
    log.map(it => [it.moderator.handle, it.action, it.detail, it.reason]),
    [
      ['noor', 'unban', 'spam.example', 'Oops'],
      ['noor', 'ban', 'spam.example', 'Against the rules'],
      ['noor', 'setCategories', 'Gliders', 'Against the rules'],
      ['noor', 'renameCategory', 'Kites → Gliders', 'Against the rules'],
      ['noor', 'addCategory', 'Kites', 'Against the rules'],
    ],
  );
});

test('an action that is refused changes and logs nothing', async () => {
  const [ada, noor] = [await server.member(), await addModerator(server)];
  const {id} = await server.product();
  const hide = {action: 'hide', targetType: 'product', targetId: id};

  for (const [status, attempt] of [
    [403, () => moderation.moderate(context, ada.id, {...hide, reason: 'No'})],
    [422, () => noor.act('hide', 'product', id, {reason: ' '})],
    [422, () => noor.act('hide', 'user', ada.id)],
    [422, () => noor.act('addVotes', 'product', id)],
    [422, () => noor.act('suspend', 'user', noor.id)],
    [404, () => noor.act('hide', 'comment', 'missing')],
    [409, () => noor.act('dismiss', 'product', id)],
  ]) {
    await assert.rejects(attempt, {status});
  }
  assert.equal((await guest.get(`/products/${id}`)).status, 200);
  assert.deepEqual(await readAll(moderation.listLog), []);
});

test('moderators see upcoming launches, soonest first', async () => {
  const mara = await server.member('Mara');
  for (const days of [0, 9, 1]) {
    const launchDay = shiftDay(TODAY, days);
    await server.product({name: `In ${days}`, launchDay, makerIds: [mara.id]});
  }
  const upcoming = await readAll(moderation.listUpcoming);
  assert.deepEqual(
    upcoming.map(({name, makers}) => `${name} by ${makers[0].handle}`),
    ['In 1 by mara', 'In 9 by mara'],
  );
});

test("moderators see a product's voters with their age and other votes", async () => {
  const [product, other] = [await server.product(), await server.product()];
  const ada = await server.member('Ada');
  await ada.put(`/votes/${product.id}`);
  await ada.put(`/votes/${other.id}`);
  server.clock.set(`${TODAY}T15:00:00Z`);
  await (await server.member('Ring')).put(`/votes/${product.id}`);

  const voters = await readAll(moderation.listVoters, product.id);
  assert.deepEqual(
    voters.map(it => [it.handle, it.createdAt.getUTCHours(), it.voteCount]),
    [
      ['ada', 12, 2],
      ['ring', 15, 1],
    ],
  );
  const record = await moderation.findMemberRecord(context, '@Ada');
  assert.equal(record.voteCount, 2);
  assert.equal(await moderation.findMemberRecord(context, 'nobody'), undefined);
});
