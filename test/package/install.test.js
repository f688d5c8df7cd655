import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {readdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {startLocalProvider} from '../../dev/provider/index.js';
import {runSunup} from '../support/command.js';
import {freePort} from '../support/freePort.js';
import {IS_LONG, serveInProcess} from '../support/serverProcess.js';
import {signInAt} from '../support/signInSteps.js';
import {scratchFolder} from '../support/storage.js';

const ROOT = join(import.meta.dirname, '../..');
const LAUNCHES = `name,tagline,launch day,website,votes
Ledgerleaf,Bookkeeping for one-person companies,2021-06-02,ledgerleaf.example,41
`;

const npm = (cwd, ...args) => promisify(execFile)('npm', args, {cwd});

const pack = async () => {
  const folder = scratchFolder();
  await npm(ROOT, 'pack', '--pack-destination', folder);
  return join(folder, ...(await readdir(folder)));
};

const installAndUse = async (t, source) => {
  const folder = scratchFolder();
  await npm(folder, 'install', '--prefix', folder, '--prefer-offline', source);
  const packages = await readdir(join(folder, 'node_modules'));
  assert.deepEqual(
    packages.filter(name => /react|expo/.test(name)),
    [],
  );
  const shipped = await readdir(join(folder, 'node_modules/sunup'));
  assert.deepEqual(
    shipped.filter(name => ['dev', 'test'].includes(name)),
    [],
  );

  const sunup = join(folder, 'node_modules/.bin/sunup');
  const env = {DATA_DIR: join(folder, 'data'), PORT: await freePort()};
  await writeFile(join(folder, 'launches.csv'), LAUNCHES);
  const imported = await runSunup(
    ['import', join(folder, 'launches.csv')],
    env,
    sunup,
  );
  assert.equal(imported.code, 0, imported.stderr);

  const provider = await startLocalProvider({
    publicUrl: `http://127.0.0.1:${env.PORT}`,
    logins: [],
  });
  t.after(provider.close);
  const server = await serveInProcess(t, {...env, ...provider.settings}, sunup);
  const ada = server.as((await signInAt(server.url, 'github', 'ada')).body);
  const [product] = (await ada.get('/days/2021-06-02')).body.items;
  assert.equal((await ada.put(`/votes/${product.id}`)).body.voteCount, 42);

  const readPage = async path => {
    const reply = await fetch(server.url + path);
    assert.equal(reply.status, 200, path);
    return reply.text();
  };
  assert.match(await readPage(`/products/${product.id}`), /Ledgerleaf/);
  const [, script] = (await readPage('/app/')).match(
    /src="(\/app\/[^"]+\.js)"/,
  );
  assert.doesNotMatch(await readPage(script), /^<!doctype/i);
};

test('the packed tarball imports, serves, signs in and takes a vote', async t =>
  installAndUse(t, await pack()));

test(
  'so does an install from a git address',
  {skip: !IS_LONG && 'long form'},
  t => installAndUse(t, `git+${pathToFileURL(ROOT)}`),
);
