import pg from 'pg';
import {unavailable} from '../errors.js';

const MAX_WAITING_QUERIES = 2000;
const CHECKOUT_TIMEOUT_MS = 10_000;
const MAX_PREPARED_STATEMENTS = 1000;
// SQL states for a lost connection, a lack of resources and a shutdown.
const OUTAGE = /^(08|53|57)/;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, day => day);
types.setTypeParser(pg.types.builtins.INT8, Number);
// Nearly three times as fast as pg's own parser, and exact for a UTC session.
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, time => new Date(time));

const statementNames = new Map();

const statementName = text => {
  if (
    !statementNames.has(text) &&
    statementNames.size < MAX_PREPARED_STATEMENTS
  ) {
    statementNames.set(text, `sunup_${statementNames.size}`);
  }
  return statementNames.get(text);
};

/** Prepares each statement once per connection, and reports outages as 503. */
class PreparingClient extends pg.Client {
  async query(text, values) {
    try {
      return await super.query(
        values.length > 0 ? {name: statementName(text), text, values} : text,
      );
    } catch (error) {
      throw error.severity && !OUTAGE.test(error.code)
        ? error
        : unavailable(error);
    }
  }
}

/** A pg pool whose dropped connections are logged, and don't end the process. */
export const createPool = (config, log) => {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CHECKOUT_TIMEOUT_MS,
    ...config,
  });
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'A database connection ended')),
  );
  // The pool repeats an idle client's error, which is logged above.
  pool.on('error', () => {});
  return pool;
};

/** The pool that Kysely draws on. It refuses work instead of hoarding it. */
export const createQueryPool = ({poolConfig, afterCheckout}, log) => {
  const pool = createPool({...poolConfig, types, Client: PreparingClient}, log);
  return {
    connect: async () => {
      if (pool.waitingCount >= MAX_WAITING_QUERIES) {
        throw unavailable();
      }
      const client = await pool.connect().catch(error => {
        throw unavailable(error);
      });
      await afterCheckout?.();
      return client;
    },
    end: () => pool.end(),
  };
};
