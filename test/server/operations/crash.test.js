import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {runSunup} from '../../support/command.js';
import {startTestServer} from '../../support/server.js';
import {IS_LONG, serveInProcess} from '../../support/serverProcess.js';
import {lastingDatabase} from '../../support/storage.js';
import {writeSmallBoard} from './smallBoard.js';

const ROUNDS = IS_LONG ? 20 : 2;

test(`every acknowledged vote and comment survives ${ROUNDS} rounds of kill -9`, async t => {
  const env = await lastingDatabase();
  const {members, products} = await writeSmallBoard(env);
  const commentIds = [];
  // Per member: product id → voted. A request that the kill cut off leaves no entry.
  const votes = members.map(() => new Map());

  const expectVotes = async server => {
    for (const [index, member] of members.entries()) {
      const {votedProductIds} = (await server.as(member).get('/me/relations'))
        .body;
      for (const [productId, voted] of votes[index]) {
        assert.equal(votedProductIds.includes(productId), voted);
      }
    }
  };

  const writeUntilKilled = async (client, known, onAcknowledged) => {
    for (let turn = 0; ; turn += 1) {
      const {id} = products[turn % products.length];
      const voted = !known.get(id);
      known.delete(id);
      assert.equal(
        (await client[voted ? 'put' : 'delete'](`/votes/${id}`)).status,
        200,
      );
      known.set(id, voted);
      const posted = await client.post(`/products/${id}/comments`, {
        body: `Turn ${turn}`,
      });
      assert.equal(posted.status, 201);
      commentIds.push(posted.body.id);
      onAcknowledged();
    }
  };

  let server = await serveInProcess(t, env);
  for (let round = 0; round < ROUNDS; round += 1) {
    const killAt = commentIds.length + 30 + round;
    const killWhenDue = () =>
      commentIds.length === killAt && server.stop('SIGKILL');
    await Promise.all(
      members.map((member, index) =>
        assert.rejects(
          writeUntilKilled(server.as(member), votes[index], killWhenDue),
          TypeError,
        ),
      ),
    );
    await server.ended;
    server = await serveInProcess(t, env);
    await expectVotes(server);
  }
  await server.stop('SIGTERM');

  assert.equal(
    (await runSunup(['check'], env)).stdout,
    'Every counter matches its rows.\n',
  );
  const {context, close} = await startTestServer({env});
  t.after(close);
  const kept = await context.db.row(
    sql`select count(*) from comments where id = any(${commentIds})`,
  );
  assert.equal(kept.count, commentIds.length);
});
