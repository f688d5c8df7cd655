import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import sharp from 'sharp';
import {shiftDay} from '../../../domain/days.js';
import {adoptAvatar} from '../../../server/features/members/index.js';
import {eventually} from '../../support/eventually.js';
import {addModerator} from '../../support/moderator.js';
import {TODAY} from '../../support/server.js';
import {useSignInServer} from '../../support/signIn.js';
import {collectCode} from '../../support/signInSteps.js';
import {watch} from '../../support/socket.js';
import {comment, readersFor, report} from './steps.js';

const server = await useSignInServer({env: {LOG_LEVEL: 'silent'}});
const {context, provider} = server;
const {db} = context;
const {readProduct, readComments} = readersFor(server.guest);

const countRows = async table =>
  (await db.row(sql`select count(*) from ${sql.table(table)}`)).count;

/** The tables in which any column of any row holds one of `traces`. */
const tablesHolding = async traces => {
  const tables = await db.rows(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const {tablename} of tables) {
    const row = await db.row(sql`
      select 1 from ${sql.table(tablename)} whole
      where whole::text ilike any(${traces.map(trace => `%${trace}%`)})`);
    if (row) {
      holding.push(tablename);
    }
  }
  return holding;
};

test('deleting an account drops its votes on open boards and signs out its other devices', async t => {
  const phone = await server.signIn('github', 'ada');
  const tablet = await server.signIn('github', 'ada');
  const product = await server.product({votes: 2});
  const board = await watch(t, server.url, {rooms: [`day:${TODAY}`]});
  const {socket} = await watch(t, server.url, {token: tablet.token});
  const expectLiveCount = count =>
    eventually(() =>
      assert.equal(board.heard('rank:update').at(-1).voteCount, count),
    );
  await phone.put(`/votes/${product.id}`);
  await comment(phone, product);
  await expectLiveCount(3);

  assert.equal((await phone.delete('/me')).status, 204);

  assert.equal((await tablet.get('/me')).status, 401);
  const [{state, body, author}] = await readComments(product);
  assert.deepEqual([state, body, author], ['authorDeleted', null, null]);
  await expectLiveCount(2);
  await eventually(() => assert.equal(socket.connected, false));
});

test('signing in after a deletion starts a new, empty account', async () => {
  const before = await server.signIn('google', 'ada');
  await before.put(`/votes/${(await server.product()).id}`);
  await before.delete('/me');
  const after = await server.signIn('google', 'ada');

  assert.equal(after.isNew, true);
  assert.notEqual(after.id, before.id);
  assert.deepEqual((await after.get('/me/upvotes')).body.items, []);
});

test('launched and shared products stay without the maker, and their own scheduled ones go', async () => {
  const [ada, teo] = [await server.member(), await server.member()];
  const launchDay = shiftDay(TODAY, 1);
  await server.product({name: 'Launched', makerIds: [ada.id]});
  await server.product({name: 'Own', launchDay, makerIds: [ada.id]});
  await server.product({name: 'Shared', launchDay, makerIds: [ada.id, teo.id]});
  await ada.delete('/me');

  assert.deepEqual(
    await db.rows(sql`select name, maker_ids from products order by name`),
    [
      {name: 'Launched', makerIds: []},
      {name: 'Shared', makerIds: [teo.id]},
    ],
  );
});

test("Apple being down doesn't hold up a deletion, and its grant is revoked once it is back", async () => {
  const ada = await server.signIn('apple', 'ada');
  provider.setDown(true);
  assert.equal((await ada.delete('/me')).status, 204);
  await server.runJobs();
  assert.equal(provider.appleGrants.has('ada'), true);
  assert.equal((await db.row(sql`select * from revocations`)).failures, 1);

  provider.setDown(false);
  server.clock.set(`${TODAY}T12:05:00Z`);
  await server.runJobs();
  assert.equal(provider.appleGrants.has('ada'), false);
  assert.equal(await countRows('revocations'), 0);
});

test('a deletion that fails at its last step changes nothing', async t => {
  const [ada, product] = [await server.member(), await server.product()];
  await ada.put(`/votes/${product.id}`);
  await comment(ada, product, 'Still here');
  await db.rows(sql`create table obstacle (member_id id references members)`);
  t.after(() => db.rows(sql`drop table obstacle`));
  await db.rows(sql`insert into obstacle values (${ada.id})`);

  assert.equal((await ada.delete('/me')).status, 500);
  assert.equal((await ada.get('/me')).status, 200);
  assert.equal((await readProduct(product)).voteCount, 1);
  assert.equal((await readComments(product))[0].body, 'Still here');
});

/** Has `zora` do, and be the object of, everything that leaves a row. */
const leaveTraces = async zora => {
  const noor = await addModerator(server);
  const own = await server.product({makerIds: [zora.id]});
  const other = await server.product({makerIds: [noor.id]});
  const create = {width: 8, height: 8, channels: 3, background: 'teal'};
  await adoptAvatar(context, zora.id, await sharp({create}).png().toBuffer());
  await server.product({
    name: 'Zorabelle Plans',
    launchDay: shiftDay(TODAY, 1),
    makerIds: [zora.id],
  });
  await zora.patch('/me', {bio: 'Zorabelle', websiteUrl: 'zorabelle.example'});
  await zora.post('/me/feed/seen', {readAt: context.clock.now()});
  await collectCode(zora, '/me/providers/apple', {login_hint: 'zorabelle2'});
  await zora.post('/devices', {token: 'zorabelle-phone', platform: 'ios'});
  await noor.post('/devices', {token: 'noor-phone', platform: 'ios'});
  await zora.put(`/blocks/${(await server.member()).id}`);
  await (await server.member()).put(`/blocks/${zora.id}`);
  for (const [actor, maker, product] of [
    [zora, noor, other],
    [noor, zora, own],
  ]) {
    await actor.put(`/votes/${product.id}`);
    await actor.put(`/follows/${maker.id}`);
  }
  const written = await comment(zora, other, 'Zorabelle was here');
  await comment(noor, other, 'Welcome', written.id);
  await zora.post('/activity/read');

  const note = {note: 'It is Zorabelle'};
  await report(zora, 'product', other, note);
  await report(noor, 'product', own, note);
  await report(noor, 'comment', written, note);
  await report(noor, 'user', zora, note);
  const reason = {reason: 'Says Zorabelle'};
  await noor.act('hide', 'comment', written.id, reason);
  await noor.act('restore', 'user', zora.id, reason);
  const {act} = await addModerator(server, zora);
  await act('dismiss', 'product', other.id, reason);
};

test('after a deletion and its revocation, no column of any table holds anything of the member', async () => {
  const zora = await server.signIn('apple', 'zorabelle');
  await leaveTraces(zora);
  const stored = await db.row(sql`
    select m.id, m.handle, m.display_name, m.avatar_id, i.subject, i.sealed_grant, s.id as session_id
    from members m join identities i on i.member_id = m.id join sessions s on s.member_id = m.id`);
  const traces = Object.values(stored);
  const before = await tablesHolding(traces);
  for (const table of ['activity', 'devices', 'images', 'search_words']) {
    assert.ok(before.includes(table), table);
  }

  await zora.delete('/me');
  assert.deepEqual(await tablesHolding(traces), ['revocations']);
  server.clock.set(`${TODAY}T12:30:00Z`);
  await server.runJobs();

  assert.deepEqual(await tablesHolding(traces), []);
  assert.equal(await countRows('reports'), 4);
  assert.equal(await countRows('moderation_log'), 3);
});
