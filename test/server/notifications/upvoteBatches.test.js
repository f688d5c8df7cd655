import assert from 'node:assert/strict';
import {test} from 'node:test';
import {apiClient} from '../../support/apiClient.js';
import {activityOf, at, launch, takePushes} from '../../support/launchDay.js';
import {TEST_DATABASE_URL} from '../../support/postgres.js';
import {startTestServer} from '../../support/server.js';
import {lastingDatabase} from '../../support/storage.js';

const env = await lastingDatabase();

/** Runs `work` on a server whose `woken` lists each member it sent a push to. */
const serve = async work => {
  const server = await startTestServer({env});
  const woken = [];
  server.context.events.on('push:waiting', ({memberIds}) =>
    woken.push(...memberIds),
  );
  const advanceTo = time => {
    server.clock.set(at(time));
    return server.runJobs();
  };
  try {
    return await work({...server, woken, advanceTo});
  } finally {
    await server.close();
  }
};

test('later upvotes wait for the 10-minute mark, survive a restart and count only if they stand', async () => {
  const {id, token} = await serve(async server => {
    const {maker, product} = await launch(server);
    const [first, ada, ben, cleo] = await Promise.all(
      ['Teo', 'Ada', 'Ben', 'Cleo'].map(name => server.member(name)),
    );
    const path = `/votes/${product.id}`;
    await server.advanceTo('12:00:00');
    await first.put(path);
    assert.deepEqual(await takePushes(maker), [
      'Teo: 1 new upvote on Ledgerleaf',
    ]);

    for (const send of [
      ...[ada.put, ada.delete, ada.put, ada.delete, ada.put],
      ...[ben.put, ben.delete, cleo.put],
    ]) {
      await send(path);
    }
    await server.advanceTo('12:09:00');
    assert.deepEqual(await takePushes(maker), []);
    assert.deepEqual(server.woken, [maker.id]);
    return maker;
  });

  await serve(async server => {
    const maker = apiClient(server.url, token);
    await server.advanceTo('12:10:30');

    assert.deepEqual(server.woken, [id]);
    assert.deepEqual(await takePushes(maker), [
      'Cleo and 1 other: 2 new upvotes on Ledgerleaf',
    ]);
    assert.deepEqual(await activityOf(maker), [
      'upvote by Cleo',
      'upvote by Ada',
      'upvote by Teo',
    ]);
  });
});

test('the pause runs from when a push really went out, and for each product alone', () =>
  serve(async server => {
    const {maker, product} = await launch(server);
    const other = await server.product({makerIds: [maker.id]});
    const pushesAfterVote = async (time, {id}) => {
      await server.advanceTo(time);
      await server.addVotes(id, 1);
      return (await takePushes(maker)).length;
    };

    assert.equal(await pushesAfterVote('13:00:00', product), 1);
    assert.equal(await pushesAfterVote('13:01:00', other), 1);
    assert.equal(await pushesAfterVote('13:02:00', product), 0);
    // Nothing ran at 13:10, so that push goes now and this vote waits.
    assert.equal(await pushesAfterVote('13:30:00', product), 1);
    assert.equal(await pushesAfterVote('13:39:00', product), 0);
    await server.advanceTo('13:41:00');
    assert.match(
      (await takePushes(maker)).join(),
      /: 2 new upvotes on Ledgerleaf$/,
    );
    assert.equal(await pushesAfterVote('13:52:00', product), 1);
  }));

test(
  'two processes share one batch and send it once',
  {skip: !TEST_DATABASE_URL && 'needs PostgreSQL'},
  () =>
    serve(one =>
      serve(async two => {
        const both = work => Promise.all([one, two].map(work));
        await both(server => server.advanceTo('15:00:00'));
        const {maker, product} = await launch(one);
        await one.addVotes(product.id, 1);
        await both(server => server.advanceTo('15:05:00'));
        await both(server => server.addVotes(product.id, 3));
        await both(server => server.advanceTo('15:11:00'));

        assert.deepEqual([...one.woken, ...two.woken], [maker.id, maker.id]);
        const {items} = (await maker.get('/pushes')).body;
        assert.deepEqual(
          items.map(push => push.body),
          ['1 new upvote on Ledgerleaf', '6 new upvotes on Ledgerleaf'],
        );
      }),
    ),
);
