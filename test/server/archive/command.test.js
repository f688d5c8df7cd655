import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import {runSunup, spawnSunup} from '../../support/command.js';
import {lastingDatabase} from '../../support/storage.js';
import {csvOf, writeFile} from './files.js';

const env = await lastingDatabase();

test('sunup import names bad rows and fails, unless told to skip them', async () => {
  const file = writeFile(
    csvOf({Pitch: 'Fine', 'launch day': '04/03/2024'}, {Pitch: ''}),
  );
  const command = [
    'import',
    file,
    '--column',
    'tagline=Pitch',
    '--date-order',
    'dmy',
  ];

  const refused = await runSunup(command, env);
  assert.equal(refused.code, 1);
  assert.match(
    refused.stderr,
    /^Row 3, tagline: Tagline can't be empty.\nNothing was imported/,
  );

  const rehearsed = await runSunup(
    [...command, '--skip-invalid', '--dry-run'],
    env,
  );
  assert.equal(rehearsed.code, 0);
  assert.equal(
    rehearsed.stdout,
    'Would import 1 launch. Skipped 1 invalid row. This was a dry run, so nothing changed.\n',
  );
});

test('a killed import leaves nothing', async () => {
  const file = writeFile(csvOf(...Array(600).fill({makers: 'Rin Sato'})));
  const killed = spawnSunup(
    [file],
    env,
    join(import.meta.dirname, 'dieMidway.js'),
  );
  await killed.ended;
  assert.equal(killed.child.signalCode, 'SIGKILL');

  const {stdout} = await runSunup(['import', file], env);
  assert.equal(stdout, 'Imported 600 launches.\n');
});
