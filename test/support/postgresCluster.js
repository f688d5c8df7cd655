import {execFile} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {promisify} from 'node:util';
import which from 'which';
import {freePort} from './freePort.js';

const run = promisify(execFile);

// Debian keeps PostgreSQL's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN)
  ? readdirSync(DEBIAN).map(version => join(DEBIAN, version, 'bin'))
  : [];

/** Null where no PostgreSQL server is installed. */
export const PG_CTL = which.sync('pg_ctl', {
  path: [...debianFolders, process.env.PATH].join(delimiter),
  nothrow: true,
});

// PostgreSQL refuses to run as root.
const chooseOwner = async () => {
  if (process.getuid?.() !== 0) {
    return null;
  }
  const idOf = async flag =>
    Number((await run('id', [flag, 'postgres'])).stdout);
  return {uid: await idOf('-u'), gid: await idOf('-g')};
};

/** A PostgreSQL server of the caller's own, on a free port and a scratch folder. */
export const startPostgresCluster = async (options = '') => {
  const folder = await mkdtemp(join(tmpdir(), 'sunup-postgres-'));
  const owner = await chooseOwner();
  if (owner) {
    await chown(folder, owner.uid, owner.gid);
  }
  const port = await freePort();
  const control = (...args) =>
    run(PG_CTL, ['-D', 'data', ...args], {cwd: folder, ...owner});
  const start = () =>
    control(
      'start',
      '-l',
      'log',
      '-o',
      `-h 127.0.0.1 -p ${port} -k ${folder} ${options}`,
    );
  const stop = () => control('stop');

  await control(
    'init',
    '-o',
    '-U postgres -A trust -E UTF8 --no-locale --no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    remove: () => stop().finally(() => rm(folder, {recursive: true})),
  };
};
