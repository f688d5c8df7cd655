import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shiftDay} from '../../../domain/days.js';
import {renameCategory} from '../../../server/features/categories/index.js';
import {
  setProductHidden,
  updateProduct,
} from '../../../server/features/products/index.js';
import {TODAY, useTestServer} from '../../support/server.js';
import {visitor} from '../../support/website.js';

const DAY = '2024-05-10';

const server = await useTestServer();
const {context, guest} = server;

const readBoard = async (query = '') =>
  (await guest.get(`/days/${DAY}${query}`)).body;

const describe = ({name, voteCount, commentCount, categories}) =>
  [name, voteCount, commentCount, categories[0]?.name].join(' ').trim();

test('every change to a past day shows at the very next read', async () => {
  const expectRows = async (...rows) =>
    assert.deepEqual((await readBoard()).items.map(describe), rows);
  const ada = await server.member();
  const {id} = await server.product({
    name: 'Old',
    launchDay: DAY,
    categoryIds: ['cms'],
  });
  await expectRows('Old 0 0 CMS');

  await ada.put(`/votes/${id}`);
  await expectRows('Old 1 0 CMS');
  await ada.post(`/products/${id}/comments`, {body: 'Still good'});
  await expectRows('Old 1 1 CMS');
  await updateProduct(context, id, {name: 'New'});
  await expectRows('New 1 1 CMS');
  await renameCategory(context, 'cms', 'Site Content');
  await expectRows('New 1 1 Site Content');
  await server.product({name: 'Late', launchDay: DAY, carriedVotes: 5});
  await expectRows('Late 5 0', 'New 1 1 Site Content');
  await setProductHidden(context, id, true);
  await expectRows('Late 5 0');
  await setProductHidden(context, id, false);
  await expectRows('Late 5 0', 'New 1 1 Site Content');
  await ada.delete('/me');
  await expectRows('Late 5 0', 'New 0 0 Site Content');
});

test('what a past day says of other days is never out of date', async () => {
  await server.product({launchDay: shiftDay(DAY, -5)});
  assert.equal((await readBoard()).nearestDay, shiftDay(DAY, -5));
  const before = await server.product({launchDay: shiftDay(DAY, -1)});
  assert.equal((await readBoard()).nearestDay, before.launchDay);

  await server.product({launchDay: DAY});
  const votesBefore = async () =>
    (await readBoard('?previous=true')).previous.items[0].voteCount;
  assert.equal(await votesBefore(), 0);
  await server.addVotes(before.id, 1);
  assert.equal(await votesBefore(), 1);

  assert.equal((await readBoard()).today, TODAY);
  server.clock.set(`${shiftDay(TODAY, 1)}T00:00:00Z`);
  assert.equal((await readBoard()).today, shiftDay(TODAY, 1));
});

test("a hidden product leaves its past day's page at once", async () => {
  const readPage = async () =>
    (await visitor(server.url).get(`/days/${DAY}`)).text;
  await server.product({launchDay: DAY});
  const {id} = await server.product({name: 'Spamlet', launchDay: DAY});
  assert.match(await readPage(), /Spamlet/);
  await setProductHidden(context, id, true);
  assert.doesNotMatch(await readPage(), /Spamlet/);
});
