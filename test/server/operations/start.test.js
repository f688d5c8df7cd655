import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {openContext} from '../../../server/context.js';
import {readSettings} from '../../../server/platform/settings.js';
import {runSunup} from '../../support/command.js';
import {freePort} from '../../support/freePort.js';
import {startTestServer} from '../../support/server.js';
import {serveInProcess} from '../../support/serverProcess.js';
import {watch} from '../../support/socket.js';
import {lastingDatabase} from '../../support/storage.js';

const env = await lastingDatabase();

test('a wrong setting is named', () => {
  const wrong = [
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'http://sunup.example'],
    ['PUBLIC_URL', 'https://sunup.example/board'],
    ['DATABASE_URL', 'mysql://localhost/sunup'],
    ['TRUSTED_PROXIES', 'everyone'],
    ['RATE_LIMIT_SCALE', '0'],
  ];
  for (const [name, value] of wrong) {
    assert.throws(() => readSettings({[name]: value}), {
      message: new RegExp(`^${name} must be .+\\.$`),
    });
  }
  assert.throws(
    () => readSettings({HOST: '0.0.0.0'}),
    /PUBLIC_URL must be the https/,
  );
});

test('a database that does not answer stops the start with one line', async () => {
  const DATABASE_URL = `postgres://sunup:secret@127.0.0.1:${await freePort()}/sunup`;
  const {code, stderr} = await runSunup(['serve'], {DATABASE_URL});
  assert.equal(code, 1);
  assert.match(
    stderr,
    /^The database at DATABASE_URL can't be opened: .*ECONNREFUSED.*\n$/,
  );
});

test('a bare server has no sign-in and no /dev, logs nothing personal, and stops cleanly', async t => {
  const server = await serveInProcess(t, env);
  const stranger = server.as({token: 'secret-token'});
  assert.deepEqual((await stranger.get('/auth/providers')).body, {
    providers: [],
  });
  assert.equal(
    (await stranger.put('/dev/clock', {now: '2030-01-01'})).status,
    404,
  );
  await stranger.get('/search?q=secret-words');
  await stranger.get('/auth/github/callback?code=secret-code&state=x');
  await stranger.get('/me');
  await watch(t, server.url);

  const {code, stdout, stderr} = await server.stop('SIGTERM');
  assert.deepEqual([code, stderr], [0, '']);
  assert.doesNotMatch(stdout, /secret|remoteAddress/);
  assert.equal(
    stdout.trim().split('\n').map(JSON.parse).at(-1).msg,
    'Stopping',
  );
});

test('a launch set for tomorrow is nowhere, then everywhere after a night with the server down', async () => {
  const sightings = async (server, {id, makerIds}) => {
    const lists = [
      '/days/today',
      '/trending?period=week',
      '/categories/monitoring/products',
      '/search?q=pinglet',
      `/users/${makerIds[0]}/products`,
      `/products/${id}`,
    ];
    const replies = await Promise.all(
      lists.map(path => server.guest.get(path)),
    );
    replies.push(await (await server.member()).put(`/votes/${id}`));
    await server.close();
    return [
      ...new Set(replies.map(({body}) => JSON.stringify(body).includes(id))),
    ];
  };

  const evening = await startTestServer({env});
  evening.clock.set('2026-03-10T23:55:00Z');
  const product = await evening.product({
    name: 'Pinglet',
    launchDay: '2026-03-11',
    categoryIds: ['monitoring'],
    makerIds: [(await evening.member()).id],
  });
  assert.deepEqual(await sightings(evening, product), [false]);

  const morning = await startTestServer({env});
  morning.clock.set('2026-03-11T00:05:00Z');
  assert.deepEqual(await sightings(morning, product), [true]);
});

test('the demo refuses a real database, and an older program a newer one', async () => {
  const settings = readSettings(env);
  await (await openContext({settings})).db.close();
  await assert.rejects(
    openContext({settings, kind: 'demo'}),
    /This is a real database/,
  );

  const {db} = await openContext({settings});
  await db.rows(
    sql`insert into kysely_migration values ('999-later.sql', '2099-01-01T00:00:00Z')`,
  );
  await db.close();
  await assert.rejects(openContext({settings}), /comes from a newer Sunup/);
});
