import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import _ from 'lodash';
import sharp from 'sharp';
import {storeImage} from '../../../server/features/images/index.js';
import {useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {app, context, guest} = server;

// Each copy has an address of its own, so that none shares another's reply.
const askAtOnce = (copies, path) =>
  _.times(copies, copy => app.inject(`${server.url}${path}?copy=${copy}`));

const statusesOf = async replies =>
  new Set(_.map(await Promise.all(replies), 'statusCode'));

test('nobody is refused after slow queries have ended', async () => {
  // On the embedded database, each of these holds the whole process.
  for (let round = 0; round < 2; round += 1) {
    await context.db.rows(sql`select pg_sleep(1.1)`);
  }
  assert.equal((await guest.get('/health')).status, 200);
});

test('queries past the queue get 503, and those in it are answered', async () => {
  const {id} = await server.product();
  const replies = await context.db.transaction(async db => {
    await db.rows(sql`lock table products`);
    const asked = askAtOnce(2100, `/api/products/${id}`);
    const first = await Promise.race(asked);
    assert.deepEqual(
      [first.statusCode, first.headers['retry-after']],
      [503, '2'],
    );
    return asked;
  });
  assert.deepEqual(await statusesOf(replies), new Set([200, 503]));
  assert.equal((await guest.get(`/products/${id}`)).status, 200);
});

test('share cards past the queue get 503, and are drawn once it clears', async () => {
  const logo = sharp({
    create: {width: 256, height: 256, channels: 3, background: 'teal'},
  });
  const card = `/cards/${await storeImage(context, await logo.webp().toBuffer())}.jpg`;
  assert.deepEqual(await statusesOf(askAtOnce(500, card)), new Set([200, 503]));

  const {rawPayload} = await app.inject(server.url + card);
  const {width, height} = await sharp(rawPayload).metadata();
  assert.deepEqual([width, height], [1200, 630]);
});
