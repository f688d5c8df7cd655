import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {openSession} from '../../../server/features/sessions/index.js';
import {apiClient} from '../../support/apiClient.js';
import {
  activityOf,
  at,
  launch,
  takePushes,
  withDevice,
} from '../../support/launchDay.js';
import {readAllPages} from '../../support/paging.js';
import {say} from '../../support/say.js';
import {useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context} = server;

const countOutbox = async () =>
  (await context.db.row(sql`select count(*) from pushes`)).count;

test('each kind of push wakes its recipient, says what happened and links to it', async t => {
  const {maker, product} = await launch(server);
  const ada = await server.member('Ada');
  const woken = [];
  const listen = ({memberIds}) => woken.push(...memberIds);
  context.events.on('push:waiting', listen);
  t.after(() => context.events.off('push:waiting', listen));

  await ada.put(`/votes/${product.id}`);
  const comment = await say(ada, product, 'Helo');
  await ada.patch(`/comments/${comment.id}`, {body: 'Hello'});
  await ada.put(`/follows/${maker.id}`);

  assert.deepEqual(woken, [maker.id, maker.id, maker.id]);
  const pushes = await readAllPages(maker, '/pushes', 2);
  assert.deepEqual(
    pushes.map(({id, ...push}) => push),
    [
      {
        type: 'upvote',
        title: 'Ada',
        body: '1 new upvote on Ledgerleaf',
        link: `app.sunup://products/${product.id}`,
      },
      {
        type: 'comment',
        title: 'Ada commented on Ledgerleaf',
        body: 'Hello',
        link: `app.sunup://products/${product.id}?comment=${comment.id}`,
      },
      {
        type: 'follow',
        title: 'New follower',
        body: 'Ada followed you',
        link: `app.sunup://makers/${ada.id}`,
      },
    ],
  );
});

for (const kind of ['upvote', 'comment', 'follow']) {
  test(`with the ${kind}s switch off, that kind alone is not pushed and is still in Activity`, async () => {
    const {maker, product} = await launch(server);
    const ada = await server.member('Ada');
    await maker.patch('/me/prefs', {[`${kind}s`]: false});
    await ada.put(`/votes/${product.id}`);
    await say(ada, product, 'Hello');
    await ada.put(`/follows/${maker.id}`);
    await maker.patch('/me/prefs', {[`${kind}s`]: true});

    const {items} = (await maker.get('/pushes')).body;
    assert.deepEqual(
      items.map(push => push.type),
      ['upvote', 'comment', 'follow'].filter(type => type !== kind),
    );
    assert.ok((await activityOf(maker)).includes(`${kind} by Ada`));
  });
}

test("a reply to the maker's own comment on their own product notifies them once", async () => {
  const {maker, product} = await launch(server);
  const {id} = await say(maker, product, 'Ask me anything');
  const ada = await server.member('Ada');
  await say(ada, product, 'Why?', {parentId: id, replyToId: id});

  assert.deepEqual(await activityOf(maker), ['comment by Ada']);
  assert.deepEqual(await takePushes(maker), [
    'Ada replied to you on Ledgerleaf: Why?',
  ]);
});

test("an answer to a reply notifies that reply's author too, but nobody outside the thread", async () => {
  const product = await server.product();
  const [ada, teo, rin, jun] = await Promise.all(
    ['Ada', 'Teo', 'Rin', 'Jun'].map(name => server.member(name)),
  );
  const {id: parentId} = await say(ada, product, 'Why?');
  const reply = await say(teo, product, 'Because', {parentId});
  const unrelated = await say(jun, product, 'Nice');

  await say(rin, product, 'Right', {parentId, replyToId: reply.id});
  await say(ada, product, 'I see', {parentId, replyToId: unrelated.id});

  assert.deepEqual(await activityOf(ada), ['comment by Rin', 'comment by Teo']);
  assert.deepEqual(await activityOf(teo), ['comment by Rin']);
  assert.deepEqual(await activityOf(jun), []);
});

test('a vote or follow done again returns to Activity and never pushes again', async () => {
  const {maker, product} = await launch(server);
  const ada = await server.member('Ada');
  const paths = [`/votes/${product.id}`, `/follows/${maker.id}`];
  for (const path of paths) {
    await ada.put(path);
  }
  assert.equal((await takePushes(maker)).length, 2);

  server.clock.set(at('13:00:00'));
  for (const path of paths) {
    await ada.delete(path);
    await ada.put(path);
  }
  server.clock.set(at('14:00:00'));

  assert.deepEqual(await takePushes(maker), []);
  assert.deepEqual(await activityOf(maker), ['follow by Ada', 'upvote by Ada']);
});

test('each device collects and acknowledges for itself, and goes with its session', async () => {
  const {maker: phone, product} = await launch(server);
  const signIn = async () =>
    apiClient(server.url, await openSession(context, phone.id));
  const [tablet, unregistered] = [await signIn(), await signIn()];
  await withDevice(await withDevice(tablet));
  await server.addVotes(product.id, 1);

  const [push] = (await tablet.get('/pushes')).body.items;
  await phone.post('/pushes/ack', {ids: [push.id]});
  assert.equal((await takePushes(phone)).length, 1);
  assert.deepEqual(await takePushes(phone), []);
  assert.deepEqual(await takePushes(unregistered), []);
  assert.deepEqual((await tablet.get('/pushes')).body.items, [push]);

  await Promise.all([phone.delete('/session'), tablet.delete('/session')]);
  assert.equal(await countOutbox(), 0);
});

test('the outbox forgets a push after seven days', async () => {
  const {product} = await launch(server);
  await server.addVotes(product.id, 1);

  for (const [time, left] of [
    ['2026-03-17T10:00:00Z', 1],
    ['2026-03-17T14:00:00Z', 0],
  ]) {
    server.clock.set(time);
    await server.runJobs();
    assert.equal(await countOutbox(), left);
  }
});
