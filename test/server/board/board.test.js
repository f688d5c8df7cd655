import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {shiftDay} from '../../../domain/days.js';
import {compareRank} from '../../../domain/rank.js';
import {
  setProductHidden,
  updateProduct,
} from '../../../server/features/products/index.js';
import {TODAY, useTestServer} from '../../support/server.js';

// At 12:00 UTC and later, Tokyo's evening runs into the next date.
process.env.TZ = 'Asia/Tokyo';

const server = await useTestServer();
const {context, guest} = server;

const namesAt = async path =>
  (await guest.get(path)).body.items.map(item => item.name);

test('a day is in the order of the shared comparator, and every route agrees on ranks', async () => {
  let launchDay = '2024-01-01';
  const launch = fc.record({
    carriedVotes: fc.nat(2),
    createdAt: fc.nat(1).map(ms => new Date(ms)),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(launch, {minLength: 2, maxLength: 8}),
      async launches => {
        launchDay = shiftDay(launchDay, 1);
        for (const draft of launches) {
          await server.product({...draft, launchDay});
        }
        const {items} = (await guest.get(`/days/${launchDay}`)).body;
        assert.equal(items.length, launches.length);
        assert.deepEqual(items, items.toReversed().sort(compareRank));
        for (const [index, item] of items.entries()) {
          assert.equal(item.rank, index + 1);
          assert.equal(
            (await guest.get(`/products/${item.id}`)).body.rank,
            index + 1,
          );
        }
      },
    ),
    {seed: 20200101, numRuns: 10},
  );
});

test("today is the UTC day, whatever the server's time zone", async () => {
  await server.product({launchDay: '2020-01-01'});
  for (const time of ['02:00', '23:59']) {
    server.clock.set(`${TODAY}T${time}:00Z`);
    const {body} = await guest.get('/days/today');
    assert.deepEqual([body.day, body.today], [TODAY, TODAY]);
  }
  assert.equal(
    (await guest.get('/days/2020-01-01')).body.items[0].launchDay,
    '2020-01-01',
  );
});

test('days outside 2020-01-01 to today, and impossible ones, get 422', async () => {
  for (const day of [
    '2019-12-31',
    shiftDay(TODAY, 1),
    '2025-02-29',
    '2025-13-01',
    'soon',
  ]) {
    const {status, body} = await guest.get(`/days/${day}`);
    assert.deepEqual(
      [status, body.message],
      [422, `Choose a day from 2020-01-01 to ${TODAY}.`],
    );
  }
});

test('an empty day names the nearest day with public launches', async () => {
  const nearestTo = async day =>
    (await guest.get(`/days/${day}`)).body.nearestDay;
  await server.product({launchDay: shiftDay(TODAY, 1)});
  assert.equal(await nearestTo(TODAY), null);

  await server.product({launchDay: '2024-05-01'});
  await server.product({launchDay: '2024-05-10'});
  assert.deepEqual(
    [
      await nearestTo('2024-05-04'),
      await nearestTo('2024-05-08'),
      await nearestTo(TODAY),
    ],
    ['2024-05-01', '2024-05-10', '2024-05-10'],
  );
});

test('the day before comes along when asked for, except before the first day', async () => {
  await server.product({name: 'Earliest', launchDay: '2020-01-01'});
  const {body} = await guest.get('/days/2020-01-02?previous=true');
  assert.deepEqual(
    body.previous,
    (await guest.get('/days/2020-01-01?previous=true')).body,
  );
  assert.equal(body.previous.items[0].name, 'Earliest');
});

test('trending covers today and the 6, 29 or 364 days before it, by votes', async () => {
  for (const back of [0, 6, 7, 29, 30, 364, 365]) {
    await server.product({
      name: `${back}`,
      launchDay: shiftDay(TODAY, -back),
      carriedVotes: back,
    });
  }
  assert.deepEqual(await namesAt('/trending?period=week'), ['6', '0']);
  assert.deepEqual(await namesAt('/trending?period=month'), [
    '29',
    '7',
    '6',
    '0',
  ]);
  assert.deepEqual(await namesAt('/trending?period=year'), [
    '364',
    '30',
    '29',
    '7',
    '6',
    '0',
  ]);
  assert.equal((await guest.get('/trending?period=decade')).status, 422);
});

test('editing and hiding show at the very next read', async () => {
  const first = await server.product({name: 'First', votes: 1});
  const second = await server.product({name: 'Second'});
  assert.deepEqual(await namesAt('/days/today'), ['First', 'Second']);

  await updateProduct(context, second.id, {name: 'Renamed'});
  assert.deepEqual(await namesAt('/days/today'), ['First', 'Renamed']);

  await setProductHidden(context, first.id, true);
  assert.deepEqual(await namesAt('/days/today'), ['Renamed']);
  assert.equal((await guest.get(`/products/${first.id}`)).status, 404);
  assert.equal((await guest.get(`/products/${second.id}`)).body.rank, 1);
});

test('a product names its makers in their order', async () => {
  const [teo, ada] = [await server.member('Teo'), await server.member('Ada')];
  const {id} = await server.product({
    makerIds: [teo.id, ada.id],
    websiteUrl: 'example.com',
  });
  const {body} = await guest.get(`/products/${id}`);
  assert.deepEqual(
    body.makers.map(maker => maker.displayName),
    ['Teo', 'Ada'],
  );
  assert.equal(body.websiteUrl, 'https://example.com/');
});

test('a board is the same compressed bytes for everyone, and unchanged ones answer 304', async () => {
  const products = await Promise.all(
    Array.from({length: 10}, () => server.product()),
  );
  const ada = await server.member();
  const {headers} = await guest.get('/days/today');
  assert.equal(headers.get('content-encoding'), 'gzip');
  assert.equal(headers.get('cache-control'), 'no-cache');
  assert.equal(
    (await ada.get('/days/today')).headers.get('etag'),
    headers.get('etag'),
  );

  const revalidate = () =>
    server.app.inject({
      url: '/api/days/today',
      headers: {'if-none-match': headers.get('etag')},
    });
  assert.equal((await revalidate()).statusCode, 304);
  await ada.put(`/votes/${products[0].id}`);
  assert.equal((await revalidate()).statusCode, 200);
});
