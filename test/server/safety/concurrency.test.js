import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {sql} from 'kysely';
import {addModerator} from '../../support/moderator.js';
import {useTestServer} from '../../support/server.js';
import {comment, report} from './steps.js';

const MEMBERS = 5;

const server = await useTestServer();

const MOVES = {
  vote: ({me, product}) => me.put(`/votes/${product.id}`),
  unvote: ({me, product}) => me.delete(`/votes/${product.id}`),
  follow: ({me, other}) => me.put(`/follows/${other.id}`),
  unfollow: ({me, other}) => me.delete(`/follows/${other.id}`),
  block: ({me, other}) => me.put(`/blocks/${other.id}`),
  unblock: ({me, other}) => me.delete(`/blocks/${other.id}`),
  reply: ({me, product, first}) =>
    me.post(`/products/${product.id}/comments`, {
      body: 'Agreed',
      parentId: first.id,
    }),
  deleteComment: ({other, first}) => other.delete(`/comments/${first.id}`),
  report: ({me, first}) => report(me, 'comment', first),
  hideComment: ({act, first}) => act('hide', 'comment', first.id),
  unhideComment: ({act, first}) => act('unhide', 'comment', first.id),
  hideProduct: ({act, product}) => act('hide', 'product', product.id),
  unhideProduct: ({act, product}) => act('unhide', 'product', product.id),
  suspend: ({act, me}) => act('suspend', 'user', me.id),
  restore: ({act, me}) => act('restore', 'user', me.id),
  deleteAccount: ({me}) => me.delete('/me'),
};

const index = fc.nat(MEMBERS - 1);
const moves = fc.array(
  fc.tuple(
    fc.constantFrom('vote', 'follow', 'reply', ...Object.keys(MOVES)),
    index,
    index,
  ),
  {minLength: 30, maxLength: 30},
);

const FAULTS = sql`
  with counted as (
    select * from members where not suspended
  )
  select 'votes' as fault, id from products p
  where vote_count <> (select count(*) from votes where product_id = p.id)
  union all select 'comments', id from products p where comment_count <> (
    select count(*) from comments c join counted on counted.id = c.author_id
    where c.product_id = p.id and c.body is not null and not c.hidden)
  union all select 'followers', id from members m where follower_count <> (
    select count(*) from follows join counted on counted.id = follower_id where maker_id = m.id)
  union all select 'following', id from members m where following_count <> (
    select count(*) from follows join counted on counted.id = maker_id where follower_id = m.id)
  union all select 'a follow across a block', follower_id from follows join blocks
    on (blocker_id, blocked_id) in ((follower_id, maker_id), (maker_id, follower_id))
  union all select 'a deleted author in a report', id from reports
  where not author_ids <@ array(select id::text collate "default" from members)`;

const setUp = async () => {
  const cast = [];
  while (cast.length < MEMBERS) {
    const other = await server.member();
    const product = await server.product({makerIds: [other.id]});
    const first = await comment(other, product);
    for (const earlier of cast) {
      await MOVES.follow({me: other, ...earlier});
      await MOVES.vote({me: other, ...earlier});
    }
    cast.push({other, product, first});
  }
  return cast;
};

test('after any concurrent votes, follows, blocks, comments, hides and deletions, every counter equals its rows', async () => {
  const {act} = await addModerator(server);
  const property = fc.asyncProperty(moves, async chosen => {
    const cast = await setUp();
    await Promise.all(
      chosen.map(async ([name, actor, object]) => {
        const me = cast[actor].other;
        const outcome = await MOVES[name]({me, act, ...cast[object]}).catch(
          error => ({status: 500, ...error}),
        );
        assert.ok(!(outcome.status >= 500), `${name} failed`);
      }),
    );
    assert.deepEqual(await server.context.db.rows(FAULTS), []);
  });
  await fc.assert(property, {seed: 6, numRuns: 8, endOnFailure: true});
});
