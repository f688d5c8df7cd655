import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after} from 'node:test';
import {createPostgresDatabase, TEST_DATABASE_URL} from './postgres.js';

const cleanUps = [];
after(() => Promise.all(cleanUps.map(cleanUp => cleanUp())));

/** An empty folder that goes when the test file ends. */
export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'sunup-'));
  process.once('exit', () => rmSync(folder, {recursive: true, force: true}));
  return folder;
};

/**
 * Settings for a new database that outlives a server, to restart one on it or
 * to hand it to a command: `startTestServer({env: await lastingDatabase()})`.
 */
export const lastingDatabase = async () => {
  if (!TEST_DATABASE_URL) {
    return {DATA_DIR: scratchFolder()};
  }
  const {url, drop} = await createPostgresDatabase();
  cleanUps.push(drop);
  return {DATABASE_URL: url};
};
