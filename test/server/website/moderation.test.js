import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setModerator} from '../../../server/features/members/index.js';
import {useTestServer} from '../../support/server.js';
import {problemAt, visitor, webMember} from '../../support/website.js';

const server = await useTestServer();
const read = async path => (await server.guest.get(path)).body;

const appoint = async () => {
  const noor = await webMember(server, 'Noor');
  await setModerator(server.context, noor.id, true);
  return {
    see: async path => (await noor.web.get(`/moderation${path}`)).text,
    act: (path, intent, fields) =>
      noor.web.send(`/moderation${path}`, {
        intent,
        reason: 'House rules',
        ...fields,
      }),
  };
};

test('a member can neither open nor post to any moderation page', async () => {
  const ada = await webMember(server, 'Ada');
  const {id} = await server.product();
  const ownForm = await ada.web.get('/account');
  const hide = {intent: `hide:product/${id}`, reason: 'Mine is better'};
  for (const page of [
    '',
    '/upcoming',
    '/board',
    `/products/${id}`,
    '/members',
    '/members/ada',
    '/categories',
    '/banned',
    '/log',
  ]) {
    const path = `/moderation${page}`;
    assert.equal(
      (await visitor(server.url).get(path)).location,
      `/sign-in?next=${path}`,
    );
    assert.equal((await ada.web.get(path)).status, 403);
    assert.equal((await ada.web.send(path, hide, ownForm)).status, 403);
  }
  assert.equal((await read(`/products/${id}`)).id, id);
});

test('reports on one target stand together, with the text as it was reported', async () => {
  const noor = await appoint();
  const [ada, {id}] = [await server.member('Ada'), await server.product()];
  const {body: comment} = await ada.post(`/products/${id}/comments`, {
    body: 'Buy followers',
  });
  for (const [name, reason] of [
    ['Teo', 'spam'],
    ['Rin', 'offtopic'],
  ]) {
    const reporter = await server.member(name);
    await reporter.post('/reports', {
      targetType: 'comment',
      targetId: comment.id,
      reason,
    });
  }
  await ada.patch(`/comments/${comment.id}`, {body: 'Nice work'});
  assert.match(
    await noor.see(''),
    /comment on Ledgerleaf By @ada 2 reports.*As reported Buy followers As it is now Nice work.*Spam from @teo.*Off-topic from @rin/,
  );

  await noor.act('', `dismiss:comment/${comment.id}`);
  assert.match(await noor.see(''), /No open reports/);
});

test('an action needs a reason, is logged with who and why, and can be undone', async () => {
  const noor = await appoint();
  const {id} = await server.product();
  const hide = fields =>
    noor.act(`/products/${id}`, `hide:product/${id}`, fields);
  assert.match(
    problemAt(await hide({reason: ' '}), 'reason'),
    /can't be empty/,
  );
  assert.equal((await read('/days/today')).items.length, 1);

  await hide();
  assert.equal((await read('/days/today')).items.length, 0);
  assert.match(await noor.see('/log'), /@noor hid Ledgerleaf House rules/);
  await noor.act('/log', `unhide:product/${id}`);
  assert.equal((await read('/days/today')).items.length, 1);
});

test('a voter is shown with their account age, and once suspended can lose their votes', async () => {
  const noor = await appoint();
  const [ring, {id}] = [await server.member('Ring'), await server.product()];
  server.clock.set('2026-03-10T15:30:00Z');
  await ring.put(`/votes/${id}`);
  assert.match(
    await noor.see(`/products/${id}`),
    /@ring Mar 10, 15:30 3 hours New 1/,
  );

  await noor.act('/members/ring', `suspend:user/${ring.id}`);
  assert.match(await noor.see('/members'), /@ring · 1 vote/);
  await noor.act('/members/ring', `removeVotes:user/${ring.id}`);
  await noor.act('/members/ring', `restore:user/${ring.id}`);
  assert.equal((await read(`/products/${id}`)).voteCount, 0);
  assert.equal((await read(`/users/${ring.id}`)).handle, 'ring');
});

test('a moderator adds and renames a category, and files an upcoming launch under it', async () => {
  const noor = await appoint();
  const {id} = await server.product({launchDay: '2026-03-11'});
  assert.match(await noor.see('/upcoming'), /March 11 L Ledgerleaf/);
  await noor.act('/categories', 'addCategory:category', {name: 'Beehives'});
  await noor.act('/categories', 'renameCategory:category', {
    targetId: 'beehives',
    name: 'Beekeeping',
  });
  await noor.act(`/products/${id}`, `setCategories:product/${id}`, {
    categoryIds: ['beehives', 'monitoring'],
  });

  server.clock.set('2026-03-11T00:00:01Z');
  const {categories} = await read(`/products/${id}`);
  assert.deepEqual(
    categories.map(({name}) => name),
    ['Beekeeping', 'Monitoring'],
  );
});

test('a ban refuses posts from the web and the app until it is lifted', async () => {
  const noor = await appoint();
  const [ada, {id}] = [await webMember(server), await server.product()];
  const comment = () =>
    ada.post(`/products/${id}/comments`, {body: 'Visit my casino'});
  await noor.act('/banned', 'ban:term', {term: 'Casino'});
  await noor.act('/banned', 'ban:term', {
    term: 'https://www.pinglet.example/pricing',
  });

  const page = await ada.submit({tagline: 'A CASINO in your pocket'});
  assert.equal(
    problemAt(page, 'websiteUrl'),
    "Links to pinglet.example aren't allowed on Sunup.",
  );
  const message = '"casino" isn\'t allowed on Sunup. Remove it and try again.';
  assert.equal(problemAt(page, 'tagline'), message);
  assert.equal((await comment()).body.message, message);
  assert.equal(
    (await ada.patch('/me', {bio: 'casino owner'})).body.message,
    message,
  );

  await noor.act('/banned', 'unban:term', {term: 'casino'});
  assert.equal((await comment()).status, 201);
});
