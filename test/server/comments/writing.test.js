import assert from 'node:assert/strict';
import {test} from 'node:test';
import {activityOf, at, launch, takePushes} from '../../support/launchDay.js';
import {say} from '../../support/say.js';
import {useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {guest} = server;

const pathOf = product => `/products/${product.id}/comments`;

test('a post repeated after a lost reply gives one comment, one count and one notification', async () => {
  const {maker, product} = await launch(server);
  const ada = await server.member('Ada');
  const post = () => say(ada, product, 'Hello', {clientId: 'draft-1'});

  const [first, ...repeats] = await Promise.all([post(), post(), post()]);

  assert.deepEqual([...repeats, await post()], [first, first, first]);
  assert.deepEqual((await guest.get(pathOf(product))).body.items, [first]);
  const shown = await guest.get(`/products/${product.id}`);
  assert.equal(shown.body.commentCount, 1);
  assert.deepEqual(await activityOf(maker), ['comment by Ada']);
  assert.deepEqual(await takePushes(maker), [
    'Ada commented on Ledgerleaf: Hello',
  ]);
});

test('two members may use the same clientId', async () => {
  const product = await server.product();
  for (const body of ['One', 'Two']) {
    const member = await server.member();
    assert.equal(
      (await say(member, product, body, {clientId: 'x'})).body,
      body,
    );
  }
});

test('2,000 characters pass, and 2,001 or only spaces get 422', async () => {
  const product = await server.product();
  const ada = await server.member();
  const mine = await say(ada, product, 'Hello');

  for (const character of ['a', '👨‍👩‍👧']) {
    const body = character.repeat(2000);
    assert.equal((await say(ada, product, ` ${body}\n`)).body, body);
  }
  for (const body of ['a'.repeat(2001), ' \n\t ', '']) {
    const posted = await ada.post(pathOf(product), {body});
    const edited = await ada.patch(`/comments/${mine.id}`, {body});
    assert.deepEqual([posted.status, posted.body.field], [422, 'body']);
    assert.deepEqual(edited.body, posted.body);
  }
});

test('markup is kept as typed', async () => {
  const product = await server.product();
  const body = "<b>Hi</b> &amp; **bye**\n'); drop table comments; --";
  await say(await server.member(), product, body);
  assert.equal((await guest.get(pathOf(product))).body.items[0].body, body);
});

test("a reply's parent must be a listed top-level comment of the same product", async () => {
  const [product, other] = [await server.product(), await server.product()];
  const ada = await server.member();
  const top = await say(ada, product, 'Top');
  const reply = await say(ada, product, 'Reply', {parentId: top.id});
  const elsewhere = await say(ada, other, 'Elsewhere');
  const gone = await say(ada, product, 'Gone');
  await ada.delete(`/comments/${gone.id}`);

  for (const parentId of [reply.id, elsewhere.id, gone.id, 'nothing']) {
    const refused = await ada.post(pathOf(product), {body: 'No', parentId});
    assert.deepEqual([refused.status, refused.body.field], [422, 'parentId']);
  }
  await ada.delete(`/comments/${top.id}`);
  await say(ada, product, 'Under a placeholder', {parentId: top.id});
});

test('the author can edit for 15 minutes, and then gets 403', async () => {
  const product = await server.product();
  const ada = await server.member();
  const path = `/comments/${(await say(ada, product, 'Frist')).id}`;

  assert.equal((await ada.patch(path, {body: 'Frist'})).body.editedAt, null);
  server.clock.set(at('12:14:00'));
  const edited = await ada.patch(path, {body: 'First'});
  assert.equal(edited.body.body, 'First');
  assert.match(edited.body.editedAt, /T12:14:/);

  server.clock.set(at('12:16:00'));
  assert.equal((await ada.patch(path, {body: 'Late'})).status, 403);
  assert.deepEqual((await guest.get(pathOf(product))).body.items, [
    edited.body,
  ]);
  assert.equal((await ada.delete(path)).status, 204);
});

test('only the author changes a comment, and a deleted one stays deleted', async () => {
  const {maker, product} = await launch(server);
  const ada = await server.member();
  const path = `/comments/${(await say(ada, product, 'Mine')).id}`;

  assert.equal((await maker.patch(path, {body: 'Yours'})).status, 403);
  assert.equal((await maker.delete(path)).status, 403);
  assert.equal((await ada.delete(path)).status, 204);
  assert.equal((await ada.delete(path)).status, 204);
  assert.equal((await ada.patch(path, {body: 'Back'})).status, 404);
});

test('a scheduled product takes no comment', async () => {
  const product = await server.product({launchDay: '2026-03-11'});
  const ada = await server.member();
  assert.equal((await ada.post(pathOf(product), {body: 'Early'})).status, 404);
  assert.equal((await ada.get(pathOf(product))).status, 404);
});
