import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {setCommentHidden} from '../../../server/features/comments/index.js';
import {setProductHidden} from '../../../server/features/products/index.js';
import {
  activityOf,
  launch,
  suspend,
  takePushes,
} from '../../support/launchDay.js';
import {readAllPages} from '../../support/paging.js';
import {say} from '../../support/say.js';
import {useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context} = server;

/** Ada upvotes, comments and follows, in that order. */
const admired = async () => {
  const {maker, product} = await launch(server);
  const ada = await server.member('Ada');
  await ada.put(`/votes/${product.id}`);
  const comment = await say(ada, product, `Well\n\ndone ${'!'.repeat(200)}`);
  await ada.put(`/follows/${maker.id}`);
  return {maker, product, ada, comment};
};

test('each event is one entry, newest first, with what a list shows of it', async () => {
  const {maker, product, ada, comment} = await admired();

  const {items, unreadCount} = (await maker.get('/activity')).body;

  assert.equal(unreadCount, 3);
  assert.deepEqual(
    items.map(entry => [
      entry.type,
      entry.actor.id,
      entry.productId,
      entry.productName,
      entry.commentId,
    ]),
    [
      ['follow', ada.id, null, null, null],
      ['comment', ada.id, product.id, 'Ledgerleaf', comment.id],
      ['upvote', ada.id, product.id, 'Ledgerleaf', null],
    ],
  );
  assert.equal(items[1].excerpt, `Well done ${'!'.repeat(130)}…`);
  assert.deepEqual(await readAllPages(maker, '/activity', 1), items);
});

test('every maker hears of an event, but never of their own', async () => {
  const [mara, teo] = [await server.member('Mara'), await server.member('Teo')];
  const product = await server.product({makerIds: [mara.id, teo.id]});
  await mara.put(`/votes/${product.id}`);
  await say(teo, product, 'We are live');
  await (await server.member('Ada')).put(`/votes/${product.id}`);

  assert.deepEqual(await activityOf(mara), ['upvote by Ada', 'comment by Teo']);
  assert.deepEqual(await activityOf(teo), ['upvote by Ada', 'upvote by Mara']);
});

const SILENCERS = {
  'undoing its cause': ({ada, maker, product, comment}) =>
    Promise.all([
      ada.delete(`/votes/${product.id}`),
      ada.delete(`/comments/${comment.id}`),
      ada.delete(`/follows/${maker.id}`),
    ]),
  'a block by the recipient': ({ada, maker}) => maker.put(`/blocks/${ada.id}`),
  'a block by the actor': ({ada, maker}) => ada.put(`/blocks/${maker.id}`),
  "the actor's suspension": ({ada}) => suspend(server, ada),
  "the deletion of the actor's account": ({ada}) => ada.delete('/me'),
};

for (const [cause, silence] of Object.entries(SILENCERS)) {
  test(`no entry and no waiting push outlives ${cause}`, async () => {
    const scene = await admired();
    await silence(scene);

    for (const path of ['/activity', '/activity/groups']) {
      assert.deepEqual((await scene.maker.get(path)).body, {
        items: [],
        nextCursor: null,
        unreadCount: 0,
      });
    }
    assert.deepEqual(await takePushes(scene.maker), []);
  });
}

test('hidden content leaves Activity until it is unhidden, and its pushes for good', async () => {
  const {maker, product, comment} = await admired();

  await setCommentHidden(context, comment.id, true);
  assert.deepEqual(await activityOf(maker), ['follow by Ada', 'upvote by Ada']);
  await setProductHidden(context, product.id, true);
  assert.deepEqual(await activityOf(maker), ['follow by Ada']);
  assert.deepEqual(await takePushes(maker), ['New follower: Ada followed you']);

  await setCommentHidden(context, comment.id, false);
  await setProductHidden(context, product.id, false);
  assert.equal((await activityOf(maker)).length, 3);
  assert.deepEqual(await takePushes(maker), []);
});

test('what happens during a block is never written', async () => {
  const {maker, product} = await launch(server);
  const ada = await server.member();
  await maker.put(`/blocks/${ada.id}`);
  await ada.put(`/votes/${product.id}`);
  await say(ada, product, 'Hello');
  await maker.delete(`/blocks/${ada.id}`);

  assert.deepEqual(await activityOf(maker), []);
  assert.deepEqual(await takePushes(maker), []);
});

test('reading marks entries up to the one named, or all, and never unmarks', async () => {
  const {maker} = await admired();
  const [, second, third] = (await maker.get('/activity')).body.items;
  const afterReading = async body => {
    assert.equal((await maker.post('/activity/read', body)).status, 204);
    const {items, unreadCount} = (await maker.get('/activity')).body;
    return [unreadCount, ...items.map(entry => entry.read)];
  };

  for (const {id: untilId} of [second, third]) {
    assert.deepEqual(await afterReading({untilId}), [1, false, true, true]);
  }
  assert.deepEqual(await afterReading(), [0, true, true, true]);
});

test("a group holds all of a product's upvotes of one day, however the list is paged", async () => {
  const {maker, product, ada} = await admired();
  const other = await server.product({name: 'Pinglet', makerIds: [maker.id]});
  await server.addVotes(other.id, 2);
  await maker.post('/activity/read');
  server.clock.set('2026-03-11T09:00:00Z');
  await server.addVotes(product.id, 22);
  await server.addVotes(other.id, 1);
  await say(ada, product, 'Still here');
  await server.addVotes(product.id, 1);
  await ada.put(`/votes/${other.id}`);
  await ada.delete(`/votes/${other.id}`);

  for (const limit of [1, 2, 20]) {
    const groups = await readAllPages(maker, '/activity/groups', limit);
    assert.deepEqual(
      groups.map(group => [
        group.type,
        group.productName,
        group.count,
        group.read,
      ]),
      [
        ['upvote', 'Ledgerleaf', 23, false],
        ['comment', 'Ledgerleaf', 1, false],
        ['upvote', 'Pinglet', 1, false],
        ['upvote', 'Pinglet', 2, true],
        ['follow', null, 1, true],
        ['comment', 'Ledgerleaf', 1, true],
        ['upvote', 'Ledgerleaf', 1, true],
      ],
    );
  }
  const unread = async path => (await maker.get(path)).body.unreadCount;
  assert.equal(await unread('/activity/groups?limit=1'), 3);
  assert.equal(await unread('/activity?limit=1'), 25);
});

test("votes and comments go through while their recipient's account is deleted, and leave nothing of it", async () => {
  const {maker, product} = await launch(server);
  const {id: parentId} = await say(maker, product, 'Ask me anything');
  const fans = await Promise.all(
    Array.from({length: 20}, () => server.member()),
  );
  const cheer = async fan => {
    assert.equal((await fan.put(`/votes/${product.id}`)).status, 200);
    await say(fan, product, 'Hello', {parentId});
  };

  const cheers = fans.map(cheer);
  await Promise.race(cheers);
  assert.equal((await maker.delete('/me')).status, 204);
  await Promise.all(cheers);

  const left = await context.db.rows(sql`
    select id from activity union all select id from pushes
    union all select member_id from devices`);
  assert.deepEqual(left, []);
});
