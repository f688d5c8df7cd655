import assert from 'node:assert/strict';
import fs from 'node:fs';
import {syncBuiltinESMExports} from 'node:module';
import {test} from 'node:test';
import {sql} from 'kysely';
import {runSunup} from '../../support/command.js';
import {useTestServer} from '../../support/server.js';
import {scratchFolder} from '../../support/storage.js';

const env = {DATA_DIR: scratchFolder()};
const server = await useTestServer({env});
const {db} = server.context;

test('a vote is synced to disk before it is acknowledged', async t => {
  const [ada, product] = [await server.member(), await server.product()];
  const fsync = t.mock.method(fs, 'fsyncSync');
  syncBuiltinESMExports();
  await ada.put(`/votes/${product.id}`);
  assert.ok(fsync.mock.callCount() > 0);
});

test('a command that meets a locked folder says who holds it and what to do', async () => {
  const {code, stderr} = await runSunup(['check'], env);
  assert.equal(code, 1);
  assert.match(
    stderr,
    new RegExp(`in use by Sunup process ${process.pid}\\. Stop that process`),
  );
});

test('a failed statement leaves the only connection usable', async () => {
  const divide = by => db.row(sql`select 6 / ${by} as share`);
  await assert.rejects(divide(0), /division by zero/);
  assert.deepEqual(await divide(2), {share: 3});
});

test('the server vacuums, since nothing else would', async () => {
  await server.product();
  await server.runJobs();
  const {reltuples} = await db.row(
    sql`select reltuples from pg_class where relname = 'products'`,
  );
  assert.equal(reltuples, 1);
});
