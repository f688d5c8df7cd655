import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {run} from './run.js';

// Every build empties app/dist, so the stamp never outlives the build it is for.
const STAMP = 'app/dist/.sources';
const SOURCE_FOLDERS = [
  'app/src',
  'app/web',
  'domain',
  'server/features/categories',
];

const filesIn = (folder, recursive) =>
  readdirSync(folder, {recursive, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

const hashSources = () =>
  [
    'package-lock.json',
    ...filesIn('app', false),
    ...SOURCE_FOLDERS.flatMap(folder => filesIn(folder, true)),
  ]
    .sort()
    .reduce(
      (hash, file) => hash.update(file).update(readFileSync(file)),
      createHash('sha1'),
    )
    .digest('hex');

export const ensureBuild = () => {
  const sources = hashSources();
  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
    run(
      'Building the app for the browser',
      'npm run --silent build -- --logLevel warn',
    );
    writeFileSync(STAMP, sources);
  }
};
