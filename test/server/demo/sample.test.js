import assert from 'node:assert/strict';
import {hash} from 'node:crypto';
import {after, test} from 'node:test';
import {sql} from 'kysely';
import {keepSample} from '../../../dev/sample/index.js';
import {planBoards} from '../../../dev/sample/launches.js';
import {createWorld} from '../../../dev/sample/world.js';
import {createSettableClock} from '../../../dev/settableClock.js';
import {startDemo} from '../../../dev/startDemo.js';
import {MAKER, MEMBER} from '../../../dev/testLogins.js';
import {shiftDay} from '../../../domain/days.js';
import {findWrongCounters} from '../../../server/features/maintenance/index.js';
import {checkProduct} from '../../../server/features/products/index.js';
import {openSession} from '../../../server/features/sessions/index.js';
import {apiClient} from '../../support/apiClient.js';
import {freePort} from '../../support/freePort.js';
import {TODAY} from '../../support/server.js';
import {lastingDatabase} from '../../support/storage.js';

// One sample serves all these tests, so those that move the clock come last.
const clock = createSettableClock();
clock.set(`${TODAY}T12:00:00Z`);
const {DATABASE_URL = 'memory'} = await lastingDatabase();
const {url, context, close} = await startDemo(
  {PORT: await freePort(), LOG_LEVEL: 'error', DEMO_DATABASE: DATABASE_URL},
  {clock},
);
const guest = apiClient(url);
after(close);

const clientOf = async ({id}) => apiClient(url, await openSession(context, id));
const itemsAt = async (path, client = guest) =>
  (await client.get(path)).body.items;

const assertMakerHasLaunches = async () => {
  const today = clock.today();
  const launches = await itemsAt('/me/launches', await clientOf(MAKER));
  assert.equal(launches.filter(({launchDay}) => launchDay === today).length, 1);
  assert.ok(launches.some(({launchDay}) => launchDay > today));
};

test('every product in the sample is valid, and the seed gives it again', async () => {
  const world = createWorld({sizeName: 'usual', madeOn: TODAY});
  const launches = [...planBoards(world, TODAY)].flat();
  const stored = await context.db.rows(sql`select id, name from products`);
  const names = new Map(stored.map(({id, name}) => [id, name]));
  assert.ok(launches.length > 12_000 && launches.length < 14_000);
  for (const launch of launches) {
    assert.deepEqual(checkProduct(launch).problems, {});
    assert.match(launch.websiteUrl, /\.example\.com\/$/);
    assert.equal(names.get(launch.id), launch.name);
  }
});

test('every count has its rows, and nothing happens before its time', async () => {
  const now = clock.now();
  assert.deepEqual(await findWrongCounters(context), []);
  assert.deepEqual(
    await context.db.rows(sql`
      select id from products where carried_votes > 0 or created_at > ${now}
      union all
      select p.id from (
        select product_id, member_id, created_at from votes
        union all select product_id, author_id, created_at from comments) event
      join products p on p.id = event.product_id join members m on m.id = event.member_id
      where event.created_at not between greatest(p.launch_day, m.created_at) and ${now}`),
    [],
  );
});

test("today's board has about 20 launches, no two alike", async () => {
  const items = await itemsAt('/days/today');
  const logos = [];
  for (const {logoUrl} of items) {
    const response = await fetch(logoUrl);
    assert.equal(response.headers.get('content-type'), 'image/webp');
    logos.push(hash('sha1', Buffer.from(await response.arrayBuffer())));
  }
  assert.ok(items.length >= 17 && items.length <= 25);
  for (const values of [
    logos,
    items.map(item => item.name),
    items.map(item => item.tagline),
  ]) {
    assert.equal(new Set(values).size, items.length);
  }
});

test("the sample's categories are exactly the catalogue's", async () => {
  const used = await context.db.rows(
    sql`select distinct unnest(category_ids) as id from products`,
  );
  const idsOf = categories => new Set(categories.map(({id}) => id));
  assert.deepEqual(idsOf(used), idsOf(await itemsAt('/categories')));
});

test('the test logins each have something to see', async () => {
  const member = await clientOf(MEMBER);
  for (const path of ['/me/feed', '/me/upvotes', '/activity']) {
    assert.ok((await itemsAt(path, member)).length > 0, path);
  }
  assert.equal(
    (await fetch((await member.get('/me')).body.avatarUrl)).status,
    200,
  );
  await assertMakerHasLaunches();
  const reports = await context.db.rows(
    sql`select from reports where status = 'open'`,
  );
  assert.equal(reports.length, 5);
});

test('a second start adds nothing, and one with another size is refused', async () => {
  const before = await itemsAt('/trending?period=week');
  await keepSample(context, 'usual');
  assert.deepEqual(await itemsAt('/trending?period=week'), before);
  await assert.rejects(keepSample(context, 'large'), /holds the usual sample/);
});

for (const [when, days] of [
  ['just after midnight', 1],
  ['after months away', 100],
]) {
  test(`today has launches and votes ${when}`, async () => {
    await guest.put('/dev/clock', {now: `${shiftDay(TODAY, days)}T00:00:05Z`});
    const items = await itemsAt('/days/today');
    assert.ok(items.length >= 17 && items[0].voteCount > 50);
    await assertMakerHasLaunches();
    assert.deepEqual(await findWrongCounters(context), []);
  });
}

test("new days still come once the test maker's account is deleted", async () => {
  assert.equal((await (await clientOf(MAKER)).delete('/me')).status, 204);
  await guest.put('/dev/clock', {now: `${shiftDay(TODAY, 104)}T12:00:00Z`});
  assert.ok((await itemsAt('/days/today'))[0].voteCount > 50);
});
