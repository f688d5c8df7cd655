import pg from 'pg';
import {newId} from '../../server/platform/ids.js';

/** A PostgreSQL on which tests may create databases. Unset, they use PGlite. */
export const {TEST_DATABASE_URL} = process.env;

const administer = async statement => {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A new, empty database there: `{url, drop}`. */
export const createPostgresDatabase = async () => {
  const name = `sunup_test_${newId()}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
};
