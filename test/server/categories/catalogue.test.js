import assert from 'node:assert/strict';
import {createRequire} from 'node:module';
import {test} from 'node:test';
import {toPhrase} from '../../../domain/searchText.js';
import {
  addCategory,
  CATALOGUE,
  CATEGORY_FIELDS,
  matchCategories,
  prepare,
  renameCategory,
} from '../../../server/features/categories/index.js';
import {checkFields} from '../../../server/platform/fields.js';
import {useTestServer} from '../../support/server.js';

const GLYPHS = createRequire(import.meta.url)(
  '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json',
);

const server = await useTestServer();
const {context, guest} = server;

test('a new installation lists at least 150 categories from A to Z', async () => {
  const {items} = (await guest.get('/categories')).body;
  const names = items.map(category => category.name);
  assert.ok(names.length >= 150);
  assert.deepEqual(
    names.filter(name => /^(Acc|AI As|Ana|AP|Aud)/.test(name)),
    [
      'Accessibility',
      'Accounting',
      'AI Assistants',
      'Analytics',
      'APIs',
      'Audio',
    ],
  );
});

test('every category has a slug, a line, other words and an icon of its own from the font', () => {
  for (const {slug, aliases, ...fields} of CATALOGUE) {
    assert.match(slug, /^[a-z\d]+(-[a-z\d]+)*$/);
    assert.deepEqual(checkFields(CATEGORY_FIELDS, fields).problems, {});
    assert.ok(fields.description && aliases.length >= 3, slug);
  }
  const icons = CATALOGUE.map(category => category.icon);
  assert.deepEqual(
    icons.filter((icon, at) => !GLYPHS[icon] || icons.indexOf(icon) < at),
    [],
  );
});

test('no name, slug or alias means two categories', () => {
  const labels = CATALOGUE.flatMap(({name, slug, aliases}) => [
    ...new Set([name, slug, ...aliases].map(label => toPhrase(label).joined)),
  ]);
  assert.deepEqual(
    labels.filter((label, at) => labels.indexOf(label) < at),
    [],
  );
});

test('a file may name a category by name, slug or alias, however it is spelled', async () => {
  const meant = {
    ' developer TOOLS ': 'developer-tools',
    'cli-tools': 'cli-tools',
    ecommerce: 'e-commerce',
    'Movies and TV': 'movies-tv',
    Resume: 'careers',
    Spreadsheet: 'spreadsheets',
    Videos: 'video',
  };
  const matches = await matchCategories(context, Object.keys(meant));
  assert.deepEqual(
    [...matches.values()].map(match => match.category.slug),
    Object.values(meant),
  );
});

test('an unknown name is not guessed, and comes with the nearest category', async () => {
  const match = (await matchCategories(context, ['Monitering'])).get(
    'Monitering',
  );
  assert.equal(match.category, undefined);
  assert.equal(match.nearest.name, 'Monitoring');
});

test('a rename shows on products at once, keeps the link and outlasts a restart', async () => {
  const product = await server.product({categoryIds: ['monitoring']});
  await guest.get('/categories/monitoring');
  await renameCategory(context, 'monitoring', ' Uptime  & Logs ');

  const {categories} = (await guest.get(`/products/${product.id}`)).body;
  assert.equal(categories[0].name, 'Uptime & Logs');
  await prepare(context);
  context.cache.clear();
  assert.equal(
    (await guest.get('/categories/monitoring')).body.name,
    'Uptime & Logs',
  );
});

test('an added category takes products at once', async () => {
  await guest.get('/categories');
  const {id} = await addCategory(context, {
    name: 'Crème & Bees',
    aliases: 'hives , honey,',
  });
  await server.product({categoryIds: [id]});

  const {body} = await guest.get('/categories/creme-bees');
  assert.deepEqual([body.productCount, body.aliases], [1, ['hives', 'honey']]);
});

test('names that give no slug, or one that is taken, still get an address', async () => {
  for (const name of ['将棋', 'C#', 'C++']) {
    const {slug} = await addCategory(context, {name});
    assert.equal((await guest.get(`/categories/${slug}`)).body.name, name);
  }
});

test('a taken name, an empty name and an unknown icon are refused at their field', async () => {
  await assert.rejects(addCategory(context, {name: 'no code'}), {
    status: 409,
    field: 'name',
  });
  await assert.rejects(renameCategory(context, 'notes', 'BOOKS'), {
    status: 409,
    field: 'name',
  });
  await assert.rejects(renameCategory(context, 'notes', ' '), {
    status: 422,
    field: 'name',
  });
  await assert.rejects(addCategory(context, {name: 'Bees', icon: 'x'}), {
    status: 422,
    field: 'icon',
  });
});
