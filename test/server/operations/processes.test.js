import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../support/eventually.js';
import {TEST_DATABASE_URL} from '../../support/postgres.js';
import {PG_CTL, startPostgresCluster} from '../../support/postgresCluster.js';
import {startTestServer, TODAY} from '../../support/server.js';
import {serveInProcess} from '../../support/serverProcess.js';
import {watch} from '../../support/socket.js';
import {lastingDatabase} from '../../support/storage.js';
import {writeSmallBoard} from './smallBoard.js';

const onPostgres = {skip: !(TEST_DATABASE_URL && PG_CTL) && 'needs PostgreSQL'};

const serveTwice = (t, env) =>
  Promise.all([serveInProcess(t, env), serveInProcess(t, env)]);

const hearsCount = (watcher, voteCount) =>
  eventually(() =>
    assert.equal(watcher.heard('rank:update').at(-1).voteCount, voteCount),
  );

test(
  'two processes that start together share votes, events and sign-outs',
  onPostgres,
  async t => {
    const env = await lastingDatabase();
    const [one, two] = await serveTwice(t, env);
    const {
      members: [ada, teo],
      products: [, product],
    } = await writeSmallBoard(env);
    const watcher = await watch(t, two.url, {
      token: ada.token,
      rooms: [`day:${product.launchDay}`],
    });

    await one.as(teo).put(`/votes/${product.id}`);
    await hearsCount(watcher, 1);

    const replies = await Promise.all(
      [one, two].map(server => server.as(ada).put(`/votes/${product.id}`)),
    );
    assert.deepEqual(
      replies.map(reply => reply.body.voteCount),
      [2, 2],
    );

    await one.as(ada).delete('/session');
    await eventually(() => assert.equal(watcher.socket.connected, false));
    await eventually(async () =>
      assert.equal((await two.as(ada).get('/me')).status, 401),
    );
  },
);

test(
  'timed work runs once per turn, however many processes there are',
  onPostgres,
  async t => {
    const env = await lastingDatabase();
    const servers = [
      await startTestServer({env}),
      await startTestServer({env}),
    ];
    const work = t.mock.fn(async () => {});
    for (const server of servers) {
      t.after(server.close);
      server.context.jobs.every(3600, 'hourly', work);
    }
    const runAt = async time => {
      servers.forEach(server => server.clock.set(`${TODAY}T${time}:00Z`));
      await Promise.all(servers.map(server => server.runJobs()));
      return work.mock.callCount();
    };
    assert.deepEqual(
      [await runAt('12:00'), await runAt('12:30'), await runAt('13:01')],
      [1, 1, 2],
    );
  },
);

test(
  'a PostgreSQL restart under load gives 503s, then service and events return',
  onPostgres,
  async t => {
    const cluster = await startPostgresCluster();
    t.after(cluster.remove);
    const env = {DATABASE_URL: cluster.url};
    const {
      members,
      products: [busy, quiet],
    } = await writeSmallBoard(env);
    const [one, two] = await serveTwice(t, env);
    const watcher = await watch(t, two.url, {
      rooms: [`day:${quiet.launchDay}`],
    });

    const outcomes = new Set();
    let isLoading = true;
    const load = members.map(async member => {
      const client = one.as(member);
      while (isLoading) {
        for (const send of [client.put, client.delete]) {
          const replies = [
            await send(`/votes/${busy.id}`),
            await client.get('/days/today'),
          ];
          replies.forEach(({status, body}) =>
            outcomes.add(`${status} ${body.code ?? 'ok'}`),
          );
        }
      }
    });
    await eventually(() => assert.ok(outcomes.has('200 ok')));
    await cluster.stop();
    await eventually(() => assert.ok(outcomes.has('503 unavailable')));
    assert.equal((await two.as().get('/health')).status, 503);
    await cluster.start();
    // Watchers are told to fetch again, since they may have missed events.
    await eventually(() => assert.ok(watcher.heard('day:changed').length > 0));
    isLoading = false;
    await Promise.all(load);
    assert.deepEqual([...outcomes], ['200 ok', '503 unavailable']);

    await one.as(members[0]).put(`/votes/${quiet.id}`);
    await eventually(() =>
      assert.ok(
        watcher
          .heard('rank:update')
          .some(update => update.productId === quiet.id),
      ),
    );
    assert.equal((await two.stop('SIGTERM')).code, 0);
  },
);
