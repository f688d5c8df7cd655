import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {startLocalProvider} from '../../../dev/provider/index.js';
import {runSunup} from '../../support/command.js';
import {freePort} from '../../support/freePort.js';
import {startTestServer} from '../../support/server.js';
import {IS_LONG, serveInProcess} from '../../support/serverProcess.js';
import {watch} from '../../support/socket.js';
import {lastingDatabase} from '../../support/storage.js';
import {requestsFor, socketMessages} from './generatedRequests.js';
import {writeSmallBoard} from './smallBoard.js';

const REQUESTS = IS_LONG ? 10_000 : 1500;
const SEED = 20270107;
const ENDS_SESSION = /^DELETE \/api\/(me|session)$/;

const listApiRoutes = async env => {
  const routes = [];
  const extend = app => app.addHook('onRoute', route => routes.push(route));
  await (await startTestServer({env, extend})).close();
  return routes
    .filter(route => route.url.startsWith('/api/'))
    .flatMap(route => [route.method].flat().map(method => ({...route, method})))
    .filter(route => route.method !== 'HEAD');
};

test(`${REQUESTS} generated requests cause no 5xx and no crash in a small heap`, async t => {
  const env = await lastingDatabase();
  const {members, products, comment} = await writeSmallBoard(env);
  const routes = await listApiRoutes(env);
  const knownIds = [members[0], members[1], ...products, comment]
    .map(({id}) => id)
    .concat('accounting');
  const PORT = await freePort();
  const provider = await startLocalProvider({
    publicUrl: `http://127.0.0.1:${PORT}`,
    logins: [],
  });
  t.after(provider.close);
  const server = await serveInProcess(t, {
    ...env,
    ...provider.settings,
    PORT,
    NODE_OPTIONS: '--max-old-space-size=200',
  });

  const statuses = new Set();
  for (const route of routes) {
    const {token} = ENDS_SESSION.test(`${route.method} ${route.url}`)
      ? members.pop()
      : members[1];
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    };
    const numRuns = Math.ceil(REQUESTS / routes.length);
    for (const request of fc.sample(requestsFor(route, knownIds), {
      seed: SEED,
      numRuns,
    })) {
      const reply = await fetch(server.url + request.path, {
        ...request,
        headers,
        redirect: 'manual',
      });
      await reply.arrayBuffer();
      assert.ok(
        reply.status < 500,
        `${JSON.stringify(request)}\n${server.output.stdout}`,
      );
      statuses.add(reply.status);
    }
  }
  assert.deepEqual(
    [200, 201, 404, 422].filter(status => !statuses.has(status)),
    [],
  );

  const {socket} = await watch(t, server.url);
  for (const message of fc.sample(socketMessages(knownIds), {
    seed: SEED,
    numRuns: REQUESTS / 10,
  })) {
    socket.emit(...message);
    assert.notEqual((await socket.emitWithAck(...message)).code, 'internal');
  }

  assert.equal((await server.stop('SIGTERM')).code, 0);
  assert.equal((await runSunup(['check'], env)).code, 0);
});
