import assert from 'node:assert/strict';
import {test} from 'node:test';
import {useTestServer} from '../../support/server.js';
import {comment, readersFor} from './steps.js';

const server = await useTestServer();
const {readMember, readProduct, readComments} = readersFor(server.guest);

const members = count =>
  Promise.all(Array.from({length: count}, () => server.member()));

test('a block ends the follows in both directions, and unblocking brings none back', async () => {
  const [a, b] = await members(2);
  await a.put(`/follows/${b.id}`);
  await b.put(`/follows/${a.id}`);
  await a.put(`/blocks/${b.id}`);
  await a.delete(`/blocks/${b.id}`);

  for (const member of [a, b]) {
    const {followerCount, followingCount} = await readMember(member);
    assert.deepEqual([followerCount, followingCount], [0, 0]);
  }
});

test('a follower count follows blocks, repeated unfollows and deletions', async () => {
  const [m, a, b, c, d] = await members(5);
  const path = `/follows/${m.id}`;
  const counts = [];
  for (const step of [
    () => Promise.all([a.put(path), b.put(path), c.put(path)]),
    () => m.put(`/blocks/${a.id}`),
    () => b.delete(path).then(() => b.delete(path)),
    () => c.delete('/me'),
    () => d.put(path),
  ]) {
    await step();
    counts.push((await readMember(m)).followerCount);
  }
  assert.deepEqual(counts, [3, 2, 1, 0, 1]);
});

test("a block hides a member's comments from the blocker only, and keeps their product and vote", async () => {
  const [ada, teo] = await members(2);
  const product = await server.product({makerIds: [teo.id]});
  await teo.put(`/votes/${product.id}`);
  await comment(teo, product);
  await ada.put(`/blocks/${teo.id}`);

  assert.deepEqual(await readersFor(ada).readComments(product), []);
  assert.equal((await readComments(product)).length, 1);
  const {voteCount, commentCount} = await readProduct(product);
  assert.deepEqual([voteCount, commentCount], [1, 1]);
});
