import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../support/eventually.js';
import {useTestServer} from '../../support/server.js';
import {watch} from '../../support/socket.js';

// Requests are injected, so these documentation addresses are never contacted.
const PROXY = '192.0.2.1';

// 24 requests and 5 sockets per address, and 2 writes per member.
const server = await useTestServer({
  env: {RATE_LIMIT_SCALE: 0.002, TRUSTED_PROXIES: PROXY},
});

const send = (remoteAddress, request) =>
  server.app.inject({url: '/api/health', remoteAddress, ...request});

const lastOf25 = async (remoteAddress, forwardedFor) => {
  let reply;
  for (let count = 1; count <= 25; count += 1) {
    reply = await send(remoteAddress, {
      headers: {'x-forwarded-for': forwardedFor(count)},
    });
  }
  return reply;
};

test('a forged forwarding header does not dodge the limit', async () => {
  const direct = await lastOf25('198.51.100.1', count => `203.0.113.${count}`);
  assert.deepEqual([direct.statusCode, direct.json().code], [429, 'too_fast']);
  assert.ok(Number(direct.headers['retry-after']) > 0);

  const proxied = await lastOf25(
    PROXY,
    count => `203.0.113.${count}, 198.51.100.2`,
  );
  assert.equal(proxied.statusCode, 429);
});

test('behind a trusted proxy each client has a limit of its own', async () => {
  assert.equal(
    (await lastOf25(PROXY, count => `203.0.113.${count}`)).statusCode,
    200,
  );
});

test("one member's writes are limited without touching a neighbour's", async () => {
  const [ada, teo, product] = [
    await server.member(),
    await server.member(),
    await server.product(),
  ];
  const vote = async ({token}) => {
    const headers = {authorization: `Bearer ${token}`};
    return (
      await send('198.51.100.3', {
        method: 'PUT',
        url: `/api/votes/${product.id}`,
        headers,
      })
    ).statusCode;
  };
  assert.deepEqual(
    [await vote(ada), await vote(ada), await vote(ada), await vote(teo)],
    [200, 200, 429, 200],
  );
});

test('a body past the limit gets 413', async () => {
  const reply = await send('198.51.100.4', {
    method: 'PATCH',
    url: '/api/me',
    headers: {authorization: `Bearer ${(await server.member()).token}`},
    body: {bio: 'x'.repeat(300_000)},
  });
  assert.deepEqual([reply.statusCode, reply.json().code], [413, 'too_large']);
});

test('an address past its sockets is refused until one closes', async t => {
  const open = await Promise.all(
    Array.from({length: 5}, () => watch(t, server.url)),
  );
  const connectOnce = () => watch(t, server.url, {reconnection: false});
  await assert.rejects(connectOnce(), /websocket error/);
  open[0].socket.close();
  assert.equal((await eventually(connectOnce)).socket.connected, true);
});
