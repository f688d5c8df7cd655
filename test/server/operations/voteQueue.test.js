import assert from 'node:assert/strict';
import {test} from 'node:test';
import _ from 'lodash';
import {createVoteQueue} from '../../../server/features/votes/queue.js';
import {useTestServer} from '../../support/server.js';

// One vote is in flight, and 2,500 are queued.
const QUEUE_CAPACITY = 2501;
const VOTER_COUNT = 100;

const server = await useTestServer();
const castVote = createVoteQueue(server.context);

/** Enqueues QUEUE_CAPACITY + 1 votes in one tick and returns their settled results. */
const overflowQueue = async productId => {
  const voters = await Promise.all(_.times(VOTER_COUNT, () => server.member()));
  return Promise.allSettled(
    _.times(QUEUE_CAPACITY + 1, index =>
      castVote({
        memberId: voters[index % VOTER_COUNT].id,
        productId,
        voted: true,
      }),
    ),
  );
};

test('only the vote that exceeds the queue capacity is rejected, with 503', async () => {
  const product = await server.product();

  const results = await overflowQueue(product.id);

  assert.equal(_.findIndex(results, {status: 'rejected'}), QUEUE_CAPACITY);
  assert.equal(results[QUEUE_CAPACITY].reason.status, 503);
});

test('the queue accepts votes after an overflow has drained', async () => {
  const product = await server.product();
  const member = await server.member();
  await overflowQueue(product.id);

  const {voteCount} = await castVote({
    memberId: member.id,
    productId: product.id,
    voted: true,
  });

  assert.equal(voteCount, VOTER_COUNT + 1);
});
