import assert from 'node:assert/strict';
import {readdir, readFile, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {sql} from 'kysely';
import {shiftDay} from '../../../domain/days.js';
import {
  scheduleDailyBackups,
  writeBackup,
} from '../../../server/features/maintenance/index.js';
import {apiClient} from '../../support/apiClient.js';
import {runSunup} from '../../support/command.js';
import {startTestServer, TODAY} from '../../support/server.js';
import {lastingDatabase, scratchFolder} from '../../support/storage.js';
import {writeSmallBoard} from './smallBoard.js';

const embedded = {DATA_DIR: scratchFolder()};
const {members, products} = await writeSmallBoard(embedded);
const backup = join(scratchFolder(), 'sunup.backup');
assert.equal((await runSunup(['backup', backup], embedded)).stderr, '');

const readReplies = async env => {
  const server = await startTestServer({
    env: {...env, PUBLIC_URL: 'https://sunup.example'},
  });
  server.clock.set(products[0].createdAt);
  const mara = apiClient(server.url, members[0].token);
  const paths = [
    '/days/today',
    `/products/${products[0].id}`,
    `/products/${products[0].id}/comments`,
    '/categories',
    '/categories/accounting/products',
    '/search?q=ledgerleaf',
    `/users/${members[0].id}/followers`,
    '/me',
    '/activity',
  ];
  const replies = await Promise.all(paths.map(path => mara.get(path)));
  const logo = await server.app.inject(
    new URL(replies[1].body.logoUrl).pathname,
  );
  await server.close();
  assert.deepEqual(
    replies.map(reply => reply.status),
    paths.map(() => 200),
  );
  return [...replies.map(reply => reply.body), logo.rawPayload];
};

test('a cut-off backup changes nothing; the whole one gives the same replies, once', async () => {
  const target = await lastingDatabase();
  const cutOff = `${backup}.cut`;
  await writeFile(cutOff, (await readFile(backup)).subarray(0, -4));
  assert.match(
    (await runSunup(['restore', cutOff], target)).stderr,
    /is cut off/,
  );

  assert.equal((await runSunup(['restore', backup], target)).stderr, '');
  assert.match(
    (await runSunup(['restore', backup], target)).stderr,
    /already has members/,
  );
  assert.deepEqual(await readReplies(target), await readReplies(embedded));
});

test('a backup is private to its owner, and never replaces a file', async () => {
  assert.equal((await stat(backup)).mode % 0o100, 0);
  assert.match(
    (await runSunup(['backup', backup], embedded)).stderr,
    /already exists/,
  );
});

test('a mistyped data folder is not backed up as an empty board', async () => {
  const {stderr} = await runSunup(['backup', `${backup}.2`], {
    DATA_DIR: `${embedded.DATA_DIR}x`,
  });
  assert.match(stderr, /There is no database in/);
});

test("a newer Sunup's backup is refused", async () => {
  const newer = `${backup}.newer`;
  await writeFile(
    newer,
    gzipSync('{"format":"sunup-backup-1","schema":"999-later.sql"}\n'),
  );
  assert.match(
    (await runSunup(['restore', newer], embedded)).stderr,
    /from a newer Sunup/,
  );
});

test('a backup taken during votes is consistent, and check finds a counter that is not', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const [busy, damaged] = [
    await server.product(),
    await server.product({votes: 1}),
  ];
  await server.context.db.rows(
    sql`update products set vote_count = 5 where id = ${damaged.id}`,
  );
  let isWritten = false;
  const written = writeBackup(server.context, `${backup}.busy`).finally(() => {
    isWritten = true;
  });
  while (!isWritten) {
    await server.addVotes(busy.id, 1);
  }
  await written;

  const target = await lastingDatabase();
  await runSunup(['restore', `${backup}.busy`], target);
  assert.deepEqual(await runSunup(['check'], target), {
    code: 1,
    stdout: `votes of product ${damaged.id}: stored 5, counted 1\n`,
    stderr: 'Found 1 wrong counter.\n',
  });
});

test('a running server keeps the last seven daily backups', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const DATA_DIR = scratchFolder();
  scheduleDailyBackups({...server.context, settings: {DATA_DIR}});
  const days = Array.from({length: 9}, (_, ahead) => shiftDay(TODAY, ahead));
  for (const day of days) {
    server.clock.set(`${day}T12:00:00Z`);
    await server.runJobs();
  }
  assert.deepEqual(
    await readdir(join(DATA_DIR, 'backups')),
    days.slice(2).map(day => `sunup-${day}.backup`),
  );
});
