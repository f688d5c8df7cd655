import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftDay} from '../../../domain/days.js';
import {FEW_MAKERS} from '../../../server/features/makers/feed.js';
import {
  createImportedMembers,
  setSuspended,
} from '../../../server/features/members/index.js';
import {setProductHidden} from '../../../server/features/products/index.js';
import {setFollowing} from '../../../server/features/relations/index.js';
import {readAllPages} from '../../support/paging.js';
import {TODAY, useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context, clock} = server;

const launch = (name, makers, {inDays = 0, votes} = {}) =>
  server.product({
    name,
    makerIds: makers.map(maker => maker.id),
    launchDay: shiftDay(TODAY, inDays),
    votes,
  });

const follow = async (follower, makerIds) => {
  for (const makerId of makerIds) {
    await setFollowing(context, {
      followerId: follower.id,
      makerId,
      following: true,
    });
  }
};

for (const [how, others] of [
  ['few', 0],
  ['many', FEW_MAKERS],
]) {
  test(`the feed of ${how} makers has each of their public launches once, newest first`, async () => {
    const [ada, teo, rin, jun, stranger] = await Promise.all(
      Array.from({length: 5}, () => server.member()),
    );
    const names = Array.from({length: others}, (_, index) => `Maker ${index}`);
    const idle = await createImportedMembers(context, names);
    await follow(ada, [teo.id, rin.id, jun.id, ...idle.values()]);

    await launch('By both', [teo, rin]);
    clock.set(`${TODAY}T13:00:00Z`);
    await launch('Latest', [rin]);
    await launch('Old', [stranger, teo], {inDays: -400});
    await launch('Yesterday', [teo], {inDays: -1});
    await launch('Scheduled', [teo], {inDays: 1});
    await launch('Not followed', [stranger]);
    await launch('Suspended', [jun]);
    await setSuspended(context, jun.id, true);
    await setProductHidden(context, (await launch('Hidden', [teo])).id, true);

    for (const limit of [1, 3, 20]) {
      const feed = await readAllPages(ada, '/me/feed', limit);
      assert.deepEqual(
        feed.map(product => product.name),
        ['Latest', 'By both', 'Yesterday', 'Old'],
      );
    }
  });
}

test('a launch is new until the member has seen a feed that held it', async () => {
  const [ada, teo] = [await server.member(), await server.member()];
  await follow(ada, [teo.id]);
  const visit = async time => {
    clock.set(time);
    const {items, readAt} = (await ada.get('/me/feed')).body;
    return {
      marked: items.filter(item => item.isNew).map(item => item.name),
      markSeen: () => ada.post('/me/feed/seen', {readAt}),
    };
  };
  clock.set(`${TODAY}T13:00:00Z`);
  await launch('Before joining', [teo], {inDays: -1});
  await launch('After joining', [teo]);
  await launch('Scheduled', [teo], {inDays: 1});

  const first = await visit(`${TODAY}T14:00:00Z`);
  assert.deepEqual(first.marked, ['After joining']);
  clock.set(`${TODAY}T14:01:00Z`);
  await launch('While reading', [teo]);
  await first.markSeen();

  const second = await visit(`${shiftDay(TODAY, 1)}T08:00:00Z`);
  assert.deepEqual(second.marked, ['Scheduled', 'While reading']);
  await second.markSeen();
  await first.markSeen();
  assert.deepEqual((await visit(`${shiftDay(TODAY, 1)}T09:00:00Z`)).marked, []);
});

test('makers are suggested by the upvotes that they received in the last 30 days', async () => {
  const [ada, teo, rin, jun] = await Promise.all(
    ['Ada', 'Teo', 'Rin', 'Jun'].map(name => server.member(name)),
  );
  clock.set(`${shiftDay(TODAY, -30)}T23:00:00Z`);
  const evergreen = await launch('Evergreen', [teo], {inDays: -90, votes: 5});
  await launch('Forgotten', [jun], {inDays: -30, votes: 5});
  clock.set(`${shiftDay(TODAY, -29)}T00:00:00Z`);
  await server.addVotes(evergreen.id, 2);
  clock.set(`${TODAY}T12:00:00Z`);
  await launch('First', [rin], {inDays: -3, votes: 2});
  await launch('Second', [rin], {votes: 1});
  await setProductHidden(
    context,
    (await launch('Spam', [jun], {votes: 4})).id,
    true,
  );

  const {items} = (await ada.get('/me/suggestions')).body;
  assert.deepEqual(
    items.map(maker => [maker.displayName, maker.recentUpvotes]),
    [
      ['Rin', 3],
      ['Teo', 2],
    ],
  );
});

test('nobody is suggested whom the member cannot, or already does, follow', async () => {
  const makers = await Promise.all(
    Array.from({length: 6}, () => server.member()),
  );
  const [ada, followed, blocked, blocker, suspended, other] = makers;
  await launch('Team effort', makers, {votes: 1});
  await follow(ada, [followed.id]);
  await ada.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${ada.id}`);
  await setSuspended(context, suspended.id, true);

  const {items} = (await ada.get('/me/suggestions')).body;
  assert.deepEqual(
    items.map(maker => maker.id),
    [other.id],
  );
});
