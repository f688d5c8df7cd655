import {hash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readdir, readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {PGlite} from '@electric-sql/pglite';
import {embeddedEngine} from '../server/platform/database/embedded.js';
import {openDatabase} from '../server/platform/database/index.js';
import {createLog} from '../server/platform/log.js';

const ROOT = join(import.meta.dirname, '..');
const MIGRATIONS = join(ROOT, 'server/migrations');
const SNAPSHOTS = join(ROOT, '.cache/databases');

const snapshotFile = async () => {
  const files = (await readdir(MIGRATIONS)).map(name => join(MIGRATIONS, name));
  const sources = await Promise.all(
    [join(ROOT, 'package.json'), ...files].map(file => readFile(file)),
  );
  return join(SNAPSHOTS, `${hash('sha1', Buffer.concat(sources))}.tar`);
};

const writeSnapshot = async file => {
  const pglite = await PGlite.create();
  const db = openDatabase(embeddedEngine(pglite), createLog('warn'));
  await db.migrate();
  const dump = await pglite.dumpDataDir('none');
  await db.close();
  await mkdir(SNAPSHOTS, {recursive: true});
  // Test files run side by side, and none may load half a snapshot.
  await writeFile(`${file}.${process.pid}`, dump.stream());
  await rename(`${file}.${process.pid}`, file);
};

/** An empty embedded database in memory, loaded from a migrated snapshot. */
export const openMemoryEngine = async () => {
  const file = await snapshotFile();
  if (!existsSync(file)) {
    await writeSnapshot(file);
  }
  return embeddedEngine(
    await PGlite.create({loadDataDir: new Blob([await readFile(file)])}),
  );
};
