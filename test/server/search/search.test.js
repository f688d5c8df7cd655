import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {shiftDay} from '../../../domain/days.js';
import {
  eraseMember,
  setSuspended,
} from '../../../server/features/members/index.js';
import {
  deleteProducts,
  setProductHidden,
  updateProduct,
} from '../../../server/features/products/index.js';
import {addLaunches} from '../../support/listings.js';
import {readAllPages} from '../../support/paging.js';
import {TODAY, useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context, guest} = server;

const NOTHING = {products: [], makers: [], categories: [], corrected: false};

const search = async q =>
  (await guest.get(`/search?${new URLSearchParams({q})}`)).body;
const namesOf = items => items.map(item => item.name ?? item.displayName);
const found = async (q, group = 'products') =>
  namesOf((await search(q))[group]);
const addNamed = (...names) =>
  addLaunches(
    context,
    names.map(name => ({name})),
  );
const listedWords = async () =>
  (await context.db.rows(sql`select word from search_words order by 1`)).map(
    row => row.word,
  );

test('"ai" finds the AI categories and puts AI Notes ahead of Mailbox', async () => {
  await addLaunches(context, [
    {name: 'Mailbox', carriedVotes: 500},
    {name: 'AI Notes'},
  ]);
  assert.deepEqual(await found('ai'), ['AI Notes', 'Mailbox']);
  assert.deepEqual((await found('ai', 'categories')).slice(0, 6), [
    'AI Agents',
    'AI Assistants',
    'AI Coding',
    'AI Images',
    'AI Infrastructure',
    'AI Voice',
  ]);
});

test('the exact name comes first, then names that start so, then the rest, each by votes', async () => {
  const inOrder = [
    {name: 'Notes'},
    {name: 'Notestack', carriedVotes: 2000},
    {name: 'Notes Pro', carriedVotes: 11},
    {name: 'Notesy', carriedVotes: 10},
    {name: 'Inkwell', description: 'Keeps your notes.', carriedVotes: 900},
    {name: 'Field Notes', carriedVotes: 5},
    {name: 'Jotter', tagline: 'Notes in the menu bar', carriedVotes: 4},
    {name: 'Footnotes', carriedVotes: 3},
  ];
  await addLaunches(context, [...inOrder, {name: 'Votes'}].reverse());
  assert.deepEqual(await found('notes'), namesOf(inOrder).slice(0, 6));
  assert.deepEqual(
    namesOf(await readAllPages(guest, '/search/products?q=notes', 1)),
    namesOf(inOrder),
  );
});

test('votes and follows move a result up, and down when taken back', async () => {
  const [, rising] = await addLaunches(context, [
    {name: 'Pinglet One', carriedVotes: 2, createdAt: `${TODAY}T01:00Z`},
    {name: 'Pinglet Two', carriedVotes: 2},
  ]);
  const [ada, ...sato] = await Promise.all(
    ['Ada', 'Rin Sato', 'Jun Sato'].map(name => server.member(name)),
  );
  await ada.put(`/votes/${rising}`);
  assert.deepEqual(await found('pinglet'), ['Pinglet Two', 'Pinglet One']);
  await ada.delete(`/votes/${rising}`);
  assert.deepEqual(await found('pinglet'), ['Pinglet One', 'Pinglet Two']);
  for (const maker of sato) {
    await ada.put(`/follows/${maker.id}`);
    assert.equal((await found('sato', 'makers'))[0], maker.displayName);
    await ada.delete(`/follows/${maker.id}`);
  }
});

test('every word must match, in any order, from its first letters on', async () => {
  await addLaunches(context, [
    {name: 'Cronowl', tagline: 'Know when a nightly job goes quiet'},
    {name: 'Shiftboard', tagline: 'Know when a nightly shift goes quiet'},
  ]);
  for (const q of [
    'cr',
    'cronow',
    'job night',
    'nightly j',
    'quiet nightly goes when job',
  ]) {
    assert.deepEqual(await found(q), ['Cronowl'], q);
  }
});

test('case, accents, punctuation and script make no difference', async () => {
  const typedFor = {
    'Café Straße': ['CAFE strasse', 'cafe\u0301'],
    'Node.js Kit': ['nodejs', 'node js'],
    'Tom’s Łódź': ["tom's", 'toms', 'lodz'],
    'C# Tips': ['c#'],
    'C++ Tips': ['c++'],
    Ledgerleaf: ['ledger leaf', 'leaf'],
    Заметки: ['ЗАМЕТ', 'замтеки', 'заметка'],
    東京メモ帳: ['メモ', '東京', 'ﾒﾓ帳'],
    مُلاحظات: ['ملاحظات'],
    메모장: ['메모'],
    '🚀🔥': ['🚀🔥'],
    '?!': ['?!'],
  };
  await addNamed(...Object.keys(typedFor));
  for (const [name, spellings] of Object.entries(typedFor)) {
    for (const q of spellings) {
      assert.deepEqual(await found(q), [name], q);
    }
  }
});

test('what is typed is text, never query syntax', async () => {
  await addNamed('Pinglet', 'Cronowl');
  for (const q of [
    '%%',
    '__',
    '.*',
    ':*',
    "''",
    '\\\\',
    'pinglet | cronowl',
    'pinglet OR cronowl',
  ]) {
    assert.deepEqual(await search(q), NOTHING, q);
  }
  assert.deepEqual(await found('!pinglet'), ['Pinglet']);
});

test('one swapped, extra, missing or wrong letter is forgiven, and two are not', async () => {
  await addLaunches(context, [
    {name: 'Notes', tagline: 'For teams'},
    {name: 'Notestack', carriedVotes: 50},
  ]);
  await server.member('Mara Okafor');
  for (const q of ['ntoes', 'nottes', 'ntes', 'nptes', 'motes']) {
    assert.deepEqual(await found(q), ['Notes', 'Notestack'], q);
  }
  assert.equal((await search('ntoes')).corrected, true);
  assert.deepEqual(await found('ntoest'), ['Notestack']);
  assert.deepEqual(await found('notes for taems'), ['Notes']);
  assert.deepEqual(await found('mara okafro', 'makers'), ['Mara Okafor']);
  assert.equal(
    (await found('tiem tracking', 'categories'))[0],
    'Time Tracking',
  );
  assert.deepEqual(
    namesOf(await readAllPages(guest, '/search/products?q=ntoes', 1)),
    ['Notes', 'Notestack'],
  );
  assert.deepEqual(await search('ntoestcak'), NOTHING);
});

test('makers are found by name and by handle, and @ puts the handle first', async () => {
  const [teo, other] = [
    await server.member('Teo'),
    await server.member('Other'),
  ];
  await teo.patch('/me', {displayName: 'Theodor Lindqvist'});
  await other.patch('/me', {displayName: 'Teo', handle: 'night_owl'});
  await teo.put(`/follows/${other.id}`);

  assert.deepEqual(await found('lindq', 'makers'), ['Theodor Lindqvist']);
  assert.deepEqual(await found('@night_o', 'makers'), ['Teo']);
  assert.deepEqual(await found('teo', 'makers'), ['Teo', 'Theodor Lindqvist']);
  assert.deepEqual(
    namesOf(await readAllPages(guest, '/search/makers?q=@Teo', 1)),
    ['Theodor Lindqvist', 'Teo'],
  );
  assert.deepEqual(await found('other', 'makers'), []);
});

test('a category found by an alias says which', async () => {
  const [category] = (await search('Résu')).categories;
  assert.deepEqual(
    [category.name, category.matchedAlias],
    ['Careers', 'résumé'],
  );
  assert.deepEqual(
    namesOf(await readAllPages(guest, '/search/categories?q=uptime')),
    ['Monitoring'],
  );
  assert.equal((await found('to-do', 'categories'))[0], 'Task Management');
});

test('hidden, scheduled and suspended things are neither found nor hinted at', async () => {
  const tomorrow = shiftDay(TODAY, 1);
  await addNamed('Pinglet');
  const queries = [
    'pinglex',
    'pinglex launched',
    'zorblax',
    'zorbalx',
    'quuxly',
    'quxuly',
    'vexworth',
    'vexwroth',
  ];
  const before = await Promise.all(queries.map(search));

  const [hidden] = await addLaunches(context, [
    {name: 'Zorblax'},
    {name: 'Quuxly', tagline: 'Once called Pinglex', launchDay: tomorrow},
  ]);
  await setProductHidden(context, hidden, true);
  await setSuspended(context, (await server.member('Vexworth')).id, true);
  assert.deepEqual(await Promise.all(queries.map(search)), before);

  server.clock.set(`${tomorrow}T00:00:00Z`);
  assert.deepEqual(await found('quuxly'), ['Quuxly']);
});

test('words leave the index with the last product or member that had them', async () => {
  const [kept, deleted] = await addLaunches(context, [
    {name: 'Pinglet', tagline: 'By Mara'},
    {name: 'Cronowl', tagline: 'By night'},
  ]);
  const mara = await server.member('Mara Okafor');
  assert.ok((await listedWords()).includes('okafor'));

  await eraseMember(context, mara.id);
  await deleteProducts(context, [deleted]);
  await updateProduct(context, kept, {name: 'Logloom'});
  assert.deepEqual(await listedWords(), ['by', 'logloom', 'mara']);
  assert.deepEqual(await search('pinglet'), NOTHING);
});

test('fewer than 2 or more than 100 characters are refused with 422', async () => {
  for (const q of ['%20a%20', '', 'a'.repeat(101)]) {
    const {status, body} = await guest.get(`/search?q=${q}`);
    assert.deepEqual([status, body.field], [422, 'q']);
  }
});
