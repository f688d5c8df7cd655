import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createImportedMembers} from '../../../server/features/members/index.js';
import {runSunup} from '../../support/command.js';
import {startTestServer} from '../../support/server.js';
import {lastingDatabase} from '../../support/storage.js';

const env = await lastingDatabase();

const withServer = async work => {
  const server = await startTestServer({env});
  return work(server).finally(server.close);
};

const assign = (...handles) => runSunup(['maker', 'assign', ...handles], env);

await withServer(async server => {
  const imported = await createImportedMembers(server.context, [
    'Old Teo',
    'Old Rin',
  ]);
  const [oldTeo, oldRin] = imported.values();
  const [teo, fan, fanOfBoth, blocked] = await Promise.all(
    ['teo', 'fan', 'both', 'blocked'].map(name => server.member(name)),
  );
  await server.product({
    launchDay: '2021-06-02',
    makerIds: [oldTeo, oldRin],
    votes: 2,
  });
  await server.product({launchDay: '2020-03-09', makerIds: [oldTeo, teo.id]});
  for (const follower of [teo, fan, fanOfBoth, blocked]) {
    await follower.put(`/follows/${oldTeo}`);
  }
  await fanOfBoth.put(`/follows/${teo.id}`);
  await teo.put(`/blocks/${blocked.id}`);
});

test('only an imported profile is handed over, and only to a member who signs in', async () => {
  for (const [handles, message] of [
    [['fan', 'teo'], /@fan is a member who signs in/],
    [['old-teo', 'old-rin'], /@old-rin is an imported profile/],
    [['old-teo', 'nobody'], /Nobody has the handle nobody/],
  ]) {
    const {code, stderr} = await assign(...handles);
    assert.equal(code, 1);
    assert.match(stderr, message);
  }
});

test('a member takes over launches and followers, each once and none across a block', async () => {
  const {stdout} = await assign('@old-teo', 'Teo');
  assert.equal(
    stdout,
    'Moved 2 launches and 1 follower from @old-teo to @teo.\n',
  );

  await withServer(async ({guest}) => {
    const read = async path => (await guest.get(`/users/${path}`)).body;
    const [teo, oldRin] = [await read('@teo'), await read('@old-rin')];
    assert.deepEqual(
      [
        teo.launchCount,
        teo.upvotesReceived,
        teo.followerCount,
        teo.followingCount,
      ],
      [2, 2, 2, 0],
    );
    assert.deepEqual(
      (await read('@teo/products')).items.map(product => product.makerIds),
      [[teo.id, oldRin.id], [teo.id]],
    );
    assert.deepEqual(
      (await read('@teo/followers')).items
        .map(member => [member.handle, member.followingCount])
        .sort(),
      [
        ['both', 1],
        ['fan', 1],
      ],
    );
    assert.equal((await read('@old-teo')).code, 'not_found');
  });
});
