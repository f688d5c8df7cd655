import pg from 'pg';
import {newId} from '../../server/platform/ids.js';

/** A PostgreSQL on which tests may create databases. Unset, they use PGlite. */
export const {TEST_DATABASE_URL} = process.env;

/** Runs one statement on a connection of its own, and gives its rows. */
export const administer = async (statement, url = TEST_DATABASE_URL) => {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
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
