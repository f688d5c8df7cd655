import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {shiftDay} from '../../../domain/days.js';
import {
  openSession,
  SESSION_IDLE_DAYS,
} from '../../../server/features/sessions/index.js';
import {apiClient} from '../../support/apiClient.js';
import {TODAY, useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context} = server;

const statusOf = async device => (await device.get('/me')).status;
const goToDay = days => {
  server.clock.set(`${shiftDay(TODAY, days)}T12:00:00Z`);
  context.cache.clear();
};

test('signing out ends that session at once, and no other', async () => {
  const phone = await server.member();
  const tablet = apiClient(server.url, await openSession(context, phone.id));

  assert.equal((await phone.delete('/session')).status, 204);
  assert.equal(await statusOf(phone), 401);
  assert.equal(await statusOf(tablet), 200);
});

test('a session ends after long disuse and is pruned, while one in use lives on', async () => {
  const [regular, absent] = [await server.member(), await server.member()];
  goToDay(SESSION_IDLE_DAYS - 1);
  assert.equal(await statusOf(regular), 200);

  goToDay(SESSION_IDLE_DAYS + 1);
  assert.equal(await statusOf(absent), 401);
  await server.runJobs();
  assert.equal(await statusOf(regular), 200);
  assert.deepEqual(await context.db.rows(sql`select member_id from sessions`), [
    {memberId: regular.id},
  ]);
});

test('nothing that is stored about a session works as its token', async () => {
  await server.member();
  const stored = await context.db.row(sql`select id, token_hash from sessions`);
  for (const value of Object.values(stored)) {
    assert.equal(await statusOf(apiClient(server.url, value)), 401);
  }
});
