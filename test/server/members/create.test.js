import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {checkField, FIELDS} from '../../../domain/fields.js';
import {
  createImportedMembers,
  createMember,
} from '../../../server/features/members/index.js';
import {useTestServer} from '../../support/server.js';

const server = await useTestServer();
const {context, guest} = server;

test('a handle and a name come from whatever a provider gives', async () => {
  for (const [known, handle, displayName] of [
    [{name: 'Teo Lindqvist', login: 'Teo_L'}, /^teo_l$/, 'Teo Lindqvist'],
    [{name: ' Søren  Müller '}, /^soren-muller$/, 'Søren Müller'],
    [{name: 'Jo March', login: 'jo'}, /^jo-march$/, 'Jo March'],
    [{name: null, login: 'jo'}, /^jo-\d$/, 'jo'],
    [{name: 'X'}, /^x-\d$/, 'X'],
    [{login: 'a'.repeat(39)}, /^a{30}$/, 'a'.repeat(39)],
    [{name: '佐藤 凛'}, /^member$/, '佐藤 凛'],
    [{}, /^member-\d+$/, 'New member'],
  ]) {
    const member = await createMember(context, known);
    assert.match(member.handle, handle);
    assert.equal(member.displayName, displayName);
  }
});

test('any name and login give a member whose profile passes its own rules', async () => {
  const text = fc.option(fc.string({unit: 'binary', maxLength: 80}));
  await fc.assert(
    fc.asyncProperty(text, text, async (name, login) => {
      const member = await createMember(context, {name, login});
      for (const field of ['handle', 'displayName']) {
        const value = member[field];
        assert.deepEqual(checkField(FIELDS[field], value), {value});
      }
    }),
    {seed: 3, numRuns: 100},
  );
});

test('people who sign up at once with one login each get a handle', async () => {
  const login = 'a'.repeat(30);
  const members = await Promise.all(
    Array.from({length: 30}, () => createMember(context, {login})),
  );
  const handles = new Set(members.map(member => member.handle));
  assert.equal(handles.size, 30);
  assert.ok(handles.has(login));
});

test('an import finds its own profiles again, and never a member who signs in', async () => {
  const member = await server.member('Teo');
  const first = await createImportedMembers(context, [
    'Teo',
    'Rin Sato',
    'TEO',
  ]);
  const second = await createImportedMembers(context, ['@teo', 'rin  sato']);

  assert.notEqual(first.get('Teo'), member.id);
  assert.equal(first.get('TEO'), first.get('Teo'));
  assert.deepEqual(
    [...second.values()],
    [first.get('Teo'), first.get('Rin Sato')],
  );
  const {body} = await guest.get('/users/@rin-sato');
  assert.equal(body.displayName, 'Rin Sato');
  assert.equal(body.imported, true);
});
