import {CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect} from 'kysely';
import {migrate} from './migrate.js';
import {createQueryPool} from './pool.js';

const POSTGRES_CONNECTIONS = 10;

// Compiling or parallelising costs far more than any of our queries takes.
const SESSION_SETTINGS = CompiledQuery.raw(
  "set jit = off; set max_parallel_workers_per_gather = 0; set time zone 'UTC'",
);

// Queries are written in the database's own names, so only rows need renaming.
class CamelCaseRows extends CamelCasePlugin {
  transformQuery({node}) {
    return node;
  }
}

const queriesOn = kysely => {
  const rows = async query => (await query.execute(kysely)).rows;
  return {
    rows,
    row: async query => (await rows(query))[0],
    isTransaction: kysely.isTransaction,
    transaction: work =>
      kysely.transaction().execute(inner => work(queriesOn(inner))),
  };
};

/** PostgreSQL where the settings name one, and otherwise the embedded database. */
export const openEngine = async ({DATABASE_URL, DATA_DIR}) => {
  if (DATABASE_URL) {
    return {
      poolConfig: {connectionString: DATABASE_URL, max: POSTGRES_CONNECTIONS},
    };
  }
  const {openEmbedded} = await import('./embedded.js');
  return openEmbedded(DATA_DIR);
};

/** `rows` and `row` run a `sql` template; columns come back in camel case. */
export const openDatabase = (engine, log) => {
  const kysely = new Kysely({
    dialect: new PostgresDialect({
      pool: createQueryPool(engine, log),
      onCreateConnection: connection =>
        connection.executeQuery(SESSION_SETTINGS),
    }),
  });
  const camelCase = new CamelCaseRows({maintainNestedObjectKeys: true});
  return {
    ...queriesOn(kysely.withPlugin(camelCase)),
    hasOneConnection: engine.poolConfig.max === 1,
    migrate: last => migrate(kysely, last),
    close: async () => {
      await kysely.destroy();
      await engine.close?.();
    },
  };
};
