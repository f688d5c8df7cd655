import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  readAnyProduct,
  setProductHidden,
} from '../../../server/features/products/index.js';
import {TODAY, useTestServer} from '../../support/server.js';
import {LAUNCH, problemAt, webMember} from '../../support/website.js';

const server = await useTestServer();
const stored = id => readAnyProduct(server.context, id);

const edit = (member, id, changes) =>
  member.web.send(`/launches/${id}/edit`, {...LAUNCH, ...changes});
const act = (member, id, fields) => member.web.send(`/launches/${id}`, fields);
const answer = (member, intent, id) =>
  member.web.send('/launches', {intent: `${intent}:${id}`});

/** Ada's launch, to which Teo is invited. */
const invitation = async launch => {
  const [ada, teo] = [
    await webMember(server, 'Ada'),
    await webMember(server, 'Teo'),
  ];
  const id = await ada.launch(launch);
  await act(ada, id, {handle: ' @TEO '});
  return {ada, teo, id};
};

test('a launch can be moved and withdrawn before its day starts', async () => {
  const ada = await webMember(server);
  const id = await ada.launch();
  await edit(ada, id, {launchDay: '2026-03-20'});
  assert.match(
    (await ada.web.get('/launches')).text,
    /Starts in 9 days.*Mar 20, 2026/,
  );
  await act(ada, id, {intent: 'withdraw'});
  await assert.rejects(stored(id), {status: 404});
});

test('once its day has started, a launch can only be edited', async () => {
  const ada = await webMember(server);
  const id = await ada.launch();
  server.clock.set('2026-03-11T00:00:00Z');
  const moved = await edit(ada, id, {launchDay: '2026-03-20'});
  assert.match(problemAt(moved, 'launchDay'), /can't be moved/);
  assert.equal((await act(ada, id, {intent: 'withdraw'})).status, 403);

  server.clock.set('2026-03-15T00:00:00Z');
  await edit(ada, id, {tagline: 'Now with calls', launchDay: []});
  const {tagline, launchDay} = await stored(id);
  assert.deepEqual([tagline, launchDay], ['Now with calls', '2026-03-11']);
});

test("nobody sees or changes another's launch, not even when invited", async () => {
  const {ada, teo, id} = await invitation();
  const before = await stored(id);
  const ownForm = await teo.web.get('/submit');
  const attempts = [
    [`/launches/${id}/edit`, {...LAUNCH, name: 'Mine'}],
    [`/launches/${id}`, {intent: 'withdraw'}],
    [`/launches/${id}`, {intent: `remove:${ada.id}`}],
    [`/launches/${id}`, {intent: 'invite', handle: 'teo'}],
  ];
  for (const [path, fields] of attempts) {
    assert.equal((await teo.web.get(path)).status, 404);
    assert.equal((await teo.web.send(path, fields, ownForm)).status, 404);
  }
  assert.deepEqual(await stored(id), before);
});

test("a hidden launch says so, and can't be edited or withdrawn", async () => {
  const ada = await webMember(server);
  const id = await ada.launch();
  await setProductHidden(server.context, id, true);
  assert.match((await ada.web.get('/launches')).text, /Hidden by a moderator/);
  assert.equal((await edit(ada, id, {name: 'Other'})).status, 403);
  assert.equal((await act(ada, id, {intent: 'withdraw'})).status, 403);
});

test('a co-maker appears only after accepting', async () => {
  const {ada, teo, id} = await invitation({launchDay: TODAY});
  const makerIds = async () =>
    (await server.guest.get(`/products/${id}`)).body.makerIds;
  assert.deepEqual(await makerIds(), [ada.id]);
  assert.match(
    (await teo.web.get('/launches')).text,
    /@ada invites you to be a maker of Pinglet/,
  );
  await answer(teo, 'accept', id);
  assert.deepEqual(await makerIds(), [ada.id, teo.id]);
});

for (const [ending, end] of Object.entries({
  declined: ({teo, id}) => answer(teo, 'decline', id),
  'taken back': ({ada, teo, id}) => act(ada, id, {intent: `remove:${teo.id}`}),
  'followed by a block': ({ada, teo}) => teo.put(`/blocks/${ada.id}`),
})) {
  test(`an invitation that was ${ending} can't be accepted`, async () => {
    const {ada, teo, id} = await invitation();
    const page = await teo.web.get('/launches');
    await end({ada, teo, id});
    const late = await teo.web.send(
      '/launches',
      {intent: `accept:${id}`},
      page,
    );
    assert.equal(late.status, 404);
    assert.deepEqual((await stored(id)).makerIds, [ada.id]);
  });
}

test('an invitation that makes no sense is refused at the field', async () => {
  const {ada, id} = await invitation();
  await (await server.member('Rin')).put(`/blocks/${ada.id}`);
  const refusals = {
    nobody: /No member has that handle/,
    ada: /already a maker/,
    teo: /already invited/,
    rin: /^@rin can't be invited\.$/,
  };
  for (const [handle, message] of Object.entries(refusals)) {
    assert.match(problemAt(await act(ada, id, {handle}), 'handle'), message);
  }
});

test('joining or moving never gives a maker two launches on a day', async () => {
  const {ada, teo, id} = await invitation();
  await teo.launch({websiteUrl: 'other.example'});
  assert.match(
    (await answer(teo, 'accept', id)).text,
    /already have a launch on the same day/,
  );
  await edit(ada, id, {launchDay: '2026-03-12'});
  await answer(teo, 'accept', id);
  assert.match(
    problemAt(await edit(ada, id), 'launchDay'),
    /A co-maker already has/,
  );
});

test('a co-maker can leave, but neither withdraw the launch nor remove its lead', async () => {
  const {ada, teo, id} = await invitation();
  await answer(teo, 'accept', id);
  assert.equal((await act(teo, id, {intent: 'withdraw'})).status, 403);
  assert.equal((await act(teo, id, {intent: `remove:${ada.id}`})).status, 403);
  await act(teo, id, {intent: 'leave'});
  assert.deepEqual((await stored(id)).makerIds, [ada.id]);
});
