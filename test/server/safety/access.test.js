import assert from 'node:assert/strict';
import {test} from 'node:test';
import xor from 'lodash/xor.js';
import {setSuspended} from '../../../server/features/members/index.js';
import {TODAY} from '../../support/server.js';
import {useSignInServer} from '../../support/signIn.js';
import {comment} from './steps.js';

// Statuses for a guest, a suspended member, another member and the owner.
const same = status => Array(4).fill(status);
const signedIn = status => [401, status, status, status];
const inGoodStanding = status => [401, 403, status, status];
const ownerOnly = status => [401, 403, 403, status];
const towardOthers = status => [401, 403, status, 422];

const PUBLIC = same(200);
const OWN = signedIn(200);
const START = {client: 'phone'};
const UNKNOWN_ATTEMPT = {code: 'a', state: 'b', verifier: 'c'};

const TABLE = {
  'GET /health': [PUBLIC],
  'GET /days/:day': [PUBLIC],
  'GET /trending': [PUBLIC],
  'GET /search': [PUBLIC],
  'GET /search/products': [PUBLIC],
  'GET /search/makers': [PUBLIC],
  'GET /search/categories': [PUBLIC],
  'GET /categories': [PUBLIC],
  'GET /categories/:id': [PUBLIC],
  'GET /categories/:id/products': [PUBLIC],
  'GET /products/:id': [PUBLIC],
  'GET /products/:id/figures': [PUBLIC],
  'GET /products/:id/comments': [PUBLIC],
  'GET /products/:id/comments/unanswered': [PUBLIC],
  'GET /comments/:id/replies': [PUBLIC],
  'GET /comments/:id/thread': [PUBLIC],
  'GET /users/:id': [PUBLIC],
  'GET /users/:id/products': [PUBLIC],
  'GET /users/:id/followers': [PUBLIC],
  'GET /users/:id/following': [PUBLIC],

  'GET /auth/providers': [PUBLIC],
  'POST /auth/:provider/start': [PUBLIC, START],
  'GET /auth/:provider/callback': [same(303)],
  'POST /auth/:provider/callback': [same(303), {}],
  'POST /auth/:provider': [same(422), UNKNOWN_ATTEMPT],
  'DELETE /session': [signedIn(204)],
  'GET /me/providers': [OWN],
  'POST /me/providers/:provider/start': [inGoodStanding(200), START],
  'POST /me/providers/:provider': [inGoodStanding(422), UNKNOWN_ATTEMPT],
  'DELETE /me/providers/:provider': [inGoodStanding(200)],

  'GET /me': [OWN],
  'PATCH /me': [inGoodStanding(200), {bio: 'Changed'}],
  'DELETE /me': [signedIn(204)],
  'PATCH /me/prefs': [inGoodStanding(200), {upvotes: false}],
  'PUT /me/avatar': [inGoodStanding(422)],
  'DELETE /me/avatar': [inGoodStanding(200)],
  'GET /me/relations': [OWN],
  'GET /me/relations/:userId': [OWN],
  'GET /me/launches': [OWN],
  'GET /me/upvotes': [OWN],
  'GET /me/feed': [OWN],
  'POST /me/feed/seen': [signedIn(204), {readAt: `${TODAY}T12:00:00Z`}],
  'GET /me/suggestions': [OWN],
  'GET /activity': [OWN],
  'GET /activity/groups': [OWN],
  'POST /activity/read': [signedIn(204)],
  'POST /devices': [signedIn(204), {token: 'phone', platform: 'ios'}],
  'GET /pushes': [OWN],
  'POST /pushes/ack': [signedIn(204), {ids: ['PUSH']}],

  'PUT /votes/:productId': [inGoodStanding(200)],
  'DELETE /votes/:productId': [inGoodStanding(200)],
  'POST /products/:id/comments': [inGoodStanding(201), {body: 'Hello'}],
  'PATCH /comments/:id': [ownerOnly(200), {body: 'Changed'}],
  'DELETE /comments/:id': [ownerOnly(204)],
  'PUT /follows/:makerId': [towardOthers(200)],
  'DELETE /follows/:makerId': [towardOthers(200)],
  'GET /blocks': [OWN],
  'PUT /blocks/:userId': [towardOthers(204)],
  'DELETE /blocks/:userId': [inGoodStanding(204)],
  'POST /reports': [
    towardOthers(201),
    {targetType: 'user', targetId: 'OWNER', reason: 'spam'},
  ],
};

const routes = [];
const server = await useSignInServer({
  extend: app =>
    app.addHook('onRoute', ({method, url}) => {
      if (url.startsWith('/api/') && method !== 'HEAD') {
        routes.push(`${method} ${url.replace('/api', '')}`);
      }
    }),
});

/** A member who owns one of everything that a route can name. */
const addOwner = async () => {
  const owner = await server.member();
  const product = await server.product({makerIds: [owner.id]});
  await owner.post('/devices', {token: 'phone', platform: 'ios'});
  await owner.put(`/votes/${product.id}`);
  await (await server.member()).put(`/follows/${owner.id}`);
  const [push] = (await owner.get('/pushes')).body.items;
  const ids = {
    days: 'today',
    categories: 'monitoring',
    auth: 'github',
    providers: 'github',
    products: product.id,
    votes: product.id,
    comments: (await comment(owner, product)).id,
  };

  const call = async (client, route, body) => {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(
      /(\w+)\/:\w+/,
      (_, resource) => `${resource}/${ids[resource] ?? owner.id}`,
    );
    const filled = JSON.stringify(body)
      ?.replace('OWNER', owner.id)
      .replace('PUSH', push.id);
    const reply = await client[method.toLowerCase()](
      `${path}?period=month&q=ledger`,
      filled && JSON.parse(filled),
    );
    return reply.status;
  };

  const readAccount = async () => {
    const {bio, prefs} = (await owner.get('/me')).body;
    const {items} = (await owner.get('/pushes')).body;
    const hasPush = items.some(({id}) => id === push.id);
    return {bio, prefs, hasPush, ...(await owner.get('/me/relations')).body};
  };
  return {owner, call, readAccount};
};

test('the table of who may call what lists every API route', () => {
  assert.deepEqual(xor(Object.keys(TABLE), routes), []);
});

test("each route lets in only those whom the table names, and nobody else changes the owner's account", async () => {
  for (const [route, [expected, body]] of Object.entries(TABLE)) {
    const {owner, call, readAccount} = await addOwner();
    const [suspended, other] = [await server.member(), await server.member()];
    await setSuspended(server.context, suspended.id, true);
    const before = await readAccount();

    const statuses = [];
    for (const client of [server.guest, suspended, other]) {
      statuses.push(await call(client, route, body));
    }
    assert.deepEqual(await readAccount(), before, route);
    statuses.push(await call(owner, route, body));
    assert.deepEqual([route, ...statuses], [route, ...expected]);
  }
});
