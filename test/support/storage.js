import {after} from 'node:test';
import {createPostgresDatabase, TEST_DATABASE_URL} from './postgres.js';
import {scratchFolder} from './scratchFolder.js';

const cleanUps = [];
after(() => Promise.all(cleanUps.map(cleanUp => cleanUp())));

export {scratchFolder};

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
