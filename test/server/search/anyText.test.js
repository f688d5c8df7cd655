import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {checkField, FIELDS} from '../../../domain/fields.js';
import {addLaunches} from '../../support/listings.js';
import {useTestServer} from '../../support/server.js';

const {context, guest} = await useTestServer();

const SEED = 4;

const unit = fc.oneof(
  fc.constantFrom(
    ...'\'"\\&|!:*()<>%_@#+=^~{},. \0\u0001\u0301\u200dﷺ',
    'notes',
    'メモ',
  ),
  ...['grapheme-ascii', 'grapheme', 'binary'].map(kind =>
    fc.string({unit: kind, minLength: 1, maxLength: 1}),
  ),
);

const searchable = rule =>
  fc
    .oneof(
      fc.string({unit, maxLength: 5}),
      fc.string({unit, maxLength: rule.max, size: 'max'}),
    )
    .filter(
      text =>
        checkField(rule, text).value && checkField(FIELDS.search, text).value,
    );

const search = q => guest.get(`/search?${new URLSearchParams({q})}`);

const addOddlyNamed = async count => {
  const names = fc
    .sample(searchable(FIELDS.productName), {seed: SEED, numRuns: count})
    .map(typed => checkField(FIELDS.productName, typed).value);
  const ids = await addLaunches(
    context,
    names.map(name => ({name})),
  );
  return names.map((name, at) => ({name, id: ids[at]}));
};

test('no string of 2 to 100 characters makes search fail', async () => {
  await addOddlyNamed(20);
  await fc.assert(
    fc.asyncProperty(searchable(FIELDS.search), async q => {
      assert.equal((await search(q)).status, 200);
    }),
    {
      seed: SEED + 1,
      numRuns: 300,
      examples: [['ﷺ'.repeat(100)], ['a '.repeat(50)]],
    },
  );
});

test('every public product is found by its own name', async () => {
  for (const {name, id} of await addOddlyNamed(200)) {
    const {products} = (await search(name)).body;
    assert.ok(
      products.some(product => product.id === id),
      JSON.stringify(name),
    );
  }
});
