import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {after, test} from 'node:test';
import {startDemo} from '../../../dev/startDemo.js';
import {MODERATOR} from '../../../dev/testLogins.js';
import {apiClient} from '../../support/apiClient.js';
import {runSunup} from '../../support/command.js';
import {freePort} from '../../support/freePort.js';
import {signInAt} from '../../support/signInSteps.js';
import {lastingDatabase, scratchFolder} from '../../support/storage.js';

const start = async env =>
  startDemo({
    PORT: await freePort(),
    LOG_LEVEL: 'error',
    DEMO_SAMPLE: 'none',
    DEMO_DATABASE: 'memory',
    ...env,
  });

const REAL_FOLDER = scratchFolder();
const demo = await start({
  DATA_DIR: REAL_FOLDER,
  DATABASE_URL: 'not even an address',
});
const guest = apiClient(demo.url);
after(demo.close);

test("the demo leaves the real server's data alone", () => {
  assert.deepEqual(readdirSync(REAL_FOLDER), []);
});

test('the demo refuses production, a public address and an unknown sample', async () => {
  await assert.rejects(start({NODE_ENV: 'production'}), /NODE_ENV=production/);
  await assert.rejects(start({HOST: '0.0.0.0'}), /HOST must be a loopback/);
  await assert.rejects(start({DEMO_SAMPLE: 'huge'}), /usual, large or none/);
});

test("sunup refuses the demo's database", async () => {
  const env = await lastingDatabase();
  await (
    await start({DEMO_DATABASE: env.DATABASE_URL ?? env.DATA_DIR})
  ).close();
  const {code, stderr} = await runSunup(['import', 'launches.csv'], env);
  assert.equal(code, 1);
  assert.match(stderr, /This is a demo database/);
});

test('a launch set for a later day appears when the clock reaches it', async () => {
  await guest.put('/dev/clock', {now: '2026-03-10T23:00Z'});
  const response = await fetch(`${demo.url}/dev/launches`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({
      name: 'Pinglet',
      tagline: 'Uptime checks',
      launchDay: '2026-03-11',
    }),
  });
  const {id} = await response.json();
  assert.equal((await guest.get(`/products/${id}`)).status, 404);

  await guest.put('/dev/clock', {now: '2026-03-11T00:05:00Z'});
  assert.deepEqual(
    (await guest.get('/days/today')).body.items.map(item => item.id),
    [id],
  );
  assert.equal((await guest.put('/dev/clock', {now: 'soon'})).status, 422);
});

test('a test login opens the same member with any provider', async () => {
  for (const provider of ['github', 'apple']) {
    const {user} = (await signInAt(demo.url, provider, MODERATOR.login)).body;
    assert.deepEqual([user.id, user.moderator], [MODERATOR.id, true]);
  }
});
